import { createStorageArea, eraseServerData } from './storage';
import { getShards, REPLICA_SCHEMA_VERSION } from '../../domain/replica';

const CHECKPOINT_KEY = 'current';

/** Stores one entry per shard, keyed `<collection>/<index>`, and the checkpoint that holds the cursor. */
export function createReplicaStorage(storage, membershipId) {
  const shardArea = createStorageArea(storage, membershipId, 'replica');
  const checkpointArea = createStorageArea(storage, membershipId, 'checkpoint');

  return {
    listShardKeys: shardArea.listKeys,
    erase: () => eraseServerData(storage, membershipId),

    /** Returns null if there is no replica in the current schema. */
    async readCheckpoint() {
      const [[, stored]] = await checkpointArea.readEntries([CHECKPOINT_KEY]);
      return stored?.schemaVersion === REPLICA_SCHEMA_VERSION ? stored.checkpoint : null;
    },

    /** Returns `collections` with the stored shards of `keys` added. */
    async readShards(keys, collections) {
      const result = { ...collections };
      for (const [key, shard] of await shardArea.readEntries(keys)) {
        const [collection, index] = key.split('/');
        result[collection] = getShards(result, collection).slice();
        result[collection][Number(index)] = shard;
      }
      return result;
    },

    /** The cursor is written last. If the app dies before that, the same page is fetched and applied again. */
    async writeChanges(previousCollections, collections, checkpoint) {
      const changedShards = Object.entries(collections).flatMap(([collection, shards]) =>
        shards.flatMap((shard, index) =>
          shard === getShards(previousCollections, collection)[index]
            ? []
            : [[`${collection}/${index}`, shard]],
        ),
      );
      await shardArea.writeEntries(changedShards);
      await checkpointArea.writeEntries([
        [CHECKPOINT_KEY, { schemaVersion: REPLICA_SCHEMA_VERSION, checkpoint }],
      ]);
    },
  };
}
