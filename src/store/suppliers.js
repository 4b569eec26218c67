import { createSelector } from '@reduxjs/toolkit';

import { selectDocuments } from './selectors';
import { groupBy, sortBy } from '../utils/collections';
import { buildUploadChange, enqueueChanges, syncNow } from './sync/queueThunks';
import { sendOnlineRequest } from './sync/serverData';

/** Newest first. */
export const selectCustomerNumberRequests = createSelector(
  [(state) => selectDocuments(state, 'customerNumberRequests')],
  (requests) => sortBy(requests, (request) => request.createdAt, 'descending'),
);

export const selectDeliveryNotesByOrder = createSelector(
  [(state) => selectDocuments(state, 'deliveryNotes')],
  (notes) =>
    groupBy(
      sortBy(notes, (note) => note.createdAt),
      (note) => note.orderId,
    ),
);

/** A null `deliveryDate` keeps the order's. */
export const confirmOrder = (orderId, { deliveryDate, comment }) =>
  enqueueChanges({ entity: 'orderConfirmation', payload: { orderId, deliveryDate, comment } });

export const addDeliveryNote = (orderId, { number, fileUrl }) =>
  enqueueChanges(...(fileUrl ? [buildUploadChange(fileUrl)] : []), {
    entity: 'deliveryNote',
    payload: { orderId, number, fileUrl },
  });

export const removeDeliveryNote = (noteId) =>
  enqueueChanges({ entity: 'deliveryNote', op: 'delete', docId: noteId });

/** Needs a connection: it bypasses the queue. */
export const requestCustomerNumber = (supplierId, message) => async (dispatch) => {
  await dispatch(
    sendOnlineRequest({ method: 'post', url: '/customer-number-requests', data: { supplierId, message } }),
  );
  await dispatch(syncNow());
};

/** `answer` is `{ customerNumber }` or `{ reason }`. */
export const answerCustomerNumberRequest = (requestId, answer) =>
  enqueueChanges({ entity: 'customerNumberAnswer', payload: { requestId, ...answer } });
