import { createSelector } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useTransferDecision } from './useTransferDecision';
import { ApprovalCard } from '../../components/approvals/ApprovalCard';
import { DecisionButtons } from '../../components/approvals/DecisionButtons';
import { IconTile } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { listShortArticleIds, seesLocation } from '../../domain/stock';
import { findTransferDecision, getTransferTitle } from '../../domain/transfers';
import { useDocument } from '../../hooks/useDocuments';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useFormat } from '../../i18n/format';
import { selectDocumentGetter, selectMembership, selectNow } from '../../store/selectors';
import { selectTransfers, selectTransfersToDecide } from '../../store/transfers';
import { joinDetails } from '../../utils/text';

function AvailabilityTag({ transfer }) {
  const { t } = useTranslation();
  const getDocument = useSelector(selectDocumentGetter);
  if (!seesLocation(useSelector(selectMembership), transfer.fromLocationId)) return null;
  const count = listShortArticleIds(transfer.lines, transfer.fromLocationId, getDocument).length;
  return count > 0 ? (
    <Tag tone="danger" icon="alert-outline" label={t('transfers.shortArticles', { count })} />
  ) : (
    <Tag tone="success" icon="check" label={t('transfers.allInStock')} />
  );
}

function TransferApprovalCard({ document: transfer }) {
  const { t } = useTranslation();
  const { formatMoney, formatDuration } = useFormat();
  const openScreen = useOpenScreen();
  const decisionProps = useTransferDecision(transfer);
  const costCentre = useDocument('costCentres', transfer.costCentreId);
  const duration = formatDuration(transfer.createdAt, useSelector(selectNow));
  const lastComment = transfer.comments[transfer.comments.length - 1];
  const commentKey =
    lastComment?.byUserId === transfer.requesterId ? 'approvals.answered' : 'approvals.askedQuestion';
  const openTransfer = () => openScreen('Transfer', { transferId: transfer.id });

  return (
    <ApprovalCard
      leading={<IconTile icon="swap-horizontal-bold" tone="info" />}
      title={getTransferTitle(transfer)}
      subtitle={joinDetails(
        transfer.requesterName,
        costCentre?.name,
        t('counts.articles', { count: transfer.lines.length }),
      )}
      amount={formatMoney(transfer.value)}
      onOpen={openTransfer}
    >
      <Row wrap gap="xs">
        <AvailabilityTag transfer={transfer} />
        <Tag tone="secondary" icon="clock-outline" label={t('approvals.waitingFor', { duration })} />
      </Row>
      <Text variant="caption" color="secondary" numberOfLines={2}>
        {transfer.note
          ? t('text.quoted', { text: transfer.note })
          : joinDetails(...transfer.lines.map((line) => line.name))}
      </Text>
      {lastComment ? (
        <Notice
          icon="comment-text-outline"
          message={t(commentKey, { text: lastComment.text })}
          onPress={openTransfer}
        />
      ) : null}
      <DecisionButtons compact {...decisionProps} />
    </ApprovalCard>
  );
}

/** @type {import('../approvals/approvalTypes').ApprovalType} */
export const transferApprovalType = {
  entity: 'transfer',
  Card: TransferApprovalCard,
  selectWaiting: selectTransfersToDecide,
  selectDecisions: createSelector([selectTransfers], (transfers) =>
    transfers.filter(findTransferDecision).map((transfer) => {
      const { status, byName, at } = findTransferDecision(transfer);
      return {
        id: transfer.id,
        title: getTransferTitle(transfer),
        number: transfer.number,
        amount: transfer.value,
        isApproved: status === 'approved',
        byName,
        at,
      };
    }),
  ),
};
