// An order as its supplier sees it.
import { isAwaitingDelivery } from './orders';

export function findLastEvent(order, kind) {
  return order.history.filter((event) => event.kind === kind).pop();
}

/** @returns {'new' | 'confirmed' | 'dispatched' | 'partlyReceived' | 'received' | 'declined' | 'closed'} */
export function getInboxStatus(order) {
  if (order.status !== 'sent') return order.status;
  if (order.closedAt) return findLastEvent(order, 'closed')?.details.isDeclined ? 'declined' : 'closed';
  if (order.deliveryNoteNo) return 'dispatched';
  return findLastEvent(order, 'confirmed') ? 'confirmed' : 'new';
}

/** @returns {'toConfirm' | 'toDeliver' | 'finished'} */
export function getInboxGroup(order) {
  if (!isAwaitingDelivery(order)) return 'finished';
  return getInboxStatus(order) === 'new' ? 'toConfirm' : 'toDeliver';
}

/** The note of goods that have arrived may follow after the order is closed. */
export function canAddDeliveryNote(order) {
  return isAwaitingDelivery(order) || order.status === 'received' || order.status === 'partlyReceived';
}

export function getInboxSearchText(order) {
  const lineTexts = order.lines.map((line) => `${line.name} ${line.sku}`);
  return [order.number, order.locationName, order.requesterName, order.deliveryNoteNo, ...lineTexts].join(
    ' ',
  );
}
