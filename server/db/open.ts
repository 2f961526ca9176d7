import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import type { Config } from '../config';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';
import type { Database } from './tables';

/** Opens the configured database and brings its tables up to date. */
export async function openDatabase(config: Config): Promise<Database> {
  if (config.DATABASE_URL) return openPostgres(config.DATABASE_URL);
  await mkdir(config.DATA_DIR, { recursive: true, mode: 0o700 });
  return openSqlite(join(config.DATA_DIR, 'leaderboard.sqlite'));
}
