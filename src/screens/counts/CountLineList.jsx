import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getVarianceTone, useCountPermissions, useSignedMoneyFormat } from './useCount';
import { CardList } from '../../components/CardList';
import { ChipChoice } from '../../components/Chip';
import { ListRow, RowAmount } from '../../components/ListRow';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { listVarianceLines } from '../../domain/counts';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useStockChangeFormat, useStockFormat } from '../../hooks/useStockFormat';
import { useFormat } from '../../i18n/format';
import { selectCountLines } from '../../store/counts';
import { ArticleTile } from '../catalogue/ArticleTile';

function LineResult({ line, showsExpected }) {
  const { t } = useTranslation();
  const formatStock = useStockFormat();
  const formatStockChange = useStockChangeFormat();
  const formatSignedMoney = useSignedMoneyFormat();
  const { article, counted, variance, varianceValue } = line;
  if (counted === null) return <Tag tone="warning" label={t('inventory.filters.uncounted')} />;
  if (!showsExpected || variance === '0') return <RowAmount amount={formatStock(counted, article)} />;
  return (
    <RowAmount amount={formatSignedMoney(varianceValue)}>
      <Tag tone={getVarianceTone(variance)} label={formatStockChange(variance, article)} />
    </RowAmount>
  );
}

/** A `CountLine` with its variance, or else its counted quantity. */
export function CountLineRow({ line, showsExpected, onPress }) {
  const { t } = useTranslation();
  const { formatPack } = useFormat();
  const formatStock = useStockFormat();
  const isNarrow = useIsNarrow();
  const { article, counted, expected, variance } = line;
  const details = [
    showsExpected &&
      variance !== '0' &&
      t('inventory.expected', { quantity: formatStock(expected, article) }),
    showsExpected &&
      variance !== '0' &&
      counted !== null &&
      t('inventory.counted', { quantity: formatStock(counted, article) }),
  ].filter(Boolean);
  return (
    <ListRow
      leading={isNarrow ? null : <ArticleTile article={article} />}
      title={article.name}
      subtitle={[formatPack(article), ...details].join('\n')}
      trailing={<LineResult line={line} showsExpected={showsExpected} />}
      onPress={onPress}
    />
  );
}

/**
 * A count's lines under `header`, by the first of `filterOrder` that has any until the user picks another.
 * `renderUncountedAction(lines)` goes above the uncounted lines.
 */
export function CountLineList({ count, filterOrder, header, renderUncountedAction, onPressLine }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const refresh = usePullToRefresh();
  const { showsExpected } = useCountPermissions(count);
  const lines = useSelector((state) => selectCountLines(state, count));
  const [chosenFilter, setChosenFilter] = useState(null);
  const linesByFilter = {
    all: lines,
    uncounted: lines.filter((line) => line.counted === null),
    variances: showsExpected ? listVarianceLines(lines) : [],
  };
  const filters = filterOrder.filter((name) => linesByFilter[name].length > 0);
  const filter = filters.includes(chosenFilter) ? chosenFilter : filters[0];
  const options = filters.map((value) => ({
    value,
    label: `${t(`inventory.filters.${value}`)} ${formatNumber(linesByFilter[value].length)}`,
  }));

  return (
    <CardList
      items={linesByFilter[filter] ?? lines}
      header={
        <>
          {header}
          {options.length > 1 ? (
            <ChipChoice options={options} value={filter} onChange={setChosenFilter} />
          ) : null}
          {filter === 'uncounted' ? (
            <>
              <Text variant="caption" color="secondary">
                {t('inventory.uncountedHint')}
              </Text>
              {renderUncountedAction?.(linesByFilter.uncounted)}
            </>
          ) : null}
        </>
      }
      renderItem={(line) => (
        <CountLineRow
          line={line}
          showsExpected={showsExpected}
          onPress={onPressLine && (() => onPressLine(line))}
        />
      )}
      refresh={refresh}
    />
  );
}
