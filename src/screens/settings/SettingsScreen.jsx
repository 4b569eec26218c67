import Constants from 'expo-constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Header } from '../../components/Header';
import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { Screen, ScrollBody } from '../../components/Screen';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useSyncStatusText } from '../../hooks/useSyncStatusText';
import { LANGUAGES } from '../../i18n/languages';
import { preferencesChanged, selectPreferences } from '../../store/preferencesSlice';
import { selectMembership, selectPendingCount, selectRefusedCount } from '../../store/selectors';
import { selectProfile } from '../../store/session/sessionSlice';
import { signOut } from '../../store/session/sessionThunks';
import { PasskeysRow } from '../passkeys/PasskeysRow';
import { ProbeRow } from '../probe/ProbeRow';

const APPEARANCES = ['system', 'light', 'dark'];

function PreferenceRow({ name, icon, title, options }) {
  const dispatch = useDispatch();
  const value = useSelector(selectPreferences)[name];
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile icon={icon} size={38} />}
        title={title}
        subtitle={options.find((option) => option.value === value).label}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onSelect={(newValue) => dispatch(preferencesChanged({ [name]: newValue }))}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}

function SyncCard() {
  const { t } = useTranslation();
  const { refreshing, onRefresh } = usePullToRefresh();
  const statusText = useSyncStatusText();
  const openScreen = useOpenScreen();
  const pendingCount = useSelector(selectPendingCount);
  const refusedCount = useSelector(selectRefusedCount);
  return (
    <RowCard title={t('sync.title')}>
      <ListRow
        leading={<IconTile icon="cloud-sync-outline" size={38} />}
        title={t('sync.now')}
        subtitle={refreshing ? t('sync.running') : statusText}
        onPress={onRefresh}
      />
      <ListRow
        leading={<IconTile icon="tray-full" tone={refusedCount > 0 ? 'danger' : 'primary'} size={38} />}
        title={t('sync.pendingChanges')}
        subtitle={refusedCount > 0 ? t('sync.refusedCount', { count: refusedCount }) : null}
        trailing={<Tag tone={pendingCount > 0 ? 'warning' : 'secondary'} label={String(pendingCount)} />}
        hasChevron
        onPress={() => openScreen('PendingChanges')}
      />
    </RowCard>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  const runAction = useAction();
  const { user } = useSelector(selectProfile);
  const membership = useSelector(selectMembership);
  const pendingCount = useSelector(selectPendingCount);
  const [isSigningOut, setIsSigningOut] = useState(false);
  const languageOptions = [
    { value: null, label: t('settings.appearances.system') },
    ...Object.entries(LANGUAGES).map(([value, { name }]) => ({ value, label: name })),
  ];

  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <ScrollBody>
        <RowCard>
          <ListRow
            leading={<IconTile icon="account-outline" tone="accent" />}
            title={membership.displayName}
            subtitle={`${user.email}\n${membership.roles.map((role) => t(`roles.${role}`)).join(', ')}`}
          />
          <PasskeysRow />
        </RowCard>
        <SyncCard />
        <RowCard title={t('settings.thisPhone')}>
          <PreferenceRow
            name="language"
            icon="translate"
            title={t('nouns.language')}
            options={languageOptions}
          />
          <PreferenceRow
            name="appearance"
            icon="theme-light-dark"
            title={t('settings.appearance')}
            options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearances.${value}`) }))}
          />
          <ProbeRow />
        </RowCard>
        <Button
          variant="danger"
          icon="logout"
          label={t('settings.signOut')}
          onPress={() => setIsSigningOut(true)}
        />
        <Text variant="caption" color="secondary" align="center">
          {`${Constants.expoConfig.name} ${Constants.expoConfig.version}`}
        </Text>
      </ScrollBody>
      {isSigningOut ? (
        <ConfirmSheet
          title={t('settings.signOutTitle')}
          message={
            pendingCount > 0
              ? t('settings.signOutWithChanges', { count: pendingCount })
              : t('settings.signOutMessage')
          }
          confirmLabel={t('settings.signOut')}
          onConfirm={() => runAction(signOut())}
          onClose={() => setIsSigningOut(false)}
        />
      ) : null}
    </Screen>
  );
}
