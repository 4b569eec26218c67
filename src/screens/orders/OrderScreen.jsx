import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useOrderFooter } from './OrderFooter';
import { OrderHeaderActions } from './OrderHeaderActions';
import { OrderNotices } from './OrderNotices';
import { OrderThread } from './OrderThread';
import { Card } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { Header } from '../../components/Header';
import { DetailRow } from '../../components/ListRow';
import { OrderHistory } from '../../components/orders/OrderHistory';
import { OrderLineRow } from '../../components/orders/OrderLineRow';
import { OrderSummaryCard } from '../../components/orders/OrderSummaryCard';
import { OrderTotals } from '../../components/orders/OrderTotals';
import { Screen, ScrollBody } from '../../components/Screen';
import { PendingResult } from '../../components/States';
import { calculateOrderTotals } from '../../domain/money';
import { useDocument, useHasRole } from '../../hooks/useDocuments';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useServerData } from '../../hooks/useServerData';
import { useFormat } from '../../i18n/format';
import { selectCurrency } from '../../store/selectors';
import { joinDetails } from '../../utils/text';
import { OrderDocumentsCard } from '../inbox/OrderDocumentsCard';
import { SupplierOrderDetails } from '../inbox/SupplierOrderDetails';
import { OrderReceiptsCard } from '../receipts/OrderReceiptsCard';

function OrderFacts({ order }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const costCentre = useDocument('costCentres', order.costCentreId);
  const facts = {
    deliveryDate: formatDay(order.deliveryDate, 'long'),
    deliverTo: order.locationName,
    costCentre: costCentre?.name,
    orderedBy: order.requesterName,
    customerNumber: order.customerNumber,
    supplierEmail: order.emailStatus && t(`orders.emailStatus.${order.emailStatus}`),
    note: order.note,
  };
  return (
    <Card title={t('nouns.details')}>
      {Object.entries(facts).map(([name, value]) =>
        value ? <DetailRow key={name} label={t(`nouns.${name}`)} value={value} /> : null,
      )}
    </Card>
  );
}

function HotelOrderDetails({ order }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const refresh = usePullToRefresh();
  const currency = useSelector(selectCurrency);
  const footer = useOrderFooter(order);
  const numberTitle = useIsNarrow() ? order.number : t('orders.title', { number: order.number });

  return (
    <Screen
      header={
        <Header
          title={order.number ? numberTitle : t('orders.newOrder')}
          subtitle={joinDetails(order.supplierName, order.locationName)}
          actions={<OrderHeaderActions order={order} />}
        />
      }
      footer={footer}
    >
      <CardList
        items={order.lines}
        header={
          <>
            <OrderSummaryCard order={order} />
            <OrderNotices order={order} />
            <OrderThread order={order} />
          </>
        }
        renderItem={(line) => (
          <OrderLineRow
            line={line}
            currency={currency}
            onPress={line.articleId ? () => openScreen('Article', { articleId: line.articleId }) : undefined}
          />
        )}
        footer={
          <>
            <Card>
              <OrderTotals totals={calculateOrderTotals({ currency, lines: order.lines })} />
            </Card>
            <OrderReceiptsCard order={order} />
            <OrderDocumentsCard order={order} />
            <OrderFacts order={order} />
            <OrderHistory events={order.history} />
          </>
        }
        refresh={refresh}
      />
    </Screen>
  );
}

/** An order that closed more than 90 days ago is not in the replica, and is fetched. */
export function OrderScreen({ route }) {
  const { t } = useTranslation();
  const { orderId } = route.params;
  const replicatedOrder = useDocument('orders', orderId);
  const fetched = useServerData(replicatedOrder ? null : `/orders/${orderId}`);
  const order = replicatedOrder ?? fetched.data;

  const OrderDetails = useHasRole('supplier') ? SupplierOrderDetails : HotelOrderDetails;

  if (order) return <OrderDetails order={order} />;
  return (
    <Screen header={<Header title={t('nouns.order')} />}>
      <ScrollBody>
        <PendingResult result={fetched} />
      </ScrollBody>
    </Screen>
  );
}
