// The server has the same rules in `purser/receipts/rules.py`; `rule-cases/` tests both.
import Big from 'big.js';

import { createDecimalSchema } from './inputs';
import { getDecimalPlaces } from './money';
import { calculateOutstandingQuantity } from './orders';
import { coversLocation, hasRole } from './roles';

/** @typedef {import('../api/schema').components['schemas']['GoodsReceiptDocument']} GoodsReceipt */

export const RECEIVING_ROLES = ['requester', 'storekeeper'];
export const MAX_PHOTO_COUNT = 10;
export const MAX_BACKDATING_DAYS = 90;
/** The highest temperature in °C that is not a deviation, by storage class. */
export const TEMPERATURE_LIMITS = { chilled: 5, frozen: -18 };
const WEIGHT_TOLERANCE = '0.1';

export const temperatureSchema = createDecimalSchema({
  min: -40,
  max: 100,
  decimals: 1,
  rangeMessage: 'validation.temperatureRange',
  decimalsMessage: 'validation.temperatureDecimals',
});

export function needsCooling({ storageClass }) {
  return storageClass in TEMPERATURE_LIMITS;
}

export function isTemperatureDeviation(storageClass, celsius) {
  return needsCooling({ storageClass }) && Big(celsius).gt(TEMPERATURE_LIMITS[storageClass]);
}

/** Whether receiving `qty` on `orderLine` needs a reason. */
export function isQuantityDeviation(orderLine, qty) {
  const outstanding = Big(calculateOutstandingQuantity(orderLine));
  const hasTolerance = orderLine.soldByWeight && outstanding.gt(0);
  const tolerance = hasTolerance ? Big(orderLine.quantity).times(WEIGHT_TOLERANCE) : 0;
  return outstanding.minus(qty).abs().gt(tolerance);
}

/** A substitute joins its order as a line with an ordered quantity of 0. */
export function isSubstituteLine(orderLine) {
  return Big(orderLine.quantity).eq(0);
}

export function isLineComplete(orderLine) {
  return Big(calculateOutstandingQuantity(orderLine)).eq(0);
}

/** The average received price, or null if it is the ordered one but for a minor unit of rounding. */
export function findOtherReceivedPrice({ receivedQty, receivedNet, unitPrice }, currency) {
  const difference = Big(receivedNet).minus(Big(receivedQty).times(unitPrice)).abs();
  const minorUnit = Big(10).pow(-getDecimalPlaces(currency));
  return difference.lt(minorUnit) ? null : Big(receivedNet).div(receivedQty).round(4).toFixed();
}

export function calculateReceivedStatus(orderLines) {
  if (orderLines.every(isLineComplete)) return 'received';
  return orderLines.some((line) => Big(line.receivedQty).gt(0)) ? 'partlyReceived' : 'sent';
}

/** Also true for a closed order, whose goods may still arrive. */
export function canReceive(membership, order) {
  return hasRole(membership, ...RECEIVING_ROLES) && order.sentAt !== null;
}

/** @param {GoodsReceipt} receipt */
export function canReverse(membership, receipt) {
  return (
    receipt.status === 'posted' &&
    hasRole(membership, 'storekeeper') &&
    coversLocation(membership, receipt.locationId)
  );
}

export function findMeasurement(receipt, line, kind) {
  return receipt.measurements.find((entry) => entry.lineId === line.id && entry.kind === kind);
}

function isDeviatingLine(receipt, line) {
  return line.reason !== null || Boolean(findMeasurement(receipt, line, 'temperature')?.isDeviation);
}

export function countDeviations(receipt) {
  return receipt.lines.filter((line) => isDeviatingLine(receipt, line)).length;
}
