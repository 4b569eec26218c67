import {
  arrivalTimeSchema,
  convertToInstant,
  findDeliveries,
  findUnusedNoteNumber,
  groupDeliveries,
} from './deliveries';

const buildOrder = (id, fields) => ({
  id,
  number: `2027-000${id}`,
  supplierName: 'Alpenmilch',
  deliveryNoteNo: null,
  sentAt: '2027-01-08T08:00:00Z',
  closedAt: null,
  ...fields,
});

function findMatches(number, orders, deliveryNotes = []) {
  return findDeliveries(number, { orders, deliveryNotes }).map((match) => [
    match.order.id,
    match.deliveryNoteNo,
  ]);
}

it('groups deliveries as overdue, today and later', () => {
  const orders = ['2027-01-12', '2027-01-10', '2027-01-11'].map((deliveryDate, id) =>
    buildOrder(id, { deliveryDate }),
  );

  expect(groupDeliveries(orders, '2027-01-11')).toMatchObject({
    overdue: [{ id: 1 }],
    today: [{ id: 2 }],
    later: [{ id: 0 }],
  });
});

it('finds an order by its number without punctuation', () => {
  expect(findMatches('20270002', [buildOrder(1), buildOrder(2)])).toEqual([[2, null]]);
});

it('finds every order of a delivery note', () => {
  const notes = [1, 2].map((orderId) => ({ orderId, number: 'LS-77' }));

  expect(findMatches('ls 77', [buildOrder(1), buildOrder(2), buildOrder(3)], notes)).toEqual([
    [1, 'LS-77'],
    [2, 'LS-77'],
  ]);
});

it('prefers an open order to a closed one with the same delivery note number', () => {
  const orders = [
    buildOrder(1, { deliveryNoteNo: '77', closedAt: '2027-01-09T08:00:00Z' }),
    buildOrder(2, { deliveryNoteNo: '77' }),
  ];

  expect(findMatches('77', orders)).toEqual([[2, '77']]);
});

it('finds nothing for an empty number', () => {
  expect(findMatches(' ', [buildOrder(1, { deliveryNoteNo: '-' })])).toEqual([]);
});

it('suggests the delivery note that no posted receipt has used', () => {
  const notes = ['A', 'B', 'C'].map((number, index) => ({ number, createdAt: `2027-01-0${index + 1}` }));
  const receipts = [
    { status: 'posted', deliveryNoteNo: 'A' },
    { status: 'reversed', deliveryNoteNo: 'B' },
  ];

  expect(findUnusedNoteNumber(notes, receipts)).toBe('B');
});

it.each([
  ['7', '07:00'],
  ['730', '07:30'],
  ['130', '01:30'],
  ['14,05', '14:05'],
  ['24:00', undefined],
  ['7:5', undefined],
])('reads the time %s as %s', (text, expected) => {
  expect(arrivalTimeSchema.safeParse(text).data).toBe(expected);
});

it.each([
  ['2027-03-10T08:00', 'Australia/Sydney', '2027-03-09T21:00:00.000Z'],
  ['2027-03-28T01:30', 'Europe/Berlin', '2027-03-28T00:30:00.000Z'],
  ['2027-03-28T03:30', 'Europe/Berlin', '2027-03-28T01:30:00.000Z'],
])('converts %s in %s to an instant', (localTime, timeZone, expected) => {
  expect(convertToInstant(localTime, timeZone)).toBe(expected);
});
