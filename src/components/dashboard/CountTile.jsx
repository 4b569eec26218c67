import { StyleSheet } from 'react-native';

import { useFormat } from '../../i18n/format';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { IconTile } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';

/** Half the width of a wrapping row. An undefined `count` is not known yet. */
export function CountTile({ icon, tone, count, label, onPress }) {
  const { formatNumber } = useFormat();
  const countText = count === undefined ? '–' : formatNumber(count);
  return (
    <Card label={`${label}: ${countText}`} onPress={onPress} style={styles.tile}>
      <Row spread>
        <IconTile icon={icon} tone={tone} size={38} />
        <Text variant="title" numeric>
          {countText}
        </Text>
      </Row>
      <Text variant="captionStrong" color="secondary">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', gap: spacing.sm, padding: spacing.md + 2 },
});
