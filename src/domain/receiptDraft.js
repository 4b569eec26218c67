// A goods receipt while it is being entered, and its conversion to the payload of `goodsReceipt/create`.
import Big from 'big.js';

import { quantitySchema, reasonSchema } from './inputs';
import { isSameAmount } from './money';
import { calculateOutstandingQuantity } from './orders';
import { isPositive, QUANTITY_DECIMALS } from './quantity';
import {
  isLineComplete,
  isQuantityDeviation,
  isSubstituteLine,
  isTemperatureDeviation,
  needsCooling,
  temperatureSchema,
} from './receiptRules';

/**
 * @typedef {object} DraftLine
 * @property {string} key The id of its order line or, for a substitute, of its article.
 * @property {boolean} isSubstitute
 * @property {string} seenReceivedQty The order line's `receivedQty` when the draft was started.
 * @property {string | null} unitPrice Null: the ordered price.
 * @property {string} temperatureText As typed, or as taken from `probe`.
 * @property {{ id: string, name: string } | null} probe
 * @property {Record<string, string>} labelWeights In kg, by scanned label.
 */

const EMPTY_LINE = {
  isSubstitute: false,
  isChecked: false,
  seenReceivedQty: '0',
  unitPrice: null,
  reason: null,
  note: '',
  lot: null,
  expiryDate: null,
  temperatureText: '',
  probe: null,
  weightKg: null,
  labelWeights: {},
};
const MAX_LOT_LENGTH = 200;

/** Prefills each ordered line with what is outstanding. `fields` overrides the draft's own fields. */
export function createReceiptDraft(order, fields) {
  return {
    locationId: order.locationId,
    at: null,
    deliveryNoteNo: null,
    photoUrls: [],
    closeReason: null,
    lines: order.lines
      .filter((line) => !isSubstituteLine(line))
      .map((line) => ({
        ...EMPTY_LINE,
        key: line.id,
        qty: calculateOutstandingQuantity(line),
        seenReceivedQty: line.receivedQty,
      })),
    ...fields,
  };
}

export function updateDraftLine(draft, key, fields) {
  const lines = draft.lines.map((line) =>
    line.key === key ? { ...line, isChecked: true, ...fields } : line,
  );
  return { ...draft, lines };
}

export function addSubstitute(draft, articleId, unitPrice) {
  if (draft.lines.some((line) => line.key === articleId)) return draft;
  const line = { ...EMPTY_LINE, key: articleId, isSubstitute: true, isChecked: true, qty: '1', unitPrice };
  return { ...draft, lines: [...draft.lines, line] };
}

export function removeDraftLine(draft, key) {
  return { ...draft, lines: draft.lines.filter((line) => line.key !== key) };
}

const mapReceivedQuantities = (order) => new Map(order.lines.map((line) => [line.id, line.receivedQty]));

/** Whether a receipt or a reversal has changed `order` since `draft` was started. */
export function isDraftOutdated(draft, order) {
  const received = mapReceivedQuantities(order);
  return draft.lines.some((line) => !isSameAmount(line.seenReceivedQty, received.get(line.key) ?? 0));
}

/** Keeps the entered quantities, as an addition to what `order` has received by now. */
export function rebaseDraft(draft, order) {
  const received = mapReceivedQuantities(order);
  const lines = draft.lines.map((line) => ({ ...line, seenReceivedQty: received.get(line.key) ?? '0' }));
  return { ...draft, lines };
}

function listReasonOptions(line, item) {
  if (line.isSubstitute) return ['substitute'];
  if (isQuantityDeviation(item, line.qty)) {
    return Big(line.qty).gt(calculateOutstandingQuantity(item))
      ? ['surplus', 'wrong', 'other']
      : ['short', 'damaged', 'wrong', ...(needsCooling(item) ? ['tooWarm'] : []), 'other'];
  }
  return line.unitPrice !== null && !isSameAmount(line.unitPrice, item.unitPrice) ? ['price'] : [];
}

function findProblem({ isSubstitute, unitPrice, temperatureError, reasonOptions, reason, needsNote, note }) {
  if (temperatureError) return 'temperature';
  if (isSubstitute && unitPrice === null) return 'price';
  if (reasonOptions.length > 0 && reason === null) return 'reason';
  return needsNote && note.trim() === '' ? 'note' : null;
}

/** `item` is the order line as the draft saw it, or a substitute's article in that shape. */
function evaluateLine(line, item) {
  const temperature = line.temperatureText.trim() ? temperatureSchema.safeParse(line.temperatureText) : null;
  const celsius = temperature?.data ?? null;
  const isTooWarm = celsius !== null && isTemperatureDeviation(item.storageClass, celsius);
  const reasonOptions = listReasonOptions(line, item);
  const chosenReason = reasonOptions.includes(line.reason) ? line.reason : null;
  const reason = reasonOptions.length === 1 ? reasonOptions[0] : chosenReason;
  const evaluated = {
    ...line,
    item,
    outstandingQty: calculateOutstandingQuantity(item),
    celsius,
    temperatureError: temperature?.error?.issues[0].message ?? null,
    isTooWarm,
    reasonOptions,
    reason,
    needsNote: isTooWarm || reason === 'other',
  };
  return { ...evaluated, problem: findProblem(evaluated) };
}

/** Adds to each line what follows from it, and its `problem`: 'temperature', 'price', 'reason', 'note' or null. */
export function evaluateDraftLines(draft, order, getDocument) {
  const orderLines = new Map(order.lines.map((line) => [line.id, line]));
  return draft.lines.flatMap((line) => {
    const source = line.isSubstitute ? getDocument('articles', line.key) : orderLines.get(line.key);
    if (!source) return [];
    const substituteFields = line.isSubstitute && { articleId: line.key, quantity: '0', unitPrice: null };
    return evaluateLine(line, { ...source, ...substituteFields, receivedQty: line.seenReceivedQty });
  });
}

/** The functions from here on take `lines` from `evaluateDraftLines`. */
export function leavesRemainder(lines) {
  return lines.some(
    ({ item, qty }) => !isLineComplete({ ...item, receivedQty: Big(item.receivedQty).plus(qty).toFixed() }),
  );
}

/** The chilled and frozen lines that arrived, if none of them has a temperature. */
export function listUnmeasuredLines(lines) {
  const coldLines = lines.filter((line) => needsCooling(line.item));
  return coldLines.some((line) => line.celsius !== null)
    ? []
    : coldLines.filter((line) => isPositive(line.qty));
}

/** A line that was complete before, and of which nothing came, is no part of the receipt. */
export function isReportedLine(line) {
  return isPositive(line.qty) || isPositive(line.outstandingQty) || line.celsius !== null;
}

/**
 * The fields that a scanned label sets. Weights add up over different labels; for a line that is sold by the
 * kilogram, their sum is its quantity.
 */
export function readLabelFields(line, { lot, expiryDate, netWeightKg }, labelText) {
  const fields = {
    lot: lot?.slice(0, MAX_LOT_LENGTH) ?? line.lot,
    expiryDate: expiryDate ?? line.expiryDate,
  };
  if (!netWeightKg) return fields;
  const labelWeights = { ...line.labelWeights, [labelText]: netWeightKg };
  const total = Object.values(labelWeights).reduce((sum, weight) => sum.plus(weight), Big(0));
  const isQuantity = line.item.soldByWeight && line.item.unit === 'kg';
  const amount = isQuantity ? total.div(line.item.packSize) : total;
  const { data } = quantitySchema.safeParse(amount.round(QUANTITY_DECIMALS).toFixed());
  return data ? { ...fields, labelWeights, [isQuantity ? 'qty' : 'weightKg']: data } : fields;
}

function buildPayloadLine(line, id) {
  const source = line.probe
    ? { source: 'bluetooth', deviceId: line.probe.id, deviceName: line.probe.name }
    : { source: 'manual' };
  return {
    id,
    [line.isSubstitute ? 'articleId' : 'orderLineId']: line.key,
    qty: line.qty,
    seenReceivedQty: line.seenReceivedQty,
    unitPrice: line.unitPrice,
    reason: line.reason,
    note: line.note.trim(),
    lot: line.lot,
    expiryDate: line.expiryDate,
    temperature: line.celsius === null ? null : { value: line.celsius, ...source },
    weightKg: line.weightKg,
  };
}

export function buildReceiptPayload(orderId, draft, lines, createId) {
  return {
    ...draft,
    orderId,
    closeReason: leavesRemainder(lines) ? (reasonSchema.safeParse(draft.closeReason).data ?? null) : null,
    lines: lines.filter(isReportedLine).map((line) => buildPayloadLine(line, createId())),
  };
}

/** The inverse of `buildReceiptPayload`. Ordered lines that `payload` leaves out get the quantity 0. */
export function restoreReceiptDraft(order, { orderId: _orderId, lines: payloadLines, ...fields }) {
  const restoredLines = payloadLines.map(({ id: _id, orderLineId, articleId, temperature, ...line }) => ({
    ...EMPTY_LINE,
    ...line,
    key: orderLineId ?? articleId,
    isSubstitute: !orderLineId,
    isChecked: true,
    temperatureText: temperature?.value ?? '',
    probe: temperature?.deviceId ? { id: temperature.deviceId, name: temperature.deviceName } : null,
  }));
  const linesByKey = new Map(restoredLines.map((line) => [line.key, line]));
  const draft = createReceiptDraft(order, fields);
  const orderedLines = draft.lines.map((line) => linesByKey.get(line.key) ?? { ...line, qty: '0' });
  return { ...draft, lines: [...orderedLines, ...restoredLines.filter((line) => line.isSubstitute)] };
}
