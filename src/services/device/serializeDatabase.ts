import type { Database, SqlExecutor, SqlValue } from './database';

/**
 * Builds a `Database` on one `connection`. Calls are queued, so that no
 * statement runs inside another caller's transaction.
 */
export function serializeDatabase(connection: SqlExecutor): Database {
  let lastTask: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  }

  async function runTransaction<Result>(
    action: (executor: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    await connection.execute('BEGIN');
    try {
      const result = await action(connection);
      await connection.execute('COMMIT');
      return result;
    } catch (error) {
      // After a full disk or an I/O error SQLite has already rolled back, and
      // the failure of ROLLBACK would hide `error`.
      await connection.execute('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  return {
    execute: <Row>(sql: string, parameters?: SqlValue[]) =>
      enqueueTask(() => connection.execute<Row>(sql, parameters)),
    transaction: action => enqueueTask(() => runTransaction(action)),
  };
}
