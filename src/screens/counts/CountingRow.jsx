import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { listCurrentSubtotals, sumSubtotals } from '../../domain/counts';
import { buildLevelId } from '../../domain/stockLevels';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useStockFormat } from '../../hooks/useStockFormat';
import { useFormat } from '../../i18n/format';
import { selectTally } from '../../store/countEntries';
import { selectDocument } from '../../store/selectors';
import { radii, spacing, useTheme } from '../../theme';
import { ArticleTile } from '../catalogue/ArticleTile';

/** Returns the line's `tally`, and its `counted` and `expected` pieces. `counted` is null if it is uncounted. */
export function useCountLine(count, articleId) {
  const levelId = buildLevelId(articleId, count.locationId);
  const tally = useSelector((state) => selectTally(state, count, articleId));
  const levelQuantity = useSelector((state) => selectDocument(state, 'stockLevels', levelId)?.quantity);
  return {
    tally,
    counted: tally ? sumSubtotals(tally.subtotals) : null,
    expected: tally?.expected ?? levelQuantity ?? '0',
  };
}

function QuantityPill({ text, tone }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: colors[`${tone}Soft`] }]}>
      {tone === 'success' ? <Icon name="check" size={15} color={tone} /> : null}
      <Text variant="captionStrong" color={tone} numeric align="center" style={styles.pillText}>
        {text}
      </Text>
    </View>
  );
}

/** Subscribes to its own tally. `memo` keeps the list from rendering it again when another line changes. */
export const CountingRow = memo(function CountingRow({ count, article, showsExpected, onPress }) {
  const { t } = useTranslation();
  const { formatPack } = useFormat();
  const formatStock = useStockFormat();
  const isNarrow = useIsNarrow();
  const { tally, counted, expected } = useCountLine(count, article.id);
  const isFromEarlierRound = tally && listCurrentSubtotals(tally.subtotals)[0].round < count.round;
  const pill = tally
    ? { text: formatStock(counted, article), tone: isFromEarlierRound ? 'secondary' : 'success' }
    : { text: onPress ? t('inventory.count') : t('inventory.filters.uncounted'), tone: 'primary' };

  return (
    <ListRow
      leading={isNarrow ? null : <ArticleTile article={article} />}
      title={article.name}
      subtitle={
        showsExpected
          ? `${formatPack(article)}\n${t('inventory.expected', { quantity: formatStock(expected, article) })}`
          : formatPack(article)
      }
      trailing={<QuantityPill {...pill} />}
      onPress={onPress && (() => onPress(article))}
    />
  );
});

const styles = StyleSheet.create({
  pill: {
    minWidth: 68,
    maxWidth: '52%',
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm + 2,
    borderRadius: radii.control - 2,
  },
  pillText: { flexShrink: 1 },
});
