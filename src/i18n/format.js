import { differenceInMinutes, format as formatWithPattern, parseISO } from 'date-fns';
import { createContext, use } from 'react';

import { LANGUAGES } from './languages';
import { BUILT_IN_UNITS } from '../domain/masterData';
import { getDecimalPlaces } from '../domain/money';
import { calculateBasePrice } from '../domain/prices';
import { convertToLocalTime, getDatePart, getTimePart, shiftDate } from '../utils/dates';
import { bindQuantities } from '../utils/text';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** Decimal strings become numbers only here, for display; a double holds their digits exactly enough. */
function createNumberFormats(language, currency) {
  const decimals = getDecimalPlaces(currency);
  const createFormat = (options) => {
    const numberFormat = new Intl.NumberFormat(language, options);
    return (value) => numberFormat.format(Number(value));
  };
  const createMoneyFormat = (minimumFractionDigits, maximumFractionDigits) =>
    createFormat({ style: 'currency', currency, minimumFractionDigits, maximumFractionDigits });
  const formatNumber = createFormat({ maximumFractionDigits: 4 });
  const decimalSeparator = formatNumber(1.5)[1];

  return {
    decimalSeparator,
    formatNumber,
    formatMoney: createMoneyFormat(decimals, decimals),
    formatRoundedMoney: createMoneyFormat(0, 0),
    formatUnitPrice: createMoneyFormat(decimals, 4),
    /** Takes a ratio: 0.09 is 9%. */
    formatPercent: createFormat({ style: 'percent', maximumFractionDigits: 0 }),
    /** The initial text of a number field: no grouping, which would read as a decimal separator. */
    formatInput: (decimal) => (decimal ?? '').replace('.', decimalSeparator),
  };
}

function createDateFormats(language, timeZone, today, t) {
  const { dateLocale, datePatterns } = LANGUAGES[language];
  const formatPattern = (date, pattern) =>
    formatWithPattern(parseISO(date), datePatterns[pattern] ?? pattern, { locale: dateLocale });
  const dayNames = {
    [shiftDate(today, -1)]: t('dates.yesterday'),
    [today]: t('dates.today'),
    [shiftDate(today, 1)]: t('dates.tomorrow'),
  };

  /** `style` is 'short', 'medium' or 'long'. Adds the year unless it is the current one. */
  function formatDate(date, style = 'short') {
    if (date.slice(0, 4) === today.slice(0, 4)) return formatPattern(date, style);
    return formatPattern(date, datePatterns[`${style}WithYear`] ?? `${datePatterns[style]} yyyy`);
  }

  const formatDay = (date, style) => dayNames[date] ?? formatDate(date, style);
  const formatLocalTime = (localTime) => `${formatDay(getDatePart(localTime))} ${getTimePart(localTime)}`;

  function formatDuration(start, end) {
    const minutes = Math.max(1, differenceInMinutes(end, start));
    if (minutes < MINUTES_PER_HOUR) return t('dates.minutes', { count: minutes });
    if (minutes < MINUTES_PER_DAY) return t('dates.hours', { count: Math.floor(minutes / MINUTES_PER_HOUR) });
    return t('dates.days', { count: Math.floor(minutes / MINUTES_PER_DAY) });
  }

  return {
    formatPattern,
    formatDate,
    /** Like `formatDate`, but says "Today", "Tomorrow" and "Yesterday". */
    formatDay,
    formatLocalTime,
    /** Shows an instant in the hotel's time zone. */
    formatDateTime: (instant) => formatLocalTime(convertToLocalTime(instant, timeZone)),
    formatDateRange: ({ startDate, endDate }) =>
      startDate === endDate
        ? formatDate(startDate)
        : `${formatDate(startDate, 'medium')} – ${formatDate(endDate, 'medium')}`,
    formatDuration,
  };
}

export function createFormatters({ language, currency, timeZone, today, t }) {
  const numbers = createNumberFormats(language, currency);
  const formatUnit = (unit) => (BUILT_IN_UNITS.includes(unit) ? t(`units.${unit}`) : unit);

  return {
    ...numbers,
    ...createDateFormats(language, timeZone, today, t),
    formatUnit,

    /** Takes an article or an order line. */
    formatPack: ({ packLabel, packSize, unit }) =>
      bindQuantities(
        packLabel ||
          (Number(packSize) === 1
            ? t('units.per', { unit: formatUnit(unit) })
            : `${numbers.formatNumber(packSize)} ${formatUnit(unit)}`),
      ),

    formatBasePrice(unitPrice, { packSize, unit }) {
      const basePrice = calculateBasePrice(unitPrice, packSize);
      return `${(Number(basePrice) < 0.1 ? numbers.formatUnitPrice : numbers.formatMoney)(basePrice)}/${formatUnit(unit)}`;
    },

    /** Takes a `CodedError` or a refused change's `error`. Never shows the server's own message. */
    formatError: (error) =>
      t([`errors.${error?.code}`, 'errors.unexpected'], {
        replace: { ...error?.params },
        context: error?.params?.entity,
      }),
  };
}

export const FormatContext = createContext(null);

/** @returns {ReturnType<typeof createFormatters>} */
export function useFormat() {
  return use(FormatContext);
}
