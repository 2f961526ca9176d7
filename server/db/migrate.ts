import { Migrator } from 'kysely';

import type { Engine } from './migrations/engine';
import { firstTables } from './migrations/firstTables';
import type { Database } from './tables';

export async function migrate(db: Database, engine: Engine): Promise<void> {
  /** Run in the order of their names. A released one is never edited. */
  const migrations = { '001-first-tables': firstTables(engine) };

  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
  }).migrateToLatest();
  if (error) throw error;
}
