// The boards' summaries are kept up to date here, in the transaction that adds
// or deletes the scores. Shared rows are always changed in the same order, so
// that two transactions cannot deadlock.
import { sql } from 'kysely';

import type { Database } from '../db/tables';
import { COLUMNS, onEachBoard } from './board';

/** Scores are counted in brackets of this many points. */
export const BRACKET_POINTS = 100;

/** Chooses one score, or all of one user's. With neither field it chooses all. */
interface ScoreChoice {
  id?: string;
  userId?: string;
}

const scoresIn = (db: Database, choice: ScoreChoice) =>
  db.selectFrom('scores').where((eb) => eb.and(choice));

/** Scores that are on all the same boards are summed up together first. */
const inGroups = (db: Database, choice: ScoreChoice) =>
  scoresIn(db, choice)
    .where('tape', 'is', null)
    .select(COLUMNS)
    .groupBy(COLUMNS);

/**
 * A score's merit packs its total and its arrival into one number, which is
 * greatest for the best score. Finding that is far quicker than sorting by both.
 */
const ARRIVALS = sql.lit(2 ** 32);
const MERIT = sql`(total + 1) * ${ARRIVALS} - arrival`;

async function raiseBests(db: Database, choice: ScoreChoice): Promise<void> {
  const bests = inGroups(db, choice)
    .select(['userId', sql`max(${MERIT})`.as('merit')])
    .groupBy('userId');
  await sql`
    insert into "boardBests" ("userId", board, total, arrival)
    select "userId", board,
      max(merit) / ${ARRIVALS}, ${ARRIVALS} - max(merit) % ${ARRIVALS}
    from ${onEachBoard(bests)} group by 1, 2
    on conflict ("userId", board) do update
    set total = excluded.total, arrival = excluded.arrival
    where excluded.total > "boardBests".total`.execute(db);
}

async function countScores(
  db: Database,
  choice: ScoreChoice,
  step: 1 | -1,
): Promise<void> {
  const bracket = sql`total / ${sql.lit(BRACKET_POINTS)}`;
  const counts = onEachBoard(
    inGroups(db, choice)
      .select([bracket.as('bracket'), sql`count(*)`.as('scores')])
      .groupBy(bracket),
  );
  await sql`
    insert into "boardCounts" (board, bracket, scores)
    select board, bracket, sum(scores) * ${sql.lit(step)}
    from ${counts} group by 1, 2 order by 1, 2
    on conflict (board, bracket) do update
    set scores = "boardCounts".scores + excluded.scores`.execute(db);
  if (step > 0) return;
  await sql`
    delete from "boardCounts"
    where scores = 0 and board in (select board from ${counts})`.execute(db);
}

async function countCopies(
  db: Database,
  choice: ScoreChoice,
  step: 1 | -1,
): Promise<void> {
  const played = await scoresIn(db, choice)
    .select(['tape', 'copiedCalls'])
    .where('copiedCalls', '<>', '')
    .where('heardBefore', '=', 0)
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
export async function enterOnBoards(
  db: Database,
  choice: ScoreChoice,
): Promise<void> {
  await raiseBests(db, choice);
  await countScores(db, choice, 1);
  await countCopies(db, choice, 1);
}

/** Deletes one user's scores. Their next highest take the places left empty. */
export async function deleteFromBoards(
  db: Database,
  choice: ScoreChoice & { userId: string },
): Promise<void> {
  const { userId } = choice;
  await countScores(db, choice, -1);
  await countCopies(db, choice, -1);
  const { numDeletedRows: bestsLost } = await db
    .deleteFrom('boardBests')
    .where('userId', '=', userId)
    .where('arrival', 'in', scoresIn(db, choice).select('arrival'))
    .executeTakeFirstOrThrow();
  await db
    .deleteFrom('scores')
    .where((eb) => eb.and(choice))
    .execute();
  if (bestsLost > 0) await raiseBests(db, { userId });
}
