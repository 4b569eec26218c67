import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Card } from '../../components/Card';
import { BarChart } from '../../components/charts/BarChart';
import { SkeletonBlock, StaleNotice } from '../../components/States';
import { Text } from '../../components/Text';
import { SpendHeadline } from '../../components/transactions/SpendHeadline';
import { buildSpendQuery, getCalendarPeriod } from '../../domain/periods';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useServerData } from '../../hooks/useServerData';
import { useFormat } from '../../i18n/format';
import { selectToday } from '../../store/selectors';

export function WeeklySpendCard() {
  const { t } = useTranslation();
  const { formatPattern, formatDate, formatRoundedMoney, formatError } = useFormat();
  const openScreen = useOpenScreen();
  const today = useSelector(selectToday);
  const report = useServerData('/reports/spend', buildSpendQuery(getCalendarPeriod('week', today)));
  const openTransactions = () => openScreen('Transactions', { periodKind: 'week' });

  if (!report.data) {
    return (
      <Card title={t('dashboard.spendThisWeek')} onPress={openTransactions}>
        {report.error ? (
          <Text color="secondary">{formatError(report.error)}</Text>
        ) : (
          <SkeletonBlock height={130} />
        )}
      </Card>
    );
  }

  const bars = report.data.buckets.map((bucket) => ({
    value: Number(bucket.amount),
    label: formatPattern(bucket.startDate, 'EEEEE'),
    description: `${formatDate(bucket.startDate)}: ${formatRoundedMoney(bucket.amount)}`,
    isHighlighted: bucket.startDate === today,
  }));
  return (
    <Card onPress={openTransactions}>
      <SpendHeadline
        title={t('dashboard.spendThisWeek')}
        amount={formatRoundedMoney(report.data.total)}
        comparison={report.data.comparison}
        comparisonSuffix={t('dashboard.onLastWeek')}
      />
      <BarChart bars={bars} height={60} />
      <StaleNotice result={report} />
    </Card>
  );
}
