import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { RECEIVING_ROLES } from '../../domain/receiptRules';
import { useHasRole } from '../../hooks/useDocuments';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePairedProbe } from '../../hooks/useProbe';

export function ProbeRow() {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const probe = usePairedProbe();
  if (!useHasRole(...RECEIVING_ROLES)) return null;
  return (
    <ListRow
      leading={<IconTile icon="thermometer-bluetooth" size={38} />}
      title={t('probe.title')}
      subtitle={probe?.name ?? t('probe.status.unpaired')}
      hasChevron
      onPress={() => openScreen('Probe')}
    />
  );
}
