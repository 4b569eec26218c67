import { createSelector } from '@reduxjs/toolkit';

import {
  selectArticleShards,
  selectCurrency,
  selectDocuments,
  selectMembership,
  selectToday,
} from './selectors';
import { buildUploadChange, enqueueChanges } from './sync/queueThunks';
import { getLocalFilePath } from './sync/uploads';
import {
  buildCountLines,
  isCountedTally,
  listStockedArticleIds,
  summariseCountLines,
} from '../domain/counts';
import { getDocument } from '../domain/replica';
import { coversLocation, hasRole } from '../domain/roles';
import { decodeDataUrl } from '../domain/signature';
import { getSortKey } from '../domain/stock';
import { sortBy } from '../utils/collections';

const passCount = (_state, count) => count;
const selectStockLevels = (state) => selectDocuments(state, 'stockLevels');
const selectTallies = (state) => selectDocuments(state, 'countTallies');

const selectArticleGetter = createSelector(
  [selectArticleShards],
  (articles) => (collection, id) => getDocument({ articles }, collection, id),
);

/** A submitted count has its own lines, which must not be valued again for each scan elsewhere. */
const ignoreOnceSubmitted = (selector) => (state, count) => (count.lines ? null : selector(state));

function haveSameItems(first, second) {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

/** The newest first. */
export const selectCounts = createSelector([(state) => selectDocuments(state, 'inventoryCounts')], (counts) =>
  sortBy(counts, (count) => count.createdAt, 'descending'),
);

export const selectUnclosedCount = (state, locationId) =>
  selectCounts(state).find((count) => count.locationId === locationId && !count.closedAt);

export const selectCountsToSign = createSelector([selectCounts, selectMembership], (counts, membership) =>
  counts.filter(
    (count) =>
      count.status === 'submitted' &&
      hasRole(membership, 'approver') &&
      coversLocation(membership, count.locationId),
  ),
);

/** `(state, count)`. Values every line, so a screen that is open during scanning must not subscribe to it. */
export const selectCountLines = createSelector(
  [
    passCount,
    selectArticleGetter,
    ignoreOnceSubmitted(selectStockLevels),
    ignoreOnceSubmitted(selectTallies),
    selectCurrency,
    selectToday,
  ],
  (count, getDocument, stockLevels, tallies, currency, today) =>
    buildCountLines(count, { getDocument, stockLevels, tallies, currency, today }),
);

/** `(state, count)` */
export const selectCountSummary = createSelector([selectCountLines, selectCurrency], summariseCountLines);

// The remaining `(state, count)` selectors are for an editable count. A scan costs them one pass over the tallies.

const selectStockedIds = createSelector(
  [passCount, selectStockLevels, selectArticleGetter],
  (count, stockLevels, getArticle) => new Set(listStockedArticleIds(count, stockLevels, getArticle)),
);

export const selectCountedTallies = createSelector([passCount, selectTallies], (count, tallies) =>
  tallies.filter((tally) => isCountedTally(count, tally)),
);

const selectAddedIds = createSelector(
  [selectStockedIds, selectCountedTallies],
  (stockedIds, tallies) => tallies.map((tally) => tally.articleId).filter((id) => !stockedIds.has(id)),
  { memoizeOptions: { resultEqualityCheck: haveSameItems } },
);

/** Sorted by name. Returns the same array until an article joins or leaves the list. */
export const selectCountArticles = createSelector(
  [selectStockedIds, selectAddedIds, selectArticleGetter],
  (stockedIds, addedIds, getArticle) =>
    sortBy([...stockedIds, ...addedIds].map((id) => getArticle('articles', id)).filter(Boolean), getSortKey),
);

export function selectCountProgress(state, count) {
  return count.lines
    ? {
        lineCount: count.lines.length,
        countedLineCount: count.lines.filter((line) => line.counted !== null).length,
      }
    : {
        lineCount: selectStockedIds(state, count).size + selectAddedIds(state, count).length,
        countedLineCount: selectCountedTallies(state, count).length,
      };
}

/** Resolves to the new count's id. */
export const startCount =
  (payload) =>
  async (dispatch, _getState, { services }) => {
    const docId = services.createId();
    await dispatch(enqueueChanges({ entity: 'inventoryCount', docId, payload }));
    return docId;
  };

export const submitCount = (count) =>
  enqueueChanges({ entity: 'countSubmission', payload: { countId: count.id } });

export const cancelCount = (count) =>
  enqueueChanges({ entity: 'countCancellation', payload: { countId: count.id } });

export const requestRecount = (count, reason) =>
  enqueueChanges({ entity: 'recount', payload: { countId: count.id, reason } });

/** `lines` are those that the signer saw. The server refuses the signature if its own differ. */
export const signCount =
  (count, lines, pngDataUrl) =>
  async (dispatch, _getState, { services, workspace }) => {
    const fileId = services.createId();
    await services.files.writeFile(
      getLocalFilePath(workspace.membershipId, fileId),
      decodeDataUrl(pngDataUrl),
    );
    const payload = {
      countId: count.id,
      signaturePng: `/files/${fileId}`,
      lines: lines
        .filter((line) => line.counted !== null)
        .map(({ id, counted }) => ({ articleId: id, counted })),
    };
    await dispatch(
      enqueueChanges(buildUploadChange(payload.signaturePng), { entity: 'countSignature', payload }),
    );
  };
