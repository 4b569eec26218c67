import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { NewListSheet } from './NewListSheet';
import { IconButton } from '../../components/Button';
import { InputSheet } from '../../components/forms/FormSheet';
import { ActionSheet } from '../../components/OptionSheet';
import { reasonSchema } from '../../domain/inputs';
import { getOrderPermissions } from '../../domain/orders';
import { useAction } from '../../hooks/useAction';
import { closeOrder, resendOrder } from '../../store/orders';
import { selectMembership } from '../../store/selectors';
import { shareServerPdf } from '../../store/sharing';

export function ShareOrderButton({ order }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const title = t('orders.title', { number: order.number });
  return (
    <IconButton
      icon="export-variant"
      label={t('orders.sharePdf')}
      onPress={() => runAction(shareServerPdf(`/orders/${order.id}/pdf`, title))}
    />
  );
}

export function OrderHeaderActions({ order }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const { canClose, canResend, canReorder } = getOrderPermissions(order, useSelector(selectMembership));
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const title = t('orders.title', { number: order.number });

  const actions = [
    canReorder &&
      order.lines.some((line) => line.articleId) && {
        icon: 'playlist-plus',
        label: t('cart.saveAsList'),
        onPress: () => setOpenSheet('newList'),
      },
    canResend && {
      icon: 'email-sync-outline',
      label: t('orders.resendEmail'),
      onPress: () => runAction(resendOrder(order.id), { message: t('orders.resent') }),
    },
    canClose && {
      icon: 'archive-arrow-down-outline',
      label: t('orders.close'),
      isDestructive: true,
      onPress: () => setOpenSheet('close'),
    },
  ];

  return (
    <>
      {order.sentAt ? <ShareOrderButton order={order} /> : null}
      {actions.some(Boolean) ? (
        <IconButton icon="dots-horizontal" label={t('actions.more')} onPress={() => setOpenSheet('menu')} />
      ) : null}
      {openSheet === 'menu' ? <ActionSheet title={title} actions={actions} onClose={closeSheet} /> : null}
      {openSheet === 'newList' ? <NewListSheet lines={order.lines} onClose={closeSheet} /> : null}
      {openSheet === 'close' ? (
        <InputSheet
          title={t('orders.close')}
          subtitle={t('orders.closeMessage')}
          label={t('forms.reason')}
          schema={reasonSchema}
          inputProps={{ multiline: true }}
          submitLabel={t('orders.close')}
          submitVariant="danger"
          onSubmit={(reason) => runAction(closeOrder(order.id, reason), { message: t('orders.closed') })}
          onClose={closeSheet}
        />
      ) : null}
    </>
  );
}
