import Big from 'big.js';
import { parseISO, startOfMonth, subMonths } from 'date-fns';

import { sumMoney } from './money';
import { getCalendarPeriod, getDateRange, shiftPeriod } from './periods';
import { shiftDate, toDateString } from '../utils/dates';

/** The kinds of difference that a count finds. The values of a shortfall and of consumption are negative. */
export const VARIANCE_KINDS = ['shortfall', 'consumption', 'surplus', 'opening'];

/** The preset periods of the variance report, the default first. */
export function listVariancePeriods(today) {
  const getRecentMonths = (monthCount) => ({
    startDate: toDateString(startOfMonth(subMonths(parseISO(today), monthCount - 1))),
    endDate: today,
  });
  const thisYear = getCalendarPeriod('year', today);
  return [
    { name: 'sixMonths', ...getRecentMonths(6) },
    { name: 'twelveMonths', ...getRecentMonths(12) },
    { name: 'thisYear', ...getDateRange(thisYear) },
    { name: 'lastYear', ...getDateRange(shiftPeriod(thisYear, -1)) },
  ];
}

/** Splits `period` at the boundaries of `interval`, which is 'day' or a calendar period's kind. */
export function splitPeriod(period, interval) {
  const ranges = [];
  let { startDate } = period;
  while (startDate <= period.endDate) {
    const intervalEnd = interval === 'day' ? startDate : getCalendarPeriod(interval, startDate).endDate;
    ranges.push({ startDate, endDate: intervalEnd < period.endDate ? intervalEnd : period.endDate });
    startDate = shiftDate(intervalEnd, 1);
  }
  return ranges;
}

export function filterCountsByDate(counts, { startDate, endDate }) {
  return counts.filter((count) => startDate <= count.date && count.date <= endDate);
}

/** The signed value of one `kind` over the `counts` of a variance report. */
export function sumVariance(counts, kind, currency) {
  return sumMoney(
    counts.map((count) => count[kind]),
    currency,
  );
}

/** Converts pieces to the unit in which files state a quantity: the base unit if sold by weight. */
export function convertToExportQuantity(quantity, { soldByWeight, packSize, piecesPerPack }) {
  if (quantity === null || !soldByWeight) return quantity;
  return Big(quantity).times(packSize).div(piecesPerPack).round(6).toFixed();
}

/** Converts a cost per piece to a cost per unit of `convertToExportQuantity`. */
export function convertToExportCost(unitCost, { soldByWeight, packSize, piecesPerPack }) {
  return (soldByWeight ? Big(unitCost).times(piecesPerPack).div(packSize) : Big(unitCost)).round(4).toFixed();
}
