import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';

import { sumMoney } from '../../domain/money';
import { convertToExportCost, convertToExportQuantity } from '../../domain/stockReports';
import { useFormat } from '../../i18n/format';
import { selectCurrency, selectDocument } from '../../store/selectors';
import { groupBy, sortByName } from '../../utils/collections';
import { createNumberCell } from '../../utils/csv';
import { joinDetails } from '../../utils/text';

/** The parts that files about articles share. A line has an `article`, or is a report line with its fields. */
export function useArticleColumns() {
  const { t } = useTranslation();
  const { formatPack, formatUnit, formatUnitPrice } = useFormat();
  const store = useStore();
  const currency = useSelector(selectCurrency);
  // Read when a file is built, so that a download button does not render again for each change.
  const getName = (collection, id) => selectDocument(store.getState(), collection, id)?.name;
  const getArticle = (line) => line.article ?? line;
  const getCategoryName = (line) =>
    getName('categories', getArticle(line).categoryId) ?? t('stockReports.noCategory');

  return {
    getName,

    locationColumn: [t('nouns.location'), (line) => getName('locations', line.locationId)],

    articleColumns: [
      [t('nouns.category'), getCategoryName],
      [t('nouns.article'), (line) => getArticle(line).name],
      [t('downloads.columns.sku'), (line) => getArticle(line).sku],
      [t('downloads.columns.pack'), (line) => formatPack(getArticle(line)).replaceAll('\u00a0', ' ')],
      [
        t('downloads.columns.unit'),
        (line) => formatUnit(getArticle(line).soldByWeight ? getArticle(line).unit : 'piece'),
      ],
    ],

    costColumn: [
      `${t('downloads.columns.unitCost')} (${currency})`,
      (line) => createNumberCell(convertToExportCost(line.unitCost, getArticle(line))),
    ],

    buildQuantityColumn: (heading, field) => [
      heading,
      (line) => createNumberCell(convertToExportQuantity(line[field], getArticle(line))),
    ],

    buildMoneyColumn: (heading, field) => [
      `${heading} (${currency})`,
      (line) => createNumberCell(line[field]),
    ],

    buildArticleCell: ({ article }) => ({
      text: article.name,
      detail: joinDetails(article.sku, formatPack(article)),
    }),

    buildCostCell: ({ article, unitCost }) => ({
      text: formatUnitPrice(convertToExportCost(unitCost, article)),
      detail: t('units.per', { unit: formatUnit(article.soldByWeight ? article.unit : 'piece') }),
    }),

    /** Returns `{ name, lines, value }` per category. Categories and lines are sorted by name. */
    groupByCategory: (lines) =>
      sortByName(
        [...groupBy(lines, getCategoryName)].map(([name, categoryLines]) => ({
          name,
          lines: sortByName(categoryLines, (line) => line.article.name),
          value: sumMoney(
            categoryLines.map((line) => line.value ?? 0),
            currency,
          ),
        })),
      ),
  };
}
