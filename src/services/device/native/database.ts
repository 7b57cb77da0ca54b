import { open } from '@op-engineering/op-sqlite';
import type { Database, SqlValue } from '../database';
import { serializeDatabase } from '../serializeDatabase';

const DATABASE_FILE_NAME = 'tallyfold.sqlite';

export function openDatabase(): Database {
  const connection = open({ name: DATABASE_FILE_NAME });
  connection.executeSync('PRAGMA journal_mode = WAL');
  connection.executeSync('PRAGMA foreign_keys = ON');

  return serializeDatabase({
    async execute<Row>(sql: string, parameters?: SqlValue[]) {
      const { rows } = await connection.execute(sql, parameters);
      return rows as Row[];
    },
  });
}
