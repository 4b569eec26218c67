import { useTranslation } from 'react-i18next';

import { splitPieces } from '../domain/stockLevels';
import { useFormat } from '../i18n/format';

/** Returns `formatStock(quantity, article)` for a `quantity` in pieces: "2 cases + 3", "7" or "4.62 kg". */
export function useStockFormat() {
  const { t } = useTranslation();
  const { formatNumber, formatUnit } = useFormat();

  return function formatStock(quantity, { piecesPerPack, packSize, soldByWeight, unit }) {
    if (soldByWeight) return `${formatNumber((quantity * packSize) / piecesPerPack)} ${formatUnit(unit)}`;
    const { packs, pieces } = splitPieces(quantity, piecesPerPack);
    if (piecesPerPack === 1) return formatNumber(quantity);
    if (Number(packs) <= 0) return t('counts.pieces', { count: Number(quantity) });
    const cases = t('counts.cases', { count: Number(packs) });
    return pieces === '0' ? cases : `${cases} + ${formatNumber(pieces)}`;
  };
}
