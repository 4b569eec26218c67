import { StyleSheet, View } from 'react-native';

import { radii, useTheme } from '../theme';

/** A bar of consecutive `segments`, each `{ share, color }` with shares from 0 to 1. Text beside it says the same. */
export function Meter({ segments, trackColor = 'track' }) {
  const { colors } = useTheme();
  const scale = Math.max(
    1,
    segments.reduce((sum, segment) => sum + segment.share, 0),
  );
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors[trackColor] }]}>
      {segments.map((segment, index) => (
        <View
          key={index}
          style={{
            width: `${(Math.max(0, segment.share) / scale) * 100}%`,
            backgroundColor: colors[segment.color],
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, flexDirection: 'row', overflow: 'hidden', borderRadius: radii.pill },
});
