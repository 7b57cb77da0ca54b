import type { InvoiceListItem } from '../../../services/data';

/** `month` is `YYYY-MM`. `isFirst` and `isLast` round the corners of the row's card. */
export type ListEntry =
  | { type: 'month'; key: string; month: string }
  | {
      type: 'invoice';
      key: string;
      invoice: InvoiceListItem;
      isFirst: boolean;
      isLast: boolean;
    };

function getMonth(invoice: InvoiceListItem): string {
  return invoice.effectiveDate.slice(0, 'YYYY-MM'.length);
}

/** Flattens `invoices` into the rows of a virtualized list, with a heading before each month. */
export function buildListEntries(
  invoices: InvoiceListItem[],
  hasMonthSections: boolean,
): ListEntry[] {
  return invoices.flatMap((invoice, index): ListEntry[] => {
    const month = getMonth(invoice);
    const isBoundary = (neighbor: InvoiceListItem | undefined): boolean =>
      !neighbor || (hasMonthSections && getMonth(neighbor) !== month);
    const isFirst = isBoundary(invoices[index - 1]);
    const row: ListEntry = {
      type: 'invoice',
      key: invoice.id,
      invoice,
      isFirst,
      isLast: isBoundary(invoices[index + 1]),
    };
    return hasMonthSections && isFirst
      ? [{ type: 'month', key: `month-${invoice.id}`, month }, row]
      : [row];
  });
}
