import { createQueueStorage } from './queueStorage';
import { createMemoryStorage } from '../../../test/memoryStorage';

const CHANGE = { id: 'first', batchNumber: 1, payload: { text: 'Thanks' } };
const MIGRATIONS = [(change) => ({ ...change, payload: { note: change.payload.text } })];

let storage;

beforeEach(() => {
  storage = createMemoryStorage();
});

it('migrates a queue that an older format stored', async () => {
  await createQueueStorage(storage, 'member', []).writeChangedBatches([], [CHANGE]);

  const changes = await createQueueStorage(storage, 'member', MIGRATIONS).readChanges();

  expect(changes).toEqual([{ id: 'first', batchNumber: 1, payload: { note: 'Thanks' } }]);
});

it('does not migrate a queue in the current format', async () => {
  const queueStorage = createQueueStorage(storage, 'member', MIGRATIONS);
  await queueStorage.writeChangedBatches([], [CHANGE]);

  expect(await queueStorage.readChanges()).toEqual([CHANGE]);
});

it('refuses a queue that a newer format stored', async () => {
  await createQueueStorage(storage, 'member', MIGRATIONS).writeChangedBatches([], [CHANGE]);

  await expect(createQueueStorage(storage, 'member', []).readChanges()).rejects.toThrow(
    'unknown formatVersion 2',
  );
});
