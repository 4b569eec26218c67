import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { DownloadButton } from './DownloadButton';
import { useArticleColumns } from './useArticleColumns';
import { sumMoney } from '../../domain/money';
import { useDocumentExport } from '../../hooks/useDocumentExport';
import { useDocument } from '../../hooks/useDocuments';
import { useStockFormat } from '../../hooks/useStockFormat';
import { useFormat } from '../../i18n/format';
import {
  selectCheckpoint,
  selectCurrency,
  selectMembership,
  selectNow,
  selectToday,
} from '../../store/selectors';
import { getStockRowValue, selectStockRows } from '../../store/stock';
import { groupBy, sortByName } from '../../utils/collections';
import { joinDetails } from '../../utils/text';

/** Shares the stock on the phone at `locationId`, or without it at every location that the member sees. */
export function StockDownloadButton({ locationId }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormat();
  const { exportPdf, exportCsv, formatFullDateTime } = useDocumentExport();
  const parts = useArticleColumns();
  const formatStock = useStockFormat();
  const currency = useSelector(selectCurrency);
  const today = useSelector(selectToday);
  const scopeName = useDocument('locations', locationId)?.name ?? t('downloads.allLocations');
  const fileTitle = `${t('downloads.stock.title')} ${scopeName} ${today}`;

  /** One group per location and category. */
  function listGroups(state) {
    const lines = selectStockRows(state)
      .filter(({ location }) => !locationId || location.id === locationId)
      .map((row) => ({
        ...row.level,
        article: row.article,
        unitCost: row.unitCost,
        value: getStockRowValue(row),
      }));
    const groups = [...groupBy(lines, (line) => line.locationId)].flatMap(([id, locationLines]) =>
      parts.groupByCategory(locationLines).map((group) => ({
        ...group,
        name: joinDetails(!locationId && parts.getName('locations', id), group.name),
      })),
    );
    return sortByName(groups);
  }

  const buildLineRow = (line) => ({
    kind: 'line',
    cells: [
      parts.buildArticleCell(line),
      { text: formatStock(line.quantity, line.article), isFlagged: line.quantity.startsWith('-') },
      line.minQuantity === null ? '' : formatStock(line.minQuantity, line.article),
      parts.buildCostCell(line),
      formatMoney(line.value),
    ],
  });

  function sharePdf(dispatch, getState) {
    const state = getState();
    const groups = listGroups(state);
    const total = formatMoney(
      sumMoney(
        groups.map((group) => group.value),
        currency,
      ),
    );
    const lineCount = groups.reduce((sum, group) => sum + group.lines.length, 0);
    return dispatch(
      exportPdf(fileTitle, {
        title: t('downloads.stock.title'),
        subtitle: scopeName,
        facts: [
          { label: t('downloads.createdAt'), value: formatFullDateTime(selectNow(state)) },
          { label: t('downloads.createdBy'), value: selectMembership(state).displayName },
          {
            label: t('downloads.stock.syncedAt'),
            value: formatFullDateTime(selectCheckpoint(state).syncedAt ?? selectNow(state)),
          },
        ],
        figures: [
          { label: t('downloads.stock.lines'), value: formatNumber(lineCount) },
          { label: t('downloads.stock.value'), value: total },
        ],
        columns: [
          { heading: t('nouns.article'), width: 70 },
          { heading: t('downloads.columns.stock'), width: 31, isNumeric: true },
          { heading: t('downloads.columns.minimum'), width: 29, isNumeric: true },
          { heading: t('downloads.columns.unitCost'), width: 26, isNumeric: true },
          { heading: t('downloads.columns.value'), width: 26, isNumeric: true },
        ],
        rows: [
          ...groups.flatMap((group) => [
            { kind: 'section', cells: [group.name, formatMoney(group.value)] },
            ...group.lines.map(buildLineRow),
          ]),
          { kind: 'total', cells: [t('totals.total'), total] },
        ],
      }),
    );
  }

  function shareCsv(dispatch, getState) {
    const columns = [
      parts.locationColumn,
      ...parts.articleColumns,
      parts.buildQuantityColumn(t('downloads.columns.stock'), 'quantity'),
      parts.buildQuantityColumn(t('downloads.columns.minimum'), 'minQuantity'),
      parts.buildQuantityColumn(t('downloads.columns.par'), 'parQuantity'),
      parts.costColumn,
      parts.buildMoneyColumn(t('downloads.columns.value'), 'value'),
    ];
    const lines = listGroups(getState()).flatMap((group) => group.lines);
    return dispatch(exportCsv(fileTitle, columns, lines));
  }

  return (
    <DownloadButton
      subject={joinDetails(t('downloads.stock.title'), scopeName)}
      sharePdf={sharePdf}
      shareCsv={shareCsv}
    />
  );
}
