import Sqlite from 'better-sqlite3';
import { Kysely, sql, SqliteDialect, SqliteIntrospector } from 'kysely';

import type { Database, Tables } from './tables';

const LOG_LIMIT_BYTES = 16 * 2 ** 20;

export function connectSqlite(file: string): Database {
  const connection = new Sqlite(file);
  connection.pragma('journal_mode = WAL');
  // A commit reaches the disk before it is acknowledged.
  connection.pragma('synchronous = FULL');
  // The log would otherwise stay as large as a migration once made it.
  connection.pragma(`journal_size_limit = ${LOG_LIMIT_BYTES}`);
  connection.pragma('foreign_keys = ON');
  // What is deleted or replaced is overwritten with zeros.
  connection.pragma('secure_delete = ON');
  return new Kysely<Tables>({
    dialect: new SqliteDialect({ database: connection }),
  });
}

export const isSqlite = (db: Database): boolean =>
  db.introspection instanceof SqliteIntrospector;

/** SQLite's log holds earlier copies of deleted rows until it is emptied. */
export async function emptySqliteLog(db: Database): Promise<void> {
  if (isSqlite(db)) await sql`pragma wal_checkpoint(truncate)`.execute(db);
}
