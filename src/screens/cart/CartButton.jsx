import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { IconButton } from '../../components/Button';
import { useHasRole } from '../../hooks/useDocuments';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { selectCartLineCount } from '../../store/cart';

export function CartButton() {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const isRequester = useHasRole('requester');
  const lineCount = useSelector(selectCartLineCount);
  return isRequester ? (
    <IconButton
      icon="cart-outline"
      label={t('cart.title')}
      badgeCount={lineCount}
      onPress={() => openScreen('Cart')}
    />
  ) : null;
}
