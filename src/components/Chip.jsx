import { ScrollView, StyleSheet, View } from 'react-native';

import { radii, spacing, TOUCH_TARGET_SIZE, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The visible pill is smaller than its touch target. `soft` is for a chip that sits on a card. */
export function Chip({
  label,
  accessibilityLabel,
  icon,
  trailingIcon,
  isSelected = false,
  soft = false,
  role = 'button',
  onPress,
}) {
  const { colors } = useTheme();
  const restingLook = soft
    ? { fill: 'primarySoft', text: 'primary' }
    : { fill: 'surface', border: 'border', text: 'text' };
  const look = isSelected ? { fill: 'primary', text: 'onPrimary' } : restingLook;

  return (
    <Touchable
      label={accessibilityLabel ?? label}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.pill,
          { backgroundColor: colors[look.fill], borderColor: colors[look.border ?? look.fill] },
        ]}
      >
        {icon ? <Icon name={icon} size={15} color={look.text} /> : null}
        <Text variant="captionStrong" color={look.text} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon ? <Icon name={trailingIcon} size={15} color={look.text} /> : null}
      </View>
    </Touchable>
  );
}

/** Opens a choice. Once there is a `value`, it shows that instead, and a press clears it. */
export function FilterChip({ label, value, onOpen, onClear }) {
  return value ? (
    <Chip
      label={value}
      accessibilityLabel={`${label}: ${value}`}
      role="checkbox"
      isSelected
      trailingIcon="close"
      onPress={onClear}
    />
  ) : (
    <Chip label={label} trailingIcon="chevron-down" onPress={onOpen} />
  );
}

/** Scrolls sideways, out to the edges of the screen or card that holds it. */
export function ChipRow({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

/** One of `options`, which are `{ value, label }`. */
export function ChipChoice({ options, value, soft, onChange }) {
  return (
    <ChipRow>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          role="radio"
          soft={soft}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: 240,
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  pill: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
