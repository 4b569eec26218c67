import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/format';
import { Card } from '../Card';
import { BarChart } from '../charts/BarChart';
import { Text } from '../Text';
import { SpendHeadline } from './SpendHeadline';

const MAX_NAMED_BUCKET_COUNT = 7;

/** A spend `report` as bars of `interval`. A bar selects its bucket, and a second press clears it. */
export function SpendChartCard({ report, interval, today, selectedBucket, onSelectBucket }) {
  const { t } = useTranslation();
  const { formatMoney, formatPattern, formatDateRange } = useFormat();
  const hasRoom = report.buckets.length <= MAX_NAMED_BUCKET_COUNT;
  const patterns = hasRoom
    ? { day: 'EEEEEE', week: 'medium', month: 'LLL' }
    : { day: 'd', week: 'd', month: 'LLLLL' };
  const selected = report.buckets.find((bucket) => bucket.startDate === selectedBucket?.startDate);
  const bars = report.buckets.map((bucket) => ({
    value: Number(bucket.amount),
    label: formatPattern(bucket.startDate, patterns[interval]),
    description: `${formatDateRange(bucket)}: ${formatMoney(bucket.amount)}`,
    isSelected: bucket === selected,
    isHighlighted: selected ? bucket === selected : bucket.startDate <= today && today <= bucket.endDate,
  }));
  const comparisonSuffix = report.comparison.isPartial
    ? t('transactions.onSameDays')
    : t('transactions.onPreviousPeriod');

  return (
    <Card>
      <SpendHeadline
        title={
          selected ? t('transactions.spendIn', { range: formatDateRange(selected) }) : t('transactions.spend')
        }
        amount={formatMoney((selected ?? { amount: report.total }).amount)}
        comparison={selected ? null : report.comparison}
        comparisonSuffix={comparisonSuffix}
      />
      <BarChart
        bars={bars}
        onPressBar={(index) =>
          onSelectBucket(report.buckets[index] === selected ? null : report.buckets[index])
        }
      />
      {report.pendingCount > 0 ? (
        <Text variant="caption" color="secondary">
          {t('transactions.pending', { count: report.pendingCount, amount: formatMoney(report.pendingNet) })}
        </Text>
      ) : null}
    </Card>
  );
}
