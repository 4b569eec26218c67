import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Header } from '../../components/Header';
import { ListRow, RowAmount } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { OrderStatusTag } from '../../components/orders/OrderStatusTag';
import { Screen, ScrollBody } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { isSameAmount } from '../../domain/money';
import { useDocument } from '../../hooks/useDocuments';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useFormat } from '../../i18n/format';
import { selectDocument, selectRefusedChanges } from '../../store/selectors';
import { spacing } from '../../theme';

const OUTCOME_LOOKS = {
  draft: { tone: 'warning', icon: 'cloud-upload-outline' },
  pending: { tone: 'accent', icon: 'clock-outline' },
  sent: { tone: 'success', icon: 'send-outline' },
};

function OrderOutcome({ orderId }) {
  const { t } = useTranslation();
  const { formatMoney, formatDay, formatError } = useFormat();
  const openScreen = useOpenScreen();
  const order = useDocument('orders', orderId);
  const refusal = useSelector(selectRefusedChanges).find((change) => change.docId === orderId);
  const refusedSupplier = useDocument('suppliers', refusal?.payload.supplierId);

  if (refusal) {
    return (
      <Card style={styles.card}>
        <ListRow title={refusedSupplier?.name} subtitle={t('sync.refused')} />
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          message={formatError(refusal.error)}
          actionLabel={t('actions.review')}
          onPress={() => openScreen('PendingChanges')}
        />
      </Card>
    );
  }
  if (!order) return null;

  const look = OUTCOME_LOOKS[order.status];
  const hasOtherPrices = order.lines.some(
    (line) => line.expectedUnitPrice !== null && !isSameAmount(line.unitPrice, line.expectedUnitPrice),
  );
  return (
    <Card onPress={() => openScreen('Order', { orderId })} style={styles.card}>
      <ListRow
        title={order.supplierName}
        subtitle={t('orders.deliveryOn', { date: formatDay(order.deliveryDate) })}
        trailing={
          <RowAmount amount={formatMoney(order.total)}>
            <OrderStatusTag order={order} />
          </RowAmount>
        }
      />
      {look ? (
        <Notice {...look} message={t(`result.outcomes.${order.status}`, { number: order.number })} />
      ) : null}
      {hasOtherPrices ? (
        <Notice tone="warning" icon="tag-outline" message={t('result.pricesChanged')} />
      ) : null}
    </Card>
  );
}

/** Follows each order of a submitted cart, from the queue to the server's answer. */
export function SubmissionResultScreen({ route }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const { orderIds } = route.params;
  const isQueued = useSelector((state) =>
    orderIds.some((id) => selectDocument(state, 'orders', id)?.status === 'draft'),
  );
  const hasRefusal = useSelector(selectRefusedChanges).some((change) => orderIds.includes(change.docId));
  const settledSummary = hasRefusal
    ? { name: 'refused', icon: 'alert-circle-outline', tone: 'danger' }
    : { name: 'submitted', icon: 'check-bold', tone: 'success' };
  const summary = isQueued
    ? { name: 'queued', icon: 'cloud-upload-outline', tone: 'warning' }
    : settledSummary;

  return (
    <Screen
      header={<Header title={t('result.title')} />}
      footer={<Button label={t('actions.done')} onPress={() => openScreen('Dashboard')} />}
    >
      <ScrollBody>
        <EmptyState
          icon={summary.icon}
          tone={summary.tone}
          title={t(`result.summaries.${summary.name}.title`, { count: orderIds.length })}
          message={t(`result.summaries.${summary.name}.message`)}
        />
        {orderIds.map((orderId) => (
          <OrderOutcome key={orderId} orderId={orderId} />
        ))}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.xs },
});
