import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFormat } from '../i18n/format';
import { selectCheckpoint, selectNow } from '../store/selectors';

const JUST_NOW_MILLISECONDS = 60_000;

/** Says when the last sync completed. */
export function useSyncStatusText() {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const { syncedAt } = useSelector(selectCheckpoint);
  const now = useSelector(selectNow);

  if (syncedAt === null) return t('sync.never');
  return now - syncedAt < JUST_NOW_MILLISECONDS
    ? t('sync.justNow')
    : t('sync.ago', { duration: formatDuration(syncedAt, now) });
}
