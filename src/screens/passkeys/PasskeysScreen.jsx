import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button, IconButton } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useFeedback } from '../../components/Feedback';
import { Header } from '../../components/Header';
import { IconTile } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen, ScrollBody } from '../../components/Screen';
import { EmptyState, PendingResult } from '../../components/States';
import { Tag } from '../../components/Tag';
import { useServices } from '../../config/services';
import { useAction } from '../../hooks/useAction';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useServerData } from '../../hooks/useServerData';
import { useFormat } from '../../i18n/format';
import { selectIsOffline } from '../../store/selectors';
import { addPasskey, PASSKEYS_PATH, removePasskey } from '../../store/session/passkeyThunks';
import { selectProfile } from '../../store/session/sessionSlice';

function PasskeyRow({ passkey, isOffline, onRemove }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { name, createdAt, lastUsedAt, isBackedUp } = passkey;
  const usage = lastUsedAt
    ? t('passkeys.lastUsed', { time: formatDateTime(lastUsedAt) })
    : t('passkeys.neverUsed');

  return (
    <ListRow
      leading={<IconTile icon="key-outline" />}
      title={name}
      subtitle={`${t('passkeys.addedAt', { time: formatDateTime(createdAt) })}\n${usage}`}
      control={
        <IconButton
          variant="plain"
          icon="trash-can-outline"
          label={t('passkeys.removeNamed', { name })}
          disabled={isOffline}
          onPress={onRemove}
        />
      }
    >
      {isBackedUp ? (
        <Row>
          <Tag tone="success" icon="cloud-check-outline" label={t('passkeys.backedUp')} />
        </Row>
      ) : null}
    </ListRow>
  );
}

export function PasskeysScreen() {
  const { t } = useTranslation();
  const runAction = useAction();
  const { showMessage } = useFeedback();
  const { haptics, passkeys } = useServices();
  const { user } = useSelector(selectProfile);
  const isOffline = useSelector(selectIsOffline);
  const list = useServerData(PASSKEYS_PATH);
  const refresh = usePullToRefresh(list);
  const [passkeyToRemove, setPasskeyToRemove] = useState(null);

  async function add() {
    const result = await runAction(addPasskey(t('passkeys.defaultName')));
    if (!result.value) return;
    haptics.play('success');
    showMessage({ text: t('passkeys.added') });
    await list.refetch();
  }

  async function remove(passkey) {
    await runAction(removePasskey(passkey.id), { message: t('passkeys.removed') });
    await list.refetch();
  }

  const footer = passkeys.isSupported() ? (
    <>
      {isOffline && list.data ? (
        <Notice tone="warning" icon="cloud-off-outline" message={t('errors.offline')} />
      ) : null}
      <Button icon="key-plus" label={t('passkeys.add')} disabled={isOffline} onPress={add} />
    </>
  ) : (
    <Notice message={t('passkeys.unsupported')} />
  );

  return (
    <Screen header={<Header title={t('passkeys.title')} subtitle={user.email} />} footer={footer}>
      <ScrollBody refresh={refresh}>
        {list.data ? null : <PendingResult result={list} rowCount={2} />}
        {list.data?.length === 0 ? (
          <EmptyState
            icon="fingerprint"
            title={t('passkeys.emptyTitle')}
            message={t('passkeys.emptyMessage')}
          />
        ) : null}
        {list.data?.length > 0 ? (
          <RowCard title={t('passkeys.listTitle')}>
            {list.data.map((passkey) => (
              <PasskeyRow
                key={passkey.id}
                passkey={passkey}
                isOffline={isOffline}
                onRemove={() => setPasskeyToRemove(passkey)}
              />
            ))}
          </RowCard>
        ) : null}
        {list.data ? <Notice icon="account-multiple-outline" message={t('passkeys.sharedPhone')} /> : null}
      </ScrollBody>
      {passkeyToRemove ? (
        <ConfirmSheet
          title={t('passkeys.removeTitle')}
          message={t('passkeys.removeMessage', { name: passkeyToRemove.name })}
          confirmLabel={t('passkeys.remove')}
          onConfirm={() => remove(passkeyToRemove)}
          onClose={() => setPasskeyToRemove(null)}
        />
      ) : null}
    </Screen>
  );
}
