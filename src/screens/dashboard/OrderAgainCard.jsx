import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { scheduleDelivery } from '../../domain/delivery';
import { useDocument } from '../../hooks/useDocuments';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useReorder } from '../../hooks/useReorder';
import { useFormat } from '../../i18n/format';
import { selectOrderLists } from '../../store/orderLists';
import { selectOrders } from '../../store/orders';
import { selectLocalNow, selectMembership } from '../../store/selectors';
import { groupBy } from '../../utils/collections';

const MAX_LIST_COUNT = 3;
const MAX_ORDER_COUNT = 2;

/** `source` is an order or an order list. */
function OrderAgainRow({ source, title, icon, onOpen }) {
  const { t } = useTranslation();
  const { formatLocalTime } = useFormat();
  const isNarrow = useIsNarrow();
  const reorder = useReorder();
  const localNow = useSelector(selectLocalNow);
  const firstArticle = useDocument('articles', source.lines[0].articleId);
  const supplier = useDocument('suppliers', source.supplierId ?? firstArticle?.supplierId);
  const cutOff = supplier && scheduleDelivery(supplier, localNow, null).cutOff;

  return (
    <ListRow
      leading={isNarrow ? null : <IconTile icon={icon} tone="accent" />}
      title={title}
      subtitle={
        cutOff
          ? t('cart.cutOff', { time: formatLocalTime(cutOff) })
          : t('counts.articles', { count: source.lines.length })
      }
      control={
        <Button
          variant="outline"
          compact
          label={t('dashboard.order')}
          accessibilityLabel={t('dashboard.orderName', { name: title })}
          onPress={() => reorder(source)}
        />
      }
      onPress={onOpen}
    />
  );
}

/** The member's order lists, and their last order with each of their latest suppliers. */
export function OrderAgainCard() {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const { userId } = useSelector(selectMembership);
  const lists = useSelector(selectOrderLists).filter((list) => list.lines.length > 0);
  const listsByOwner = [
    ...lists.filter((list) => list.ownerId === userId),
    ...lists.filter((list) => list.ownerId !== userId),
  ];
  const ownOrders = useSelector(selectOrders).filter((order) => order.requesterId === userId && order.sentAt);
  const lastOrders = [...groupBy(ownOrders, (order) => order.supplierId).values()].map(([latest]) => latest);
  if (lists.length + lastOrders.length === 0) return null;

  return (
    <RowCard title={t('dashboard.orderAgain')}>
      {listsByOwner.slice(0, MAX_LIST_COUNT).map((list) => (
        <OrderAgainRow
          key={list.id}
          source={list}
          title={list.name}
          icon="playlist-check"
          onOpen={() => openScreen('OrderList', { listId: list.id })}
        />
      ))}
      {lastOrders.slice(0, MAX_ORDER_COUNT).map((order) => (
        <OrderAgainRow
          key={order.id}
          source={order}
          title={order.supplierName}
          icon="repeat"
          onOpen={() => openScreen('Order', { orderId: order.id })}
        />
      ))}
    </RowCard>
  );
}
