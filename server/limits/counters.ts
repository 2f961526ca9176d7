import { sql } from 'kysely';

import type { Database } from '../db/tables';
import { fromNow, now, type Timestamp } from '../db/timestamp';
import { sha256 } from '../sha256';

/** One statement, so that no hit is lost between requests or instances. */
export function addHit(
  db: Database,
  key: string,
  windowMs: number,
): Promise<{ hits: number; expiresAt: Timestamp }> {
  const lapsed = sql`"rateCounters"."expiresAt" <= ${now()}`;
  return db
    .insertInto('rateCounters')
    .values({ keyHash: sha256(key), hits: 1, expiresAt: fromNow(windowMs) })
    .onConflict((conflict) =>
      conflict.column('keyHash').doUpdateSet({
        hits: sql`case when ${lapsed} then 1 else "rateCounters".hits + 1 end`,
        expiresAt: sql`case when ${lapsed} then excluded."expiresAt" else "rateCounters"."expiresAt" end`,
      }),
    )
    .returning(['hits', 'expiresAt'])
    .executeTakeFirstOrThrow();
}

export async function removeHit(db: Database, key: string): Promise<void> {
  await db
    .updateTable('rateCounters')
    .set((eb) => ({ hits: eb('hits', '-', 1) }))
    .where('keyHash', '=', sha256(key))
    .where('hits', '>', 0)
    .execute();
}
