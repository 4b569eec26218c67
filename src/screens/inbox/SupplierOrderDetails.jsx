import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { OrderDocumentsCard } from './OrderDocumentsCard';
import { useSupplierActions } from './useSupplierActions';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { Header } from '../../components/Header';
import { Column } from '../../components/Layout';
import { DetailRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ActionSheet } from '../../components/OptionSheet';
import { OrderHistory } from '../../components/orders/OrderHistory';
import { OrderLineRow } from '../../components/orders/OrderLineRow';
import { OrderSummaryCard } from '../../components/orders/OrderSummaryCard';
import { OrderTotals } from '../../components/orders/OrderTotals';
import { Screen } from '../../components/Screen';
import { calculateOrderTotals } from '../../domain/money';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useFormat } from '../../i18n/format';
import { selectOrganisation } from '../../store/selectors';
import { joinDetails } from '../../utils/text';
import { ShareOrderButton } from '../orders/OrderHeaderActions';
import { ClosureNotice, RefusalNotices } from '../orders/OrderNotices';

function DeliveryCard({ order }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const facts = {
    deliveryDate: formatDay(order.deliveryDate, 'long'),
    deliverTo: [order.locationName, order.deliveryAddress].filter(Boolean).join('\n'),
    orderedBy: order.requesterName,
    customerNumber: order.customerNumber,
  };
  return (
    <Card>
      <Column gap="sm">
        {Object.entries(facts).map(([name, value]) =>
          value ? <DetailRow key={name} label={t(`nouns.${name}`)} value={value} /> : null,
        )}
      </Column>
      {order.note ? (
        <Notice icon="comment-text-outline" message={t('text.quoted', { text: order.note })} />
      ) : null}
    </Card>
  );
}

/** The Order screen of a supplier user: where and when to deliver comes first, and lines show their SKU. */
export function SupplierOrderDetails({ order }) {
  const { t } = useTranslation();
  const refresh = usePullToRefresh();
  const { name: hotelName, currency } = useSelector(selectOrganisation);
  const { footer, menuActions, sheet } = useSupplierActions(order);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const title = t('orders.title', { number: order.number });
  const headerActions = (
    <>
      <ShareOrderButton order={order} />
      {menuActions.some(Boolean) ? (
        <IconButton icon="dots-horizontal" label={t('actions.more')} onPress={() => setIsMenuOpen(true)} />
      ) : null}
    </>
  );

  return (
    <Screen header={<Header title={title} subtitle={hotelName} actions={headerActions} />} footer={footer}>
      <CardList
        items={order.lines}
        header={
          <>
            <OrderSummaryCard order={order} isSupplierUser />
            <RefusalNotices order={order} />
            <ClosureNotice order={order} />
            <DeliveryCard order={order} />
            <OrderDocumentsCard order={order} />
          </>
        }
        renderItem={(line) => (
          <OrderLineRow line={{ ...line, name: joinDetails(line.sku, line.name) }} currency={currency} />
        )}
        footer={
          <>
            <Card>
              <OrderTotals totals={calculateOrderTotals({ currency, lines: order.lines })} />
            </Card>
            <OrderHistory events={order.history} />
          </>
        }
        refresh={refresh}
      />
      {isMenuOpen ? (
        <ActionSheet title={title} actions={menuActions} onClose={() => setIsMenuOpen(false)} />
      ) : null}
      {sheet}
    </Screen>
  );
}
