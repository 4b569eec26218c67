import { StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '../theme';

/** Lays its children out in a line. `gap` is a key of `spacing`; `grow` takes the parent's free space. */
export function Row({
  gap = 'md',
  align = 'center',
  spread = false,
  wrap = false,
  grow = false,
  style,
  ...props
}) {
  return (
    <View
      style={[
        styles.row,
        { gap: spacing[gap], alignItems: align },
        spread && styles.spread,
        wrap && styles.wrap,
        grow && styles.grow,
        style,
      ]}
      {...props}
    />
  );
}

export function Column({ gap, align, grow = false, style, ...props }) {
  return <View style={[{ gap: spacing[gap], alignItems: align }, grow && styles.grow, style]} {...props} />;
}

export function Divider() {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
  divider: { height: 1 },
});
