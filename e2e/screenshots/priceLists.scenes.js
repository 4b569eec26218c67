import { readFile } from 'node:fs/promises';

import { scrollDown, test } from './capture';
import { EMPTY_HOTEL_ADMIN } from '../support/hotel';
import { choosePriceList, openPriceListImport } from '../support/priceLists';

const LONG_NAME = 'Mountain cheese, raw milk, cave-aged for eighteen months, whole wheel with rind';
const STORED_ARTICLES = [
  ['10417', 'Butter, unsalted', '86.00'],
  ['10422', 'Whole milk 3.5%', '13.20'],
  ['10430', 'Whipping cream 33%', '49.90'],
  ['10455', LONG_NAME, '189.00'],
  ['10460', 'Sour cream', '14.50'],
  ['10471', 'Buttermilk', '9.48'],
];
const PRICE_LIST = `Alpenmilch price list

Item no.;Description;Category;Piece price;Case price;EAN;Pack
10417;Butter, unsalted;;2,43;97,20;;
10422;Whole milk 3.5%;Dairy;1,02;12,24;4012345000016;12 x 1 L
10430;Whipping cream 33%;;4,16;49,90;;
10455;${LONG_NAME};;24,90;199,20;;ca. 8 kg
10480;Skyr, natural;Dairy;1,15;13,80;4,01235E+12;12 x 450 g
10481;Oat drink, barista;Dairy alternatives;1,85;11,10;;6 x 1 L
10490;Goat's cheese roll;Dairy;on request;on request;;1 kg
;Clotted cream;Dairy;3,10;18,60;;6 x 227 g`;

test('price-list import', async ({ hotel, openPhone, capture, server }) => {
  for (const [sku, name, unitPrice] of STORED_ARTICLES) await hotel.createArticle({ sku, name, unitPrice });
  const phone = await openPhone(EMPTY_HOTEL_ADMIN);
  const { t } = phone;
  await openPriceListImport(phone);
  await capture(phone, 'import-file');
  await choosePriceList(phone, '\x00\x01', 'photo.csv');
  await phone.expectText(t('errors.price_list_unreadable'));
  await capture(phone, 'import-unreadable');

  await choosePriceList(phone, PRICE_LIST, 'Alpenmilch 2027.csv');
  await phone.expectText(t('priceLists.columns.title'));
  await capture(phone, 'import-columns');
  await phone.tap(t('priceLists.columns.choose', { field: t('priceLists.fields.unitPrice') }));
  await capture(phone, 'import-column-choice');
  await phone.tapRow('Case price', 'radio');
  await phone.tap(t('actions.continue'));
  await phone.expectText(t('priceLists.review.validFrom'));
  await capture(phone, 'import-review');
  await phone.tap(t('priceLists.review.showMissing'));
  await capture(phone, 'import-missing');
  await phone.tap(t('actions.close'));
  await phone.expectNoText(t('priceLists.groupTitles.missing'));
  await scrollDown(phone, 380);
  await capture(phone, 'import-changed');
  await phone.tapRow(t('priceLists.groups.problems'), 'tab');
  await capture(phone, 'import-problems');

  // The real job ends too soon to be drawn.
  const jobUrl = new RegExp(`^${server.apiUrl}/price-list-imports/[^/]+$`);
  const overrideJob = (fields) =>
    phone.page.route(jobUrl, async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
    });
  await overrideJob({ status: 'saving', progress: 0.45 });
  await phone.tap(t('priceLists.review.apply', { count: 5 }));
  await phone.expectText(/^45\s?%$/);
  await capture(phone, 'import-running');
  await phone.page.unrouteAll({ behavior: 'wait' });
  await phone.expectText(t('priceLists.job.completed'));
  await capture(phone, 'import-done');

  await phone.tap(t('actions.done'));
  await phone.tapRow(t('masterData.importPriceList'));
  await phone.expectText(t('priceLists.recent'));
  await capture(phone, 'import-recent');
  await choosePriceList(phone, 'SKU;Name;Price\n1;Caviar;1,250');
  await phone.tap(t('actions.continue'));
  await phone.expectText(t('priceLists.separator.groupingDetail'));
  await capture(phone, 'import-ambiguous-number');

  await phone.tap(t('actions.back'));
  await phone.tap(t('actions.back'));
  await choosePriceList(phone, await readFile('e2e/support/two-sheets.xlsx'), 'Alpenmilch 2027.xlsx');
  await phone.tapRow('Cheese', 'radio');
  await capture(phone, 'import-several-sheets');
  await phone.tap(t('actions.continue'));
  await overrideJob({ status: 'failed', error: { code: 'price_list_import_interrupted', params: {} } });
  await phone.tap(t('priceLists.review.apply', { count: 1 }));
  await phone.expectText(t('priceLists.job.failed'));
  await capture(phone, 'import-failed');
});
