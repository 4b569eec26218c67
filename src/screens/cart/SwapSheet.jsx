import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ActionSheet } from '../../components/OptionSheet';
import { listSwapOptions } from '../../domain/betterPrice';
import { isPositive } from '../../domain/quantity';
import { useAction } from '../../hooks/useAction';
import { useDocument } from '../../hooks/useDocuments';
import { useFormat } from '../../i18n/format';
import { selectCart, swapCartLine, updateCart } from '../../store/cart';
import { selectCurrency } from '../../store/selectors';

/** Replaces a cart `line` with a cheaper `alternative`, in the same base quantity or in whole packs. */
export function SwapSheet({ line, alternative, onClose }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber, formatPack, formatUnit } = useFormat();
  const runAction = useAction();
  const currency = useSelector(selectCurrency);
  const { lines: previousLines } = useSelector(selectCart);
  const { article } = alternative;
  const isSoldPerUnit = !article.packLabel && Number(article.packSize) === 1;
  const supplier = useDocument('suppliers', article.supplierId);

  const swap = (quantity) =>
    runAction(swapCartLine(line, alternative, quantity), {
      message: t('betterPrice.swapped', { name: article.name }),
      undo: updateCart((cart) => ({ ...cart, lines: previousLines })),
    });
  const actions = listSwapOptions(line, alternative, currency).map(({ quantity, saving }, index) => ({
    icon: index === 0 ? 'swap-horizontal' : 'package-variant-closed',
    label: isSoldPerUnit
      ? `${formatNumber(quantity)} ${formatUnit(article.unit)}`
      : `${formatNumber(quantity)} × ${formatPack(article)}`,
    detail: [
      index === 0 ? t('betterPrice.sameAmount') : t('betterPrice.wholePacks'),
      isPositive(saving)
        ? t('betterPrice.saves', { amount: formatMoney(saving) })
        : t('betterPrice.costsMore', { amount: formatMoney(Math.abs(saving)) }),
    ].join(' · '),
    onPress: () => swap(quantity),
  }));

  return (
    <ActionSheet
      title={t('betterPrice.swapFor', { name: article.name })}
      subtitle={supplier?.name}
      actions={actions}
      onClose={onClose}
    />
  );
}
