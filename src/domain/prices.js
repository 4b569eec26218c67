import Big from 'big.js';
import { differenceInMinutes } from 'date-fns';

import { shiftDate } from '../utils/dates';

const LIVE_PRICE_MINUTES = 15;

/**
 * Returns the unit price on `date`, or null. Of the valid prices, the one that started last applies; on a
 * tie, the one that ends. The server has the same rule in `select_price_on`.
 */
export function findUnitPrice(prices, date) {
  let best = null;
  for (const price of prices) {
    const isValid = price.validFrom <= date && (price.validTo === null || price.validTo >= date);
    if (
      isValid &&
      (!best || price.validFrom > best.validFrom || (price.validFrom === best.validFrom && price.validTo))
    ) {
      best = price;
    }
  }
  return best && best.unitPrice;
}

export function calculateBasePrice(unitPrice, packSize) {
  return Big(unitPrice).div(packSize).toFixed();
}

/** `fetchedAt` is the last completed sync. */
export function isPriceLive({ fetchedAt, now, isOffline }) {
  return !isOffline && fetchedAt !== null && differenceInMinutes(now, fetchedAt) < LIVE_PRICE_MINUTES;
}

/** Samples the price every `stepDays` days up to `endDate`, leaving out days without a price. */
export function samplePrices(prices, endDate, { sampleCount, stepDays }) {
  return Array.from({ length: sampleCount }, (_, index) =>
    shiftDate(endDate, (index + 1 - sampleCount) * stepDays),
  )
    .map((date) => ({ date, unitPrice: findUnitPrice(prices, date) }))
    .filter((sample) => sample.unitPrice !== null);
}
