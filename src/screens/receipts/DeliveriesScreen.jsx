import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { DeliveryRow } from './DeliveryRow';
import { ReceiptRow } from './ReceiptRow';
import { useOpenDelivery } from './useOpenDelivery';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { SearchField } from '../../components/forms/SearchField';
import { Header } from '../../components/Header';
import { Column, Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { EmptyState, NoResults, SkeletonRows } from '../../components/States';
import { Text } from '../../components/Text';
import { findDeliveries, groupDeliveries } from '../../domain/deliveries';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useFormat } from '../../i18n/format';
import { selectDeliveryNotes, selectExpectedOrders, selectReceipts } from '../../store/receipts';
import { selectHasReplica, selectTimeZone, selectToday } from '../../store/selectors';
import { groupBy } from '../../utils/collections';
import { convertToLocalTime, getDatePart } from '../../utils/dates';
import { filterBySearch, joinDetails } from '../../utils/text';
import { RefusedChangesNotice } from '../settings/RefusedChangesNotice';

const TABS = ['expected', 'received'];
const RECEIPT_PAGE_SIZE = 50;

const getSearchText = ({ number, orderNumber, supplierName, deliveryNoteNo, lines }) =>
  joinDetails(number, orderNumber, supplierName, deliveryNoteNo, ...lines.map((line) => line.name));

function EmptyList({ tab, search, onClear }) {
  const { t } = useTranslation();
  if (!useSelector(selectHasReplica)) return <SkeletonRows />;
  if (search.trim()) return <NoResults onClear={onClear} />;
  return (
    <EmptyState
      icon={tab === 'expected' ? 'truck-delivery-outline' : 'truck-check-outline'}
      title={t(`deliveries.empty.${tab}.title`)}
      message={t(`deliveries.empty.${tab}.message`)}
    />
  );
}

function DeliverySummary({ groups }) {
  const { t } = useTranslation();
  return (
    <Card fill="brand">
      <Row gap="sm" align="flex-start">
        {Object.entries(groups).map(([name, orders]) => (
          <Column key={name} grow accessible>
            <Text variant="title" color="onBrand" numeric>
              {orders.length}
            </Text>
            <Text variant="captionStrong" color="onBrandMuted">
              {t(`deliveries.groups.${name}`)}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

function ExpectedList({ search, empty }) {
  const { t } = useTranslation();
  const refresh = usePullToRefresh();
  const openDelivery = useOpenDelivery(useOpenScreen());
  const orders = useSelector(selectExpectedOrders);
  const numberMatches = findDeliveries(search, { orders, deliveryNotes: useSelector(selectDeliveryNotes) });
  const matchingOrders =
    numberMatches.length > 0
      ? numberMatches.map((match) => match.order)
      : filterBySearch(orders, search, getSearchText);
  const groups = groupDeliveries(matchingOrders, useSelector(selectToday));

  return (
    <CardList
      sections={Object.entries(groups).map(([name, items]) => ({
        title: t(`deliveries.groups.${name}`),
        items,
      }))}
      header={
        <>
          {orders.length > 0 && !search ? <DeliverySummary groups={groups} /> : null}
          <RefusedChangesNotice />
        </>
      }
      renderItem={(order) => (
        <DeliveryRow
          order={order}
          onPress={() => openDelivery(numberMatches.find((match) => match.order === order) ?? { order })}
        />
      )}
      empty={empty}
      refresh={refresh}
    />
  );
}

/** Grows as it is scrolled, because converting each receipt's time to the hotel's zone is slow on Hermes. */
function ReceivedList({ search, empty }) {
  const { formatDay } = useFormat();
  const refresh = usePullToRefresh();
  const timeZone = useSelector(selectTimeZone);
  const [visibleCount, setVisibleCount] = useState(RECEIPT_PAGE_SIZE);
  const receipts = filterBySearch(useSelector(selectReceipts), search, getSearchText);
  const receiptsByDate = groupBy(receipts.slice(0, visibleCount), (receipt) =>
    getDatePart(convertToLocalTime(receipt.at, timeZone)),
  );

  return (
    <CardList
      sections={[...receiptsByDate].map(([date, items]) => ({ title: formatDay(date, 'long'), items }))}
      renderItem={(receipt) => <ReceiptRow receipt={receipt} />}
      empty={empty}
      refresh={refresh}
      onEndReached={() => visibleCount < receipts.length && setVisibleCount(visibleCount + RECEIPT_PAGE_SIZE)}
    />
  );
}

export function DeliveriesScreen() {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const [tab, setTab] = useState('expected');
  const [search, setSearch] = useState('');
  const List = tab === 'expected' ? ExpectedList : ReceivedList;

  return (
    <Screen
      header={
        <Header title={t('menu.deliveries')}>
          <SegmentedTabs
            options={TABS.map((value) => ({ value, label: t(`deliveries.tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
          <SearchField label={t('deliveries.search')} value={search} onChange={setSearch} />
        </Header>
      }
      footer={
        tab === 'expected' ? (
          <Button
            icon="barcode-scan"
            label={t('deliveries.scan')}
            onPress={() => openScreen('DeliveryScan')}
          />
        ) : null
      }
    >
      <List search={search} empty={<EmptyList tab={tab} search={search} onClear={() => setSearch('')} />} />
    </Screen>
  );
}
