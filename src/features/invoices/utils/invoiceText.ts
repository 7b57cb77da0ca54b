import { i18n } from '../../../i18n';
import type { FieldName, Invoice, LineItem } from '../../../services/api';
import { formatDecimal, formatMoney } from '../../../shared/utils';
import { formatField, getInvoiceTitle } from './fields';

/** "3 × €80.00", or as much of it as the line has. */
export function formatQuantityAndPrice(
  { quantity, unitPrice }: LineItem,
  currency: string | null,
): string | undefined {
  if (quantity === null) {
    return unitPrice === null ? undefined : formatMoney(unitPrice, currency);
  }
  return unitPrice === null
    ? `× ${formatDecimal(quantity)}`
    : `${formatDecimal(quantity)} × ${formatMoney(unitPrice, currency)}`;
}

function describeFields(invoice: Invoice, fields: FieldName[]): string[] {
  return fields
    .filter(field => invoice[field] !== null)
    .map(
      field =>
        `${i18n.t(`common.fields.${field}`)}: ${formatField(invoice, field)}`,
    );
}

function describeLines(invoice: Invoice, kind: LineItem['kind']): string[] {
  return invoice.lineItems
    .filter(line => line.kind === kind)
    .map(line => {
      const detail = formatQuantityAndPrice(line, invoice.currency);
      const label =
        detail === undefined
          ? line.description
          : `${line.description} (${detail})`;
      return `${label}: ${formatMoney(line.amount, invoice.currency)}`;
    });
}

/** The plain-text summary that the share sheet sends. */
export function buildInvoiceText(invoice: Invoice): string {
  const paragraphs = [
    [
      getInvoiceTitle(invoice),
      ...describeFields(invoice, ['invoiceNumber', 'invoiceDate', 'dueDate']),
    ],
    describeLines(invoice, 'item'),
    [
      ...describeFields(invoice, ['subtotal']),
      ...describeLines(invoice, 'adjustment'),
      ...describeFields(invoice, ['tax', 'total']),
    ],
  ];
  return paragraphs
    .filter(lines => lines.length > 0)
    .map(lines => lines.join('\n'))
    .join('\n\n');
}
