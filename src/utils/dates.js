import { addDays, getISODay, lightFormat, parseISO } from 'date-fns';

import { getOrCreate } from './memoize';

// A "date" is a 'yyyy-MM-dd' string, and a "local time" a 'yyyy-MM-ddTHH:mm' string in the hotel's time
// zone. Both sort and compare as strings.

const zoneFormatters = new Map();

/** Converts an instant (milliseconds or ISO string) to the local time in `timeZone`. */
export function convertToLocalTime(instant, timeZone) {
  const formatter = getOrCreate(
    zoneFormatters,
    timeZone,
    () =>
      new Intl.DateTimeFormat('en-GB', {
        timeZone,
        year: 'numeric',
        month: '2-digit',
        day: '2-digit',
        hour: '2-digit',
        minute: '2-digit',
        hourCycle: 'h23',
      }),
  );
  const parts = Object.fromEntries(
    formatter.formatToParts(new Date(instant)).map((part) => [part.type, part.value]),
  );
  return `${parts.year}-${parts.month}-${parts.day}T${parts.hour}:${parts.minute}`;
}

export function getDatePart(localTime) {
  return localTime.slice(0, 10);
}

export function getTimePart(localTime) {
  return localTime.slice(11, 16);
}

export function toDateString(jsDate) {
  return lightFormat(jsDate, 'yyyy-MM-dd');
}

export function shiftDate(date, dayCount) {
  return toDateString(addDays(parseISO(date), dayCount));
}

/** Monday is 1 and Sunday is 7. */
export function getWeekday(date) {
  return getISODay(parseISO(date));
}
