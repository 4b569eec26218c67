import { randomUUID } from 'node:crypto';

import { scrollDown, test } from './capture';
import { NOTIFICATION_KINDS } from '../../src/config/notificationKinds';

const NOTIFICATION_PARAMS = {
  name: 'General manager',
  number: '2027-0142',
  date: '2027-01-14',
  location: 'Main store',
  toLocationName: 'Lobby bar',
  supplierName: 'Alpenmilch',
  total: '268.78',
};

/** The demo's history produces only some kinds. These refer to no document. */
function buildNotificationOfEachKind() {
  return Object.keys(NOTIFICATION_KINDS).map((kind, index) => ({
    id: randomUUID(),
    kind,
    params: NOTIFICATION_PARAMS,
    entity: 'customerNumberRequest',
    docId: randomUUID(),
    createdAt: new Date(Date.now() - index * 60_000).toISOString(),
    readAt: null,
  }));
}

test('dashboard and More of each role', async ({ openPhone, capture }) => {
  for (const [login, role] of [
    ['store', 'storekeeper'],
    ['admin', 'admin'],
    ['food', 'two-roles'],
  ]) {
    const phone = await openPhone(`${login}@seeblick.example`, {
      organisationName: login === 'food' ? 'Hotel Seeblick' : undefined,
    });
    await capture(phone, `dashboard-${role}`);
    await phone.openTab(phone.t('menu.more'));
    await capture(phone, `more-${role}`);
    await phone.page.close();
  }
});

test('notifications and failures', async ({ openPhone, capture }) => {
  const phone = await openPhone();
  const { t } = phone;
  const notifications = buildNotificationOfEachKind();
  await phone.page.route(/\/sync(\?|$)/, async (route) => {
    const response = await route.fetch();
    const page = await response.json();
    await route.fulfill({ response, json: { ...page, documents: { ...page.documents, notifications } } });
  });
  await phone.signIn('chef@seeblick.example');
  await phone.tapRow(t('notifications.title'));
  for (const pageNumber of [1, 2, 3, 4]) {
    await capture(phone, `notification-kinds-${pageNumber}`);
    await scrollDown(phone, 800);
  }
  await phone.tap(/Lobby bar/);
  await capture(phone, 'document-missing');

  await phone.page.unrouteAll({ behavior: 'wait' });
  await phone.page.addInitScript(() => {
    IDBObjectStore.prototype.get = () => {
      throw new Error('The storage is unreadable');
    };
  });
  await phone.page.reload();
  await phone.expectText(t('states.failureMessage'));
  await capture(phone, 'start-failure');
});

test('approval types and refused decisions', async ({ openPhone, capture }) => {
  const phone = await openPhone('manager@seeblick.example');
  const { t } = phone;
  await phone.openTab(t('menu.approvals'));
  for (const entity of ['inventoryCount', 'invoice', 'transfer']) {
    await phone.tapRow(t(`approvals.types.${entity}`), 'radio');
    await capture(phone, `approvals-${entity}`);
  }

  await phone.setOffline(true);
  await phone.tap(new RegExp(`^${t('approvals.approveSubject', { subject: '.*€' })}`));
  await phone.tapRow(t('approvals.types.order'), 'radio');
  await phone.tap(t('approvals.reject'));
  await phone.fill(t('forms.reason'), 'We have enough until March.');
  await phone.tap(t('approvals.reject'));
  await phone.openFromMore(t('settings.title'));
  await phone.tapRow(t('sync.pendingChanges'));
  await capture(phone, 'pending-decisions');

  await phone.page.route('**/changes', (route) => {
    const results = route
      .request()
      .postDataJSON()
      .changes.map(({ id }) => ({ id, status: 'refused', error: { code: 'forbidden', params: {} } }));
    return route.fulfill({ json: { results }, headers: { 'Access-Control-Allow-Origin': '*' } });
  });
  await phone.setOffline(false);
  await phone.expectText(t('sync.refused'));
  await capture(phone, 'pending-decisions-refused');
  await phone.tap(t('actions.discard'));
  await capture(phone, 'pending-discard-sheet');
});

test('ordering sheets', async ({ openPhone, capture }) => {
  const phone = await openPhone('chef@seeblick.example');
  const { t } = phone;
  const name = 'Butter, unsalted';

  async function captureSheet(pictureName) {
    await capture(phone, pictureName);
    await phone.tap(t('actions.close'));
  }

  await phone.openTab(t('menu.catalogue'));
  await phone.tap(t('nouns.price'));
  await captureSheet('catalogue-price-sheet');
  await phone.search(name);
  await phone.tap(t('catalogue.addToCart', { name }));
  await phone.tapRow(name);
  await phone.tap(t('orderLists.addTo'));
  await capture(phone, 'article-list-sheet');
  await phone.tap(t('orderLists.new'));
  await captureSheet('order-list-new-sheet');
  await phone.tap(t('betterPrice.all'));
  await captureSheet('article-cheaper-sheet');
  await phone.tapRow(t('cart.title'));
  await phone.tapRow(t('nouns.deliveryDate'));
  await captureSheet('cart-date-sheet');
  await phone.tapRow(name);
  await phone.tap(t('cart.lineNote'));
  await phone.fill(t('nouns.note'), 'Best before March, please');
  await captureSheet('cart-note-sheet');
  await capture(phone, 'discard-sheet');
});
