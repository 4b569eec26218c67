import { useTranslation } from 'react-i18next';

import { ListRow, RowAmount } from '../../components/ListRow';
import { OrderStatusTag } from '../../components/orders/OrderStatusTag';
import { useDocument } from '../../hooks/useDocuments';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useFormat } from '../../i18n/format';
import { bindQuantities, joinDetails } from '../../utils/text';
import { ArticleTile } from '../catalogue/ArticleTile';

/** The icon of an order's first article, which tells a fish order from a linen order at a glance. */
export function OrderTile({ order }) {
  const article = useDocument('articles', order.lines[0].articleId);
  return <ArticleTile article={{ categoryId: article?.categoryId }} />;
}

export function OrderRow({ order }) {
  const { t } = useTranslation();
  const { formatMoney, formatDay } = useFormat();
  const openScreen = useOpenScreen();
  const isNarrow = useIsNarrow();
  return (
    <ListRow
      leading={isNarrow ? null : <OrderTile order={order} />}
      title={order.supplierName}
      subtitle={`${joinDetails(order.number, bindQuantities(t('counts.articles', { count: order.lines.length })))}\n${t('orders.deliveryOn', { date: formatDay(order.deliveryDate) })}`}
      trailing={
        <RowAmount amount={formatMoney(order.total)}>
          <OrderStatusTag order={order} />
        </RowAmount>
      }
      onPress={() => openScreen('Order', { orderId: order.id })}
    />
  );
}
