import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getChangeLook, getChangeSubject, getChangeText, REOPEN_ACTIONS } from './changeDescriptions';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Header } from '../../components/Header';
import { IconTile } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useFormat } from '../../i18n/format';
import {
  selectDocumentGetter,
  selectRefusedChanges,
  selectUnsentChanges,
  selectWaitingChanges,
} from '../../store/selectors';
import { discardChange, retryChange } from '../../store/sync/queueThunks';
import { joinDetails } from '../../utils/text';

const DECISION_TEXT_KEYS = { approve: 'approvals.approve', reject: 'approvals.reject' };

function RefusalActions({ change }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const runAction = useAction();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const reopenAction = REOPEN_ACTIONS[change.entity];

  async function reopen() {
    if (await runAction(reopenAction.thunk(change))) openScreen(...reopenAction.route(change));
  }

  return (
    <Row gap="sm" wrap>
      <Button
        grow
        compact
        variant="outline"
        label={t('actions.discard')}
        onPress={() => setIsDiscarding(true)}
      />
      <Button
        grow
        compact
        variant="outline"
        label={t('actions.retry')}
        onPress={() => runAction(retryChange(change.id))}
      />
      {reopenAction ? <Button grow compact label={t('actions.edit')} onPress={reopen} /> : null}
      {isDiscarding ? (
        <ConfirmSheet
          title={t('sync.discardTitle')}
          message={t('sync.discardMessage')}
          confirmLabel={t('actions.discard')}
          onConfirm={() => runAction(discardChange(change.id))}
          onClose={() => setIsDiscarding(false)}
        />
      ) : null}
    </Row>
  );
}

function ChangeCard({ change }) {
  const { t } = useTranslation();
  const { formatDateTime, formatError } = useFormat();
  const getDocument = useSelector(selectDocumentGetter);
  const isWaiting = useSelector(selectWaitingChanges).has(change);
  const { icon, tone } = getChangeLook(change);
  const decisionKey = DECISION_TEXT_KEYS[change.payload?.decision];
  const text = getChangeText(change);

  return (
    <Card>
      <Row>
        <IconTile icon={icon} tone={tone} />
        <Column grow>
          <Text variant="label">{t(`changes.${change.entity}.${change.op}`)}</Text>
          <Text variant="caption" color="secondary">
            {joinDetails(
              decisionKey && t(decisionKey),
              getChangeSubject(change, getDocument),
              formatDateTime(change.createdAt),
            )}
          </Text>
        </Column>
      </Row>
      {text ? (
        <Text variant="caption" selectable>
          {t('text.quoted', { text })}
        </Text>
      ) : null}
      {change.state === 'refused' ? (
        <>
          <Notice tone="danger" icon="alert-circle-outline" message={formatError(change.error)} />
          <RefusalActions key={change.id} change={change} />
        </>
      ) : null}
      {isWaiting ? <Notice tone="warning" icon="timer-sand" message={t('sync.waitsForRefused')} /> : null}
    </Card>
  );
}

export function PendingChangesScreen() {
  const { t } = useTranslation();
  const refresh = usePullToRefresh();
  const sections = [
    { title: t('sync.refused'), items: useSelector(selectRefusedChanges) },
    { title: t('sync.waitingToSend'), items: useSelector(selectUnsentChanges) },
  ];

  return (
    <Screen header={<Header title={t('sync.pendingChanges')} />}>
      <CardList
        separate
        sections={sections}
        renderItem={(change) => <ChangeCard change={change} />}
        empty={
          <EmptyState
            icon="cloud-check-outline"
            tone="success"
            title={t('sync.emptyTitle')}
            message={t('sync.emptyMessage')}
          />
        }
        refresh={refresh}
      />
    </Screen>
  );
}
