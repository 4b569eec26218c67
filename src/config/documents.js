/** The screen that shows a document of each entity, and the name of its id parameter. */
const DOCUMENT_ROUTES = {
  order: { route: 'Order', idParam: 'orderId' },
  goodsReceipt: { route: 'GoodsReceipt', idParam: 'receiptId' },
  transfer: { route: 'Transfer', idParam: 'transferId' },
  writeOff: { route: 'WriteOff', idParam: 'writeOffId' },
  inventoryCount: { route: 'Count', idParam: 'countId' },
  invoice: { route: 'Invoice', idParam: 'invoiceId' },
  customerNumberRequest: { route: 'CustomerNumberRequest', idParam: 'requestId' },
};

/** Returns the arguments of `openScreen` for a document, or null if it has no screen. */
export function getDocumentRoute(entity, id) {
  const entry = DOCUMENT_ROUTES[entity];
  return entry ? [entry.route, { [entry.idParam]: id }] : null;
}
