import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { findOrderablePrice } from '../../domain/cart';
import { coversLocation, hasRole } from '../../domain/roles';
import { addPieces, calculateRefill, convertPacksToPieces, getTargetQuantity } from '../../domain/stock';
import { useAction } from '../../hooks/useAction';
import { useActiveDocuments } from '../../hooks/useDocuments';
import { selectCart } from '../../store/cart';
import { selectDocumentGetter, selectMembership, selectToday } from '../../store/selectors';
import { fillCartToPar, selectIncomingQuantities } from '../../store/stock';

/**
 * Plans how to bring the stock `rows` of `location` up to par, by order or by transfer. `onHandQuantities`
 * overrides quantities by level id. Render `confirmationSheet`. `onLeave` runs before another screen opens.
 */
export function useRefill(location, rows, { onHandQuantities = {}, onLeave } = {}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useAction();
  const membership = useSelector(selectMembership);
  const getDocument = useSelector(selectDocumentGetter);
  const today = useSelector(selectToday);
  const incomingQuantities = useSelector(selectIncomingQuantities);
  const cart = useSelector(selectCart);
  const hasOtherLocation = useActiveDocuments('locations').length > 1;
  const [isConfirming, setIsConfirming] = useState(false);

  const entries = rows.map(({ id, level, article, isLow }) => {
    const inputs = {
      target: getTargetQuantity(level),
      onHand: onHandQuantities[id] ?? addPieces(level.quantity, 0),
      incoming: incomingQuantities.get(id) ?? '0',
    };
    const refill = calculateRefill({ ...inputs, piecesPerPack: article.piecesPerPack });
    const unitPrice = findOrderablePrice(article, getDocument('suppliers', article.supplierId), today);
    return { id, level, article, isLow, unitPrice, ...inputs, ...refill };
  });
  const missingEntries = entries.filter((entry) => entry.packs !== '0');
  const orderableEntries = missingEntries.filter((entry) => entry.unitPrice !== null);
  const isOwnLocation = coversLocation(membership, location.id);
  const otherCartLocation =
    cart.lines.length > 0 && cart.locationId !== location.id
      ? getDocument('locations', cart.locationId)
      : undefined;

  function openRoute(...route) {
    onLeave?.();
    (onLeave ? navigation.replace : navigation.navigate)(...route);
  }

  async function fillCart() {
    const message = t('fillToPar.added', { count: orderableEntries.length });
    if (await runAction(fillCartToPar(location.id, orderableEntries), { message })) openRoute('Cart');
  }

  return {
    entries,
    missingEntries,
    orderableEntries,
    canOrder: isOwnLocation && hasRole(membership, 'requester'),
    canTransfer: isOwnLocation && hasOtherLocation && hasRole(membership, 'requester', 'storekeeper'),
    fillCart: otherCartLocation ? () => setIsConfirming(true) : fillCart,
    requestTransfer: () =>
      openRoute('TransferForm', {
        toLocationId: location.id,
        lines: missingEntries.map(({ article, packs }) => ({
          articleId: article.id,
          qty: convertPacksToPieces(packs, article),
        })),
      }),
    confirmationSheet: isConfirming ? (
      <ConfirmSheet
        variant="action"
        title={t('fillToPar.otherCartTitle', { name: otherCartLocation?.name })}
        message={t('fillToPar.otherCartMessage', { name: location.name })}
        confirmLabel={t('fillToPar.otherCartConfirm', { name: location.name })}
        onConfirm={fillCart}
        onClose={() => setIsConfirming(false)}
      />
    ) : null,
  };
}
