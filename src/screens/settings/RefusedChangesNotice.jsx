import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Notice } from '../../components/Notice';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { selectRefusedCount } from '../../store/selectors';

export function RefusedChangesNotice() {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const count = useSelector(selectRefusedCount);
  if (count === 0) return null;
  return (
    <Notice
      tone="danger"
      icon="alert-circle-outline"
      message={t('sync.refusedCount', { count })}
      actionLabel={t('actions.review')}
      onPress={() => openScreen('PendingChanges')}
    />
  );
}
