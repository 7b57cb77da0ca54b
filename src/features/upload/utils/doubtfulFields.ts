import {
  type FieldName,
  type Invoice,
  isFieldDoubtful,
} from '../../../services/api';

const FIELDS: FieldName[] = [
  'vendorName',
  'invoiceNumber',
  'invoiceDate',
  'dueDate',
  'currency',
  'subtotal',
  'tax',
  'total',
];

/** Also lists the total when the amounts do not add up to it. */
export function listDoubtfulFields(invoice: Invoice): FieldName[] {
  const hasTotalMismatch = invoice.reviewReasons.includes('total_mismatch');
  return invoice.editedByUser
    ? []
    : FIELDS.filter(
        field =>
          isFieldDoubtful(invoice, field) ||
          (field === 'total' && hasTotalMismatch),
      );
}
