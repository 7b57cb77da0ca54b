import { MIN_FIELD_CONFIDENCE } from '../../config';
import type { FieldName, Invoice } from './types';

export const FIELD_NAMES = [
  'vendorName',
  'invoiceNumber',
  'invoiceDate',
  'dueDate',
  'currency',
  'subtotal',
  'tax',
  'total',
] as const satisfies readonly FieldName[];

const REQUIRED_FIELDS: FieldName[] = [
  'vendorName',
  'invoiceDate',
  'currency',
  'total',
];
const OPTIONAL_FIELDS: FieldName[] = ['invoiceNumber', 'dueDate', 'subtotal'];

/** True for a required field that is missing, an assumed currency and a low-confidence reading. */
export function isFieldDoubtful(invoice: Invoice, field: FieldName): boolean {
  if (invoice[field] === null && REQUIRED_FIELDS.includes(field)) {
    return true;
  }
  if (invoice[field] === null && OPTIONAL_FIELDS.includes(field)) {
    return false;
  }
  if (field === 'currency' && invoice.isCurrencyAssumed) {
    return true;
  }
  return invoice.fieldEvidence.some(
    evidence =>
      evidence.field === field && evidence.confidence < MIN_FIELD_CONFIDENCE,
  );
}
