// Writes recording.json: a part of the demo hotel's replica, and the real server's responses to the screens'
// requests. The optional argument names a database that already holds the demo data.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { signInClient } from '../../dev/environment/apiClient';
import { loadDemoData } from '../../dev/environment/server';
import { startTestServer } from '../../dev/environment/testServer';
import { suggestMapping } from '../../src/domain/priceLists';
import { STAFF_ROLES } from '../../src/domain/roles';
import { buildUrl } from '../../src/store/sync/serverData';
import { groupBy } from '../../src/utils/collections';
import { shiftDate } from '../../src/utils/dates';

const EMAIL = 'food@seeblick.example';
const PAGE_SIZE = 3;
const REPORT_DAY_COUNT = 60;
const MAX_UNSAMPLED_DOCUMENT_COUNT = 10;
const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const PRICE_LIST = 'SKU;Name;Price\n90001;Clotted cream;18,60';

async function grantAllRoles(server) {
  const admin = await signInClient(server, 'admin@seeblick.example');
  const { id, displayName, approvalLimit } = (await admin.listItems('/memberships')).find(
    (member) => member.email === EMAIL,
  );
  await admin.put(`/memberships/${id}`, { displayName, approvalLimit, roles: STAFF_ROLES });
}

async function returnShopBasket(client, supplierId) {
  const { launchUrl } = await client.post('/shop-sessions', { supplierId });
  const [hookUrl] = (await (await fetch(launchUrl)).text()).match(/http[^"]+\/punch-out\/hook\/[^"]+/);
  const fields = { DESCRIPTION: 'Paring knife', QUANTITY: '2', UNIT: 'PCE', PRICE: '8.90', CURRENCY: 'EUR' };
  const body = new URLSearchParams(
    Object.entries(fields).map(([name, value]) => [`NEW_ITEM-${name}[1]`, value]),
  );
  await fetch(hookUrl, { method: 'POST', body });
}

async function fetchReplica(client) {
  const collections = {};
  let page = { hasMore: true };
  while (page.hasMore) {
    page = await client.get(buildUrl('/sync', { since: page.cursor }));
    for (const [name, documents] of Object.entries(page.documents))
      (collections[name] ??= []).push(...documents);
  }
  return collections;
}

/** Keeps small collections, the last document of each status or kind of the others, and what these refer to. */
function sampleReplica(collections) {
  const documentsById = groupBy(Object.values(collections).flat(), (document) => document.id);
  const kept = new Set(
    Object.values(collections).flatMap((documents) =>
      documents.length <= MAX_UNSAMPLED_DOCUMENT_COUNT
        ? documents
        : [...groupBy(documents, ({ status, kind }) => status ?? kind).values()].map((group) => group.at(-1)),
    ),
  );
  for (const document of kept) {
    for (const id of JSON.stringify(document).match(UUID_PATTERN) ?? []) {
      documentsById.get(id)?.forEach((referenced) => kept.add(referenced));
    }
  }
  return Object.fromEntries(
    Object.entries(collections).map(([name, documents]) => [
      name,
      documents.filter((entry) => kept.has(entry)),
    ]),
  );
}

async function recordImport(server, client, supplierId, today) {
  const body = new FormData();
  body.append('file', new Blob([PRICE_LIST]), 'prices.csv');
  const url = server.apiUrl + buildUrl('/price-list-imports', { supplierId, fileName: 'prices.csv' });
  const upload = await (await fetch(url, { method: 'POST', headers: client.headers, body })).json();
  const [{ name: sheetName, candidates }] = upload.sheets;
  const settings = { sheetName, columns: suggestMapping(candidates), validFrom: today };
  return {
    'POST /price-list-imports': upload,
    'POST /price-list-imports/{id}/preview': await client.post(
      `/price-list-imports/${upload.id}/preview`,
      settings,
    ),
    'POST /price-list-imports/{id}/start': await client.post(
      `/price-list-imports/${upload.id}/start`,
      settings,
    ),
    'GET /price-list-imports/{id}': await client.get(`/price-list-imports/${upload.id}`),
  };
}

async function recordQueries(client, documents, shopId, today) {
  const range = { startDate: shiftDate(today, -REPORT_DAY_COUNT), endDate: today };
  const limit = PAGE_SIZE;
  const [{ articleId, locationId }] = documents.stockLevels;
  const queries = {
    '/audit-entries': { limit },
    '/me/passkeys': {},
    '/price-list-imports': {},
    '/prices': { articleId },
    '/reports/budgets': range,
    '/reports/price-changes': range,
    '/reports/spend': {
      ...range,
      interval: 'month',
      previousStartDate: shiftDate(range.startDate, -REPORT_DAY_COUNT - 1),
    },
    '/reports/spend-breakdown': { ...range, dimension: 'category' },
    '/reports/stock-value': { date: today, limit },
    '/reports/stock-variance': range,
    '/reports/stock-variance-lines': { ...range, limit },
    '/stock-movements': { articleId, locationId, limit },
    [`/suppliers/${shopId}/shop-login`]: {},
    '/temperature-readings': { ...range, limit },
    '/transactions': { ...range, limit },
  };
  const responses = {};
  for (const [route, query] of Object.entries(queries)) {
    const body = await client.get(buildUrl(route, query));
    responses[`GET ${route.replace(UUID_PATTERN, '{id}')}`] = body.nextCursor
      ? { ...body, nextCursor: null }
      : body;
  }
  return responses;
}

async function record(server) {
  await grantAllRoles(server);
  const client = await signInClient(server, EMAIL, 'Hotel Seeblick');
  const recordedAt = new Date().toISOString();
  const today = recordedAt.slice(0, 10);
  const shop = (await client.listItems('/suppliers')).find((supplier) => supplier.ociUrl);
  await returnShopBasket(client, shop.id);
  const documents = sampleReplica(await fetchReplica(client));
  const responses = {
    ...(await recordImport(server, client, shop.id, today)),
    ...(await recordQueries(client, documents, shop.id, today)),
    'GET /time-zones': (await client.get('/time-zones')).slice(0, PAGE_SIZE),
    'POST /shop-sessions': {
      ...(await client.post('/shop-sessions', { supplierId: shop.id })),
      launchUrl: 'http://server.test/launch',
    },
  };
  return { email: EMAIL, recordedAt, documents, responses };
}

async function main([template]) {
  const server = await startTestServer({ template });
  try {
    await loadDemoData(server.env);
    await writeFile(path.join(__dirname, 'recording.json'), `${JSON.stringify(await record(server))}\n`);
  } finally {
    await server.stop();
  }
}

main(process.argv.slice(2));
