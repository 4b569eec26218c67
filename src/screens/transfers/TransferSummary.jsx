import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { TransferStatusTag } from './TransferStatusTag';
import { Card } from '../../components/Card';
import { InputSheet } from '../../components/forms/FormSheet';
import { Column, Row } from '../../components/Layout';
import { DetailRow } from '../../components/ListRow';
import { Meter } from '../../components/Meter';
import { Notice } from '../../components/Notice';
import { CommentThread } from '../../components/orders/CommentThread';
import { Text } from '../../components/Text';
import { Timeline } from '../../components/Timeline';
import { TRANSFER_STATUS_TONES } from '../../config/documentStatuses';
import { messageSchema } from '../../domain/inputs';
import { canDecideTransfer } from '../../domain/transfers';
import { useAction } from '../../hooks/useAction';
import { useDocument } from '../../hooks/useDocuments';
import { useFormat } from '../../i18n/format';
import { selectDocuments, selectMembership, selectRefusedChanges } from '../../store/selectors';
import { commentOnTransfer } from '../../store/transfers';
import { joinDetails } from '../../utils/text';
import { RefusalNotices } from '../settings/RefusalNotices';

const STEPS = ['requested', 'approved', 'booked'];
const EVENT_ICONS = {
  requested: 'send',
  approved: 'check',
  booked: 'swap-horizontal-bold',
  rejected: 'close',
  cancelled: 'cancel',
};

function ProgressCard({ transfer }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const hasReached = (step) => transfer.history.some((event) => event.status === step);

  return (
    <Card fill="brand">
      <Row spread wrap gap="sm">
        <Text variant="display" color="onBrand" numeric>
          {formatMoney(transfer.value)}
        </Text>
        <TransferStatusTag transfer={transfer} />
      </Row>
      <Row aria-hidden gap="xs" align="flex-start">
        {STEPS.map((step) => (
          <Column key={step} gap="xs" grow>
            <Meter
              trackColor="brandControl"
              segments={[{ share: hasReached(step) ? 1 : 0, color: 'action' }]}
            />
            <Text variant="micro" color="onBrandMuted" numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {t(`transfers.status.${step}`)}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

function NextStepNotice({ transfer, permissions }) {
  const { t } = useTranslation();
  const deciders = useSelector((state) => selectDocuments(state, 'memberships')).filter((member) =>
    canDecideTransfer(member, transfer),
  );
  const { byName, comment } = transfer.history[transfer.history.length - 1];

  if (transfer.status === 'approved') {
    const message = permissions.canBook
      ? t('transfers.bookHint')
      : t('transfers.waitingForBooking', { name: transfer.fromLocationName });
    return <Notice icon="dolly" message={message} />;
  }
  if (transfer.status !== 'requested') {
    return comment ? (
      <Notice
        tone="danger"
        icon="close-circle-outline"
        message={`${byName}: ${t('text.quoted', { text: comment })}`}
      />
    ) : null;
  }
  if (permissions.canDecide) return null;
  const names = deciders.map((member) => member.displayName).join(', ');
  return names ? (
    <Notice tone="accent" icon="clock-outline" message={t('cart.deciders', { names })} />
  ) : (
    <Notice tone="danger" icon="account-alert-outline" message={t('transfers.noDecider')} />
  );
}

function TransferThread({ transfer, canComment }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const { userId } = useSelector(selectMembership);
  const [isReplying, setIsReplying] = useState(false);
  if (transfer.comments.length === 0) return null;

  return (
    <>
      <CommentThread
        comments={transfer.comments}
        ownUserId={userId}
        onReply={canComment ? () => setIsReplying(true) : undefined}
      />
      {isReplying ? (
        <InputSheet
          title={t('orders.reply')}
          label={t('orders.message')}
          schema={messageSchema}
          inputProps={{ multiline: true }}
          submitLabel={t('actions.send')}
          onSubmit={(text) => runAction(commentOnTransfer(transfer.id, text), { haptic: 'success' })}
          onClose={() => setIsReplying(false)}
        />
      ) : null}
    </>
  );
}

/** What stands above a transfer's lines: its progress, what needs attention, and its messages. */
export function TransferSummary({ transfer, permissions }) {
  const { t } = useTranslation();
  const refusals = useSelector(selectRefusedChanges).filter(
    (change) => change.payload?.transferId === transfer.id,
  );

  return (
    <>
      <ProgressCard transfer={transfer} />
      <RefusalNotices refusals={refusals} />
      {transfer.isPending ? (
        <Notice tone="warning" icon="cloud-upload-outline" message={t('result.outcomes.draft')} />
      ) : null}
      <NextStepNotice transfer={transfer} permissions={permissions} />
      {transfer.note ? (
        <Card title={t('nouns.note')}>
          <Text>{transfer.note}</Text>
        </Card>
      ) : null}
      <TransferThread transfer={transfer} canComment={permissions.canComment} />
    </>
  );
}

/** What stands below a transfer's lines. */
export function TransferFacts({ transfer }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const costCentre = useDocument('costCentres', transfer.costCentreId);
  const entries = transfer.history.map((event) => ({
    id: event.id,
    icon: EVENT_ICONS[event.status],
    tone: TRANSFER_STATUS_TONES[event.status],
    title: t(`transfers.status.${event.status}`),
    subtitle: joinDetails(
      formatDateTime(event.at),
      event.isAutomatic ? t('transfers.withinLimit') : event.byName,
    ),
    comment: event.comment && t('text.quoted', { text: event.comment }),
  }));

  return (
    <>
      <Card title={t('nouns.details')}>
        <DetailRow label={t('transfers.from')} value={transfer.fromLocationName} />
        <DetailRow label={t('transfers.to')} value={transfer.toLocationName} />
        {costCentre ? <DetailRow label={t('nouns.costCentre')} value={costCentre.name} /> : null}
      </Card>
      <Card title={t('orders.history')}>
        <Timeline entries={entries.reverse()} />
      </Card>
    </>
  );
}
