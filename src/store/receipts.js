import { createSelector } from '@reduxjs/toolkit';

import { deleteKeptFiles, shareAttachment } from './attachments';
import { selectOpenOrders } from './orders';
import { selectDocument, selectDocumentGetter, selectDocuments, selectOwnLocations } from './selectors';
import { findUnusedNoteNumber } from '../domain/deliveries';
import { isAwaitingDelivery } from '../domain/orders';
import { copyReceiptToDraft } from '../domain/receiptCopy';
import {
  buildReceiptPayload,
  createReceiptDraft,
  evaluateDraftLines,
  restoreReceiptDraft,
} from '../domain/receiptDraft';
import { groupBy, sortBy } from '../utils/collections';
import { saveDraft, selectDraft } from './sync/drafts';
import { appendBatch, buildUploadChange, discardChange, enqueueChanges } from './sync/queueThunks';
import { resolveFileUri } from './sync/serverData';

const NO_ITEMS = [];
// The first byte tells apart the image formats that the server accepts.
const IMAGE_TYPES_BY_FIRST_BYTE = { 0x89: 'image/png', 0x52: 'image/webp', 0xff: 'image/jpeg' };

const buildDraftKey = (orderId) => `receipt/${orderId}`;

export const selectExpectedOrders = createSelector([selectOpenOrders], (orders) =>
  orders.filter(isAwaitingDelivery),
);
export const selectDeliveryNotes = (state) => selectDocuments(state, 'deliveryNotes');

/** Newest first. */
export const selectReceipts = createSelector(
  [(state) => selectDocuments(state, 'goodsReceipts')],
  (receipts) => sortBy(receipts, (receipt) => Date.parse(receipt.at), 'descending'),
);
const selectReceiptsByOrder = createSelector([selectReceipts], (receipts) =>
  groupBy(receipts, (receipt) => receipt.orderId),
);
export const selectOrderReceipts = (state, orderId) => selectReceiptsByOrder(state).get(orderId) ?? NO_ITEMS;

const selectOrder = (state, orderId) => selectDocument(state, 'orders', orderId);

/** Undefined until the user has entered something. */
export const selectStoredDraft = (state, orderId) => selectDraft(state, buildDraftKey(orderId));

const selectInitialDraft = createSelector(
  [selectOrder, selectOrderReceipts, selectDeliveryNotes, selectOwnLocations],
  (order, receipts, deliveryNotes, locations) => {
    if (!order) return undefined;
    const location = locations.find(({ id }) => id === order.locationId) ?? locations[0];
    const orderNotes = deliveryNotes.filter((note) => note.orderId === order.id);
    return createReceiptDraft(order, {
      locationId: location?.id ?? order.locationId,
      deliveryNoteNo: findUnusedNoteNumber(orderNotes, receipts),
    });
  },
);

export const selectReceiptDraft = (state, orderId) =>
  selectStoredDraft(state, orderId) ?? selectInitialDraft(state, orderId);

export const selectDraftLines = createSelector(
  [selectReceiptDraft, selectOrder, selectDocumentGetter],
  (draft, order, getDocument) => (order ? evaluateDraftLines(draft, order, getDocument) : NO_ITEMS),
);

/** `update(draft)` returns the new draft. */
export const updateReceiptDraft = (orderId, update) => (dispatch, getState) =>
  dispatch(saveDraft(buildDraftKey(orderId), update(selectReceiptDraft(getState(), orderId))));

export const setDraftFields = (orderId, fields) =>
  updateReceiptDraft(orderId, (draft) => ({ ...draft, ...fields }));

export const replaceReceiptDraft = (orderId, draft) => saveDraft(buildDraftKey(orderId), draft);

export const removeDraftPhoto = (orderId, url) => async (dispatch, getState) => {
  const photoUrls = selectReceiptDraft(getState(), orderId).photoUrls.filter((other) => other !== url);
  await dispatch(setDraftFields(orderId, { photoUrls }));
  await dispatch(deleteKeptFiles([url]));
};

export const discardReceiptDraft = (orderId) => async (dispatch, getState) => {
  const { photoUrls } = selectReceiptDraft(getState(), orderId);
  await dispatch(replaceReceiptDraft(orderId, undefined));
  await dispatch(deleteKeptFiles(photoUrls));
};

/** Queues the draft with its photos in one write. A second call with the same `receiptId` queues nothing. */
export const confirmReceipt =
  (orderId, receiptId) =>
  async (dispatch, getState, { workspace, services }) => {
    await workspace.updateQueue((changes) => {
      const state = getState();
      if (selectDocument(state, 'goodsReceipts', receiptId)) return changes;
      const draft = selectReceiptDraft(state, orderId);
      const payload = buildReceiptPayload(
        orderId,
        draft,
        selectDraftLines(state, orderId),
        services.createId,
      );
      return appendBatch(workspace, changes, [
        ...draft.photoUrls.map(buildUploadChange),
        { entity: 'goodsReceipt', docId: receiptId, payload },
      ]);
    });
    workspace.sync.syncNow();
    // The receipt is stored. A draft that outlives a failed removal is recognised as outdated.
    dispatch(replaceReceiptDraft(orderId, undefined)).catch(() => {});
  };

export const reverseReceipt = (receiptId, reason) =>
  enqueueChanges({ entity: 'receiptReversal', payload: { receiptId, reason } });

function requireOrder(state, orderId) {
  const order = selectOrder(state, orderId);
  if (!order) throw Object.assign(new Error(`Order ${orderId} is not in the replica`), { code: 'not_found' });
  return order;
}

/** Turns a refused receipt back into a draft, which keeps the time at which the goods arrived. */
export const reopenRefusedReceipt =
  ({ id, payload, createdAt }) =>
  async (dispatch, getState) => {
    const order = requireOrder(getState(), payload.orderId);
    const draft = restoreReceiptDraft(order, { ...payload, at: payload.at ?? createdAt });
    await dispatch(replaceReceiptDraft(order.id, draft));
    await dispatch(discardChange(id));
  };

export const copyReversedReceipt = (receipt) => async (dispatch, getState) => {
  const order = requireOrder(getState(), receipt.orderId);
  await dispatch(replaceReceiptDraft(order.id, copyReceiptToDraft(receipt, order)));
};

export const shareReceiptPhoto =
  (url, title) =>
  async (dispatch, _getState, { services }) => {
    const [firstByte] = await services.files.readBytes(await dispatch(resolveFileUri(url)));
    await dispatch(shareAttachment({ url, title, mimeType: IMAGE_TYPES_BY_FIRST_BYTE[firstByte] }));
  };
