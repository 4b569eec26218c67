import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { matchInvoice } from '../../domain/invoiceMatch';
import { applyCurrentReceipts } from '../../domain/invoices';
import { selectCurrency, selectDocumentGetter } from '../../store/selectors';
import { groupBy } from '../../utils/collections';

/** The result of `matchInvoice` with the latest receipts. */
export function useInvoiceMatch(invoice) {
  const getDocument = useSelector(selectDocumentGetter);
  return matchInvoice(applyCurrentReceipts(invoice, getDocument), useSelector(selectCurrency));
}

/** `lines` of `invoice` as `CardList` sections, one per order. */
export function useLineSections(invoice, lines) {
  const { t } = useTranslation();
  const linesByOrder = groupBy(lines, (line) => line.orderId);
  return invoice.orders.map(({ id, number }) => ({
    key: id,
    title: t('orders.title', { number }),
    items: linesByOrder.get(id) ?? [],
  }));
}
