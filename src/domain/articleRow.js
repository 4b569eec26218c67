// The replica holds an article as an array. Without field names, a catalogue is half the size and parses
// twice as fast. Changing this layout needs a new REPLICA_SCHEMA_VERSION.
import { memoizeByObject } from '../utils/memoize';

/** @typedef {import('../api/schema').components['schemas']['ArticleDocument']} Article */

const FIELDS = [
  'id',
  'supplierId',
  'categoryId',
  'name',
  'sku',
  'unit',
  'packSize',
  'packLabel',
  'piecesPerPack',
  'soldByWeight',
  'taxRate',
  'storageClass',
  'imageUrl',
  'active',
  'revision',
  'prices',
  'barcodes',
  'barcodePieceCounts',
  'isPending',
];

/** The index of each field in a row. */
export const COLUMN = Object.fromEntries(FIELDS.map((field, index) => [field, index]));

/** @param {Article} article */
export function compactArticle(article) {
  const row = FIELDS.map((field) => article[field]);
  row[COLUMN.prices] = article.prices.map((price) => [price.unitPrice, price.validFrom, price.validTo]);
  row[COLUMN.isPending] = Boolean(article.isPending);
  return row;
}

export function expandPrices(row) {
  return row[COLUMN.prices].map(([unitPrice, validFrom, validTo]) => ({ unitPrice, validFrom, validTo }));
}

/** @type {(row: unknown[]) => Article} */
export const expandArticle = memoizeByObject((row) => ({
  ...Object.fromEntries(FIELDS.map((field, index) => [field, row[index]])),
  prices: expandPrices(row),
}));
