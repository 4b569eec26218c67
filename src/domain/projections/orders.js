import { isWithinLimit } from '../approval';
import { calculateOrderTotals } from '../money';
import { isAwaitingDelivery } from '../orders';
import { hasRole } from '../roles';
import { indexShopItems } from '../shopBaskets';

// `expectedStatus` is the status that the server should give the order when it applies the change.

export function buildOrderEvent(change, view, fields) {
  const { userId, displayName } = view.membership;
  return {
    id: change.docId,
    byUserId: userId,
    byName: displayName,
    at: change.createdAt,
    comment: null,
    details: {},
    ...fields,
  };
}

/** Updates the order of an action and adds the action's event, unless `isApplicable(order)` is false. */
export function projectOrderAction(
  change,
  view,
  { isApplicable, kind, comment = null, details = {}, fields },
) {
  const order = view.getDocument('orders', change.payload.orderId);
  if (!order || !isApplicable(order) || order.history.some((event) => event.id === change.docId)) return;
  const event = buildOrderEvent(change, view, {
    kind,
    comment,
    details,
    status: fields.status ?? order.status,
  });
  view.putDocument('orders', { ...order, ...fields, history: [...order.history, event] });
}

function buildOrderLine(line, view) {
  const product = line.shopItemId
    ? indexShopItems(view.listDocuments('shopBaskets')).get(line.shopItemId)
    : view.getDocument('articles', line.articleId);
  return {
    shopItemId: null,
    ...line,
    name: product?.name ?? '',
    sku: product?.sku ?? '',
    description: product?.description ?? '',
    unit: product?.unit ?? 'piece',
    packSize: product?.packSize ?? '1',
    packLabel: product?.packLabel ?? '',
    piecesPerPack: product?.piecesPerPack ?? 1,
    soldByWeight: product?.soldByWeight ?? false,
    storageClass: product?.storageClass ?? 'ambient',
    taxRate: product?.taxRate ?? view.organisation.defaultTaxRate,
    unitPrice: line.expectedUnitPrice,
    receivedQty: '0',
    receivedNet: '0',
    invoicedQty: '0',
  };
}

function buildDraftOrder(change, view) {
  const { payload } = change;
  const lines = payload.lines.map((line) => buildOrderLine(line, view));
  const { net, tax, total } = calculateOrderTotals({ currency: view.organisation.currency, lines });
  const location = view.getDocument('locations', payload.locationId);
  return {
    ...payload,
    id: change.docId,
    number: null,
    status: 'draft',
    expectedStatus: isWithinLimit(total, view.membership.approvalLimit) ? 'sent' : 'pending',
    supplierName: view.getDocument('suppliers', payload.supplierId)?.name ?? '',
    customerNumber: null,
    requesterId: view.membership.userId,
    requesterName: view.membership.displayName,
    locationName: location?.name ?? '',
    deliveryAddress: location?.address ?? '',
    deliveryNoteNo: null,
    net,
    tax,
    total,
    emailStatus: null,
    createdAt: change.createdAt,
    sentAt: null,
    closedAt: null,
    lines,
    history: [buildOrderEvent(change, view, { kind: 'submitted', status: 'draft' })],
    comments: [],
  };
}

export const orderProjections = {
  'cart/update'({ docId, payload }, view) {
    view.putDocument('carts', { ...payload, id: docId, userId: view.membership.userId });
  },

  'order/create'(change, view) {
    if (!view.getDocument('orders', change.docId)) {
      view.putDocument('orders', buildDraftOrder(change, view));
    }
  },

  'orderDecision/create'(change, view) {
    const isApproval = change.payload.decision === 'approve';
    projectOrderAction(change, view, {
      isApplicable: (order) => order.status === 'pending',
      kind: isApproval ? 'approved' : 'rejected',
      comment: change.payload.reason || null,
      fields: isApproval
        ? { status: 'approved', expectedStatus: 'sent' }
        : { status: 'rejected', closedAt: change.createdAt },
    });
  },

  // A draft stays a draft: the server may already have sent it, and only its answer can tell.
  'orderCancellation/create'(change, view) {
    const isDraft = view.getDocument('orders', change.payload.orderId)?.status === 'draft';
    projectOrderAction(change, view, {
      isApplicable: (order) => isDraft || order.status === 'pending',
      kind: isDraft ? 'cancellationRequested' : 'cancelled',
      fields: isDraft ? { isCancelling: true } : { status: 'cancelled', closedAt: change.createdAt },
    });
  },

  'orderClosure/create'(change, view) {
    projectOrderAction(change, view, {
      isApplicable: isAwaitingDelivery,
      kind: 'closed',
      comment: change.payload.reason,
      details: { isDeclined: hasRole(view.membership, 'supplier') },
      fields: { closedAt: change.createdAt },
    });
  },

  'orderResend/create'(change, view) {
    projectOrderAction(change, view, {
      isApplicable: isAwaitingDelivery,
      kind: 'resent',
      fields: { emailStatus: 'queued' },
    });
  },

  'orderComment/create'({ docId, payload, createdAt }, view) {
    const order = view.getDocument('orders', payload.orderId);
    if (!order || order.comments.some((comment) => comment.id === docId)) return;
    const { userId, displayName } = view.membership;
    const comment = { id: docId, byUserId: userId, byName: displayName, at: createdAt, text: payload.text };
    view.putDocument('orders', { ...order, comments: [...order.comments, comment] });
  },

  'orderList/create'({ docId, payload }, view) {
    if (!view.getDocument('orderLists', docId)) {
      view.putDocument('orderLists', { ...payload, id: docId, ownerId: view.membership.userId });
    }
  },

  'orderList/update'({ docId, payload }, view) {
    const orderList = view.getDocument('orderLists', docId);
    if (orderList) view.putDocument('orderLists', { ...orderList, ...payload });
  },

  'orderList/delete'({ docId }, view) {
    view.removeDocument('orderLists', docId);
  },
};
