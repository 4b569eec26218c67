import {
  extendWithShop,
  fillShopBasket,
  getShopFrame,
  openShopsTab,
  SHOP_NAME,
  transferShopBasket,
} from './shopSupport';
import { test as base, expect } from './support/fixtures';
import { APPROVER, EMPTY_HOTEL_ADMIN, REQUESTER } from './support/hotel';
import { waitUntil } from '../dev/environment/processes';
import { SHOP_LOGIN } from '../dev/shop/server';

const SHOP_EMAIL = 'orders@gastrobedarf.example';

const test = extendWithShop(base).extend({
  async supplier({ hotel, shop }, use) {
    const supplier = await hotel.admin.post('/suppliers', {
      name: SHOP_NAME,
      email: SHOP_EMAIL,
      ociUrl: shop.url,
    });
    await hotel.admin.put(`/suppliers/${supplier.id}/shop-login`, SHOP_LOGIN);
    await use(supplier);
  },
});

async function returnBasket(phone, quantitiesByName) {
  await openShopsTab(phone);
  await phone.tapRow(SHOP_NAME);
  await fillShopBasket(phone, quantitiesByName);
  await transferShopBasket(phone);
  await phone.expectText('Shop basket');
}

test(
  'a basket from the shop becomes a sent order',
  { tag: '@punch-out' },
  async ({ server, hotel, supplier, openPhone }) => {
    const requester = await openPhone(REQUESTER);
    await returnBasket(requester, {
      'Crème brûlée dish': '19',
      'Cocktail napkins': '2000',
      'Combi steamer': '1',
      'Raclette grill': '1',
    });
    await requester.expectText('The shop gave no price. Ask the supplier for one.');
    await requester.expectText('Priced in CHF, but you order in EUR.');
    await requester.tap('Add 2 articles to cart');
    await requester.tap('Increase Crème brûlée dish, 12 cm');
    await requester.expectText('€772.31');
    await requester.tap('Submit order');

    const approver = await openPhone(APPROVER);
    await approver.openTab('Approvals');
    await approver.tapRow(`Approve ${SHOP_NAME}`);

    const message = await waitUntil(
      () => server.messages.find(({ to }) => to === SHOP_EMAIL),
      'the order e-mail',
    );
    expect(message.attachments).toHaveLength(1);
    expect(await hotel.admin.listItems('/orders')).toMatchObject([
      {
        status: 'sent',
        supplierId: supplier.id,
        total: '772.31',
        lines: [
          { articleId: null, name: 'Crème brûlée dish, 12 cm', quantity: '20', unitPrice: '31.20' },
          { articleId: null, name: 'Cocktail napkins, white', quantity: '2000', unitPrice: '0.0125' },
        ],
      },
    ]);
  },
);

test('offline, shops are disabled but a returned basket can be ordered', async ({
  hotel,
  supplier,
  openPhone,
}) => {
  const phone = await openPhone(REQUESTER);
  await returnBasket(phone, { "Chef's knife": '2' });
  await phone.tap('Back');

  await phone.setOffline(true);

  await phone.expectText('Shops need a connection. You can still order from your recent baskets.');
  await expect(phone.findControl(new RegExp(`^${supplier.name}.*Delivery`))).toBeDisabled();
  await phone.tap(/Not ordered yet$/);
  await phone.tap('Add 1 article to cart');
  await phone.tap('Submit order');
  await phone.expectText('Order saved');
  await phone.setOffline(false);
  await expect.poll(() => hotel.admin.listItems('/orders')).toMatchObject([{ status: 'sent', net: '97.80' }]);
});

test('an admin enters a shop login and tests it', async ({ hotel, shop, openPhone }) => {
  await hotel.admin.post('/suppliers', { name: SHOP_NAME, ociUrl: shop.url });
  const phone = await openPhone(EMPTY_HOTEL_ADMIN);
  await openShopsTab(phone);
  await phone.tap(`Shop login for ${SHOP_NAME}`);
  await phone.fill('User name', SHOP_LOGIN.username);
  await phone.page.getByLabel('Password', { exact: true }).fill(SHOP_LOGIN.password);
  await phone.tap('Method: POST');
  await phone.tap('GET', 'radio');

  await phone.tap('Save and open the shop');

  await expect(getShopFrame(phone).getByRole('button', { name: 'Transfer basket' })).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Leave the shop');
  await phone.expectText('Supplier shops');
});
