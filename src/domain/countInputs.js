// The quantity form of a count line: whole cases and loose pieces, or one amount.
import Big from 'big.js';
import { z } from 'zod';

import { convertToBaseUnits, convertToPieces, MAX_COUNTED_PIECES } from './counts';
import { allowEmpty, nonNegativeQuantitySchema } from './inputs';
import { splitPieces } from './stockLevels';

export function isCountedInCases(article) {
  return article.piecesPerPack > 1 && !article.soldByWeight;
}

/** Returns `{ cases, loose }` as decimal strings or null. For goods sold by weight, `loose` is the weight. */
export function splitQuantity(quantity, article) {
  if (quantity === null) return { cases: null, loose: null };
  if (article.soldByWeight) return { cases: null, loose: convertToBaseUnits(quantity, article) };
  if (!isCountedInCases(article)) return { cases: null, loose: quantity };
  const { packs, pieces } = splitPieces(quantity, article.piecesPerPack);
  return { cases: packs === '0' ? null : packs, loose: pieces === '0' && packs !== '0' ? null : pieces };
}

function joinQuantity({ cases, loose }, article) {
  if (cases === null && loose === null) return null;
  if (article.soldByWeight) return convertToPieces(loose, article);
  return Big(cases ?? 0)
    .times(article.piecesPerPack)
    .plus(loose ?? 0)
    .toFixed();
}

/** Parses the texts `{ cases, loose }` to `{ quantity }` in pieces, which is null if both are empty. */
export function createCountQuantitySchema(article) {
  const fieldSchema = allowEmpty(nonNegativeQuantitySchema);
  return z
    .object({ cases: fieldSchema, loose: fieldSchema })
    .transform((fields) => ({ quantity: joinQuantity(fields, article) }))
    .refine(({ quantity }) => Number(quantity) <= MAX_COUNTED_PIECES, {
      path: ['loose'],
      error: 'inventory.quantity.tooLarge',
    });
}
