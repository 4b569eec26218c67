import {
  convertToExportCost,
  convertToExportQuantity,
  listVariancePeriods,
  splitPeriod,
} from './stockReports';

it('starts the last six months on the first day of a month', () => {
  expect(listVariancePeriods('2027-03-31')[0]).toEqual({
    name: 'sixMonths',
    startDate: '2026-10-01',
    endDate: '2027-03-31',
  });
});

it('splits a period at month boundaries and keeps its own limits', () => {
  expect(splitPeriod({ startDate: '2027-01-20', endDate: '2027-03-05' }, 'month')).toEqual([
    { startDate: '2027-01-20', endDate: '2027-01-31' },
    { startDate: '2027-02-01', endDate: '2027-02-28' },
    { startDate: '2027-03-01', endDate: '2027-03-05' },
  ]);
});

it('exports an article that is sold by weight in its base unit', () => {
  const article = { soldByWeight: true, packSize: '2.5', piecesPerPack: 1 };
  expect([convertToExportQuantity('3', article), convertToExportCost('80', article)]).toEqual(['7.5', '32']);
});
