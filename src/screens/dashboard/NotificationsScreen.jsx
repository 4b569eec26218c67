import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { IconButton } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { Header } from '../../components/Header';
import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { getDocumentRoute } from '../../config/documents';
import { NOTIFICATION_KINDS } from '../../config/notificationKinds';
import { useAction } from '../../hooks/useAction';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useFormat } from '../../i18n/format';
import {
  markNotificationsRead,
  selectNotifications,
  selectUnreadNotifications,
} from '../../store/notifications';
import { joinDetails } from '../../utils/text';

/** Of `params`, `total` is money, `date` a date and `text` a quotation. The rest goes into the title as it is. */
function NotificationRow({ notification }) {
  const { t } = useTranslation();
  const { formatMoney, formatDate, formatDateTime } = useFormat();
  const openScreen = useOpenScreen();
  const runAction = useAction();
  const { kind, params, readAt } = notification;
  const look = NOTIFICATION_KINDS[kind];

  function openDocument() {
    if (!readAt) runAction(markNotificationsRead([notification]));
    openScreen(...getDocumentRoute(notification.entity, notification.docId));
  }

  return (
    <ListRow
      leading={<IconTile icon={look.icon} tone={readAt ? 'secondary' : look.tone} size={36} />}
      titleLineCount={5}
      title={t(`notifications.kinds.${kind}`, {
        replace: { ...params, date: params.date && formatDate(params.date) },
      })}
      subtitle={joinDetails(
        params.supplierName,
        params.total && formatMoney(params.total),
        formatDateTime(notification.createdAt),
      )}
      onPress={openDocument}
    >
      {params.text ? (
        <Text variant="caption" numberOfLines={2}>
          {t('text.quoted', { text: params.text })}
        </Text>
      ) : null}
    </ListRow>
  );
}

export function NotificationsScreen() {
  const { t } = useTranslation();
  const runAction = useAction();
  const refresh = usePullToRefresh();
  // A newer server may send kinds that this version does not know.
  const notifications = useSelector(selectNotifications).filter(
    (notification) => NOTIFICATION_KINDS[notification.kind],
  );
  const unread = useSelector(selectUnreadNotifications);
  const sections = [
    { title: t('notifications.new'), items: notifications.filter((notification) => !notification.readAt) },
    { title: t('notifications.earlier'), items: notifications.filter((notification) => notification.readAt) },
  ];
  const markAllRead = (
    <IconButton
      icon="check-all"
      label={t('notifications.markAllRead')}
      onPress={() => runAction(markNotificationsRead(unread))}
    />
  );

  return (
    <Screen
      header={<Header title={t('notifications.title')} actions={unread.length > 0 ? markAllRead : null} />}
    >
      <CardList
        sections={sections}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        empty={
          <EmptyState
            icon="bell-outline"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
          />
        }
        refresh={refresh}
      />
    </Screen>
  );
}
