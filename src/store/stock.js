import { createSelector } from '@reduxjs/toolkit';
import Big from 'big.js';

import { selectCartQuantity, updateCart } from './cart';
import { selectOrderablePrice } from './catalogue';
import { selectOpenOrders } from './orders';
import * as selectors from './selectors';
import { enqueueChanges } from './sync/queueThunks';
import { selectOpenTransfers } from './transfers';
import { setCartLine } from '../domain/cart';
import { sumMoney } from '../domain/money';
import * as stock from '../domain/stock';
import { compareValues, sortBy } from '../utils/collections';
import { memoizeByObject } from '../utils/memoize';
import { normaliseSearchText } from '../utils/text';

const selectLevels = (state) => selectors.selectDocuments(state, 'stockLevels');

/** The locations whose stock the member sees, stores first. An inactive one stays while it has stock. */
export const selectStockLocations = createSelector(
  [(state) => selectors.selectDocuments(state, 'locations'), selectors.selectMembership, selectLevels],
  (locations, membership, levels) => {
    const hasStock = ({ id }) =>
      levels.some((level) => level.locationId === id && Number(level.quantity) !== 0);
    return sortBy(
      locations.filter(
        (location) => stock.seesLocation(membership, location.id) && (location.active || hasStock(location)),
      ),
      (location) => `${location.type === 'store' ? 0 : 1} ${normaliseSearchText(location.name)}`,
    );
  },
);

export const selectStockedArticleIds = createSelector(
  [selectLevels],
  (levels) => new Set(levels.filter((level) => Number(level.quantity) > 0).map((level) => level.articleId)),
);

/** An article that has not been restored yet counts as active. */
const isRefillable = (article, location) => article?.active !== false && Boolean(location?.active);

const selectLevelsBelowMinimum = createSelector([selectLevels], (levels) => levels.filter(stock.isLowStock));

export const selectLowStockCount = createSelector(
  [selectLevelsBelowMinimum, selectors.selectDocumentGetter],
  (levels, getDocument) =>
    levels.filter((level) =>
      isRefillable(getDocument('articles', level.articleId), getDocument('locations', level.locationId)),
    ).length,
);

/** Computed on the first search, so that opening the list does not pay for it. */
export const getStockSearchText = memoizeByObject((article) =>
  normaliseSearchText(`${article.name} ${article.sku} ${article.barcodes.join(' ')}`),
);
const getRowCache = memoizeByObject(() => ({ row: null }));

/** Reuses the level's previous row while its inputs are unchanged, so that a sync revalues only what it changed. */
function getStockRow(level, article, location, today, currency) {
  const cache = getRowCache(level);
  if (cache.row?.article !== article || cache.row.location !== location || cache.today !== today) {
    cache.today = today;
    cache.row = {
      id: level.id,
      level,
      article,
      location,
      currency,
      sortKey: stock.getSortKey(article),
      unitCost: stock.getPieceCost(level, article, today),
      isLow: stock.isLowStock(level) && isRefillable(article, location),
      isNegative: Number(level.quantity) < 0,
    };
  }
  return cache.row;
}

/** Computed on first use, so that a list values only the rows that it shows. */
export const getStockRowValue = memoizeByObject(({ level, unitCost, currency }) =>
  stock.calculateStockValue(level.quantity, unitCost, currency),
);

export function sumStockRowValues(rows, currency) {
  return sumMoney(rows.map(getStockRowValue), currency);
}

/** The levels in use, by article name, as `{ id, level, article, location, unitCost, isLow, isNegative }`. */
export const selectStockRows = createSelector(
  [selectLevels, selectors.selectDocumentGetter, selectors.selectToday, selectors.selectCurrency],
  (levels, getDocument, today, currency) => {
    const rows = [];
    for (const level of levels.filter(stock.isLevelInUse)) {
      const article = getDocument('articles', level.articleId);
      const location = getDocument('locations', level.locationId);
      if (article && location) rows.push(getStockRow(level, article, location, today, currency));
    }
    return rows.sort((first, second) => compareValues(first.sortKey, second.sortKey));
  },
);

export const selectIncomingQuantities = createSelector(
  [selectOpenOrders, selectOpenTransfers],
  stock.calculateIncomingQuantities,
);

/** Returns `{ key, values }` of a stored form of `entity`, which is 'transfer' or 'writeOff', or undefined. */
export function findFormDraft(state, entity) {
  const [key, values] =
    Object.entries(state.workspace.drafts).find(([name, draft]) => draft && name.startsWith(`${entity}/`)) ??
    [];
  return key && { key, values };
}

export const setThresholds = (payload) => enqueueChanges({ entity: 'stockThreshold', payload });

/** Resolves to the write-off's id. */
export const writeOffStock =
  (payload) =>
  async (dispatch, _getState, { services }) => {
    const docId = services.createId();
    await dispatch(enqueueChanges({ entity: 'writeOff', docId, payload }));
    return docId;
  };

/**
 * Puts `refills`, which are `{ article, packs }`, into the cart, and sets its location. It raises a line to
 * `packs` instead of adding to it, so a second call changes nothing.
 */
export const fillCartToPar = (locationId, refills) => (dispatch, getState) =>
  dispatch(
    updateCart((cart, createId) =>
      refills
        .filter(({ article, packs }) => Big(packs).gt(selectCartQuantity(getState(), article.id)))
        .map(({ article, packs }) => ({
          articleId: article.id,
          quantity: packs,
          priceAtAdd: selectOrderablePrice(getState(), article),
        }))
        .reduce((current, line) => setCartLine(current, line, createId), { ...cart, locationId }),
    ),
  );
