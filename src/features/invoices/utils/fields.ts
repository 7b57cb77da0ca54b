import { i18n } from '../../../i18n';
import type { FieldEvidence, FieldName, Invoice } from '../../../services/api';
import { formatDate, formatMoney } from '../../../shared/utils';

/** Stands for a value that the invoice does not have. */
export const NO_VALUE = '—';

export function isDateField(field: FieldName): boolean {
  return field === 'invoiceDate' || field === 'dueDate';
}

export function formatFieldValue(
  field: FieldName,
  value: string | null,
  currency: string | null,
): string {
  if (value === null) {
    return NO_VALUE;
  }
  if (field === 'subtotal' || field === 'tax' || field === 'total') {
    return formatMoney(value, currency);
  }
  return isDateField(field) ? formatDate(value) : value;
}

export function formatField(invoice: Invoice, field: FieldName): string {
  return formatFieldValue(field, invoice[field], invoice.currency);
}

export function findEvidence(
  invoice: Invoice,
  field: FieldName | undefined,
): FieldEvidence | undefined {
  return invoice.fieldEvidence.find(evidence => evidence.field === field);
}

/** False while the file is being read, and after reading it has failed. */
export function hasFields(invoice: Invoice): boolean {
  return invoice.status === 'parsed' || invoice.status === 'needs_review';
}

export function getInvoiceTitle(invoice: Invoice): string {
  if (!hasFields(invoice)) {
    return invoice.fileName;
  }
  return invoice.vendorName ?? i18n.t('invoices.unknownVendor');
}

export function getFailureMessage(invoice: Invoice): string {
  return i18n.t(`errors.failures.${invoice.failureCode ?? 'internal'}`);
}

/** After a save, true only if the saved values made the invoice match another one. */
export function isUndecidedDuplicate(invoice: Invoice): boolean {
  return invoice.status === 'needs_review' && invoice.duplicateOfId !== null;
}
