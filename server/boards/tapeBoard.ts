import {
  tapeScoreSchema,
  type OwnTape,
  type TapeScore,
} from '@/core/api/tapes';

import type { Database } from '../db/tables';
import type { Page } from '../scores/queries';
import { readScores, type ScoreRow } from '../scores/rows';
import { countRows } from './counting';

const scoresOn = (db: Database, tape: string) =>
  db.selectFrom('scores').where('tape', '=', tape);

export async function listTapeBoard(
  db: Database,
  tape: string,
  { limit, offset }: Page,
): Promise<TapeScore[]> {
  const page = scoresOn(db, tape)
    .select('arrival')
    .orderBy('total', 'desc')
    .orderBy('wrongEntries')
    .orderBy('arrival')
    .limit(limit)
    .offset(offset);
  return tapeScoreSchema.array().parse(await readScores(db, page));
}

async function copiesByOthers(
  db: Database,
  { tape, copiedCalls }: ScoreRow,
): Promise<Record<string, number>> {
  const own = new Set(copiedCalls?.split(' '));
  const rows = await db
    .selectFrom('tapeCopies')
    .select(['call', 'copies'])
    .where('tape', '=', tape)
    .execute();
  return Object.fromEntries(
    rows
      .map(
        ({ call, copies }) =>
          [call, own.has(call) ? copies - 1 : copies] as const,
      )
      .filter(([, others]) => others > 0),
  );
}

/** The copies would give the calls away, so they come only with a score. */
export async function findOwnTape(
  db: Database,
  tape: string,
  userId: string,
): Promise<OwnTape> {
  const run = db
    .selectFrom('publishedRuns')
    .select('runId')
    .where((eb) => eb.and({ userId, tape }));
  const [row] = await readScores(
    db,
    db
      .selectFrom('scores')
      .select('arrival')
      .where('userId', '=', userId)
      .where('runId', '=', run),
  );
  if (!row) return { own: null };

  const score = tapeScoreSchema.parse(row);
  const board = scoresOn(db, tape);
  const level = board.where('total', '=', score.total);
  const tied = level.where('wrongEntries', '=', score.wrongEntries);
  const countBy = (onTotal: '>' | '<', onTie: '>' | '<') =>
    countRows(
      board.where('total', onTotal, score.total),
      level.where('wrongEntries', onTie, score.wrongEntries),
      tied.where('arrival', onTie, row.arrival),
    );
  const [above, below] = await Promise.all([
    countBy('>', '<'),
    countBy('<', '>'),
  ]);
  const copies = await copiesByOthers(db, row);
  return { own: { rank: above + 1, score, others: above + below, copies } };
}
