import { canSeeExpected, sumSubtotals } from './counts';
import { createPresentationFilter } from './presentations';
import { decodeDataUrl } from './signature';
import countCases from '../../rule-cases/counts.json';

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
