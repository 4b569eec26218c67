// The app's real store and sync engine in Node, against a real server.
import { randomUUID } from 'node:crypto';

import { WebSocket } from 'ws';

import { createMemoryStorage } from './memoryStorage';
import { createStore } from '../src/store/createStore';
import { requestSignInCode, restoreSession, signIn } from '../src/store/session/sessionThunks';
import { syncNow } from '../src/store/sync/queueThunks';

/** A file's path is also its URI. */
function createMemoryFiles() {
  const contents = new Map();
  return {
    findFile: async (path) => (contents.has(path) ? path : null),
    writeFile: async (path, content) => contents.set(path, content) && path,
    deleteFile: async (path) => void contents.delete(path),
    async createUploadForm(uri) {
      const form = new FormData();
      form.append('file', new Blob([contents.get(uri)]), 'upload');
      return form;
    },
  };
}

function createServices(server, phone) {
  const subscription = { remove() {} };
  return {
    apiUrl: server.apiUrl,
    createId: randomUUID,
    createSocket: (url) => new WebSocket(url),
    getTime: Date.now,
    storage: phone.storage,
    secureStorage: phone.secureStorage,
    files: phone.files,
    lifecycle: { addForegroundListener: () => subscription, addConnectionListener: () => subscription },
  };
}

/**
 * `wrapServices(services, run)` replaces devices for one run of the app; `run.isKilled` tells when it ends.
 * Call `restart()` to start the app.
 */
export function createHeadlessPhone(server, wrapServices = (services) => services) {
  let run = null;
  const phone = {
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    files: createMemoryFiles(),

    dispatch: (action) => run.store.dispatch(action),
    select: (selector, ...args) => selector(run.store.getState(), ...args),
    sync: () => phone.dispatch(syncNow()),

    kill() {
      run.isKilled = true;
      phone.dispatch((_dispatch, _getState, runtime) => runtime.workspace?.sync.stop());
    },

    async restart() {
      if (run) phone.kill();
      run = { isKilled: false };
      run.store = createStore(wrapServices(createServices(server, phone), run));
      await phone.dispatch(restoreSession());
    },

    async signIn(email) {
      const code = await server.receiveSignInCode(email, () => phone.dispatch(requestSignInCode(email)));
      await phone.dispatch(signIn({ email, code }));
    },
  };
  return phone;
}
