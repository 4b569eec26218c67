import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { InputSheet } from '../../components/forms/FormSheet';
import { CommentThread } from '../../components/orders/CommentThread';
import { messageSchema } from '../../domain/inputs';
import { getOrderPermissions } from '../../domain/orders';
import { useAction } from '../../hooks/useAction';
import { commentOnOrder } from '../../store/orders';
import { selectMembership } from '../../store/selectors';

export function OrderThread({ order }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const membership = useSelector(selectMembership);
  const [isReplying, setIsReplying] = useState(false);
  if (order.comments.length === 0) return null;

  const { canComment } = getOrderPermissions(order, membership);
  return (
    <>
      <CommentThread
        comments={order.comments}
        ownUserId={membership.userId}
        onReply={canComment ? () => setIsReplying(true) : undefined}
      />
      {isReplying ? (
        <InputSheet
          title={t('orders.reply')}
          subtitle={t('orders.threadIsInternal')}
          label={t('orders.message')}
          schema={messageSchema}
          inputProps={{ multiline: true }}
          submitLabel={t('actions.send')}
          onSubmit={(text) => runAction(commentOnOrder(order.id, text), { haptic: 'success' })}
          onClose={() => setIsReplying(false)}
        />
      ) : null}
    </>
  );
}
