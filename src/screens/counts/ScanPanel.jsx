import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCountLine } from './CountingRow';
import { Column, Divider } from '../../components/Layout';
import { SCAN_TILE_SIZE } from '../../components/scanning/ScanMessages';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { hasCases } from '../../domain/stockLevels';
import { useStockFormat } from '../../hooks/useStockFormat';
import { useFormat } from '../../i18n/format';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { joinDetails } from '../../utils/text';
import { ArticleTile } from '../catalogue/ArticleTile';

/** Returns the counted `pieces`, and `text`: their number, or the weight of goods sold by weight. */
function useCountedText(count, article) {
  const { formatNumber } = useFormat();
  const formatStock = useStockFormat();
  const pieces = useCountLine(count, article.id).counted ?? '0';
  const text = article.soldByWeight ? formatStock(pieces, article) : formatNumber(pieces);
  return { pieces, text };
}

/** A press does the same as a long press, for screen readers and for those who do not try holding. */
function QuantityControl({ article, text, style, onType, children }) {
  const { t } = useTranslation();
  const typeQuantity = () => onType(article);
  return (
    <Touchable
      label={t('quantity.edit', { name: article.name, quantity: text })}
      onPress={typeQuantity}
      onLongPress={typeQuantity}
      style={style}
    >
      {children}
    </Touchable>
  );
}

export function LatestArticleRow({ count, article, onType }) {
  const { t } = useTranslation();
  const { formatPack } = useFormat();
  const formatStock = useStockFormat();
  const { pieces, text } = useCountedText(count, article);
  const hasWholeCase = hasCases(article) && Number(pieces) >= article.piecesPerPack;
  return (
    <QuantityControl article={article} text={text} style={styles.latest} onType={onType}>
      <ArticleTile article={article} size={SCAN_TILE_SIZE} />
      <Column grow>
        <Text variant="heading" numberOfLines={2}>
          {article.name}
        </Text>
        <Text variant="caption" color="secondary" numberOfLines={2}>
          {joinDetails(
            hasWholeCase ? formatStock(pieces, article) : formatPack(article),
            t('inventory.scan.holdToType'),
          )}
        </Text>
      </Column>
      <Text variant={text.length > 4 ? 'heading' : 'display'} numeric>
        {text}
      </Text>
    </QuantityControl>
  );
}

export function EarlierArticleRow({ count, article, onType }) {
  const { text } = useCountedText(count, article);
  return (
    <>
      <Divider />
      <QuantityControl article={article} text={text} style={styles.earlier} onType={onType}>
        <Column grow>
          <Text numberOfLines={1}>{article.name}</Text>
        </Column>
        <Text variant="strong" numeric>
          {text}
        </Text>
      </QuantityControl>
    </>
  );
}

const styles = StyleSheet.create({
  latest: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  earlier: { minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
