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
  articleId: 'articles',
  supplierId: 'suppliers',
  locationId: 'locations',
  toLocationId: 'locations',
};

/** Names what a queued change is about. Its title is the text `changes.<entity>.<op>`. */
export function getChangeSubject({ payload = {} }, getDocument) {
  if (payload.name ?? payload.displayName) return payload.name ?? payload.displayName;
  const document = Object.entries(SUBJECT_REFERENCES)
    .map(([field, collection]) => getDocument(collection, payload[field]))
    .find(Boolean);
  return document?.name ?? joinDetails(document?.supplierName, document?.number);
}
