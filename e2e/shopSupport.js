import { startShop } from '../dev/shop/server';

export const SHOP_NAME = 'Gastrobedarf Süd';

/** Adds the fixture `shop`, a running dev shop, to a Playwright `test`. */
export function extendWithShop(test) {
  return test.extend({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async shop({}, use) {
      const shop = await startShop();
      await use(shop);
      shop.stop();
    },
  });
}

export const getShopFrame = (phone) => phone.page.frameLocator('iframe');

export async function openShopsTab(phone) {
  await phone.openTab(phone.t('menu.catalogue'));
  await phone.tap(phone.t('punchOut.tabs.shops'), 'tab');
}

export async function fillShopBasket(phone, quantitiesByName) {
  for (const [name, quantity] of Object.entries(quantitiesByName)) {
    await getShopFrame(phone).getByLabel(name).fill(quantity);
  }
}

export function transferShopBasket(phone) {
  return getShopFrame(phone).getByRole('button', { name: 'Transfer basket' }).click();
}
