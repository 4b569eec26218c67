import { useSelector } from 'react-redux';

import { isAwaitingDelivery } from '../../domain/orders';
import { canReceive } from '../../domain/receiptRules';
import { useAction } from '../../hooks/useAction';
import { setDraftFields } from '../../store/receipts';
import { selectMembership } from '../../store/selectors';

/**
 * Returns `openDelivery({ order, deliveryNoteNo })`, which calls `navigate` with the order's receipt form, or
 * with the order itself if it is closed or the member may not receive.
 */
export function useOpenDelivery(navigate) {
  const runAction = useAction();
  const membership = useSelector(selectMembership);

  return function openDelivery({ order, deliveryNoteNo }) {
    const opensForm = canReceive(membership, order) && isAwaitingDelivery(order);
    if (opensForm && deliveryNoteNo) runAction(setDraftFields(order.id, { deliveryNoteNo }));
    navigate(opensForm ? 'ReceiveGoods' : 'Order', { orderId: order.id });
  };
}
