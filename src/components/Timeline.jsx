import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '../theme';
import { IconTile } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** `entries` are `{ id, icon, tone, title, subtitle, comment }`. */
export function Timeline({ entries }) {
  const { colors } = useTheme();
  return (
    <View>
      {entries.map((entry, index) => {
        const isLast = index === entries.length - 1;
        return (
          <Row key={entry.id} align="stretch">
            <Column align="center">
              <IconTile icon={entry.icon} tone={entry.tone} size={30} round />
              {isLast ? null : <View style={[styles.connector, { backgroundColor: colors.border }]} />}
            </Column>
            <Column grow style={!isLast && styles.spaced}>
              <Text variant="label">{entry.title}</Text>
              <Text variant="caption" color="secondary">
                {entry.subtitle}
              </Text>
              {entry.comment ? <Text variant="caption">{entry.comment}</Text> : null}
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  connector: { flex: 1, width: 2 },
  spaced: { paddingBottom: spacing.lg },
});
