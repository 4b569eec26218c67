// A typed stock quantity: whole cases and loose pieces, pieces alone, or a weight.
import Big from 'big.js';
import { z } from 'zod';

import { allowEmpty, nonNegativeQuantitySchema } from './inputs';
import { QUANTITY_DECIMALS } from './quantity';
import {
  convertToBaseUnits,
  convertToPieces,
  hasCases,
  MAX_PIECE_QUANTITY,
  splitPieces,
} from './stockLevels';

/**
 * Splits `quantity` into the two fields of a form. `packs` is used only for an article that `hasCases`, and
 * `pieces` holds the weight of one that is sold by weight. A zero part stays empty.
 */
export function splitStockInput(quantity, article) {
  if (quantity === null) return { packs: '', pieces: '' };
  if (article.soldByWeight) return { packs: '', pieces: convertToBaseUnits(quantity, article) };
  if (!hasCases(article)) return { packs: '', pieces: quantity };
  const { packs, pieces } = splitPieces(quantity, article.piecesPerPack);
  return { packs: packs === '0' ? '' : packs, pieces: pieces === '0' && packs !== '0' ? '' : pieces };
}

function joinStockInput({ packs, pieces }, article) {
  if (packs === null && pieces === null) return null;
  if (article.soldByWeight) return convertToPieces(pieces, article);
  return Big(packs ?? 0)
    .times(article.piecesPerPack)
    .plus(pieces ?? 0)
    .round(QUANTITY_DECIMALS)
    .toFixed();
}

/** Parses the fields of `splitStockInput` to pieces, or to null if both are empty. */
export function createStockInputSchema(article) {
  const partSchema = allowEmpty(nonNegativeQuantitySchema);
  return z
    .object({ packs: partSchema, pieces: partSchema })
    .transform((fields) => joinStockInput(fields, article))
    .refine((quantity) => Number(quantity) <= MAX_PIECE_QUANTITY, {
      path: ['pieces'],
      error: 'stock.quantityTooLarge',
    });
}

/** A par of 0 means no par. */
export function createThresholdSchema(article) {
  const inputSchema = createStockInputSchema(article);
  return z
    .object({
      minQuantity: inputSchema,
      parQuantity: inputSchema.transform((quantity) => (quantity === '0' ? null : quantity)),
    })
    .refine(({ minQuantity, parQuantity }) => !parQuantity || !(Number(parQuantity) < Number(minQuantity)), {
      path: ['parQuantity', 'pieces'],
      error: 'stock.thresholds.parBelowMinimum',
    });
}
