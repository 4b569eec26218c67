import Big from 'big.js';

import { priceLine } from './cart';
import { isSameAmount } from './money';
import { isPositive } from './quantity';
import { hasRole } from './roles';
import { sortBy } from '../utils/collections';
import { filterBySearch } from '../utils/text';

/**
 * An order that is still in the queue has the status 'draft' and no number.
 *
 * @typedef {import('../api/schema').components['schemas']['OrderDocument']} Order
 */

// A line sold by weight is complete at this share of its ordered quantity.
const COMPLETE_WEIGHT_SHARE = '0.9';

/** The server has the same rule in `purser/orders/rules.py`; `rule-cases/outstanding.json` tests both. */
export function calculateOutstandingQuantity({ quantity, receivedQty, soldByWeight }) {
  const completeQuantity = soldByWeight ? Big(quantity).times(COMPLETE_WEIGHT_SHARE) : quantity;
  return Big(receivedQty).gte(completeQuantity) ? '0' : Big(quantity).minus(receivedQty).toFixed();
}

/** @param {Order} order */
export function isAwaitingDelivery(order) {
  return order.sentAt !== null && order.closedAt === null;
}

/** Includes overdue deliveries. */
export function isDeliveryDue(order, today) {
  return isAwaitingDelivery(order) && order.deliveryDate <= today;
}

/** The status to show. A closed remainder keeps its stored status, which would read as still open. */
export function getDisplayStatus(order) {
  return order.status === 'sent' && order.closedAt ? 'closed' : order.status;
}

export function findDecision(order) {
  return order.history.find((event) => event.kind === 'approved' || event.kind === 'rejected');
}

/** @returns {Record<'canCancel' | 'canClose' | 'canComment' | 'canReorder' | 'canResend', boolean>} */
export function getOrderPermissions(order, membership) {
  const isOwnOrder = order.requesterId === membership.userId && hasRole(membership, 'requester');
  return {
    canCancel: isOwnOrder && (order.status === 'draft' || order.status === 'pending'),
    canClose: isAwaitingDelivery(order) && (isOwnOrder || hasRole(membership, 'approver', 'supplier')),
    canComment: order.status === 'pending' && (isOwnOrder || hasRole(membership, 'approver')),
    canReorder: hasRole(membership, 'requester') && order.status !== 'draft' && order.status !== 'pending',
    canResend: isAwaitingDelivery(order) && hasRole(membership, 'requester', 'approver', 'admin'),
  };
}

/** False for a shop's line, and for a substitute that came with a delivery, which has quantity 0. */
export function isOrderedArticle(line) {
  return Boolean(line.articleId) && isPositive(line.quantity);
}

/** Maps each article of the sent `orders` to how often it was ordered, and to its last order. */
export function buildPurchaseHistory(orders) {
  const history = new Map();
  const sentOrders = orders.filter((order) => order.sentAt);
  for (const order of sortBy(sentOrders, (entry) => entry.sentAt)) {
    for (const { articleId, quantity, unitPrice } of order.lines.filter(isOrderedArticle)) {
      const orderCount = (history.get(articleId)?.orderCount ?? 0) + 1;
      history.set(articleId, { orderCount, orderId: order.id, orderedAt: order.sentAt, quantity, unitPrice });
    }
  }
  return history;
}

/**
 * Prices the lines of an order or an order list for the cart, at today's prices. Also returns the names
 * of the lines that are left out, and the prices that differ from the lines' own. A shop's line needs the
 * member's own, unexpired basket. `pricingContext` is that of `priceLine`.
 */
export function planReorder(sourceLines, pricingContext) {
  const plan = { lines: [], skippedNames: [], skippedShopNames: [], priceChanges: [] };
  for (const line of sourceLines.filter(({ quantity }) => isPositive(quantity))) {
    const { article, shopItem, unitPrice } = priceLine(line, pricingContext);
    if (unitPrice === null) {
      (line.shopItemId ? plan.skippedShopNames : plan.skippedNames).push(line.name ?? article?.name ?? '');
      continue;
    }
    plan.lines.push({
      articleId: line.articleId,
      shopItemId: shopItem?.id,
      quantity: line.quantity,
      note: line.note,
      priceAtAdd: unitPrice,
    });
    if (line.unitPrice && !isSameAmount(line.unitPrice, unitPrice)) {
      plan.priceChanges.push({ name: (article ?? shopItem).name, previousPrice: line.unitPrice, unitPrice });
    }
  }
  return plan;
}

export function canEditOrderList(list, membership) {
  return (
    hasRole(membership, 'admin') || (hasRole(membership, 'requester') && list.ownerId === membership.userId)
  );
}

/** Applies the filters of `GET /order-archive` to the replica's orders. */
export function filterArchive(orders, { search, status, supplierId, deliveredFrom, deliveredTo }) {
  const matches = orders.filter(
    (order) =>
      (!status || order.status === status) &&
      (!supplierId || order.supplierId === supplierId) &&
      (!deliveredFrom || (deliveredFrom <= order.deliveryDate && order.deliveryDate <= deliveredTo)),
  );
  return filterBySearch(matches, search, getOrderSearchText);
}

function getOrderSearchText(order) {
  return [order.number, order.supplierName, ...order.lines.map((line) => `${line.name} ${line.sku}`)].join(
    ' ',
  );
}
