import { readFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';
import { EMPTY_HOTEL_ADMIN } from './support/hotel';
import { choosePriceList, openPriceListImport } from './support/priceLists';

const listPrices = async (hotel, sku) =>
  (await hotel.admin.listItems('/articles'))
    .find((article) => article.sku === sku)
    .prices.map((price) => price.unitPrice);

test('an imported list reaches the catalogue, and importing it again changes nothing', async ({
  hotel,
  openPhone,
}) => {
  const text =
    'Price list 2027\n\nSKU;Name;Bottle price;Case price;Pack\n00417;Tonic water;1,20;7,20;6 x 1 L';
  const phone = await openPhone(EMPTY_HOTEL_ADMIN);
  await openPriceListImport(phone);
  await choosePriceList(phone, text);
  await phone.tap('Choose a column: Price');
  await phone.tapRow('Case price', 'radio');
  await phone.tap('Continue');
  await phone.tap('Apply 1 change');
  await phone.expectText('Price list imported');
  await phone.tap('Done');
  await phone.tapRow('Import a price list');

  await choosePriceList(phone, text);
  await phone.expectText("Same columns as in this supplier's last import.");
  await phone.tap('Continue');

  await phone.expectText('Nothing to change. Your catalogue matches this list.');
  expect(await listPrices(hotel, '00417')).toEqual(['7.20']);
});

test('an ambiguous price is asked about', async ({ hotel, openPhone }) => {
  const phone = await openPhone(EMPTY_HOTEL_ADMIN);
  await openPriceListImport(phone);
  await choosePriceList(phone, 'SKU;Name;Price\n1;Caviar;1,250');
  await phone.tap('Continue');

  await phone.tapRow('Exactly 1250');
  await phone.tap('Apply 1 change');

  await phone.expectText('Price list imported');
  expect(await listPrices(hotel, '1')).toEqual(['1250.00']);
});

test('the review lists problem rows and deactivates missing articles', async ({ hotel, openPhone }) => {
  await hotel.createArticle({ name: 'Milk', sku: '1', unitPrice: '1.00' });
  const cream = await hotel.createArticle({ name: 'Cream', sku: '2', unitPrice: '3.00' });
  const phone = await openPhone(EMPTY_HOTEL_ADMIN);
  await openPriceListImport(phone);
  await choosePriceList(phone, 'SKU,Name,Price\n1,Milk,1.25\n3,Quark,');
  await phone.tap('Continue');
  await phone.expectText('25% more');

  await phone.tap('Problems: 1', 'tab');
  const { path } = await phone.receiveSharedFile(() => phone.tap('Share the problems as CSV'));
  await phone.tapRow('Deactivate 1 article', 'switch');
  await phone.tap('Apply 2 changes');

  await phone.expectText('Price list imported');
  expect(await readFile(path, 'utf8')).toContain('3,3,Quark,Price is missing.');
  expect((await hotel.admin.get(`/articles/${cream.id}`)).active).toBe(false);
});
