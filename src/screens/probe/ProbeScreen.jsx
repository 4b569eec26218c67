import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { Header } from '../../components/Header';
import { Icon, IconTile } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen, ScrollBody } from '../../components/Screen';
import { EmptyState, SkeletonRows } from '../../components/States';
import { Tag } from '../../components/Tag';
import { Eyebrow, Text } from '../../components/Text';
import { useServices } from '../../config/services';
import { useAction } from '../../hooks/useAction';
import { usePairedProbe, useProbeScan, useProbeSnapshot } from '../../hooks/useProbe';
import { useTemperatureFormat } from '../../hooks/useTemperatureFormat';
import { preferencesChanged } from '../../store/preferencesSlice';

function ProbeFrame({ footer, children }) {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('probe.title')} subtitle={t('probe.subtitle')} />} footer={footer}>
      {children}
    </Screen>
  );
}

/** Says what to do about a `status` in which the probe cannot be used. */
function HelpNotice({ status }) {
  const { t } = useTranslation();
  const { openSettings } = useServices();
  return (
    <Notice
      tone="warning"
      icon="bluetooth-off"
      message={t(`probe.help.${status}`)}
      {...(status === 'denied' && { actionLabel: t('scan.openSettings'), onPress: openSettings })}
    />
  );
}

function SupportedProbesCard() {
  const { t } = useTranslation();
  return (
    <Card title={t('probe.supportedTitle')}>
      <Text variant="caption" color="secondary">
        {t('probe.supportedMessage')}
      </Text>
    </Card>
  );
}

function PairedProbe({ probe, onForget }) {
  const { t } = useTranslation();
  const formatTemperature = useTemperatureFormat();
  const { status, celsius } = useProbeSnapshot();
  const isConnected = status === 'connected';
  const needsHelp = !isConnected && status !== 'connecting';

  return (
    <ProbeFrame footer={<Button variant="outline" label={t('probe.forget')} onPress={onForget} />}>
      <ScrollBody>
        <Card fill="brand">
          <Row>
            <Column gap="xs" grow>
              <Eyebrow color="onBrandMuted">{probe.name}</Eyebrow>
              <Text variant="display" color="onBrand" numeric>
                {celsius === null ? '–' : formatTemperature(celsius)}
              </Text>
            </Column>
            <Icon name="thermometer-bluetooth" size={44} color="onBrandMuted" />
          </Row>
          <Row>
            <Tag
              tone={isConnected ? 'success' : 'warning'}
              icon={isConnected ? 'bluetooth-connect' : 'bluetooth'}
              label={t(`probe.status.${status}`)}
            />
          </Row>
        </Card>
        {needsHelp ? <HelpNotice status={status} /> : null}
        {isConnected && celsius === null ? <Notice message={t('probe.awaitingReading')} /> : null}
        <Card title={t('probe.usageTitle')}>
          <Text variant="caption" color="secondary">
            {t('probe.usageMessage')}
          </Text>
        </Card>
      </ScrollBody>
    </ProbeFrame>
  );
}

function ProbeSearch({ onPair }) {
  const { t } = useTranslation();
  const { status, devices, restart } = useProbeScan();
  const isScanning = status === 'scanning';
  const isBlocked = !isScanning && status !== 'finished';
  const canRestart = ['finished', 'scanFailed', 'locationOff'].includes(status);
  const namedDevices = devices.map((device) => ({ ...device, name: device.name ?? t('probe.unnamed') }));
  const sections = [
    { title: t('probe.thermometers'), items: namedDevices.filter((device) => device.isProbe) },
    { title: t('probe.otherDevices'), items: namedDevices.filter((device) => !device.isProbe) },
  ];
  const noDevices = (
    <EmptyState
      icon="thermometer-off"
      title={canRestart ? t('probe.noneFound') : t(`probe.status.${status}`)}
      message={t('probe.typeAlways')}
    />
  );

  return (
    <ProbeFrame footer={canRestart ? <Button label={t('probe.searchAgain')} onPress={restart} /> : null}>
      <CardList
        sections={sections}
        header={
          <>
            {isScanning ? <Notice icon="bluetooth-audio" message={t('probe.searching')} /> : null}
            {isBlocked ? <HelpNotice status={status} /> : null}
          </>
        }
        renderItem={({ id, name, isProbe }) => (
          <ListRow
            leading={
              <IconTile
                icon={isProbe ? 'thermometer-bluetooth' : 'bluetooth'}
                tone={isProbe ? 'primary' : 'secondary'}
              />
            }
            title={name}
            trailing={<Tag label={t('probe.pair')} />}
            onPress={() => onPair({ id, name })}
          />
        )}
        empty={isScanning ? <SkeletonRows rowCount={2} /> : noDevices}
        footer={devices.length > 0 || !isScanning ? <SupportedProbesCard /> : null}
      />
    </ProbeFrame>
  );
}

export function ProbeScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const runAction = useAction();
  const probe = usePairedProbe();
  // The search asks for a permission, so it starts only on request.
  const [isSearching, setIsSearching] = useState(false);

  function pair(device) {
    setIsSearching(false);
    dispatch(preferencesChanged({ probe: device }));
  }

  function forget() {
    runAction(preferencesChanged({ probe: null }), {
      message: t('probe.forgotten'),
      undo: preferencesChanged({ probe }),
    });
  }

  if (probe) return <PairedProbe probe={probe} onForget={forget} />;
  if (isSearching) return <ProbeSearch onPair={pair} />;
  return (
    <ProbeFrame
      footer={<Button icon="bluetooth" label={t('probe.find')} onPress={() => setIsSearching(true)} />}
    >
      <ScrollBody>
        <EmptyState
          icon="thermometer-bluetooth"
          title={t('probe.status.unpaired')}
          message={t('probe.unpairedMessage')}
        />
        <SupportedProbesCard />
      </ScrollBody>
    </ProbeFrame>
  );
}
