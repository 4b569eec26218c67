import { createSelector } from '@reduxjs/toolkit';

import { selectDocuments, selectMembership, selectToday } from './selectors';
import { canDecide } from '../domain/approval';
import { buildPurchaseHistory, findDecision, isDeliveryDue } from '../domain/orders';
import { sortBy } from '../utils/collections';
import { appendBatch, enqueueChanges } from './sync/queueThunks';

/** Newest first. */
export const selectOrders = createSelector([(state) => selectDocuments(state, 'orders')], (orders) =>
  sortBy(orders, (order) => order.createdAt, 'descending'),
);
export const selectOpenOrders = createSelector([selectOrders], (orders) =>
  orders.filter((order) => !order.closedAt),
);
export const selectClosedOrders = createSelector([selectOrders], (orders) =>
  sortBy(
    orders.filter((order) => order.closedAt),
    (order) => order.closedAt,
    'descending',
  ),
);
export const selectPendingOrders = createSelector([selectOpenOrders], (orders) =>
  orders.filter((order) => order.status === 'pending'),
);
export const selectDueOrders = createSelector([selectOpenOrders, selectToday], (orders, today) =>
  orders.filter((order) => isDeliveryDue(order, today)),
);
export const selectPurchaseHistory = createSelector([selectOrders], buildPurchaseHistory);

export const selectOrdersToDecide = createSelector(
  [selectPendingOrders, selectMembership],
  (orders, membership) => orders.filter((order) => canDecide(membership, order)),
);
export const selectDecidedOrders = createSelector([selectOrders], (orders) => orders.filter(findDecision));

export const approveOrders = (orderIds) =>
  enqueueChanges(
    ...orderIds.map((orderId) => ({ entity: 'orderDecision', payload: { orderId, decision: 'approve' } })),
  );
export const rejectOrder = (orderId, reason) =>
  enqueueChanges({ entity: 'orderDecision', payload: { orderId, decision: 'reject', reason } });
export const commentOnOrder = (orderId, text) =>
  enqueueChanges({ entity: 'orderComment', payload: { orderId, text } });
export const closeOrder = (orderId, reason) =>
  enqueueChanges({ entity: 'orderClosure', payload: { orderId, reason } });
export const resendOrder = (orderId) => enqueueChanges({ entity: 'orderResend', payload: { orderId } });

/**
 * Withdraws an order that never left the phone, and resolves to true. Any other order may already be with
 * the server, so it gets a cancellation, which the server can refuse.
 */
export const cancelOrder =
  (orderId) =>
  async (_dispatch, _getState, { workspace }) => {
    let isWithdrawn = false;
    await workspace.updateQueue((changes) => {
      const unsentOrder = changes.find((change) => change.docId === orderId && change.state === 'queued');
      isWithdrawn = unsentOrder !== undefined;
      return isWithdrawn
        ? changes.filter((change) => change !== unsentOrder)
        : appendBatch(workspace, changes, [{ entity: 'orderCancellation', payload: { orderId } }]);
    });
    workspace.sync.syncNow();
    return isWithdrawn;
  };
