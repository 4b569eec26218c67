import { test as base, scrollDown } from './capture';
import { signInClient } from '../../dev/environment/apiClient';
import { extendWithShop, fillShopBasket, openShopsTab, SHOP_NAME, transferShopBasket } from '../shopSupport';
import { EMPTY_HOTEL_ADMIN } from '../support/hotel';

const ADMIN = 'admin@seeblick.example';

const test = extendWithShop(base);

async function connectDemoShop(server, shop) {
  const admin = await signInClient(server, ADMIN);
  const { id, name, email, leadTimeDays } = (await admin.listItems('/suppliers')).find(
    (supplier) => supplier.name === SHOP_NAME,
  );
  await admin.put(`/suppliers/${id}`, {
    name,
    email,
    leadTimeDays,

    ociUrl: shop.url,
  });
}

test('punch-out', async ({ server, shop, openPhone, capture }) => {
  await connectDemoShop(server, shop);
  const phone = await openPhone('chef@seeblick.example');
  const { t } = phone;
  await openShopsTab(phone);
  await phone.tapRow(SHOP_NAME);
  await transferShopBasket(phone);
  await phone.expectText(t('punchOut.emptyBasketTitle'));
  await capture(phone, 'shop-basket-empty');
  await phone.tap(t('punchOut.openShop'));
  await fillShopBasket(phone, {
    "Chef's knife": '2',
    'Crème brûlée dish': '3',
    'Cocktail napkins': '2000',
    'Raclette grill': '1',
  });
  await capture(phone, 'shop');
  await phone.tap(t('actions.back'));
  await capture(phone, 'shop-leave');
  await phone.tap(t('punchOut.keepShopping'));
  await transferShopBasket(phone);
  await phone.expectText(t('punchOut.rejectedTitle'));
  await capture(phone, 'shop-basket');
  await phone.tapRow("Chef's knife");
  await capture(phone, 'shop-item');
  await phone.tap(t('actions.close'));
  await phone.tap(t('punchOut.addToCart', { count: 3 }));
  await phone.expectText(t('cart.goesToSupplier'));
  await capture(phone, 'shop-cart');
  await phone.tap(t('actions.back'));
  await capture(phone, 'shops');
  await phone.setOffline(true);
  await phone.expectText(t('punchOut.offline'));
  await capture(phone, 'shops-offline');
  await phone.tap(t('punchOut.tabs.articles'), 'tab');
  await capture(phone, 'shops-articles-tab');
});

test('shop login', async ({ openPhone, capture }) => {
  const phone = await openPhone(ADMIN);
  const { t } = phone;
  await openShopsTab(phone);
  await phone.tap(t('punchOut.login.editFor', { name: SHOP_NAME }));
  await phone.expectText(t('punchOut.login.passwordStored'));
  await capture(phone, 'shop-login');
  await phone.fill(t('punchOut.login.extraParameters'), 'CLIENT 7');
  await phone.tap(t('actions.save'));
  await phone.expectText(t('punchOut.login.invalidParameters'));
  await scrollDown(phone, 2000);
  await capture(phone, 'shop-login-error');

  const emptyHotelPhone = await openPhone(EMPTY_HOTEL_ADMIN);
  await openShopsTab(emptyHotelPhone);
  await capture(emptyHotelPhone, 'shops-empty');
});
