import { isFieldDoubtful } from '../../../services/api';
import type { Invoice, ReviewReason } from '../../../services/api';

const REASONS_BY_PRIORITY: ReviewReason[] = [
  'possible_duplicate',
  'missing_total',
  'total_mismatch',
  'line_sum_mismatch',
];
const FIELDS_BY_PRIORITY = [
  'total',
  'vendorName',
  'invoiceDate',
  'currency',
  'tax',
] as const;

/** The reason, or the doubtful field, that a queue row names. */
export function getMainReason(
  invoice: Invoice,
): ReviewReason | (typeof FIELDS_BY_PRIORITY)[number] {
  return (
    REASONS_BY_PRIORITY.find(reason =>
      invoice.reviewReasons.includes(reason),
    ) ??
    FIELDS_BY_PRIORITY.find(field => isFieldDoubtful(invoice, field)) ??
    'low_confidence'
  );
}
