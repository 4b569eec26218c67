import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { ActionSheet } from '../../components/OptionSheet';

function useOutdatedMessage(order) {
  const { t } = useTranslation();
  const name = order.history.filter((event) => event.details.receiptId).pop()?.byName;
  return t('errors.receipt_outdated', { name, number: order.number });
}

export function OutdatedNotice({ order, onPress }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon="account-alert-outline"
      message={useOutdatedMessage(order)}
      actionLabel={t('actions.review')}
      onPress={onPress}
    />
  );
}

/** Asks whether a draft describes the delivery that a colleague has booked meanwhile, or a further one. */
export function OutdatedSheet({ order, onDiscard, onKeep, onClose }) {
  const { t } = useTranslation();
  return (
    <ActionSheet
      title={t('receipts.outdated.title')}
      subtitle={useOutdatedMessage(order)}
      actions={[
        {
          icon: 'restart',
          label: t('receipts.outdated.discard'),
          detail: t('receipts.outdated.discardDetail'),
          onPress: onDiscard,
        },
        {
          icon: 'truck-plus-outline',
          label: t('receipts.outdated.keep'),
          detail: t('receipts.outdated.keepDetail'),
          onPress: onKeep,
        },
      ]}
      onClose={onClose}
    />
  );
}
