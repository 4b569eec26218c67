import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { canDecide } from '../../domain/approval';
import { findLastEvent } from '../../domain/inbox';
import { findDecision, getOrderPermissions, isAwaitingDelivery } from '../../domain/orders';
import { useAction } from '../../hooks/useAction';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useFormat } from '../../i18n/format';
import { resendOrder } from '../../store/orders';
import { selectDocuments, selectMembership, selectRefusedChanges } from '../../store/selectors';
import { OrderInsights } from '../approvals/OrderInsights';

function PendingNotice({ order }) {
  const { t } = useTranslation();
  const membership = useSelector(selectMembership);
  const deciders = useSelector((state) => selectDocuments(state, 'memberships')).filter((member) =>
    canDecide(member, order),
  );

  if (canDecide(membership, order)) {
    return (
      <Card title={t('approvals.beforeDeciding')}>
        <OrderInsights order={order} />
      </Card>
    );
  }
  return deciders.length > 0 ? (
    <Notice
      tone="accent"
      icon="clock-outline"
      message={t('cart.deciders', { names: deciders.map((member) => member.displayName).join(', ') })}
    />
  ) : (
    <Notice tone="danger" icon="account-alert-outline" message={t('cart.noDecider')} />
  );
}

function EmailNotice({ order }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const { canResend } = getOrderPermissions(order, useSelector(selectMembership));
  const resendProps = {
    actionLabel: t('orders.resend'),
    onPress: () => runAction(resendOrder(order.id), { message: t('orders.resent') }),
  };

  if (order.emailStatus === 'failed') {
    return (
      <Notice
        tone="danger"
        icon="email-alert-outline"
        message={t('orders.emailFailed')}
        {...(canResend && resendProps)}
      />
    );
  }
  return order.emailStatus === 'noAddress' ? (
    <Notice tone="warning" icon="email-off-outline" message={t('orders.noEmailAddress')} />
  ) : null;
}

function ConfirmationNotice({ order, event: { details, comment } }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const params = { name: order.supplierName, date: formatDate(details.date) };
  const summary = details.previousDate
    ? t('inbox.movedNotice', { ...params, previousDate: formatDate(details.previousDate) })
    : t('inbox.confirmedNotice', params);
  return (
    <Notice
      tone={details.previousDate ? 'warning' : 'success'}
      icon={details.previousDate ? 'calendar-arrow-right' : 'calendar-check-outline'}
      message={comment ? `${summary} ${t('text.quoted', { text: comment })}` : summary}
    />
  );
}

/** Why nothing more is delivered, if either side closed the order. */
export function ClosureNotice({ order }) {
  const { t } = useTranslation();
  const closure = findLastEvent(order, 'closed');
  if (!closure) return null;
  const params = { name: closure.byName, text: closure.comment };
  return closure.details.isDeclined ? (
    <Notice tone="danger" icon="truck-remove-outline" message={t('inbox.declinedNotice', params)} />
  ) : (
    <Notice tone="secondary" icon="archive-outline" message={t('inbox.closedNotice', params)} />
  );
}

export function RefusalNotices({ order }) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const openScreen = useOpenScreen();
  const refusals = useSelector(selectRefusedChanges).filter((change) => change.payload?.orderId === order.id);
  return refusals.map((change) => (
    <Notice
      key={change.id}
      tone="danger"
      icon="alert-circle-outline"
      message={formatError(change.error)}
      actionLabel={t('actions.review')}
      onPress={() => openScreen('PendingChanges')}
    />
  ));
}

/** What needs attention about an order in its current state. */
export function OrderNotices({ order }) {
  const { t } = useTranslation();
  const rejection = order.status === 'rejected' && findDecision(order);
  const confirmation = isAwaitingDelivery(order) && findLastEvent(order, 'confirmed');

  return (
    <>
      <RefusalNotices order={order} />
      {order.status === 'draft' ? (
        <Notice
          tone="warning"
          icon="cloud-upload-outline"
          message={order.isCancelling ? t('orders.cancellationQueued') : t('result.outcomes.draft')}
        />
      ) : null}
      {order.status === 'pending' ? <PendingNotice order={order} /> : null}
      {rejection ? (
        <Notice
          tone="danger"
          icon="close-circle-outline"
          message={`${rejection.byName}: ${t('text.quoted', { text: rejection.comment })}`}
        />
      ) : null}
      {confirmation ? <ConfirmationNotice order={order} event={confirmation} /> : null}
      {isAwaitingDelivery(order) && !confirmation ? <EmailNotice order={order} /> : null}
      <ClosureNotice order={order} />
    </>
  );
}
