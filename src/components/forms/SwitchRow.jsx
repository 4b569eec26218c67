import { StyleSheet, View } from 'react-native';

import { radii, useTheme } from '../../theme';
import { ListRow } from '../ListRow';

/** The whole row is the switch, so the knob is only drawn. */
export function SwitchRow({ label, detail, value, onChange }) {
  const { colors } = useTheme();
  const knob = (
    <View
      style={[
        styles.track,
        value && styles.trackOn,
        { backgroundColor: value ? colors.primary : colors.borderStrong },
      ]}
    >
      <View style={[styles.knob, { backgroundColor: colors.surface }]} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      title={label}
      subtitle={detail}
      trailing={knob}
      onPress={() => onChange(!value)}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radii.pill },
  trackOn: { alignItems: 'flex-end' },
  knob: { width: 24, height: 24, borderRadius: radii.pill },
});
