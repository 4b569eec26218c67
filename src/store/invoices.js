import { createSelector } from '@reduxjs/toolkit';

import { deleteKeptFiles } from './attachments';
import { selectOrders } from './orders';
import { selectChanges, selectDocuments, selectMembership } from './selectors';
import { canDecideInvoice, isInvoiceable } from '../domain/invoices';
import { sortBy } from '../utils/collections';
import { memoizeByObject } from '../utils/memoize';
import { saveDraft, selectDraft } from './sync/drafts';
import { appendBatch, buildUploadChange, enqueueChanges } from './sync/queueThunks';

const DRAFT_KEY = 'invoices';
const NO_DRAFTS = {};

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

/** `{ payload, replacedChangeId }` by draft id. */
export const selectInvoiceDrafts = (state) => selectDraft(state, DRAFT_KEY) ?? NO_DRAFTS;

export const saveInvoiceDraft = (draftId, draft) => (dispatch, getState) =>
  dispatch(saveDraft(DRAFT_KEY, { ...selectInvoiceDrafts(getState()), [draftId]: draft }));

/** Also deletes the draft's file, unless a queued change refers to it. */
export const removeInvoiceDraft = (draftId) => async (dispatch, getState) => {
  const { [draftId]: draft, ...otherDrafts } = selectInvoiceDrafts(getState());
  await dispatch(saveDraft(DRAFT_KEY, otherDrafts));
  const fileUrl = draft?.payload.fileUrl;
  const isQueued = selectChanges(getState()).some((change) => change.payload?.fileUrl === fileUrl);
  if (fileUrl && !isQueued) await dispatch(deleteKeptFiles([fileUrl]));
};

/** Resolves to the invoice's id. The same write drops the refused change `replacedChangeId`, if there is one. */
export const recordInvoice =
  (payload, { draftId, replacedChangeId }) =>
  async (dispatch, _getState, { workspace, services }) => {
    const docId = services.createId();
    const inputs = [
      ...(payload.fileUrl ? [buildUploadChange(payload.fileUrl)] : []),
      { entity: 'invoice', docId, payload },
    ];
    await workspace.updateQueue((changes) =>
      appendBatch(workspace, changes, inputs).filter((change) => change.id !== replacedChangeId),
    );
    // The invoice is stored. A draft that outlives a failed removal has a used number, which the form refuses.
    await dispatch(removeInvoiceDraft(draftId)).catch(() => {});
    workspace.sync.syncNow();
    return docId;
  };

/** The server refuses the approval if it finds a difference that is not in `acceptedDifferences`. */
export const approveInvoice = (invoiceId, acceptedDifferences) =>
  enqueueChanges({
    entity: 'invoiceDecision',
    payload: { invoiceId, decision: 'approve', acceptedDifferences },
  });

export const withdrawInvoice = (invoiceId) =>
  enqueueChanges({ entity: 'invoiceWithdrawal', payload: { invoiceId } });

export const rejectInvoice = (invoiceId, reason) =>
  enqueueChanges({ entity: 'invoiceDecision', payload: { invoiceId, decision: 'reject', reason } });
