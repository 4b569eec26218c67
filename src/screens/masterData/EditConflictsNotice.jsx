import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Notice } from '../../components/Notice';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { selectEditConflicts } from '../../store/masterData';

export function EditConflictsNotice() {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const count = useSelector(selectEditConflicts).length;
  if (count === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="call-merge"
      message={t('conflicts.notice', { count })}
      actionLabel={t('actions.review')}
      onPress={() => openScreen('EditConflicts')}
    />
  );
}
