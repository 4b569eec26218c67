export const REQUIRED_FIELDS = ['sku', 'name', 'unitPrice'];
export const OPTIONAL_FIELDS = [
  'barcode',
  'category',
  'taxRate',
  'packLabel',
  'piecesPerPack',
  'pieceSize',
  'unit',
];

const FIELDS = [...REQUIRED_FIELDS, ...OPTIONAL_FIELDS];

/**
 * A mapping gives each field a header, null (left out) or undefined (the user has to choose). A field is
 * open if several columns could be meant, or if it is required and none was found.
 */
export function suggestMapping(candidates) {
  function suggestHeader(field) {
    const headers = candidates[field] ?? [];
    if (headers.length === 0) return REQUIRED_FIELDS.includes(field) ? undefined : null;
    return headers.length === 1 ? headers[0] : undefined;
  }
  return Object.fromEntries(FIELDS.map((field) => [field, suggestHeader(field)]));
}

export function listOpenFields(mapping) {
  return FIELDS.filter((field) => mapping[field] === undefined);
}

/** An optional field that held `header` loses it. A required one keeps it, as a name may serve as the SKU. */
export function assignColumn(mapping, field, header) {
  const releasedFields = OPTIONAL_FIELDS.filter((other) => header !== null && mapping[other] === header);
  return { ...mapping, ...Object.fromEntries(releasedFields.map((other) => [other, null])), [field]: header };
}

export function isImportRunning(job) {
  return !['uploaded', 'completed', 'failed'].includes(job.status);
}

/** The list that the review opens with: the first that has rows, by how much it needs a look. */
export function chooseInitialGroup(counts) {
  return ['changed', 'new', 'problems'].find((group) => counts[group] > 0) ?? 'unchanged';
}
