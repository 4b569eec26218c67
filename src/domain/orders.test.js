import { listPriceRises, listSameDayOrders } from './approval';
import { isDeliveryDue, planReorder } from './orders';
import { getCalendarPeriod, shiftPeriod } from './periods';
import { isPriceLive } from './prices';
import { buildArticle } from '../../dev/fake-server/seed';
import { convertToLocalTime, getDatePart } from '../utils/dates';

function planForArticle(article, line) {
  const getDocument = (collection) => (collection === 'articles' ? article : { active: true });
  return planReorder([{ name: 'Butter', quantity: '2', ...line }], { getDocument, today: '2027-01-11' });
}

it('counts a delivery as due by the date in the hotel', () => {
  const today = getDatePart(convertToLocalTime('2027-03-09T21:00Z', 'Australia/Sydney'));

  expect(
    isDeliveryDue({ sentAt: '2027-03-08T00:00Z', closedAt: null, deliveryDate: '2027-03-10' }, today),
  ).toBe(true);
});

it('reports a price that changed since the original order', () => {
  expect(planForArticle(buildArticle({ unitPrice: '11.00' }), { unitPrice: '10.00' }).priceChanges).toEqual([
    { name: 'Butter', previousPrice: '10.00', unitPrice: '11.00' },
  ]);
});

it('flags an inactive article and leaves it out of a re-order', () => {
  expect(planForArticle(buildArticle({ active: false }))).toMatchObject({
    lines: [],
    skippedNames: ['Butter'],
  });
});

it('lists only the lines that cost more than last time', () => {
  const lines = [
    { articleId: 'salmon', unitPrice: '10.90' },
    { articleId: 'cod', unitPrice: '9.00' },
    { articleId: 'new', unitPrice: '5.00' },
  ];
  const history = new Map([
    ['salmon', { unitPrice: '10.00' }],
    ['cod', { unitPrice: '10.00' }],
  ]);

  expect(listPriceRises({ lines }, history)).toEqual([{ line: lines[0], ratio: 0.09 }]);
});

it('finds the same requester’s other orders by the day in the hotel', () => {
  const buildOrder = (id, createdAt) => ({
    id,
    createdAt,
    requesterId: 'chef',
    supplierId: 'fish',
    sentAt: null,
    closedAt: null,
  });
  const orders = [
    buildOrder('own', '2027-01-11T09:00Z'),
    buildOrder('today', '2027-01-10T23:30Z'),
    buildOrder('yesterday', '2027-01-10T22:30Z'),
  ];

  expect(listSameDayOrders(orders[0], orders, 'Europe/Berlin')).toEqual([orders[1]]);
});

it.each([
  [14, false, true],
  [15, false, false],
  [1, true, false],
])('a price fetched %i minutes ago, offline %s, is live: %s', (minutes, isOffline, expected) => {
  expect(isPriceLive({ fetchedAt: 0, now: minutes * 60_000, isOffline })).toBe(expected);
});

it('steps from March back to all of February', () => {
  expect(shiftPeriod(getCalendarPeriod('month', '2028-03-31'), -1)).toEqual({
    kind: 'month',
    startDate: '2028-02-01',
    endDate: '2028-02-29',
  });
});
