import { Mutex } from 'async-mutex';

import { createQueueStorage, dropCommonBatches } from './queueStorage';
import { restoreCatalogue, restoreReplica } from './replicaRestore';
import { createReplicaStorage } from './replicaStorage';
import { createSyncScheduler } from './scheduler';
import { createStorageArea } from './storage';
import { workspaceUpdated } from './workspaceState';
import { CodedError } from '../../api/errors';

/**
 * Opens one membership as `runtime.workspace`: its storage, its API client and its sync. Asynchronous work
 * holds on to the workspace that started it, so after `close` a late response reaches neither state nor storage.
 */
export async function openWorkspace({ entry, runtime, dispatch, getState, onDeactivated }) {
  const { services, client } = runtime;
  const { id: membershipId, orgId } = entry.membership;
  const queueStorage = createQueueStorage(services.storage, membershipId);
  const mutexes = { queue: new Mutex(), replica: new Mutex(), drafts: new Mutex() };
  let isOpen = true;

  function requireOpen() {
    if (!isOpen) throw new CodedError('workspace_closed');
  }

  const workspace = {
    membershipId,
    orgId,
    services,
    onDeactivated,
    getAccessToken: client.getAccessToken,
    replicaStorage: createReplicaStorage(services.storage, membershipId),
    draftStorage: createStorageArea(services.storage, membershipId, 'drafts'),
    cacheStorage: createStorageArea(services.storage, membershipId, 'cache'),

    isOpen: () => isOpen,
    getState: () => getState().workspace,
    getServerTime: () => services.getTime() + workspace.getState().checkpoint.clockOffset,

    setState(fields) {
      if (isOpen) dispatch(workspaceUpdated(fields));
    },

    async request(config) {
      requireOpen();
      const body = await client.request({
        ...config,
        headers: { ...config.headers, 'X-Organisation-Id': orgId },
      });
      requireOpen();
      return body;
    },

    /** Runs `write` after the earlier writes to `area`. `close` waits for it. */
    runExclusive: (area, write) =>
      mutexes[area].runExclusive(() => {
        requireOpen();
        return write();
      }),

    /** Replaces the queue by `update(changes)`: in storage first, and in the state only if that succeeded. */
    updateQueue: (update) =>
      workspace.runExclusive('queue', async () => {
        const previousChanges = workspace.getState().changes;
        const changes = update(previousChanges);
        const tails = dropCommonBatches(previousChanges, changes);
        const writtenBatchCount = await queueStorage.writeChangedBatches(...tails);
        await queueStorage.removeEmptiedBatches(...tails).catch((error) => {
          // What was written will be sent, so the update must count as done. The old batch is a superseded
          // cart or an accepted change, which is harmless if it is restored later.
          if (writtenBatchCount === 0) throw error;
        });
        workspace.setState({ changes });
      }),

    async close() {
      isOpen = false;
      workspace.sync.stop();
      await Promise.all(Object.values(mutexes).map((mutex) => mutex.waitForUnlock()));
    },
  };

  const changes = await queueStorage.readChanges();
  const drafts = Object.fromEntries(await workspace.draftStorage.readAllEntries());
  const { collections, checkpoint, catalogueKeys } = await restoreReplica(workspace);
  const cache = Object.fromEntries(await workspace.cacheStorage.readAllEntries().catch(() => []));
  const now = services.getTime() + checkpoint.clockOffset;
  runtime.workspace = workspace;
  workspace.setState({ entry, changes, drafts, collections, checkpoint, cache, now });

  // The Dashboard is shown while the catalogue is still being read.
  workspace.sync = createSyncScheduler(workspace, restoreCatalogue(workspace, catalogueKeys));
}
