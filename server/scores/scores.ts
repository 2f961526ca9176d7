import { randomUUID } from 'node:crypto';

import {
  ownScoreSchema,
  wpmBandOf,
  type OwnScore,
  type PageRange,
  type RunState,
  type Submission,
} from '@/core/api/scores';

import { changeScoresOf } from '../accounts/users';
import { findTapeRow } from '../boards/tapeBoard';
import { deleteFromBoards, enterOnBoards } from '../boards/upkeep';
import type { Database } from '../db/tables';
import { now } from '../db/timestamp';
import { readScores } from './rows';
import type { Findings } from './verify';

/** What has become of those of these runs that the user has published. */
export async function findRunStates(
  db: Database,
  userId: string,
  runIds: string[],
): Promise<RunState[]> {
  const rows = await db
    .selectFrom('publishedRuns as runs')
    .leftJoin('scores', (join) =>
      join
        .onRef('scores.userId', '=', 'runs.userId')
        .onRef('scores.runId', '=', 'runs.runId'),
    )
    .select(['runs.runId', 'scores.id', 'scores.replayed'])
    .where('runs.userId', '=', userId)
    .where('runs.runId', 'in', runIds)
    .execute();
  return rows.map(({ runId, id, replayed }) => ({
    runId,
    score: id === null ? null : { id, replayed: replayed === 1 },
  }));
}

/**
 * Stores a run's score once, however often and however concurrently it is
 * posted. It stores nothing if its tape's board refuses it.
 */
export function storeScore(
  db: Database,
  userId: string,
  submission: Submission,
  findings: Findings,
): Promise<void> {
  const { runId, setupSignature, algoVersion, callers, baseWpm, total, setup } =
    submission;
  const { heardBefore } = submission;
  const { tape } = findings;
  return changeScoresOf(db, userId, async (trx) => {
    const earlier = tape && (await findTapeRow(trx, tape, userId));
    // Only a deleted row can be followed, and then without a rank. A client that
    // says nothing of hearings would take its score for a ranked one.
    const mayFollow = earlier === 'removed' && heardBefore !== undefined;
    if (earlier && !mayFollow) return;
    const isFirst = await trx
      .insertInto('publishedRuns')
      .values({ userId, runId, tape })
      .onConflict((conflict) => conflict.doNothing())
      .returning('runId')
      .executeTakeFirst();
    if (!isFirst) return;

    const id = randomUUID();
    await trx
      .insertInto('scores')
      .values({
        ...{ id, userId, runId, setupSignature, algoVersion, callers, baseWpm },
        ...findings,
        total,
        heardBefore: tape && (earlier || heardBefore) ? 1 : 0,
        wpmBand: wpmBandOf(baseWpm),
        runLengthSec: setup?.runLengthSec,
        setup: setup && JSON.stringify(setup),
        createdAt: now(),
      })
      .execute();
    await enterOnBoards(trx, { id });
  });
}

export async function listOwnScores(
  db: Database,
  userId: string,
  { limit, offset }: PageRange,
): Promise<OwnScore[]> {
  const page = db
    .selectFrom('scores')
    .select('arrival')
    .where('userId', '=', userId)
    .orderBy('arrival', 'desc')
    .limit(limit)
    .offset(offset);
  const rows = await readScores(db, page);
  return ownScoreSchema
    .array()
    .parse(rows.sort((a, b) => b.arrival - a.arrival));
}

/** Says whether the user has had this score, so a second removal succeeds too. */
export async function removeScore(
  db: Database,
  score: { id: string; userId: string },
): Promise<boolean> {
  const { id: removedScoreId, userId } = score;
  const run = await changeScoresOf(db, userId, async (trx) => {
    const runId = trx
      .selectFrom('scores')
      .select('runId')
      .where((eb) => eb.and(score));
    const marked = await trx
      .updateTable('publishedRuns')
      .set({ removedScoreId })
      .where('userId', '=', userId)
      .where((eb) =>
        eb('runId', '=', runId).or('removedScoreId', '=', removedScoreId),
      )
      .returning('runId')
      .executeTakeFirst();
    await deleteFromBoards(trx, score);
    return marked;
  });
  return run !== undefined;
}

/** Says whether there was such a score. Only the admin command may do this. */
export async function removeScoreOfAnyone(
  db: Database,
  id: string,
): Promise<boolean> {
  const score = await db
    .selectFrom('scores')
    .select(['id', 'userId'])
    .where('id', '=', id)
    .executeTakeFirst();
  return score !== undefined && removeScore(db, score);
}
