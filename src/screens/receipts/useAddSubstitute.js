import { useSelector } from 'react-redux';

import { findUnitPrice } from '../../domain/prices';
import { addSubstitute } from '../../domain/receiptDraft';
import { useAction } from '../../hooks/useAction';
import { selectDraftLines, updateReceiptDraft } from '../../store/receipts';
import { selectToday } from '../../store/selectors';

/** Returns `addArticle(article)`, which gives the key of the article's line, added at today's price if new. */
export function useAddSubstitute(orderId) {
  const runAction = useAction();
  const today = useSelector(selectToday);
  const lines = useSelector((state) => selectDraftLines(state, orderId));

  return function addArticle(article) {
    const existingLine = lines.find((line) => line.item.articleId === article.id);
    if (existingLine) return existingLine.key;
    const unitPrice = findUnitPrice(article.prices, today);
    runAction(updateReceiptDraft(orderId, (draft) => addSubstitute(draft, article.id, unitPrice)));
    return article.id;
  };
}
