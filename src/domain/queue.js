// Pure rules of the pending-change queue.
import { memoizeByObject } from '../utils/memoize';

/**
 * @typedef {object} PendingChange
 * @property {string} id
 * @property {string} entity
 * @property {'create' | 'update' | 'delete'} op
 * @property {string} docId
 * @property {object} [payload]
 * @property {string} createdAt
 * @property {number} batchNumber Changes that were enqueued together share it, and one storage entry.
 * @property {'queued' | 'attempted' | 'accepted' | 'refused'} state A change is immutable once attempted.
 * @property {{ code: string, params: object }} [error]
 */

const MAX_REQUEST_CHANGE_COUNT = 100;
const MAX_REQUEST_CHARACTERS = 1_000_000;
const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
// Bookkeeping, which the pending count leaves out.
const BACKGROUND_ENTITIES = ['cart', 'file', 'notificationRead', 'user'];

export function isUnsent(change) {
  return change.state === 'queued' || change.state === 'attempted';
}

export function isUpload(change) {
  return change.entity === 'file';
}

export function isBackgroundChange(change) {
  return BACKGROUND_ENTITIES.includes(change.entity);
}

const describePayload = memoizeByObject((payload) => {
  const json = JSON.stringify(payload);
  return { length: json.length, referencedIds: json.match(UUID_PATTERN) ?? [] };
});

/** A change depends on each earlier change whose document it names, in its `docId` or its payload. */
function dependsOnAny(change, docIds) {
  if (docIds.size === 0) return false;
  const referencedIds = change.payload ? describePayload(change.payload).referencedIds : [];
  return docIds.has(change.docId) || referencedIds.some((id) => docIds.has(id));
}

/** Returns the unsent changes that depend, directly or not, on a creation for which `isBlocking` holds. */
export function findBlockedChanges(changes, isBlocking) {
  const blockedDocIds = new Set();
  const blockedChanges = new Set();
  for (const change of changes) {
    if (isUnsent(change) && dependsOnAny(change, blockedDocIds)) {
      blockedChanges.add(change);
    }
    if (change.op === 'create' && (isBlocking(change) || blockedChanges.has(change))) {
      blockedDocIds.add(change.docId);
    }
  }
  return blockedChanges;
}

/**
 * Returns the changes of the next request, in order. It skips those that wait for a refused change or an
 * upload, and ends before one that depends on a creation in the same request, which may yet be refused.
 */
export function selectNextRequest(changes) {
  const blockedChanges = findBlockedChanges(
    changes,
    (change) => change.state === 'refused' || (isUpload(change) && isUnsent(change)),
  );
  const request = [];
  const createdDocIds = new Set();
  let characterCount = 0;
  for (const change of changes.filter(
    (entry) => isUnsent(entry) && !isUpload(entry) && !blockedChanges.has(entry),
  )) {
    characterCount += change.payload ? describePayload(change.payload).length : 0;
    const isFull = request.length === MAX_REQUEST_CHANGE_COUNT || characterCount > MAX_REQUEST_CHARACTERS;
    if (request.length > 0 && (isFull || dependsOnAny(change, createdDocIds))) break;
    request.push(change);
    if (change.op === 'create') createdDocIds.add(change.docId);
  }
  return request;
}

/** The form that `POST /changes` takes. */
export function serialiseChange({ id, entity, op, docId, payload, createdAt }) {
  return { id, entity, op, docId, payload, createdAt };
}
