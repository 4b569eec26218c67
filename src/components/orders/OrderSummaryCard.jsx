import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/format';
import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { Meter } from '../Meter';
import { Text } from '../Text';
import { InboxStatusTag } from './InboxStatusTag';
import { OrderStatusTag } from './OrderStatusTag';
import { getInboxStatus } from '../../domain/inbox';

/** The mean over `lines` of how much of `getTarget(line)` the field `name` has reached. For display. */
function calculateShare(lines, name, getTarget) {
  const shares = lines
    .filter((line) => Number(getTarget(line)) > 0)
    .map((line) => Math.min(1, line[name] / getTarget(line)));
  return shares.reduce((sum, share) => sum + share / shares.length, 0);
}

function listDeliverySteps({ status, lines, closedAt }) {
  const receivedShare =
    status === 'received' ? 1 : calculateShare(lines, 'receivedQty', (line) => line.quantity);
  const invoicedShare = calculateShare(lines, 'invoicedQty', (line) =>
    closedAt ? line.receivedQty : line.quantity,
  );
  return [
    { name: 'received', share: receivedShare },
    { name: 'invoiced', share: invoicedShare },
  ];
}

/** Each step's `share` is how far it is done, from 0 to 1. */
function listSteps(order, isSupplierUser) {
  if (isSupplierUser) {
    const isConfirmed =
      order.status !== 'sent' || ['confirmed', 'dispatched'].includes(getInboxStatus(order));
    return [
      { name: 'ordered', share: 1 },
      { name: 'confirmed', share: isConfirmed ? 1 : 0 },
      ...listDeliverySteps(order),
    ];
  }
  const isApproved = order.history.some((event) => event.kind === 'approved');
  if (order.sentAt) {
    return [
      { name: isApproved ? 'approved' : 'submitted', share: 1 },
      { name: 'sent', share: 1 },
      ...listDeliverySteps(order),
    ];
  }
  const hasApprovalStep = isApproved || order.expectedStatus !== 'sent';
  return [
    { name: 'submitted', share: order.status === 'draft' ? 0.5 : 1 },
    ...(hasApprovalStep ? [{ name: 'approved', share: isApproved ? 1 : 0 }] : []),
    { name: 'sent', share: 0 },
  ];
}

export function OrderSummaryCard({ order, isSupplierUser = false }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (
    <Card fill="brand">
      <Row spread wrap gap="sm">
        <Text variant="display" color="onBrand" numeric>
          {formatMoney(order.total)}
        </Text>
        {isSupplierUser ? <InboxStatusTag order={order} /> : <OrderStatusTag order={order} />}
      </Row>
      <Row aria-hidden gap="xs" align="flex-start">
        {listSteps(order, isSupplierUser).map((step) => (
          <Column key={step.name} gap="xs" grow>
            <Meter trackColor="brandControl" segments={[{ share: step.share, color: 'onBrandAccent' }]} />
            <Text variant="micro" color="onBrandMuted" numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {t(`orders.steps.${step.name}`)}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
