import { useTranslation } from 'react-i18next';

import { getInboxStatus } from '../../domain/inbox';
import { Tag } from '../Tag';

export const INBOX_STATUSES = {
  new: { icon: 'inbox-arrow-down-outline', tone: 'accent' },
  confirmed: { icon: 'calendar-check-outline', tone: 'primary' },
  dispatched: { icon: 'truck-fast-outline', tone: 'info' },
  partlyReceived: { icon: 'truck-delivery-outline', tone: 'warning' },
  received: { icon: 'truck-check-outline', tone: 'success' },
  declined: { icon: 'truck-remove-outline', tone: 'danger' },
  closed: { icon: 'archive-outline', tone: 'secondary' },
};

/** An order's status in its supplier's terms. */
export function InboxStatusTag({ order }) {
  const { t } = useTranslation();
  const status = getInboxStatus(order);
  return (
    <Tag
      tone={INBOX_STATUSES[status].tone}
      icon={order.isPending ? 'cloud-upload-outline' : undefined}
      label={t(`inbox.status.${status}`)}
    />
  );
}
