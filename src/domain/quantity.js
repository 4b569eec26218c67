import Big from 'big.js';

export const MAX_QUANTITY = 9999;
export const QUANTITY_DECIMALS = 3;

const TYPED_DECIMAL = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

/** Reads a typed number with either decimal separator. Returns a decimal string, or null if it is none. */
export function parseDecimal(text) {
  const trimmed = text.trim().replace('−', '-');
  return TYPED_DECIMAL.test(trimmed) ? Big(trimmed.replace(',', '.')).toFixed() : null;
}

export function countDecimals(decimal) {
  return decimal.split('.')[1]?.length ?? 0;
}

/** Adds `difference`, and keeps the result between 0 and the largest allowed quantity. */
export function addQuantity(quantity, difference) {
  const sum = Big(quantity).plus(difference);
  if (sum.lt(0)) return '0';
  return sum.gt(MAX_QUANTITY) ? String(MAX_QUANTITY) : sum.toFixed();
}

export function isPositive(decimal) {
  return Big(decimal).gt(0);
}
