import { createSelector } from '@reduxjs/toolkit';

import {
  selectChanges,
  selectCollections,
  selectDocument,
  selectDocuments,
  selectOrganisation,
  selectToday,
} from './selectors';
import {
  buildPriceChange,
  listBarcodeChanges,
  listBarcodeEntries,
  listPriceChanges,
} from '../domain/articleEdits';
import {
  buildCreatePayload,
  buildUpdatePayload,
  FILE_FIELDS,
  MASTER_ENTITIES,
  pickFields,
} from '../domain/masterData';
import { findRecordError } from '../domain/masterDataChecks';
import { findBlockedChanges } from '../domain/queue';
import { countDocuments } from '../domain/replica';
import { sortBy } from '../utils/collections';
import { appendBatch, buildUploadChange, enqueueChanges } from './sync/queueThunks';

export const selectRecord = (state, entity, id) =>
  selectDocument(state, MASTER_ENTITIES[entity].collection, id);

export const selectRecordCount = (state, entity) =>
  countDocuments(selectCollections(state), MASTER_ENTITIES[entity].collection);

export const selectRefusedChange = (state, changeId) =>
  selectChanges(state).find((change) => change.id === changeId && change.state === 'refused');

export const selectEditConflicts = createSelector(
  [(state) => selectDocuments(state, 'editConflicts')],
  (conflicts) => sortBy(conflicts, (conflict) => conflict.winningEditedAt, 'descending'),
);

/** A price belongs to its article's document. */
export const selectConflictRecord = (state, { entity, docId }) =>
  selectRecord(state, entity === 'price' ? 'article' : entity, docId);

/** Which steps of the set-up checklist are done. */
export const selectSetUpProgress = createSelector(
  [selectCollections, selectOrganisation],
  (collections, organisation) => ({
    articles: countDocuments(collections, 'articles') > 0,
    people: countDocuments(collections, 'memberships') > 1,
    branding: Boolean(organisation.brandLogoUrl),
    order: countDocuments(collections, 'orders') > 0,
  }),
);

export const checkRecord = (entity, id, values) => (_dispatch, getState) =>
  findRecordError(selectCollections(getState()), entity, id, values);

/** Queues `inputs` instead of a refused change. The changes that waited for it move behind them. */
const replaceRefusedChange =
  (refusedChangeId, inputs) =>
  async (_dispatch, _getState, { workspace }) => {
    await workspace.updateQueue((changes) => {
      const isRefused = (change) => change.id === refusedChangeId;
      const waitingChanges = findBlockedChanges(changes, isRefused);
      const appended = appendBatch(workspace, changes, inputs);
      const { batchNumber } = appended[appended.length - 1] ?? {};
      return [
        ...appended.filter((change) => !isRefused(change) && !waitingChanges.has(change)),
        ...[...waitingChanges].map((change) => ({ ...change, batchNumber })),
      ];
    });
    workspace.sync.syncNow();
  };

function listUploads(values, knownValues) {
  return FILE_FIELDS.filter(
    (field) => values[field] && knownValues.every((known) => known?.[field] !== values[field]),
  ).map((field) => buildUploadChange(values[field]));
}

function listArticleChanges(articleId, baseArticle, values, today) {
  // A new article's regular price is part of its creation.
  const prices = baseArticle ? values : { ...values, unitPrice: null };
  return [
    ...listPriceChanges(articleId, baseArticle?.prices ?? [], prices, today),
    ...listBarcodeChanges(articleId, baseArticle ? listBarcodeEntries(baseArticle) : [], values.barcodes),
  ];
}

function listRecordChanges(state, { entity, docId, baseRecord, values, refusedChange }, revision) {
  if (!baseRecord) return [{ entity, docId, payload: buildCreatePayload(entity, values, revision) }];
  const currentRecord = selectRecord(state, entity, docId) ?? baseRecord;
  const payload = buildUpdatePayload(entity, { baseRecord, currentRecord, values, revision });
  if (!payload) return [];
  // A reopened edit still has the values of its own base, so an edit made since then is a conflict.
  const baseRevision = refusedChange?.payload.baseRevision ?? payload.baseRevision;
  return [{ entity, op: 'update', docId, payload: { ...payload, baseRevision } }];
}

/**
 * Queues a form's `values` and resolves to the record's id. Without `baseRecord`, which is the record as the
 * form loaded it, the record is new. `refusedChange` is the queued change that the form reopened.
 */
export const saveRecord =
  (edit) =>
  async (dispatch, getState, { services }) => {
    const { entity, baseRecord, values, refusedChange } = edit;
    const state = getState();
    const docId = baseRecord?.id ?? refusedChange?.docId ?? services.createId();
    const inputs = [
      ...listUploads(values, [baseRecord, refusedChange?.payload]),
      ...listRecordChanges(state, { ...edit, docId }, services.createId()),
      ...(entity === 'article' ? listArticleChanges(docId, baseRecord, values, selectToday(state)) : []),
    ];
    await dispatch(
      refusedChange ? replaceRefusedChange(refusedChange.id, inputs) : enqueueChanges(...inputs),
    );
    return docId;
  };

const buildDismissal = (conflict) => ({ entity: 'editConflict', op: 'delete', docId: conflict.id });

export const dismissConflict = (conflict) => enqueueChanges(buildDismissal(conflict));

/** Applies the losing values of `fields` as a new edit. A price is restored whole. */
export const restoreLosingEdit =
  (conflict, fields) =>
  (dispatch, getState, { services }) => {
    const { entity, docId, losingValues } = conflict;
    const baseRecord = selectConflictRecord(getState(), conflict);
    const edit = { entity, docId, baseRecord, values: pickFields(losingValues, fields) };
    const inputs =
      entity === 'price'
        ? [buildPriceChange(docId, baseRecord.prices, losingValues)]
        : listRecordChanges(getState(), edit, services.createId());
    return dispatch(enqueueChanges(...inputs, buildDismissal(conflict)));
  };

export const resendInvitation = (membershipId) =>
  enqueueChanges({ entity: 'invitation', payload: { membershipId } });
