// The replica's data structure: `{ [collection]: Shard[] }`, where a shard maps ids to stored documents.
// A change copies only the shards that it touches, so everything derived from the others stays cached.
import { compactArticle, expandArticle } from './articleRow';
import { memoizeByObject } from '../utils/memoize';

// Raising this discards each phone's replica, which is then downloaded again. The queue is kept.
export const REPLICA_SCHEMA_VERSION = 1;

// Each shard is one storage entry, and Android cannot read an entry above about 2 MB.
const SHARD_COUNTS = { articles: 128, orders: 128 };
const DEFAULT_SHARD_COUNT = 32;

const NO_SHARDS = [];

/** Uses the leading digits of the id, so that a page of documents in id order fills adjacent shards. */
function getShardIndex(collection, id) {
  return Math.floor((parseInt(id.slice(0, 2), 16) * (SHARD_COUNTS[collection] ?? DEFAULT_SHARD_COUNT)) / 256);
}

function encodeDocument(collection, document) {
  return collection === 'articles' ? compactArticle(document) : document;
}

function decodeDocument(stored) {
  return Array.isArray(stored) ? expandArticle(stored) : stored;
}

/** The array is sparse: a shard that never held a document is missing. */
export function getShards(collections, collection) {
  return collections[collection] ?? NO_SHARDS;
}

export function getDocument(collections, collection, id) {
  return id
    ? decodeDocument(getShards(collections, collection)[getShardIndex(collection, id)]?.[id])
    : undefined;
}

const listShardDocuments = memoizeByObject((shards) =>
  shards.flatMap((shard) => Object.values(shard ?? {}).map(decodeDocument)),
);

/** Returns the same array until the collection changes. For articles, use `searchArticles` instead. */
export function listDocuments(collections, collection) {
  return listShardDocuments(getShards(collections, collection));
}

const countShardDocuments = memoizeByObject((shard) => Object.keys(shard).length);

export function countDocuments(collections, collection) {
  return getShards(collections, collection).reduce(
    (sum, shard) => sum + (shard ? countShardDocuments(shard) : 0),
    0,
  );
}

/** Writes to a copy of `baseCollections`. `getCollections` returns the result so far. */
export function createReplicaEditor(baseCollections) {
  let collections = baseCollections;

  function getWritableShard(collection, id) {
    if (collections === baseCollections) {
      collections = { ...baseCollections };
    }
    if (collections[collection] === baseCollections[collection]) {
      collections[collection] = getShards(baseCollections, collection).slice();
    }
    const shards = collections[collection];
    const index = getShardIndex(collection, id);
    if (shards[index] === getShards(baseCollections, collection)[index]) {
      shards[index] = { ...shards[index] };
    }
    return shards[index];
  }

  return {
    getCollections: () => collections,
    getDocument: (collection, id) => getDocument(collections, collection, id),
    putDocument(collection, document) {
      getWritableShard(collection, document.id)[document.id] = encodeDocument(collection, document);
    },
    removeDocument(collection, id) {
      delete getWritableShard(collection, id)[id];
    },
  };
}

/** @param {import('../api/schema').components['schemas']['SyncPage']} page */
export function applySyncPage(collections, page) {
  const editor = createReplicaEditor(page.reset ? {} : collections);
  for (const tombstone of page.tombstones) {
    editor.removeDocument(tombstone.collection, tombstone.docId);
  }
  for (const [collection, documents] of Object.entries(page.documents)) {
    documents.forEach((document) => editor.putDocument(collection, document));
  }
  return editor.getCollections();
}

/** Drops the documents that the server no longer replicates because they closed before `oldestTime`. */
export function removeExpiredDocuments(collections, oldestTime) {
  const editor = createReplicaEditor(collections);
  for (const collection of Object.keys(collections).filter((name) => name !== 'articles')) {
    for (const document of listDocuments(collections, collection)) {
      const closedAt = collection === 'notifications' ? document.createdAt : document.closedAt;
      if (closedAt && Date.parse(closedAt) < oldestTime) {
        editor.removeDocument(collection, document.id);
      }
    }
  }
  return editor.getCollections();
}
