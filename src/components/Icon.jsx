import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme';

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'primary' }) {
  const { colors } = useTheme();
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
}

export function IconTile({ icon, tone = 'primary', size = 44, round = false }) {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: size * (round ? 0.5 : 0.32) };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[`${tone}Soft`] }]}>
      <Icon name={icon} size={Math.round(size / 2)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
