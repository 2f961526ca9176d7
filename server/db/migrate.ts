import { Migrator, type Migration } from 'kysely';

import { boardTables } from './migrations/boardTables';
import type { Engine } from './migrations/engine';
import { firstTables } from './migrations/firstTables';
import type { Database } from './tables';

/** They run in the order of their names. A released one is never changed. */
export const migrationsFor = (engine: Engine): Record<string, Migration> => ({
  '001-first-tables': firstTables(engine),
  '002-board-tables': boardTables,
});

export async function migrate(db: Database, engine: Engine): Promise<void> {
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => migrationsFor(engine) },
  }).migrateToLatest();
  if (error) throw error;
}
