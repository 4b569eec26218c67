import { createStorageArea } from './storage';
import { groupBy, sortBy } from '../../utils/collections';

/** The function at index `n` converts a stored change from format version `n + 1` to `n + 2`. */
const QUEUE_MIGRATIONS = [];

function groupByBatch(changes) {
  return groupBy(changes, (change) => String(change.batchNumber));
}

/** Returns both queues without the whole batches that they start with, so that appending compares little. */
export function dropCommonBatches(first, second) {
  let index = 0;
  while (index < first.length && first[index] === second[index]) index += 1;
  const firstChangedBatches = [first[index]?.batchNumber, second[index]?.batchNumber];
  while (index > 0 && firstChangedBatches.includes(first[index - 1].batchNumber)) index -= 1;
  return [first.slice(index), second.slice(index)];
}

function isSameBatch(first, second) {
  return first?.length === second.length && second.every((change, index) => change === first[index]);
}

/**
 * Stores each batch of changes as one entry. A batch is therefore written whole or not at all, and a long
 * queue neither slows down the next write nor outgrows the size that Android can read back.
 */
export function createQueueStorage(storage, membershipId, migrations = QUEUE_MIGRATIONS) {
  const area = createStorageArea(storage, membershipId, 'queue');
  const formatVersion = migrations.length + 1;

  return {
    async readChanges() {
      const entries = sortBy(await area.readAllEntries(), ([key]) => Number(key));
      return entries.flatMap(([key, batch]) => {
        if (!(batch.formatVersion <= formatVersion)) {
          throw new Error(`Queue batch ${key} has the unknown formatVersion ${batch.formatVersion}`);
        }
        return migrations
          .slice(batch.formatVersion - 1)
          .reduce((changes, migrate) => changes.map(migrate), batch.changes);
      });
    },

    async writeChangedBatches(previousChanges, changes) {
      const previousBatches = groupByBatch(previousChanges);
      const changedBatches = [...groupByBatch(changes)].filter(
        ([key, batch]) => !isSameBatch(previousBatches.get(key), batch),
      );
      await area.writeEntries(changedBatches.map(([key, batch]) => [key, { formatVersion, changes: batch }]));
      return changedBatches.length;
    },

    async removeEmptiedBatches(previousChanges, changes) {
      const batches = groupByBatch(changes);
      await area.removeEntries([...groupByBatch(previousChanges).keys()].filter((key) => !batches.has(key)));
    },
  };
}
