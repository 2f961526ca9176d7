import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import type { Config } from '../config';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';
import type { Database } from './tables';

export const sqliteFileOf = ({ DATA_DIR }: Config): string =>
  join(DATA_DIR, 'leaderboard.sqlite');

export async function makeDataDir({ DATA_DIR }: Config): Promise<void> {
  await mkdir(DATA_DIR, { recursive: true, mode: 0o700 });
}

/** Opens the configured database and brings its tables up to date. */
export async function openDatabase(config: Config): Promise<Database> {
  if (config.DATABASE_URL) return openPostgres(config.DATABASE_URL);
  await makeDataDir(config);
  return openSqlite(sqliteFileOf(config));
}
