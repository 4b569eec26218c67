import { createSelector } from '@reduxjs/toolkit';

import { selectArticleShards, selectDocument, selectDocuments, selectToday } from './selectors';
import { findCheaperArticles } from '../domain/betterPrice';
import { findOrderablePrice } from '../domain/cart';
import { findArticleByBarcode } from '../domain/catalogueIndex';
import { enqueueChanges } from './sync/queueThunks';

/** The inactive suppliers, whose articles cannot be ordered. Undefined if there are none. */
export const selectHiddenSupplierIds = createSelector(
  [(state) => selectDocuments(state, 'suppliers')],
  (suppliers) => {
    const ids = suppliers.filter((supplier) => !supplier.active).map((supplier) => supplier.id);
    return ids.length > 0 ? new Set(ids) : undefined;
  },
);

export const selectOrderablePrice = (state, article) =>
  findOrderablePrice(article, selectDocument(state, 'suppliers', article?.supplierId), selectToday(state));

export const selectCheaperArticles = createSelector(
  [selectArticleShards, (_state, article) => article, selectToday, selectHiddenSupplierIds],
  (shards, article, today, hiddenSupplierIds) =>
    findCheaperArticles(shards, article, { today, hiddenSupplierIds }),
);

/** `code` comes from `parseBarcode`. Returns `{ article, pieceCount }` or null. */
export const findBarcodeHolder = (code) => (_dispatch, getState) =>
  findArticleByBarcode(selectArticleShards(getState()), code);

export const assignBarcode = (payload) => enqueueChanges({ entity: 'barcodeAssignment', payload });
export const removeBarcode = (payload) => enqueueChanges({ entity: 'barcodeRemoval', payload });
