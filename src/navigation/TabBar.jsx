import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { CountBadge } from '../components/Button';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { selectWaitingApprovals } from '../screens/approvals/approvalTypes';
import { radii, spacing, useTheme } from '../theme';

const BAR_HEIGHT = 64;
const SCAN_BUTTON_SIZE = 62;
const SCAN_BUTTON_RISE = 14;

const HOME_TAB = { route: 'Dashboard', labelKey: 'menu.home', icon: 'view-dashboard-outline' };
const MORE_TAB = { route: 'More', labelKey: 'menu.more', icon: 'dots-horizontal-circle-outline' };

/** The height from the bottom of the screen to the top of the raised button. */
export function useTabBarInset() {
  return Math.max(useSafeAreaInsets().bottom, spacing.md) + BAR_HEIGHT + SCAN_BUTTON_RISE;
}

function Tab({ tab, isActive, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const badgeCount = useSelector((state) =>
    tab.route === 'Approvals' ? selectWaitingApprovals(state).length : 0,
  );
  const color = isActive ? 'onBrandAccent' : 'onBrandMuted';
  const label = t(tab.labelKey);

  return (
    <Touchable
      role="tab"
      label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      aria-selected={isActive}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.indicator, { backgroundColor: isActive ? colors.brandControl : colors.brand }]}>
        <Icon name={tab.icon} size={22} color={color} />
        <View style={styles.badgeAnchor}>
          <CountBadge count={badgeCount} />
        </View>
      </View>
      <Text variant="micro" color={color} numberOfLines={1} maxFontSizeMultiplier={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A supplier user has neither the dashboard nor the scanner. */
export function TabBar({ state, navigation, menu }) {
  const { t } = useTranslation();
  const { colors, shadows } = useTheme();
  const height = useTabBarInset();
  const tabs = [...(menu.isStaff ? [HOME_TAB] : []), ...menu.tabs, MORE_TAB];
  const activeTab = tabs.find((tab) => tab.route === state.routes[state.index].name) ?? MORE_TAB;
  const renderTab = (tab) => (
    <Tab
      key={tab.route}
      tab={tab}
      isActive={tab === activeTab}
      onPress={() => navigation.navigate(tab.route)}
    />
  );

  // The container includes the raised button, because Android sends no touches outside a parent's bounds.
  return (
    <View style={[styles.container, { height }]}>
      <View style={[styles.underlay, { backgroundColor: colors.background }]} />
      <View role="tablist" style={[styles.bar, { backgroundColor: colors.brand, boxShadow: shadows.card }]}>
        {tabs.slice(0, 2).map(renderTab)}
        {menu.isStaff ? <View style={styles.scanGap} /> : null}
        {tabs.slice(2).map(renderTab)}
      </View>
      {menu.isStaff ? (
        <View style={[styles.scanRing, { backgroundColor: colors.background }]}>
          <Touchable
            label={t('menu.scan')}
            onPress={() => navigation.navigate('Scan')}
            style={[styles.scanButton, { backgroundColor: colors.action }]}
          >
            <Icon name="barcode-scan" size={25} color="onAction" />
          </Touchable>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    paddingHorizontal: spacing.md,
    bottom: 0,
    paddingTop: SCAN_BUTTON_RISE,
    pointerEvents: 'box-none',
  },
  // Hides the content that scrolls on below the bar.
  underlay: { position: 'absolute', top: SCAN_BUTTON_RISE + BAR_HEIGHT / 2, bottom: 0, left: 0, right: 0 },
  bar: {
    height: BAR_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sheet - 2,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 46,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.card,
  },
  label: { letterSpacing: 0 },
  indicator: { width: 44, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: 14 },
  badgeAnchor: { position: 'absolute', top: 0, right: 2 },
  scanGap: { width: SCAN_BUTTON_SIZE },
  scanRing: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: SCAN_BUTTON_SIZE,
    height: SCAN_BUTTON_SIZE,
    padding: 4,
    borderRadius: radii.pill,
  },
  scanButton: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
