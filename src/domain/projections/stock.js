import Big from 'big.js';

import { convertToLocalTime, getDatePart } from '../../utils/dates';
import { sumMoney } from '../money';
import { buildStockLine } from '../stock';
import { getStockLevel, projectMovement } from '../stockLevels';

/** Returns `{ lines, value }` for `inputs` that leave `locationId`. */
export function valueStockLines(inputs, locationId, change, view) {
  const { currency, timeZone } = view.organisation;
  const today = getDatePart(convertToLocalTime(change.createdAt, timeZone));
  const context = { getDocument: view.getDocument, locationId, currency, today };
  const lines = inputs.map((input) => buildStockLine(input, context));
  return {
    lines,
    value: sumMoney(
      lines.map((line) => line.value),
      currency,
    ),
  };
}

export const stockProjections = {
  'stockThreshold/create'({ payload }, view) {
    const level = getStockLevel(view.getDocument, payload.articleId, payload.locationId);
    view.putDocument('stockLevels', { ...level, ...payload });
  },

  'writeOff/create'(change, view) {
    if (view.getDocument('writeOffs', change.docId)) return;
    const { locationId, reason, note, lines } = change.payload;
    view.putDocument('writeOffs', {
      id: change.docId,
      number: null,
      locationId,
      locationName: view.getDocument('locations', locationId)?.name ?? '',
      reason,
      note,
      byName: view.membership.displayName,
      createdAt: change.createdAt,
      closedAt: change.createdAt,
      ...valueStockLines(lines, locationId, change, view),
    });
    for (const { articleId, qty } of lines) {
      projectMovement(view, { articleId, locationId, quantity: Big(qty).neg() });
    }
  },
};
