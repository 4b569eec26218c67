import { CodedError } from '../../api/errors';

const SERVER_DATA_AREAS = ['checkpoint', 'replica', 'cache'];

function convertStorageError(error) {
  throw new CodedError('storage_failed', { cause: error });
}

/** JSON entries under `<membershipId>/<area>/`. Every method rejects if storage itself failed. */
export function createStorageArea(storage, membershipId, area) {
  const prefix = `${membershipId}/${area}/`;
  const addPrefix = (key) => prefix + key;

  async function listKeys() {
    const keys = await storage.getAllKeys().catch(convertStorageError);
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  async function readEntries(keys) {
    const entries =
      keys.length > 0 ? await storage.multiGet(keys.map(addPrefix)).catch(convertStorageError) : [];
    return entries.map(([key, json]) => [key.slice(prefix.length), JSON.parse(json)]);
  }

  async function writeEntries(entries) {
    if (entries.length === 0) return;
    await storage
      .multiSet(entries.map(([key, value]) => [addPrefix(key), JSON.stringify(value)]))
      .catch(convertStorageError);
  }

  async function removeEntries(keys) {
    if (keys.length === 0) return;
    await storage.multiRemove(keys.map(addPrefix)).catch(convertStorageError);
  }

  return {
    listKeys,
    readEntries,
    writeEntries,
    removeEntries,
    readAllEntries: async () => readEntries(await listKeys()),
    removeAllEntries: async () => removeEntries(await listKeys()),
  };
}

/** Erases what came from the server, the cursor first. The queue and the drafts are the user's and stay. */
export async function eraseServerData(storage, membershipId) {
  for (const area of SERVER_DATA_AREAS) {
    await createStorageArea(storage, membershipId, area).removeAllEntries();
  }
}
