import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { BreakdownCard, DIMENSIONS } from './BreakdownCard';
import { BudgetsSheet } from './BudgetsSheet';
import { ExportButton } from './ExportButton';
import { TransactionRow } from './TransactionRow';
import { TypeSummary } from './TypeSummary';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { ChipRow, FilterChip } from '../../components/Chip';
import { Header } from '../../components/Header';
import { Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import {
  EmptyState,
  NextPageState,
  PendingResult,
  SkeletonBlock,
  StaleNotice,
} from '../../components/States';
import { PeriodPicker } from '../../components/transactions/PeriodPicker';
import { SpendChartCard } from '../../components/transactions/SpendChartCard';
import { TRANSACTION_TYPES } from '../../config/transactionTypes';
import { buildSpendQuery, getCalendarPeriod, getChartInterval, getDateRange } from '../../domain/periods';
import { useHasRole } from '../../hooks/useDocuments';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { usePagedServerData, useServerData } from '../../hooks/useServerData';
import { useFormat } from '../../i18n/format';
import { selectToday } from '../../store/selectors';
import { groupBy } from '../../utils/collections';

/** Period, then bar, then slices: each choice narrows everything below it, down to the documents. */
export function TransactionsScreen({ route }) {
  const { t } = useTranslation();
  const { formatDay, formatDateRange } = useFormat();
  const openScreen = useOpenScreen();
  const today = useSelector(selectToday);
  const seesBudgets = useHasRole('approver', 'admin');
  const [period, setPeriod] = useState(() => getCalendarPeriod(route.params?.periodKind ?? 'month', today));
  const [bucket, setBucket] = useState(null);
  // By dimension: `{ id, name }`.
  const [slices, setSlices] = useState({});
  const [type, setType] = useState(null);
  const [isBudgetsOpen, setIsBudgetsOpen] = useState(false);

  const sliceFilters = Object.fromEntries(
    DIMENSIONS.map((dimension) => [`${dimension}Id`, slices[dimension]?.id]),
  );
  const query = { ...getDateRange(bucket ?? period), ...sliceFilters };
  const report = useServerData('/reports/spend', { ...buildSpendQuery(period), ...sliceFilters });
  const budgets = useServerData(seesBudgets ? '/reports/budgets' : null, getDateRange(period));
  const transactions = usePagedServerData('/transactions', { ...query, type });
  const refresh = usePullToRefresh(report, transactions);
  const setSlice = (dimension, slice) => setSlices({ ...slices, [dimension]: slice });
  // A newer server may list types that this version does not know.
  const knownItems = transactions.items.filter((item) => TRANSACTION_TYPES[item.type]);
  const sections = [...groupBy(knownItems, (item) => item.date)].map(([date, items]) => ({
    title: formatDay(date, 'long'),
    items,
  }));
  const activeDimensions = DIMENSIONS.filter((dimension) => slices[dimension]);

  function changePeriod(newPeriod) {
    setPeriod(newPeriod);
    setBucket(null);
  }

  return (
    <Screen
      header={
        <Header title={t('menu.transactions')} actions={<ExportButton query={{ ...query, type }} />}>
          {bucket || activeDimensions.length > 0 ? (
            <ChipRow>
              {bucket ? (
                <FilterChip
                  label={t('nouns.date')}
                  value={formatDateRange(bucket)}
                  onClear={() => setBucket(null)}
                />
              ) : null}
              {activeDimensions.map((dimension) => (
                <FilterChip
                  key={dimension}
                  label={t(`nouns.${dimension}`)}
                  value={slices[dimension].name}
                  onClear={() => setSlice(dimension, null)}
                />
              ))}
            </ChipRow>
          ) : null}
        </Header>
      }
    >
      <CardList
        sections={sections}
        header={
          <>
            <PeriodPicker period={period} today={today} onChange={changePeriod} />
            <StaleNotice result={report} />
            {report.data ? (
              <SpendChartCard
                report={report.data}
                interval={getChartInterval(period)}
                today={today}
                selectedBucket={bucket}
                onSelectBucket={setBucket}
              />
            ) : null}
            {!report.data && !report.error ? <SkeletonBlock height={210} /> : null}
            {report.data || !report.error ? <BreakdownCard query={query} onSelect={setSlice} /> : null}
            <Row gap="sm" wrap>
              {seesBudgets ? (
                <Button
                  grow
                  compact
                  variant="soft"
                  icon="wallet-outline"
                  label={t('budgets.title')}
                  onPress={() => setIsBudgetsOpen(true)}
                />
              ) : null}
              <Button
                grow
                compact
                variant="soft"
                icon="tag-arrow-up-outline"
                label={t('menu.priceChanges')}
                onPress={() => openScreen('PriceChanges', { query })}
              />
            </Row>
            <TypeSummary totals={transactions.data?.totals ?? []} type={type} onTypeChange={setType} />
          </>
        }
        renderItem={(transaction) => <TransactionRow transaction={transaction} />}
        empty={
          transactions.data ? (
            <EmptyState
              icon="chart-box-outline"
              title={t('transactions.emptyTitle')}
              message={t('transactions.emptyMessage')}
            />
          ) : (
            <PendingResult result={transactions} rowCount={3} />
          )
        }
        footer={<NextPageState result={transactions} />}
        refresh={refresh}
        onEndReached={transactions.loadMore}
      />
      {isBudgetsOpen ? (
        <BudgetsSheet
          budgets={budgets}
          subtitle={formatDateRange(period)}
          onSelect={(slice) => setSlice('costCentre', slice)}
          onClose={() => setIsBudgetsOpen(false)}
        />
      ) : null}
    </Screen>
  );
}
