import Big from 'big.js';

/** @typedef {import('../api/schema').components['schemas']['StockLevelDocument']} StockLevel */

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
