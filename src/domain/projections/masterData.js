import { convertToLocalTime, getDatePart } from '../../utils/dates';
import { findPriceByKey, isSamePrice, putPrice, removePrice } from '../articleEdits';
import { listEditableFields, MASTER_ENTITIES, pickFields } from '../masterData';

/** Keyed by entity: the fields that the server adds to a new record. */
const CREATED_FIELDS = {
  article({ payload: { unitPrice, taxRate }, createdAt }, { organisation }) {
    const validFrom = getDatePart(convertToLocalTime(createdAt, organisation.timeZone));
    return {
      taxRate: taxRate ?? organisation.defaultTaxRate,
      prices: unitPrice ? [{ unitPrice, validFrom, validTo: null }] : [],
      barcodes: [],
      barcodePieceCounts: {},
    };
  },
  supplier: ({ payload }, { organisation }) => ({
    language: payload.language ?? organisation.defaultLanguage,
    customerNumberStatus: payload.customerNumber ? 'granted' : 'none',
  }),
  membership: ({ payload }) => ({ email: payload.email, userId: null }),
};

const getEditedFields = (entity, payload) => pickFields(payload, [...listEditableFields(entity), 'revision']);

function projectCreation(change, view) {
  const { entity, docId, payload } = change;
  const { collection, defaults } = MASTER_ENTITIES[entity];
  if (view.getDocument(collection, docId)) return;
  view.putDocument(collection, {
    id: docId,
    orgId: view.organisation.id,
    ...defaults,
    ...getEditedFields(entity, payload),
    ...CREATED_FIELDS[entity]?.(change, view),
  });
}

/** `selectMembership` reads the replica itself, so this never changes the member's own permissions. */
function projectUpdate({ entity, docId, payload }, view) {
  const { collection } = MASTER_ENTITIES[entity];
  const record = view.getDocument(collection, docId);
  if (!record || record.revision === payload.revision) return;
  view.putDocument(collection, { ...record, ...getEditedFields(entity, payload) });
}

export const masterDataProjections = {
  ...Object.fromEntries(
    Object.keys(MASTER_ENTITIES).flatMap((entity) => [
      [`${entity}/create`, projectCreation],
      [`${entity}/update`, projectUpdate],
    ]),
  ),

  'price/create'({ payload }, view) {
    const article = view.getDocument('articles', payload.articleId);
    if (!article || isSamePrice(findPriceByKey(article.prices, payload), payload)) return;
    view.putDocument('articles', { ...article, prices: putPrice(article.prices, payload) });
  },

  'priceRemoval/create'({ payload }, view) {
    const article = view.getDocument('articles', payload.articleId);
    if (!article || !findPriceByKey(article.prices, payload)) return;
    view.putDocument('articles', { ...article, prices: removePrice(article.prices, payload) });
  },

  'editConflict/delete'({ docId }, view) {
    if (view.getDocument('editConflicts', docId)) view.removeDocument('editConflicts', docId);
  },
};
