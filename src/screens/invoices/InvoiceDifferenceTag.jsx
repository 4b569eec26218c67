import { useTranslation } from 'react-i18next';

import { useInvoiceMatch } from './useInvoiceMatch';
import { DIFFERENCE_LOOKS } from '../../components/invoices/InvoiceTags';
import { Tag } from '../../components/Tag';
import { useDocument } from '../../hooks/useDocuments';

function MainDifferenceTag({ invoice, fallback }) {
  const { t } = useTranslation();
  const [kind] = useInvoiceMatch(invoice).kinds;
  return kind ? (
    <Tag tone={DIFFERENCE_LOOKS[kind].tone} label={t(`invoices.differences.${kind}`)} />
  ) : (
    fallback
  );
}

/** Renders the main difference of a pending invoice, or `fallback` if it has none or is not pending. */
export function InvoiceDifferenceTag({ invoiceId, fallback }) {
  const invoice = useDocument('invoices', invoiceId);
  return invoice?.status === 'pending' ? (
    <MainDifferenceTag invoice={invoice} fallback={fallback} />
  ) : (
    fallback
  );
}
