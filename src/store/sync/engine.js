// One sync: send the queue, then follow the feed until the replica is current.
import { isRefusal } from '../../api/errors';
import { selectNextRequest, serialiseChange } from '../../domain/queue';
import { applySyncPage } from '../../domain/replica';

const SCHEMA_VERSION = 1;

/** Applies `fieldsById` (change id to fields) to the queue. */
export function updateChanges(workspace, fieldsById) {
  return workspace.updateQueue((changes) =>
    changes.map((change) =>
      fieldsById.has(change.id) ? { ...change, ...fieldsById.get(change.id) } : change,
    ),
  );
}

export function buildRefusal({ code, params }) {
  return { state: 'refused', error: { code, params } };
}

/** Selects and marks in one queue update, so that no change is cancelled or coalesced between the two. */
async function claimNextRequest(workspace) {
  let request = [];
  await workspace.updateQueue((changes) => {
    request = selectNextRequest(changes);
    return changes.map((change) =>
      change.state === 'queued' && request.includes(change) ? { ...change, state: 'attempted' } : change,
    );
  });
  return request;
}

async function sendChanges(workspace, request) {
  try {
    const data = { schemaVersion: SCHEMA_VERSION, changes: request.map(serialiseChange) };
    const { results } = await workspace.request({ method: 'post', url: '/changes', data });
    return results.map((result) =>
      result.status === 'applied' ? { state: 'accepted' } : buildRefusal(result.error),
    );
  } catch (error) {
    if (isRefusal(error)) return request.map(() => buildRefusal(error));
    throw error;
  }
}

function hasSendableChanges(workspace) {
  return selectNextRequest(workspace.getState().changes).length > 0;
}

async function pushChanges(workspace) {
  while (hasSendableChanges(workspace)) {
    const request = await claimNextRequest(workspace);
    const outcomes = await sendChanges(workspace, request);
    await updateChanges(workspace, new Map(request.map((change, index) => [change.id, outcomes[index]])));
  }
}

function buildCheckpoint(previous, page, deviceTime) {
  const serverTime = Date.parse(page.serverTime);
  return {
    cursor: page.cursor,
    syncVersion: page.syncVersion,
    syncedAt: page.hasMore ? previous.syncedAt : serverTime,
    clockOffset: serverTime - deviceTime,
    articleCount: page.hasMore ? (page.articleCount ?? previous.articleCount) : null,
  };
}

/** Fetches and stores one page. Returns whether there are more. */
async function pullPage(workspace) {
  const since = workspace.getState().checkpoint.cursor ?? undefined;
  const page = await workspace.request({ url: '/sync', params: { since } });
  const deviceTime = workspace.services.getTime();

  await workspace.runExclusive('replica', async () => {
    const state = workspace.getState();
    if (page.reset) {
      // The cursor goes first in memory too, so that a failure from here on starts the download again.
      workspace.setState({ checkpoint: { ...state.checkpoint, cursor: null }, cache: {} });
      await workspace.replicaStorage.erase();
    }
    const collections = applySyncPage(state.collections, page);
    const checkpoint = buildCheckpoint(state.checkpoint, page, deviceTime);
    await workspace.replicaStorage.writeChanges(page.reset ? {} : state.collections, collections, checkpoint);
    const syncFailure = state.syncFailure === 'offline' ? null : state.syncFailure;
    workspace.setState({ collections, checkpoint, syncFailure, now: Date.parse(page.serverTime) });
  });
  return page.hasMore;
}

/** Pushes and pulls alternate, so the replica that has just become current holds every accepted change. */
async function retireAcceptedChanges(workspace) {
  if (workspace.getState().changes.some((change) => change.state === 'accepted')) {
    await workspace.updateQueue((changes) => changes.filter((change) => change.state !== 'accepted'));
  }
}

export async function synchronise(workspace, { isConnectionProven }) {
  // A pull tests a doubtful connection first, because only a change that was never attempted can be withdrawn.
  if (!isConnectionProven && hasSendableChanges(workspace)) {
    await pullPage(workspace);
  }

  let pushError = null;
  let hasMore = true;
  while (hasMore) {
    if (!pushError) {
      pushError = await pushChanges(workspace).catch((error) => error);
    }
    // After any other failure to push, the replica can still be kept current.
    if (pushError?.code === 'offline') throw pushError;
    hasMore = await pullPage(workspace);
  }
  await retireAcceptedChanges(workspace);
  if (pushError) throw pushError;
}
