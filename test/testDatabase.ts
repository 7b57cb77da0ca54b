import initSqlJs from 'sql.js';
import { createSqlJsConnection } from '../dev/sqlJsConnection';
import { serializeDatabase } from '../src/services/device';

/** Opens an empty in-memory SQLite database. */
export async function openTestDatabase() {
  const sqlJs = await initSqlJs();
  return serializeDatabase(createSqlJsConnection(new sqlJs.Database()));
}
