import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Card } from '../../components/Card';
import { BarChart } from '../../components/charts/BarChart';
import { ChipChoice } from '../../components/Chip';
import { Column } from '../../components/Layout';
import { Eyebrow, Text } from '../../components/Text';
import { getChartInterval } from '../../domain/periods';
import { filterCountsByDate, splitPeriod, sumVariance, VARIANCE_KINDS } from '../../domain/stockReports';
import { useFormat } from '../../i18n/format';
import { selectCurrency } from '../../store/selectors';

const MAX_NAMED_BAR_COUNT = 7;
const LONG_PATTERNS = { day: 'EEEEEE', week: 'medium', month: 'LLL' };
const SHORT_PATTERNS = { day: 'd', week: 'd', month: 'LLLLL' };

/** One `kind` of variance over `period`. A bar selects its date range, and a second press clears it. */
export function VarianceChartCard({ counts, period, kind, selectedRange, onKindChange, onSelectRange }) {
  const { t } = useTranslation();
  const { formatMoney, formatPattern, formatDateRange } = useFormat();
  const currency = useSelector(selectCurrency);
  const sumRange = (range) => sumVariance(filterCountsByDate(counts, range), kind, currency);
  const interval = getChartInterval(period);
  const ranges = splitPeriod(period, interval);
  const patterns = ranges.length <= MAX_NAMED_BAR_COUNT ? LONG_PATTERNS : SHORT_PATTERNS;
  const isSelected = (range) => range.startDate === selectedRange?.startDate;
  const latestDate = counts[0].date;
  const bars = ranges.map((range) => ({
    value: Math.abs(Number(sumRange(range))),
    label: formatPattern(range.startDate, patterns[interval]),
    description: `${formatDateRange(range)}: ${formatMoney(sumRange(range))}`,
    isSelected: isSelected(range),
    isHighlighted: selectedRange
      ? isSelected(range)
      : range.startDate <= latestDate && latestDate <= range.endDate,
  }));
  const kinds = VARIANCE_KINDS.filter(
    (name) => name === kind || name === 'shortfall' || counts.some((count) => Number(count[name]) !== 0),
  );

  return (
    <Card>
      <Column>
        <Eyebrow>{t(`stockReports.kinds.${kind}`)}</Eyebrow>
        <Text variant="title" numeric>
          {formatMoney(sumRange(selectedRange ?? period))}
        </Text>
        <Text variant="caption" color="secondary">
          {t(`stockReports.variance.explanations.${kind}`)}
        </Text>
      </Column>
      <BarChart
        bars={bars}
        onPressBar={(index) => onSelectRange(isSelected(ranges[index]) ? null : ranges[index])}
      />
      {kinds.length > 1 ? (
        <ChipChoice
          soft
          options={kinds.map((value) => ({ value, label: t(`stockReports.kinds.${value}`) }))}
          value={kind}
          onChange={onKindChange}
        />
      ) : null}
    </Card>
  );
}
