import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { RoleHeadline } from './RoleHeadline';
import { BrandPanel } from '../../components/BrandPanel';
import { IconButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Pulse } from '../../components/Motion';
import { OrganisationMark } from '../../components/OrganisationMark';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAction } from '../../hooks/useAction';
import { useFileUri } from '../../hooks/useFileUri';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useSyncStatusText } from '../../hooks/useSyncStatusText';
import { selectUnreadNotifications } from '../../store/notifications';
import { selectOrganisation, selectPendingCount, selectSyncFailure } from '../../store/selectors';
import { selectProfile } from '../../store/session/sessionSlice';
import { activateMembership } from '../../store/session/sessionThunks';
import { spacing } from '../../theme';

function OrganisationTitle() {
  const { t } = useTranslation();
  const runAction = useAction();
  const organisation = useSelector(selectOrganisation);
  const logoUri = useFileUri(organisation.brandLogoUrl);
  const canSwitch = useSelector((state) => selectProfile(state).memberships.length > 1);
  const hasFailed = useSelector(selectSyncFailure) !== null;
  const onlineIcon = useSelector(selectPendingCount) > 0 ? 'cloud-upload-outline' : 'cloud-check-outline';
  const syncIcon = hasFailed ? 'cloud-off-outline' : onlineIcon;
  const syncStatusText = useSyncStatusText();
  const Container = canSwitch ? Touchable : View;
  const switchProps = {
    accessibilityHint: t('organisations.switch'),
    onPress: () => runAction(activateMembership(null)),
  };

  return (
    <Container {...(canSwitch && switchProps)} style={styles.title}>
      <OrganisationMark name={organisation.name} logoUri={logoUri} />
      <Column grow>
        <Row gap="xs">
          <Text variant="heading" color="onBrand" numberOfLines={1} style={styles.shrinking}>
            {organisation.name}
          </Text>
          {canSwitch ? <Icon name="chevron-down" size={18} color="onBrand" /> : null}
        </Row>
        <Row gap="xs">
          <Pulse trigger={syncIcon}>
            <Icon name={syncIcon} size={14} color="onBrandMuted" />
          </Pulse>
          <Text variant="caption" color="onBrandMuted" numberOfLines={1} style={styles.shrinking}>
            {syncStatusText}
          </Text>
        </Row>
      </Column>
    </Container>
  );
}

/** The organisation's name, which opens the picker, and the bell. For a `BrandPanel`. */
export function OrganisationBar() {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const unreadCount = useSelector(selectUnreadNotifications).length;
  return (
    <Row>
      <OrganisationTitle />
      <IconButton
        icon="bell-outline"
        variant="brand"
        label={t('notifications.title')}
        badgeCount={unreadCount}
        onPress={() => openScreen('Notifications')}
      />
    </Row>
  );
}

export function DashboardHeader() {
  return (
    <BrandPanel style={styles.panel}>
      <OrganisationBar />
      <RoleHeadline />
    </BrandPanel>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  panel: { marginBottom: spacing.sm },
  shrinking: { flexShrink: 1 },
});
