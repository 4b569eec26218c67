import uFuzzy from '@leeoniya/ufuzzy';

import { COLUMN, expandArticle } from './articleRow';
import { parseBarcode } from './barcode';
import { findArticleByBarcode, getNumericPrices, getRows, getSearchTexts } from './catalogueIndex';
import { compareValues } from '../utils/collections';
import { getOrCreate, memoizeByObject } from '../utils/memoize';
import { splitSearchWords } from '../utils/text';

// A shorter word matches only at the start of a word, where "gi" finds gin and not Parmigiano.
const MIN_INFIX_LENGTH = 3;
const MIN_TYPO_WORD_LENGTH = 4;
const NO_PRICE_RANK = Number.MAX_VALUE;

const typoMatcher = new uFuzzy({ intraMode: 1 });

/** The previous search's matches per shard. One more typed letter only has to narrow them. */
const getLastMatches = memoizeByObject(() => ({ patterns: null, indexes: null }));

function findMatchingIndexes(shard, patterns) {
  const texts = getSearchTexts(shard);
  const last = getLastMatches(shard);
  const isNarrowing = last.patterns?.every((old) => patterns.some((pattern) => pattern.includes(old)));
  let indexes = isNarrowing ? last.indexes : null;
  for (const pattern of isNarrowing ? patterns.filter((other) => !last.patterns.includes(other)) : patterns) {
    const matches = [];
    const candidateCount = (indexes ?? texts).length;
    for (let position = 0; position < candidateCount; position += 1) {
      const index = indexes ? indexes[position] : position;
      if (texts[index].includes(pattern)) matches.push(index);
    }
    indexes = matches;
  }
  last.patterns = patterns;
  last.indexes = indexes ?? texts.map((_, index) => index);
  return last.indexes;
}

/** Keeps the `limit` entries with the lowest `(rank, text)` without sorting them all. */
function createRanking(limit) {
  const ranking = { entries: [], worstRank: Infinity, worstText: '', matchCount: 0 };
  ranking.truncate = () => {
    ranking.entries.sort(
      (first, second) => first.rank - second.rank || compareValues(first.text, second.text),
    );
    if (ranking.entries.length >= limit) {
      ranking.entries.length = limit;
      ranking.worstRank = ranking.entries[limit - 1].rank;
      ranking.worstText = ranking.entries[limit - 1].text;
    }
  };
  return ranking;
}

// Runs for up to every article on each keystroke, in an interpreter, so the loop calls and allocates little.
function rankShard(ranking, shard, indexes, options) {
  const { supplierId, categoryId, minPrice, maxPrice, articleIds, includesInactive, hiddenSupplierIds } =
    options;
  const { sortsByPrice, purchaseHistory, wordStart, limit } = options;
  const rows = getRows(shard);
  const texts = getSearchTexts(shard);
  const prices = sortsByPrice || minPrice || maxPrice ? getNumericPrices(shard, options.today) : null;
  const { id, active, packSize, supplierId: supplierColumn, categoryId: categoryColumn } = COLUMN;

  for (let position = 0; position < indexes.length; position += 1) {
    const index = indexes[position];
    const row = rows[index];
    if (
      (!row[active] && !includesInactive) ||
      (supplierId && row[supplierColumn] !== supplierId) ||
      (categoryId && row[categoryColumn] !== categoryId) ||
      (minPrice && !(prices[index] >= minPrice)) ||
      (maxPrice && !(prices[index] <= maxPrice)) ||
      (articleIds && !articleIds.has(row[id])) ||
      (hiddenSupplierIds && hiddenSupplierIds.has(row[supplierColumn]))
    ) {
      continue;
    }
    ranking.matchCount += 1;

    const text = texts[index];
    let rank;
    if (sortsByPrice) {
      rank = prices[index] >= 0 ? prices[index] / row[packSize] : NO_PRICE_RANK;
    } else {
      // Below 0: ordered before, most often first. 0: the name starts with the first word. 1: another
      // word does. 2: it is inside a word.
      const purchase = purchaseHistory && purchaseHistory.get(row[id]);
      if (purchase) {
        rank = -purchase.orderCount;
      } else if (ranking.worstRank < 0) {
        continue;
      } else {
        const offset = text.indexOf(wordStart);
        rank = offset < 0 ? 2 : offset && 1;
      }
    }
    if (rank < ranking.worstRank || (rank === ranking.worstRank && text < ranking.worstText)) {
      if (ranking.entries.push({ rank, text, row }) >= 2 * limit) ranking.truncate();
    }
  }
}

function rankMatches(shards, findIndexes, options) {
  const ranking = createRanking(options.limit);
  for (const shard of shards.filter(Boolean)) {
    rankShard(ranking, shard, findIndexes(shard), options);
  }
  ranking.truncate();
  return {
    articles: ranking.entries.map((entry) => expandArticle(entry.row)),
    matchCount: ranking.matchCount,
  };
}

/** One typo leaves the letters before or those after the word's middle letter intact. */
function findTypoCandidates(texts, words) {
  return words.reduce(
    (indexes, word) => {
      const middle = word.length >> 1;
      const start = word.slice(0, middle);
      const end = word.slice(middle + 1);
      return indexes.filter((index) => texts[index].includes(start) || texts[index].includes(end));
    },
    texts.map((_, index) => index),
  );
}

/** Returns the matching indexes by shard. The matcher is slow and compiles each word, so it runs once, on few rows. */
function findTypoIndexes(shards, words) {
  const candidates = shards.filter(Boolean).flatMap((shard) => {
    const texts = getSearchTexts(shard);
    return findTypoCandidates(texts, words).map((index) => ({ shard, index, text: texts[index] }));
  });
  const texts = candidates.map((candidate) => candidate.text);
  const positions = words.reduce(
    (matches, word) => typoMatcher.filter(texts, word, matches) ?? [],
    undefined,
  );
  const indexesByShard = new Map();
  for (const { shard, index } of positions.map((position) => candidates[position])) {
    getOrCreate(indexesByShard, shard, () => []).push(index);
  }
  return indexesByShard;
}

/**
 * Finds the best `limit` articles by name, SKU or barcode, ignoring case, accents and word order. If
 * nothing matches, allows one typo per word and sets `isApproximate`.
 *
 * @param {object[]} shards The article shards.
 * @param {object} query
 * @param {string} query.text
 * @param {string} query.today
 * @param {number} query.limit
 * @param {string} [query.supplierId]
 * @param {string} [query.categoryId]
 * @param {number} [query.minPrice]
 * @param {number} [query.maxPrice]
 * @param {Set<string>} [query.articleIds] Only these articles.
 * @param {Set<string>} [query.hiddenSupplierIds]
 * @param {boolean} [query.includesInactive]
 * @param {boolean} [query.sortsByPrice] By price per base unit instead of by relevance.
 * @param {Map<string, { orderCount: number }>} [query.purchaseHistory] These articles rank first.
 */
export function searchArticles(shards, query) {
  const holder =
    query.text.length >= 8 && findArticleByBarcode(shards, parseBarcode({ data: query.text }).code);
  const words = holder ? [] : splitSearchWords(query.text);
  const options = { ...query, wordStart: ` ${words[0] ?? ''}` };
  if (holder) {
    const findHolderIndex = (shard) =>
      shard[holder.article.id] ? [getRows(shard).indexOf(shard[holder.article.id])] : [];
    return { ...rankMatches(shards, findHolderIndex, options), isApproximate: false };
  }

  const patterns = words.map((word) => (word.length < MIN_INFIX_LENGTH ? ` ${word}` : word));
  const result = rankMatches(shards, (shard) => findMatchingIndexes(shard, patterns), options);
  const mayHaveTypo = words.some((word) => word.length >= MIN_TYPO_WORD_LENGTH && !/\d/.test(word));
  // If the filters removed the matches, the spelling was not the cause.
  const hasTextMatch = shards.some((shard) => shard && getLastMatches(shard).indexes.length > 0);
  if (hasTextMatch || !mayHaveTypo) {
    return { ...result, isApproximate: false };
  }
  const typoIndexes = findTypoIndexes(shards, words);
  return { ...rankMatches(shards, (shard) => typoIndexes.get(shard) ?? [], options), isApproximate: true };
}
