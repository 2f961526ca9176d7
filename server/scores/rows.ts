import type { SelectQueryBuilder } from 'kysely';

import type { OwnScore } from '@/core/api/scores';

import type { Database } from '../db/tables';

/** All that is known of a score. Each route's schema picks what it shows. */
export interface ScoreRow extends OwnScore {
  wrongEntries: number | null;
  copiedCalls: string | null;
  arrival: number;
}

/**
 * Reads the scores whose arrivals a query gives, in the order of a board. Such
 * a query needs only an index, so the rows that a page skips are never read.
 */
export async function readScores<From, Name extends keyof From>(
  db: Database,
  arrivals: SelectQueryBuilder<From, Name, { arrival: number }>,
): Promise<ScoreRow[]> {
  const rows = await db
    .selectFrom('scores')
    .innerJoin('users', 'users.id', 'scores.userId')
    .selectAll('scores')
    .select('users.callsign')
    .where('arrival', 'in', arrivals)
    .orderBy('total', 'desc')
    .orderBy('wrongEntries')
    .orderBy('arrival')
    .$narrowType<{ callsign: string }>()
    .execute();
  return rows.map((row) => ({
    ...row,
    setup: JSON.parse(row.setup ?? 'null'),
    replayed: row.replayed === 1,
  }));
}
