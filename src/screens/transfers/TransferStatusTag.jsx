import { useTranslation } from 'react-i18next';

import { Tag } from '../../components/Tag';
import { TRANSFER_STATUS_TONES } from '../../config/documentStatuses';

export function TransferStatusTag({ transfer: { number, status, isPending, closedAt } }) {
  const { t } = useTranslation();
  if (isPending && number === null && closedAt === null) {
    return <Tag tone="warning" icon="cloud-upload-outline" label={t('orders.status.draft')} />;
  }
  return (
    <Tag
      tone={TRANSFER_STATUS_TONES[status]}
      icon={isPending ? 'cloud-upload-outline' : undefined}
      label={t(`transfers.status.${status}`)}
    />
  );
}
