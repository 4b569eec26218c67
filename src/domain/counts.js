// A count's lines. Until it is submitted, they are the location's stock levels joined with its tallies.
import Big from 'big.js';

import { roundMoney, sumMoney } from './money';
import { hasRole } from './roles';
import { getPieceCost, getSortKey } from './stock';
import { buildLevelId } from './stockLevels';
import { sortBy } from '../utils/collections';
import { memoizeByObject } from '../utils/memoize';

/**
 * @typedef {import('../api/schema').components['schemas']['InventoryCountDocument']} Count
 *
 * @typedef {object} CountLine Quantities are in pieces. An uncounted line has no `counted`, variance or value.
 * @property {string} id The article's id.
 * @property {object} article
 * @property {string} expected
 * @property {string | null} counted
 * @property {string | null} variance `counted` - `expected`.
 * @property {string} unitCost Per piece.
 * @property {string | null} value Of the counted quantity.
 * @property {string | null} varianceValue
 *
 * @typedef {object} CountSources
 * @property {(collection: string, id: string) => object} getDocument
 * @property {object[]} stockLevels
 * @property {object[]} tallies
 * @property {string} currency
 * @property {string} today
 */

export function isCountEditable(count) {
  return count.status === 'open' || count.status === 'counting';
}

/** Hidden quantities are revealed to approvers and admins on submission, and to counters on signing. */
export function canSeeExpected(count, membership) {
  if (!count.hidesExpected || count.status === 'approved') return true;
  return !isCountEditable(count) && hasRole(membership, 'approver', 'admin');
}

/** A recount of a line supersedes its earlier rounds. */
export function listCurrentSubtotals(subtotals) {
  const highestRound = Math.max(...subtotals.map((subtotal) => subtotal.round));
  return subtotals.filter((subtotal) => subtotal.round === highestRound);
}

/** Returns the counted quantity, or null for an uncounted line. */
export const sumSubtotals = memoizeByObject((subtotals) =>
  subtotals.length === 0
    ? null
    : listCurrentSubtotals(subtotals)
        .reduce((sum, subtotal) => sum.plus(subtotal.quantity), Big(0))
        .toFixed(),
);

export function isCountedTally(count, tally) {
  return tally?.seriesId === count.seriesId && tally.subtotals.length > 0;
}

/** Returns undefined for an uncounted line. */
export function findTally(getDocument, count, articleId) {
  const tally = getDocument('countTallies', buildLevelId(articleId, count.locationId));
  return isCountedTally(count, tally) ? tally : undefined;
}

/** Each phone of a user has its own subtotal, so that two phones on one login add up. */
export function isSameSubtotal(subtotal, { userId, deviceId, round }) {
  return subtotal.userId === userId && (subtotal.deviceId ?? null) === deviceId && subtotal.round === round;
}

/** Keeps only the first entry of each count, so that a count's scans are one pending change to the user. */
export function collapseCountEntries(changes) {
  const countIds = new Set();
  return changes.filter(({ entity, payload }) => {
    if (entity !== 'countEntry') return true;
    const isFirst = !countIds.has(payload.countId);
    countIds.add(payload.countId);
    return isFirst;
  });
}

/** The ids of the articles that the location keeps, within the count's categories. */
export function listStockedArticleIds(count, stockLevels, getDocument) {
  return stockLevels
    .filter((level) => {
      const article = level.locationId === count.locationId && getDocument('articles', level.articleId);
      return (
        article &&
        (article.active || !Big(level.quantity).eq(0)) &&
        (count.categoryIds.length === 0 || count.categoryIds.includes(article.categoryId))
      );
    })
    .map((level) => level.articleId);
}

/** The same form as the lines of a submitted count's document. */
function listUnsubmittedLines(count, { getDocument, stockLevels, tallies, today }) {
  const localLevels = stockLevels.filter((level) => level.locationId === count.locationId);
  const levelsByArticle = new Map(localLevels.map((level) => [level.articleId, level]));
  const talliesByArticle = new Map(
    tallies.filter((tally) => isCountedTally(count, tally)).map((tally) => [tally.articleId, tally]),
  );
  const articleIds = new Set([
    ...listStockedArticleIds(count, localLevels, getDocument),
    ...talliesByArticle.keys(),
  ]);
  return [...articleIds].map((articleId) => {
    const [level, tally] = [levelsByArticle.get(articleId), talliesByArticle.get(articleId)];
    const article = getDocument('articles', articleId);
    return {
      articleId,
      expected: tally?.expected ?? level?.quantity ?? '0',
      counted: tally ? sumSubtotals(tally.subtotals) : null,
      unitCost: getPieceCost(level, article, today),
    };
  });
}

function valueLine({ articleId, expected, counted, unitCost }, { getDocument, currency }) {
  const variance = counted === null ? null : Big(counted).minus(expected).toFixed();
  const calculateValue = (quantity) => quantity && roundMoney(Big(quantity).times(unitCost), currency);
  return {
    id: articleId,
    article: getDocument('articles', articleId),
    expected,
    counted,
    variance,
    unitCost,
    value: calculateValue(counted),
    varianceValue: calculateValue(variance),
  };
}

/**
 * Sorted by name. A line whose article has not been synced yet is left out.
 *
 * @param {Count} count
 * @param {CountSources} sources
 * @returns {CountLine[]}
 */
export function buildCountLines(count, sources) {
  if (count.status === 'cancelled') return [];
  const lines = (count.lines ?? listUnsubmittedLines(count, sources)).map((line) => valueLine(line, sources));
  return sortBy(
    lines.filter((line) => line.article),
    (line) => getSortKey(line.article),
  );
}

/** @param {CountLine[]} lines `shortfallValue` is zero or negative. */
export function summariseCountLines(lines, currency) {
  const countedLines = lines.filter((line) => line.counted !== null);
  const varianceLines = countedLines.filter((line) => line.variance !== '0');
  const sumField = (selection, field) =>
    roundMoney(
      selection.reduce((sum, line) => sum.plus(line[field]), Big(0)),
      currency,
    );
  const isShort = (line) => line.variance.startsWith('-');
  return {
    lineCount: lines.length,
    countedLineCount: countedLines.length,
    varianceLineCount: varianceLines.length,
    value: sumField(countedLines, 'value'),
    varianceValue: sumField(varianceLines, 'varianceValue'),
    shortfallValue: sumField(varianceLines.filter(isShort), 'varianceValue'),
    surplusValue: sumField(
      varianceLines.filter((line) => !isShort(line)),
      'varianceValue',
    ),
  };
}

/** Of a submitted count. Unlike `summariseCountLines`, it needs no articles and skips lines that match. */
export function calculateVarianceValue(count, currency) {
  const values = (count.lines ?? [])
    .filter(({ counted, expected }) => counted !== null && counted !== expected)
    .map(({ counted, expected, unitCost }) =>
      roundMoney(Big(counted).minus(expected).times(unitCost), currency),
    );
  return sumMoney(values, currency);
}

/** The lines with a variance, the largest absolute value first. */
export function listVarianceLines(lines) {
  return sortBy(
    lines.filter((line) => line.counted !== null && line.variance !== '0'),
    (line) => Math.abs(Number(line.varianceValue)),
    'descending',
  );
}
