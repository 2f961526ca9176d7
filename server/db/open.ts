import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import type { Config } from '../config';
import { migrate } from './migrate';
import { connectPostgres } from './postgres';
import { connectSqlite } from './sqlite';
import type { Database } from './tables';

export const sqliteFileOf = ({ DATA_DIR }: Config): string =>
  join(DATA_DIR, 'leaderboard.sqlite');

export async function makeDataDir({ DATA_DIR }: Config): Promise<void> {
  await mkdir(DATA_DIR, { recursive: true, mode: 0o700 });
}

export const connect = (config: Config): Database =>
  config.DATABASE_URL
    ? connectPostgres(config.DATABASE_URL)
    : connectSqlite(sqliteFileOf(config));

/** Creates or migrates the database, which only a server's start may do. */
export async function openDatabase(config: Config): Promise<Database> {
  if (!config.DATABASE_URL) await makeDataDir(config);
  const db = connect(config);
  await migrate(db);
  return db;
}

/** The database as it is. An older server may be running on it, so nothing is migrated. */
export function connectExisting(config: Config): Database {
  if (!config.DATABASE_URL && !existsSync(sqliteFileOf(config)))
    throw new Error(`There is no file ${sqliteFileOf(config)}.`);
  return connect(config);
}
