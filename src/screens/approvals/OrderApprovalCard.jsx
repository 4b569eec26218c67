import { createSelector } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';

import { OrderInsights } from './OrderInsights';
import { ApprovalCard } from '../../components/approvals/ApprovalCard';
import { DecisionButtons } from '../../components/approvals/DecisionButtons';
import { Notice } from '../../components/Notice';
import { findDecision } from '../../domain/orders';
import { useDocument } from '../../hooks/useDocuments';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useOrderDecision } from '../../hooks/useOrderDecision';
import { useFormat } from '../../i18n/format';
import { selectDecidedOrders, selectOrdersToDecide } from '../../store/orders';
import { joinDetails } from '../../utils/text';
import { OrderTile } from '../orders/OrderRow';

function OrderApprovalCard({ document: order }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const openScreen = useOpenScreen();
  const decisionProps = useOrderDecision(order);
  const costCentre = useDocument('costCentres', order.costCentreId);
  const lastComment = order.comments[order.comments.length - 1];
  const commentKey =
    lastComment?.byUserId === order.requesterId ? 'approvals.answered' : 'approvals.askedQuestion';
  const openOrder = () => openScreen('Order', { orderId: order.id });

  return (
    <ApprovalCard
      leading={<OrderTile order={order} />}
      title={order.supplierName}
      subtitle={joinDetails(order.requesterName, costCentre?.name)}
      amount={formatMoney(order.total)}
      onOpen={openOrder}
    >
      <OrderInsights order={order} />
      {lastComment ? (
        <Notice
          icon="comment-text-outline"
          message={t(commentKey, { text: lastComment.text })}
          onPress={openOrder}
        />
      ) : null}
      <DecisionButtons compact {...decisionProps} />
    </ApprovalCard>
  );
}

/** @type {import('./approvalTypes').ApprovalType} */
export const orderApprovalType = {
  entity: 'order',
  Card: OrderApprovalCard,
  selectWaiting: selectOrdersToDecide,
  selectDecisions: createSelector([selectDecidedOrders], (orders) =>
    orders.map((order) => {
      const { kind, byName, at } = findDecision(order);
      return {
        id: order.id,
        title: order.supplierName,
        number: order.number,
        amount: order.total,
        isApproved: kind === 'approved',
        byName,
        at,
      };
    }),
  ),
};
