import { readFile } from 'node:fs/promises';

import Papa from 'papaparse';

import { expect, test } from './support/fixtures';
import { signInClient } from '../dev/environment/apiClient';

const MANAGER = 'manager@seeblick.example';

async function openLastMonth(openPhone) {
  const phone = await openPhone(MANAGER);
  await phone.openFromMore('Transactions');
  await phone.tap('Previous period');
  return phone;
}

test('a slice filters the list, and a row opens its document', async ({ openPhone }) => {
  const phone = await openLastMonth(openPhone);
  await phone.tap('Cost centre', 'radio');

  await phone.tapRow('Breakfast,');
  await phone.tap(/^Alpenmilch Order/);

  await expect(phone.findControl(/^Order \d{4}-\d{4}$/, 'heading')).toBeVisible();
});

test('the exported orders of a slice add up to the spend shown, to the cent', async ({ openPhone }) => {
  const phone = await openLastMonth(openPhone);
  await phone.tapRow('Meat,');
  await expect(phone.findControl('Category: Meat', 'checkbox')).toBeVisible();

  const file = await phone.receiveSharedFile(() => phone.tap('Export as CSV'));

  const { data } = Papa.parse(await readFile(file.path, 'utf8'), { header: true });
  const cents = data
    .filter((row) => row.Type === 'Order')
    .reduce((sum, row) => sum + Math.round(row['Included, net (EUR)'] * 100), 0);
  const expected = new Intl.NumberFormat('en', { style: 'currency', currency: 'EUR' }).format(cents / 100);
  await expect(phone.findText('Spend by delivery date, net').locator('..')).toContainText(expected);
});

test('offline, the last figures are shown with their time', async ({ openPhone }) => {
  const phone = await openLastMonth(openPhone);
  await phone.expectText('Others');

  await phone.setOffline(true);

  await phone.expectText(/^Last known figures: Today \d\d:\d\d$/);
});

test('the archive finds orders that are older than the replica', async ({ openPhone, server }) => {
  const admin = await signInClient(server, 'admin@seeblick.example');
  const closedBefore = new Date(Date.now() - 100 * 86_400_000).toISOString();
  const [oldOrder] = (await admin.get(`/order-archive?closedBefore=${closedBefore}&limit=1`)).items;
  const phone = await openPhone('chef@seeblick.example');
  await phone.openTab('Orders');
  await phone.tap('Archive', 'tab');

  await phone.search(oldOrder.number);
  await phone.tap(new RegExp(oldOrder.number));

  await expect(phone.findControl(`Order ${oldOrder.number}`, 'heading')).toBeVisible();
});
