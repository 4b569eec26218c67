import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/format';
import { Column } from '../Layout';
import { DetailRow } from '../ListRow';

/** `totals` is a result of `calculateOrderTotals`. */
export function OrderTotals({ totals }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormat();
  return (
    <Column gap="xs">
      <DetailRow label={t('totals.net')} value={formatMoney(totals.net)} />
      {Object.entries(totals.taxByRate).map(([rate, tax]) => (
        <DetailRow
          key={rate}
          label={t('totals.tax', { rate: formatNumber(rate) })}
          value={formatMoney(tax)}
        />
      ))}
      <DetailRow label={t('totals.total')} value={formatMoney(totals.total)} emphasised />
    </Column>
  );
}
