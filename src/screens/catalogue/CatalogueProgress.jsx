import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Card } from '../../components/Card';
import { DetailRow } from '../../components/ListRow';
import { Meter } from '../../components/Meter';
import { useFormat } from '../../i18n/format';
import { selectCatalogueProgress } from '../../store/selectors';

/** Shown while a first sync downloads the catalogue. */
export function CatalogueProgress() {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const progress = useSelector(selectCatalogueProgress);
  if (!progress) return null;
  return (
    <Card>
      <DetailRow label={t('catalogue.loading')} value={formatPercent(progress)} />
      <Meter segments={[{ share: progress, color: 'primary' }]} />
    </Card>
  );
}
