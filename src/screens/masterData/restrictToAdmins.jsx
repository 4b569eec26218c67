import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { Screen, ScrollBody } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { useHasRole } from '../../hooks/useDocuments';

/** Wraps a stack screen, which stays open if its user loses the admin role. */
export function restrictToAdmins(AdminScreen) {
  return function RestrictedScreen(props) {
    const { t } = useTranslation();
    const isAdmin = useHasRole('admin');
    if (isAdmin) return <AdminScreen {...props} />;
    return (
      <Screen header={<Header title={t('menu.masterData')} />}>
        <ScrollBody>
          <EmptyState icon="lock-outline" title={t('states.missingTitle')} message={t('errors.forbidden')} />
        </ScrollBody>
      </Screen>
    );
  };
}
