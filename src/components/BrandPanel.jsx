import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '../theme';
import { useTopInset } from './Screen';

// Covers what iOS reveals above the content when it is pulled down.
const OVERSCROLL_HEIGHT = 600;

/** The branded top of a `Screen` with `topColor="brand"`. */
export function BrandPanel({ style, children }) {
  const { colors } = useTheme();
  const topInset = useTopInset();
  return (
    <View style={[styles.panel, { backgroundColor: colors.brand, paddingTop: topInset + spacing.md }, style]}>
      <View style={[styles.overscroll, { backgroundColor: colors.brand }]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.lg,
    padding: spacing.xl,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
  },
  overscroll: { position: 'absolute', top: -OVERSCROLL_HEIGHT, left: 0, right: 0, height: OVERSCROLL_HEIGHT },
});
