import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { DecisionButtons } from '../../components/approvals/DecisionButtons';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useFeedback } from '../../components/Feedback';
import { Row } from '../../components/Layout';
import { canDecide } from '../../domain/approval';
import { getOrderPermissions, isAwaitingDelivery } from '../../domain/orders';
import { canReceive } from '../../domain/receiptRules';
import { useAction } from '../../hooks/useAction';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useOrderDecision } from '../../hooks/useOrderDecision';
import { useReorder } from '../../hooks/useReorder';
import { cancelOrder } from '../../store/orders';
import { selectMembership } from '../../store/selectors';

function DecideButtons({ order }) {
  return <DecisionButtons {...useOrderDecision(order)} />;
}

function CancelButton({ order }) {
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const navigation = useNavigation();
  const runAction = useAction();
  const [isConfirming, setIsConfirming] = useState(false);

  async function cancel() {
    const result = await runAction(cancelOrder(order.id), { haptic: 'success' });
    if (!result) return;
    const isWithdrawn = result.value;
    showMessage({ text: isWithdrawn ? t('orders.withdrawn') : t('orders.cancellationQueued') });
    if (isWithdrawn) navigation.goBack();
  }

  return (
    <>
      <Button variant="outline" label={t('orders.cancel')} onPress={() => setIsConfirming(true)} />
      {isConfirming ? (
        <ConfirmSheet
          title={t('orders.cancelTitle')}
          message={t('orders.cancelMessage')}
          confirmLabel={t('orders.cancel')}
          onConfirm={cancel}
          onClose={() => setIsConfirming(false)}
        />
      ) : null}
    </>
  );
}

function ReorderButton({ order, isSecondary = false }) {
  const { t } = useTranslation();
  const reorder = useReorder();
  return (
    <Button
      {...(isSecondary ? { variant: 'outline', grow: true } : { icon: 'repeat' })}
      label={order.sentAt ? t('orders.reorder') : t('orders.copyToCart')}
      onPress={() => reorder(order)}
    />
  );
}

function ReceiveButtons({ order, canReorder }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  return (
    <Row gap="sm" wrap>
      {canReorder ? <ReorderButton order={order} isSecondary /> : null}
      <Button
        grow
        label={t('receipts.receive')}
        onPress={() => openScreen('ReceiveGoods', { orderId: order.id })}
      />
    </Row>
  );
}

/** The member's main action on `order`, or null if there is none. */
export function useOrderFooter(order) {
  const membership = useSelector(selectMembership);
  const { canCancel, canReorder } = getOrderPermissions(order, membership);

  if (order.status === 'pending' && canDecide(membership, order)) return <DecideButtons order={order} />;
  if (canCancel && !order.isCancelling) return <CancelButton order={order} />;
  if (isAwaitingDelivery(order) && canReceive(membership, order)) {
    return <ReceiveButtons order={order} canReorder={canReorder} />;
  }
  return canReorder ? <ReorderButton order={order} /> : null;
}
