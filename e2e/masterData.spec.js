import { expect, test } from './support/fixtures';
import { EMPTY_HOTEL_ADMIN, REQUESTER } from './support/hotel';
import { addSecondAdmin, openRecordList, pickSampleImage, updateArticle } from './support/masterData';

const getArticle = (hotel, id) => hotel.admin.get(`/articles/${id}`);

async function openButterForm(phone) {
  await openRecordList(phone, 'article');
  await phone.tapRow('Butter');
}

test('the first article appears in the catalogue search', { tag: '@acceptance-1' }, async ({ openPhone }) => {
  const phone = await openPhone(EMPTY_HOTEL_ADMIN);
  await phone.openFromMore('Master data');
  await phone.tap('New article');
  await phone.fill('Name', 'Butter 250 g');
  await phone.fill('Price per pack', '2.40');
  await phone.tap('New supplier');
  await phone.expectText('You can add delivery terms later, in Master data.');
  await phone.fill('Name', 'Alpenmilch');
  await phone.tap('Save');
  await phone.expectText('Alpenmilch');
  await phone.tap('Save');

  await phone.openTab('Catalogue');
  await phone.search('butter');

  await expect(phone.findControl(/^Butter 250 g.*Alpenmilch.*€2\.40/)).toBeVisible();
  await phone.openTab('Home');
  await phone.expectText('1 of 4 done');
});

test('an offline edit sends its photo, dated price and barcode', async ({ hotel, openPhone }) => {
  const phone = await openPhone(EMPTY_HOTEL_ADMIN);
  await phone.setOffline(true);
  await openButterForm(phone);
  await pickSampleImage(phone, 'Add a photo');
  await phone.tapRow('Add a dated price');
  await phone.expectText('Valid from');
  await phone.fill('Price per pack', '34,5');
  await phone.tap('Done');
  await phone.tap('Add a barcode');
  await phone.scan('4006381333931');
  await phone.expectText('4006381333931');
  await phone.tap('Save');
  await phone.expectText('Not sent yet');

  await phone.setOffline(false);

  await expect
    .poll(() => getArticle(hotel, hotel.butter.id))
    .toMatchObject({
      imageUrl: expect.stringMatching(/^\/files\//),
      prices: [{ unitPrice: '32.00' }, { unitPrice: '34.50' }],
      barcodes: ['4006381333931'],
    });
});

test('a losing edit and a losing price are restored', async ({ hotel, server, openPhone }) => {
  const controller = await addSecondAdmin(server, hotel.admin);
  const phone = await openPhone(EMPTY_HOTEL_ADMIN);
  await phone.setOffline(true);
  await openButterForm(phone);
  await phone.fill('Name', 'Butter, salted');
  await phone.fill('Price per pack', '33');
  await phone.tap('Save');
  await phone.tap('Back');
  await updateArticle(controller, hotel.butter, { name: 'Butter, sweet', taxRate: '7' });
  await controller.post('/prices', {
    ...hotel.butter.prices[0],
    articleId: hotel.butter.id,
    unitPrice: '35',
  });
  await phone.setOffline(false);
  await phone.tapRow('2 edits were overwritten');

  await phone.tap('Tax rate: kept 7%, overwritten 25%', 'checkbox');
  await phone.tap('Restore');
  await expect(phone.findControl('Restore')).toHaveCount(1);
  await phone.tap('Restore');

  await expect
    .poll(() => getArticle(hotel, hotel.butter.id))
    .toMatchObject({ name: 'Butter, salted', taxRate: '7', prices: [{ unitPrice: '33.00' }] });
  await phone.expectText('Nothing to review');
});

test('a refused article is corrected in its form', async ({ hotel, openPhone }) => {
  const phone = await openPhone(EMPTY_HOTEL_ADMIN);
  await phone.setOffline(true);
  await openRecordList(phone, 'article');
  await phone.tap('New article');
  await phone.fill('Name', 'Cream');
  await phone.fill('Price per pack', '4');
  await phone.fill('Article number', '417');
  await phone.tap('Save');
  await hotel.createArticle({ name: 'Yoghurt', sku: '417' });
  await phone.setOffline(false);
  await phone.tapRow('1 change was not accepted');

  await phone.tap('Edit');
  await phone.tap('Save');
  await phone.expectText('Another article of this supplier has this number.');
  await phone.fill('Article number', '418');
  await phone.tap('Save');

  await expect
    .poll(() => hotel.admin.listItems('/articles'))
    .toContainEqual(expect.objectContaining({ name: 'Cream', sku: '418' }));
  await phone.expectNoText('Not accepted');
});

test('a lowered limit applies to the next order and is logged', async ({ hotel, openPhone }) => {
  const phone = await openPhone(EMPTY_HOTEL_ADMIN);
  await openRecordList(phone, 'membership');
  await phone.search(REQUESTER);
  await phone.tapRow('Head chef');
  await phone.fill('Approval limit', '30');
  await phone.tap('Save');
  await phone.tap('Back');

  await phone.tapRow('Change log');

  await phone.expectText('Approval limit: €500.00 → €30.00');
  expect((await hotel.submitOrder([hotel.butter, '1'])).status).toBe('pending');
});

test("the brand is previewed, and reaches the supplier's e-mail", async ({ hotel, server, openPhone }) => {
  const phone = await openPhone(EMPTY_HOTEL_ADMIN);
  await phone.tapRow('Add your logo and colour');
  await phone.tap('Yellow', 'radio');
  await expect(phone.page.getByTestId('brand-preview-panel')).toHaveCSS(
    'background-color',
    'rgb(255, 212, 0)',
  );
  await phone.fill('Name', 'Hotel Sonne');
  await pickSampleImage(phone, 'Add a logo');
  await phone.expectText('Replace the logo');
  await phone.tap('Save');
  await expect.poll(async () => (await hotel.admin.listItems('/organisations'))[0].name).toBe('Hotel Sonne');

  await hotel.submitOrder([hotel.butter, '1']);

  await expect
    .poll(() => server.messages.find(({ to }) => to === hotel.supplier.email)?.html)
    .toMatch(/background: #FFD400.*<img.*Hotel Sonne/s);
});
