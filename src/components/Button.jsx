import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { radii, spacing, TOUCH_TARGET_SIZE, useTheme } from '../theme';
import { Icon } from './Icon';
import { Pulse } from './Motion';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  action: { fill: 'action', text: 'onAction' },
  outline: { fill: 'surface', border: 'borderStrong', text: 'primary' },
  soft: { fill: 'primarySoft', text: 'primary' },
  danger: { fill: 'dangerSoft', text: 'danger' },
  text: { text: 'primary' },
};
const DISABLED_VARIANT = { fill: 'secondarySoft', text: 'secondary' };

/** Ignores further presses until an asynchronous `onPress` has settled, so a double tap acts once. */
function useSinglePress(onPress) {
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  function handlePress() {
    if (isRunning.current) return;
    const result = onPress();
    if (!result?.then) return;
    isRunning.current = true;
    setIsBusy(true);
    result.finally(() => {
      isRunning.current = false;
      setIsBusy(false);
    });
  }

  return [handlePress, isBusy];
}

/** Use the 'action' variant for the one main action of a screen. */
export function Button({
  label,
  accessibilityLabel,
  icon,
  variant = 'action',
  compact = false,
  grow = false,
  disabled = false,
  onPress,
}) {
  const { colors } = useTheme();
  const [handlePress, isBusy] = useSinglePress(onPress);
  const look = disabled && variant !== 'text' ? DISABLED_VARIANT : VARIANTS[variant];
  const textColor = disabled ? 'secondary' : look.text;

  return (
    <Touchable
      label={accessibilityLabel ?? label}
      disabled={disabled}
      aria-busy={isBusy}
      onPress={handlePress}
      style={[
        styles.button,
        compact && styles.compact,
        grow && styles.grow,
        {
          backgroundColor: colors[look.fill],
          borderColor: colors[look.border ?? look.fill] ?? 'transparent',
        },
      ]}
    >
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon ? <Icon name={icon} size={18} color={textColor} /> : null}
        <Text variant="strong" color={textColor} align="center" style={styles.label}>
          {label}
        </Text>
      </View>
      {isBusy ? (
        <ActivityIndicator aria-hidden size={18} color={colors[textColor]} style={StyleSheet.absoluteFill} />
      ) : null}
    </Touchable>
  );
}

const ROUND_VARIANTS = {
  surface: { fill: 'surface', border: 'border', icon: 'primary' },
  soft: { fill: 'primarySoft', icon: 'primary' },
  plain: { icon: 'secondary' },
  brand: { fill: 'brandControl', icon: 'onBrand' },
  camera: { fill: 'cameraControl', icon: 'onCamera' },
  action: { fill: 'action', icon: 'onAction' },
};

export function IconButton({ icon, label, variant = 'surface', badgeCount = 0, disabled = false, onPress }) {
  const { colors } = useTheme();
  const [handlePress, isBusy] = useSinglePress(onPress);
  const look = ROUND_VARIANTS[variant];

  return (
    <View style={disabled && styles.dimmed}>
      <Touchable
        label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
        disabled={disabled}
        onPress={handlePress}
        style={[
          styles.round,
          { backgroundColor: colors[look.fill], borderColor: colors[look.border] ?? 'transparent' },
        ]}
      >
        {isBusy ? (
          <ActivityIndicator aria-hidden size={18} color={colors[look.icon]} />
        ) : (
          <Icon name={icon} size={22} color={look.icon} />
        )}
      </Touchable>
      <CountBadge count={badgeCount} />
    </View>
  );
}

/** Sits on the top right corner of its parent, whose label must include the count. */
export function CountBadge({ count }) {
  const { colors } = useTheme();
  if (count === 0) return null;
  return (
    <Pulse
      aria-hidden
      pulsesOnMount
      trigger={count}
      style={[styles.badge, { backgroundColor: colors.action }]}
    >
      <Text variant="micro" color="onAction" maxFontSizeMultiplier={1.1}>
        {count > 99 ? '99+' : count}
      </Text>
    </Pulse>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  compact: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: spacing.md + 2, borderRadius: radii.control },
  grow: { flexGrow: 1, flexShrink: 1 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
  dimmed: { opacity: 0.4 },
  round: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: 19,
    height: 19,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
});
