import { createSelector } from '@reduxjs/toolkit';

import { selectDocument, selectDocuments } from './selectors';
import { sortByName } from '../utils/collections';
import { appendBatch, enqueueChanges } from './sync/queueThunks';

export const selectOrderLists = createSelector([(state) => selectDocuments(state, 'orderLists')], (lists) =>
  sortByName(lists),
);

export function buildListLine({ articleId, quantity, note = '' }, createId) {
  return { id: createId(), articleId, quantity, note };
}

/** Resolves to the new list's id. */
export const createOrderList =
  (name, lines) =>
  async (dispatch, _getState, { services: { createId } }) => {
    const docId = createId();
    const payload = { name, shared: false, lines: lines.map((line) => buildListLine(line, createId)) };
    await dispatch(enqueueChanges({ entity: 'orderList', docId, payload }));
    return docId;
  };

/** `getFields(list)` returns the fields to change. It sees the list as earlier edits have left it. */
export const updateOrderList =
  (listId, getFields) =>
  async (_dispatch, getState, { workspace }) => {
    await workspace.updateQueue((changes) => {
      const { name, shared, lines } = selectDocument(getState(), 'orderLists', listId);
      const payload = { name, shared, lines, ...getFields({ name, shared, lines }) };
      const isSuperseded = (change) =>
        change.docId === listId && change.op === 'update' && change.state === 'queued';
      const input = { entity: 'orderList', op: 'update', docId: listId, payload };
      return appendBatch(workspace, changes, [input]).filter(
        (change) => change.payload === payload || !isSuperseded(change),
      );
    });
    workspace.sync.syncNow();
  };

export const addToOrderList =
  (listId, line) =>
  (dispatch, _getState, { services }) =>
    dispatch(
      updateOrderList(listId, ({ lines }) => ({
        lines: lines.some((other) => other.articleId === line.articleId)
          ? lines
          : [...lines, buildListLine(line, services.createId)],
      })),
    );

export const deleteOrderList = (listId) =>
  enqueueChanges({ entity: 'orderList', op: 'delete', docId: listId });
