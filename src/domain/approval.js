// The server has the same rules in `purser/orders/rules.py`; `rule-cases/approval.json` tests both.
import Big from 'big.js';
import { differenceInHours } from 'date-fns';

import { calculateChangeRatio } from './money';
import { coversLocation, hasRole } from './roles';
import { convertToLocalTime, getDatePart } from '../utils/dates';

/** A null `limit` means no limit. */
export function isWithinLimit(total, limit) {
  return limit === null || Big(total).lte(limit);
}

export function canDecide(membership, { requesterId, locationId, total }) {
  return (
    membership.active &&
    hasRole(membership, 'approver') &&
    membership.userId !== requesterId &&
    coversLocation(membership, locationId) &&
    isWithinLimit(total, membership.decisionLimit)
  );
}

/** Says where an order will go: straight to the supplier, or to `deciders`, which may be empty. */
export function routeOrder({ total, locationId }, requester, memberships) {
  if (isWithinLimit(total, requester.approvalLimit)) {
    return { needsApproval: false, deciders: [] };
  }
  const request = { requesterId: requester.userId, locationId, total };
  return {
    needsApproval: true,
    deciders: memberships.filter((membership) => canDecide(membership, request)),
  };
}

/** Returns the lines that cost more than when they were last ordered, the largest rise first. */
export function listPriceRises(order, purchaseHistory) {
  return order.lines
    .map((line) => {
      const lastPrice = purchaseHistory.get(line.articleId)?.unitPrice;
      return { line, ratio: lastPrice ? calculateChangeRatio(lastPrice, line.unitPrice) : null };
    })
    .filter((rise) => rise.ratio > 0)
    .sort((first, second) => second.ratio - first.ratio);
}

/** Returns the used share of a budget before and after spending `net`, where 1 is the whole budget. */
export function calculateBudgetUse({ budget, spend }, net) {
  const spendAfter = Big(spend).plus(net);
  return {
    shareBefore: Big(spend).div(budget).toNumber(),
    shareAfter: spendAfter.div(budget).toNumber(),
    remaining: Big(budget).minus(spendAfter).toFixed(),
  };
}

/** The requester's other live orders to the same supplier on the same day, which may be one order split up. */
export function listSameDayOrders(order, orders, timeZone) {
  const getDay = (entry) => getDatePart(convertToLocalTime(entry.createdAt, timeZone));
  return orders.filter(
    (other) =>
      other.id !== order.id &&
      other.requesterId === order.requesterId &&
      other.supplierId === order.supplierId &&
      (other.sentAt !== null || other.closedAt === null) &&
      // Rules out most orders before the slower time-zone conversion.
      Math.abs(differenceInHours(other.createdAt, order.createdAt)) <= 25 &&
      getDay(other) === getDay(order),
  );
}
