import { useState } from 'react';
import { useSelector } from 'react-redux';

import { sumMoney } from '../../domain/money';
import {
  addPieces,
  buildStockLine,
  listShortArticleIds,
  MAX_STOCK_LINE_COUNT,
  mergeStockLines,
  seesLocation,
} from '../../domain/stock';
import { selectCurrency, selectDocumentGetter, selectMembership, selectToday } from '../../store/selectors';

/** The lines of a form whose goods leave `locationId`, which is null until it is chosen. */
export function useStockLines(initialInputs, locationId) {
  const getDocument = useSelector(selectDocumentGetter);
  const membership = useSelector(selectMembership);
  const currency = useSelector(selectCurrency);
  const today = useSelector(selectToday);
  const [inputs, setInputs] = useState(() => mergeStockLines([], initialInputs ?? []));
  const [isScanning, setIsScanning] = useState(false);
  const isStockKnown = Boolean(locationId) && seesLocation(membership, locationId);
  const lines = inputs.map((input) => buildStockLine(input, { getDocument, locationId, currency, today }));

  return {
    lines,
    locationId,
    isScanning,
    setIsScanning,
    /** The lines of the payload. A line at 0 is left out. */
    inputs: inputs.filter((input) => Number(input.qty) > 0),
    value: sumMoney(
      lines.map((line) => line.value),
      currency,
    ),
    shortArticleIds: isStockKnown ? listShortArticleIds(inputs, locationId, getDocument) : [],
    /** Puts the `addedInputs` whose article has no line yet at the top. */
    addLines: (addedInputs) =>
      setInputs((current) => {
        const isNew = (input) => !current.some((other) => other.articleId === input.articleId);
        const newInputs = mergeStockLines([], addedInputs).filter(isNew);
        return [...newInputs.slice(0, MAX_STOCK_LINE_COUNT - current.length), ...current];
      }),
    /** Adds `pieces` to the article's line, creating it if there is none, and moves it to the top. */
    addQuantity: (articleId, pieces) =>
      setInputs((current) => {
        const otherInputs = current.filter((input) => input.articleId !== articleId);
        const qty = addPieces(current.find((input) => input.articleId === articleId)?.qty ?? 0, pieces);
        return otherInputs.length < MAX_STOCK_LINE_COUNT ? [{ articleId, qty }, ...otherInputs] : current;
      }),
    setQuantity: (articleId, qty) =>
      setInputs((current) =>
        current.map((input) => (input.articleId === articleId ? { articleId, qty } : input)),
      ),
    removeLine: (articleId) =>
      setInputs((current) => current.filter((input) => input.articleId !== articleId)),
  };
}
