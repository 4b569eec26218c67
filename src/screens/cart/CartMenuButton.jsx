import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { IconButton } from '../../components/Button';
import { ActionSheet } from '../../components/OptionSheet';
import { useAction } from '../../hooks/useAction';
import { addToCart, removeFromCart, selectCart } from '../../store/cart';
import { NewListSheet } from '../orders/NewListSheet';

export function CartMenuButton() {
  const { t } = useTranslation();
  const runAction = useAction();
  const { lines } = useSelector(selectCart);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  const emptyCart = () =>
    runAction(removeFromCart(lines.map((line) => line.id)), {
      message: t('cart.emptied'),
      undo: addToCart(lines),
    });
  const actions = [
    lines.some((line) => line.articleId) && {
      icon: 'playlist-plus',
      label: t('cart.saveAsList'),
      onPress: () => setOpenSheet('newList'),
    },
    { icon: 'cart-remove', label: t('cart.emptyCart'), isDestructive: true, onPress: emptyCart },
  ];

  return (
    <>
      <IconButton icon="dots-horizontal" label={t('actions.more')} onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' ? (
        <ActionSheet title={t('cart.title')} actions={actions} onClose={closeSheet} />
      ) : null}
      {openSheet === 'newList' ? <NewListSheet lines={lines} onClose={closeSheet} /> : null}
    </>
  );
}
