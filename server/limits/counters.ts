import { callbackify } from 'node:util';

import type {
  FastifyRateLimitStore,
  FastifyRateLimitStoreCtor,
} from '@fastify/rate-limit';
import { sql } from 'kysely';

import type { Database } from '../db/tables';
import { fromNow, now, type Timestamp } from '../db/timestamp';
import { sha256 } from '../sha256';

interface Count {
  current: number;
  /** Milliseconds until the count starts again. */
  ttl: number;
}
type Done = (error: Error | null, count?: Count) => void;

const countOf = (row?: { hits: number; expiresAt: Timestamp }): Count => ({
  current: row?.hits ?? 0,
  ttl: row ? Date.parse(row.expiresAt) - Date.now() : 0,
});

/** One statement, so that no hit is lost between requests or instances. */
async function addHit(
  db: Database,
  key: string,
  windowMs: number,
): Promise<Count> {
  const lapsed = sql`"rateCounters"."expiresAt" <= ${now()}`;
  const row = await db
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
  return countOf(row);
}

async function removeHit(db: Database, key: string): Promise<Count> {
  const row = await db
    .updateTable('rateCounters')
    .set((eb) => ({ hits: eb('hits', '-', 1) }))
    .where('keyHash', '=', sha256(key))
    .where('hits', '>', 0)
    .returning(['hits', 'expiresAt'])
    .executeTakeFirst();
  return countOf(row);
}

/** Keeps the plugin's counts in the database, which instances share. */
export const counterStore = (db: Database): FastifyRateLimitStoreCtor =>
  class implements FastifyRateLimitStore {
    incr(key: string, done: Done, windowMs: number): void {
      callbackify(addHit)(db, key, windowMs, done);
    }

    decr(key: string, done: Done): void {
      callbackify(removeHit)(db, key, done);
    }

    child(): FastifyRateLimitStore {
      return this;
    }
  };

export async function removeExpiredCounters(db: Database): Promise<void> {
  await db.deleteFrom('rateCounters').where('expiresAt', '<=', now()).execute();
}
