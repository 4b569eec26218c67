import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Card } from '../../components/Card';
import { DonutChart } from '../../components/charts/DonutChart';
import { ChipChoice } from '../../components/Chip';
import { RowAmount } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { SkeletonBlock } from '../../components/States';
import { Text } from '../../components/Text';
import { sumMoney } from '../../domain/money';
import { isPositive } from '../../domain/quantity';
import { useServerData } from '../../hooks/useServerData';
import { useFormat } from '../../i18n/format';
import { selectCurrency } from '../../store/selectors';

export const DIMENSIONS = ['category', 'supplier', 'costCentre', 'article'];

const SLICE_COUNT = 4;

function BreakdownChart({ breakdown, dimension, onSelect }) {
  const { t } = useTranslation();
  const { formatMoney, formatRoundedMoney } = useFormat();
  const currency = useSelector(selectCurrency);
  const [isListOpen, setIsListOpen] = useState(false);
  const rows = breakdown.rows.map((row) => ({
    id: row.id ?? 'none',
    name: row.name ?? t('transactions.unassigned'),
    amount: row.amount,
  }));
  const remainder = sumMoney(
    [breakdown.otherAmount, ...rows.slice(SLICE_COUNT).map((row) => row.amount)],
    currency,
  );
  const buildSlice = (label, amount, onPress) => ({
    label,
    value: Number(amount),
    amount: formatRoundedMoney(amount),
    onPress,
  });
  const slices = rows
    .slice(0, SLICE_COUNT)
    .map((row) => buildSlice(row.name, row.amount, () => onSelect(row)));
  const remainderSlice = {
    ...buildSlice(t('transactions.others'), remainder, () => setIsListOpen(true)),
    isRemainder: true,
  };

  return (
    <>
      <DonutChart slices={isPositive(remainder) ? [...slices, remainderSlice] : slices} />
      {isListOpen ? (
        <OptionSheet
          title={t(`nouns.${dimension}`)}
          subtitle={
            isPositive(breakdown.otherAmount)
              ? t('transactions.notListed', { amount: formatMoney(breakdown.otherAmount) })
              : undefined
          }
          options={rows.map((row) => ({
            value: row,
            label: row.name,
            trailing: <RowAmount amount={formatMoney(row.amount)} />,
          }))}
          onSelect={onSelect}
          onClose={() => setIsListOpen(false)}
        />
      ) : null}
    </>
  );
}

/** Splits the spend that `query` selects by a dimension that it does not filter yet. */
export function BreakdownCard({ query, onSelect }) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const [chosenDimension, setChosenDimension] = useState(null);
  const dimensions = DIMENSIONS.filter((name) => !query[`${name}Id`]);
  const dimension = dimensions.includes(chosenDimension) ? chosenDimension : dimensions[0];
  const { data, error } = useServerData(dimension ? '/reports/spend-breakdown' : null, {
    ...query,
    dimension,
  });
  if (!dimension || data?.rows.length === 0) return null;

  return (
    <Card>
      <ChipChoice
        soft
        options={dimensions.map((value) => ({ value, label: t(`nouns.${value}`) }))}
        value={dimension}
        onChange={setChosenDimension}
      />
      {data ? (
        <BreakdownChart breakdown={data} dimension={dimension} onSelect={(row) => onSelect(dimension, row)} />
      ) : null}
      {!data && error ? <Text color="secondary">{formatError(error)}</Text> : null}
      {!data && !error ? <SkeletonBlock height={200} /> : null}
    </Card>
  );
}
