import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/format';
import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { Meter } from '../Meter';
import { Text } from '../Text';
import { OrderStatusTag } from './OrderStatusTag';

/** Each step's `share` is how far it is done, from 0 to 1. */
function listSteps(order) {
  const isApproved = order.history.some((event) => event.kind === 'approved');
  const hasApprovalStep = isApproved || (order.sentAt === null && order.expectedStatus !== 'sent');
  return [
    { name: 'submitted', share: order.status === 'draft' ? 0.5 : 1 },
    ...(hasApprovalStep ? [{ name: 'approved', share: isApproved ? 1 : 0 }] : []),
    { name: 'sent', share: order.sentAt ? 1 : 0 },
  ];
}

export function OrderSummaryCard({ order }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (
    <Card fill="brand">
      <Row spread wrap gap="sm">
        <Text variant="display" color="onBrand" numeric>
          {formatMoney(order.total)}
        </Text>
        <OrderStatusTag order={order} />
      </Row>
      <Row aria-hidden gap="xs" align="flex-start">
        {listSteps(order).map((step) => (
          <Column key={step.name} gap="xs" grow>
            <Meter trackColor="brandControl" segments={[{ share: step.share, color: 'action' }]} />
            <Text variant="micro" color="onBrandMuted" numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {t(`orders.steps.${step.name}`)}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
