import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { OrganisationMark } from '../../components/OrganisationMark';
import { Screen, ScrollBody } from '../../components/Screen';
import { WelcomePanel } from '../../components/session/WelcomePanel';
import { EmptyState } from '../../components/States';
import { useAction } from '../../hooks/useAction';
import { useFileUri } from '../../hooks/useFileUri';
import { selectProfile } from '../../store/session/sessionSlice';
import { activateMembership, refreshMemberships, signOut } from '../../store/session/sessionThunks';
import { radii, spacing } from '../../theme';

function MembershipRow({ membership, organisation }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const logoUri = useFileUri(organisation.brandLogoUrl, membership);
  return (
    <ListRow
      leading={
        <View style={[styles.markFrame, { backgroundColor: organisation.brandColor }]}>
          <OrganisationMark name={organisation.name} logoUri={logoUri} />
        </View>
      }
      title={organisation.name}
      subtitle={membership.roles.map((role) => t(`roles.${role}`)).join(', ')}
      hasChevron
      onPress={() => runAction(activateMembership(membership.id))}
    />
  );
}

export function OrganisationPickerScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const runAction = useAction();
  const { user, memberships } = useSelector(selectProfile);

  useEffect(() => {
    // Offline, the stored list is good enough.
    dispatch(refreshMemberships()).catch(() => {});
  }, [dispatch]);

  return (
    <Screen
      topColor="brand"
      footer={<Button variant="outline" label={t('settings.signOut')} onPress={() => runAction(signOut())} />}
    >
      <ScrollBody
        hero={<WelcomePanel heightShare={0.32} title={t('organisations.title')} message={user.email} />}
      >
        {memberships.length > 0 ? (
          <RowCard>
            {memberships.map((entry) => (
              <MembershipRow key={entry.membership.id} {...entry} />
            ))}
          </RowCard>
        ) : (
          <EmptyState
            icon="account-off-outline"
            title={t('organisations.emptyTitle')}
            message={t('organisations.emptyMessage')}
            actionLabel={t('actions.retry')}
            onAction={() => runAction(refreshMemberships())}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  markFrame: { padding: spacing.xs, borderRadius: radii.button },
});
