import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DonutChart } from './DonutChart';
import { sumMoney } from '../../domain/money';
import { isPositive } from '../../domain/quantity';
import { useFormat } from '../../i18n/format';
import { RowAmount } from '../ListRow';
import { OptionSheet } from '../OptionSheet';

const SLICE_COUNT = 4;

/**
 * Draws the first of `rows`, which are `{ id, name, amount }` by descending amount, as slices. The remainder's
 * slice lists them all. `unlistedAmount` is the sum of what `rows` omit.
 */
export function BreakdownChart({ title, rows, unlistedAmount = '0', currency, onSelect }) {
  const { t } = useTranslation();
  const { formatMoney, formatRoundedMoney } = useFormat();
  const [isListOpen, setIsListOpen] = useState(false);
  const remainder = sumMoney([unlistedAmount, ...rows.slice(SLICE_COUNT).map((row) => row.amount)], currency);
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
  const hasRemainder = rows.length > SLICE_COUNT || isPositive(unlistedAmount);

  return (
    <>
      <DonutChart slices={hasRemainder ? [...slices, remainderSlice] : slices} />
      {isListOpen ? (
        <OptionSheet
          title={title}
          subtitle={
            isPositive(unlistedAmount)
              ? t('transactions.notListed', { amount: formatMoney(unlistedAmount) })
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
