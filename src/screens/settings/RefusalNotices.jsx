import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useFormat } from '../../i18n/format';

/** The reason for each of a document's refused changes. */
export function RefusalNotices({ refusals }) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const openScreen = useOpenScreen();
  return refusals.map((change) => (
    <Notice
      key={change.id}
      tone="danger"
      icon="alert-circle-outline"
      message={formatError(change.error)}
      actionLabel={t('actions.review')}
      onPress={() => openScreen('PendingChanges')}
    />
  ));
}
