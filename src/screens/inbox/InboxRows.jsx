import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/Icon';
import { ListRow, RowAmount } from '../../components/ListRow';
import { INBOX_STATUSES, InboxStatusTag } from '../../components/orders/InboxStatusTag';
import { getInboxStatus } from '../../domain/inbox';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useFormat } from '../../i18n/format';
import { joinDetails } from '../../utils/text';

export function InboxOrderRow({ order }) {
  const { t } = useTranslation();
  const { formatMoney, formatDay } = useFormat();
  const openScreen = useOpenScreen();
  const isNarrow = useIsNarrow();
  return (
    <ListRow
      leading={isNarrow ? null : <IconTile {...INBOX_STATUSES[getInboxStatus(order)]} />}
      title={isNarrow ? order.number : t('orders.title', { number: order.number })}
      subtitle={`${joinDetails(order.locationName, t('counts.articles', { count: order.lines.length }))}\n${t('orders.deliveryOn', { date: formatDay(order.deliveryDate) })}`}
      trailing={
        <RowAmount amount={formatMoney(order.total)}>
          <InboxStatusTag order={order} />
        </RowAmount>
      }
      onPress={() => openScreen('Order', { orderId: order.id })}
    />
  );
}

export function InboxRequestRow({ request }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const openScreen = useOpenScreen();
  return (
    <ListRow
      leading={<IconTile icon="card-account-details-outline" tone="accent" />}
      title={t('customerNumbers.requestTitle')}
      subtitle={joinDetails(request.requesterName, formatDateTime(request.createdAt))}
      hasChevron
      onPress={() => openScreen('CustomerNumberRequest', { requestId: request.id })}
    />
  );
}
