export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlExecutor {
  /** Runs one statement with `?` placeholders and returns its rows. */
  execute<Row = SqlRow>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** One SQLite connection, with foreign keys on. Calls run in the order made. */
export interface Database extends SqlExecutor {
  /**
   * Commits when `action` resolves and rolls back when it rejects. Other calls
   * wait for it, so `action` must use only the executor that it receives.
   */
  transaction<Result>(
    action: (executor: SqlExecutor) => Promise<Result>,
  ): Promise<Result>;
}
