import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import {
  getVarianceLineKey,
  VARIANCE_LINES_PATH,
  VarianceLineRow,
  VarianceLinesCsvButton,
} from './VarianceLines';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { Header } from '../../components/Header';
import { DetailRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { EmptyState, NextPageState, PendingResult, StaleNotice } from '../../components/States';
import { getDocumentRoute } from '../../config/documents';
import { sumMoney } from '../../domain/money';
import { VARIANCE_KINDS } from '../../domain/stockReports';
import { useDocument } from '../../hooks/useDocuments';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { usePagedServerData, useServerData } from '../../hooks/useServerData';
import { useFormat } from '../../i18n/format';
import { selectCurrency } from '../../store/selectors';
import { joinDetails } from '../../utils/text';

function SummaryCard({ count }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const currency = useSelector(selectCurrency);
  const kinds = VARIANCE_KINDS.filter((kind) => Number(count[kind]) !== 0);
  const total = sumMoney(
    kinds.map((kind) => count[kind]),
    currency,
  );
  return (
    <Card title={count.number}>
      {kinds.map((kind) => (
        <DetailRow key={kind} label={t(`stockReports.kinds.${kind}`)} value={formatMoney(count[kind])} />
      ))}
      <DetailRow emphasised label={t('totals.total')} value={formatMoney(total)} />
      {count.isCorrected ? (
        <Notice tone="info" message={t('stockReports.variance.correctedMessage')} />
      ) : null}
    </Card>
  );
}

/** The corrected variance of the signed count `countId`, which was submitted on `date`. */
export function CountVarianceScreen({ route }) {
  const { countId, date } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const openScreen = useOpenScreen();
  const range = { startDate: date, endDate: date };
  const report = useServerData('/reports/stock-variance', range);
  const lines = usePagedServerData(VARIANCE_LINES_PATH, { ...range, countId });
  const refresh = usePullToRefresh(report, lines);
  const count = report.data?.counts.find(({ id }) => id === countId);
  const location = useDocument('locations', count?.locationId);

  return (
    <Screen
      header={
        <Header
          title={t('stockReports.tabs.variance')}
          subtitle={joinDetails(location?.name, formatDate(date, 'medium'))}
          actions={
            <VarianceLinesCsvButton
              fileTitle={`${t('stockReports.tabs.variance')} ${count?.number ?? date}`}
              query={{ ...range, countId }}
              disabled={lines.items.length === 0}
            />
          }
        />
      }
      footer={
        <Button
          variant="outline"
          icon="clipboard-list-outline"
          label={t('stockReports.variance.openCount')}
          onPress={() => openScreen(...getDocumentRoute('inventoryCount', countId))}
        />
      }
    >
      <CardList
        sections={[{ title: t('stockReports.highestValueFirst'), items: lines.items }]}
        getKey={getVarianceLineKey}
        header={
          <>
            <StaleNotice result={lines} />
            {count ? <SummaryCard count={count} /> : null}
          </>
        }
        renderItem={(line) => <VarianceLineRow line={line} />}
        empty={
          lines.data ? (
            <EmptyState
              icon="check-circle-outline"
              tone="success"
              title={t('stockReports.variance.exact.title')}
              message={t('stockReports.variance.exact.message')}
            />
          ) : (
            <PendingResult result={lines} />
          )
        }
        footer={<NextPageState result={lines} />}
        refresh={refresh}
        onEndReached={lines.loadMore}
      />
    </Screen>
  );
}
