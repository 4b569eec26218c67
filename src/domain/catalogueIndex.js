// Lookup structures over the article shards. Each is built on first use and cached per shard, so a changed
// article rebuilds only its own shard's.
import { COLUMN, expandArticle, expandPrices } from './articleRow';
import { listBarcodeForms } from './barcode';
import { findUnitPrice } from './prices';
import { getOrCreate, memoizeByObject } from '../utils/memoize';
import { normaliseSearchText } from '../utils/text';

export const getRows = memoizeByObject((shard) => Object.values(shard));

/** Per row: ' name sku ', normalised. Normalising the shard as one string saves a native call per row. */
export const getSearchTexts = memoizeByObject((shard) => {
  const { name, sku } = COLUMN;
  const joinedText = getRows(shard)
    .map((row) => ` ${row[name]} ${row[sku]} `)
    .join('\u0000');
  return joinedText ? normaliseSearchText(joinedText).split('\u0000') : [];
});

const getPriceCache = memoizeByObject(() => new Map());

/** Per row: the unit price on `date` as a number for filtering and sorting, or NaN if there is none. */
export function getNumericPrices(shard, date) {
  return getOrCreate(getPriceCache(shard), date, () =>
    getRows(shard).map((row) => Number(findUnitPrice(expandPrices(row), date) ?? NaN)),
  );
}

export const getRowIndexesByCategory = memoizeByObject((shard) => {
  const indexes = new Map();
  getRows(shard).forEach((row, index) => getOrCreate(indexes, row[COLUMN.categoryId], () => []).push(index));
  return indexes;
});

const getRowsByBarcode = memoizeByObject((shard) => {
  const rowsByBarcode = new Map();
  for (const row of getRows(shard)) {
    for (const barcode of row[COLUMN.barcodes]) {
      rowsByBarcode.set(barcode, row);
    }
  }
  return rowsByBarcode;
});

/** Builds what the first keystroke and the first scan would otherwise have to. */
export function prepareShardIndex(shard) {
  getSearchTexts(shard);
  getRowsByBarcode(shard);
}

/**
 * Finds the holder of a `code` from `parseBarcode`.
 *
 * @returns {{ article: import('./articleRow').Article, pieceCount: number } | null}
 */
export function findArticleByBarcode(shards, code) {
  const forms = listBarcodeForms(code);
  for (const shard of shards.filter(Boolean)) {
    const rowsByBarcode = getRowsByBarcode(shard);
    const form = forms.find((candidate) => rowsByBarcode.has(candidate));
    if (form !== undefined) {
      const article = expandArticle(rowsByBarcode.get(form));
      const hasPieceCount = Object.hasOwn(article.barcodePieceCounts, form);
      return { article, pieceCount: hasPieceCount ? article.barcodePieceCounts[form] : 1 };
    }
  }
  return null;
}
