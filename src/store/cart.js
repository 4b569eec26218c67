import { createSelector } from '@reduxjs/toolkit';

import { selectOrderablePrice } from './catalogue';
import { selectOpenOrders } from './orders';
import * as selectors from './selectors';
import * as carts from '../domain/cart';
import { addOrderTotals } from '../domain/money';
import { planReorder } from '../domain/orders';
import { indexShopItems } from '../domain/shopBaskets';
import { memoizeByObject } from '../utils/memoize';
import { appendBatch } from './sync/queueThunks';

// Edits within this time reach the server as one change.
const CART_SYNC_DELAY_MILLISECONDS = 1500;

const findQueuedCart = memoizeByObject(
  (changes) => changes.filter((change) => change.entity === 'cart').pop()?.payload,
);

/** @returns {carts.Cart} */
export function selectCart(state) {
  return (
    findQueuedCart(selectors.selectChanges(state)) ??
    selectors.selectDocument(state, 'carts', selectors.selectMembership(state)?.id) ??
    carts.EMPTY_CART
  );
}

export const selectCartLineCount = (state) => selectCart(state).lines.length;
export const selectCartQuantity = (state, articleId) =>
  carts.findCartLine(selectCart(state), articleId)?.quantity ?? '0';

/** Of several options, none is preselected: a silent default would book the spend to the wrong one. */
function resolveChoice(options, chosenId) {
  return options.length === 1 ? options[0] : options.find((option) => option.id === chosenId);
}

export const selectCartLocation = (state) =>
  resolveChoice(selectors.selectOwnLocations(state), selectCart(state).locationId);
export const selectCartCostCentre = (state) =>
  resolveChoice(selectors.selectActiveDocuments(state, 'costCentres'), selectCart(state).costCentreId);

export const selectShopItems = (state) => indexShopItems(selectors.selectDocuments(state, 'shopBaskets'));

const selectPricingContext = createSelector(
  [selectors.selectDocumentGetter, selectShopItems, selectors.selectToday, selectors.selectNow],
  (getDocument, shopItems, today, now) => ({ getDocument, shopItems, today, now }),
);

const selectGroupingContext = createSelector(
  [
    selectPricingContext,
    selectors.selectMembership,
    (state) => selectors.selectDocuments(state, 'memberships'),
    selectors.selectCurrency,
    selectors.selectLocalNow,
    (state) => selectCartLocation(state)?.id,
    selectOpenOrders,
  ],
  (pricingContext, membership, memberships, currency, localNow, locationId, openOrders) => ({
    ...pricingContext,
    membership,
    memberships,
    currency,
    localNow,
    locationId,
    openOrders,
  }),
);

export const selectCartSummary = createSelector([selectCart, selectGroupingContext], (cart, context) => {
  const { groups, unavailableLines } = carts.groupCart(cart, context);
  const totals = addOrderTotals(
    groups.map((group) => group.totals),
    context.currency,
  );
  return { groups, unavailableLines, totals };
});

/** Appends `otherInputs` and the new `cart` as one batch, in place of any cart that was not attempted. */
function appendCart(workspace, changes, { costCentreId, locationId, lines, deliveries }, otherInputs = []) {
  const payload = { costCentreId, locationId, lines, deliveries };
  const cartInput = { entity: 'cart', op: 'update', docId: workspace.membershipId, payload };
  const isSuperseded = (change) =>
    change.entity === 'cart' &&
    change.payload !== payload &&
    (change.state === 'queued' || change.state === 'refused');
  return appendBatch(workspace, changes, [...otherInputs, cartInput]).filter(
    (change) => !isSuperseded(change),
  );
}

/** Stores `update(cart, createId)`. It sees the cart as earlier edits have left it. */
export const updateCart =
  (update) =>
  async (_dispatch, getState, { workspace, services }) => {
    await workspace.updateQueue((changes) =>
      appendCart(workspace, changes, update(selectCart(getState()), services.createId)),
    );
    workspace.sync.syncAfter(CART_SYNC_DELAY_MILLISECONDS);
  };

export const setCartQuantity = (article, quantity) => (dispatch, getState) => {
  const line = { articleId: article.id, quantity, priceAtAdd: selectOrderablePrice(getState(), article) };
  return dispatch(updateCart((cart, createId) => carts.setCartLine(cart, line, createId)));
};

/** Sets each line's quantity, instead of adding to it as `addToCart` does. */
export const setCartLines = (lines) =>
  updateCart((cart, createId) =>
    lines.reduce((current, line) => carts.setCartLine(current, line, createId), cart),
  );

export const addToCart = (lines) => updateCart((cart, createId) => carts.addCartLines(cart, lines, createId));
export const removeFromCart = (lineIds) => updateCart((cart) => carts.removeCartLines(cart, lineIds));

export const swapCartLine = (line, { article, unitPrice }, quantity) =>
  updateCart((cart, createId) => {
    const replacement = { articleId: article.id, quantity, note: line.note, priceAtAdd: unitPrice };
    return carts.addCartLines(carts.removeCartLines(cart, [line.id]), [replacement], createId);
  });

/**
 * Adds the lines of an order or a list at today's prices. An order also lends its cost centre and location
 * to an empty cart. Resolves to the result of `planReorder`.
 */
export const reorderLines =
  ({ lines, costCentreId, locationId }) =>
  async (dispatch, getState) => {
    const plan = planReorder(lines, selectPricingContext(getState()));
    await dispatch(
      updateCart((cart, createId) => {
        const base = cart.lines.length === 0 && locationId ? { ...cart, costCentreId, locationId } : cart;
        return carts.addCartLines(base, plan.lines, createId);
      }),
    );
    return plan;
  };

/** Moves the lines of a refused order back to the cart, in the same write that drops the order. */
export const reopenRefusedOrder =
  (refusedChange) =>
  async (_dispatch, getState, { workspace, services }) => {
    const { supplierId, note, lines } = refusedChange.payload;
    const cartLines = lines.map((line) => ({ ...line, priceAtAdd: line.expectedUnitPrice }));
    await workspace.updateQueue((changes) => {
      if (!changes.some((change) => change.id === refusedChange.id)) return changes;
      const cart = carts.addCartLines(selectCart(getState()), cartLines, services.createId);
      const newChanges = appendCart(workspace, changes, carts.setCartDelivery(cart, supplierId, { note }));
      return newChanges.filter((change) => change.id !== refusedChange.id);
    });
    workspace.sync.syncNow();
  };

/** Queues one order per supplier, and the emptied cart, in one write. Resolves to the orders' ids. */
export const submitCart =
  () =>
  async (_dispatch, getState, { workspace, services }) => {
    let orders = [];
    await workspace.updateQueue((changes) => {
      const state = getState();
      const { groups } = selectCartSummary(state);
      const destination = {
        costCentreId: selectCartCostCentre(state).id,
        locationId: selectCartLocation(state).id,
      };
      orders = groups.map((group) => ({
        entity: 'order',
        docId: services.createId(),
        payload: carts.buildOrderPayload(group, destination),
      }));
      const orderedLineIds = groups.flatMap((group) => group.lines.map((line) => line.id));
      const cart = {
        ...carts.removeCartLines(selectCart(state), orderedLineIds),
        ...destination,
        deliveries: [],
      };
      return appendCart(workspace, changes, cart, orders);
    });
    workspace.sync.syncNow();
    return orders.map((order) => order.docId);
  };
