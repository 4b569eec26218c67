import Big from 'big.js';

import { valueStockLines } from './stock';
import { isWithinLimit } from '../approval';
import { seesLocation } from '../stock';
import { projectMovement } from '../stockLevels';

function buildEvent(change, view, status, fields) {
  return {
    id: change.docId,
    status,
    byName: view.membership.displayName,
    at: change.createdAt,
    comment: change.payload.reason || null,
    isAutomatic: false,
    ...fields,
  };
}

/** Returns the transfer of an action if its status is one of `statuses`. */
function findTransfer(change, view, ...statuses) {
  const transfer = view.getDocument('transfers', change.payload.transferId);
  return statuses.includes(transfer?.status) ? transfer : undefined;
}

function projectStatus(change, view, transfer, status) {
  view.putDocument('transfers', {
    ...transfer,
    status,
    closedAt: status === 'approved' ? null : change.createdAt,
    history: [...transfer.history, buildEvent(change, view, status)],
  });
}

export const transferProjections = {
  'transfer/create'(change, view) {
    if (view.getDocument('transfers', change.docId)) return;
    const { payload } = change;
    const { lines, value } = valueStockLines(payload.lines, payload.fromLocationId, change, view);
    const history = [buildEvent(change, view, 'requested')];
    if (isWithinLimit(value, view.membership.approvalLimit)) {
      history.push(buildEvent(change, view, 'approved', { id: change.id, isAutomatic: true }));
    }
    view.putDocument('transfers', {
      ...payload,
      id: change.docId,
      number: null,
      status: history[history.length - 1].status,
      fromLocationName: view.getDocument('locations', payload.fromLocationId)?.name ?? '',
      toLocationName: view.getDocument('locations', payload.toLocationId)?.name ?? '',
      requesterId: view.membership.userId,
      requesterName: view.membership.displayName,
      value,
      createdAt: change.createdAt,
      closedAt: null,
      lines: lines.map((line) => ({ ...line, bookedQty: null })),
      history,
      comments: [],
    });
  },

  'transferDecision/create'(change, view) {
    const transfer = findTransfer(change, view, 'requested');
    const status = change.payload.decision === 'approve' ? 'approved' : 'rejected';
    if (transfer) projectStatus(change, view, transfer, status);
  },

  'transferCancellation/create'(change, view) {
    const transfer = findTransfer(change, view, 'requested', 'approved');
    if (transfer) projectStatus(change, view, transfer, 'cancelled');
  },

  'transferBooking/create'(change, view) {
    const transfer = findTransfer(change, view, 'approved');
    if (!transfer) return;
    const { fromLocationId, toLocationId } = transfer;
    const movedLines = transfer.lines.map(({ articleId }, index) => ({
      articleId,
      qty: change.payload.quantities[index],
    }));
    const valued = valueStockLines(movedLines, fromLocationId, change, view);
    const lines = transfer.lines.map((line, index) => ({
      ...line,
      bookedQty: movedLines[index].qty,
      value: valued.lines[index].value,
    }));
    projectStatus(change, view, { ...transfer, lines, value: valued.value }, 'booked');
    for (const { articleId, qty } of movedLines) {
      projectMovement(view, { articleId, locationId: fromLocationId, quantity: Big(qty).neg() });
      if (seesLocation(view.membership, toLocationId)) {
        projectMovement(view, { articleId, locationId: toLocationId, quantity: qty });
      }
    }
  },

  'transferComment/create'({ docId, payload, createdAt }, view) {
    const transfer = view.getDocument('transfers', payload.transferId);
    if (!transfer || transfer.comments.some((comment) => comment.id === docId)) return;
    const { userId, displayName } = view.membership;
    const comment = { id: docId, byUserId: userId, byName: displayName, at: createdAt, text: payload.text };
    view.putDocument('transfers', { ...transfer, comments: [...transfer.comments, comment] });
  },
};
