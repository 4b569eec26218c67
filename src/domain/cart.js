import Big from 'big.js';

import { routeOrder } from './approval';
import { scheduleDelivery } from './delivery';
import { calculateOrderTotals } from './money';
import { findUnitPrice } from './prices';
import { addQuantity, isPositive } from './quantity';
import { groupBy } from '../utils/collections';

/** @typedef {import('../api/schema').components['schemas']['CartUpdate']} Cart */

export const MAX_ORDER_LINE_COUNT = 500;

/** @type {Cart} */
export const EMPTY_CART = { costCentreId: null, locationId: null, lines: [], deliveries: [] };

export function findCartLine(cart, articleId) {
  return cart.lines.find((line) => line.articleId === articleId);
}

/** Sets the quantity and other fields of an article's line. Adds the line if needed, and removes it at 0. */
export function setCartLine(cart, { articleId, quantity, priceAtAdd = null, note }, createId) {
  const existingLine = findCartLine(cart, articleId);
  if (!isPositive(quantity)) {
    return { ...cart, lines: cart.lines.filter((line) => line !== existingLine) };
  }
  if (!existingLine) {
    return {
      ...cart,
      lines: [...cart.lines, { id: createId(), articleId, quantity, note: note ?? '', priceAtAdd }],
    };
  }
  const updatedLine = { ...existingLine, quantity, note: note ?? existingLine.note };
  return { ...cart, lines: cart.lines.map((line) => (line === existingLine ? updatedLine : line)) };
}

/** Adds each line's quantity to what the cart already holds of its article. */
export function addCartLines(cart, lines, createId) {
  return lines.reduce((current, line) => {
    const quantity = addQuantity(findCartLine(current, line.articleId)?.quantity ?? 0, line.quantity);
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

/** Splits the cart into one prospective order per supplier, and the lines that cannot be ordered today. */
export function groupCart(cart, context) {
  const lines = cart.lines.map((line) => {
    const article = context.getDocument('articles', line.articleId);
    const supplier = context.getDocument('suppliers', article?.supplierId);
    return {
      ...line,
      article,
      taxRate: article?.taxRate,
      unitPrice: findOrderablePrice(article, supplier, context.today),
    };
  });
  const orderableLines = lines.filter((line) => line.unitPrice !== null);
  const linesBySupplier = groupBy(orderableLines, (line) => line.article.supplierId);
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
    lines: group.lines.map(({ id, articleId, quantity, note, unitPrice }) => ({
      id,
      articleId,
      quantity,
      note,
      expectedUnitPrice: unitPrice,
    })),
  };
}
