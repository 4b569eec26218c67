// An entry is a small change of its own. Appending one stores one key and projects one tally.
import { createSelector } from '@reduxjs/toolkit';

import { selectUnclosedCount } from './counts';
import { selectDocument, selectDocumentGetter, selectMembership, selectRefusedChanges } from './selectors';
import { saveDraft, selectDraft } from './sync/drafts';
import { appendBatch, enqueueChanges } from './sync/queueThunks';
import { CodedError } from '../api/errors';
import { findTally, isCountEditable, isSameSubtotal } from '../domain/counts';
import { getDocument } from '../domain/replica';
import { addPieces } from '../domain/stock';

// Scans within this time share one request.
const ENTRY_SYNC_DELAY_MILLISECONDS = 1000;
// Stored with the drafts, which survive sign-out and a reset of the replica.
const DEVICE_ID_KEY = 'countDeviceId';

export const selectTally = (state, count, articleId) =>
  findTally(selectDocumentGetter(state), count, articleId);

/** The subtotal that this phone entered, or undefined. */
export function selectOwnSubtotal(state, count, articleId, round = count.round) {
  const author = {
    userId: selectMembership(state).userId,
    deviceId: selectDraft(state, DEVICE_ID_KEY),
    round,
  };
  return selectTally(state, count, articleId)?.subtotals.find((subtotal) => isSameSubtotal(subtotal, author));
}

const storedDeviceIds = new WeakMap();

/** Resolves once the id is in storage, so that no queued entry names an id that a restart would lose. */
async function getOrCreateDeviceId(dispatch, getState, { services, workspace }) {
  const deviceId = selectDraft(getState(), DEVICE_ID_KEY) ?? services.createId();
  if (storedDeviceIds.get(workspace) !== deviceId) {
    await dispatch(saveDraft(DEVICE_ID_KEY, deviceId));
    storedDeviceIds.set(workspace, deviceId);
  }
  return deviceId;
}

/** Resolves to the previous subtotals. `getQuantity` runs under the queue's lock, so rapid scans all count. */
const updateSubtotals =
  (countId, articleIds, getQuantity) =>
  async (dispatch, getState, { workspace }) => {
    const deviceId = await dispatch(getOrCreateDeviceId);
    let previousQuantities;
    await workspace.updateQueue((changes) => {
      const count = selectDocument(getState(), 'inventoryCounts', countId);
      if (!count) throw new CodedError('not_found');
      if (!isCountEditable(count)) throw new CodedError('count_read_only');
      previousQuantities = articleIds.map((id) => selectOwnSubtotal(getState(), count, id)?.quantity ?? null);
      const entries = articleIds.map((articleId, index) => ({
        entity: 'countEntry',
        payload: { countId, articleId, deviceId, quantity: getQuantity(previousQuantities[index]) },
      }));
      return appendBatch(workspace, changes, entries);
    });
    workspace.sync.syncAfter(ENTRY_SYNC_DELAY_MILLISECONDS);
    return previousQuantities;
  };

/** Replaces this phone's subtotal; null removes it. Resolves to `[previousQuantity]`. */
export const setSubtotal = (countId, articleId, quantity) =>
  updateSubtotals(countId, [articleId], () => quantity);

/** Resolves to `[previousQuantity]`. */
export const addToSubtotal = (countId, articleId, pieces) =>
  updateSubtotals(countId, [articleId], (previous) => addPieces(previous ?? 0, pieces));

/** Removes `subtotals` that the member entered on other phones. */
export const removeSubtotals = (countId, articleId, subtotals) =>
  enqueueChanges(
    ...subtotals.map(({ deviceId }) => ({
      entity: 'countEntry',
      payload: { countId, articleId, deviceId, quantity: null },
    })),
  );

export const countAsZero = (countId, articleIds) => updateSubtotals(countId, articleIds, () => '0');

/** `(state, count)`. The entries that were refused because `count`, or an earlier round of it, was read-only. */
export const selectLateEntries = createSelector(
  [selectRefusedChanges, (state) => state.workspace.collections, (_state, count) => count.seriesId],
  (changes, collections, seriesId) =>
    changes.filter(
      ({ entity, payload, error }) =>
        entity === 'countEntry' &&
        error.code === 'count_read_only' &&
        getDocument(collections, 'inventoryCounts', payload.countId)?.seriesId === seriesId,
    ),
);

export const discardEntries =
  (entries) =>
  (_dispatch, _getState, { workspace }) => {
    const ids = new Set(entries.map((entry) => entry.id));
    return workspace.updateQueue((changes) => changes.filter((change) => !ids.has(change.id)));
  };

/**
 * The count that can take the entries of `source`: its recount, or any editable count at its location if
 * `source` was cancelled or refused. A later, unrelated count must not get quantities from before it began.
 */
export function selectEntryTarget(state, source) {
  const target = selectUnclosedCount(state, source.locationId);
  const isRelated = target?.seriesId === source.seriesId || ['cancelled', 'refused'].includes(source.status);
  return target && isCountEditable(target) && isRelated ? target : undefined;
}

/** Moves the queued entries of the count `source` to its entry target, and drops its other unapplied changes. */
const moveEntries =
  (source) =>
  async (_dispatch, getState, { services, workspace }) => {
    await workspace.updateQueue((changes) => {
      const target = selectEntryTarget(getState(), source);
      if (!target) throw new CodedError('count_target_missing');
      const round = target.seriesId === source.seriesId ? source.round : target.round;
      const isStranded = ({ docId, payload, state }) =>
        (docId === source.id || payload?.countId === source.id) &&
        (state === 'refused' || (source.status === 'refused' && state === 'queued'));
      const isSuperseded = ({ payload, createdAt }) =>
        Date.parse(selectOwnSubtotal(getState(), target, payload.articleId, round)?.at) >
        Date.parse(createdAt);
      // At the end, because the target's creation may itself be queued. Each keeps the time at which it was counted.
      const nextBatchNumber = changes[changes.length - 1].batchNumber + 1;
      const movedEntries = changes
        .filter((change) => isStranded(change) && change.entity === 'countEntry' && !isSuperseded(change))
        .map((entry, index) => ({
          ...entry,
          id: services.createId(),
          payload: { ...entry.payload, countId: target.id, round },
          batchNumber: nextBatchNumber + index,
          state: 'queued',
          error: undefined,
        }));
      return [...changes.filter((change) => !isStranded(change)), ...movedEntries];
    });
    workspace.sync.syncNow();
  };

/** Moves `entry` together with all other refused entries of its count. */
export const moveRefusedEntries = (entry) => async (dispatch, getState) => {
  const count = selectDocument(getState(), 'inventoryCounts', entry.payload.countId);
  if (!count) throw new CodedError('not_found');
  await dispatch(moveEntries(count));
};

/** For a refused `creation`: the count that someone else started first takes over its entries. */
export const joinUnclosedCount = (creation) =>
  moveEntries({ id: creation.docId, locationId: creation.payload.locationId, status: 'refused' });
