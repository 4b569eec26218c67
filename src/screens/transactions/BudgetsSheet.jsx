import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '../../components/Layout';
import { Meter } from '../../components/Meter';
import { Sheet } from '../../components/Sheet';
import { PendingResult, StaleNotice } from '../../components/States';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { calculateBudgetUse } from '../../domain/approval';
import { isPositive } from '../../domain/quantity';
import { useFormat } from '../../i18n/format';
import { spacing } from '../../theme';

function BudgetRow({ row, onPress }) {
  const { t } = useTranslation();
  const { formatRoundedMoney, formatPercent } = useFormat();
  const use = isPositive(row.budget ?? 0) ? calculateBudgetUse(row, 0) : null;
  const isOver = use?.shareAfter > 1;
  const amounts = { spend: formatRoundedMoney(row.spend), budget: formatRoundedMoney(row.budget) };

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row spread>
        <Column grow>
          <Text variant="label">{row.name}</Text>
        </Column>
        <Text variant="strong" color={isOver ? 'danger' : 'text'} numeric>
          {use ? formatPercent(use.shareAfter) : ''}
        </Text>
      </Row>
      {use ? <Meter segments={[{ share: use.shareAfter, color: isOver ? 'danger' : 'primary' }]} /> : null}
      <Text variant="caption" color="secondary">
        {use ? t('budgets.used', amounts) : t('budgets.none', amounts)}
      </Text>
    </Touchable>
  );
}

/** Budget against actual for each cost centre. `budgets` is the `useServerData` result of the report. */
export function BudgetsSheet({ budgets, subtitle, onSelect, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('budgets.title')} subtitle={subtitle} onClose={onClose}>
      <StaleNotice result={budgets} />
      {budgets.data?.map((row) => (
        <BudgetRow
          key={row.costCentreId}
          row={row}
          onPress={() => {
            onClose();
            onSelect({ id: row.costCentreId, name: row.name });
          }}
        />
      )) ?? <PendingResult result={budgets} rowCount={3} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.xs },
});
