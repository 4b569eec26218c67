import { getLocalFilePath } from './uploads';

/**
 * Returns `changes` followed by one new batch.
 *
 * @param {{ entity: string, op?: string, docId?: string, payload?: object }[]} inputs `op` defaults to
 *   'create', and `docId` to a new id.
 */
export function appendBatch(workspace, changes, inputs) {
  const { createId } = workspace.services;
  const createdAt = new Date(workspace.getServerTime()).toISOString();
  const batchNumber = (changes[changes.length - 1]?.batchNumber ?? 0) + 1;
  const batch = inputs.map(({ entity, op = 'create', docId = createId(), payload }) => ({
    id: createId(),
    entity,
    op,
    docId,
    payload,
    createdAt,
    batchNumber,
    state: 'queued',
  }));
  return [...changes, ...batch];
}

/** Stores the changes in one write and starts a sync. Rejects, and queues nothing, if the write failed. */
export const enqueueChanges =
  (...inputs) =>
  async (_dispatch, _getState, { workspace }) => {
    await workspace.updateQueue((changes) => appendBatch(workspace, changes, inputs));
    workspace.sync.syncNow();
  };

/**
 * Copies a picked file into the app's documents and returns the URL by which a payload refers to it.
 * Enqueue `buildUploadChange(url)` before, or together with, the change that uses it.
 */
export const keepFile =
  (sourceUri) =>
  async (_dispatch, _getState, { workspace, services }) => {
    const fileId = services.createId();
    await services.files.copyFile(sourceUri, getLocalFilePath(workspace.membershipId, fileId));
    return `/files/${fileId}`;
  };

export function getFileId(url) {
  return url.split('/').pop();
}

export function buildUploadChange(url) {
  return { entity: 'file', docId: getFileId(url) };
}

/** A refusal is stored under the change's id, so the retry needs a new one. */
export const retryChange =
  (changeId) =>
  async (_dispatch, _getState, { workspace, services }) => {
    await workspace.updateQueue((changes) =>
      changes.map((change) =>
        change.id === changeId
          ? { ...change, id: services.createId(), state: 'queued', error: undefined }
          : change,
      ),
    );
    workspace.sync.syncNow();
  };

export const discardChange =
  (changeId) =>
  async (_dispatch, _getState, { workspace }) => {
    await workspace.updateQueue((changes) => changes.filter((change) => change.id !== changeId));
    workspace.sync.syncNow();
  };

export const syncNow =
  () =>
  (_dispatch, _getState, { workspace }) =>
    workspace.sync.syncNow();
