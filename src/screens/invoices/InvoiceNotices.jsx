import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { isInvoiceUnsent } from '../../domain/invoices';
import { useFormat } from '../../i18n/format';

/** Says what the differences of `invoice` amount to. `match` is the result of `matchInvoice`. */
export function VarianceNotice({ invoice, match, onPress }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const variance = Big(invoice.net).minus(match.expectedNet);
  if (match.kinds.length === 0 || variance.eq(0)) return null;

  const amount = formatMoney(variance.abs());
  const sentences = [
    variance.gt(0) ? t('invoices.varianceAbove', { amount }) : t('invoices.varianceBelow', { amount }),
    match.kinds.includes('duplicate') &&
      invoice.coveringNumbers?.length > 0 &&
      t('invoices.coveredBy', { numbers: invoice.coveringNumbers.join(', ') }),
  ];
  return (
    <Notice
      tone="warning"
      icon="scale-unbalanced"
      message={sentences.filter(Boolean).join(' ')}
      onPress={onPress}
    />
  );
}

export function DecisionNotice({ invoice }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  if (invoice.status === 'pending') {
    return isInvoiceUnsent(invoice) ? (
      <Notice tone="warning" icon="cloud-upload-outline" message={t('invoices.unsent')} />
    ) : null;
  }
  const params = { name: invoice.decidedByName, time: formatDateTime(invoice.decidedAt) };
  if (invoice.status === 'withdrawn')
    return <Notice tone="secondary" icon="undo-variant" message={t('invoices.withdrawnBy', params)} />;
  return invoice.status === 'approved' ? (
    <Notice tone="success" icon="check-circle-outline" message={t('invoices.approvedBy', params)} />
  ) : (
    <Notice
      tone="danger"
      icon="close-circle-outline"
      message={`${invoice.decidedByName}: ${t('text.quoted', { text: invoice.rejectionReason })}`}
    />
  );
}
