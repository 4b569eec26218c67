import { createSelector } from '@reduxjs/toolkit';

import { selectOrders } from './orders';
import { selectDocuments, selectMembership } from './selectors';
import { canDecideInvoice, isInvoiceable } from '../domain/invoices';
import { sortBy } from '../utils/collections';
import { memoizeByObject } from '../utils/memoize';
import { appendBatch, buildUploadChange, enqueueChanges } from './sync/queueThunks';

/** Newest first. */
export const selectInvoices = createSelector([(state) => selectDocuments(state, 'invoices')], (invoices) =>
  sortBy(invoices, (invoice) => `${invoice.invoiceDate} ${invoice.createdAt}`, 'descending'),
);

export const selectInvoicesToDecide = createSelector(
  [selectInvoices, selectMembership],
  (invoices, membership) => invoices.filter((invoice) => canDecideInvoice(membership, invoice)),
);

const isOrderInvoiceable = memoizeByObject(isInvoiceable);

export const selectInvoiceableOrders = createSelector([selectOrders], (orders) =>
  orders.filter((order) => isOrderInvoiceable(order)),
);

/** Resolves to the invoice's id. The same write drops the refused change `replacedChangeId`, if there is one. */
export const recordInvoice =
  (payload, replacedChangeId) =>
  async (_dispatch, _getState, { workspace, services }) => {
    const docId = services.createId();
    const inputs = [
      ...(payload.fileUrl ? [buildUploadChange(payload.fileUrl)] : []),
      { entity: 'invoice', docId, payload },
    ];
    await workspace.updateQueue((changes) =>
      appendBatch(workspace, changes, inputs).filter((change) => change.id !== replacedChangeId),
    );
    workspace.sync.syncNow();
    return docId;
  };

/** The server refuses the approval if it finds a difference that is not in `acceptedDifferences`. */
export const approveInvoice = (invoiceId, acceptedDifferences) =>
  enqueueChanges({
    entity: 'invoiceDecision',
    payload: { invoiceId, decision: 'approve', acceptedDifferences },
  });

export const rejectInvoice = (invoiceId, reason) =>
  enqueueChanges({ entity: 'invoiceDecision', payload: { invoiceId, decision: 'reject', reason } });
