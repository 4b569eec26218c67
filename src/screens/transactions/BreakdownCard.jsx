import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Card } from '../../components/Card';
import { BreakdownChart } from '../../components/charts/BreakdownChart';
import { ChipChoice } from '../../components/Chip';
import { SkeletonBlock } from '../../components/States';
import { Text } from '../../components/Text';
import { useServerData } from '../../hooks/useServerData';
import { useFormat } from '../../i18n/format';
import { selectCurrency } from '../../store/selectors';

export const DIMENSIONS = ['category', 'supplier', 'costCentre', 'article'];

/** Splits the spend that `query` selects by a dimension that it does not filter yet. */
export function BreakdownCard({ query, onSelect }) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const currency = useSelector(selectCurrency);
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
        <BreakdownChart
          title={t(`nouns.${dimension}`)}
          currency={currency}
          unlistedAmount={data.otherAmount}
          rows={data.rows.map((row) => ({
            id: row.id ?? 'none',
            name: row.name ?? t('transactions.unassigned'),
            amount: row.amount,
          }))}
          onSelect={(row) => onSelect(dimension, row)}
        />
      ) : null}
      {!data && error ? <Text color="secondary">{formatError(error)}</Text> : null}
      {!data && !error ? <SkeletonBlock height={200} /> : null}
    </Card>
  );
}
