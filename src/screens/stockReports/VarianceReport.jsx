import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { CsvButton } from './CsvButton';
import { LocationChip } from './LocationChip';
import { PeriodChip } from './PeriodChip';
import { useArticleColumns } from './useArticleColumns';
import { VarianceChartCard } from './VarianceChartCard';
import {
  getVarianceLineKey,
  VARIANCE_LINES_PATH,
  VarianceLineRow,
  VarianceLinesCsvButton,
} from './VarianceLines';
import { CardList } from '../../components/CardList';
import { ChipChoice, ChipRow, FilterChip } from '../../components/Chip';
import { Header } from '../../components/Header';
import { IconTile } from '../../components/Icon';
import { ListRow, RowAmount } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import {
  EmptyState,
  NextPageState,
  PendingResult,
  SkeletonBlock,
  StaleNotice,
} from '../../components/States';
import { Tag } from '../../components/Tag';
import { getDateRange } from '../../domain/periods';
import { filterCountsByDate, listVariancePeriods, VARIANCE_KINDS } from '../../domain/stockReports';
import { useDocument } from '../../hooks/useDocuments';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { usePagedServerData, useServerData } from '../../hooks/useServerData';
import { useFormat } from '../../i18n/format';
import { selectDocumentGetter, selectToday } from '../../store/selectors';

const GROUPINGS = ['count', 'article'];

function CountRow({ count, kind }) {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormat();
  const openScreen = useOpenScreen();
  const isNarrow = useIsNarrow();
  const location = useDocument('locations', count.locationId);
  return (
    <ListRow
      leading={isNarrow ? null : <IconTile icon="clipboard-check-outline" />}
      title={location?.name}
      subtitle={[formatDate(count.date, 'medium'), count.number].join(isNarrow ? '\n' : ' · ')}
      trailing={
        <RowAmount
          amount={formatMoney(count[kind])}
          color={kind === 'shortfall' && Number(count[kind]) < 0 ? 'danger' : undefined}
        >
          {count.isCorrected ? <Tag tone="info" label={t('stockReports.variance.corrected')} /> : null}
        </RowAmount>
      }
      onPress={() => openScreen('CountVariance', { countId: count.id, date: count.date })}
    />
  );
}

function CountsCsvButton({ counts, fileTitle }) {
  const { t } = useTranslation();
  const { locationColumn, buildMoneyColumn } = useArticleColumns();
  const columns = [
    [t('nouns.date'), (count) => count.date],
    [t('nouns.number'), (count) => count.number],
    locationColumn,
    ...VARIANCE_KINDS.map((kind) => buildMoneyColumn(t(`stockReports.kinds.${kind}`), kind)),
  ];
  return (
    <CsvButton
      fileTitle={fileTitle}
      columns={columns}
      loadItems={() => counts}
      disabled={counts.length === 0}
    />
  );
}

/** Period, then kind and bar: each choice narrows the list of counts, or of articles, below it. */
export function VarianceReport({ tabs, filters: { locationId }, onFilterChange }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const today = useSelector(selectToday);
  const getDocument = useSelector(selectDocumentGetter);
  const [period, setPeriod] = useState(() => listVariancePeriods(today)[0]);
  const [selectedRange, setSelectedRange] = useState(null);
  const [chosenKind, setChosenKind] = useState(null);
  const [grouping, setGrouping] = useState('count');

  const getLossKind = (id) => (getDocument('locations', id)?.type === 'outlet' ? 'consumption' : 'shortfall');
  const kind = chosenKind ?? getLossKind(locationId);
  const isByArticle = grouping === 'article';
  const range = getDateRange(selectedRange ?? period);
  const lineQuery = { ...range, locationId, kind };
  const report = useServerData('/reports/stock-variance', { ...getDateRange(period), locationId });
  const lines = usePagedServerData(isByArticle ? VARIANCE_LINES_PATH : null, lineQuery);
  const refresh = usePullToRefresh(report, lines);
  const periodCounts = report.data?.counts ?? [];
  const rangeCounts = filterCountsByDate(periodCounts, range);
  const listedCounts = rangeCounts.filter(
    (count) => Number(count[kind]) !== 0 || getLossKind(count.locationId) === kind,
  );
  const listResult = isByArticle ? lines : report;
  const fileTitle = `${t('stockReports.tabs.variance')} ${range.startDate} ${range.endDate}`;
  const emptyKey = periodCounts.length === 0 ? 'noCounts' : 'noVariance';

  function changePeriod(newPeriod) {
    setPeriod(newPeriod);
    setSelectedRange(null);
  }

  function changeLocation(id) {
    onFilterChange({ locationId: id });
    setChosenKind(null);
  }

  return (
    <Screen
      header={
        <Header
          title={t('menu.stockReports')}
          actions={
            isByArticle ? (
              <VarianceLinesCsvButton
                fileTitle={fileTitle}
                query={lineQuery}
                disabled={lines.items.length === 0}
              />
            ) : (
              <CountsCsvButton fileTitle={fileTitle} counts={rangeCounts} />
            )
          }
        >
          {tabs}
          <ChipRow>
            <PeriodChip period={period} today={today} onChange={changePeriod} />
            <LocationChip value={locationId} onChange={changeLocation} />
            {selectedRange ? (
              <FilterChip
                label={t('nouns.date')}
                value={formatDateRange(selectedRange)}
                onClear={() => setSelectedRange(null)}
              />
            ) : null}
          </ChipRow>
        </Header>
      }
    >
      <CardList
        sections={[{ key: grouping, items: isByArticle ? lines.items : listedCounts }]}
        getKey={isByArticle ? getVarianceLineKey : (count) => count.id}
        header={
          <>
            <StaleNotice result={report} />
            {periodCounts.length > 0 ? (
              <>
                <VarianceChartCard
                  counts={periodCounts}
                  period={period}
                  kind={kind}
                  selectedRange={selectedRange}
                  onKindChange={setChosenKind}
                  onSelectRange={setSelectedRange}
                />
                <ChipChoice
                  options={GROUPINGS.map((value) => ({
                    value,
                    label: t(`stockReports.dimensions.${value}`),
                  }))}
                  value={grouping}
                  onChange={setGrouping}
                />
              </>
            ) : null}
            {!report.data && !report.error ? <SkeletonBlock height={260} /> : null}
          </>
        }
        renderItem={(item) =>
          item.articleId ? (
            <VarianceLineRow line={item} showsLocation={!locationId} />
          ) : (
            <CountRow count={item} kind={kind} />
          )
        }
        empty={
          listResult.data ? (
            <EmptyState
              icon="clipboard-check-outline"
              title={t(`stockReports.variance.${emptyKey}.title`)}
              message={t(`stockReports.variance.${emptyKey}.message`)}
            />
          ) : (
            <PendingResult result={listResult} rowCount={3} />
          )
        }
        footer={<NextPageState result={lines} />}
        refresh={refresh}
        onEndReached={lines.loadMore}
      />
    </Screen>
  );
}
