import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import { persistReducer, persistStore } from 'redux-persist';

import { preferencesSlice } from './preferencesSlice';
import { createHttpClient } from '../api/http';
import { sessionSlice } from './session/sessionSlice';
import { reduceWorkspace } from './sync/workspaceState';

/**
 * What each thunk receives as its third argument.
 *
 * @typedef {object} Runtime
 * @property {object} services The device adapters, or their stand-ins.
 * @property {(config: object) => Promise<any>} sendRequest Sends a request without a token.
 * @property {Mutex} sessionMutex Keeps opening and closing workspaces from overlapping.
 * @property {ReturnType<import('../api/authenticatedClient').createAuthenticatedClient> | null} client
 * @property {object | null} workspace The open membership; see `sync/workspace.js`.
 */

export function createStore(services) {
  /** @type {Runtime} */
  const runtime = {
    services,
    sendRequest: createHttpClient({ apiUrl: services.apiUrl, adapter: services.httpAdapter }),
    sessionMutex: new Mutex(),
    client: null,
    workspace: null,
  };
  // Only preferences go through redux-persist. It reports no failed write, and replaces what it fails to
  // read, so the queue and the replica use storage directly.
  const persistConfig = { key: 'preferences', version: 1, storage: services.storage, timeout: 0 };

  const store = configureStore({
    reducer: combineReducers({
      preferences: persistReducer(persistConfig, preferencesSlice.reducer),
      session: sessionSlice.reducer,
      workspace: reduceWorkspace,
    }),
    // Both checks would walk the whole catalogue on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: runtime },
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
  persistStore(store);
  return store;
}
