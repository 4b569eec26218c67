import { useTranslation } from 'react-i18next';

import { useInvoiceMatch } from './useInvoiceMatch';
import { IconTile } from '../../components/Icon';
import { DIFFERENCE_LOOKS, InvoiceStatusTag } from '../../components/invoices/InvoiceTags';
import { ListRow, RowAmount } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { INVOICE_STATUS_TONES } from '../../config/documentStatuses';
import { useHasRole } from '../../hooks/useDocuments';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useFormat } from '../../i18n/format';
import { joinDetails } from '../../utils/text';

const STATUS_ICONS = {
  pending: 'file-clock-outline',
  approved: 'file-check-outline',
  rejected: 'file-cancel-outline',
  withdrawn: 'file-undo-outline',
};

function MainDifference({ invoice }) {
  const { t } = useTranslation();
  const [kind] = useInvoiceMatch(invoice).kinds;
  return (
    <Text variant="captionStrong" color={kind ? DIFFERENCE_LOOKS[kind].tone : 'success'}>
      {kind ? t(`invoices.differences.${kind}`) : t('invoices.matches')}
    </Text>
  );
}

export function InvoiceRow({ invoice }) {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormat();
  const openScreen = useOpenScreen();
  const isNarrow = useIsNarrow();
  const isSupplierUser = useHasRole('supplier');
  const { number, status } = invoice;

  return (
    <ListRow
      leading={isNarrow ? null : <IconTile icon={STATUS_ICONS[status]} tone={INVOICE_STATUS_TONES[status]} />}
      title={isSupplierUser ? number : invoice.supplierName}
      subtitle={joinDetails(
        isSupplierUser ? t('invoices.orderCount', { count: invoice.orders.length }) : number,
        formatDate(invoice.invoiceDate, 'medium'),
      )}
      trailing={
        <RowAmount amount={formatMoney(invoice.total)}>
          <InvoiceStatusTag invoice={invoice} />
        </RowAmount>
      }
      onPress={() => openScreen('Invoice', { invoiceId: invoice.id })}
    >
      {status === 'pending' ? <MainDifference invoice={invoice} /> : null}
    </ListRow>
  );
}
