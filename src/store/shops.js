import { createSelector } from '@reduxjs/toolkit';

import { selectActiveDocuments, selectDocuments, selectNow } from './selectors';
import { isExpired } from '../domain/shopBaskets';
import { sortBy } from '../utils/collections';
import { sendOnlineRequest } from './sync/serverData';

/** The active suppliers that have a shop. */
export const selectShops = createSelector(
  [(state) => selectActiveDocuments(state, 'suppliers')],
  (suppliers) => suppliers.filter((supplier) => supplier.ociUrl),
);

/** The member's baskets that can still be ordered from, newest first. */
export const selectUsableBaskets = createSelector(
  [(state) => selectDocuments(state, 'shopBaskets'), selectNow],
  (baskets, now) =>
    sortBy(
      baskets.filter((basket) => basket.items.length > 0 && !isExpired(basket, now)),
      (basket) => basket.returnedAt,
    ).reverse(),
);

// These bypass the queue and the cache, which would store credentials and tokens on the phone.

export const startShopSession = (supplierId) =>
  sendOnlineRequest({ method: 'post', url: '/shop-sessions', data: { supplierId } });

export const fetchShopLogin = (supplierId) =>
  sendOnlineRequest({ url: `/suppliers/${supplierId}/shop-login` });

export const saveShopLogin = (supplierId, data) =>
  sendOnlineRequest({ method: 'put', url: `/suppliers/${supplierId}/shop-login`, data });
