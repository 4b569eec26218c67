import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { DownloadButton } from './DownloadButton';
import { useArticleColumns } from './useArticleColumns';
import { canSeeExpected } from '../../domain/counts';
import { useDocumentExport } from '../../hooks/useDocumentExport';
import { useDocument } from '../../hooks/useDocuments';
import { useFileUri } from '../../hooks/useFileUri';
import { useStockChangeFormat, useStockFormat } from '../../hooks/useStockFormat';
import { useFormat } from '../../i18n/format';
import { selectCountLines, selectCountSummary } from '../../store/counts';
import { loadImage } from '../../store/printing';
import { selectMembership } from '../../store/selectors';
import { joinDetails } from '../../utils/text';

/** Returns `buildDocument({ lines, summary, signatureUri })`, which returns the count's `TableDocument`. */
function useCountDocument(count, showsExpected) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormat();
  const { formatFullDateTime } = useDocumentExport();
  const { buildArticleCell, groupByCategory } = useArticleColumns();
  const formatStock = useStockFormat();
  const formatStockChange = useStockChangeFormat();
  const isOutlet = useDocument('locations', count.locationId)?.type === 'outlet';
  const includeIfShown = (...items) => (showsExpected ? items : []);

  function buildVarianceCell({ article, variance, varianceValue }) {
    if (variance === null || variance === '0') return '';
    const isShort = variance.startsWith('-');
    return {
      text: formatStockChange(variance, article),
      detail: formatMoney(varianceValue),
      isFlagged: isShort && !isOutlet,
    };
  }

  const buildLineRow = (line) => ({
    kind: 'line',
    cells: [
      buildArticleCell(line),
      ...includeIfShown(formatStock(line.expected, line.article)),
      line.counted === null
        ? { detail: t('downloads.count.uncounted') }
        : formatStock(line.counted, line.article),
      ...includeIfShown(buildVarianceCell(line)),
      line.value === null ? '' : formatMoney(line.value),
    ],
  });

  const buildSignature = (imageUri) => ({
    imageUri,
    label: count.signedByName ?? t('downloads.count.unsigned'),
    caption: count.signedAt
      ? t('downloads.count.signedAt', { time: formatFullDateTime(count.signedAt) })
      : '',
    placeholder: count.signedAt ? t('downloads.count.signatureUnavailable') : '',
  });

  return ({ lines, summary, signatureUri }) => ({
    title: t('downloads.count.title'),
    subtitle: joinDetails(count.number, count.locationName),
    facts: [
      { label: t('nouns.status'), value: t(`inventory.status.${count.status}`) },
      { label: t('downloads.count.started'), value: formatFullDateTime(count.createdAt) },
      count.submittedAt && {
        label: t('downloads.count.submitted'),
        value: formatFullDateTime(count.submittedAt),
      },
      count.counterNames.length > 0 && {
        label: t('downloads.count.counters'),
        value: count.counterNames.join(', '),
      },
    ].filter(Boolean),
    figures: [
      {
        label: t('downloads.count.countedLines'),
        value: `${formatNumber(summary.countedLineCount)} / ${formatNumber(summary.lineCount)}`,
      },
      { label: t('downloads.count.countedValue'), value: formatMoney(summary.value) },
      ...includeIfShown(
        {
          label: t(`stockReports.kinds.${isOutlet ? 'consumption' : 'shortfall'}`),
          value: formatMoney(summary.shortfallValue),
        },
        { label: t('stockReports.kinds.surplus'), value: formatMoney(summary.surplusValue) },
      ),
    ],
    columns: [
      { heading: t('nouns.article'), width: 66 },
      ...includeIfShown({ heading: t('downloads.columns.expected'), width: 30, isNumeric: true }),
      { heading: t('downloads.columns.counted'), width: 30, isNumeric: true },
      ...includeIfShown({ heading: t('downloads.columns.variance'), width: 30, isNumeric: true }),
      { heading: t('downloads.columns.value'), width: 26, isNumeric: true },
    ],
    rows: [
      ...groupByCategory(lines).flatMap((group) => [
        { kind: 'section', cells: [group.name, formatMoney(group.value)] },
        ...group.lines.map(buildLineRow),
      ]),
      {
        kind: 'total',
        cells: [
          t('totals.total'),
          ...includeIfShown(formatMoney(summary.varianceValue)),
          formatMoney(summary.value),
        ],
      },
    ],
    signature: buildSignature(signatureUri),
  });
}

/** Shares a count in any state from what is on the phone. Hidden expected quantities stay hidden. */
export function CountDownloadButton({ count }) {
  const { t } = useTranslation();
  const { exportPdf, exportCsv } = useDocumentExport();
  const { articleColumns, costColumn, buildQuantityColumn, buildMoneyColumn, groupByCategory } =
    useArticleColumns();
  const showsExpected = useSelector((state) => canSeeExpected(count, selectMembership(state)));
  const buildDocument = useCountDocument(count, showsExpected);
  // Downloads the signature while there is a connection.
  useFileUri(count.signaturePng);
  const fileTitle = [t('downloads.count.title'), count.number, count.locationName].join(' ');

  async function sharePdf(dispatch, getState) {
    const lines = selectCountLines(getState(), count);
    const summary = selectCountSummary(getState(), count);
    const signatureUri = await dispatch(loadImage(count.signaturePng));
    await dispatch(exportPdf(fileTitle, buildDocument({ lines, summary, signatureUri })));
  }

  function shareCsv(dispatch, getState) {
    const varianceColumns = [
      buildQuantityColumn(t('downloads.columns.expected'), 'expected'),
      buildQuantityColumn(t('downloads.columns.variance'), 'variance'),
      buildMoneyColumn(t('downloads.columns.variance'), 'varianceValue'),
    ];
    const columns = [
      ...articleColumns,
      buildQuantityColumn(t('downloads.columns.counted'), 'counted'),
      costColumn,
      buildMoneyColumn(t('downloads.columns.value'), 'value'),
      ...(showsExpected ? varianceColumns : []),
    ];
    const lines = groupByCategory(selectCountLines(getState(), count)).flatMap((group) => group.lines);
    return dispatch(exportCsv(fileTitle, columns, lines));
  }

  return (
    <DownloadButton
      subject={joinDetails(count.number, count.locationName)}
      sharePdf={sharePdf}
      shareCsv={shareCsv}
    />
  );
}
