import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { DecisionButtons } from '../../components/approvals/DecisionButtons';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../i18n/format';
import { approveInvoice, rejectInvoice } from '../../store/invoices';
import { selectIsOffline } from '../../store/selectors';
import { joinDetails } from '../../utils/text';

/** Approving an invoice with differences, which are `kinds`, needs a confirmation. */
export function InvoiceDecisionButtons({ invoice, kinds, compact }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const runAction = useAction();
  const isOffline = useSelector(selectIsOffline);
  const [isConfirming, setIsConfirming] = useState(false);
  const message = isOffline ? t('approvals.approvedOffline') : t('invoices.approved');
  const approve = () => runAction(approveInvoice(invoice.id, kinds), { message });

  return (
    <>
      <DecisionButtons
        compact={compact}
        subject={joinDetails(
          t('invoices.title', { number: invoice.number }),
          invoice.supplierName,
          formatMoney(invoice.total),
        )}
        onApprove={kinds.length > 0 ? () => setIsConfirming(true) : approve}
        onReject={(reason) =>
          runAction(rejectInvoice(invoice.id, reason), { message: t('invoices.rejected') })
        }
      />
      {isConfirming ? (
        <ConfirmSheet
          title={t('invoices.acceptTitle')}
          message={kinds.map((kind) => t(`invoices.explanations.${kind}`)).join('\n')}
          confirmLabel={t('invoices.accept', { amount: formatMoney(invoice.total) })}
          variant="action"
          onConfirm={approve}
          onClose={() => setIsConfirming(false)}
        />
      ) : null}
    </>
  );
}
