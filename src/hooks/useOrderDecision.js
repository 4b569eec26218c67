import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useAction } from './useAction';
import { useFormat } from '../i18n/format';
import { approveOrders, commentOnOrder, rejectOrder } from '../store/orders';
import { selectIsOffline } from '../store/selectors';
import { joinDetails } from '../utils/text';

/** The props of `DecisionButtons` for `order`. */
export function useOrderDecision(order) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const runAction = useAction();
  const isOffline = useSelector(selectIsOffline);
  const approvedMessage = isOffline ? t('approvals.approvedOffline') : t('approvals.approved', { count: 1 });

  return {
    subject: joinDetails(order.supplierName, formatMoney(order.total)),
    onApprove: () => runAction(approveOrders([order.id]), { message: approvedMessage }),
    onReject: (reason) => runAction(rejectOrder(order.id, reason), { message: t('approvals.rejected') }),
    onAsk: (text) => runAction(commentOnOrder(order.id, text), { message: t('approvals.asked') }),
  };
}
