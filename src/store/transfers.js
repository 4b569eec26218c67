import { createSelector } from '@reduxjs/toolkit';

import { selectDocuments, selectMembership } from './selectors';
import { enqueueChanges } from './sync/queueThunks';
import { canDecideTransfer, getTransferPermissions } from '../domain/transfers';
import { sortBy } from '../utils/collections';

/** Newest first. */
export const selectTransfers = createSelector([(state) => selectDocuments(state, 'transfers')], (transfers) =>
  sortBy(transfers, (transfer) => transfer.createdAt, 'descending'),
);

export const selectOpenTransfers = createSelector([selectTransfers], (transfers) =>
  transfers.filter((transfer) => transfer.closedAt === null),
);

export const selectTransfersToDecide = createSelector(
  [selectOpenTransfers, selectMembership],
  (transfers, membership) => transfers.filter((transfer) => canDecideTransfer(membership, transfer)),
);

export const selectTransfersToBook = createSelector(
  [selectOpenTransfers, selectMembership],
  (transfers, membership) =>
    transfers.filter((transfer) => getTransferPermissions(transfer, membership).canBook),
);

/** Resolves to the transfer's id. */
export const requestTransfer =
  (payload) =>
  async (dispatch, _getState, { services }) => {
    const docId = services.createId();
    await dispatch(enqueueChanges({ entity: 'transfer', docId, payload }));
    return docId;
  };

export const decideTransfer = (transferId, decision, reason = '') =>
  enqueueChanges({ entity: 'transferDecision', payload: { transferId, decision, reason } });

export const commentOnTransfer = (transferId, text) =>
  enqueueChanges({ entity: 'transferComment', payload: { transferId, text } });

/** `quantities` has the moved pieces of each line, in the lines' order. */
export const bookTransfer = (transferId, quantities, allowNegativeStock = false) =>
  enqueueChanges({ entity: 'transferBooking', payload: { transferId, quantities, allowNegativeStock } });

export const cancelTransfer = (transferId, reason = '') =>
  enqueueChanges({ entity: 'transferCancellation', payload: { transferId, reason } });
