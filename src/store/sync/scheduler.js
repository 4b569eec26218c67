// Decides when to sync: on request, on a live update, on foreground, on reconnect, on a timer, on retry.
import { synchronise } from './engine';
import { uploadQueuedFiles } from './uploads';
import { createLiveUpdates } from '../../api/liveUpdates';

const POLL_INTERVAL_MILLISECONDS = 120_000;
const CLOCK_TICK_MILLISECONDS = 20_000;
const SOCKET_RETRY_MILLISECONDS = 15_000;
const FIRST_RETRY_MILLISECONDS = 1000;
const MAX_RETRY_MILLISECONDS = 60_000;

function addJitter(milliseconds) {
  return milliseconds * (0.5 + Math.random() / 2);
}

/** Starts syncing `workspace` once `ready` resolves. */
export function createSyncScheduler(workspace, ready) {
  const { services } = workspace;
  let timer = null;
  let timerDueAt = Infinity;
  let runningSync = null;
  let nextSync = null;
  let isUploading = false;
  let hasSynced = false;
  let failureCount = 0;

  const liveUpdates = createLiveUpdates({
    apiUrl: services.apiUrl,
    createSocket: services.createSocket,
    getHandshake: () => ({ accessToken: workspace.getAccessToken(), orgId: workspace.orgId }),
    async onVersion(syncVersion) {
      await runningSync;
      if (syncVersion > workspace.getState().checkpoint.syncVersion) syncNow();
    },
    onClose: () => syncAfter(addJitter(SOCKET_RETRY_MILLISECONDS)),
  });

  /** Syncs within `delay` milliseconds. An earlier timer stays. */
  function syncAfter(delay) {
    const dueAt = services.getTime() + delay;
    if (!workspace.isOpen() || dueAt >= timerDueAt) return;
    clearTimeout(timer);
    timerDueAt = dueAt;
    timer = setTimeout(syncNow, delay);
  }

  function scheduleRetry() {
    syncAfter(addJitter(Math.min(FIRST_RETRY_MILLISECONDS * 2 ** failureCount, MAX_RETRY_MILLISECONDS)));
    failureCount += 1;
  }

  // Beside the sync, so that a slow upload holds up only the changes that refer to its file.
  async function runUploads() {
    if (isUploading) return;
    isUploading = true;
    const hasUploaded = await uploadQueuedFiles(workspace).catch(() =>
      syncAfter(addJitter(SOCKET_RETRY_MILLISECONDS)),
    );
    isUploading = false;
    if (hasUploaded) syncNow();
  }

  async function runSync() {
    await ready;
    if (!workspace.isOpen()) return;
    clearTimeout(timer);
    timerDueAt = Infinity;
    try {
      await synchronise(workspace, { isConnectionProven: hasSynced && !workspace.getState().syncFailure });
      hasSynced = true;
      if (!workspace.isOpen()) return;
      workspace.setState({ syncFailure: null });
      failureCount = 0;
      liveUpdates.connect();
      syncAfter(POLL_INTERVAL_MILLISECONDS);
      runUploads();
    } catch (error) {
      workspace.setState({ syncFailure: error.code ?? 'unexpected' });
      if (error.code === 'not_a_member') {
        // If this fails, the retry meets the same refusal and calls it again.
        workspace.onDeactivated().catch(() => {});
      }
      scheduleRetry();
    }
  }

  /** Resolves, and never rejects, when a sync that started after this call has ended. */
  function syncNow() {
    if (!runningSync) {
      runningSync = runSync().finally(() => {
        runningSync = null;
      });
      return runningSync;
    }
    nextSync ??= runningSync.then(() => {
      nextSync = null;
      return syncNow();
    });
    return nextSync;
  }

  function updateClock() {
    workspace.setState({ now: workspace.getServerTime() });
  }

  const clockTimer = setInterval(updateClock, CLOCK_TICK_MILLISECONDS);
  const subscriptions = [
    services.lifecycle.addForegroundListener(() => {
      updateClock();
      // A socket can die unnoticed while the app is suspended.
      liveUpdates.disconnect();
      syncNow();
    }),
    services.lifecycle.addConnectionListener((isConnected) => {
      liveUpdates.disconnect();
      if (!isConnected) workspace.setState({ syncFailure: 'offline' });
      syncNow();
    }),
  ];
  syncNow();

  return {
    syncNow,
    syncAfter,
    stop() {
      clearTimeout(timer);
      clearInterval(clockTimer);
      subscriptions.forEach((subscription) => subscription.remove());
      liveUpdates.disconnect();
    },
  };
}
