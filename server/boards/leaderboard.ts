import {
  scoreSchema,
  wpmBandOf,
  type OwnRank,
  type PageRange,
  type Score,
} from '@/core/api/scores';

import type { Database } from '../db/tables';
import type { Filter } from '../scores/queries';
import { readPublicScores, readScores } from '../scores/rows';
import { boardOf, nameOf, type Board } from './board';
import { countRows } from './counting';
import { BRACKET_POINTS } from './upkeep';

const everyScoreOn = (db: Database, board: Board) =>
  db
    .selectFrom('scores')
    .where((eb) => eb.and(board))
    .where('tape', 'is', null);

const bestsOn = (db: Database, board: Board) =>
  db.selectFrom('boardBests').where('board', '=', nameOf(board));

/**
 * A signature alone chooses its board. This applies the other filters, which
 * match either all of that board's scores or none.
 */
const agreesWith =
  ({ callers, wpmBand, runLengthSec }: Filter) =>
  (row: Score): boolean =>
    (!callers || callers === row.callers) &&
    (!wpmBand || wpmBand === wpmBandOf(row.baseWpm)) &&
    (!runLengthSec || runLengthSec === row.runLengthSec);

/** The totals and arrivals of the list that these filters give. */
function listFor(db: Database, filter: Filter) {
  const board = boardOf(filter);
  const list = filter.best
    ? bestsOn(db, board).select(['total', 'arrival'])
    : everyScoreOn(db, board).select(['total', 'arrival']);
  return db.selectFrom(list.as('list'));
}

export async function listLeaderboard(
  db: Database,
  filter: Filter,
  { limit, offset }: PageRange,
): Promise<Score[]> {
  const page = listFor(db, filter)
    .select('arrival')
    .orderBy('total', 'desc')
    .orderBy('arrival')
    .limit(limit)
    .offset(offset);
  return (await readPublicScores(db, page)).filter(agreesWith(filter));
}

/** A list of every score can be too long to count, so brackets are summed. */
async function countHigher(
  db: Database,
  filter: Filter,
  total: number,
): Promise<number> {
  const higher = listFor(db, filter).where('total', '>', total);
  if (filter.best) return countRows(higher);

  const nextBracket = Math.floor(total / BRACKET_POINTS) + 1;
  const { scores } = await db
    .selectFrom('boardCounts')
    .select((eb) => eb.fn.sum('scores').as('scores'))
    .where('board', '=', nameOf(boardOf(filter)))
    .where('bracket', '>=', nextBracket)
    .executeTakeFirstOrThrow();
  const inOwnBracket = higher.where('total', '<', nextBracket * BRACKET_POINTS);
  return Number(scores) + (await countRows(inOwnBracket));
}

export async function findOwnRank(
  db: Database,
  filter: Filter,
  userId: string,
): Promise<OwnRank> {
  const best = bestsOn(db, boardOf(filter))
    .select('arrival')
    .where('userId', '=', userId);
  const row = (await readScores(db, best)).find(agreesWith(filter));
  if (!row) return { own: null };

  const higher = await countHigher(db, filter, row.total);
  const earlier = await countRows(
    listFor(db, filter)
      .where('total', '=', row.total)
      .where('arrival', '<', row.arrival),
  );
  return { own: { rank: higher + earlier + 1, score: scoreSchema.parse(row) } };
}
