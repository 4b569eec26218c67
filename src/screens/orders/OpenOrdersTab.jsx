import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { OrderRow } from './OrderRow';
import { CardList } from '../../components/CardList';
import { ChipChoice } from '../../components/Chip';
import { EmptyState, NoResults, SkeletonRows } from '../../components/States';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { selectDueOrders, selectOpenOrders, selectPendingOrders } from '../../store/orders';
import { selectHasReplica, selectMembership } from '../../store/selectors';
import { sortBy } from '../../utils/collections';
import { RefusedChangesNotice } from '../settings/RefusedChangesNotice';

function EmptyOrders({ hasOpenOrders, onClear }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  if (!useSelector(selectHasReplica)) return <SkeletonRows />;
  if (hasOpenOrders) return <NoResults onClear={onClear} />;
  return (
    <EmptyState
      icon="receipt-text-outline"
      title={t('orders.emptyOpenTitle')}
      message={t('orders.emptyOpenMessage')}
      actionLabel={t('cart.openCatalogue')}
      onAction={() => openScreen('Catalogue')}
    />
  );
}

export function OpenOrdersTab({ filter, onFilterChange }) {
  const { t } = useTranslation();
  const refresh = usePullToRefresh();
  const { userId } = useSelector(selectMembership);
  const all = useSelector(selectOpenOrders);
  const ordersByFilter = {
    all,
    mine: all.filter((order) => order.requesterId === userId),
    pending: useSelector(selectPendingOrders),
    due: useSelector(selectDueOrders),
  };
  const orders = ordersByFilter[filter];
  const sections = [
    { title: t('orders.notWithSupplier'), items: orders.filter((order) => !order.sentAt) },
    {
      title: t('orders.withSupplier'),
      items: sortBy(
        orders.filter((order) => order.sentAt),
        (order) => order.deliveryDate,
      ),
    },
  ];
  const options = Object.entries(ordersByFilter).map(([value, matches]) => ({
    value,
    label: `${t(`orders.filters.${value}`)} ${matches.length}`,
  }));

  return (
    <CardList
      sections={sections}
      header={
        <>
          {all.length > 0 ? <ChipChoice options={options} value={filter} onChange={onFilterChange} /> : null}
          <RefusedChangesNotice />
        </>
      }
      renderItem={(order) => <OrderRow order={order} />}
      empty={<EmptyOrders hasOpenOrders={all.length > 0} onClear={() => onFilterChange('all')} />}
      refresh={refresh}
    />
  );
}
