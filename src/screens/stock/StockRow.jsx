import { useTranslation } from 'react-i18next';

import { Row } from '../../components/Layout';
import { ListRow, RowAmount } from '../../components/ListRow';
import { StockAlertTag } from '../../components/stock/StockAlertTag';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { getStockAlert } from '../../domain/stock';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useStockFormat } from '../../hooks/useStockFormat';
import { useFormat } from '../../i18n/format';
import { getStockRowValue } from '../../store/stock';
import { ArticleTile } from '../catalogue/ArticleTile';

/** `row` is one of `selectStockRows`, and `incoming` the pieces on order. */
export function StockRow({ row, incoming, onPress }) {
  const { article, level } = row;
  const { t } = useTranslation();
  const { formatMoney, formatPack } = useFormat();
  const formatStock = useStockFormat();
  const isNarrow = useIsNarrow();
  const hasAlert = getStockAlert(level) !== null;

  return (
    <ListRow
      leading={isNarrow ? null : <ArticleTile article={article} />}
      title={article.name}
      subtitle={formatPack(article)}
      trailing={
        <RowAmount amount={formatStock(level.quantity, article)} color={hasAlert ? 'danger' : 'text'}>
          <Text variant="caption" color="secondary" numeric>
            {formatMoney(getStockRowValue(row))}
          </Text>
        </RowAmount>
      }
      onPress={onPress}
    >
      {hasAlert || level.isPending ? (
        <Row wrap gap="xs">
          <StockAlertTag level={level} />
          {hasAlert && Number(incoming) > 0 ? (
            <Tag icon="truck-delivery-outline" label={t('stock.onOrder')} />
          ) : null}
          {level.isPending ? (
            <Tag tone="warning" icon="cloud-upload-outline" label={t('orders.status.draft')} />
          ) : null}
        </Row>
      ) : null}
    </ListRow>
  );
}
