import Big from 'big.js';

import { routeOrder } from './approval';
import { scheduleDelivery } from './delivery';
import { calculateOrderTotals } from './money';
import { findUnitPrice } from './prices';
import { addQuantity, isPositive } from './quantity';
import { findShopPrice } from './shopBaskets';
import { groupBy } from '../utils/collections';

/** @typedef {import('../api/schema').components['schemas']['CartUpdate']} Cart */

export const MAX_ORDER_LINE_COUNT = 500;

/** @type {Cart} */
export const EMPTY_CART = { costCentreId: null, locationId: null, lines: [], deliveries: [] };

/** A line names either a catalogue article or an item of a shop's basket. */
function getProductReference({ articleId, shopItemId }) {
  return shopItemId ? { articleId: null, shopItemId } : { articleId };
}

const getProductId = (line) => line.articleId ?? line.shopItemId;

/** `productId` is the id of an article or a shop item. */
export function findCartLine(cart, productId) {
  return cart.lines.find((line) => getProductId(line) === productId);
}

/** Sets the quantity and other fields of a product's line. Adds the line if needed, and removes it at 0. */
export function setCartLine(cart, { quantity, priceAtAdd = null, note, ...product }, createId) {
  const existingLine = findCartLine(cart, getProductId(product));
  if (!isPositive(quantity)) {
    return { ...cart, lines: cart.lines.filter((line) => line !== existingLine) };
  }
  if (!existingLine) {
    const newLine = {
      id: createId(),
      ...getProductReference(product),
      quantity,
      note: note ?? '',
      priceAtAdd,
    };
    return { ...cart, lines: [...cart.lines, newLine] };
  }
  const updatedLine = { ...existingLine, quantity, note: note ?? existingLine.note };
  return { ...cart, lines: cart.lines.map((line) => (line === existingLine ? updatedLine : line)) };
}

/** Adds each line's quantity to what the cart already holds of its product. */
export function addCartLines(cart, lines, createId) {
  return lines.reduce((current, line) => {
    const quantity = addQuantity(findCartLine(current, getProductId(line))?.quantity ?? 0, line.quantity);
    return setCartLine(current, { ...line, quantity, note: line.note || undefined }, createId);
  }, cart);
}

export function removeCartLines(cart, lineIds) {
  return { ...cart, lines: cart.lines.filter((line) => !lineIds.includes(line.id)) };
}

export function setCartDelivery(cart, supplierId, fields) {
  const existing = cart.deliveries.find((delivery) => delivery.supplierId === supplierId);
  const updated = { supplierId, deliveryDate: null, note: '', ...existing, ...fields };
  return { ...cart, deliveries: [...cart.deliveries.filter((delivery) => delivery !== existing), updated] };
}

/** Returns today's unit price, or null if the article cannot be ordered. */
export function findOrderablePrice(article, supplier, today) {
  return article?.active && supplier?.active ? findUnitPrice(article.prices, today) : null;
}

function buildGroup(supplierId, lines, cart, context) {
  const supplier = context.getDocument('suppliers', supplierId);
  const delivery = cart.deliveries.find((entry) => entry.supplierId === supplierId);
  const totals = calculateOrderTotals({ currency: context.currency, lines });
  const schedule = scheduleDelivery(supplier, context.localNow, delivery?.deliveryDate);
  const shortfall = Big(supplier.minimumOrderValue ?? 0).minus(totals.net);
  return {
    supplier,
    lines,
    totals,
    schedule,
    note: delivery?.note ?? '',
    route: routeOrder(
      { total: totals.total, locationId: context.locationId },
      context.membership,
      context.memberships,
    ),
    minimumShortfall: shortfall.gt(0) ? shortfall.toFixed() : null,
    sameDayOrder: context.openOrders.find(
      (order) => order.supplierId === supplierId && order.deliveryDate === schedule.deliveryDate,
    ),
  };
}

/** Adds the line's `article` or `shopItem`, and its `unitPrice`, which is null if it cannot be ordered. */
export function priceLine(line, { getDocument, shopItems, today, now }) {
  const article = getDocument('articles', line.articleId);
  const shopItem = line.shopItemId ? shopItems.get(line.shopItemId) : undefined;
  const { supplierId, taxRate } = article ?? shopItem ?? {};
  const supplier = getDocument('suppliers', supplierId);
  const unitPrice = shopItem
    ? findShopPrice(shopItem, supplier, now)
    : findOrderablePrice(article, supplier, today);
  return { ...line, article, shopItem, supplierId, taxRate, unitPrice };
}

/** Splits the cart into one prospective order per supplier, and the lines that cannot be ordered today. */
export function groupCart(cart, context) {
  const lines = cart.lines.map((line) => priceLine(line, context));
  const orderableLines = lines.filter((line) => line.unitPrice !== null);
  const linesBySupplier = groupBy(orderableLines, (line) => line.supplierId);
  return {
    groups: [...linesBySupplier].map(([supplierId, groupLines]) =>
      buildGroup(supplierId, groupLines, cart, context),
    ),
    unavailableLines: lines.filter((line) => line.unitPrice === null),
  };
}

/** @returns {import('../api/schema').components['schemas']['OrderCreate']} */
export function buildOrderPayload(group, { costCentreId, locationId }) {
  return {
    supplierId: group.supplier.id,
    costCentreId,
    locationId,
    deliveryDate: group.schedule.deliveryDate,
    note: group.note,
    lines: group.lines.map((line) => ({
      id: line.id,
      ...getProductReference(line),
      quantity: line.quantity,
      note: line.note,
      expectedUnitPrice: line.unitPrice,
    })),
  };
}
