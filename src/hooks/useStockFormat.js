import { useTranslation } from 'react-i18next';

import { convertToBaseUnits, hasCases, splitPieces } from '../domain/stockLevels';
import { useFormat } from '../i18n/format';

const preventWrapping = (text) => text.replace(/ /g, '\u00a0');

/** Prefixes `absoluteText` with the sign of `decimal`, unless that is zero. */
export function addSign(decimal, absoluteText) {
  if (Number(decimal) === 0) return absoluteText;
  return `${Number(decimal) < 0 ? '−' : '+'}${absoluteText}`;
}

/** Returns `formatStock(quantity, article)` for a `quantity` in pieces: "2 cases + 3", "7 pieces" or "4.62 kg". */
export function useStockFormat() {
  const { t } = useTranslation();
  const { formatNumber, formatUnit } = useFormat();

  function listParts(quantity, article) {
    if (article.soldByWeight) {
      return [`${formatNumber(convertToBaseUnits(quantity, article))} ${formatUnit(article.unit)}`];
    }
    if (!hasCases(article) || Number(quantity) < article.piecesPerPack) {
      return [t('counts.pieces', { count: Number(quantity) })];
    }
    const { packs, pieces } = splitPieces(quantity, article.piecesPerPack);
    const cases = t('counts.cases', { count: Number(packs) });
    return pieces === '0' ? [cases] : [cases, `+ ${formatNumber(pieces)}`];
  }

  return (quantity, article) => listParts(quantity, article).map(preventWrapping).join(' ');
}

/**
 * Returns `formatStockChange(difference, article)`: "+2 cases" or "−15 pieces". It never mixes cases and
 * pieces, because "−1 case + 3" would read as a sum.
 */
export function useStockChangeFormat() {
  const formatStock = useStockFormat();

  return function formatStockChange(difference, article) {
    const quantity = difference.replace('-', '');
    const hasLoosePieces = hasCases(article) && Number(quantity) % article.piecesPerPack !== 0;
    return addSign(difference, formatStock(quantity, hasLoosePieces ? { piecesPerPack: 1 } : article));
  };
}
