import { useDeferredValue, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { RefillRow } from './RefillRow';
import { StockRow } from './StockRow';
import { StockShortcuts } from './StockShortcuts';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { Chip, ChipRow } from '../../components/Chip';
import { SearchField } from '../../components/forms/SearchField';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { ActionSheet } from '../../components/OptionSheet';
import { Screen } from '../../components/Screen';
import { EmptyState, NoResults, SkeletonRows } from '../../components/States';
import { Eyebrow, Text } from '../../components/Text';
import { useActiveDocuments, useHasRole } from '../../hooks/useDocuments';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useFormat } from '../../i18n/format';
import { selectCatalogueProgress, selectCurrency } from '../../store/selectors';
import {
  getStockSearchText,
  selectIncomingQuantities,
  selectStockLocations,
  selectStockRows,
  sumStockRowValues,
} from '../../store/stock';
import { groupBy } from '../../utils/collections';
import { joinDetails, splitSearchWords } from '../../utils/text';
import { RefusedChangesNotice } from '../settings/RefusedChangesNotice';
import { LocationChip } from '../stockReports/LocationChip';
import { StockDownloadButton } from '../stockReports/StockDownloadButton';

const FILTERS = { low: (row) => row.isLow, negative: (row) => row.isNegative };

function StockSummary({ rows, location }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const currency = useSelector(selectCurrency);
  const openScreen = useOpenScreen();
  const canSeeReports = useHasRole('storekeeper', 'approver', 'admin');
  // The total values every row, so it follows the list's first frame.
  const valuedRows = useDeferredValue(rows, null);
  const stockedRows = rows.filter((row) => Number(row.level.quantity) > 0);
  const articleCount = new Set(stockedRows.map((row) => row.article.id)).size;

  return (
    <Card
      fill="brand"
      onPress={canSeeReports ? () => openScreen('StockReports', { locationId: location?.id }) : undefined}
    >
      <Column>
        <Row spread>
          <Eyebrow color="onBrandMuted">{t('stock.value')}</Eyebrow>
          {canSeeReports ? <Icon name="chevron-right" size={18} color="onBrandMuted" /> : null}
        </Row>
        <Text variant="display" color="onBrand" numeric>
          {valuedRows ? formatMoney(sumStockRowValues(valuedRows, currency)) : '…'}
        </Text>
        <Text variant="caption" color="onBrandMuted">
          {joinDetails(
            location?.name ?? t('stock.allLocations'),
            t('counts.articles', { count: articleCount }),
          )}
        </Text>
      </Column>
    </Card>
  );
}

function EmptyStock({ filter, isSearching, onClear }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  if (useSelector(selectCatalogueProgress) !== null) return <SkeletonRows />;
  if (isSearching || filter === 'negative') return <NoResults onClear={onClear} />;
  return filter === 'low' ? (
    <EmptyState
      icon="check-all"
      tone="success"
      title={t('stock.noLowTitle')}
      message={t('stock.noLowMessage')}
    />
  ) : (
    <EmptyState
      icon="warehouse"
      title={t('stock.emptyTitle')}
      message={t('stock.emptyMessage')}
      actionLabel={t('stock.openDeliveries')}
      onAction={() => openScreen('Deliveries')}
    />
  );
}

function StockActionsButton({ locationId }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const isStorekeeper = useHasRole('storekeeper');
  const canRefill = useHasRole('requester', 'storekeeper');
  const hasSeveralLocations = useActiveDocuments('locations').length > 1;
  const [isOpen, setIsOpen] = useState(false);
  if (!canRefill) return null;

  const actions = [
    {
      icon: 'format-vertical-align-top',
      label: t('fillToPar.title'),
      detail: t('fillToPar.detail'),
      onPress: () => openScreen('FillToPar', { locationId }),
    },
    hasSeveralLocations && {
      icon: 'swap-horizontal-bold',
      label: t('transfers.request'),
      detail: t('transfers.requestDetail'),
      onPress: () => openScreen('TransferForm'),
    },
    isStorekeeper && {
      icon: 'delete-clock-outline',
      label: t('writeOffs.action'),
      detail: t('writeOffs.detail'),
      onPress: () => openScreen('WriteOffForm', { locationId }),
    },
  ];
  return (
    <>
      <IconButton icon="plus" variant="action" label={t('stock.actions')} onPress={() => setIsOpen(true)} />
      {isOpen ? (
        <ActionSheet title={t('stock.actions')} actions={actions} onClose={() => setIsOpen(false)} />
      ) : null}
    </>
  );
}

/** The route's parameters `filter` and `locationId` hold the selection, so that other screens can set it. */
export function StockScreen({ navigation, route }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const refresh = usePullToRefresh();
  const locations = useSelector(selectStockLocations);
  const allRows = useSelector(selectStockRows);
  const incomingQuantities = useSelector(selectIncomingQuantities);
  const [typedText, setTypedText] = useState('');
  const text = useDeferredValue(typedText);
  const list = useRef(null);
  const { filter, locationId } = route.params ?? {};
  const location = locations.length === 1 ? locations[0] : locations.find(({ id }) => id === locationId);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [text, filter, locationId]);

  const words = splitSearchWords(text);
  const locationRows = location ? allRows.filter((row) => row.location.id === location.id) : allRows;
  const matchingRows = locationRows.filter(
    (row) =>
      (!filter || FILTERS[filter](row)) &&
      words.every((word) => getStockSearchText(row.article).includes(word)),
  );
  const rowsByLocation = groupBy(matchingRows, (row) => row.location.id);
  const sections = locations
    .filter(({ id }) => rowsByLocation.has(id))
    .map((entry) => {
      const rows = rowsByLocation.get(entry.id);
      const refillItem = { id: 'refill', rowType: 'refill', location: entry, rows };
      return {
        key: entry.id,
        title: location ? undefined : entry.name,
        items: filter === 'low' ? [refillItem, ...rows] : rows,
      };
    });

  function renderFilterChip(name) {
    const count = locationRows.filter(FILTERS[name]).length;
    return name === 'low' || count > 0 || filter === name ? (
      <Chip
        key={name}
        role="checkbox"
        label={`${t(`stock.alerts.${name}`)} ${count}`}
        isSelected={filter === name}
        onPress={() => navigation.setParams({ filter: filter === name ? undefined : name })}
      />
    ) : null;
  }

  function clearSearch() {
    setTypedText('');
    navigation.setParams({ filter: undefined, locationId: undefined });
  }

  const actions = (
    <>
      {locationRows.length > 0 ? <StockDownloadButton locationId={location?.id} /> : null}
      <StockActionsButton locationId={location?.id} />
    </>
  );
  return (
    <Screen
      header={
        <Header large title={t('menu.stock')} actions={actions}>
          <SearchField label={t('stock.search')} value={typedText} onChange={setTypedText} />
          <ChipRow>
            {locations.length > 1 ? (
              <LocationChip
                value={location?.id}
                onChange={(id) => navigation.setParams({ locationId: id })}
              />
            ) : null}
            {Object.keys(FILTERS).map(renderFilterChip)}
          </ChipRow>
        </Header>
      }
    >
      <CardList
        ref={list}
        sections={sections}
        header={
          filter || words.length > 0 ? null : (
            <>
              <RefusedChangesNotice />
              {locationRows.length > 0 ? <StockSummary rows={locationRows} location={location} /> : null}
              <StockShortcuts />
            </>
          )
        }
        renderItem={(item) =>
          item.rowType === 'refill' ? (
            <RefillRow key={item.location.id} location={item.location} rows={item.rows} />
          ) : (
            <StockRow
              row={item}
              incoming={incomingQuantities.get(item.id)}
              onPress={() =>
                openScreen('StockLevel', { articleId: item.article.id, locationId: item.location.id })
              }
            />
          )
        }
        empty={<EmptyStock filter={filter} isSearching={words.length > 0} onClear={clearSearch} />}
        refresh={refresh}
      />
    </Screen>
  );
}
