import Big from 'big.js';
import { z } from 'zod';
import { i18n } from '../../../i18n';
import { AMOUNT_PLACES, parseTypedNumber } from '../../../shared/utils';

const QUANTITY_PLACES = 6;
const MAX_MAGNITUDE = '1e12';
const MAX_VENDOR_LENGTH = 200;
const MAX_NUMBER_LENGTH = 100;
const MAX_DESCRIPTION_LENGTH = 2000;

/** Returns the amount with 2 decimal places, or null if `text` is not one. */
export function parseAmount(text: string): string | null {
  const value = parseTypedNumber(text, AMOUNT_PLACES);
  return value === null ? null : new Big(value).toFixed(AMOUNT_PLACES);
}

export function parseQuantity(text: string): string | null {
  return parseTypedNumber(text, QUANTITY_PLACES);
}

function createNumberSchema(
  parseNumber: (text: string) => string | null,
  invalidMessage: string,
): z.ZodType<string | null, string> {
  return z
    .string()
    .trim()
    .refine(text => text === '' || parseNumber(text) !== null, invalidMessage)
    .transform(parseNumber)
    .refine(
      value => value === null || new Big(value).abs().lt(MAX_MAGNITUDE),
      i18n.t('invoices.form.errors.tooLarge'),
    );
}

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, i18n.t('invoices.form.errors.tooLong'));
}

const optionalAmount = createNumberSchema(
  parseAmount,
  i18n.t('invoices.form.errors.amount'),
);
const requiredAmount = optionalAmount.pipe(
  z.string(i18n.t('invoices.form.errors.required')),
);
const optionalQuantity = createNumberSchema(
  parseQuantity,
  i18n.t('invoices.form.errors.number'),
);

export const invoiceFormSchema = z.object({
  vendorName: createTextSchema(MAX_VENDOR_LENGTH).transform(
    text => text || null,
  ),
  invoiceNumber: createTextSchema(MAX_NUMBER_LENGTH).transform(
    text => text || null,
  ),
  invoiceDate: z.string().nullable(),
  dueDate: z.string().nullable(),
  currency: z.string(),
  lineItems: z.array(
    z.object({
      kind: z.enum(['item', 'adjustment']),
      description: createTextSchema(MAX_DESCRIPTION_LENGTH),
      quantity: optionalQuantity,
      unitPrice: optionalQuantity,
      amount: requiredAmount,
    }),
  ),
  subtotal: optionalAmount,
  taxLines: z.array(
    z.object({
      rate: optionalQuantity,
      netAmount: optionalAmount,
      taxAmount: requiredAmount,
    }),
  ),
  tax: optionalAmount,
  total: requiredAmount,
});

/** The form's input, as typed. */
export type FormValues = z.input<typeof invoiceFormSchema>;
/** The form's validated output, in the API's formats. */
export type FormOutput = z.output<typeof invoiceFormSchema>;
