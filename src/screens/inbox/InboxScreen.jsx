import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { InboxOrderRow, InboxRequestRow } from './InboxRows';
import { BrandPanel } from '../../components/BrandPanel';
import { CardList } from '../../components/CardList';
import { ChipChoice } from '../../components/Chip';
import { SearchField } from '../../components/forms/SearchField';
import { Screen } from '../../components/Screen';
import { EmptyState, NoResults, SkeletonRows } from '../../components/States';
import { getInboxGroup, getInboxSearchText } from '../../domain/inbox';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { selectOrders } from '../../store/orders';
import { selectHasReplica } from '../../store/selectors';
import { selectCustomerNumberRequests } from '../../store/suppliers';
import { spacing } from '../../theme';
import { groupBy, sortBy } from '../../utils/collections';
import { filterBySearch } from '../../utils/text';
import { OrganisationBar } from '../dashboard/DashboardHeader';
import { RefusedChangesNotice } from '../settings/RefusedChangesNotice';

const GROUPS = ['toConfirm', 'toDeliver', 'finished'];

function EmptyInbox({ hasOrders, onClear }) {
  const { t } = useTranslation();
  if (!useSelector(selectHasReplica)) return <SkeletonRows />;
  if (hasOrders) return <NoResults onClear={onClear} />;
  return <EmptyState icon="inbox-outline" title={t('inbox.emptyTitle')} message={t('inbox.emptyMessage')} />;
}

export function InboxScreen() {
  const { t } = useTranslation();
  const refresh = usePullToRefresh();
  const orders = useSelector(selectOrders);
  const requests = useSelector(selectCustomerNumberRequests);
  const [query, setQuery] = useState('');
  const [chosenGroup, setChosenGroup] = useState(null);

  const ordersByGroup = groupBy(filterBySearch(orders, query, getInboxSearchText), getInboxGroup);
  const orderSections = GROUPS.map((group) => ({
    key: group,
    title: t(`inbox.groups.${group}`),
    items: sortBy(
      ordersByGroup.get(group) ?? [],
      (order) => order.deliveryDate,
      group === 'finished' ? 'descending' : 'ascending',
    ),
  }));
  const requestSection = {
    key: 'requests',
    title: t('inbox.requests'),
    items: requests
      .filter((request) => !query && request.status === 'requested')
      .map((request) => ({ ...request, rowType: 'request' })),
  };
  const options = [
    { value: null, label: t('orders.filters.all') },
    ...orderSections.map(({ key, title, items }) => ({ value: key, label: `${title} ${items.length}` })),
  ];

  function clearFilters() {
    setQuery('');
    setChosenGroup(null);
  }

  return (
    <Screen
      topColor="brand"
      header={
        <BrandPanel style={styles.panel}>
          <OrganisationBar />
          <SearchField label={t('inbox.search')} value={query} onChange={setQuery} />
        </BrandPanel>
      }
    >
      <CardList
        sections={
          chosenGroup
            ? orderSections.filter(({ key }) => key === chosenGroup)
            : [requestSection, ...orderSections]
        }
        header={
          <>
            {orders.length > 0 ? (
              <ChipChoice options={options} value={chosenGroup} onChange={setChosenGroup} />
            ) : null}
            <RefusedChangesNotice />
          </>
        }
        renderItem={(item) =>
          item.rowType ? <InboxRequestRow request={item} /> : <InboxOrderRow order={item} />
        }
        empty={<EmptyInbox hasOrders={orders.length > 0} onClear={clearFilters} />}
        refresh={refresh}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, paddingBottom: spacing.lg, marginBottom: spacing.xs },
});
