import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { IconButton } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { ListRow, RowAmount } from '../../components/ListRow';
import { StockStepper } from '../../components/stock/StockInput';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { seesLocation } from '../../domain/stock';
import { getStockLevel } from '../../domain/stockLevels';
import { useDocument } from '../../hooks/useDocuments';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useStockFormat } from '../../hooks/useStockFormat';
import { useFormat } from '../../i18n/format';
import { selectDocumentGetter, selectMembership } from '../../store/selectors';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/text';
import { ArticleTile } from '../catalogue/ArticleTile';

/** A line of a saved transfer or write-off. A booked line shows the moved quantity. */
export function StockLineRow({ line, onPress }) {
  const { t } = useTranslation();
  const { formatMoney, formatPack } = useFormat();
  const formatStock = useStockFormat();
  const isNarrow = useIsNarrow();
  const article = useDocument('articles', line.articleId);
  const quantity = line.bookedQty ?? line.qty;

  return (
    <ListRow
      leading={isNarrow ? null : <ArticleTile article={article} />}
      title={line.name}
      subtitle={formatPack(line)}
      trailing={
        <RowAmount amount={formatStock(quantity, line)}>
          <Text variant="caption" color="secondary" numeric>
            {formatMoney(line.value)}
          </Text>
        </RowAmount>
      }
      onPress={onPress}
    >
      {Number(quantity) === Number(line.qty) ? null : (
        <Row>
          <Tag
            tone="accent"
            label={t('transfers.requestedQuantity', { quantity: formatStock(line.qty, line) })}
          />
        </Row>
      )}
    </ListRow>
  );
}

/** A line whose `quantity` leaves `locationId`. It shows the stock there if the member sees it. */
export function EditableStockLineRow({
  line,
  quantity,
  locationId,
  detail,
  isShort,
  stepsByPiece,
  onChange,
  onRemove,
}) {
  const { t } = useTranslation();
  const { formatPack } = useFormat();
  const formatStock = useStockFormat();
  const getDocument = useSelector(selectDocumentGetter);
  const membership = useSelector(selectMembership);
  const isStockKnown = Boolean(locationId) && seesLocation(membership, locationId);
  const level = isStockKnown ? getStockLevel(getDocument, line.articleId, locationId) : null;
  const available = level && formatStock(level.quantity, line);

  return (
    <Column gap="sm" style={styles.row}>
      <Column>
        <Text variant="label">{line.name}</Text>
        <Text variant="caption" color="secondary">
          {joinDetails(
            formatPack(line),
            available && !isShort && t('stock.available', { quantity: available }),
          )}
        </Text>
        {detail ? (
          <Text variant="caption" color="secondary">
            {detail}
          </Text>
        ) : null}
        {isShort ? (
          <Text variant="captionStrong" color="danger">
            {Number(level.quantity) > 0
              ? t('stock.onlyAvailable', { quantity: available })
              : t('stock.notInStock')}
          </Text>
        ) : null}
      </Column>
      <Row spread gap="xs">
        <StockStepper
          article={line}
          value={quantity}
          text={formatStock(quantity, line)}
          stepsByPiece={stepsByPiece}
          onChange={onChange}
        />
        {onRemove ? (
          <IconButton
            icon="trash-can-outline"
            variant="plain"
            label={t('orderLists.remove', { name: line.name })}
            onPress={onRemove}
          />
        ) : null}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
