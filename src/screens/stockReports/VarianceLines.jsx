import { useTranslation } from 'react-i18next';

import { CsvButton, loadAllLines } from './CsvButton';
import { ReportLineRow } from './ReportLineRow';
import { useArticleColumns } from './useArticleColumns';
import { useStockFormat } from '../../hooks/useStockFormat';

export const VARIANCE_LINES_PATH = '/reports/stock-variance-lines';

export function getVarianceLineKey(line) {
  return `${line.articleId}/${line.locationId}/${line.kind}`;
}

export function VarianceLineRow({ line, showsLocation = false }) {
  const { t } = useTranslation();
  const formatStock = useStockFormat();
  const quantity = formatStock(line.quantity.replace('-', ''), line);
  return (
    <ReportLineRow
      line={line}
      showsLocation={showsLocation}
      quantityText={t(`stockReports.variance.quantities.${line.kind}`, { quantity })}
      amountColor={line.kind === 'shortfall' ? 'danger' : undefined}
    />
  );
}

export function VarianceLinesCsvButton({ query, ...props }) {
  const { t } = useTranslation();
  const parts = useArticleColumns();
  const columns = [
    parts.locationColumn,
    ...parts.articleColumns,
    [t('nouns.type'), (line) => t(`stockReports.kinds.${line.kind}`)],
    parts.buildQuantityColumn(t('quantity.label'), 'quantity'),
    parts.buildMoneyColumn(t('downloads.columns.value'), 'value'),
  ];
  return <CsvButton columns={columns} loadItems={loadAllLines(VARIANCE_LINES_PATH, query)} {...props} />;
}
