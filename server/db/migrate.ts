import { Migrator, sql, type Migration } from 'kysely';

import { boardTables } from './migrations/boardTables';
import { deletionsAndHearings } from './migrations/deletionsAndHearings';
import type { Engine } from './migrations/engine';
import { firstTables } from './migrations/firstTables';
import { isSqlite } from './sqlite';
import type { Database } from './tables';

/** They run in the order of their names. A released one is never changed. */
export const migrationsFor = (engine: Engine): Record<string, Migration> => ({
  '001-first-tables': firstTables(engine),
  '002-board-tables': boardTables,
  '003-deletions-and-hearings': deletionsAndHearings,
});

export const MIGRATION_NAMES = Object.keys(migrationsFor('sqlite'));

/** Brings the tables up to date, under a lock and in one transaction. */
export async function migrate(db: Database): Promise<void> {
  const engine = isSqlite(db) ? 'sqlite' : 'postgres';
  // On SQLite, Kysely's migrator neither locks nor opens a transaction.
  if (engine === 'sqlite') await sql`begin immediate`.execute(db);
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => migrationsFor(engine) },
  }).migrateToLatest();
  if (error) throw error;
  if (engine === 'sqlite') await sql`commit`.execute(db);
}

/** Fails unless the database has exactly this version's migrations. */
export async function expectMigrated(db: Database): Promise<void> {
  const tables = await db.introspection.getTables({
    withInternalKyselyTables: true,
  });
  const done = tables.some(({ name }) => name === 'kysely_migration')
    ? (await sql`select name from kysely_migration`.execute(db)).rows.length
    : 0;
  const known = MIGRATION_NAMES.length;
  if (done === 0)
    throw new Error('No server has been started on this database.');
  if (done > known)
    throw new Error('The database belongs to a newer version of the server.');
  if (done < known) {
    throw new Error(
      "The database belongs to an older version of the server. Use that version's command, or upgrade the server first.",
    );
  }
}
