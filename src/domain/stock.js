// Rules of stock levels and of the documents that move stock. Quantities are decimal strings, in pieces.
import Big from 'big.js';

import { roundMoney } from './money';
import { calculateOutstandingQuantity } from './orders';
import { findUnitPrice } from './prices';
import { MAX_QUANTITY } from './quantity';
import { coversLocation, hasRole } from './roles';
import { buildLevelId, getStockLevel, MAX_PIECE_QUANTITY } from './stockLevels';
import { memoizeByObject } from '../utils/memoize';
import { normaliseSearchText } from '../utils/text';

export const MAX_STOCK_LINE_COUNT = 500;

/** Cached, because `localeCompare` is a native call per comparison on Hermes. */
export const getSortKey = memoizeByObject((article) => normaliseSearchText(article.name));

/** An admin sees every location, whatever its `locationIds`. */
export function seesLocation(membership, locationId) {
  return hasRole(membership, 'admin') || coversLocation(membership, locationId);
}

export function isLowStock({ quantity, minQuantity }) {
  return minQuantity !== null && Number(quantity) < Number(minQuantity);
}

/** @returns {'negative' | 'out' | 'low' | null} */
export function getStockAlert(level) {
  if (Number(level.quantity) < 0) return 'negative';
  if (!isLowStock(level)) return null;
  return Number(level.quantity) === 0 ? 'out' : 'low';
}

/** The quantity that Fill to par restores: the par, or else the minimum. Null if the level has neither. */
export function getTargetQuantity(level) {
  return level.parQuantity ?? level.minQuantity;
}

/** False for a level that is empty and has no threshold. */
export function isLevelInUse(level) {
  return Number(level.quantity) !== 0 || getTargetQuantity(level) !== null;
}

/** The average cost per piece, or today's price per piece until the server has set an average. */
export function getPieceCost(level, article, today) {
  if (level?.averageCost) return level.averageCost;
  const unitPrice = article && findUnitPrice(article.prices, today);
  return unitPrice ? Big(unitPrice).div(article.piecesPerPack).round(8).toFixed() : '0';
}

export function calculateStockValue(quantity, pieceCost, currency) {
  return roundMoney(Big(quantity).times(pieceCost), currency);
}

/** Turns an `{ articleId, qty }` input into a document line, valued at the cost at `locationId`. */
export function buildStockLine({ articleId, qty }, { getDocument, locationId, currency, today }) {
  const article = getDocument('articles', articleId);
  const level = locationId ? getStockLevel(getDocument, articleId, locationId) : undefined;
  const pieceCost = getPieceCost(level, article, today);
  return {
    articleId,
    name: article?.name ?? '',
    unit: article?.unit ?? 'piece',
    packSize: article?.packSize ?? '1',
    packLabel: article?.packLabel ?? '',
    piecesPerPack: article?.piecesPerPack ?? 1,
    soldByWeight: article?.soldByWeight ?? false,
    qty,
    value: calculateStockValue(qty, pieceCost, currency),
  };
}

function addToMap(quantities, key, quantity) {
  quantities.set(
    key,
    Big(quantities.get(key) ?? 0)
      .plus(quantity)
      .toFixed(),
  );
}

/** Returns the ids of the articles whose `lines` together exceed the stock at `locationId`. */
export function listShortArticleIds(lines, locationId, getDocument) {
  const requiredQuantities = new Map();
  lines.forEach((line) => addToMap(requiredQuantities, line.articleId, line.qty));
  return [...requiredQuantities]
    .filter(
      ([articleId, required]) =>
        Number(required) > 0 && Big(required).gt(getStockLevel(getDocument, articleId, locationId).quantity),
    )
    .map(([articleId]) => articleId);
}

/** Adds `addedLines` to `lines`, so that each article has one line. */
export function mergeStockLines(lines, addedLines) {
  const quantities = new Map();
  [...lines, ...addedLines].forEach((line) => addToMap(quantities, line.articleId, line.qty));
  return [...quantities].map(([articleId, qty]) => ({ articleId, qty }));
}

export function convertPacksToPieces(packs, { piecesPerPack }) {
  return Big(packs).times(piecesPerPack).toFixed();
}

/** Adds `difference`, and keeps the result between 0 and the largest allowed quantity. */
export function addPieces(quantity, difference) {
  const sum = Big(quantity).plus(difference);
  if (sum.lt(0)) return '0';
  return sum.gt(MAX_PIECE_QUANTITY) ? String(MAX_PIECE_QUANTITY) : sum.toFixed();
}

/** Maps level ids to the pieces that open orders and open transfers will bring, approved or not. */
export function calculateIncomingQuantities(openOrders, openTransfers) {
  const quantities = new Map();
  for (const order of openOrders) {
    for (const line of order.lines.filter(({ articleId }) => articleId)) {
      const pieces = convertPacksToPieces(calculateOutstandingQuantity(line), line);
      addToMap(quantities, buildLevelId(line.articleId, order.locationId), pieces);
    }
  }
  for (const transfer of openTransfers) {
    for (const line of transfer.lines) {
      addToMap(quantities, buildLevelId(line.articleId, transfer.toLocationId), line.qty);
    }
  }
  return quantities;
}

/** Returns target − on hand − incoming, in `pieces` and rounded up to `packs`. Negative stock counts as 0. */
export function calculateRefill({ target, onHand, incoming, piecesPerPack }) {
  const pieces = addPieces(target, Big(addPieces(onHand, 0)).plus(incoming).neg());
  const packs = Big(pieces).div(piecesPerPack).round(0, Big.roundUp);
  return { pieces, packs: packs.gt(MAX_QUANTITY) ? String(MAX_QUANTITY) : packs.toFixed() };
}

/** The other location that holds the most of `articleIds`, with stores first. Undefined if several tie. */
export function suggestSourceLocation(locations, destinationId, articleIds, getDocument) {
  const calculateScore = (location) =>
    articleIds.filter((id) => Number(getStockLevel(getDocument, id, location.id).quantity) > 0).length +
    (location.type === 'store' ? 0.5 : 0);
  const [best, next] = locations
    .filter((location) => location.id !== destinationId)
    .map((location) => ({ location, score: calculateScore(location) }))
    .sort((first, second) => second.score - first.score);
  return best?.score === next?.score ? undefined : best.location;
}
