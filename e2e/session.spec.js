import { expect, test } from './support/fixtures';
import { REQUESTER } from './support/hotel';

const CHEF = 'chef@seeblick.example';

test('a wrong code is explained', async ({ openPhone }) => {
  const phone = await openPhone();
  const code = await phone.requestCode(CHEF);

  await phone.fill('6-digit code', code === '000000' ? '111111' : '000000');

  await phone.expectText('That code is wrong or has expired.');
});

test('each organisation has its own cart', async ({ openPhone }) => {
  const phone = await openPhone('food@seeblick.example', { organisationName: 'Hotel Seeblick' });
  await phone.openTab('Catalogue');
  await phone.tap(/^Add .* to cart$/);

  await phone.openFromMore('Switch organisation');
  await phone.tapRow('Waldhaus Lodge');

  await phone.expectText('Your cart is empty');
});

test('the app opens with its catalogue when the server is unreachable', async ({ openPhone, server }) => {
  const phone = await openPhone(CHEF);
  await phone.page.route(`${server.apiUrl}/**`, (route) => route.abort());

  await phone.page.reload();
  await phone.openTab('Catalogue');
  await phone.search('burrata');

  await expect(phone.findControl('Add Burrata to cart')).toBeVisible();
  await phone.expectText('Last known price');
});

test('an expired session asks for sign-in and then sends the queue', async ({ hotel, openPhone }) => {
  await hotel.submitOrder([hotel.butter, '3']);
  const phone = await openPhone(REQUESTER);
  const problem = {
    status: 401,
    json: { code: 'invalid_token' },
    headers: { 'Access-Control-Allow-Origin': '*' },
  };
  await phone.page.route(/\/(sync|changes|auth\/refresh)/, (route) => route.fulfill(problem));
  await phone.tap('Order Alpenmilch');
  await phone.tap('Submit order');
  await phone.tapRow('Your session has ended.');
  await phone.page.unrouteAll();

  await phone.signIn(REQUESTER);
  await phone.openFromMore('Settings');

  await expect(phone.findControl('Pending changes 0')).toBeVisible();
});

test('the language changes at once', async ({ openPhone }) => {
  const phone = await openPhone(CHEF);
  await phone.openFromMore('Settings');

  await phone.tapRow('Language');
  await phone.tap('Deutsch', 'radio');

  await phone.expectText('Einstellungen');
});
