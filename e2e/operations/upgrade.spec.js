// Each directory of test/upgrades holds what a server and a phone had stored at that schema revision.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { test as base, expect } from '@playwright/test';
import { Client } from 'pg';

import { signInClient } from '../../dev/environment/apiClient';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/environment/databases';
import { ROOT_DIRECTORY } from '../../dev/environment/settings';
import { createTestName, startTestServer } from '../../dev/environment/testServer';
import { selectChanges } from '../../src/store/selectors';
import { createHeadlessPhone } from '../../test/headlessPhone';
import { EMPTY_HOTEL_ADMIN, REQUESTER } from '../support/hotel';

const FIXTURE_DIRECTORY = path.join(ROOT_DIRECTORY, 'test/upgrades');

const readFixture = (revision, name) => readFileSync(path.join(FIXTURE_DIRECTORY, revision, name), 'utf8');

const test = base.extend({
  revision: ['', { option: true }],

  async upgradedServer({ revision }, use) {
    const template = createTestName();
    await createDatabase(template);
    const database = new Client(getDatabaseUrl(template));
    await database.connect();
    await database.query(readFixture(revision, 'database.sql'));
    await database.end();
    const server = await startTestServer({ template });
    await use(server);
    await Promise.all([server.stop(), dropDatabase(template)]);
  },
});

for (const revision of readdirSync(FIXTURE_DIRECTORY)) {
  test.describe(`after an upgrade from revision ${revision}`, () => {
    test.use({ revision });

    test('every document is unchanged', async ({ upgradedServer }) => {
      const admin = await signInClient(upgradedServer, EMPTY_HOTEL_ADMIN);

      for (const [route, expected] of Object.entries(JSON.parse(readFixture(revision, 'documents.json')))) {
        expect(await admin.listItems(route)).toMatchObject(expected);
      }
    });

    test("the order in a phone's stored queue arrives", async ({ upgradedServer }) => {
      const phone = createHeadlessPhone(upgradedServer);
      await phone.storage.multiSet(Object.entries(JSON.parse(readFixture(revision, 'phoneStorage.json'))));
      await phone.restart();
      const queuedOrder = phone.select(selectChanges).find((change) => change.entity === 'order');

      await phone.signIn(REQUESTER);
      await phone.sync();
      phone.kill();

      const admin = await signInClient(upgradedServer, EMPTY_HOTEL_ADMIN);
      expect(await admin.get(`/orders/${queuedOrder.docId}`)).toMatchObject({
        status: 'sent',
        lines: [{ name: 'Crème fraîche', quantity: '7' }],
      });
    });
  });
}
