import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { IconButton } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { IconTile } from '../../components/Icon';
import { ListRow, RowAmount } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { EmptyState, NoResults, SkeletonRows } from '../../components/States';
import { Tag } from '../../components/Tag';
import { scheduleDelivery } from '../../domain/delivery';
import { calculateOrderTotals } from '../../domain/money';
import { getBasketStatus } from '../../domain/shopBaskets';
import { useDocument, useHasRole } from '../../hooks/useDocuments';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useFormat } from '../../i18n/format';
import { selectCart } from '../../store/cart';
import { selectOrders } from '../../store/orders';
import { selectCurrency, selectHasReplica, selectIsOffline, selectLocalNow } from '../../store/selectors';
import { selectShops, selectUsableBaskets } from '../../store/shops';
import { filterBySearch } from '../../utils/text';

const BASKET_STATUS_TONES = { new: 'accent', inCart: 'primary', ordered: 'success' };

function ShopRow({ supplier }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const openScreen = useOpenScreen();
  const isAdmin = useHasRole('admin');
  const isOffline = useSelector(selectIsOffline);
  const { deliveryDate } = scheduleDelivery(supplier, useSelector(selectLocalNow), null);
  const params = { supplierId: supplier.id };

  return (
    <ListRow
      leading={<IconTile icon="storefront-outline" tone={isOffline ? 'secondary' : 'primary'} />}
      title={supplier.name}
      titleColor={isOffline ? 'secondary' : 'text'}
      subtitle={t('orders.deliveryOn', { date: formatDay(deliveryDate) })}
      hasChevron={!isOffline && !isAdmin}
      disabled={isOffline}
      control={
        isAdmin ? (
          <IconButton
            icon="key-outline"
            variant="soft"
            label={t('punchOut.login.editFor', { name: supplier.name })}
            disabled={isOffline}
            onPress={() => openScreen('PunchOutSettings', params)}
          />
        ) : null
      }
      onPress={() => openScreen('Shop', params)}
    />
  );
}

function BasketRow({ basket }) {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormat();
  const openScreen = useOpenScreen();
  const isNarrow = useIsNarrow();
  const supplier = useDocument('suppliers', basket.supplierId);
  const status = getBasketStatus(basket, useSelector(selectCart), useSelector(selectOrders));
  const { total } = calculateOrderTotals({ currency: useSelector(selectCurrency), lines: basket.items });

  return (
    <ListRow
      leading={isNarrow ? null : <IconTile icon="basket-outline" tone="accent" />}
      title={supplier?.name}
      subtitle={`${t('counts.articles', { count: basket.items.length })}\n${formatDateTime(basket.returnedAt)}`}
      trailing={
        <RowAmount amount={formatMoney(total)}>
          <Tag tone={BASKET_STATUS_TONES[status]} label={t(`punchOut.statuses.${status}`)} />
        </RowAmount>
      }
      onPress={() => openScreen('ShopBasket', { basketId: basket.id })}
    />
  );
}

function EmptyShops({ hasShops, onClearSearch }) {
  const { t } = useTranslation();
  const isAdmin = useHasRole('admin');
  const hasReplica = useSelector(selectHasReplica);
  if (!hasReplica) return <SkeletonRows rowCount={2} />;
  if (hasShops) return <NoResults onClear={onClearSearch} />;
  return (
    <EmptyState
      icon="storefront-outline"
      title={t('punchOut.emptyTitle')}
      message={isAdmin ? t('punchOut.emptyMessageAdmin') : t('punchOut.emptyMessage')}
    />
  );
}

/** The catalogue's list of supplier shops, and of the member's recent baskets from them. */
export function ShopsTab({ search, onClearSearch }) {
  const { t } = useTranslation();
  const refresh = usePullToRefresh();
  const isOffline = useSelector(selectIsOffline);
  const allShops = useSelector(selectShops);
  const shops = filterBySearch(allShops, search, (supplier) => supplier.name);
  const baskets = useSelector(selectUsableBaskets).filter((basket) =>
    shops.some((supplier) => supplier.id === basket.supplierId),
  );
  const notice = isOffline ? (
    <Notice tone="warning" icon="cloud-off-outline" message={t('punchOut.offline')} />
  ) : (
    <Notice icon="basket-outline" message={t('punchOut.hint')} />
  );

  return (
    <CardList
      sections={[
        { items: shops },
        {
          title: t('punchOut.recentBaskets'),
          items: baskets.map((basket) => ({ id: basket.id, rowType: 'basket', basket })),
        },
      ]}
      header={shops.length > 0 ? notice : null}
      renderItem={(item) => (item.basket ? <BasketRow basket={item.basket} /> : <ShopRow supplier={item} />)}
      empty={<EmptyShops hasShops={allShops.length > 0} onClearSearch={onClearSearch} />}
      refresh={refresh}
    />
  );
}
