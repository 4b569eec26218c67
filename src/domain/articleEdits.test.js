import { listBarcodeChanges, listPriceChanges, splitPrices } from './articleEdits';

const TODAY = '2027-03-10';
const REGULAR = { unitPrice: '10.00', validFrom: '2027-01-01', validTo: null };
const OFFER = { unitPrice: '8.00', validFrom: '2027-03-01', validTo: '2027-03-31' };

const listChanges = (basePrices, values) =>
  listPriceChanges('butter', basePrices, { ...splitPrices(basePrices, TODAY), ...values }, TODAY);

it('keeps an offer apart from the regular price', () => {
  expect(splitPrices([REGULAR, OFFER], TODAY)).toEqual({ unitPrice: '10.00', datedPrices: [OFFER] });
});

it('leaves out an offer that has ended', () => {
  expect(splitPrices([REGULAR, OFFER], '2027-04-01').datedPrices).toEqual([]);
});

it('queues nothing for the same price in another notation', () => {
  expect(listChanges([REGULAR, OFFER], { unitPrice: '10' })).toEqual([]);
});

it('starts a changed regular price today', () => {
  expect(listChanges([REGULAR], { unitPrice: '11' })).toMatchObject([
    { entity: 'price', payload: { unitPrice: '11', validFrom: TODAY, basePrice: { unitPrice: null } } },
  ]);
});

it("names today's price as the base of a second change", () => {
  const [change] = listChanges([{ ...REGULAR, validFrom: TODAY }], { unitPrice: '11' });

  expect(change.payload.basePrice).toEqual({ unitPrice: '10.00', validTo: null });
});

it('removes an offer whose start has moved', () => {
  const changes = listChanges([REGULAR, OFFER], { datedPrices: [{ ...OFFER, validFrom: '2027-03-15' }] });

  expect(changes.map(({ entity, payload }) => [entity, payload.validFrom])).toEqual([
    ['priceRemoval', '2027-03-01'],
    ['price', '2027-03-15'],
  ]);
});

it('queues only the barcodes that changed', () => {
  const [kept, removed, added] = ['A', 'B', 'C'].map((code) => ({ code, pieceCount: 1 }));

  const changes = listBarcodeChanges('butter', [kept, removed], [kept, added]);

  expect(changes.map(({ entity, payload }) => [entity, payload.code])).toEqual([
    ['barcodeRemoval', 'B'],
    ['barcodeAssignment', 'C'],
  ]);
});
