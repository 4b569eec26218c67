import { useTranslation } from 'react-i18next';

import { ORDER_EVENT_KINDS } from '../../config/orderStatuses';
import { useFormat } from '../../i18n/format';
import { joinDetails } from '../../utils/text';
import { Card } from '../Card';
import { Timeline } from '../Timeline';

export function OrderHistory({ events }) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormat();
  // A newer server may record kinds that this version does not know.
  const entries = events
    .filter((event) => ORDER_EVENT_KINDS[event.kind])
    .map((event) => ({
      id: event.id,
      ...ORDER_EVENT_KINDS[event.kind],
      title: t(`orders.events.${event.kind}`, { date: event.details.date && formatDate(event.details.date) }),
      subtitle: joinDetails(formatDateTime(event.at), event.byName),
      comment: event.comment && t('text.quoted', { text: event.comment }),
    }));

  return (
    <Card title={t('orders.history')}>
      <Timeline entries={entries.reverse()} />
    </Card>
  );
}
