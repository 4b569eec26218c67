import { MASTER_ENTITY_SCREENS } from '../../config/masterEntities';
import { TRANSACTION_TYPES } from '../../config/transactionTypes';
import { reopenRefusedOrder } from '../../store/cart';
import { joinDetails } from '../../utils/text';
import { countReopenActions } from '../counts/reopenActions';
import { invoiceReopenActions } from '../invoices/reopenActions';
import { masterDataReopenActions } from '../masterData/reopenActions';
import { receiptReopenActions } from '../receipts/reopenActions';
import { stockReopenActions } from '../stock/reopenActions';

/**
 * Keyed by entity: the actions that put a refused change back into the form that made it. `thunk(change)`
 * does that and drops the change, and `route(change)` returns the arguments of `openScreen`.
 */
export const REOPEN_ACTIONS = {
  order: { thunk: reopenRefusedOrder, route: () => ['Cart'] },
  ...countReopenActions,
  ...invoiceReopenActions,
  ...masterDataReopenActions,
  ...receiptReopenActions,
  ...stockReopenActions,
};

// A payload's references, from the most to the least specific.
const SUBJECT_REFERENCES = {
  orderId: 'orders',
  transferId: 'transfers',
  countId: 'inventoryCounts',
  invoiceId: 'invoices',
  receiptId: 'goodsReceipts',
  requestId: 'customerNumberRequests',
  membershipId: 'memberships',
  articleId: 'articles',
  supplierId: 'suppliers',
  locationId: 'locations',
  toLocationId: 'locations',
};

const REFERENCED_ENTITIES = {
  orderId: 'order',
  transferId: 'transfer',
  countId: 'inventoryCount',
  invoiceId: 'invoice',
  receiptId: 'goodsReceipt',
  membershipId: 'membership',
  articleId: 'article',
};
const ENTITY_LOOKS = { ...MASTER_ENTITY_SCREENS, ...TRANSACTION_TYPES };
const DEFAULT_LOOK = { icon: 'pencil-outline', tone: 'secondary' };

/** Names what a queued change is about. Its title is the text `changes.<entity>.<op>`. */
export function getChangeSubject({ payload = {} }, getDocument) {
  if (payload.name ?? payload.displayName) return payload.name ?? payload.displayName;
  const document = Object.entries(SUBJECT_REFERENCES)
    .map(([field, collection]) => getDocument(collection, payload[field]))
    .find(Boolean);
  const { name, displayName, supplierName, toLocationName, locationName, number } = document ?? {};
  const title = name ?? displayName ?? supplierName ?? toLocationName ?? locationName;
  return joinDetails(title, number ?? payload.number);
}

/** The free text that the user typed, which discarding the change would lose. */
export function getChangeText({ entity, payload = {} }) {
  // A write-off's `reason` is an enum value.
  return payload.text || payload.comment || payload.note || (entity !== 'writeOff' && payload.reason) || null;
}

/** Returns the `{ icon, tone }` of the document or record that a change is about. */
export function getChangeLook({ entity, payload = {} }) {
  const referenceField = Object.keys(REFERENCED_ENTITIES).find((field) => payload[field]);
  return ENTITY_LOOKS[entity] ?? ENTITY_LOOKS[REFERENCED_ENTITIES[referenceField]] ?? DEFAULT_LOOK;
}
