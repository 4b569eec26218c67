// The price and barcode changes that saving an article's form gives.
import { isSameValue } from './masterData';
import { findUnitPrice } from './prices';
import { sortBy } from '../utils/collections';

/** An article has at most one open-ended and one limited price that start on the same day. */
export const getPriceKey = ({ validFrom, validTo }) => `${validFrom}/${validTo ? 'limited' : 'open'}`;

export const findPriceByKey = (prices, price) =>
  prices.find((other) => getPriceKey(other) === getPriceKey(price));

export function isSamePrice(first, second) {
  return first?.validTo === second.validTo && isSameValue('unitPrice', first.unitPrice, second.unitPrice);
}

export function removePrice(prices, price) {
  return prices.filter((other) => getPriceKey(other) !== getPriceKey(price));
}

export function putPrice(prices, { unitPrice, validFrom, validTo }) {
  const price = { unitPrice, validFrom, validTo };
  return sortBy([...removePrice(prices, price), price], getPriceKey);
}

export const isRegularPrice = (price, today) => price.validTo === null && price.validFrom <= today;

/** `unitPrice` is the open-ended price in force, or null. `datedPrices` are the limited and the future ones. */
export function splitPrices(prices, today) {
  const regularPrices = prices.filter((price) => isRegularPrice(price, today));
  const isUnexpired = (price) =>
    (price.validTo ?? today) >= today && regularPrices.every(({ validFrom }) => validFrom <= price.validFrom);
  return {
    unitPrice: findUnitPrice(regularPrices, today),
    datedPrices: prices.filter((price) => !isRegularPrice(price, today) && isUnexpired(price)),
  };
}

/** Sets `price`, or removes it if its `unitPrice` is null. `basePrices` let the server detect a conflict. */
export function buildPriceChange(articleId, basePrices, { unitPrice, validFrom, validTo }) {
  const base = findPriceByKey(basePrices, { validFrom, validTo });
  const basePrice = { unitPrice: base?.unitPrice ?? null, validTo: base?.validTo ?? null };
  const payload = { articleId, validFrom, validTo, basePrice };
  return unitPrice === null
    ? { entity: 'priceRemoval', payload }
    : { entity: 'price', payload: { ...payload, unitPrice } };
}

/** A changed regular price starts `today`, so the earlier one stays in the history. */
export function listPriceChanges(articleId, basePrices, { unitPrice, datedPrices }, today) {
  const base = splitPrices(basePrices, today);
  const hasNewRegularPrice = unitPrice !== null && !isSameValue('unitPrice', base.unitPrice, unitPrice);
  return [
    ...base.datedPrices
      .filter((price) => !findPriceByKey(datedPrices, price))
      .map((price) => ({ ...price, unitPrice: null })),
    ...(hasNewRegularPrice ? [{ unitPrice, validFrom: today, validTo: null }] : []),
    ...datedPrices.filter((price) => !isSamePrice(findPriceByKey(basePrices, price), price)),
  ].map((price) => buildPriceChange(articleId, basePrices, price));
}

/** Returns `{ code, pieceCount }` for each of the article's barcodes. */
export function listBarcodeEntries({ barcodes, barcodePieceCounts }) {
  return barcodes.map((code) => ({
    code,
    pieceCount: Object.hasOwn(barcodePieceCounts, code) ? barcodePieceCounts[code] : 1,
  }));
}

export function listBarcodeChanges(articleId, baseEntries, entries) {
  const removedEntries = baseEntries.filter((base) => !entries.some(({ code }) => code === base.code));
  const addedEntries = entries.filter(
    ({ code, pieceCount }) =>
      !baseEntries.some((base) => base.code === code && base.pieceCount === pieceCount),
  );
  return [
    ...removedEntries.map(({ code }) => ({ entity: 'barcodeRemoval', payload: { articleId, code } })),
    ...addedEntries.map((entry) => ({ entity: 'barcodeAssignment', payload: { articleId, ...entry } })),
  ];
}
