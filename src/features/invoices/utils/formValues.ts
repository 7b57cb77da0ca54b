import Big from 'big.js';
import { FIELD_NAMES } from '../../../services/api';
import type { Invoice, InvoicePatch } from '../../../services/api';
import {
  AMOUNT_PLACES,
  formatPlainNumber,
  sumAmounts,
} from '../../../shared/utils';
import { parseAmount, parseQuantity } from './formSchema';
import type { FormOutput, FormValues } from './formSchema';
import type { InvoiceAmounts } from './sums';

export type FormKey = keyof FormValues;

const FORM_KEYS: FormKey[] = [...FIELD_NAMES, 'lineItems', 'taxLines'];

function formatInput(value: string | null): string {
  return formatPlainNumber(value ?? '');
}

/** Drops the trailing zeros beyond `minimumPlaces`: the API sends up to 6 decimal places. */
function formatTrimmedInput(
  value: string | null,
  minimumPlaces: number,
): string {
  if (value === null) {
    return '';
  }
  const number = new Big(value);
  return formatInput(
    number.round(minimumPlaces).eq(number)
      ? number.toFixed(minimumPlaces)
      : number.toFixed(),
  );
}

export function toFormValues(
  invoice: Invoice,
  defaultCurrency: string,
): FormValues {
  return {
    vendorName: invoice.vendorName ?? '',
    invoiceNumber: invoice.invoiceNumber ?? '',
    invoiceDate: invoice.invoiceDate,
    dueDate: invoice.dueDate,
    currency: invoice.currency ?? defaultCurrency,
    lineItems: invoice.lineItems.map(line => ({
      kind: line.kind,
      description: line.description,
      quantity: formatTrimmedInput(line.quantity, 0),
      unitPrice: formatTrimmedInput(line.unitPrice, AMOUNT_PLACES),
      amount: formatInput(line.amount),
    })),
    subtotal: formatInput(invoice.subtotal),
    taxLines: invoice.taxLines.map(line => ({
      rate: formatTrimmedInput(line.rate, 0),
      netAmount: formatInput(line.netAmount),
      taxAmount: formatInput(line.taxAmount),
    })),
    tax: formatInput(invoice.tax),
    total: formatInput(invoice.total),
  };
}

export function findChangedKeys(
  before: FormValues,
  after: FormValues,
): FormKey[] {
  return FORM_KEYS.filter(
    key => JSON.stringify(before[key]) !== JSON.stringify(after[key]),
  );
}

export function pickKeys<Values extends Record<FormKey, unknown>>(
  values: Values,
  keys: FormKey[],
): Partial<Values> {
  return Object.fromEntries(
    keys.map(key => [key, values[key]]),
  ) as Partial<Values>;
}

/** Sends only `changedKeys`, because the server learns from each field that the user corrects. */
export function buildPatch(
  invoice: Invoice,
  output: FormOutput,
  changedKeys: FormKey[],
): InvoicePatch {
  const patch: InvoicePatch = {
    ...pickKeys(output, changedKeys),
    version: invoice.version,
  };
  if (changedKeys.length === 0) {
    patch.confirm = true;
  }
  if (invoice.currency === null) {
    patch.currency = output.currency;
  }
  if (output.taxLines.length > 0 && ('tax' in patch || 'taxLines' in patch)) {
    patch.tax = sumAmounts(output.taxLines.map(line => line.taxAmount));
  }
  return patch;
}

export function sumTaxLines(taxLines: FormValues['taxLines']): string {
  return sumAmounts(taxLines.map(line => parseAmount(line.taxAmount) ?? '0'));
}

/** The amounts as typed so far. An unfinished line counts as zero. */
export function readTypedAmounts(values: FormValues): InvoiceAmounts {
  return {
    lineItems: values.lineItems.map(line => ({
      kind: line.kind,
      amount: parseAmount(line.amount) ?? '0',
    })),
    subtotal: parseAmount(values.subtotal),
    tax:
      values.taxLines.length > 0
        ? sumTaxLines(values.taxLines)
        : parseAmount(values.tax),
    total: parseAmount(values.total),
  };
}

/** Quantity times unit price, or null unless both are typed. */
export function multiplyLine(
  line: FormValues['lineItems'][number],
): string | null {
  const quantity = parseQuantity(line.quantity);
  const unitPrice = parseQuantity(line.unitPrice);
  return quantity === null || unitPrice === null
    ? null
    : new Big(quantity).times(unitPrice).toFixed(AMOUNT_PLACES);
}
