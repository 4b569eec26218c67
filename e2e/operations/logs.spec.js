import { expect, test } from '@playwright/test';

import { signInClient } from '../../dev/environment/apiClient';
import { waitUntil } from '../../dev/environment/processes';
import { startTestServer } from '../../dev/environment/testServer';

const EMAIL = 'admin@harbour.example';

test.describe.configure({ mode: 'default' });

let server;
let admin;
let requestId;

test.beforeAll(async () => {
  server = await startTestServer({ env: { LOG_LEVEL: 'INFO' }, apiArgs: ['--log-level', 'info'] });
  await server.createOrganisation('Harbour Inn', EMAIL);
  admin = await signInClient(server, EMAIL);
  const response = await fetch(`${server.apiUrl}/order-archive?search=truffle`, { headers: admin.headers });
  requestId = response.headers.get('X-Request-Id');
  await waitUntil(() => server.logLines.join().includes(requestId), "the request's log line");
});

test.afterAll(() => server.stop());

test("a request's log line is JSON with the id of its response", () => {
  const entry = JSON.parse(server.logLines.find((line) => line.includes(requestId)));

  expect(entry).toMatchObject({ level: 'INFO', method: 'GET', route: '/order-archive', status: 200 });
});

test('the log holds no token, secret, address or search text', () => {
  const log = server.logLines.join('\n');

  expect(
    [admin.accessToken, server.env.JWT_SECRET, EMAIL, 'truffle'].filter((text) => log.includes(text)),
  ).toEqual([]);
});
