import { StyleSheet, View } from 'react-native';

import { spacing, TOUCH_TARGET_SIZE } from '../theme';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * `trailing` is part of the pressable area and `control` stands beside it, so that controls never nest.
 * `children` go under the subtitle.
 */
export function ListRow({
  leading,
  title,
  titleColor,
  titleLineCount = 3,
  subtitle,
  trailing,
  control,
  hasChevron = false,
  onPress,
  children,
  ...controlProps
}) {
  const Container = onPress ? Touchable : View;
  return (
    <View style={styles.row}>
      <Container {...(onPress && { onPress, ...controlProps })} style={styles.main}>
        {leading}
        <Column grow style={styles.texts}>
          <Text variant="label" color={titleColor} numberOfLines={titleLineCount}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="secondary" numberOfLines={3}>
              {subtitle}
            </Text>
          ) : null}
          {children}
        </Column>
        {trailing}
        {hasChevron ? <Icon name="chevron-right" color="secondary" /> : null}
      </Container>
      {control}
    </View>
  );
}

/** An amount with a tag or a caption under it, for a row's `trailing`. */
export function RowAmount({ amount, color, children }) {
  return (
    <Column align="flex-end" style={styles.amount}>
      <Text variant="strong" color={color} numeric>
        {amount}
      </Text>
      {children}
    </Column>
  );
}

/** A label and its value on one line. */
export function DetailRow({ label, value, emphasised = false }) {
  return (
    <View style={[styles.detail, emphasised && styles.centred]}>
      <Text
        variant={emphasised ? 'strong' : 'caption'}
        color={emphasised ? 'text' : 'secondary'}
        style={styles.detailLabel}
      >
        {label}
      </Text>
      <Text variant={emphasised ? 'title' : 'captionStrong'} align="right" style={styles.detailValue}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  main: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { gap: 1 },
  amount: { gap: 3, maxWidth: '46%' },
  detail: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
  centred: { alignItems: 'center' },
  detailLabel: { maxWidth: '55%' },
  detailValue: { flex: 1 },
});
