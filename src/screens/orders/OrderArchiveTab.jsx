import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { OrderRow } from './OrderRow';
import { CardList } from '../../components/CardList';
import { ChipRow, FilterChip } from '../../components/Chip';
import { PeriodSheet } from '../../components/forms/PeriodSheet';
import { SearchField } from '../../components/forms/SearchField';
import { Notice } from '../../components/Notice';
import { OptionSheet } from '../../components/OptionSheet';
import { EmptyState, NextPageState, NoResults, SkeletonRows } from '../../components/States';
import { filterArchive } from '../../domain/orders';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { usePagedServerData } from '../../hooks/useServerData';
import { useFormat } from '../../i18n/format';
import { selectClosedOrders } from '../../store/orders';
import { DocumentFilterChip } from '../catalogue/DocumentFilterChip';

// A closed order keeps its stored status, so 'sent' here means closed without a delivery.
const STATUS_TEXT_KEYS = {
  received: 'orders.status.received',
  partlyReceived: 'orders.status.partlyReceived',
  sent: 'orders.status.closed',
  rejected: 'orders.status.rejected',
  cancelled: 'orders.status.cancelled',
};

function ArchiveFilters({ filters, onChange }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const period = filters.deliveredFrom && { startDate: filters.deliveredFrom, endDate: filters.deliveredTo };
  const setPeriod = (range) => onChange({ deliveredFrom: range?.startDate, deliveredTo: range?.endDate });

  return (
    <ChipRow>
      <DocumentFilterChip
        collection="suppliers"
        label={t('nouns.supplier')}
        value={filters.supplierId}
        onChange={(supplierId) => onChange({ supplierId })}
      />
      <FilterChip
        label={t('nouns.status')}
        value={filters.status && t(STATUS_TEXT_KEYS[filters.status])}
        onOpen={() => setOpenSheet('status')}
        onClear={() => onChange({ status: undefined })}
      />
      <FilterChip
        label={t('nouns.deliveryDate')}
        value={period && formatDateRange(period)}
        onOpen={() => setOpenSheet('period')}
        onClear={() => setPeriod(null)}
      />
      {openSheet === 'status' ? (
        <OptionSheet
          title={t('nouns.status')}
          options={Object.entries(STATUS_TEXT_KEYS).map(([value, key]) => ({ value, label: t(key) }))}
          onSelect={(status) => onChange({ status })}
          onClose={closeSheet}
        />
      ) : null}
      {openSheet === 'period' ? (
        <PeriodSheet title={t('nouns.deliveryDate')} onSubmit={setPeriod} onClose={closeSheet} />
      ) : null}
    </ChipRow>
  );
}

/** Shows the replica's 90 days at once, and continues with the older orders that the server finds. */
export function OrderArchiveTab() {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState({});
  const replicatedOrders = useSelector(selectClosedOrders);
  const closedBefore = replicatedOrders[replicatedOrders.length - 1]?.closedAt;
  const debouncedSearch = useDebouncedValue(search);
  const older = usePagedServerData('/order-archive', {
    ...filters,
    search: debouncedSearch,
    closedBefore,
    limit: 25,
  });
  const refresh = usePullToRefresh(older);
  const isSearchingOlder = search !== debouncedSearch || (!older.data && !older.error);
  const isFiltered = search !== '' || Object.values(filters).some(Boolean);
  const orders = [
    ...filterArchive(replicatedOrders, { ...filters, search }),
    ...(isSearchingOlder ? [] : older.items),
  ];

  function clearFilters() {
    setSearch('');
    setFilters({});
  }

  const emptyState = isFiltered ? (
    <NoResults onClear={clearFilters} />
  ) : (
    <EmptyState
      icon="archive-outline"
      title={t('orders.emptyArchiveTitle')}
      message={t('orders.emptyArchiveMessage')}
    />
  );
  return (
    <CardList
      items={orders}
      header={
        <>
          <SearchField label={t('orders.search')} value={search} onChange={setSearch} />
          <ArchiveFilters filters={filters} onChange={(fields) => setFilters({ ...filters, ...fields })} />
          {older.error ? <Notice tone="warning" icon="history" message={t('orders.onlyRecent')} /> : null}
        </>
      }
      renderItem={(order) => <OrderRow order={order} />}
      empty={isSearchingOlder ? <SkeletonRows rowCount={3} /> : emptyState}
      footer={<NextPageState result={older} />}
      refresh={refresh}
      onEndReached={older.loadMore}
    />
  );
}
