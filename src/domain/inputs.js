// The zod schemas of form fields. They match the server's value types. A message is a translation key.
import Big from 'big.js';
import { z } from 'zod';

import { countDecimals, MAX_QUANTITY, parseDecimal, QUANTITY_DECIMALS } from './quantity';

const MAX_NAME_LENGTH = 200;
const MAX_NOTE_LENGTH = 2000;
const MIN_REASON_LENGTH = 5;
const MAX_AMOUNT = 999_999_999;

/** Typed text to a decimal string. `rangeMessage` and `decimalsMessage` state the limits to the user. */
export function createDecimalSchema({ min, max, decimals, rangeMessage, decimalsMessage }) {
  return z
    .string()
    .transform(parseDecimal)
    .pipe(
      z
        .string('validation.number')
        .refine((value) => countDecimals(value) <= decimals, decimalsMessage)
        .refine((value) => Big(value).gte(min) && Big(value).lte(max), rangeMessage),
    );
}

/** Lets a text field stay empty, which gives null. */
export function allowEmpty(schema) {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(schema.nullable());
}

const QUANTITY_LIMITS = {
  max: MAX_QUANTITY,
  decimals: QUANTITY_DECIMALS,
  decimalsMessage: 'validation.threeDecimals',
};

export const quantitySchema = createDecimalSchema({
  ...QUANTITY_LIMITS,
  min: '0.001',
  rangeMessage: 'validation.quantityRange',
});
export const nonNegativeQuantitySchema = createDecimalSchema({
  ...QUANTITY_LIMITS,
  min: 0,
  rangeMessage: 'validation.nonNegativeQuantityRange',
});
export const unitPriceSchema = createDecimalSchema({
  min: 0,
  max: MAX_AMOUNT,
  decimals: 4,
  rangeMessage: 'validation.amountRange',
  decimalsMessage: 'validation.fourDecimals',
});

export const shortTextSchema = z.string().trim().max(MAX_NAME_LENGTH, 'validation.nameTooLong');
export const nameSchema = shortTextSchema.min(1, 'validation.required');
export const noteSchema = z.string().trim().max(MAX_NOTE_LENGTH, 'validation.noteTooLong');
export const messageSchema = noteSchema.min(1, 'validation.required');
export const reasonSchema = noteSchema.refine(
  (text) => [...text].length >= MIN_REASON_LENGTH,
  'validation.reasonTooShort',
);
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(
    z
      .email({ pattern: z.regexes.unicodeEmail, error: 'validation.email' })
      .regex(/@.+\..+/, 'validation.email'),
  );
export const signInCodeSchema = z.string().regex(/^\d{6}$/, 'validation.signInCode');
export const dateSchema = z
  .string('validation.required')
  .refine((date) => date >= '2000-01-01' && date <= '2099-12-31', 'validation.dateRange');
