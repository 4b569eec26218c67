import { useTranslation } from 'react-i18next';

import { RowCard } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { isImportRunning } from '../../domain/priceLists';
import { useDocument } from '../../hooks/useDocuments';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useFormat } from '../../i18n/format';
import { joinDetails } from '../../utils/text';

const STATUS_LOOKS = {
  running: { icon: 'progress-upload', tone: 'accent' },
  completed: { icon: 'check', tone: 'success' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
};

function RecentImportRow({ job }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const openScreen = useOpenScreen();
  const supplier = useDocument('suppliers', job.supplierId);
  const state = isImportRunning(job) ? 'running' : job.status;
  const outcome = job.counts
    ? t('priceLists.recentCounts', { added: job.counts.new, changed: job.counts.changed })
    : t(`priceLists.job.${state}`);

  return (
    <ListRow
      leading={<IconTile {...STATUS_LOOKS[state]} size={38} />}
      title={supplier?.name ?? job.fileName}
      subtitle={`${outcome}\n${joinDetails(formatDateTime(job.createdAt), job.authorName)}`}
      hasChevron
      onPress={() => openScreen('PriceListJob', { job })}
    />
  );
}

export function RecentImports({ jobs }) {
  const { t } = useTranslation();
  return (
    <RowCard title={t('priceLists.recent')}>
      {jobs.map((job) => (
        <RecentImportRow key={job.id} job={job} />
      ))}
    </RowCard>
  );
}
