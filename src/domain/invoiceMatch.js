// The three-way match. The server has the same rules in `purser/invoices/rules.py`; `rule-cases/invoice.json`
// tests both.
import Big from 'big.js';

import { calculateLineNet, calculateOrderTotals, getDecimalPlaces, sumMoney } from './money';
import { isPositive } from './quantity';

// Goods sold by weight count as ordered up to this share of the ordered quantity.
const MAX_WEIGHT_SHARE = '1.1';

/** The most serious first. */
export const DIFFERENCE_KINDS = [
  'duplicate',
  'notReceived',
  'notOrdered',
  'price',
  'tax',
  'charges',
  'notInvoiced',
];

const getMinorUnit = (currency) => Big(10).pow(-getDecimalPlaces(currency));

/** A difference of at most one minor unit is rounding. */
export function isSameNet(line, expectedNet, currency) {
  return Big(calculateLineNet(line, currency)).minus(expectedNet).abs().lte(getMinorUnit(currency));
}

/** What was received and is on no other invoice. */
export function calculateUninvoicedQuantity({ receivedQty, coveredQty }) {
  return Big(receivedQty).gt(coveredQty) ? Big(receivedQty).minus(coveredQty).toFixed() : '0';
}

function findQuantityDifference(line, currency) {
  const isSignificant = (quantity) => quantity.times(line.unitPrice).gt(getMinorUnit(currency));
  const quantity = Big(line.quantity);
  const excess = quantity.minus(calculateUninvoicedQuantity(line));
  const orderedLimit = Big(line.orderedQty).times(line.soldByWeight ? MAX_WEIGHT_SHARE : 1);
  const exceedsOrder =
    isSignificant(quantity) && isSignificant(quantity.plus(line.coveredQty).minus(orderedLimit));
  if (isSignificant(excess)) return isPositive(line.coveredQty) && exceedsOrder ? 'duplicate' : 'notReceived';
  if (exceedsOrder) return 'notOrdered';
  return isSignificant(excess.neg()) ? 'notInvoiced' : null;
}

function hasOtherPrice({ quantity, unitPrice, orderedUnitPrice, receivedQty, receivedNet }, currency) {
  const orderedNet = calculateLineNet({ quantity, unitPrice: orderedUnitPrice }, currency);
  return (
    isPositive(quantity) &&
    !(
      isSameNet({ quantity, unitPrice }, orderedNet, currency) &&
      isSameNet({ quantity: receivedQty, unitPrice }, receivedNet, currency)
    )
  );
}

/** The lines and the charges of an invoice, as `calculateOrderTotals` takes them. */
export function listPricedLines({ lines, charges }) {
  return [...lines, ...charges.map(({ amount, taxRate }) => ({ quantity: '1', unitPrice: amount, taxRate }))];
}

/** The supplier may round per line where we round per rate. Each rounding adds half a minor unit. */
function compareTax(invoice, currency) {
  const lines = listPricedLines(invoice).filter(
    (line) => isPositive(line.quantity) && isPositive(line.taxRate),
  );
  const { tax, taxByRate } = calculateOrderTotals({ currency, lines });
  const tolerance = getMinorUnit(currency).times(
    Math.floor((lines.length + Object.keys(taxByRate).length) / 2),
  );
  return { calculatedTax: tax, hasOtherTax: Big(invoice.tax).minus(tax).abs().gt(tolerance) };
}

/**
 * Compares `invoice` with what was ordered and received. Each returned line has its `differences`, and `kinds`
 * lists all of the invoice. `expectedNet` is the value of the uninvoiced goods at the ordered prices.
 */
export function matchInvoice(invoice, currency) {
  const lines = invoice.lines.map((line) => ({
    ...line,
    differences: [findQuantityDifference(line, currency), hasOtherPrice(line, currency) && 'price'].filter(
      Boolean,
    ),
  }));
  const { calculatedTax, hasOtherTax } = compareTax(invoice, currency);
  const kinds = new Set(lines.flatMap((line) => line.differences));
  if (hasOtherTax) kinds.add('tax');
  if (invoice.charges.some((charge) => !Big(charge.amount).eq(0))) kinds.add('charges');
  const expectedNets = lines.map((line) =>
    calculateLineNet(
      { quantity: calculateUninvoicedQuantity(line), unitPrice: line.orderedUnitPrice },
      currency,
    ),
  );
  return {
    lines,
    kinds: DIFFERENCE_KINDS.filter((kind) => kinds.has(kind)),
    calculatedTax,
    expectedNet: sumMoney(expectedNets, currency),
  };
}
