import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { Client } from 'pg';

import { readConfig } from '../config';
import type { Engine } from '../db/migrations/engine';
import { connect, sqliteFileOf } from '../db/open';
import { emptyStorage, type Env } from './storage';

/** A database as a release wrote it. The notes are JSON of what it then replied. */
export async function releasedStorage(
  release: string,
  engine: Engine,
): Promise<{ env: Env; notes: string }> {
  const read = (ending: string) =>
    readFile(
      join(__dirname, `../db/release-${release}/${engine}.${ending}`),
      'utf8',
    );
  const env = await emptyStorage(engine);
  const statements = await read('sql');
  if (engine === 'sqlite') {
    new Sqlite(sqliteFileOf(readConfig(env))).exec(statements).close();
  } else {
    const client = new Client(env.DATABASE_URL);
    await client.connect();
    await client.query(statements).finally(() => client.end());
  }
  return { env, notes: await read('json') };
}

/** Every table's columns and rows, and every index, whatever the version. */
export async function contentsOf(env: Env): Promise<unknown[]> {
  const db = connect(readConfig(env));
  const indexes = env.DATABASE_URL
    ? sql`select indexdef from pg_indexes where schemaname = 'public' order by 1`
    : sql`select sql from sqlite_schema where type = 'index' order by 1`;
  try {
    const tables = await db.introspection.getTables({
      withInternalKyselyTables: true,
    });
    const queries = [
      indexes,
      ...tables.map(({ name }) => sql`select * from ${sql.table(name)}`),
    ];
    return [
      tables,
      ...(await Promise.all(queries.map((query) => query.execute(db)))),
    ];
  } finally {
    await db.destroy();
  }
}
