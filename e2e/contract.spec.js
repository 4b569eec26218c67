// What the app relies on, checked against both the real server and the in-memory one.
import { randomUUID } from 'node:crypto';

import { test as base, expect } from './support/fixtures';
import { signInClient } from '../dev/environment/apiClient';
import { startFakeServer } from '../dev/fake-server/server';

const CHEF = 'chef@seeblick.example';

async function useFakeServer(use) {
  const server = await startFakeServer({ pageSize: 5 });
  await use({
    ...server,
    receiveSignInCode: (email, requestCode) =>
      requestCode().then(() => server.backend.codesByEmail.get(email)),
    prepareRefusal: () => (server.backend.switches.refusalCode = 'not_found'),
  });
  server.stop();
}

const test = base.extend({
  kind: ['real', { option: true }],
  target: ({ kind, server }, use) => (kind === 'real' ? use(server) : useFakeServer(use)),
});

function buildChange(entity, payload) {
  return {
    id: randomUUID(),
    entity,
    op: 'create',
    docId: randomUUID(),
    createdAt: new Date().toISOString(),
    payload,
  };
}

async function pushChange(client, change) {
  return (await client.post('/changes', { schemaVersion: 1, changes: [change] })).results[0];
}

async function pullPages(client, cursor) {
  const pages = [await client.get(cursor ? `/sync?since=${cursor}` : '/sync')];
  while (pages.at(-1).hasMore) pages.push(await client.get(`/sync?since=${pages.at(-1).cursor}`));
  return pages;
}

for (const kind of ['real', 'in-memory']) {
  test.describe(`the ${kind} server`, () => {
    test.use({ kind });

    test('signs a member in by code', async ({ target }) => {
      expect((await signInClient(target, CHEF)).membership.roles).toEqual(['requester']);
    });

    test('answers a wrong token with 401', async ({ target }) => {
      const response = await fetch(`${target.apiUrl}/me/memberships`, {
        headers: { Authorization: 'Bearer wrong' },
      });

      expect([response.status, (await response.json()).code]).toEqual([401, 'invalid_token']);
    });

    test('delivers the announced articles in several pages', async ({ target }) => {
      const pages = await pullPages(await signInClient(target, CHEF));

      expect(pages.length).toBeGreaterThan(1);
      expect(pages.flatMap((page) => page.documents.articles ?? [])).toHaveLength(pages[0].articleCount);
    });

    test('applies a replayed change once', async ({ target }) => {
      const client = await signInClient(target, CHEF);
      const change = buildChange('orderList', { name: 'Bar', shared: false, lines: [] });
      const firstResult = await pushChange(client, change);
      const { cursor } = (await pullPages(client)).at(-1);

      expect(await pushChange(client, change)).toEqual(firstResult);
      expect((await pullPages(client, cursor))[0].documents.orderLists ?? []).toEqual([]);
    });

    test('reports a refusal by code in the item’s result', async ({ target }) => {
      const client = await signInClient(target, CHEF);
      target.prepareRefusal?.();

      const result = await pushChange(client, buildChange('orderCancellation', { orderId: randomUUID() }));

      expect(result).toMatchObject({ status: 'refused', error: { code: 'not_found' } });
    });
  });
}
