import { isBefore, parseISO } from 'date-fns';

import { memoizeByObject } from '../utils/memoize';

/** @typedef {import('../api/schema').components['schemas']['ShopBasketDocument']} ShopBasket */

const listItems = memoizeByObject(({ items, supplierId, expiresAt }) =>
  items.map((item) => ({ ...item, supplierId, expiresAt })),
);

/** Maps the ids of the items of `baskets` to the items, with their basket's `supplierId` and `expiresAt`. */
export const indexShopItems = memoizeByObject(
  (baskets) => new Map(baskets.flatMap((basket) => listItems(basket)).map((item) => [item.id, item])),
);

/** Takes a basket or an item from `indexShopItems`. */
export function isExpired({ expiresAt }, now) {
  return !isBefore(now, parseISO(expiresAt));
}

/** Returns the shop's unit price, or null if the item cannot be ordered. */
export function findShopPrice(item, supplier, now) {
  return supplier?.active && !isExpired(item, now) ? item.unitPrice : null;
}

/**
 * @param {ShopBasket} basket
 * @returns {'inCart' | 'ordered' | 'new'}
 */
export function getBasketStatus(basket, cart, orders) {
  const itemIds = new Set(basket.items.map((item) => item.id));
  const hasItem = ({ lines }) => lines.some((line) => itemIds.has(line.shopItemId));
  const isLive = (order) => order.status !== 'rejected' && order.status !== 'cancelled';
  if (hasItem(cart)) return 'inCart';
  return orders.some((order) => order.supplierId === basket.supplierId && isLive(order) && hasItem(order))
    ? 'ordered'
    : 'new';
}
