// What the simulated users do with goods. See `actions.js`.
import { randomUUID } from 'node:crypto';

import { toDataURL } from 'qrcode';

import {
  selectCountLines,
  selectCountsToSign,
  selectUnclosedCount,
  signCount,
  startCount,
  submitCount,
} from '../../src/store/counts';
import { selectOpenOrders } from '../../src/store/orders';
import { selectDocuments } from '../../src/store/selectors';
import { enqueueChanges } from '../../src/store/sync/queueThunks';

const enqueueChange = (entity, payload) => enqueueChanges({ entity, payload });

function pickDocument({ phone, chance }, collection, status) {
  return chance.pickItem(
    phone.select(selectDocuments, collection).filter((document) => document.status === status),
  );
}

function pickLines({ hotel, chance }) {
  return [1, 2].map(() => ({
    articleId: chance.pickItem(hotel.articleIds),
    qty: String(chance.pickInteger(1, 6)),
  }));
}

export function receiveGoods({ phone, chance }) {
  const order = chance.pickItem(phone.select(selectOpenOrders).filter(({ sentAt }) => sentAt));
  const lines = order?.lines.map(({ id, quantity, receivedQty }) => ({
    id: randomUUID(),
    orderLineId: id,
    qty: String(chance.occurs(0.7) ? Math.max(0, quantity - receivedQty) : 1),
    seenReceivedQty: receivedQty,
    reason: 'short',
  }));
  return order && enqueueChange('goodsReceipt', { orderId: order.id, locationId: order.locationId, lines });
}

export function reverseReceipt(context) {
  const receipt = context.chance.occurs(0.3) && pickDocument(context, 'goodsReceipts', 'posted');
  return receipt && enqueueChange('receiptReversal', { receiptId: receipt.id, reason: 'Wrong order' });
}

export function writeOffGoods(context) {
  const locationId = context.chance.pickItem(context.hotel.locationIds);
  return enqueueChange('writeOff', {
    locationId,
    reason: 'waste',
    note: '',
    lines: pickLines(context),
    allowNegativeStock: true,
  });
}

export function requestTransfer(context) {
  const [fromLocationId, toLocationId] = context.hotel.locationIds;
  return enqueueChange('transfer', { fromLocationId, toLocationId, note: '', lines: pickLines(context) });
}

export function decideTransfer(context) {
  const transfer = pickDocument(context, 'transfers', 'requested');
  const isOwn = transfer?.requesterId === context.phone.member.userId;
  return (
    transfer &&
    !isOwn &&
    enqueueChange('transferDecision', { transferId: transfer.id, decision: 'approve', reason: '' })
  );
}

export function bookTransfer(context) {
  const transfer = pickDocument(context, 'transfers', 'approved');
  const quantities = transfer?.lines.map((line) => line.qty);
  return (
    transfer &&
    enqueueChange('transferBooking', { transferId: transfer.id, quantities, allowNegativeStock: true })
  );
}

/** Takes a location's count one step on: starts it, enters a quantity, or submits it. */
export function continueCount({ phone, hotel, chance }) {
  const locationId = chance.pickItem(hotel.locationIds);
  const count = phone.select(selectUnclosedCount, locationId);
  if (!count) return startCount({ locationId, categoryIds: [], hidesExpected: false });
  if (count.status === 'submitted') return undefined;
  if (count.status === 'counting' && chance.occurs(0.2)) return submitCount(count);
  const entry = { articleId: chance.pickItem(hotel.articleIds), quantity: String(chance.pickInteger(0, 40)) };
  return enqueueChange('countEntry', { countId: count.id, ...entry });
}

export function signSubmittedCount({ phone }) {
  const [count] = phone.select(selectCountsToSign);
  const lines = count && phone.select(selectCountLines, count);
  // Any image with ink passes as a signature.
  return count && (async (dispatch) => dispatch(signCount(count, lines, await toDataURL('signature'))));
}
