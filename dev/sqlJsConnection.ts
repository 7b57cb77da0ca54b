import type { Database as SqlJsDatabase } from 'sql.js';
import type { SqlExecutor, SqlValue } from '../src/services/device';

/** Adapts a sql.js database, which the browser preview and Jest use as SQLite. */
export function createSqlJsConnection(sqlite: SqlJsDatabase): SqlExecutor {
  sqlite.run('PRAGMA foreign_keys = ON');
  return {
    async execute<Row>(sql: string, parameters?: SqlValue[]) {
      const statement = sqlite.prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) {
          rows.push(statement.getAsObject() as Row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}
