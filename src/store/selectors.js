// The selectors that every feature builds on. Documents come from the replica with the queue projected.
import { createSelector } from '@reduxjs/toolkit';

import { collapseCountEntries } from '../domain/counts';
import { isPriceLive } from '../domain/prices';
import { projectChanges } from '../domain/projections';
import { findBlockedChanges, isBackgroundChange, isUnsent } from '../domain/queue';
import { countDocuments, getDocument, getShards, listDocuments } from '../domain/replica';
import { coversLocation } from '../domain/roles';
import { sortByName } from '../utils/collections';
import { convertToLocalTime, getDatePart } from '../utils/dates';
import { memoizeByObject } from '../utils/memoize';

export const selectChanges = (state) => state.workspace.changes;
export const selectCheckpoint = (state) => state.workspace.checkpoint;
export const selectNow = (state) => state.workspace.now;
export const selectSyncFailure = (state) => state.workspace.syncFailure;
export const selectIsOffline = (state) => state.workspace.syncFailure === 'offline';
export const selectIsWorkspaceOpen = (state) => state.workspace.entry !== null;

/** @returns {import('../domain/roles').Membership} */
export function selectMembership({ workspace: { entry, collections } }) {
  return getDocument(collections, 'memberships', entry?.membership.id) ?? entry?.membership;
}

function selectReplicatedOrganisation({ workspace: { entry, collections } }) {
  return getDocument(collections, 'organisations', entry?.organisation.id) ?? entry?.organisation;
}

// The cart has its own selector, so that editing it leaves every other document as it is.
const listProjectedChanges = memoizeByObject((changes) =>
  changes.filter((change) => change.state !== 'refused' && change.entity !== 'cart'),
);

const getLastProjection = memoizeByObject((collections) => ({ changes: [], result: collections }));

/** Projects only the newly appended changes where it can, so a long offline queue costs nothing per edit. */
export function selectCollections(state) {
  const { collections } = state.workspace;
  const changes = listProjectedChanges(state.workspace.changes);
  const last = getLastProjection(collections);
  if (last.changes !== changes) {
    const isAppended = last.changes.every((change, index) => change.id === changes[index]?.id);
    const actor = { membership: selectMembership(state), organisation: selectReplicatedOrganisation(state) };
    last.result = isAppended
      ? projectChanges(last.result, changes.slice(last.changes.length), actor)
      : projectChanges(collections, changes, actor);
    last.changes = changes;
  }
  return last.result;
}

export const selectDocument = (state, collection, id) =>
  getDocument(selectCollections(state), collection, id);
export const selectDocuments = (state, collection) => listDocuments(selectCollections(state), collection);
export const selectArticleShards = (state) => getShards(selectCollections(state), 'articles');

/** Returns `getDocument(collection, id)` for the current state, as the domain functions take it. */
export const selectDocumentGetter = createSelector(
  [selectCollections],
  (collections) => (collection, id) => getDocument(collections, collection, id),
);

const listActiveByName = memoizeByObject((documents) =>
  sortByName(documents.filter((document) => document.active)),
);

/** For master data such as suppliers or cost centres. Sorted by name. */
export const selectActiveDocuments = (state, collection) =>
  listActiveByName(selectDocuments(state, collection));

/** @returns {import('../api/schema').components['schemas']['OrganisationDocument']} */
export function selectOrganisation(state) {
  const organisation = selectReplicatedOrganisation(state);
  return selectDocument(state, 'organisations', organisation?.id) ?? organisation;
}

export const selectCurrency = (state) => selectOrganisation(state)?.currency;
export const selectTimeZone = (state) => selectOrganisation(state)?.timeZone ?? 'UTC';
export const selectLocalNow = createSelector([selectNow, selectTimeZone], convertToLocalTime);
export const selectToday = (state) => getDatePart(selectLocalNow(state));

/** The active locations at which the member may act. */
export const selectOwnLocations = createSelector(
  [(state) => selectActiveDocuments(state, 'locations'), selectMembership],
  (locations, membership) => locations.filter((location) => coversLocation(membership, location.id)),
);

/** False until the first sync has delivered the small collections. */
export const selectHasReplica = (state) => selectCheckpoint(state).cursor !== null;

/** Null when the catalogue is complete, and otherwise the loaded share from 0 to 1. */
export function selectCatalogueProgress(state) {
  const { checkpoint, collections, isCatalogueRestored } = state.workspace;
  if (!isCatalogueRestored || checkpoint.cursor === null) return 0;
  return checkpoint.articleCount
    ? Math.min(1, countDocuments(collections, 'articles') / checkpoint.articleCount)
    : null;
}

export const selectArePricesLive = (state) =>
  isPriceLive({
    fetchedAt: selectCheckpoint(state).syncedAt,
    now: selectNow(state),
    isOffline: selectIsOffline(state),
  });

export const selectUnsentChanges = createSelector([selectChanges], (changes) =>
  collapseCountEntries(changes.filter((change) => isUnsent(change) && !isBackgroundChange(change))),
);
export const selectRefusedChanges = createSelector([selectChanges], (changes) =>
  changes.filter((change) => change.state === 'refused'),
);
export const selectWaitingChanges = createSelector([selectChanges], (changes) =>
  findBlockedChanges(changes, (change) => change.state === 'refused'),
);
export const selectPendingCount = (state) => selectUnsentChanges(state).length;
export const selectRefusedCount = (state) => selectRefusedChanges(state).length;
