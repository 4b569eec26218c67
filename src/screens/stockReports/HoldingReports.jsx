import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { AsOfDateChip } from './AsOfDateChip';
import { CsvButton, loadAllLines } from './CsvButton';
import { HoldingSummaryCard } from './HoldingSummaryCard';
import { LocationChip } from './LocationChip';
import { ReportLineRow } from './ReportLineRow';
import { useArticleColumns } from './useArticleColumns';
import { CardList } from '../../components/CardList';
import { Chip, ChipRow, FilterChip } from '../../components/Chip';
import { Header } from '../../components/Header';
import { OptionSheet } from '../../components/OptionSheet';
import { Screen } from '../../components/Screen';
import {
  EmptyState,
  NextPageState,
  PendingResult,
  SkeletonBlock,
  StaleNotice,
} from '../../components/States';
import { useDocumentExport } from '../../hooks/useDocumentExport';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { usePagedServerData } from '../../hooks/useServerData';
import { useStockFormat } from '../../hooks/useStockFormat';
import { useFormat } from '../../i18n/format';
import { selectTimeZone, selectToday } from '../../store/selectors';
import { convertToLocalTime, getDatePart } from '../../utils/dates';
import { DocumentFilterChip } from '../catalogue/DocumentFilterChip';

const IDLE_DAY_COUNTS = [30, 60, 90, 180];

function CategoryChip({ value, onChange }) {
  const { t } = useTranslation();
  return value === 'none' ? (
    <FilterChip
      label={t('nouns.category')}
      value={t('stockReports.noCategory')}
      onClear={() => onChange(undefined)}
    />
  ) : (
    <DocumentFilterChip
      collection="categories"
      label={t('nouns.category')}
      value={value}
      onChange={onChange}
    />
  );
}

/** A server `HoldingReport` at `path`. `parameterChip` sets `parameters`, and `getNote(line)` adds to a row. */
function HoldingReport({
  path,
  parameters,
  parameterChip,
  title,
  fileTitle,
  extraColumns = [],
  emptyState,
  getNote,
  tabs,
  filters,
  onFilterChange,
}) {
  const { t } = useTranslation();
  const formatStock = useStockFormat();
  const parts = useArticleColumns();
  const query = { ...parameters, ...filters };
  const report = usePagedServerData(path, query);
  const refresh = usePullToRefresh(report);
  const summary = report.data?.summary;
  const columns = [
    parts.locationColumn,
    ...parts.articleColumns,
    parts.buildQuantityColumn(t('downloads.columns.stock'), 'quantity'),
    parts.costColumn,
    parts.buildMoneyColumn(t('downloads.columns.value'), 'value'),
    ...extraColumns,
  ];

  return (
    <Screen
      header={
        <Header
          title={t('menu.stockReports')}
          actions={
            <CsvButton
              fileTitle={fileTitle}
              columns={columns}
              loadItems={loadAllLines(path, query)}
              disabled={!summary?.lineCount}
            />
          }
        >
          {tabs}
          <ChipRow>
            {parameterChip}
            <LocationChip
              value={filters.locationId}
              onChange={(locationId) => onFilterChange({ locationId })}
            />
            <CategoryChip
              value={filters.categoryId}
              onChange={(categoryId) => onFilterChange({ categoryId })}
            />
          </ChipRow>
        </Header>
      }
    >
      <CardList
        sections={[{ title: t('stockReports.highestValueFirst'), items: report.items }]}
        getKey={(line) => `${line.articleId}/${line.locationId}`}
        header={
          <>
            <StaleNotice result={report} />
            {summary?.lineCount > 0 ? (
              <HoldingSummaryCard
                title={title}
                summary={summary}
                filters={filters}
                onFilterChange={onFilterChange}
              />
            ) : null}
            {!summary && !report.error ? <SkeletonBlock height={300} /> : null}
          </>
        }
        renderItem={(line) => (
          <ReportLineRow
            line={line}
            showsLocation={!filters.locationId}
            quantityText={formatStock(line.quantity, line)}
            note={getNote?.(line)}
            amountColor={line.quantity.startsWith('-') ? 'danger' : undefined}
          />
        )}
        empty={summary ? emptyState : <PendingResult result={report} rowCount={3} />}
        footer={<NextPageState result={report} />}
        refresh={refresh}
        onEndReached={report.loadMore}
      />
    </Screen>
  );
}

export function StockValueReport(props) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useSelector(selectToday);
  const [date, setDate] = useState(today);
  return (
    <HoldingReport
      {...props}
      path="/reports/stock-value"
      parameters={{ date }}
      parameterChip={<AsOfDateChip date={date} today={today} onChange={setDate} />}
      title={
        date === today
          ? t('stockReports.value.title')
          : t('stockReports.value.titleOnDate', { date: formatDate(date, 'medium') })
      }
      fileTitle={`${t('stockReports.value.title')} ${date}`}
      emptyState={
        <EmptyState
          icon="warehouse"
          title={t('stockReports.value.emptyTitle')}
          message={t('stockReports.value.emptyMessage')}
        />
      }
    />
  );
}

export function SlowMoversReport(props) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { formatCsvTime } = useDocumentExport();
  const today = useSelector(selectToday);
  const timeZone = useSelector(selectTimeZone);
  const [idleDayCount, setIdleDayCount] = useState(IDLE_DAY_COUNTS[0]);
  const [isChoosing, setIsChoosing] = useState(false);
  const describeOutflow = ({ lastOutflowAt }) =>
    lastOutflowAt
      ? t('stockReports.slowMovers.lastUsedOn', {
          date: formatDate(getDatePart(convertToLocalTime(lastOutflowAt, timeZone)), 'medium'),
        })
      : t('stockReports.slowMovers.neverUsed');

  return (
    <>
      <HoldingReport
        {...props}
        path="/reports/slow-movers"
        parameters={{ idleDayCount }}
        parameterChip={
          <Chip
            icon="timer-sand"
            trailingIcon="chevron-down"
            label={t('stockReports.slowMovers.days', { count: idleDayCount })}
            onPress={() => setIsChoosing(true)}
          />
        }
        title={t('stockReports.slowMovers.title', { count: idleDayCount })}
        fileTitle={`${t('stockReports.tabs.slowMovers')} ${today}`}
        extraColumns={[[t('stockReports.slowMovers.lastUsed'), (line) => formatCsvTime(line.lastOutflowAt)]]}
        getNote={describeOutflow}
        emptyState={
          <EmptyState
            icon="check-circle-outline"
            tone="success"
            title={t('stockReports.slowMovers.emptyTitle')}
            message={t('stockReports.slowMovers.emptyMessage', { count: idleDayCount })}
          />
        }
      />
      {isChoosing ? (
        <OptionSheet
          title={t('stockReports.slowMovers.threshold')}
          options={IDLE_DAY_COUNTS.map((count) => ({
            value: count,
            label: t('stockReports.slowMovers.days', { count }),
          }))}
          value={idleDayCount}
          onSelect={setIdleDayCount}
          onClose={() => setIsChoosing(false)}
        />
      ) : null}
    </>
  );
}
