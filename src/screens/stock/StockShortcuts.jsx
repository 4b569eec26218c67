import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { CountBadge } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { buildMenu } from '../../config/menu';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { selectDueOrders } from '../../store/orders';
import { selectMembership } from '../../store/selectors';
import { selectTransfersToBook } from '../../store/transfers';
import { radii, spacing } from '../../theme';

const SHORTCUT_TONES = { Deliveries: 'primary', Transfers: 'info', Counts: 'success', LabelPrint: 'accent' };

/** The menu's entries for work with goods that the member may open, with the number of waiting documents. */
export function StockShortcuts() {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const isNarrow = useIsNarrow();
  const entries = buildMenu(useSelector(selectMembership))
    .moreGroups.flatMap((group) => group.entries)
    .filter((entry) => entry.route in SHORTCUT_TONES);
  const badgeCounts = {
    Deliveries: useSelector(selectDueOrders).length,
    Transfers: useSelector(selectTransfersToBook).length,
  };
  const isInline = isNarrow || entries.length <= 2;

  return (
    <Card style={styles.card}>
      {entries.map(({ route, icon }) => {
        const label = t(`stock.shortcuts.${route}`);
        const count = badgeCounts[route] ?? 0;
        return (
          <Touchable
            key={route}
            label={count > 0 ? `${label}, ${count}` : label}
            onPress={() => openScreen(route)}
            style={[styles.shortcut, isInline && styles.inline]}
          >
            <View>
              <IconTile icon={icon} tone={SHORTCUT_TONES[route]} size={isInline ? 34 : 44} />
              <CountBadge count={count} />
            </View>
            <Text variant={isNarrow || !isInline ? 'micro' : 'label'} numberOfLines={1} style={styles.label}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: spacing.xs },
  shortcut: {
    flexGrow: 1,
    flexBasis: '22%',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  inline: { flexBasis: '45%', flexDirection: 'row', gap: spacing.sm, paddingLeft: spacing.sm },
  label: { flexShrink: 1 },
});
