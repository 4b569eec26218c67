import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '../theme';
import { Divider } from './Layout';
import { Eyebrow } from './Text';
import { Touchable } from './Touchable';

/** `fill` is one of the theme's colours. With `onPress`, the whole card is one control. */
export function Card({ title, fill = 'surface', label, onPress, style, children }) {
  const { colors, shadows } = useTheme();
  const look = {
    backgroundColor: colors[fill],
    borderColor: colors[fill === 'surface' ? 'border' : fill],
    boxShadow: shadows.card,
  };
  const Container = onPress ? Touchable : View;
  const controlProps = onPress ? { label, onPress } : {};

  return (
    <Container {...controlProps} style={[styles.card, look, style]}>
      {title ? <Eyebrow>{title}</Eyebrow> : null}
      {children}
    </Container>
  );
}

/** A card of a few rows with dividers between them. For an unbounded list, use `CardList`. */
export function RowCard({ title, children }) {
  return (
    <Card style={styles.rowCard}>
      {title ? <Eyebrow style={styles.rowCardTitle}>{title}</Eyebrow> : null}
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 ? <Divider /> : null}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.md, borderRadius: radii.card, borderWidth: 1 },
  rowCard: { paddingVertical: spacing.xs, gap: 0 },
  rowCardTitle: { paddingTop: spacing.md },
});
