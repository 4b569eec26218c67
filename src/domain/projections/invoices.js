import Big from 'big.js';

import { applyCurrentReceipts, buildInvoiceDraft, isInvoiceVoid } from '../invoices';

/** Adds the quantities of `invoice` to its orders' `invoicedQty`, or subtracts them if `sign` is -1. */
function updateInvoicedQuantities(view, invoice, sign) {
  const quantities = new Map(invoice.lines.map((line) => [line.orderLineId, line.quantity]));
  for (const order of invoice.orders.map(({ id }) => view.getDocument('orders', id)).filter(Boolean)) {
    const lines = order.lines.map((line) => ({
      ...line,
      invoicedQty: Big(quantities.get(line.id) ?? 0)
        .times(sign)
        .plus(line.invoicedQty)
        .toFixed(),
    }));
    view.putDocument('orders', { ...order, lines });
  }
}

function closeInvoice(view, { payload, createdAt }, fields) {
  const invoice = view.getDocument('invoices', payload.invoiceId);
  if (invoice?.status !== 'pending') return;
  view.putDocument('invoices', {
    ...applyCurrentReceipts(invoice, view.getDocument),
    ...fields,
    decidedByName: view.membership.displayName,
    decidedAt: createdAt,
    closedAt: createdAt,
  });
  if (isInvoiceVoid(fields)) updateInvoicedQuantities(view, invoice, -1);
}

export const invoiceProjections = {
  'invoice/create'({ docId, payload, createdAt }, view) {
    if (view.getDocument('invoices', docId)) return;
    const invoice = {
      ...buildInvoiceDraft(payload, view.getDocument, view.organisation.currency),
      id: docId,
      status: 'pending',
      expectedStatus: 'pending',
      coveringNumbers: [],
      contentType: null,
      recorderId: view.membership.userId,
      recorderName: view.membership.displayName,
      createdAt,
      decidedByName: null,
      decidedAt: null,
      rejectionReason: null,
      closedAt: null,
    };
    view.putDocument('invoices', invoice);
    updateInvoicedQuantities(view, invoice, 1);
  },

  'invoiceDecision/create'(change, view) {
    const { decision, reason } = change.payload;
    const fields =
      decision === 'approve' ? { status: 'approved' } : { status: 'rejected', rejectionReason: reason };
    closeInvoice(view, change, fields);
  },

  'invoiceWithdrawal/create'(change, view) {
    closeInvoice(view, change, { status: 'withdrawn' });
  },
};
