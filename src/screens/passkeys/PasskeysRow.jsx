import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useOpenScreen } from '../../hooks/useOpenScreen';

/** Shown on a phone without passkeys too, from which a lost phone's passkey can still be removed. */
export function PasskeysRow() {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  return (
    <ListRow
      leading={<IconTile icon="key-outline" />}
      title={t('passkeys.title')}
      subtitle={t('passkeys.hint')}
      hasChevron
      onPress={() => openScreen('Passkeys')}
    />
  );
}
