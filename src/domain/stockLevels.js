import Big from 'big.js';

import { QUANTITY_DECIMALS } from './quantity';

/** @typedef {import('../api/schema').components['schemas']['StockLevelDocument']} StockLevel */

export const MAX_PIECE_QUANTITY = 9_999_999;

/** The XOR of both ids, as on the server, so that a level has its id before it is synced. */
export function buildLevelId(articleId, locationId) {
  return articleId.replace(/[0-9a-f]/g, (digit, index) =>
    (parseInt(digit, 16) ^ parseInt(locationId[index], 16)).toString(16),
  );
}

/** @returns {StockLevel} An empty level if the article has never been at the location. */
export function getStockLevel(getDocument, articleId, locationId) {
  const id = buildLevelId(articleId, locationId);
  return (
    getDocument('stockLevels', id) ?? {
      id,
      articleId,
      locationId,
      quantity: '0',
      minQuantity: null,
      parQuantity: null,
      averageCost: null,
      countedAt: null,
    }
  );
}

/** For projections. `quantity` is in pieces, and negative for goods that leave. */
export function projectMovement(view, { articleId, locationId, quantity }) {
  const level = getStockLevel(view.getDocument, articleId, locationId);
  view.putDocument('stockLevels', { ...level, quantity: Big(level.quantity).plus(quantity).toFixed() });
}

/** Splits a number of pieces into whole packs and the rest, which screens show as "2 cases + 3". */
export function splitPieces(quantity, piecesPerPack) {
  if (piecesPerPack === 1) return { packs: Big(quantity).toFixed(), pieces: '0' };
  const packs = Big(quantity).div(piecesPerPack).round(0, Big.roundDown);
  return { packs: packs.toFixed(), pieces: Big(quantity).minus(packs.times(piecesPerPack)).toFixed() };
}

/** Whether the article's quantities are shown and typed as cases and loose pieces. */
export function hasCases({ piecesPerPack, soldByWeight }) {
  return piecesPerPack > 1 && !soldByWeight;
}

/** Converts a `quantity` in the article's base unit, such as kg, to pieces. */
export function convertToPieces(quantity, { packSize, piecesPerPack }) {
  return Big(quantity).times(piecesPerPack).div(packSize).round(QUANTITY_DECIMALS).toFixed();
}

export function convertToBaseUnits(pieces, { packSize, piecesPerPack }) {
  return Big(pieces).times(packSize).div(piecesPerPack).round(QUANTITY_DECIMALS).toFixed();
}

/** The pieces that one presentation of a code adds. Goods sold by weight add the weight in their code. */
export function getScannedPieces({ article, pieceCount }, { netWeightKg }) {
  const isWeighed = netWeightKg && article.soldByWeight && article.unit === 'kg';
  return isWeighed ? convertToPieces(netWeightKg, article) : String(pieceCount);
}
