import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';

import { Button, IconButton } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Header } from '../../components/Header';
import { Divider } from '../../components/Layout';
import { Screen, ScrollBody } from '../../components/Screen';
import { EmptyState, PendingResult } from '../../components/States';
import { useServices } from '../../config/services';
import { useDocument } from '../../hooks/useDocuments';
import { useOnlineRequest } from '../../hooks/useOnlineRequest';
import { startShopSession } from '../../store/shops';
import { syncNow } from '../../store/sync/queueThunks';
import { useTheme } from '../../theme';

/** Covers the web view instead of replacing it, so that a retry keeps what is in the shop's basket. */
function PageFailure({ onReload, onRestart }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
      <ScrollBody>
        <EmptyState
          icon="cloud-off-outline"
          tone="warning"
          title={t('punchOut.failedTitle')}
          message={t('punchOut.failedMessage')}
          actionLabel={t('actions.retry')}
          onAction={onReload}
        />
        <Button variant="text" label={t('punchOut.restart')} onPress={onRestart} />
      </ScrollBody>
    </View>
  );
}

/** Shows a supplier's shop until its basket reaches the replica, and then opens the review. */
export function ShopScreen({ navigation, route }) {
  const { supplierId } = route.params;
  const { t } = useTranslation();
  const { WebView, haptics } = useServices();
  const dispatch = useDispatch();
  const { bottom: bottomInset } = useSafeAreaInsets();
  const supplier = useDocument('suppliers', supplierId);
  const session = useOnlineRequest(startShopSession, supplierId);
  const basketId = useDocument('shopBaskets', session.data?.basketId)?.id;
  const webView = useRef(null);
  const [canGoBack, setCanGoBack] = useState(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(Boolean(session.data) && !basketId, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (!basketId) return;
    haptics.play('success');
    navigation.replace('ShopBasket', { basketId });
  }, [basketId, haptics, navigation]);

  const previousPageButton = (
    <IconButton
      icon="undo-variant"
      label={t('punchOut.previousPage')}
      onPress={() => webView.current?.goBack()}
    />
  );
  return (
    <Screen
      header={
        <Header
          title={supplier?.name}
          subtitle={t('punchOut.shop')}
          actions={session.data && canGoBack ? previousPageButton : null}
        />
      }
    >
      {session.data ? (
        <>
          <Divider />
          <WebView
            ref={webView}
            url={session.data.launchUrl}
            label={t('punchOut.shop')}
            style={{ marginBottom: bottomInset }}
            renderFailure={() => (
              <PageFailure onReload={() => webView.current.reload()} onRestart={session.refetch} />
            )}
            // The page may be the hook's. The live connection announces the basket too, but can be down.
            onLoad={() => dispatch(syncNow())}
            onCanGoBackChange={setCanGoBack}
          />
        </>
      ) : (
        <ScrollBody>
          <PendingResult result={session} />
        </ScrollBody>
      )}
      {blockedAction ? (
        <ConfirmSheet
          title={t('punchOut.leaveTitle')}
          message={t('punchOut.leaveMessage')}
          confirmLabel={t('punchOut.leave')}
          cancelLabel={t('punchOut.keepShopping')}
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      ) : null}
    </Screen>
  );
}
