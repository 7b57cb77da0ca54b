import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import {
  type Database,
  serializeDatabase,
  type SqlValue,
} from '../../../src/services/device';
import { createSqlJsConnection } from '../../sqlJsConnection';

const STORAGE_KEY = 'database';
const READ_STATEMENT = /^\s*(SELECT|WITH)\b/i;

/** Opens an in-memory SQLite database that is saved to IndexedDB after each committed write. */
export async function openDatabase(): Promise<Database> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  const sqlite = new sqlJs.Database(await get<Uint8Array>(STORAGE_KEY));
  const connection = createSqlJsConnection(sqlite);
  let isInTransaction = false;

  return serializeDatabase({
    async execute<Row>(sql: string, parameters?: SqlValue[]) {
      if (['BEGIN', 'COMMIT', 'ROLLBACK'].includes(sql)) {
        isInTransaction = sql === 'BEGIN';
      }
      const rows = await connection.execute<Row>(sql, parameters);
      if (!isInTransaction && !READ_STATEMENT.test(sql)) {
        await set(STORAGE_KEY, sqlite.export());
      }
      return rows;
    },
  });
}
