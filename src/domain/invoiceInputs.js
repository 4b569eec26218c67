// The zod schemas of the invoice form. They match `purser/invoices/schemas.py`.
import { z } from 'zod';

import {
  createDecimalSchema,
  dateSchema,
  nameSchema,
  nonNegativeQuantitySchema,
  unitPriceSchema,
} from './inputs';
import { taxRateSchema } from './masterDataInputs';
import { getDecimalPlaces } from './money';

const MAX_AMOUNT = 999_999_999;

export const MAX_CHARGE_COUNT = 50;
export const MAX_INVOICE_LINE_COUNT = 2000;

export function createAmountSchema(currency) {
  return createDecimalSchema({
    min: 0,
    max: MAX_AMOUNT,
    decimals: getDecimalPlaces(currency),
    rangeMessage: 'validation.amountRange',
    decimalsMessage: 'invoices.validation.decimals',
  });
}

export function createChargeSchema(currency) {
  return z
    .object({
      name: nameSchema,
      isCredit: z.boolean(),
      amount: createAmountSchema(currency),
      taxRate: taxRateSchema,
    })
    .transform(({ isCredit, amount, ...charge }) => ({
      ...charge,
      amount: isCredit ? `-${amount}` : amount,
    }));
}

export const invoiceLineSchema = z.object({
  quantity: nonNegativeQuantitySchema,
  unitPrice: unitPriceSchema,
});

/** Lines, charges and tax pass through, because each has been validated in its own sheet. */
export function createInvoiceSchema(isNumberUsed) {
  return z
    .looseObject({
      number: nameSchema.refine((number) => !isNumberUsed(number), 'invoices.validation.numberUsed'),
      invoiceDate: dateSchema,
      dueDate: dateSchema,
    })
    .refine(({ invoiceDate, dueDate }) => dueDate >= invoiceDate, {
      path: ['dueDate'],
      error: 'invoices.validation.dueDate',
    });
}
