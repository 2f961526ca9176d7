import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';

import Sqlite from 'better-sqlite3';

import { MIGRATION_NAMES } from './migrate';

/** A copy holds password hashes, so only its owner may read it. */
export const PRIVATE = 0o600;

const OUR_TABLES = ['kysely_migration', 'users', 'scores'];

/** Opens a database file for one task, without creating or migrating it. */
export function withSqliteFile(
  file: string,
  task: (connection: Sqlite.Database) => void,
): void {
  const connection = new Sqlite(file, { fileMustExist: true });
  try {
    task(connection);
  } finally {
    connection.close();
  }
}

function check(connection: Sqlite.Database): void {
  if (connection.pragma('integrity_check', { simple: true }) !== 'ok') {
    throw new Error('it is damaged');
  }
  const namesIn = (table: string) =>
    connection.prepare<[], string>(`select name from ${table}`).pluck().all();
  const tables = namesIn('sqlite_schema');
  if (!OUR_TABLES.every((name) => tables.includes(name))) {
    throw new Error('it is not a database of this server');
  }
  const done = namesIn('kysely_migration');
  if (!done.every((name) => MIGRATION_NAMES.includes(name))) {
    throw new Error('it was written by a newer version of this server');
  }
}

/**
 * Copies a database, which may be in use, to a private file next to `target`,
 * and checks the copy. `adopt` then moves the copy into place. If anything
 * fails, no copy is left behind.
 */
export async function withCheckedCopy<T>(
  source: string,
  target: string,
  adopt: (copy: string) => Promise<T>,
): Promise<T> {
  if (!existsSync(source)) throw new Error(`There is no file ${source}.`);
  const copy = `${target}.${randomUUID()}.partial`;
  await writeFile(copy, '', { mode: PRIVATE });
  try {
    try {
      withSqliteFile(source, (connection) => {
        // The copy is on the disk before it takes another file's place.
        connection.pragma('synchronous = FULL');
        connection.prepare('vacuum into ?').run(copy);
      });
      withSqliteFile(copy, check);
    } catch (error) {
      throw new Error(
        `${source} cannot be used: ${(error as Error).message}. Nothing was changed.`,
      );
    }
    return await adopt(copy);
  } finally {
    await rm(copy, { force: true });
  }
}
