import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useOpenScreen } from '../../hooks/useOpenScreen';

/** Opens the audit log, for one member, article or supplier if `subjectId` is given. */
export function AuditLogRow({ subjectId, subjectName, subtitle }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  return (
    <ListRow
      leading={<IconTile icon="history" size={38} />}
      title={t('audit.title')}
      subtitle={subtitle}
      hasChevron
      onPress={() => openScreen('AuditLog', { subjectId, subjectName })}
    />
  );
}
