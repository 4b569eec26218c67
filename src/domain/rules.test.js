// The rules that the server has too. Its tests read the same files.
import { canDecide } from './approval';
import { normaliseBarcode } from './barcode';
import { scheduleDelivery } from './delivery';
import { calculateOrderTotals } from './money';
import { calculateOutstandingQuantity } from './orders';
import { findUnitPrice } from './prices';
import approvalCases from '../../rule-cases/approval.json';
import barcodeCases from '../../rule-cases/barcode.json';
import deliveryCases from '../../rule-cases/delivery.json';
import moneyCases from '../../rule-cases/money.json';
import outstandingCases from '../../rule-cases/outstanding.json';
import priceCases from '../../rule-cases/prices.json';

it.each(moneyCases)('calculateOrderTotals $name', ({ currency, lines, expected }) => {
  expect(calculateOrderTotals({ currency, lines })).toEqual(expected);
});

it.each(deliveryCases)('the delivery date $name', ({ terms, localNow, requestedDate, expected }) => {
  expect(scheduleDelivery(terms, localNow, requestedDate)).toEqual(expected);
});

it.each(barcodeCases)('normaliseBarcode $name', ({ code, expected }) => {
  expect(normaliseBarcode(code)).toBe(expected);
});

it.each(approvalCases)('canDecide $name', ({ member, expected }) => {
  const membership = {
    userId: 'approver',
    roles: ['approver'],
    locationIds: [],
    decisionLimit: null,
    active: true,
    ...member,
  };

  expect(canDecide(membership, { requesterId: 'requester', locationId: 'kitchen', total: '800' })).toBe(
    expected,
  );
});

it.each(outstandingCases)('the outstanding quantity $name', ({ expected, ...line }) => {
  expect(calculateOutstandingQuantity(line)).toBe(expected);
});

it.each(priceCases)('the price on a day $name', ({ prices, date, expected }) => {
  expect(findUnitPrice(prices, date)).toBe(expected);
});
