import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { BrandPanel } from '../../components/BrandPanel';
import { Button, IconButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { OrganisationMark } from '../../components/OrganisationMark';
import { Eyebrow, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAction } from '../../hooks/useAction';
import { useHasRole } from '../../hooks/useDocuments';
import { useFileUri } from '../../hooks/useFileUri';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useSyncStatusText } from '../../hooks/useSyncStatusText';
import { useFormat } from '../../i18n/format';
import { selectCartLineCount, selectCartSummary } from '../../store/cart';
import { selectUnreadNotifications } from '../../store/notifications';
import { selectOrganisation, selectSyncFailure } from '../../store/selectors';
import { selectProfile } from '../../store/session/sessionSlice';
import { activateMembership } from '../../store/session/sessionThunks';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/text';
import { selectWaitingApprovals, selectWaitingOrderTotal } from '../approvals/approvalTypes';

function OrganisationTitle() {
  const { t } = useTranslation();
  const runAction = useAction();
  const organisation = useSelector(selectOrganisation);
  const logoUri = useFileUri(organisation.brandLogoUrl);
  const canSwitch = useSelector((state) => selectProfile(state).memberships.length > 1);
  const hasFailed = useSelector(selectSyncFailure) !== null;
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
          <Icon
            name={hasFailed ? 'cloud-off-outline' : 'cloud-check-outline'}
            size={14}
            color="onBrandMuted"
          />
          <Text variant="caption" color="onBrandMuted" numberOfLines={1} style={styles.shrinking}>
            {syncStatusText}
          </Text>
        </Row>
      </Column>
    </Container>
  );
}

function Headline({ eyebrow, amount, caption, actionLabel, onPress }) {
  const { formatMoney } = useFormat();
  return (
    <Row spread wrap align="flex-end" gap="sm">
      <Column style={styles.shrinking}>
        <Eyebrow color="onBrandAccent">{eyebrow}</Eyebrow>
        <Text variant="display" color="onBrand" numeric>
          {formatMoney(amount)}
        </Text>
        <Text variant="caption" color="onBrandMuted">
          {caption}
        </Text>
      </Column>
      <Button compact label={actionLabel} onPress={onPress} />
    </Row>
  );
}

function CartHeadline() {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const { groups, totals } = useSelector(selectCartSummary);
  const lineCount = useSelector(selectCartLineCount);
  const contents = joinDetails(
    t('counts.articles', { count: lineCount }),
    t('counts.suppliers', { count: groups.length }),
  );
  return (
    <Headline
      eyebrow={t('dashboard.openCart')}
      amount={totals.total}
      caption={lineCount > 0 ? contents : t('cart.emptyTitle')}
      actionLabel={lineCount > 0 ? t('actions.review') : t('dashboard.browse')}
      onPress={() => openScreen(lineCount > 0 ? 'Cart' : 'Catalogue')}
    />
  );
}

function ApprovalsHeadline() {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const count = useSelector(selectWaitingApprovals).length;
  return (
    <Headline
      eyebrow={t('dashboard.ordersToApprove')}
      amount={useSelector(selectWaitingOrderTotal)}
      caption={t('dashboard.requestsWaiting', { count })}
      actionLabel={t('actions.review')}
      onPress={() => openScreen('Approvals')}
    />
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
  const isRequester = useHasRole('requester');
  const isApprover = useHasRole('approver');

  return (
    <BrandPanel style={styles.panel}>
      <OrganisationBar />
      {isRequester ? <CartHeadline /> : null}
      {isApprover && !isRequester ? <ApprovalsHeadline /> : null}
    </BrandPanel>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  panel: { marginBottom: spacing.sm },
  shrinking: { flexShrink: 1 },
});
