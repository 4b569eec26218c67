import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { createDatabase, dropDatabase } from '../../dev/environment/databases';
import { selectDocuments } from '../../src/store/selectors';
import { createHeadlessPhone } from '../../test/headlessPhone';
import { expect, test } from '../support/fixtures';
import { REQUESTER } from '../support/hotel';

const runProgram = promisify(execFile);

/** Follows docs/deployment.md, and resolves to the function that restores the backup. */
async function backUp(server) {
  const { DATABASE_URL, FILE_STORAGE_DIRECTORY } = server.env;
  const file = path.join(FILE_STORAGE_DIRECTORY, 'purser.dump');
  await runProgram('pg_dump', ['--format', 'custom', '--file', file, DATABASE_URL]);

  return async function restore() {
    await server.processes.worker.stop();
    await server.processes.api.stop();
    await dropDatabase(server.name);
    await createDatabase(server.name);
    await runProgram('pg_restore', ['--no-owner', '--exit-on-error', '--dbname', DATABASE_URL, file]);
    await server.runPurser('finish-restore');
    await Promise.all([server.startProcess('worker'), server.startProcess('api')]);
  };
}

const getSequenceNumber = (order) => Number(order.number.split('-')[1]);

test('after a restore, order numbers do not repeat', async ({ server, hotel }) => {
  const restore = await backUp(server);
  const lostOrder = await hotel.submitOrder([hotel.butter, '1']);

  await restore();
  const newOrder = await hotel.submitOrder([hotel.butter, '2']);

  expect([lostOrder, newOrder].map(getSequenceNumber)).toEqual([1, 10_001]);
});

test("after a restore, a phone's replica equals the server's", async ({ server, hotel }) => {
  const keptOrder = await hotel.submitOrder([hotel.butter, '1']);
  const restore = await backUp(server);
  await hotel.submitOrder([hotel.butter, '2']);
  const phone = createHeadlessPhone(server);
  await phone.restart();
  await phone.signIn(REQUESTER);
  await phone.sync();
  phone.kill();

  await restore();
  // Moves the sync version past the phone's cursor, so that only the new generation can reset it.
  for (const name of ['Milk', 'Cream', 'Yoghurt', 'Cheese'])
    await hotel.createArticle({ name, unitPrice: '1' });
  await phone.restart();
  await phone.sync();
  phone.kill();

  expect(phone.select(selectDocuments, 'orders').map((order) => order.id)).toEqual([keptOrder.id]);
});
