import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { CardList } from '../../components/CardList';
import { ChangeTag } from '../../components/ChangeTag';
import { Header } from '../../components/Header';
import { ListRow, RowAmount } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { EmptyState, PendingResult, StaleNotice } from '../../components/States';
import { Text } from '../../components/Text';
import { calculateChangeRatio } from '../../domain/money';
import { getRecentPeriod } from '../../domain/periods';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useServerData } from '../../hooks/useServerData';
import { useFormat } from '../../i18n/format';
import { selectToday } from '../../store/selectors';
import { bindQuantities, joinDetails } from '../../utils/text';

/** Covers the last seven days, or the report filter in the parameter `query`. */
export function PriceChangesScreen({ route }) {
  const { t } = useTranslation();
  const { formatUnitPrice, formatDate, formatDateRange } = useFormat();
  const openScreen = useOpenScreen();
  const today = useSelector(selectToday);
  const query = route.params?.query ?? getRecentPeriod(today);
  const report = useServerData('/reports/price-changes', query);
  const refresh = usePullToRefresh(report);
  const changes = report.data?.changes ?? [];

  return (
    <Screen header={<Header title={t('menu.priceChanges')} subtitle={formatDateRange(query)} />}>
      <CardList
        items={changes}
        getKey={(change) => `${change.articleId}/${change.date}`}
        header={
          changes.length > 0 ? (
            <>
              <StaleNotice result={report} />
              <Text variant="caption" color="secondary">
                {t('priceChanges.summary', { shown: changes.length, total: report.data.count })}
              </Text>
            </>
          ) : null
        }
        renderItem={(change) => (
          <ListRow
            title={change.name}
            subtitle={joinDetails(change.supplierName, bindQuantities(change.packLabel))}
            trailing={
              <RowAmount amount={formatUnitPrice(change.unitPrice)}>
                <ChangeTag ratio={calculateChangeRatio(change.previousPrice, change.unitPrice)} />
              </RowAmount>
            }
            onPress={() => openScreen('Article', { articleId: change.articleId })}
          >
            <Text variant="caption" color="secondary">
              {t('priceChanges.was', {
                price: formatUnitPrice(change.previousPrice),
                date: formatDate(change.date, 'medium'),
              })}
            </Text>
          </ListRow>
        )}
        empty={
          report.data ? (
            <EmptyState
              icon="tag-check-outline"
              tone="success"
              title={t('priceChanges.emptyTitle')}
              message={t('priceChanges.emptyMessage')}
            />
          ) : (
            <PendingResult result={report} />
          )
        }
        refresh={refresh}
      />
    </Screen>
  );
}
