import { scrollDown, test } from './capture';
import { signInClient } from '../../dev/environment/apiClient';
import { drawSignature, presentCode } from '../support/counting';
import { EMPTY_HOTEL_ADMIN } from '../support/hotel';

const STOREKEEPER = 'store@seeblick.example';

/** Articles with a barcode that the Lobby bar keeps. */
async function listBarArticles(server) {
  const client = await signInClient(server, 'admin@seeblick.example');
  const [locations, levels, articles] = await Promise.all(
    ['/locations', '/stock-levels', '/articles'].map((path) => client.listItems(path)),
  );
  const bar = locations.find((location) => location.name === 'Lobby bar');
  const isKept = (article) =>
    levels.some((level) => level.articleId === article.id && level.locationId === bar.id);
  return articles.filter(
    (article) => article.barcodes.length > 0 && article.piecesPerPack > 1 && isKept(article),
  );
}

test('counting', async ({ server, openPhone, capture }) => {
  const articles = await listBarArticles(server);
  const phone = await openPhone(STOREKEEPER);
  const { t } = phone;
  await phone.openFromMore(t('menu.counts'));
  await capture(phone, 'counts');
  await phone.tap(t('inventory.start.title'));
  await phone.tapRow(t('nouns.location'));
  await phone.tap('Kitchen', 'radio');
  await phone.tap('Dairy', 'checkbox');
  await capture(phone, 'count-start');
  await phone.tap(t('actions.close'));

  await phone.tapRow('Lobby bar');
  await capture(phone, 'count-list');
  await phone.search(articles[0].name);
  await phone.tapRow(articles[0].name);
  await phone.fill(`${t('quantity.label')}, ${t('stock.units.cases')}`, '2');
  await phone.fill(`${t('quantity.label')}, ${t('stock.units.pieces')}`, '3');
  await capture(phone, 'count-quantity');
  await phone.tap(t('actions.close'));

  await phone.tap(t('inventory.scan.title'));
  await capture(phone, 'scan-and-go-ready');
  for (const index of [2, 1, 0, 0]) await presentCode(phone, articles[index].barcodes[0]);
  await capture(phone, 'scan-and-go');
  await phone.setOffline(true);
  await phone.scan('4006381333931');
  await capture(phone, 'scan-and-go-unknown-offline');
  await phone.setOffline(false);

  await phone.tap(t('inventory.review'));
  await capture(phone, 'count-review');
  await phone.tap(t('inventory.submit.action'));
  await capture(phone, 'count-submit');
  await phone.tap(t('inventory.submit.action'));
  await capture(phone, 'count-submitted');
});

test('signing a count', async ({ openPhone, capture }) => {
  const phone = await openPhone('manager@seeblick.example');
  const { t } = phone;
  await phone.openTab(t('menu.approvals'));
  await phone.tapRow(t('approvals.types.inventoryCount'), 'radio');
  await capture(phone, 'count-approval');
  await phone.tapRow(t('inventory.signOff.open'));
  await phone.tap(t('inventory.signOff.sign'));
  await capture(phone, 'sign-off-empty');
  await drawSignature(phone);
  await scrollDown(phone, 230);
  await capture(phone, 'sign-off');
  await phone.tap(t('inventory.signOff.sign'));
  await phone.openFromMore(t('menu.counts'));
  await phone.tapRow('Main store');
  await capture(phone, 'count-approved');
  await scrollDown(phone, 450);
  await capture(phone, 'count-approved-lines');
});

test('a first count', async ({ openPhone, capture }) => {
  const phone = await openPhone(EMPTY_HOTEL_ADMIN, { preview: { isCameraDenied: true } });
  const { t } = phone;
  await phone.openFromMore(t('menu.counts'));
  await capture(phone, 'counts-empty');
  await phone.tap(t('inventory.start.title'));
  await phone.tap(t('inventory.start.submit'));
  await capture(phone, 'count-opening-stock');
  await phone.tap(t('inventory.scan.title'));
  await capture(phone, 'scan-and-go-denied');
});

test('a recount with late entries', async ({ server, hotel, openPhone, capture }) => {
  const count = await hotel.admin.post('/inventory-counts', {
    locationId: hotel.location.id,
    hidesExpected: true,
  });
  const article = await hotel.createArticle({
    name: 'Organic alpine hay-milk mountain cheese, matured for eighteen months, half wheel',
    piecesPerPack: 12,
  });
  await hotel.admin.post('/count-entries', { countId: count.id, articleId: article.id, quantity: '1503' });
  const otherPhone = await signInClient(server, 'store@harbour.example');
  await otherPhone.post('/count-entries', { countId: count.id, articleId: article.id, quantity: '5' });
  const phone = await openPhone('store@harbour.example');
  const { t } = phone;
  await phone.setOffline(true);
  await phone.openFromMore(t('menu.counts'));
  await phone.tapRow('Main store');
  await phone.tapRow(article.name);
  await phone.fill(`${t('quantity.label')}, ${t('stock.units.cases')}`, '2');
  await capture(phone, 'count-quantity-colleague');
  await phone.tap(t('actions.done'));
  await hotel.admin.post('/count-submissions', { countId: count.id });
  await hotel.admin.post('/recounts', { countId: count.id, reason: 'The cellar is missing.' });
  await phone.setOffline(false);
  await phone.tap(/The cellar is missing/);
  await capture(phone, 'recount-late-entries');
});
