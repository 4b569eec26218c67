import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/Icon';
import { ListRow, RowAmount } from '../../components/ListRow';
import { Tag } from '../../components/Tag';
import { RECEIPT_STATUS_TONES } from '../../config/documentStatuses';
import { countDeviations } from '../../domain/receiptRules';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useFormat } from '../../i18n/format';
import { joinDetails } from '../../utils/text';

function getReceiptLook(receipt) {
  if (receipt.status === 'reversed') return { icon: 'undo-variant', tone: RECEIPT_STATUS_TONES.reversed };
  return countDeviations(receipt) > 0
    ? { icon: 'truck-alert-outline', tone: 'warning' }
    : { icon: 'truck-check-outline', tone: RECEIPT_STATUS_TONES.posted };
}

/** The most important of: not sent yet, reversed, its deviations, or as ordered. */
export function ReceiptTag({ receipt }) {
  const { t } = useTranslation();
  const { tone } = getReceiptLook(receipt);
  const count = countDeviations(receipt);
  if (receipt.status === 'reversed') return <Tag tone={tone} label={t('receipts.status.reversed')} />;
  if (receipt.number === null) return <Tag tone="warning" label={t('orders.status.draft')} />;
  return (
    <Tag tone={tone} label={count > 0 ? t('receipts.deviations', { count }) : t('receipts.asOrdered')} />
  );
}

/** With `isInOrder`, it leaves out what the order's screen already says. */
export function ReceiptRow({ receipt, isInOrder = false }) {
  const { formatMoney, formatDateTime } = useFormat();
  const openScreen = useOpenScreen();
  const isNarrow = useIsNarrow();
  return (
    <ListRow
      leading={isNarrow ? null : <IconTile {...getReceiptLook(receipt)} />}
      title={isInOrder ? formatDateTime(receipt.at) : receipt.supplierName}
      subtitle={joinDetails(receipt.deliveryNoteNo ?? receipt.number, receipt.receivedByName)}
      trailing={
        <RowAmount amount={formatMoney(receipt.net)}>
          <ReceiptTag receipt={receipt} />
        </RowAmount>
      }
      onPress={() => openScreen('GoodsReceipt', { receiptId: receipt.id })}
    />
  );
}
