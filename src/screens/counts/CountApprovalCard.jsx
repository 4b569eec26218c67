import { createSelector } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { RecountButton } from './RecountButton';
import { getVarianceTone, useSignedMoneyFormat } from './useCount';
import { ApprovalCard } from '../../components/approvals/ApprovalCard';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Tag } from '../../components/Tag';
import { calculateVarianceValue, listVarianceLines } from '../../domain/counts';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useFormat } from '../../i18n/format';
import { selectCountLines, selectCounts, selectCountsToSign, selectCountSummary } from '../../store/counts';
import { selectCurrency, selectNow } from '../../store/selectors';
import { joinDetails } from '../../utils/text';

function CountApprovalCard({ document: { count } }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const formatSignedMoney = useSignedMoneyFormat();
  const openScreen = useOpenScreen();
  const now = useSelector(selectNow);
  const summary = useSelector((state) => selectCountSummary(state, count));
  const [largest] = listVarianceLines(useSelector((state) => selectCountLines(state, count)));
  const isComplete = summary.countedLineCount === summary.lineCount;

  return (
    <ApprovalCard
      leading={<IconTile icon="clipboard-list-outline" tone="warning" />}
      title={count.locationName}
      subtitle={joinDetails(t('inventory.singular'), count.submittedByName)}
      amount={formatSignedMoney(summary.varianceValue)}
      onOpen={() => openScreen('Count', { countId: count.id })}
    >
      <Row wrap gap="xs">
        <Tag
          tone="secondary"
          icon="clock-outline"
          label={t('approvals.waitingFor', { duration: formatDuration(count.submittedAt, now) })}
        />
        <Tag tone={isComplete ? 'success' : 'warning'} label={t('inventory.progress', summary)} />
        {largest ? (
          <Tag
            tone={getVarianceTone(largest.variance)}
            label={`${largest.article.name} ${formatSignedMoney(largest.varianceValue)}`}
          />
        ) : null}
      </Row>
      <Row gap="sm" wrap>
        <RecountButton compact count={count} />
        <Button
          grow
          compact
          icon="signature-freehand"
          label={t('inventory.signOff.open')}
          accessibilityLabel={`${t('inventory.signOff.open')}: ${count.locationName}`}
          onPress={() => openScreen('SignOff', { countId: count.id })}
        />
      </Row>
    </ApprovalCard>
  );
}

/** @type {import('../approvals/approvalTypes').ApprovalType} */
export const countApprovalType = {
  entity: 'inventoryCount',
  Card: CountApprovalCard,
  // A count waits from its submission, not from its start.
  selectWaiting: createSelector([selectCountsToSign], (counts) =>
    counts.map((count) => ({ id: count.id, createdAt: count.submittedAt, count })),
  ),
  selectDecisions: createSelector([selectCounts, selectCurrency], (counts, currency) =>
    counts
      .filter((count) => count.status === 'approved')
      .map((count) => ({
        id: count.id,
        title: count.locationName,
        number: count.number,
        amount: calculateVarianceValue(count, currency),
        isApproved: true,
        byName: count.signedByName,
        at: count.signedAt,
      })),
  ),
};
