import { createSelector } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';

import { InvoiceDecisionButtons } from './InvoiceDecisionButtons';
import { VarianceNotice } from './InvoiceNotices';
import { useInvoiceMatch } from './useInvoiceMatch';
import { ApprovalCard } from '../../components/approvals/ApprovalCard';
import { IconTile } from '../../components/Icon';
import { DifferenceTags } from '../../components/invoices/InvoiceTags';
import { Tag } from '../../components/Tag';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useFormat } from '../../i18n/format';
import { selectInvoices, selectInvoicesToDecide } from '../../store/invoices';
import { joinDetails } from '../../utils/text';

function InvoiceApprovalCard({ document: invoice }) {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormat();
  const openScreen = useOpenScreen();
  const match = useInvoiceMatch(invoice);
  const openInvoice = () => openScreen('Invoice', { invoiceId: invoice.id });

  return (
    <ApprovalCard
      leading={<IconTile icon="file-document-outline" tone="accent" />}
      title={invoice.supplierName}
      subtitle={joinDetails(
        t('invoices.title', { number: invoice.number }),
        t('invoices.dueOn', { date: formatDate(invoice.dueDate, 'medium') }),
      )}
      amount={formatMoney(invoice.total)}
      onOpen={openInvoice}
    >
      <DifferenceTags kinds={match.kinds}>
        {invoice.fileUrl ? null : <Tag tone="secondary" icon="file-hidden" label={t('documentFile.none')} />}
      </DifferenceTags>
      <VarianceNotice invoice={invoice} match={match} onPress={openInvoice} />
      <InvoiceDecisionButtons compact invoice={invoice} kinds={match.kinds} />
    </ApprovalCard>
  );
}

/** @type {import('../approvals/approvalTypes').ApprovalType} */
export const invoiceApprovalType = {
  entity: 'invoice',
  Card: InvoiceApprovalCard,
  selectWaiting: selectInvoicesToDecide,
  selectDecisions: createSelector([selectInvoices], (invoices) =>
    invoices
      .filter((invoice) => invoice.status === 'approved' || invoice.status === 'rejected')
      .map((invoice) => ({
        id: invoice.id,
        title: invoice.supplierName,
        number: invoice.number,
        amount: invoice.total,
        isApproved: invoice.status === 'approved',
        byName: invoice.decidedByName,
        at: invoice.decidedAt,
      })),
  ),
};
