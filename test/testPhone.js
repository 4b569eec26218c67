import { createTestServices } from './testServices';
import { createFakeBackend } from '../dev/fake-server/backend';
import { FAKE_LOGINS } from '../dev/fake-server/seed';
import { createStore } from '../src/store/createStore';
import { requestSignInCode, restoreSession, signIn } from '../src/store/session/sessionThunks';
import { syncNow } from '../src/store/sync/queueThunks';

export const [REQUESTER, APPROVER, STOREKEEPER, ADMIN] = FAKE_LOGINS;

const runningPhones = new Set();

afterEach(() => Promise.all([...runningPhones].map((phone) => phone.kill())));

/** Starts the app's real store on `services`, against the in-memory `backend`. */
export async function startPhone({
  backend = createFakeBackend(),
  services = createTestServices(backend),
} = {}) {
  const store = createStore(services);
  const phone = {
    backend,
    services,
    store,
    dispatch: store.dispatch,
    select: (selector, ...args) => selector(store.getState(), ...args),
    sync: () => store.dispatch(syncNow()),
    findDocument: (collection, name) =>
      backend.listDocuments(collection).find((document) => document.name === name),

    async signIn(email) {
      await store.dispatch(requestSignInCode(email));
      await store.dispatch(signIn({ email, code: backend.codesByEmail.get(email) }));
      await phone.sync();
    },

    async kill() {
      runningPhones.delete(phone);
      await store.dispatch((_dispatch, _getState, runtime) => runtime.workspace?.close());
    },

    async restart() {
      await phone.kill();
      const restarted = await startPhone({ backend, services });
      await restarted.dispatch((_dispatch, _getState, runtime) => runtime.workspace?.sync.syncNow());
      return restarted;
    },

    async goOffline() {
      backend.switches.isOffline = true;
      await phone.sync();
    },

    async goOnline() {
      backend.switches.isOffline = false;
      await phone.sync();
    },
  };
  runningPhones.add(phone);
  await store.dispatch(restoreSession());
  return phone;
}

export async function startSignedInPhone(email = REQUESTER, options = {}) {
  const phone = await startPhone(options);
  await phone.signIn(email);
  return phone;
}
