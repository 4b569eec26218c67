import Big from 'big.js';

import { buildOrderEvent } from './orders';
import { calculateLineNet, sumMoney } from '../money';
import { calculateOutstandingQuantity } from '../orders';
import { isPositive } from '../quantity';
import { calculateReceivedStatus, isTemperatureDeviation } from '../receiptRules';
import { projectMovement } from '../stockLevels';

function buildSubstituteOrderLine(line, view) {
  const article = view.getDocument('articles', line.articleId);
  return {
    id: line.id,
    articleId: line.articleId,
    name: article?.name ?? '',
    sku: article?.sku ?? '',
    unit: article?.unit ?? 'piece',
    packSize: article?.packSize ?? '1',
    packLabel: article?.packLabel ?? '',
    piecesPerPack: article?.piecesPerPack ?? 1,
    soldByWeight: article?.soldByWeight ?? false,
    storageClass: article?.storageClass ?? 'ambient',
    taxRate: article?.taxRate ?? view.organisation.defaultTaxRate,
    quantity: '0',
    unitPrice: line.unitPrice,
    expectedUnitPrice: null,
    receivedQty: '0',
    receivedNet: '0',
    invoicedQty: '0',
    description: '',
    note: '',
  };
}

function buildReceiptLine(line, orderLine, currency) {
  const { articleId, name, unit, packSize, packLabel, piecesPerPack, soldByWeight, storageClass } = orderLine;
  const { id, qty, reason, note, lot, expiryDate } = line;
  const unitPrice = line.unitPrice ?? orderLine.unitPrice;
  return {
    ...{ articleId, name, unit, packSize, packLabel, piecesPerPack, soldByWeight, storageClass },
    ...{ id, qty, reason, note, lot, expiryDate, unitPrice },
    orderLineId: orderLine.id,
    isSubstitute: !line.orderLineId,
    expectedQty: calculateOutstandingQuantity({ ...orderLine, receivedQty: line.seenReceivedQty }),
    orderedUnitPrice: orderLine.unitPrice,
    net: calculateLineNet({ quantity: qty, unitPrice }, currency),
  };
}

function buildMeasurements({ id, temperature, weightKg }, { articleId, storageClass }) {
  const defaults = { lineId: id, articleId, source: 'manual', deviceId: null, deviceName: null };
  return [
    temperature && {
      ...defaults,
      ...temperature,
      kind: 'temperature',
      unit: '°C',
      isDeviation: isTemperatureDeviation(storageClass, temperature.value),
    },
    weightKg && { ...defaults, kind: 'weight', unit: 'kg', value: weightKg, isDeviation: false },
  ].filter(Boolean);
}

/** `order` has a line for each of the receipt's substitutes. */
function buildReceipt({ docId, payload, createdAt }, order, view) {
  const { currency } = view.organisation;
  const orderLines = new Map(order.lines.map((line) => [line.id, line]));
  const getOrderLine = (line) => orderLines.get(line.orderLineId ?? line.id);
  const lines = payload.lines.map((line) => buildReceiptLine(line, getOrderLine(line), currency));
  return {
    id: docId,
    number: null,
    status: 'posted',
    orderId: order.id,
    orderNumber: order.number,
    supplierId: order.supplierId,
    supplierName: order.supplierName,
    locationId: payload.locationId,
    locationName: view.getDocument('locations', payload.locationId)?.name ?? '',
    deliveryNoteNo: payload.deliveryNoteNo,
    photoUrls: payload.photoUrls,
    net: sumMoney(
      lines.map((line) => line.net),
      currency,
    ),
    receivedBy: view.membership.userId,
    receivedByName: view.membership.displayName,
    at: payload.at ?? createdAt,
    closedAt: createdAt,
    reversedAt: null,
    reversedByName: null,
    reversalReason: null,
    lines,
    measurements: payload.lines.flatMap((line) => buildMeasurements(line, getOrderLine(line))),
  };
}

/** Returns `order` with `receipt`'s quantities added or, if `sign` is -1, subtracted. */
function addReceivedQuantities(order, receipt, sign, time) {
  const receiptLines = new Map(receipt.lines.map((line) => [line.orderLineId, line]));
  const add = (total, amount) => Big(amount).times(sign).plus(total).toFixed();
  const lines = order.lines.map((line) => {
    const { qty, net } = receiptLines.get(line.id) ?? { qty: 0, net: 0 };
    return { ...line, receivedQty: add(line.receivedQty, qty), receivedNet: add(line.receivedNet ?? 0, net) };
  });
  const status = calculateReceivedStatus(lines);
  const isClosed = status === 'received' || order.history.some((event) => event.kind === 'closed');
  return { ...order, lines, status, closedAt: isClosed ? time : null };
}

function projectMovements(view, receipt, sign) {
  for (const { articleId, qty, piecesPerPack } of receipt.lines) {
    if (!articleId || !isPositive(qty)) continue;
    const quantity = Big(qty).times(piecesPerPack).times(sign).toFixed();
    projectMovement(view, { articleId, locationId: receipt.locationId, quantity });
  }
}

const hasEvent = (order, eventId) => order.history.some((event) => event.id === eventId);

function appendEvent(order, change, view, fields) {
  const event = buildOrderEvent(change, view, { status: order.status, ...fields });
  return { ...order, history: [...order.history, event] };
}

function projectReceivedOrder(change, view, order, receipt) {
  const { closeReason } = change.payload;
  let updated = addReceivedQuantities(order, receipt, 1, change.createdAt);
  const kind = receipt.lines.some((line) => isPositive(line.qty)) ? updated.status : 'nothingReceived';
  updated = appendEvent(updated, change, view, { kind, details: { receiptId: receipt.id } });
  if (closeReason && !updated.closedAt) {
    const closure = { id: `${change.docId}/closure`, kind: 'closed', comment: closeReason };
    updated = { ...appendEvent(updated, change, view, closure), closedAt: change.createdAt };
  }
  view.putDocument('orders', { ...updated, deliveryNoteNo: receipt.deliveryNoteNo ?? order.deliveryNoteNo });
}

// The order and the receipt may arrive in different pages of a sync, so each is checked on its own.
export const receiptProjections = {
  'goodsReceipt/create'(change, view) {
    const storedOrder = view.getDocument('orders', change.payload.orderId);
    if (!storedOrder) return;
    const isOrderCurrent = hasEvent(storedOrder, change.docId);
    const substitutes = isOrderCurrent ? [] : change.payload.lines.filter((line) => line.articleId);
    const order = {
      ...storedOrder,
      lines: [...storedOrder.lines, ...substitutes.map((line) => buildSubstituteOrderLine(line, view))],
    };
    const receipt = buildReceipt(change, order, view);

    if (!isOrderCurrent) projectReceivedOrder(change, view, order, receipt);
    if (!view.getDocument('goodsReceipts', change.docId)) {
      view.putDocument('goodsReceipts', receipt);
      projectMovements(view, receipt, 1);
    }
  },

  'receiptReversal/create'(change, view) {
    const { receiptId, reason } = change.payload;
    const receipt = view.getDocument('goodsReceipts', receiptId);
    if (receipt?.status !== 'posted') return;
    view.putDocument('goodsReceipts', {
      ...receipt,
      status: 'reversed',
      reversedAt: change.createdAt,
      reversedByName: view.membership.displayName,
      reversalReason: reason,
    });
    projectMovements(view, receipt, -1);

    const order = view.getDocument('orders', receipt.orderId);
    if (!order || hasEvent(order, change.docId)) return;
    const updated = addReceivedQuantities(order, receipt, -1, change.createdAt);
    const event = { kind: 'receiptReversed', comment: reason, details: { receiptId } };
    view.putDocument('orders', appendEvent(updated, change, view, event));
  },
};
