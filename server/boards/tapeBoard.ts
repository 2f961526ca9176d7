import {
  FEWEST_TO_COUNT,
  tapeScoreSchema,
  type OwnTape,
  type TapeBoardSize,
  type TapeCopies,
  type TapeScore,
} from '@/core/api/tapes';

import type { Database } from '../db/tables';
import type { TapeBoardRange } from '../scores/queries';
import { readScores, type ScoreRow } from '../scores/rows';
import { countRows } from './counting';

const scoresOn = (db: Database, tape: string) =>
  db.selectFrom('scores').where('tape', '=', tape);

const rankedOn = (db: Database, tape: string) =>
  scoresOn(db, tape).where('heardBefore', '=', 0);

export async function listTapeBoard(
  db: Database,
  tape: string,
  { limit, offset, unranked }: TapeBoardRange,
): Promise<TapeScore[]> {
  const page = (unranked ? scoresOn : rankedOn)(db, tape)
    .select('arrival')
    .orderBy('heardBefore')
    .orderBy('total', 'desc')
    .orderBy('wrongEntries')
    .orderBy('arrival')
    .limit(limit)
    .offset(offset);
  return tapeScoreSchema.array().parse(await readScores(db, page));
}

export const sizeOfTapeBoard = async (
  db: Database,
  tape: string,
): Promise<TapeBoardSize> => ({
  ranked: await countRows(rankedOn(db, tape)),
  unranked: await countRows(scoresOn(db, tape).where('heardBefore', '=', 1)),
});

async function copiesOn(
  db: Database,
  tape: string,
): Promise<Map<string, number>> {
  const rows = await db
    .selectFrom('tapeCopies')
    .select(['call', 'copies'])
    .where('tape', '=', tape)
    .execute();
  return new Map(rows.map(({ call, copies }) => [call, copies]));
}

/** `listCalls` gives all the tape's calls, since none is stored until it is copied. */
export async function findTapeCopies(
  db: Database,
  tape: string,
  listCalls: () => Promise<string[]>,
): Promise<TapeCopies> {
  const ranked = await countRows(rankedOn(db, tape));
  if (ranked < FEWEST_TO_COUNT) return { ranked, calls: null };
  const copies = await copiesOn(db, tape);
  const calls = await listCalls();
  return {
    ranked,
    calls: calls.map((call) => ({ call, copies: copies.get(call) ?? 0 })),
  };
}

function withoutOwn(
  copies: Map<string, number>,
  { heardBefore, copiedCalls }: ScoreRow,
): Record<string, number> {
  const own = new Set(heardBefore ? [] : copiedCalls?.split(' '));
  return Object.fromEntries(
    [...copies]
      .map(([call, all]) => [call, own.has(call) ? all - 1 : all] as const)
      .filter(([, others]) => others > 0),
  );
}

/** A user's row on a tape's board. One that was deleted is still known of. */
export async function findTapeRow(
  db: Database,
  tape: string,
  userId: string,
): Promise<ScoreRow | 'removed' | undefined> {
  const runs = db
    .selectFrom('publishedRuns')
    .where((eb) => eb.and({ userId, tape }));
  if ((await countRows(runs)) === 0) return undefined;
  const own = scoresOn(db, tape).select('arrival').where('userId', '=', userId);
  return (await readScores(db, own))[0] ?? 'removed';
}

/** The rows above and below are counted apart, so that each is read only once. */
async function placeOf(
  db: Database,
  tape: string,
  row: ScoreRow,
): Promise<{ rank: number | null; others: number }> {
  const board = rankedOn(db, tape);
  if (row.heardBefore) return { rank: null, others: await countRows(board) };
  const level = board.where('total', '=', row.total);
  const tied = level.where('wrongEntries', '=', row.wrongEntries);
  const countBy = (onTotal: '>' | '<', onTie: '>' | '<') =>
    countRows(
      board.where('total', onTotal, row.total),
      level.where('wrongEntries', onTie, row.wrongEntries),
      tied.where('arrival', onTie, row.arrival),
    );
  const [above, below] = await Promise.all([
    countBy('>', '<'),
    countBy('<', '>'),
  ]);
  return { rank: above + 1, others: above + below };
}

/** The copies would give the calls away, so they come only with a score. */
export async function findOwnTape(
  db: Database,
  tape: string,
  userId: string,
): Promise<OwnTape> {
  const row = await findTapeRow(db, tape, userId);
  if (!row) return { own: null };
  if (row === 'removed') return { own: null, removed: true };
  return {
    own: {
      ...(await placeOf(db, tape, row)),
      score: tapeScoreSchema.parse(row),
      copies: withoutOwn(await copiesOn(db, tape), row),
    },
  };
}
