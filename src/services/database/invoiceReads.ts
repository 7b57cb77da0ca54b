import type { Invoice, InvoiceStatus } from '../api';
import type { SqlExecutor } from '../device';
import { buildFilterCondition, type InvoiceFilter } from './invoiceFilter';

export interface InvoiceSort {
  field: 'date' | 'total' | 'vendor';
  direction: 'asc' | 'desc';
}

export interface InvoiceListItem extends Invoice {
  /** The invoice date or, without one, the upload date in the device's time zone. */
  effectiveDate: string;
}

export interface InvoiceListRequest {
  filter: InvoiceFilter;
  sort: InvoiceSort;
  offset?: number;
  /** Without it, all matching invoices are returned. */
  limit?: number;
}

export interface InvoiceSelection {
  invoiceIds: string[];
  needsReviewCount: number;
  duplicateCount: number;
  processingCount: number;
  failedCount: number;
}

const NO_LIMIT = -1;

function buildOrderClause({ field, direction }: InvoiceSort): string {
  if (field === 'date') {
    return `effective_date ${direction}, created_at_ms ${direction}, id ${direction}`;
  }
  const column = field === 'total' ? 'total_hundredths' : 'vendor_sort_key';
  return `${column} ${direction} NULLS LAST, effective_date DESC, id`;
}

export async function listInvoices(
  executor: SqlExecutor,
  workspaceId: string,
  { filter, sort, offset = 0, limit = NO_LIMIT }: InvoiceListRequest,
): Promise<InvoiceListItem[]> {
  const condition = buildFilterCondition(workspaceId, filter);
  const order = buildOrderClause(sort);
  // The page is selected first, so that only its payloads are read.
  const rows = await executor.execute<{
    payload: string;
    effective_date: string;
  }>(
    `SELECT payload, effective_date
     FROM (
       SELECT id, effective_date, created_at_ms, total_hundredths, vendor_sort_key
       FROM invoices WHERE ${condition.sql} ORDER BY ${order} LIMIT ? OFFSET ?
     ) JOIN invoice_payloads USING (id)
     ORDER BY ${order}`,
    [...condition.parameters, limit, offset],
  );
  return rows.map(row => ({
    ...JSON.parse(row.payload),
    effectiveDate: row.effective_date,
  }));
}

export async function findInvoice(
  executor: SqlExecutor,
  invoiceId: string,
): Promise<Invoice | null> {
  const [row] = await executor.execute<{ payload: string }>(
    'SELECT payload FROM invoice_payloads WHERE id = ?',
    [invoiceId],
  );
  return row ? JSON.parse(row.payload) : null;
}

export async function countInvoices(
  executor: SqlExecutor,
  workspaceId: string,
  filter: InvoiceFilter,
): Promise<number> {
  const condition = buildFilterCondition(workspaceId, filter);
  const [{ invoice_count }] = await executor.execute<{ invoice_count: number }>(
    `SELECT COUNT(*) AS invoice_count FROM invoices WHERE ${condition.sql}`,
    condition.parameters,
  );
  return invoice_count;
}

export async function getInvoiceSelection(
  executor: SqlExecutor,
  workspaceId: string,
  filter: InvoiceFilter,
): Promise<InvoiceSelection> {
  const condition = buildFilterCondition(workspaceId, filter);
  const rows = await executor.execute<{
    id: string;
    status: InvoiceStatus;
    duplicate_of_id: string | null;
  }>(
    `SELECT id, status, duplicate_of_id FROM invoices WHERE ${condition.sql}`,
    condition.parameters,
  );
  const countByStatus = (status: InvoiceStatus): number =>
    rows.filter(row => row.status === status).length;
  return {
    invoiceIds: rows.map(row => row.id),
    needsReviewCount: countByStatus('needs_review'),
    duplicateCount: rows.filter(row => row.duplicate_of_id !== null).length,
    processingCount: countByStatus('queued') + countByStatus('extracting'),
    failedCount: countByStatus('failed'),
  };
}

/** Returns the workspaces that have an invoice whose extraction has not ended. */
export async function listProcessingWorkspaceIds(
  executor: SqlExecutor,
): Promise<string[]> {
  const rows = await executor.execute<{ workspace_id: string }>(
    `SELECT DISTINCT workspace_id FROM invoices INDEXED BY invoices_by_status
     WHERE status IN ('queued', 'extracting')`,
  );
  return rows.map(row => row.workspace_id);
}
