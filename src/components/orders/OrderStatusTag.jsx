import { useTranslation } from 'react-i18next';

import { ORDER_STATUS_TONES } from '../../config/orderStatuses';
import { getDisplayStatus } from '../../domain/orders';
import { Tag } from '../Tag';

export function OrderStatusTag({ order }) {
  const { t } = useTranslation();
  const status = getDisplayStatus(order);
  return (
    <Tag
      tone={ORDER_STATUS_TONES[status]}
      icon={order.isPending ? 'cloud-upload-outline' : undefined}
      label={t(`orders.status.${status}`)}
    />
  );
}
