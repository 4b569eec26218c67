// The editable fields of each master record, and the changes that an edit of them gives.
import Big from 'big.js';

/** Keyed by entity. The keys of `defaults` are the fields of an edit's payload. */
export const MASTER_ENTITIES = {
  article: {
    collection: 'articles',
    defaults: {
      name: '',
      supplierId: null,
      categoryId: null,
      sku: '',
      unit: 'piece',
      packSize: '1',
      packLabel: '',
      piecesPerPack: 1,
      soldByWeight: false,
      taxRate: null,
      storageClass: 'ambient',
      imageUrl: null,
      active: true,
    },
    creationFields: ['unitPrice'],
  },
  supplier: {
    collection: 'suppliers',
    defaults: {
      name: '',
      email: null,
      language: null,
      customerNumber: null,
      ociUrl: null,
      deliveryWeekdays: [],
      cutOffTime: null,
      leadTimeDays: 1,
      minimumOrderValue: null,
      active: true,
    },
  },
  category: { collection: 'categories', defaults: { name: '', icon: 'general', active: true } },
  unit: { collection: 'units', defaults: { name: '', active: true } },
  location: { collection: 'locations', defaults: { name: '', type: 'store', address: '', active: true } },
  costCentre: { collection: 'costCentres', defaults: { name: '', monthlyBudget: null, active: true } },
  membership: {
    collection: 'memberships',
    defaults: {
      displayName: '',
      roles: ['requester'],
      approvalLimit: '0',
      decisionLimit: null,
      locationIds: [],
      supplierId: null,
      active: true,
    },
    creationFields: ['email', 'sendInvitation'],
  },
  organisation: {
    collection: 'organisations',
    defaults: {
      name: '',
      brandColor: null,
      brandLogoUrl: null,
      defaultLanguage: null,
      timeZone: null,
      defaultTaxRate: null,
    },
  },
};

export const BUILT_IN_UNITS = ['piece', 'kg', 'l'];
export const FILE_FIELDS = ['imageUrl', 'brandLogoUrl'];
export const DECIMAL_FIELDS = [
  'packSize',
  'taxRate',
  'defaultTaxRate',
  'unitPrice',
  'minimumOrderValue',
  'monthlyBudget',
  'approvalLimit',
  'decisionLimit',
];

export const getRecordName = (record) => record.name ?? record.displayName;

export const listEditableFields = (entity) => Object.keys(MASTER_ENTITIES[entity].defaults);

export function pickFields(values, fields) {
  return Object.fromEntries(fields.filter((field) => field in values).map((field) => [field, values[field]]));
}

/** Decimals are compared by value, and lists regardless of their order. */
export function isSameValue(field, first, second) {
  if (Array.isArray(first))
    return first.length === second.length && first.every((item) => second.includes(item));
  return DECIMAL_FIELDS.includes(field) && first && second ? Big(first).eq(second) : first === second;
}

export function listChangedFields(entity, record, values) {
  return listEditableFields(entity).filter(
    (field) => field in values && !isSameValue(field, record[field], values[field]),
  );
}

export function buildCreatePayload(entity, values, revision) {
  const { defaults, creationFields = [] } = MASTER_ENTITIES[entity];
  return { ...defaults, ...pickFields(values, [...listEditableFields(entity), ...creationFields]), revision };
}

/**
 * Returns null if `values` change nothing. `baseRecord` is the record as the form loaded it. Other fields that
 * have changed since then are kept from `currentRecord`; a change of the same field makes the edit a conflict.
 */
export function buildUpdatePayload(entity, { baseRecord, currentRecord, values, revision }) {
  const changedFields = listChangedFields(entity, baseRecord, values);
  if (changedFields.length === 0) return null;
  const isConflict = changedFields.some(
    (field) => !isSameValue(field, baseRecord[field], currentRecord[field]),
  );
  return {
    ...pickFields(currentRecord, listEditableFields(entity)),
    ...pickFields(values, changedFields),
    revision,
    baseRevision: (isConflict ? baseRecord : currentRecord).revision,
  };
}
