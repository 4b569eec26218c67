import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/Icon';
import { ListRow, RowAmount } from '../../components/ListRow';
import { Tag } from '../../components/Tag';
import { getDocumentRoute } from '../../config/documents';
import { TRANSACTION_TYPES } from '../../config/transactionTypes';
import { isSameAmount } from '../../domain/money';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useFormat } from '../../i18n/format';
import { joinDetails } from '../../utils/text';
import { InvoiceDifferenceTag } from '../invoices/InvoiceDifferenceTag';

export function getStatusKey(transaction) {
  return `${TRANSACTION_TYPES[transaction.type].statusKeyPrefix}.${transaction.status}`;
}

/** The amount is what the document adds to the totals. Where its own value differs, the subtitle has that. */
export function TransactionRow({ transaction }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const openScreen = useOpenScreen();
  const isNarrow = useIsNarrow();
  const { type, id, number, title, status, amount, net } = transaction;
  const { icon, tone, statusTones } = TRANSACTION_TYPES[type];
  const statusTag = <Tag tone={statusTones[status]} label={t(getStatusKey(transaction))} />;

  return (
    <ListRow
      leading={isNarrow ? null : <IconTile icon={icon} tone={tone} />}
      title={title}
      subtitle={joinDetails(
        `${t(`transactions.types.${type}.singular`)} ${number}`,
        !isSameAmount(amount, net) && t('transactions.documentValue', { amount: formatMoney(net) }),
      )}
      trailing={
        <RowAmount amount={formatMoney(amount)} color={isSameAmount(amount, 0) ? 'secondary' : 'text'}>
          {type === 'invoice' ? <InvoiceDifferenceTag invoiceId={id} fallback={statusTag} /> : statusTag}
        </RowAmount>
      }
      onPress={() => openScreen(...getDocumentRoute(type, id))}
    />
  );
}
