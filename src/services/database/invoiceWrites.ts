import { parseISO } from 'date-fns/parseISO';

import { toCalendarDate } from '../../shared/utils/dates';
import type { Invoice } from '../api';
import type { SqlExecutor, SqlValue } from '../device';
import {
  convertToHundredths,
  createPlaceholders,
  foldSearchText,
  foldText,
} from './columnValues';

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 200;

function getSearchText(invoice: Invoice): string {
  const descriptions = invoice.lineItems.map(lineItem => lineItem.description);
  return foldSearchText(
    [invoice.vendorName, invoice.invoiceNumber, ...descriptions].join('\n'),
  );
}

function convertToRow(invoice: Invoice): Record<string, SqlValue> {
  const createdAt = parseISO(invoice.createdAt);
  const foldedVendorName = invoice.vendorName && foldText(invoice.vendorName);
  return {
    id: invoice.id,
    workspace_id: invoice.workspaceId,
    status: invoice.status,
    effective_date: invoice.invoiceDate ?? toCalendarDate(createdAt),
    created_at_ms: createdAt.getTime(),
    updated_at_ms: parseISO(invoice.updatedAt).getTime(),
    vendor_key: invoice.vendorId ?? foldedVendorName,
    vendor_name: invoice.vendorName,
    vendor_sort_key: foldedVendorName,
    currency: invoice.currency,
    total_hundredths: convertToHundredths(invoice.total),
    tax_hundredths: convertToHundredths(invoice.tax),
    uploaded_by: invoice.uploadedBy,
    duplicate_of_id: invoice.duplicateOfId,
    tag_ids: JSON.stringify(invoice.tagIds),
    search_text: getSearchText(invoice),
  };
}

async function replaceRows(
  executor: SqlExecutor,
  table: string,
  rows: Record<string, SqlValue>[],
): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    const columns = Object.keys(batch[0]);
    const tuples = batch.map(() => `(${createPlaceholders(columns)})`);
    await executor.execute(
      `INSERT OR REPLACE INTO ${table} (${columns.join(
        ', ',
      )}) VALUES ${tuples.join(', ')}`,
      batch.flatMap(row => Object.values(row)),
    );
  }
}

/** Call it inside a transaction. */
export async function saveInvoices(
  executor: SqlExecutor,
  invoices: Invoice[],
): Promise<void> {
  await replaceRows(executor, 'invoices', invoices.map(convertToRow));
  await replaceRows(
    executor,
    'invoice_payloads',
    invoices.map(invoice => ({
      id: invoice.id,
      payload: JSON.stringify(invoice),
    })),
  );
}

/**
 * Saves the response to an upload or an edit, unless a sync has already
 * delivered a later state. Call it inside a transaction.
 */
export async function saveInvoiceIfNewer(
  executor: SqlExecutor,
  invoice: Invoice,
): Promise<void> {
  const laterRows = await executor.execute(
    'SELECT 1 FROM invoices WHERE id = ? AND updated_at_ms >= ?',
    [invoice.id, parseISO(invoice.updatedAt).getTime()],
  );
  if (laterRows.length === 0 && invoice.deletedAt === null) {
    await saveInvoices(executor, [invoice]);
  }
}

/** Returns those of `invoiceIds` that were stored. */
export async function deleteInvoices(
  executor: SqlExecutor,
  invoiceIds: string[],
): Promise<string[]> {
  const rows = await executor.execute<{ id: string }>(
    'DELETE FROM invoices WHERE id IN (SELECT value FROM json_each(?)) RETURNING id',
    [JSON.stringify(invoiceIds)],
  );
  return rows.map(row => row.id);
}

export async function deleteWorkspaceInvoices(
  executor: SqlExecutor,
  workspaceId: string,
): Promise<void> {
  await executor.execute('DELETE FROM invoices WHERE workspace_id = ?', [
    workspaceId,
  ]);
}
