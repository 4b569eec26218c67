import { scrollDown, test } from './capture';
import { EMPTY_HOTEL_ADMIN } from '../support/hotel';

const CHEF = 'chef@seeblick.example';

async function addFromCatalogue(phone, name) {
  await phone.search(name);
  await phone.tap(phone.t('catalogue.addToCart', { name }));
}

async function fillCart(phone) {
  const { t } = phone;
  await phone.openTab(t('menu.catalogue'));
  await addFromCatalogue(phone, 'Salmon fillet');
  await phone.tap(t('quantity.edit', { name: 'Salmon fillet', quantity: 1 }));
  await phone.fill(t('quantity.label'), '22,5');
  await phone.tap(t('actions.done'));
  await addFromCatalogue(phone, 'Whole milk 3.5%');
  await addFromCatalogue(phone, 'Butter, unsalted');
  await phone.tap(t('quantity.increase', { name: 'Butter, unsalted' }));
}

async function submitCart(phone) {
  const { t } = phone;
  await phone.tapRow(t('nouns.costCentre'));
  await phone.tap('Main kitchen', 'radio');
  await phone.tap('Kitchen', 'radio');
  await phone.tap(t('cart.submit', { count: 2 }));
}

test('sign-in', async ({ openPhone, capture }) => {
  const phone = await openPhone();
  const { t } = phone;
  await phone.expectText(t('signIn.emailHint'));
  await capture(phone, 'sign-in');
  const code = await phone.requestCode('food@seeblick.example');
  await phone.fill(t('signIn.code'), code.slice(0, 3));
  await capture(phone, 'sign-in-code');
  await phone.fill(t('signIn.code'), code === '000000' ? '111111' : '000000');
  await phone.expectText(t('errors.invalid_code'));
  await capture(phone, 'sign-in-wrong-code');
  await phone.fill(t('signIn.code'), code);
  await phone.expectText('Waldhaus Lodge');
  await capture(phone, 'organisation-picker');
  await phone.tapRow('Waldhaus Lodge');
  await phone.expectText(t('sync.justNow'));
  await capture(phone, 'dashboard-second-brand');
});

test('catalogue and cart', async ({ openPhone, capture }) => {
  const phone = await openPhone(CHEF);
  const { t } = phone;
  await phone.openTab(t('menu.catalogue'));
  await capture(phone, 'catalogue-start');
  await fillCart(phone);
  await phone.search('butter');
  await capture(phone, 'catalogue-results');
  await phone.search('mozarella');
  await capture(phone, 'catalogue-typo');
  await phone.search('xylophone');
  await capture(phone, 'catalogue-no-results');
  await phone.tap(t('nouns.category'));
  await capture(phone, 'catalogue-category-sheet');
  await phone.tap(t('actions.close'));
  await phone.search('butter');
  await phone.tapRow('Butter, unsalted');
  await capture(phone, 'article');
  await scrollDown(phone);
  await capture(phone, 'article-end');
  await phone.tap(t('actions.back'));
  await phone.openTab(t('menu.home'));
  await capture(phone, 'dashboard-requester');
  await scrollDown(phone);
  await capture(phone, 'dashboard-requester-end');
  await phone.tap(t('actions.review'));
  await capture(phone, 'cart');
  await scrollDown(phone);
  await capture(phone, 'cart-end');
  await phone.tap(new RegExp(`${t('betterPrice.swap')}$`));
  await capture(phone, 'cart-swap-sheet');
  await phone.tap(t('actions.close'));
  await phone.tap(t('quantity.edit', { name: 'Butter, unsalted', quantity: 2 }));
  await phone.fill(t('quantity.label'), '1,2345');
  await phone.tap(t('actions.done'));
  await capture(phone, 'quantity-sheet-error');
  await phone.tap(t('actions.close'));
  await submitCart(phone);
  await phone.expectText(t('result.summaries.submitted.title', { count: 2 }));
  await capture(phone, 'submission-result');
});

test('offline and refused', async ({ openPhone, capture }) => {
  const phone = await openPhone(CHEF);
  const { t } = phone;
  await phone.setOffline(true);
  await fillCart(phone);
  await capture(phone, 'catalogue-offline');
  await phone.tapRow(t('cart.title'));
  await submitCart(phone);
  await capture(phone, 'submission-result-offline');
  await phone.tap(t('actions.done'));
  await capture(phone, 'dashboard-offline');
  await phone.openFromMore(t('settings.title'));
  await capture(phone, 'settings');
  await phone.tapRow(t('sync.pendingChanges'));
  await capture(phone, 'pending-changes');

  const error = { code: 'article_inactive', params: { name: 'Salmon fillet' } };
  await phone.page.route('**/changes', (route) => {
    const results = route
      .request()
      .postDataJSON()
      .changes.map(({ id, entity }) => ({ id, status: entity === 'order' ? 'refused' : 'applied', error }));
    return route.fulfill({ json: { results }, headers: { 'Access-Control-Allow-Origin': '*' } });
  });
  await phone.setOffline(false);
  await phone.expectText(t('sync.refused'));
  await capture(phone, 'pending-changes-refused');
});

test('scanning', async ({ openPhone, capture }) => {
  const phone = await openPhone(CHEF);
  const { t } = phone;
  await phone.tap(t('menu.scan'));
  await capture(phone, 'scan');
  await phone.scan('4006381333931');
  await capture(phone, 'scan-unknown');
  await phone.tap(t('barcodes.assignToArticle'));
  await capture(phone, 'scan-assign');

  const storekeeperPhone = await openPhone('store@seeblick.example');
  await storekeeperPhone.tap(t('menu.scan'));
  await storekeeperPhone.scan('4006381333931');
  await storekeeperPhone.tap(t('barcodes.assignToArticle'));
  await storekeeperPhone.search('Butter, unsalted');
  await storekeeperPhone.tapRow('Butter, unsalted');
  await capture(storekeeperPhone, 'scan-piece-or-case');

  const deniedPhone = await openPhone(CHEF, { preview: { isCameraDenied: true } });
  await deniedPhone.tap(t('menu.scan'));
  await capture(deniedPhone, 'scan-denied');
  await deniedPhone.tap(t('scan.typeCode'));
  await capture(deniedPhone, 'scan-type-sheet');
});

test('orders and lists', async ({ openPhone, capture }) => {
  const phone = await openPhone(CHEF);
  const { t } = phone;
  await phone.openTab(t('menu.orders'));
  await capture(phone, 'orders-open');
  await phone.tapRow(t('orders.filters.due'), 'radio');
  await phone.tap(/\d{4}-\d{4}/);
  await capture(phone, 'order');
  await scrollDown(phone, 2000);
  await capture(phone, 'order-end');
  await phone.tap(t('actions.back'));
  await phone.tap(t('orders.tabs.archive'), 'tab');
  await capture(phone, 'orders-archive');
  await phone.tap(/\d{4}-\d{4}/);
  await phone.tap(new RegExp(`^(${t('orders.reorder')}|${t('orders.copyToCart')})$`));
  await capture(phone, 'cart-reordered');
  await phone.tap(t('actions.back'));
  await phone.tap(t('actions.back'));
  await phone.tap(t('orders.tabs.lists'), 'tab');
  await capture(phone, 'order-lists');
  await phone.tapRow('Breakfast dairy');
  await capture(phone, 'order-list');
  await phone.tap(t('orderLists.edit'));
  await capture(phone, 'order-list-editor');
});

test('approvals', async ({ openPhone, capture }) => {
  const phone = await openPhone('manager@seeblick.example');
  const { t } = phone;
  await capture(phone, 'dashboard-approver');
  await phone.tapRow(t('notifications.title'));
  await capture(phone, 'notifications');
  await phone.tap(t('actions.back'));
  await phone.openTab(t('menu.approvals'));
  await capture(phone, 'approvals');
  await phone.tap(t('approvals.reject'));
  await phone.tap(t('approvals.reject'));
  await capture(phone, 'approvals-reject-sheet');
  await phone.tap(t('actions.close'));
  await phone.tapRow('Linen & Co');
  await capture(phone, 'order-pending');
  await phone.tap(t('actions.back'));
  await phone.tap(t('approvals.several'));
  await capture(phone, 'approvals-several');
  await phone.tap(/€/);
  await capture(phone, 'approvals-done');
  await phone.tap(t('approvals.tabs.decided'), 'tab');
  await capture(phone, 'approvals-decided');
  await phone.openTab(t('menu.more'));
  await capture(phone, 'more');
});

test('transactions', async ({ openPhone, capture }) => {
  const phone = await openPhone('manager@seeblick.example');
  const { t } = phone;
  await phone.openFromMore(t('menu.transactions'));
  await phone.tap(t('periods.custom'), 'tab');
  await capture(phone, 'transactions-period-sheet');
  await phone.tap(t('actions.close'));
  await phone
    .findText(t('transactions.netTotals'))
    .evaluate((title) => title.scrollIntoView({ block: 'center' }));
  await capture(phone, 'transactions-totals');
  await scrollDown(phone, 500);
  await capture(phone, 'transactions-documents');
  await scrollDown(phone, -5000);
  await phone.tap(t('periods.previous'));
  await phone.expectText(t('transactions.others'));
  await capture(phone, 'transactions');
  await phone.tap(t('budgets.title'));
  await capture(phone, 'transactions-budgets');
  await phone.tapRow('Main kitchen');
  await scrollDown(phone, 500);
  await capture(phone, 'transactions-drill-down');
  await phone.tap(t('menu.priceChanges'));
  await capture(phone, 'price-changes');
  await phone.tap(t('actions.back'));
  await phone.tap(t('periods.kinds.year'), 'tab');
  await phone.tap(t('periods.previous'));
  await phone.expectText(t('transactions.others'));
  await phone.setOffline(true);
  await phone.expectText(new RegExp(`^${t('states.figuresAsOf', { time: '' })}`));
  await capture(phone, 'transactions-year-offline');
  await phone.tap(t('periods.previous'));
  await capture(phone, 'transactions-not-cached');
});

test('empty organisation', async ({ openPhone, capture }) => {
  const phone = await openPhone(EMPTY_HOTEL_ADMIN);
  const { t } = phone;
  await capture(phone, 'dashboard-empty');
  await phone.openTab(t('menu.catalogue'));
  await capture(phone, 'catalogue-empty');
  await phone.tap(t('cart.title'));
  await capture(phone, 'cart-empty');
  await phone.tap(t('actions.back'));
  await phone.openFromMore(t('menu.orders'));
  await capture(phone, 'orders-empty');
});
