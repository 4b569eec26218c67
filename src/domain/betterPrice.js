import Big from 'big.js';

import { COLUMN, expandArticle } from './articleRow';
import { getNumericPrices, getRowIndexesByCategory, getRows, getSearchTexts } from './catalogueIndex';
import { calculateChangeRatio, calculateLineNet } from './money';
import { calculateBasePrice, findUnitPrice } from './prices';
import { MAX_QUANTITY, QUANTITY_DECIMALS } from './quantity';
import { splitSearchWords } from '../utils/text';

const MAX_ALTERNATIVE_COUNT = 5;
const MIN_NAME_WORD_LENGTH = 3;

function listCandidates(shard, article, { today, hiddenSupplierIds }, basePrice, nameWords) {
  const rows = getRows(shard);
  const prices = getNumericPrices(shard, today);
  const texts = getSearchTexts(shard);
  const candidates = [];
  for (const index of getRowIndexesByCategory(shard).get(article.categoryId) ?? []) {
    const row = rows[index];
    const candidatePrice = prices[index] / row[COLUMN.packSize];
    const isOrderable = row[COLUMN.active] && !hiddenSupplierIds?.has(row[COLUMN.supplierId]);
    if (candidatePrice < basePrice && isOrderable && row[COLUMN.unit] === article.unit) {
      const sharedWordCount = nameWords.filter((word) => texts[index].includes(word)).length;
      candidates.push({ row, candidatePrice, sharedWordCount });
    }
  }
  return candidates;
}

/**
 * Returns active articles of the same category and unit that cost less per base unit. Those that share
 * words of the name come first and have `isSimilar`; only they are fit to be suggested unasked.
 */
export function findCheaperArticles(shards, article, context) {
  const unitPrice = findUnitPrice(article.prices, context.today);
  if (unitPrice === null || article.categoryId === null) return [];
  const basePrice = calculateBasePrice(unitPrice, article.packSize);
  const nameWords = splitSearchWords(article.name)
    .filter((word) => word.length >= MIN_NAME_WORD_LENGTH && !/\d/.test(word))
    .map((word) => ` ${word} `);

  return (
    shards
      .flatMap((shard) =>
        shard ? listCandidates(shard, article, context, Number(basePrice), nameWords) : [],
      )
      .sort(
        (first, second) =>
          second.sharedWordCount - first.sharedWordCount || first.candidatePrice - second.candidatePrice,
      )
      .slice(0, MAX_ALTERNATIVE_COUNT + 1)
      .map(({ row, sharedWordCount }) => {
        const cheaper = expandArticle(row);
        const cheaperPrice = findUnitPrice(cheaper.prices, context.today);
        const changeRatio = calculateChangeRatio(
          basePrice,
          calculateBasePrice(cheaperPrice, cheaper.packSize),
        );
        return { article: cheaper, unitPrice: cheaperPrice, changeRatio, isSimilar: sharedWordCount > 0 };
      })
      // The candidates were compared as floats, which can make an equal price look lower.
      .filter((alternative) => alternative.changeRatio < 0)
      .slice(0, MAX_ALTERNATIVE_COUNT)
  );
}

/**
 * Returns the quantities of `alternative` that can replace `line`: the same base quantity and, if that is a
 * fraction of a pack, the next whole pack. Each has its `saving`, which is negative if it costs more.
 */
export function listSwapOptions(line, alternative, currency) {
  const exactQuantity = Big(line.quantity).times(line.article.packSize).div(alternative.article.packSize);
  const quantities = [exactQuantity.round(QUANTITY_DECIMALS).toFixed()];
  if (!alternative.article.soldByWeight) {
    quantities.push(exactQuantity.round(0, Big.roundUp).toFixed());
  }
  return [...new Set(quantities)]
    .filter((quantity) => Number(quantity) > 0 && Number(quantity) <= MAX_QUANTITY)
    .map((quantity) => {
      const net = calculateLineNet({ quantity, unitPrice: alternative.unitPrice }, currency);
      return { quantity, saving: Big(calculateLineNet(line, currency)).minus(net).toFixed() };
    });
}

/** Returns the id of the cheapest result per base unit among those comparable with the first, if several are. */
export function findBestValueId(articles, today) {
  const comparable = articles
    .filter(
      (article) =>
        article.categoryId &&
        article.categoryId === articles[0].categoryId &&
        article.unit === articles[0].unit,
    )
    .map((article) => ({
      id: article.id,
      basePrice: Number(findUnitPrice(article.prices, today) ?? Infinity) / article.packSize,
    }));
  if (comparable.length < 2) return null;
  return comparable.reduce((best, other) => (other.basePrice < best.basePrice ? other : best)).id;
}
