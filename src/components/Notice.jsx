import { StyleSheet, View } from 'react-native';

import { radii, spacing, TOUCH_TARGET_SIZE, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A tinted message. With `onPress`, the whole notice is the control that `actionLabel` names. */
export function Notice({ message, icon = 'information-outline', tone = 'primary', actionLabel, onPress }) {
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;
  const containerProps = onPress ? { onPress } : { role: tone === 'danger' ? 'alert' : undefined };

  return (
    <Container
      {...containerProps}
      style={[styles.notice, onPress && styles.pressable, { backgroundColor: colors[`${tone}Soft`] }]}
    >
      <Icon name={icon} size={18} color={tone} />
      <Text variant="captionStrong" color={tone} style={styles.message}>
        {message}
      </Text>
      {actionLabel ? (
        <Text variant="captionStrong" color={tone} style={styles.action}>
          {actionLabel}
        </Text>
      ) : null}
    </Container>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + 2,
    borderRadius: radii.control,
  },
  pressable: { minHeight: TOUCH_TARGET_SIZE },
  message: { flex: 1 },
  action: { maxWidth: '40%', textDecorationLine: 'underline' },
});
