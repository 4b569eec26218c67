import { canAddDeliveryNote } from '../inbox';
import { isAwaitingDelivery } from '../orders';
import { projectOrderAction } from './orders';

export const supplierProjections = {
  'orderConfirmation/create'(change, view) {
    const { orderId, deliveryDate, comment } = change.payload;
    const previousDate = view.getDocument('orders', orderId)?.deliveryDate;
    const date = deliveryDate ?? previousDate;
    projectOrderAction(change, view, {
      isApplicable: isAwaitingDelivery,
      kind: 'confirmed',
      comment: comment || null,
      details: date === previousDate ? { date } : { date, previousDate },
      fields: { deliveryDate: date },
    });
  },

  'deliveryNote/create'(change, view) {
    const { docId, payload, createdAt } = change;
    projectOrderAction(change, view, {
      isApplicable: canAddDeliveryNote,
      kind: 'deliveryNoteAdded',
      comment: payload.number,
      fields: { deliveryNoteNo: payload.number },
    });
    if (view.getDocument('deliveryNotes', docId)) return;
    view.putDocument('deliveryNotes', {
      ...payload,
      id: docId,
      contentType: null,
      createdAt,
      closedAt: createdAt,
    });
  },

  'deliveryNote/delete'({ docId }, view) {
    const note = view.getDocument('deliveryNotes', docId);
    if (!note) return;
    view.removeDocument('deliveryNotes', docId);
    const order = view.getDocument('orders', note.orderId);
    if (order?.deliveryNoteNo === note.number) view.putDocument('orders', { ...order, deliveryNoteNo: null });
  },

  'customerNumberAnswer/create'({ payload, createdAt }, view) {
    const request = view.getDocument('customerNumberRequests', payload.requestId);
    if (request?.status !== 'requested') return;
    const { customerNumber = null, reason = null } = payload;
    view.putDocument('customerNumberRequests', {
      ...request,
      status: customerNumber ? 'granted' : 'refused',
      customerNumber,
      reason,
      answeredByName: view.membership.displayName,
      closedAt: createdAt,
    });
    const supplier = view.getDocument('suppliers', request.supplierId);
    if (!supplier) return;
    const number = customerNumber ?? supplier.customerNumber;
    view.putDocument('suppliers', {
      ...supplier,
      customerNumber: number,
      customerNumberStatus: number ? 'granted' : 'refused',
    });
  },
};
