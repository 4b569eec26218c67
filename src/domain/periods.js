// Reporting periods. A period is `{ kind, startDate, endDate }`, with both dates included.
import * as dateFns from 'date-fns';

import { shiftDate, toDateString } from '../utils/dates';

const CALENDAR_KINDS = {
  week: { getStart: dateFns.startOfISOWeek, getEnd: dateFns.endOfISOWeek },
  month: { getStart: dateFns.startOfMonth, getEnd: dateFns.endOfMonth },
  quarter: { getStart: dateFns.startOfQuarter, getEnd: dateFns.endOfQuarter },
  year: { getStart: dateFns.startOfYear, getEnd: dateFns.endOfYear },
};
const MAX_DAYS_BY_DAY = 14;
const MAX_DAYS_BY_WEEK = 62;

export const MAX_PERIOD_DAYS = 3660;
export const CALENDAR_PERIOD_KINDS = Object.keys(CALENDAR_KINDS);

export function getCalendarPeriod(kind, date) {
  const { getStart, getEnd } = CALENDAR_KINDS[kind];
  const day = dateFns.parseISO(date);
  return { kind, startDate: toDateString(getStart(day)), endDate: toDateString(getEnd(day)) };
}

export function countDays({ startDate, endDate }) {
  return dateFns.differenceInCalendarDays(dateFns.parseISO(endDate), dateFns.parseISO(startDate)) + 1;
}

/** Returns the period before (`direction` -1) or after (1). A custom period moves by its own length. */
export function shiftPeriod(period, direction) {
  if (period.kind === 'custom') {
    const dayCount = countDays(period) * direction;
    return {
      ...period,
      startDate: shiftDate(period.startDate, dayCount),
      endDate: shiftDate(period.endDate, dayCount),
    };
  }
  return getCalendarPeriod(
    period.kind,
    shiftDate(direction < 0 ? period.startDate : period.endDate, direction),
  );
}

/** The width of one bar in a chart of `period`. */
export function getChartInterval(period) {
  const dayCount = countDays(period);
  if (dayCount <= MAX_DAYS_BY_DAY) return 'day';
  return dayCount <= MAX_DAYS_BY_WEEK ? 'week' : 'month';
}

export function getDateRange({ startDate, endDate }) {
  return { startDate, endDate };
}

export function buildSpendQuery(period) {
  return {
    ...getDateRange(period),
    interval: getChartInterval(period),
    previousStartDate: shiftPeriod(period, -1).startDate,
  };
}

/** The last seven days, today included. */
export function getRecentPeriod(today) {
  return { startDate: shiftDate(today, -6), endDate: today };
}
