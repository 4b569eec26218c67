import { EMPTY_CHECKPOINT } from './workspaceState';
import { prepareShardIndex } from '../../domain/catalogueIndex';
import { getShards, removeExpiredDocuments } from '../../domain/replica';

const RETENTION_MILLISECONDS = 90 * 24 * 60 * 60 * 1000;
const SHARDS_PER_STEP = 8;

const EMPTY_REPLICA = { collections: {}, checkpoint: EMPTY_CHECKPOINT };

function isCatalogueKey(key) {
  return key.startsWith('articles/');
}

/**
 * Reads everything but the catalogue. An outdated or unreadable replica is given up: without a cursor,
 * the first sync erases it and downloads a new one.
 */
export async function restoreReplica({ replicaStorage }) {
  try {
    const checkpoint = await replicaStorage.readCheckpoint();
    if (!checkpoint) return { ...EMPTY_REPLICA, catalogueKeys: [] };
    const keys = await replicaStorage.listShardKeys();
    const stored = await replicaStorage.readShards(
      keys.filter((key) => !isCatalogueKey(key)),
      {},
    );
    const collections = removeExpiredDocuments(stored, checkpoint.syncedAt - RETENTION_MILLISECONDS);
    if (collections !== stored) {
      await replicaStorage.writeChanges(stored, collections, checkpoint);
    }
    return { collections, checkpoint, catalogueKeys: keys.filter(isCatalogueKey) };
  } catch {
    return { ...EMPTY_REPLICA, catalogueKeys: [] };
  }
}

/** Reads and indexes the article shards a few at a time, so that the interface stays responsive. */
export async function restoreCatalogue(workspace, keys) {
  try {
    let catalogue = {};
    for (let start = 0; start < keys.length && workspace.isOpen(); start += SHARDS_PER_STEP) {
      catalogue = await workspace.replicaStorage.readShards(
        keys.slice(start, start + SHARDS_PER_STEP),
        catalogue,
      );
      getShards(catalogue, 'articles').forEach(prepareShardIndex);
    }
    workspace.setState({
      collections: { ...workspace.getState().collections, ...catalogue },
      isCatalogueRestored: true,
    });
  } catch {
    workspace.setState({ ...EMPTY_REPLICA, isCatalogueRestored: true });
  }
}
