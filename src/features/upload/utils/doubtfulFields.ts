import {
  FIELD_NAMES,
  type FieldName,
  type Invoice,
  isFieldDoubtful,
} from '../../../services/api';

/** Also lists the total when the amounts do not add up to it. */
export function listDoubtfulFields(invoice: Invoice): FieldName[] {
  const hasTotalMismatch = invoice.reviewReasons.includes('total_mismatch');
  return invoice.editedByUser
    ? []
    : FIELD_NAMES.filter(
        field =>
          isFieldDoubtful(invoice, field) ||
          (field === 'total' && hasTotalMismatch),
      );
}
