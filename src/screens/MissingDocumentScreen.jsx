import { useTranslation } from 'react-i18next';

import { Header } from '../components/Header';
import { Screen, ScrollBody } from '../components/Screen';
import { EmptyState, SkeletonRows } from '../components/States';

/** Stands in for the screen of a document that is not in the replica, or with `isLoading`, not yet. */
export function MissingDocumentScreen({ title, isLoading = false }) {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={title} />}>
      <ScrollBody>
        {isLoading ? (
          <SkeletonRows rowCount={3} />
        ) : (
          <EmptyState icon="file-hidden" title={t('states.missingTitle')} message={t('errors.not_found')} />
        )}
      </ScrollBody>
    </Screen>
  );
}
