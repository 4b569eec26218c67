import { useTranslation } from 'react-i18next';

import { calculateBudgetUse } from '../../domain/approval';
import { useFormat } from '../../i18n/format';
import { Column, Row } from '../Layout';
import { Meter } from '../Meter';
import { Text } from '../Text';

/** How much of a cost centre's `budget` row is used before and after spending `net` in the month of `date`. */
export function BudgetMeter({ budget, net, date }) {
  const { t } = useTranslation();
  const { formatPercent, formatPattern, formatRoundedMoney } = useFormat();
  const { shareBefore, shareAfter, remaining } = calculateBudgetUse(budget, net);
  const isOver = shareAfter > 1;

  return (
    <Column gap="xs">
      <Row spread>
        <Column grow>
          <Text variant="caption" color="secondary">
            {t('approvals.budget', { month: formatPattern(date, 'LLLL') })}
          </Text>
        </Column>
        <Text variant="captionStrong" color={isOver ? 'danger' : 'secondary'} numeric>
          {`${formatPercent(shareBefore)} → ${formatPercent(shareAfter)}`}
        </Text>
      </Row>
      <Meter
        segments={[
          { share: shareBefore, color: 'primary' },
          { share: shareAfter - shareBefore, color: isOver ? 'danger' : 'action' },
        ]}
      />
      {isOver ? (
        <Text variant="captionStrong" color="danger">
          {t('approvals.overBudget', { amount: formatRoundedMoney(-remaining) })}
        </Text>
      ) : null}
    </Column>
  );
}
