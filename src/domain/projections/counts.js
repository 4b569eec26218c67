import Big from 'big.js';

import { findTally, isCountEditable, isSameSubtotal } from '../counts';
import { getStockLevel, projectMovement } from '../stockLevels';

function buildCount(change, view, fields) {
  return {
    id: change.docId,
    number: null,
    status: 'open',
    recountReason: null,
    createdByName: view.membership.displayName,
    createdAt: change.createdAt,
    lines: null,
    counterNames: [],
    submittedByName: null,
    submittedAt: null,
    signaturePng: null,
    signedLinesHash: null,
    signedBy: null,
    signedByName: null,
    signedAt: null,
    closedAt: null,
    ...fields,
  };
}

/** Returns a projection that calls `project(count, change, view)` if the count passes `isApplicable`. */
function createCountProjection(isApplicable, project) {
  return (change, view) => {
    const count = view.getDocument('inventoryCounts', change.payload.countId);
    if (count && isApplicable(count)) project(count, change, view);
  };
}

const isSubmitted = (count) => count.status === 'submitted';

function projectEntry(count, { payload, createdAt }, view) {
  const { articleId, quantity } = payload;
  const { userId, displayName: name } = view.membership;
  const author = { userId, deviceId: payload.deviceId ?? null, round: payload.round ?? count.round };
  const otherSubtotals = (findTally(view.getDocument, count, articleId)?.subtotals ?? []).filter(
    (subtotal) => !isSameSubtotal(subtotal, author),
  );
  const level = getStockLevel(view.getDocument, articleId, count.locationId);
  view.putDocument('countTallies', {
    id: level.id,
    seriesId: count.seriesId,
    locationId: count.locationId,
    articleId,
    subtotals:
      quantity === null ? otherSubtotals : [...otherSubtotals, { ...author, name, quantity, at: createdAt }],
    expected: level.quantity,
  });
  if (count.status === 'open') view.putDocument('inventoryCounts', { ...count, status: 'counting' });
}

function projectSignature(count, { payload, createdAt }, view) {
  const expectedByArticle = new Map(count.lines?.map((line) => [line.articleId, line.expected]));
  const { locationId } = count;
  const lines = payload.lines.map(({ articleId, counted }) => ({
    articleId,
    counted,
    expected:
      expectedByArticle.get(articleId) ?? findTally(view.getDocument, count, articleId)?.expected ?? counted,
  }));
  for (const { articleId, counted, expected } of lines.filter((line) => line.counted !== line.expected)) {
    projectMovement(view, { articleId, locationId, quantity: Big(counted).minus(expected) });
  }
  view.putDocument('inventoryCounts', {
    ...count,
    status: 'approved',
    signaturePng: payload.signaturePng,
    signedBy: view.membership.userId,
    signedByName: view.membership.displayName,
    signedAt: createdAt,
    closedAt: createdAt,
  });
}

function projectRecount(count, change, view) {
  const { locationId, locationName, categoryIds, hidesExpected, seriesId } = count;
  const scope = { locationId, locationName, categoryIds, hidesExpected, seriesId };
  view.putDocument('inventoryCounts', { ...count, status: 'recounted', closedAt: change.createdAt });
  view.putDocument(
    'inventoryCounts',
    buildCount(change, view, { ...scope, round: count.round + 1, recountReason: change.payload.reason }),
  );
}

export const countProjections = {
  'inventoryCount/create'(change, view) {
    if (view.getDocument('inventoryCounts', change.docId)) return;
    const locationName = view.getDocument('locations', change.payload.locationId)?.name ?? '';
    const fields = { ...change.payload, locationName, seriesId: change.docId, round: 1 };
    view.putDocument('inventoryCounts', buildCount(change, view, fields));
  },

  'countEntry/create': createCountProjection(isCountEditable, projectEntry),

  // `lines` stays null until the server has written them, and the tallies stand in.
  'countSubmission/create': createCountProjection(isCountEditable, (count, change, view) =>
    view.putDocument('inventoryCounts', {
      ...count,
      status: 'submitted',
      submittedByName: view.membership.displayName,
      submittedAt: change.createdAt,
    }),
  ),

  'countCancellation/create': createCountProjection(isCountEditable, (count, change, view) =>
    view.putDocument('inventoryCounts', { ...count, status: 'cancelled', closedAt: change.createdAt }),
  ),

  'countSignature/create': createCountProjection(isSubmitted, projectSignature),

  'recount/create': createCountProjection(isSubmitted, projectRecount),
};
