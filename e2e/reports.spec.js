import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import Papa from 'papaparse';

import { expect, test } from './support/fixtures';
import { STOREKEEPER } from './support/hotel';
import { chooseDownload, readPdf, receivePrintJob, renderPdf } from './support/printing';
import { signInClient } from '../dev/environment/apiClient';
import { ROOT_DIRECTORY } from '../dev/environment/settings';

const DEMO_STOREKEEPER = 'store@seeblick.example';
const FORMULA_NAME = '=1+1 <b>Brie</b> & "Co", <img src=x>';
const FORMULA_NOTE = '@SUM(A1) </td></table>\nsecond line; <!-- kept';

/** On a nearly empty label sheet, PDFium reports spaces between the glyphs of a word. */
const removeSpaces = (text) => text.replaceAll(' ', '');

async function receivePdf(phone, submit) {
  const pdfPath = test.info().outputPath(`${randomUUID()}.pdf`);
  await renderPdf(phone.page.context().browser(), await receivePrintJob(phone, submit), pdfPath);
  const pages = await readPdf(pdfPath);
  return pages.map((page) => ({ ...page, text: page.text.replace(/\s+/g, ' ') }));
}

async function receiveCsv(phone, share) {
  const file = await phone.receiveSharedFile(share);
  return Papa.parse(await readFile(file.path, 'utf8'), { header: true }).data;
}

async function pickArticles(phone, names) {
  await phone.openFromMore('Print labels');
  await phone.tap('Choose articles');
  for (const name of names) await phone.tapRow(name, 'checkbox');
  await phone.tap('Done');
}

async function uploadImage(server, client, imagePath) {
  const url = `/files/${randomUUID()}`;
  const body = new FormData();
  body.append('file', new Blob([await readFile(imagePath)]), 'upload');
  expect((await fetch(server.apiUrl + url, { method: 'PUT', headers: client.headers, body })).ok).toBe(true);
  return url;
}

test(
  'three labels print to a PDF whose QR codes decode to the barcodes',
  { tag: '@acceptance-12' },
  async ({ openPhone, hotel }) => {
    const codes = { Gin: '4006381333931', Rum: '012345678905', Tea: 'TEA/ä 7' };
    for (const [name, code] of Object.entries(codes)) {
      const article = await hotel.createArticle({ name, unitPrice: '9.00', packLabel: '6 × 70 cl' });
      await hotel.admin.post('/barcode-assignments', { articleId: article.id, code });
    }
    const phone = await openPhone(STOREKEEPER);
    await pickArticles(phone, Object.keys(codes));
    await phone.tap('Preview 3 labels');
    const pages = await receivePdf(phone, () => phone.tap('Save as PDF'));

    expect(pages).toHaveLength(1);
    expect(pages[0].codes.sort()).toEqual(['012345678905', '4006381333931', 'TEA/ä 7']);
    expect(pages[0].size).toEqual([595, 842]);
    expect(removeSpaces(pages[0].text)).toContain('Gin6×70cl');
  },
);

test('offline, a label gives its article a code, on Letter sheets', async ({ openPhone, hotel }) => {
  const article = await hotel.createArticle({ name: FORMULA_NAME, unitPrice: '9.00' });
  const phone = await openPhone(STOREKEEPER);
  await pickArticles(phone, [FORMULA_NAME]);
  await phone.setOffline(true);
  await phone.tap(`Increase ${FORMULA_NAME}`);
  await phone.tap('Preview 2 labels');
  await phone.tapRow('A4');
  await phone.tapRow('Letter, 30', 'radio');
  const [page] = await receivePdf(phone, () => phone.tap('Print'));
  await phone.setOffline(false);

  expect(page.size).toEqual([612, 792]);
  expect(removeSpaces(page.text)).toContain(removeSpaces(FORMULA_NAME));
  expect(page.codes).toEqual([expect.stringMatching(/^PU-/), page.codes[0]]);
  await expect
    .poll(async () => (await hotel.admin.get(`/articles/${article.id}`)).barcodes)
    .toEqual([page.codes[0]]);
});

test('markup, formulas and line breaks stay text in every file', async ({ openPhone, hotel, server }) => {
  const article = await hotel.createArticle({
    name: FORMULA_NAME,
    sku: '00417',
    unitPrice: '2.40',
    storageClass: 'chilled',
  });
  const order = await hotel.submitOrder([article, '3']);
  const storekeeper = await signInClient(server, STOREKEEPER);
  const line = {
    id: randomUUID(),
    orderLineId: order.lines[0].id,
    qty: '3',
    note: FORMULA_NOTE,
    temperature: { value: '8.5' },
  };
  await storekeeper.post('/goods-receipts', { orderId: order.id, lines: [line] });
  const count = await storekeeper.post('/inventory-counts', {
    locationId: hotel.location.id,
    hidesExpected: true,
  });
  await storekeeper.post('/count-entries', { countId: count.id, articleId: article.id, quantity: '2' });
  const phone = await openPhone(STOREKEEPER);

  async function receiveFiles() {
    const [page] = await receivePdf(phone, () => chooseDownload(phone, 'pdf'));
    const [row] = await receiveCsv(phone, () => chooseDownload(phone, 'csv'));
    expect(page.text).toContain(FORMULA_NAME);
    expect(row.Article).toBe(`'${FORMULA_NAME}`);
    return { text: page.text, row };
  }

  await phone.openFromMore('Temperature log');
  await phone.expectText('1 deviation in this period');
  await phone.expectText('8.5 °C');
  await phone.setOffline(true);
  const log = await receiveFiles();
  expect(log.text).toContain('8.5 °C Too warm @SUM(A1) </td></table> second line; <!-- kept');
  expect(log.row).toMatchObject({ 'Temperature (°C)': '8.5', Status: 'Too warm', Note: `'${FORMULA_NOTE}` });
  await phone.tap('Back');

  await phone.openFromMore('Inventory');
  await phone.tapRow(hotel.location.name);
  const countFiles = await receiveFiles();
  expect(countFiles.row).toMatchObject({ Counted: '2', 'Value (EUR)': '4.80' });
  expect(`${countFiles.text} ${Object.keys(countFiles.row)}`).not.toMatch(/Expected|Variance|Shortfall/);
  await phone.tap('Back');
  await phone.tap('Back');

  await phone.openTab('Stock');
  const stockFiles = await receiveFiles();
  expect(stockFiles.row).toMatchObject({
    'Article number': "'00417",
    'In stock': '3',
    'Value (EUR)': '7.20',
  });
});

test('a signed count has the logo, the signature and a table header on each page', async ({
  openPhone,
  server,
}) => {
  const admin = await signInClient(server, 'admin@seeblick.example');
  const { id, name, brandColor, timeZone, defaultLanguage, defaultTaxRate } = admin.organisation;
  const brandLogoUrl = await uploadImage(server, admin, path.join(ROOT_DIRECTORY, 'assets/icon.png'));
  await admin.put(`/organisations/${id}`, {
    name,
    brandColor,
    timeZone,
    defaultLanguage,
    defaultTaxRate,
    brandLogoUrl,
  });
  const phone = await openPhone(DEMO_STOREKEEPER);
  await phone.openFromMore('Stock reports');
  await phone.tap('Variance', 'tab');
  await phone.tapRow('Main store');
  await phone.tap('Open the count');
  const pages = await receivePdf(phone, () => chooseDownload(phone, 'pdf'));

  expect(pages.length).toBeGreaterThan(1);
  pages.forEach(({ text }, index) => {
    expect(text).toContain('Article Expected Counted Variance Value');
    expect(text).toContain(`Page ${index + 1} of ${pages.length}`);
  });
  expect([pages[0].imageCount, pages.at(-1).imageCount]).toEqual([1, 1]);
  expect(pages.at(-1).text).toContain('General manager Signed electronically');
});

test('the exported lines of a report add up to the figure shown', async ({ openPhone }) => {
  const phone = await openPhone(DEMO_STOREKEEPER);
  const euros = new Intl.NumberFormat('en', { style: 'currency', currency: 'EUR' });

  async function expectExportedTotal(heading) {
    const rows = await receiveCsv(phone, () => phone.tap('Export as CSV'));
    const cents = rows.reduce((sum, row) => sum + Math.round(row['Value (EUR)'] * 100), 0);
    await expect(phone.findControl(heading, 'heading').locator('..')).toContainText(
      euros.format(cents / 100),
    );
    return new Set(rows.map((row) => row.Location));
  }

  await phone.openFromMore('Stock reports');
  await phone.tapRow('As of');
  await phone.tapRow('End of last month', 'radio');
  await phone.tapRow('Main store,');
  await expect(phone.findControl('Location: Main store', 'checkbox')).toBeVisible();
  expect(await expectExportedTotal(/^Stock value on/)).toEqual(new Set(['Main store']));

  await phone.tap('Variance', 'tab');
  await phone.tap('By article', 'radio');
  await phone.expectText(/ missing$/);
  await expectExportedTotal('Shortfall');
});
