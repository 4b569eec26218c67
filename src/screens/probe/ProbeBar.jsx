import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useProbeSnapshot } from '../../hooks/useProbe';
import { useTemperatureFormat } from '../../hooks/useTemperatureFormat';
import { radii, spacing, TOUCH_TARGET_SIZE, useTheme } from '../../theme';

const ICONS = { unpaired: 'bluetooth', connecting: 'bluetooth', connected: 'bluetooth-connect' };

/** The probe's status and live reading. A press opens its settings. */
export function ProbeBar() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openScreen = useOpenScreen();
  const formatTemperature = useTemperatureFormat();
  const { status, celsius } = useProbeSnapshot();
  const isUsable = status in ICONS;
  const tone = isUsable ? 'primary' : 'warning';
  const statusText = status === 'unpaired' ? t('probe.pairOne') : t(`probe.status.${status}`);

  return (
    <Touchable
      onPress={() => openScreen('Probe')}
      style={[styles.bar, { backgroundColor: colors[`${tone}Soft`] }]}
    >
      <Icon name={ICONS[status] ?? 'bluetooth-off'} size={18} color={tone} />
      <Text variant="captionStrong" color={tone} style={styles.status}>
        {isUsable ? statusText : t('probe.typeInstead', { status: statusText })}
      </Text>
      {celsius === null ? (
        <Icon name="chevron-right" size={18} color={tone} />
      ) : (
        <Text variant="strong" color={tone} numeric>
          {formatTemperature(celsius)}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  status: { flex: 1 },
});
