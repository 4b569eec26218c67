import { StyleSheet, View } from 'react-native';

import { radii, spacing, TOUCH_TARGET_SIZE, useTheme } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `options` are `{ value, label }`. One with an `icon` shows that instead of its label. */
export function SegmentedTabs({ options, value, onChange }) {
  const { colors, shadows } = useTheme();
  const selectedLook = { backgroundColor: colors.surface, boxShadow: shadows.card };

  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.track }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary' : 'secondary';
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && selectedLook]}>
              {option.icon ? (
                <Icon name={option.icon} size={18} color={color} />
              ) : (
                <Text variant="captionStrong" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
                  {option.label}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.control },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    padding: 3,
    borderRadius: radii.control,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - 3,
  },
});
