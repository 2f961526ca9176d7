// The boards' summaries are kept up to date here, in the transaction that adds
// or deletes the scores. Shared rows are always changed in the same order, so
// that two transactions cannot deadlock.
import { sql } from 'kysely';

import type { Database } from '../db/tables';
import { placingsOf } from './board';

/** Scores are counted in brackets of this many points. */
export const BRACKET_POINTS = 100;

/** One score, all of one user's, or with neither field every score. */
interface Which {
  id?: string;
  userId?: string;
}

const scoresIn = (db: Database, which: Which) =>
  db.selectFrom('scores').where((eb) => eb.and(which));

const placings = (db: Database, which: Which) =>
  placingsOf(scoresIn(db, which).selectAll().where('tape', 'is', null));

async function raiseBests(db: Database, which: Which): Promise<void> {
  await sql`
    insert into "boardBests" ("userId", board, total, arrival)
    select "userId", board, total, arrival from (
      select *, row_number() over (
        partition by "userId", board order by total desc, arrival
      ) as place from ${placings(db, which)}
    ) as ranked where place = 1
    on conflict ("userId", board) do update
    set total = excluded.total, arrival = excluded.arrival
    where excluded.total > "boardBests".total`.execute(db);
}

async function countScores(
  db: Database,
  which: Which,
  step: 1 | -1,
): Promise<void> {
  await sql`
    insert into "boardCounts" (board, bracket, scores)
    select board, total / ${sql.lit(BRACKET_POINTS)}, count(*) * ${sql.lit(step)}
    from ${placings(db, which)} where true group by 1, 2 order by 1, 2
    on conflict (board, bracket) do update
    set scores = "boardCounts".scores + excluded.scores`.execute(db);
  if (step > 0) return;
  await sql`
    delete from "boardCounts" where scores = 0
    and board in (select board from ${placings(db, which)})`.execute(db);
}

async function countCopies(
  db: Database,
  which: Which,
  step: 1 | -1,
): Promise<void> {
  const played = await scoresIn(db, which)
    .select(['tape', 'copiedCalls'])
    .where('copiedCalls', '<>', '')
    .orderBy('tape')
    .$narrowType<{ tape: string; copiedCalls: string }>()
    .execute();
  for (const { tape, copiedCalls } of played) {
    const calls = copiedCalls.split(' ').sort();
    await db
      .insertInto('tapeCopies')
      .values(calls.map((call) => ({ tape, call, copies: step })))
      .onConflict((conflict) =>
        conflict.columns(['tape', 'call']).doUpdateSet((eb) => ({
          copies: eb('tapeCopies.copies', '+', step),
        })),
      )
      .execute();
    await db
      .deleteFrom('tapeCopies')
      .where((eb) => eb.and({ tape, copies: 0 }))
      .execute();
  }
}

/** Adds scores that have just been stored to the summaries. */
export async function enterOnBoards(db: Database, which: Which): Promise<void> {
  await raiseBests(db, which);
  await countScores(db, which, 1);
  await countCopies(db, which, 1);
}

/** Deletes one user's scores. Their next highest take the places left empty. */
export async function deleteFromBoards(
  db: Database,
  which: Which & { userId: string },
): Promise<void> {
  const { userId } = which;
  await countScores(db, which, -1);
  await countCopies(db, which, -1);
  const { numDeletedRows: bestsLost } = await db
    .deleteFrom('boardBests')
    .where('userId', '=', userId)
    .where('arrival', 'in', scoresIn(db, which).select('arrival'))
    .executeTakeFirstOrThrow();
  await db
    .deleteFrom('scores')
    .where((eb) => eb.and(which))
    .execute();
  if (bestsLost > 0) await raiseBests(db, { userId });
}
