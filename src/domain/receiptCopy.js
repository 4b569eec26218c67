import { rebaseDraft, restoreReceiptDraft } from './receiptDraft';
import { findMeasurement } from './receiptRules';

function convertLine(receipt, line) {
  const { qty, unitPrice, reason, note, lot, expiryDate } = line;
  return {
    ...(line.isSubstitute ? { articleId: line.articleId } : { orderLineId: line.orderLineId }),
    qty,
    unitPrice,
    reason,
    note,
    lot,
    expiryDate,
    temperature: findMeasurement(receipt, line, 'temperature'),
    weightKg: findMeasurement(receipt, line, 'weight')?.value ?? null,
  };
}

/** A draft with a reversed receipt's values. Its photos stay with it, since a file belongs to one document. */
export function copyReceiptToDraft(receipt, order) {
  const { locationId, at, deliveryNoteNo } = receipt;
  const lines = receipt.lines.map((line) => convertLine(receipt, line));
  return rebaseDraft(restoreReceiptDraft(order, { locationId, at, deliveryNoteNo, lines }), order);
}
