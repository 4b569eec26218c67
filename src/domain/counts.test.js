import { createCountQuantitySchema, splitQuantity } from './countInputs';
import { canSeeExpected, getScannedPieces, sumSubtotals } from './counts';
import { createPresentationFilter } from './presentations';
import { decodeDataUrl } from './signature';
import countCases from '../../rule-cases/counts.json';

const CASE_OF_12 = { piecesPerPack: 12, packSize: '12', unit: 'l', soldByWeight: false };
const WHEEL_OF_4_KG = { piecesPerPack: 1, packSize: '4', unit: 'kg', soldByWeight: true };

it.each(countCases)('sumSubtotals: $name', ({ subtotals, expected }) => {
  expect(sumSubtotals(subtotals)).toBe(expected);
});

describe('presentations', () => {
  /** The times of the frames that a camera reports, one every `interval` milliseconds. */
  const listFrameTimes = (start, end, interval) =>
    Array.from({ length: (end - start) / interval + 1 }, (_, index) => start + index * interval);

  it.each([40, 500])(
    'counts a code that stays in view for 2 s once, and twice more when shown again (%i ms frames)',
    (interval) => {
      const isNewPresentation = createPresentationFilter();
      const countPresentations = (times) =>
        times.filter((time) => isNewPresentation('4006381333931', time)).length;

      const firstCount = countPresentations(listFrameTimes(0, 2000, interval));
      const laterCount = countPresentations([3000, 3000 + interval, 4600, 4600 + interval]);

      expect([firstCount, firstCount + laterCount]).toEqual([1, 3]);
    },
  );

  it('counts two codes in view once each', () => {
    const isNewPresentation = createPresentationFilter();
    const frames = ['A', 'B', 'A', 'B', 'A'];

    expect(frames.filter((data, index) => isNewPresentation(data, index * 100))).toEqual(['A', 'B']);
  });
});

it.each([
  ['the pieces of a case barcode', CASE_OF_12, 12, {}, '12'],
  ['the weight in the code of goods sold by weight', WHEEL_OF_4_KG, 1, { netWeightKg: '3.8' }, '0.95'],
  ['one piece of other goods whose code has a weight', CASE_OF_12, 1, { netWeightKg: '1.03' }, '1'],
])('a scan adds %s', (_name, article, pieceCount, barcode, expected) => {
  expect(getScannedPieces({ article, pieceCount }, barcode)).toBe(expected);
});

it.each([
  [CASE_OF_12, '2', '3', '27'],
  [CASE_OF_12, '', '0,5', '0.5'],
  [CASE_OF_12, '0', '', '0'],
  [CASE_OF_12, '', '', null],
  [WHEEL_OF_4_KG, '', '5', '1.25'],
])('reads typed cases and loose quantities as pieces (%#)', (article, cases, loose, quantity) => {
  expect(createCountQuantitySchema(article).parse({ cases, loose })).toEqual({ quantity });
});

it('refuses a negative quantity at its field', () => {
  const { error } = createCountQuantitySchema(CASE_OF_12).safeParse({ cases: '-1', loose: '' });

  expect(error.issues.map((issue) => issue.path)).toEqual([['cases']]);
});

it.each([
  ['27', { cases: '2', loose: '3' }],
  ['24', { cases: '2', loose: null }],
  ['0', { cases: null, loose: '0' }],
])('splits %s pieces into the form fields', (quantity, expected) => {
  expect(splitQuantity(quantity, CASE_OF_12)).toEqual(expected);
});

it.each([
  ['counting', 'approver', false],
  ['submitted', 'storekeeper', false],
  ['recounted', 'storekeeper', false],
  ['submitted', 'approver', true],
  ['approved', 'storekeeper', true],
])('hidden expected quantities of a %s count are visible to the %s: %s', (status, role, expected) => {
  expect(canSeeExpected({ hidesExpected: true, status }, { roles: [role] })).toBe(expected);
});

it('decodes the bytes of a data URL', () => {
  expect([...decodeDataUrl('data:image/png;base64,iVBORw==')]).toEqual([137, 80, 78, 71]);
});
