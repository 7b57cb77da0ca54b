import type { Database } from '../device';

/**
 * Entry N takes the schema from version N to N + 1. A released entry never
 * changes. `payload` columns hold the API's JSON; a migration that needs a new
 * field in them resets `sync_cursor`.
 */
const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE workspaces (
      id TEXT PRIMARY KEY,
      position INTEGER NOT NULL,
      payload TEXT NOT NULL,
      sync_cursor TEXT,
      has_synced INTEGER NOT NULL DEFAULT 0,
      tags TEXT,
      members TEXT,
      usage TEXT
    )`,
    `CREATE TABLE invitations (id TEXT PRIMARY KEY, payload TEXT NOT NULL)`,
    `CREATE TABLE invoices (
      id TEXT PRIMARY KEY,
      workspace_id TEXT NOT NULL REFERENCES workspaces ON DELETE CASCADE,
      status TEXT NOT NULL,
      effective_date TEXT NOT NULL,
      created_at_ms INTEGER NOT NULL,
      updated_at_ms INTEGER NOT NULL,
      vendor_key TEXT,
      vendor_name TEXT,
      vendor_sort_key TEXT,
      currency TEXT,
      total_hundredths INTEGER,
      tax_hundredths INTEGER,
      uploaded_by TEXT,
      duplicate_of_id TEXT,
      tag_ids TEXT NOT NULL,
      search_text TEXT NOT NULL
    )`,
    `CREATE INDEX invoices_by_date ON invoices (workspace_id, effective_date, created_at_ms, id)`,
    // These two follow the sums' GROUP BY clauses and cover their columns, which avoids a sort.
    `CREATE INDEX invoice_amounts_by_date ON invoices
      (workspace_id, effective_date, currency, status, total_hundredths, tax_hundredths)`,
    `CREATE INDEX invoice_amounts_by_vendor ON invoices
      (workspace_id, currency, vendor_key, effective_date, status, total_hundredths, vendor_name)`,
    `CREATE INDEX invoices_by_status ON invoices (status)`,
    // A separate table keeps the rows that searches and sums scan small.
    `CREATE TABLE invoice_payloads (
      id TEXT PRIMARY KEY REFERENCES invoices ON DELETE CASCADE,
      payload TEXT NOT NULL
    )`,
    // No foreign key: queued files outlive a sign-out and a lost membership.
    `CREATE TABLE upload_queue (
      id TEXT PRIMARY KEY,
      user_id TEXT NOT NULL,
      payload TEXT NOT NULL
    )`,
    `CREATE TABLE upload_cancellations (
      id TEXT PRIMARY KEY,
      user_id TEXT NOT NULL,
      workspace_id TEXT NOT NULL
    )`,
  ],
  // Applies the punctuation rules of `foldSearchText` to the stored rows.
  [
    `UPDATE invoices SET search_text = replace(replace(search_text, '‘', ''''), '’', '''')`,
    `UPDATE invoices SET search_text = replace(replace(search_text, '“', '"'), '”', '"')`,
    `UPDATE invoices SET search_text = replace(replace(search_text, '–', '-'), '—', '-')`,
    `UPDATE invoices SET search_text = replace(replace(search_text, char(0xA0), ' '), char(0x202F), ' ')`,
  ],
];

/** Holds the searched table of about 20,000 invoices; SQLite's default is 2,000 KiB. */
const PAGE_CACHE_KIB = 16_000;

/** Configures the connection and applies the migrations that the database lacks. */
export async function prepareDatabase(database: Database): Promise<void> {
  await database.execute(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
  const [{ user_version: currentVersion }] = await database.execute<{
    user_version: number;
  }>('PRAGMA user_version');
  for (let version = currentVersion; version < MIGRATIONS.length; version++) {
    await database.transaction(async executor => {
      for (const statement of MIGRATIONS[version]) {
        await executor.execute(statement);
      }
      await executor.execute(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
