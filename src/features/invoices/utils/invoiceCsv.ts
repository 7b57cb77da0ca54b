import { i18n } from '../../../i18n';
import { FIELD_NAMES } from '../../../services/api';
import type { Invoice, LineItem } from '../../../services/api';
import { formatPlainNumber } from '../../../shared/utils';
import type { DecimalSeparator } from '../../../shared/utils';

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_COLUMNS = [
  'description',
  'quantity',
  'unitPrice',
  'amount',
] as const;
/** A spreadsheet evaluates a cell that starts with one of these characters. */
const FORMULA_START = /^[=+\-@＝＋－＠\t\r\n]/;

function formatTextCell(text: string | null | undefined): string {
  const literalText = (text ?? '').replace(FORMULA_START, "'$&");
  return /[",;\r\n]/.test(literalText)
    ? `"${literalText.replace(/"/g, '""')}"`
    : literalText;
}

function buildRow(
  invoice: Invoice,
  line: LineItem | undefined,
  separator: DecimalSeparator,
): string[] {
  const formatNumberCell = (value: string | null | undefined): string =>
    formatPlainNumber(value ?? '', separator);
  return [
    ...[
      invoice.vendorName,
      invoice.invoiceNumber,
      invoice.invoiceDate,
      invoice.dueDate,
      invoice.currency,
    ].map(formatTextCell),
    ...[invoice.subtotal, invoice.tax, invoice.total].map(formatNumberCell),
    formatTextCell(line?.description),
    ...[line?.quantity, line?.unitPrice, line?.amount].map(formatNumberCell),
  ];
}

/** An RFC 4180 file with a header and one row per line item, or one row if there are none. */
export function buildInvoiceCsv(
  invoice: Invoice,
  separator: DecimalSeparator,
): string {
  const header = [
    ...FIELD_NAMES.map(field => i18n.t(`common.fields.${field}`)),
    ...LINE_COLUMNS.map(column => i18n.t(`invoices.form.${column}`)),
  ].map(formatTextCell);
  const lines = invoice.lineItems.length > 0 ? invoice.lineItems : [undefined];
  const rows = [
    header,
    ...lines.map(line => buildRow(invoice, line, separator)),
  ];
  const delimiter = separator === 'comma' ? ';' : ',';
  return (
    BYTE_ORDER_MARK + rows.map(cells => `${cells.join(delimiter)}\r\n`).join('')
  );
}
