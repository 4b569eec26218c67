// The state of the open membership. A plain reducer, because Immer would freeze the whole catalogue.
import { createAction } from '@reduxjs/toolkit';

export const EMPTY_CHECKPOINT = {
  cursor: null,
  syncVersion: 0,
  syncedAt: null,
  clockOffset: 0,
  articleCount: null,
};

const initialState = {
  // The membership and organisation from sign-in, which stand in until the replica has them.
  entry: null,
  collections: {},
  // `syncedAt` is the last completed sync; `articleCount` is set while a first sync loads the catalogue.
  checkpoint: EMPTY_CHECKPOINT,
  isCatalogueRestored: false,
  changes: [],
  drafts: {},
  cache: {},
  // The code of the error that ended the last sync, or null.
  syncFailure: null,
  // The server's time in milliseconds, as of the last tick.
  now: 0,
};

export const workspaceUpdated = createAction('workspace/updated');
export const workspaceClosed = createAction('workspace/closed');

export function reduceWorkspace(state = initialState, action) {
  if (workspaceUpdated.match(action)) return { ...state, ...action.payload };
  return workspaceClosed.match(action) ? initialState : state;
}
