import { createStockInputSchema, createThresholdSchema, splitStockInput } from './stockInput';

const CASE_OF_12 = { piecesPerPack: 12, packSize: '12', soldByWeight: false };
const BOX_OF_5000 = { piecesPerPack: 5000, packSize: '5000', soldByWeight: false };
const HAM_OF_4_KG = { piecesPerPack: 1, packSize: '4', soldByWeight: true };

it.each([
  [CASE_OF_12, '2', '3', '27'],
  [CASE_OF_12, '2,5', '', '30'],
  [CASE_OF_12, '', '0,5', '0.5'],
  [CASE_OF_12, '0', '', '0'],
  [CASE_OF_12, '', '', null],
  [HAM_OF_4_KG, '', '1,5', '0.375'],
])('converts a typed quantity to pieces (%#)', (article, packs, pieces, quantity) => {
  expect(createStockInputSchema(article).parse({ packs, pieces })).toBe(quantity);
});

it.each([
  ['a negative quantity', CASE_OF_12, '-1', 'packs', 'validation.nonNegativeQuantityRange'],
  ['more pieces than the server accepts', BOX_OF_5000, '2000', 'pieces', 'stock.quantityTooLarge'],
])('refuses %s', (_name, article, packs, field, message) => {
  const { error } = createStockInputSchema(article).safeParse({ packs, pieces: '' });

  expect(error.issues).toMatchObject([{ path: [field], message }]);
});

it.each([
  ['27', CASE_OF_12, { packs: '2', pieces: '3' }],
  ['24', CASE_OF_12, { packs: '2', pieces: '' }],
  ['0', CASE_OF_12, { packs: '', pieces: '0' }],
  ['0.375', HAM_OF_4_KG, { packs: '', pieces: '1.5' }],
])('splits %s pieces into the form fields', (quantity, article, expected) => {
  expect(splitStockInput(quantity, article)).toEqual(expected);
});

it.each([
  ['11', 'stock.thresholds.parBelowMinimum'],
  ['-1', 'validation.nonNegativeQuantityRange'],
  ['a lot', 'validation.number'],
])('refuses a par of %s with a minimum of one case', (pieces, message) => {
  const values = { minQuantity: { packs: '1', pieces: '' }, parQuantity: { packs: '', pieces } };

  expect(createThresholdSchema(CASE_OF_12).safeParse(values).error.issues).toMatchObject([
    { path: ['parQuantity', 'pieces'], message },
  ]);
});
