// The zod schemas of the master-data forms. They match the server's edit schemas.
import { z } from 'zod';

import {
  allowEmpty,
  createDecimalSchema,
  dateSchema,
  emailSchema,
  nameSchema,
  noteSchema,
  shortTextSchema,
  unitPriceSchema,
} from './inputs';
import { DECIMAL_FIELDS } from './masterData';
import { hasRole } from './roles';

// The fields that a text input edits and that are not always strings in a document.
const INTEGER_FIELDS = ['piecesPerPack', 'leadTimeDays'];
const OPTIONAL_TEXT_FIELDS = ['email', 'customerNumber', 'ociUrl', 'cutOffTime'];
// Null means no limit, which a switch sets.
const LIMIT_FIELDS = ['approvalLimit', 'decisionLimit'];
// User information, or a parameter that is named like a credential. `catalogue/schemas.py` has the same.
const URL_CREDENTIALS_PATTERN =
  /^https?:\/\/[^/?#]*@|[?&;#](pass|pw|key|[\w.~-]*(user|login|passw|pwd|secret|token|api[_-]?key)[\w.~-]*)=/i;

/** Converts a document's values to what the inputs hold. `formatInput` localises a decimal. */
export function convertToInputValues(values, formatInput) {
  function convertValue(field, value) {
    if (LIMIT_FIELDS.includes(field)) return value === null ? null : formatInput(value);
    if (DECIMAL_FIELDS.includes(field)) return formatInput(value);
    return [...INTEGER_FIELDS, ...OPTIONAL_TEXT_FIELDS].includes(field) ? String(value ?? '') : value;
  }
  return Object.fromEntries(
    Object.entries(values).map(([field, value]) => [field, convertValue(field, value)]),
  );
}

function createIntegerSchema(min, max, message) {
  return createDecimalSchema({
    min,
    max,
    decimals: 0,
    rangeMessage: message,
    decimalsMessage: message,
  }).transform(Number);
}

const amountSchema = createDecimalSchema({
  min: 0,
  max: 999_999_999,
  decimals: 3,
  rangeMessage: 'validation.amountRange',
  decimalsMessage: 'validation.threeDecimals',
});
export const taxRateSchema = createDecimalSchema({
  min: 0,
  max: 100,
  decimals: 3,
  rangeMessage: 'masterData.validation.taxRate',
  decimalsMessage: 'validation.threeDecimals',
});
const packSizeSchema = createDecimalSchema({
  min: '0.0001',
  max: 1_000_000,
  decimals: 4,
  rangeMessage: 'masterData.validation.packSize',
  decimalsMessage: 'validation.fourDecimals',
});
const choiceSchema = z.string('validation.required');

const TYPED_TIME = /^([01]?\d|2[0-3])(?:[:.,]?([0-5]\d))?$/;

/** Reads `14`, `1430`, `14.30` or `14:30`, because not every numeric keypad has a colon. */
const timeSchema = z
  .string()
  .trim()
  .regex(TYPED_TIME, 'masterData.validation.time')
  .transform((text) => {
    const [, hours, minutes = '00'] = TYPED_TIME.exec(text);
    return `${hours.padStart(2, '0')}:${minutes}`;
  });

export const hexColorSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^#?[0-9A-F]{6}$/, 'masterData.validation.color')
  .transform((text) => `#${text.slice(-6)}`);

export function createArticleSchema({ requiresPrice }) {
  return z.looseObject({
    name: nameSchema,
    unitPrice: requiresPrice
      ? z.string().trim().min(1, 'validation.required').pipe(unitPriceSchema)
      : allowEmpty(unitPriceSchema),
    supplierId: choiceSchema,
    sku: shortTextSchema,
    packSize: packSizeSchema,
    packLabel: shortTextSchema,
    piecesPerPack: createIntegerSchema(1, 100_000, 'masterData.validation.pieceCount'),
    taxRate: taxRateSchema,
  });
}

export const datedPriceSchema = z
  .object({
    unitPrice: unitPriceSchema,
    validFrom: dateSchema,
    hasEnd: z.boolean(),
    validTo: dateSchema.nullable(),
  })
  .refine(({ hasEnd, validTo }) => !hasEnd || validTo !== null, {
    path: ['validTo'],
    error: 'validation.required',
  })
  .refine(({ hasEnd, validFrom, validTo }) => !hasEnd || validTo === null || validTo >= validFrom, {
    path: ['validTo'],
    error: 'validation.dateOrder',
  })
  .transform(({ hasEnd, validTo, ...price }) => ({ ...price, validTo: hasEnd ? validTo : null }));

export const newSupplierSchema = z.looseObject({ name: nameSchema, email: allowEmpty(emailSchema) });

export const supplierSchema = newSupplierSchema.extend({
  customerNumber: allowEmpty(nameSchema),
  ociUrl: allowEmpty(
    z
      .string()
      .trim()
      .regex(/^https?:\/\/[!-~]{1,1992}$/, 'masterData.validation.url')
      .refine((url) => !URL_CREDENTIALS_PATTERN.test(url), 'masterData.validation.urlCredentials'),
  ),
  cutOffTime: allowEmpty(timeSchema),
  leadTimeDays: createIntegerSchema(0, 365, 'masterData.validation.leadTime'),
  minimumOrderValue: allowEmpty(amountSchema),
});

export const namedRecordSchema = z.looseObject({ name: nameSchema });
export const locationSchema = namedRecordSchema.extend({ address: noteSchema });
export const costCentreSchema = namedRecordSchema.extend({ monthlyBudget: allowEmpty(amountSchema) });
export const organisationSchema = namedRecordSchema.extend({
  brandColor: hexColorSchema,
  defaultTaxRate: taxRateSchema,
});

/** A storekeeper's limit applies to the transfers that they request. */
export const usesApprovalLimit = (member) => hasRole(member, 'requester', 'storekeeper');

/** The form hides the fields that the chosen roles do not use, so those must not keep an input. */
function resetUnusedFields(member) {
  const isSupplier = hasRole(member, 'supplier');
  return {
    ...member,
    approvalLimit: usesApprovalLimit(member) ? member.approvalLimit : '0',
    decisionLimit: hasRole(member, 'approver') ? member.decisionLimit : null,
    locationIds: isSupplier ? [] : member.locationIds,
    supplierId: isSupplier ? member.supplierId : null,
  };
}

export function createMemberSchema({ isNew }) {
  return z.preprocess(
    resetUnusedFields,
    z
      .looseObject({
        ...(isNew && { email: emailSchema }),
        displayName: nameSchema,
        roles: z.array(z.string()).min(1, 'people.validation.role'),
        approvalLimit: amountSchema.nullable(),
        decisionLimit: amountSchema.nullable(),
      })
      .refine((member) => !hasRole(member, 'supplier') || member.supplierId !== null, {
        path: ['supplierId'],
        error: 'validation.required',
      }),
  );
}
