import Big from 'big.js';

import { fromHundredths } from '../../shared/utils/money';
import type { DateRange } from '../../shared/utils/periods';
import type { SqlExecutor } from '../device';
import { buildFilterCondition, type InvoiceFilter } from './invoiceFilter';

export interface CurrencyTotal {
  currency: string;
  total: string;
  tax: string;
  invoiceCount: number;
}

export type SumInterval = 'month' | 'day';

export interface IntervalTotals {
  /** Counts every matching invoice, also those that add nothing to the sums. */
  invoiceCount: number;
  /** The most used currency comes first. */
  currencies: CurrencyTotal[];
  /** Keyed by `yyyy-MM` or `yyyy-MM-dd`. */
  intervals: Record<string, CurrencyTotal[]>;
}

export interface InvoiceTotals extends Omit<IntervalTotals, 'intervals'> {
  months: IntervalTotals['intervals'];
}

/** `total` and `tax` are in hundredths here. */
interface IntervalRow extends CurrencyTotal {
  intervalKey: string;
  isSummed: number;
}

export interface VendorTotal {
  vendorKey: string;
  vendorName: string;
  currency: string;
  total: string;
}

const IS_SUMMED = `status IN ('parsed', 'needs_review') AND currency IS NOT NULL`;
const INTERVAL_KEY_LENGTHS = {
  month: 'yyyy-MM'.length,
  day: 'yyyy-MM-dd'.length,
};

// The sums are read as text, since they may exceed JavaScript's safe integers.
const TOTAL_SUM = 'CAST(COALESCE(SUM(total_hundredths), 0) AS TEXT)';
const TAX_SUM = 'CAST(COALESCE(SUM(tax_hundredths), 0) AS TEXT)';

function sumByCurrency(totals: CurrencyTotal[]): CurrencyTotal[] {
  const sums = new Map<string, CurrencyTotal>();
  for (const { currency, total, tax, invoiceCount } of totals) {
    const sum = sums.get(currency);
    sums.set(currency, {
      currency,
      total: new Big(total).plus(sum?.total ?? 0).toFixed(2),
      tax: new Big(tax).plus(sum?.tax ?? 0).toFixed(2),
      invoiceCount: invoiceCount + (sum?.invoiceCount ?? 0),
    });
  }
  return [...sums.values()].sort(
    (first, second) =>
      second.invoiceCount - first.invoiceCount ||
      first.currency.localeCompare(second.currency),
  );
}

export async function sumInvoicesByInterval(
  executor: SqlExecutor,
  workspaceId: string,
  filter: InvoiceFilter,
  interval: SumInterval,
): Promise<IntervalTotals> {
  const condition = buildFilterCondition(workspaceId, filter);
  const keyLength = INTERVAL_KEY_LENGTHS[interval];
  const rows = await executor.execute<IntervalRow>(
    `SELECT substr(effective_date, 1, ${keyLength}) AS intervalKey,
       currency, ${IS_SUMMED} AS isSummed, SUM(invoice_count) AS invoiceCount,
       ${TOTAL_SUM} AS total, ${TAX_SUM} AS tax
     FROM (
       SELECT effective_date, currency, status, COUNT(*) AS invoice_count,
         SUM(total_hundredths) AS total_hundredths, SUM(tax_hundredths) AS tax_hundredths
       FROM invoices INDEXED BY invoice_amounts_by_date WHERE ${condition.sql}
       GROUP BY effective_date, currency, status
     )
     GROUP BY intervalKey, currency, isSummed
     ORDER BY intervalKey, invoiceCount DESC, currency`,
    condition.parameters,
  );
  const intervals: IntervalTotals['intervals'] = {};
  for (const { intervalKey, currency, total, tax, invoiceCount } of rows.filter(
    row => row.isSummed,
  )) {
    intervals[intervalKey] ??= [];
    intervals[intervalKey].push({
      currency,
      total: fromHundredths(total),
      tax: fromHundredths(tax),
      invoiceCount,
    });
  }
  return {
    invoiceCount: rows.reduce((count, row) => count + row.invoiceCount, 0),
    currencies: sumByCurrency(Object.values(intervals).flat()),
    intervals,
  };
}

export async function getInvoiceTotals(
  executor: SqlExecutor,
  workspaceId: string,
  filter: InvoiceFilter,
): Promise<InvoiceTotals> {
  const { intervals, ...totals } = await sumInvoicesByInterval(
    executor,
    workspaceId,
    filter,
    'month',
  );
  return { ...totals, months: intervals };
}

/** Returns each currency's `limit` largest vendors, under the name on their latest invoice. */
export async function listTopVendors(
  executor: SqlExecutor,
  workspaceId: string,
  period: DateRange,
  limit: number,
): Promise<VendorTotal[]> {
  const condition = buildFilterCondition(workspaceId, { period });
  // With MAX() in the result, SQLite takes `vendor_name` from the row that holds the maximum.
  const rows = await executor.execute<VendorTotal>(
    `SELECT vendorKey, vendorName, currency, total FROM (
       SELECT vendor_key AS vendorKey, vendor_name AS vendorName, MAX(effective_date), currency,
         ${TOTAL_SUM} AS total,
         ROW_NUMBER() OVER (PARTITION BY currency ORDER BY SUM(total_hundredths) DESC) AS rank
       FROM invoices INDEXED BY invoice_amounts_by_vendor
       WHERE ${condition.sql} AND ${IS_SUMMED} AND vendor_name IS NOT NULL
       GROUP BY currency, vendor_key
     ) WHERE rank <= ? ORDER BY rank`,
    [...condition.parameters, limit],
  );
  return rows.map(row => ({ ...row, total: fromHundredths(row.total) }));
}

export async function findSummedDateRange(
  executor: SqlExecutor,
  workspaceId: string,
): Promise<DateRange | null> {
  const selectDate = (direction: string): string =>
    `(SELECT effective_date FROM invoices INDEXED BY invoices_by_date
      WHERE workspace_id = ? AND ${IS_SUMMED} ORDER BY effective_date ${direction} LIMIT 1)`;
  const [{ from, to }] = await executor.execute<{
    from: string | null;
    to: string | null;
  }>(`SELECT ${selectDate('ASC')} AS "from", ${selectDate('DESC')} AS "to"`, [
    workspaceId,
    workspaceId,
  ]);
  return from && to ? { from, to } : null;
}
