import { existsSync } from 'node:fs';
import { chmod, rename, rm } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';

import Sqlite from 'better-sqlite3';

import type { Config } from '../config';
import { makeDataDir, sqliteFileOf } from '../db/open';
import { PRIVATE, withCheckedCopy, withSqliteFile } from '../db/sqliteCopy';
import { now } from '../db/timestamp';

function databaseFileOf(config: Config): string {
  if (!config.DATABASE_URL) return resolve(sqliteFileOf(config));
  throw new Error(
    'This command is for SQLite. For PostgreSQL, use pg_dump and pg_restore as docs/hosting.md shows.',
  );
}

/** `npm run admin` moves to the package's folder, and notes where it began. */
function fromCurrentFolder(file: string): string {
  const underNpm = process.env.npm_lifecycle_event === 'admin';
  return resolve((underNpm && process.env.INIT_CWD) || '', file);
}

export async function backUp(config: Config, file: string): Promise<string> {
  const database = databaseFileOf(config);
  const backup = fromCurrentFolder(file);
  if (existsSync(backup))
    throw new Error(`${backup} already exists. Give the backup a new name.`);
  if (!existsSync(dirname(backup)))
    throw new Error(`There is no folder ${dirname(backup)}.`);
  await withCheckedCopy(database, backup, (copy) => rename(copy, backup));
  return `Backed up ${database} to ${backup}.`;
}

/** SQLite leaves its write-ahead mode only if nobody else has the file open. */
function refuseIfInUse(database: string): void {
  try {
    withSqliteFile(database, (connection) =>
      connection.pragma('journal_mode = DELETE'),
    );
  } catch (error) {
    // Any other error means a damaged database, which is what a restore is for.
    if (error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY') {
      throw new Error(
        'The database is in use. Stop the server, then restore. Nothing was changed.',
      );
    }
  }
}

/** A log that stayed behind would be applied to the restored database. */
async function moveWithLog(from: string, to: string): Promise<void> {
  for (const suffix of ['', '-wal']) {
    if (!existsSync(from + suffix)) continue;
    await chmod(from + suffix, PRIVATE);
    await rename(from + suffix, to + suffix);
  }
  await rm(`${from}-shm`, { force: true });
}

export async function restore(config: Config, file: string): Promise<string> {
  const database = databaseFileOf(config);
  const backup = fromCurrentFolder(file);
  const kept = database.replace(
    /\.sqlite$/,
    `.replaced-${now().replaceAll(':', '')}.sqlite`,
  );
  await makeDataDir(config);
  await withCheckedCopy(backup, database, async (copy) => {
    refuseIfInUse(database);
    await moveWithLog(database, kept);
    await rename(copy, database);
  });
  const restored = `Restored ${backup} to ${database}.`;
  return existsSync(kept)
    ? `${restored}\nThe database that it replaced is kept as ${kept}.`
    : restored;
}
