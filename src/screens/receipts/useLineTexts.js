import { useTranslation } from 'react-i18next';

import { useFormat } from '../../i18n/format';
import { joinDetails } from '../../utils/text';

/** Texts for the lines of an order, a draft or a receipt. `item` has the line's pack. */
export function useLineTexts() {
  const { t } = useTranslation();
  const { formatNumber, formatUnit, formatDate } = useFormat();

  /** Names the unit where one pack is one unit of weight. */
  const formatQuantity = (quantity, { soldByWeight, packSize, unit }) =>
    soldByWeight && Number(packSize) === 1
      ? `${formatNumber(quantity)}\u00a0${formatUnit(unit)}`
      : formatNumber(quantity);

  return {
    formatQuantity,
    formatShare: (quantity, expected, item) =>
      t('receipts.share', { quantity: formatNumber(quantity), expected: formatQuantity(expected, item) }),
    formatWeight: (weightKg) => `${formatNumber(weightKg)}\u00a0${formatUnit('kg')}`,
    formatLabel: ({ lot, expiryDate }) =>
      joinDetails(
        lot && t('receipts.lot', { lot }),
        expiryDate && t('receipts.expiry', { date: formatDate(expiryDate, 'medium') }),
      ),
  };
}
