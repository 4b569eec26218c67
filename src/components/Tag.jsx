import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A short status. It is not a control; for that, use `Chip`. */
export function Tag({ label, icon, tone = 'primary' }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: colors[`${tone}Soft`] }]}>
      {icon ? <Icon name={icon} size={13} color={tone} /> : null}
      <Text variant="micro" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm + 1,
    paddingVertical: 3,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1, fontSize: 12 },
});
