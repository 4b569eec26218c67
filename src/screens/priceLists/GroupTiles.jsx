import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../i18n/format';
import { radii, spacing, useTheme } from '../../theme';

const GROUP_LOOKS = {
  new: { icon: 'plus-circle-outline', tone: 'success' },
  changed: { icon: 'swap-vertical-circle-outline', tone: 'accent' },
  unchanged: { icon: 'check-circle-outline', tone: 'secondary' },
  problems: { icon: 'alert-circle-outline', tone: 'danger' },
};

/** The counts of a preview. Each tile is the tab of its rows. */
export function GroupTiles({ counts, value, onChange }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { colors, shadows } = useTheme();

  return (
    <Row role="tablist" gap="sm" align="stretch" wrap>
      {Object.entries(GROUP_LOOKS).map(([group, { icon, tone }]) => {
        const label = t(`priceLists.groups.${group}`);
        const look = {
          backgroundColor: colors.surface,
          borderColor: group === value ? colors.primary : colors.surface,
          boxShadow: shadows.card,
        };
        return (
          <Touchable
            key={group}
            role="tab"
            label={`${label}: ${formatNumber(counts[group])}`}
            aria-selected={group === value}
            onPress={() => onChange(group)}
            style={[styles.tile, look]}
          >
            <Row spread gap="xs">
              <Text variant="title" numeric>
                {formatNumber(counts[group])}
              </Text>
              <Icon name={icon} color={counts[group] > 0 ? tone : 'secondary'} />
            </Row>
            <Text variant="captionStrong" color="secondary">
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 2,
  },
});
