import { calculateIncomingQuantities, calculateRefill, getStockAlert, listShortArticleIds } from './stock';
import { buildLevelId, getScannedPieces, splitPieces } from './stockLevels';

const ARTICLE_ID = '11111111-1111-4111-8111-111111111111';
const LOCATION_ID = 'a2222222-2222-4222-9222-22222222222f';
const CASE_OF_12 = { piecesPerPack: 12, packSize: '12', soldByWeight: false };
const HAM_OF_4_KG = { piecesPerPack: 1, packSize: '4', unit: 'kg', soldByWeight: true };

it('derives the id of a level as the XOR of its ids', () => {
  expect(buildLevelId(ARTICLE_ID, LOCATION_ID)).toBe('b3333333-3333-0333-1333-33333333333e');
});

it('splits pieces into cases and a rest', () => {
  expect(splitPieces('27.5', 12)).toEqual({ packs: '2', pieces: '3.5' });
});

it.each([
  ['4', '4', null],
  ['3.9', '4', 'low'],
  ['0', '4', 'out'],
  ['0', null, null],
  ['-1', null, 'negative'],
])('flags a quantity of %s with minimum %s as %s', (quantity, minQuantity, alert) => {
  expect(getStockAlert({ quantity, minQuantity })).toBe(alert);
});

it.each([
  ['rounds up to packs', '7', '24', { pieces: '29', packs: '3' }],
  ['keeps an exact number of packs', '12', '24', { pieces: '24', packs: '2' }],
  ['is zero when enough is on order', '7', '60', { pieces: '0', packs: '0' }],
  ['counts negative stock as none', '-12', '0', { pieces: '60', packs: '5' }],
])('the refill to a par of 60 %s', (_name, onHand, incoming, refill) => {
  expect(calculateRefill({ target: '60', onHand, incoming, piecesPerPack: 12 })).toEqual(refill);
});

it('adds outstanding order lines, in their own pack size, to open transfers', () => {
  const lines = [
    { articleId: ARTICLE_ID, quantity: '5', receivedQty: '3', piecesPerPack: 6 },
    { articleId: null, quantity: '1', receivedQty: '0', piecesPerPack: 1 },
  ];
  const transfer = { toLocationId: LOCATION_ID, lines: [{ articleId: ARTICLE_ID, qty: '4' }] };

  expect([...calculateIncomingQuantities([{ locationId: LOCATION_ID, lines }], [transfer])]).toEqual([
    [buildLevelId(ARTICLE_ID, LOCATION_ID), '16'],
  ]);
});

it.each([
  [['4', '3'], [ARTICLE_ID]],
  [['2', '3'], []],
])('checks lines of %j together against a stock of 5', (quantities, shortIds) => {
  const lines = quantities.map((qty) => ({ articleId: ARTICLE_ID, qty }));

  expect(listShortArticleIds(lines, LOCATION_ID, () => ({ quantity: '5' }))).toEqual(shortIds);
});

it.each([
  ['the pieces of a case barcode', CASE_OF_12, 12, {}, '12'],
  ['the weight in the code of goods sold by weight', HAM_OF_4_KG, 1, { netWeightKg: '3.8' }, '0.95'],
  ['one piece of other goods whose code has a weight', CASE_OF_12, 1, { netWeightKg: '1.03' }, '1'],
])('a scan adds %s', (_name, article, pieceCount, barcode, expected) => {
  expect(getScannedPieces({ article, pieceCount }, barcode)).toBe(expected);
});
