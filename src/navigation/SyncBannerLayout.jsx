import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { Notice } from '../components/Notice';
import { TopBannerContext } from '../components/Screen';
import { selectPendingCount, selectSyncFailure } from '../store/selectors';
import { selectSession } from '../store/session/sessionSlice';
import { spacing, useTheme } from '../theme';

const ENTERING_MILLISECONDS = 200;
const FAILURE_TEXT_KEYS = {
  offline: 'sync.offline',
  unsupported_schema_version: 'sync.updateNeeded',
  storage_failed: 'sync.storageFailed',
};

/** Says above every screen why changes are not being sent. No cause blocks offline work. */
export function SyncBannerLayout({ children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const navigation = useNavigation();
  const failure = useSelector(selectSyncFailure);
  const pendingCount = useSelector(selectPendingCount);
  const { isExpired } = useSelector(selectSession);
  const hasBanner = isExpired || failure !== null;
  const cause = t(FAILURE_TEXT_KEYS[failure] ?? 'sync.serverUnavailable');

  return (
    <View style={styles.layout}>
      {hasBanner ? (
        <Animated.View
          aria-live="polite"
          entering={FadeIn.duration(ENTERING_MILLISECONDS)}
          style={[styles.banner, { paddingTop: top, backgroundColor: colors.warningSoft }]}
        >
          {isExpired ? (
            <Notice
              tone="warning"
              icon="account-clock-outline"
              message={t('sync.sessionExpired')}
              actionLabel={t('signIn.submit')}
              onPress={() => navigation.navigate('SignIn')}
            />
          ) : (
            <Notice
              tone="warning"
              icon="cloud-off-outline"
              message={
                pendingCount > 0 ? `${cause} · ${t('sync.willSendLater', { count: pendingCount })}` : cause
              }
            />
          )}
        </Animated.View>
      ) : null}
      <TopBannerContext value={hasBanner}>{children}</TopBannerContext>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
  banner: { paddingHorizontal: spacing.xs },
});
