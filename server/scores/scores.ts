import { randomUUID } from 'node:crypto';

import {
  ownScoreSchema,
  scoreSchema,
  wpmBandOf,
  type OwnScore,
  type Score,
  type Submission,
} from '@/core/api/scores';

import type { Database } from '../db/tables';
import { now } from '../db/timestamp';
import type { LeaderboardQuery, Page } from './queries';

const PUBLIC_COLUMNS = scoreSchema
  .omit({ setup: true, replayed: true })
  .keyof().options;
const OWN_COLUMNS = ownScoreSchema
  .omit({ setup: true, replayed: true, tape: true })
  .keyof().options;

/**
 * Stores a run's score once, however often and however concurrently it is
 * posted. Undefined when that run's score has since been deleted.
 */
export function publishScore(
  db: Database,
  author: { userId: string; callsign: string },
  { setup, record: _record, tape: _tape, ...submission }: Submission,
): Promise<{ id: string } | undefined> {
  const run = { userId: author.userId, runId: submission.runId };
  return db.transaction().execute(async (trx) => {
    const isFirstPost = await trx
      .insertInto('publishedRuns')
      .values(run)
      .onConflict((conflict) => conflict.doNothing())
      .returning('runId')
      .executeTakeFirst();
    if (!isFirstPost) {
      return trx
        .selectFrom('scores')
        .select('id')
        .where((eb) => eb.and(run))
        .executeTakeFirst();
    }
    return trx
      .insertInto('scores')
      .values({
        ...submission,
        ...author,
        id: randomUUID(),
        wpmBand: wpmBandOf(submission.baseWpm),
        runLengthSec: setup?.runLengthSec,
        createdAt: now(),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
  });
}

export function listLeaderboard(
  db: Database,
  { limit, offset, ...filters }: LeaderboardQuery,
): Promise<Score[]> {
  return db
    .selectFrom('scores')
    .select(PUBLIC_COLUMNS)
    .where((eb) => eb.and(filters))
    .orderBy('total', 'desc')
    .orderBy('arrival')
    .limit(limit)
    .offset(offset)
    .execute()
    .then((rows) =>
      rows.map((row) => ({ ...row, setup: null, replayed: false })),
    );
}

export function listOwnScores(
  db: Database,
  userId: string,
  { limit, offset }: Page,
): Promise<OwnScore[]> {
  return db
    .selectFrom('scores')
    .select(OWN_COLUMNS)
    .where('userId', '=', userId)
    .orderBy('arrival', 'desc')
    .limit(limit)
    .offset(offset)
    .execute()
    .then((rows) =>
      rows.map((row) => ({ ...row, setup: null, replayed: false, tape: null })),
    );
}

/** Whether there was such a score. Only the operator omits `userId`. */
export async function removeScore(
  db: Database,
  match: { id: string; userId?: string },
): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('scores')
    .where((eb) => eb.and(match))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
