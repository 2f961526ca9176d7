import { sql, type Kysely, type Migration } from 'kysely';

import { FILTER_SETS, key, owner, required } from './firstTables';

/** A score now takes its callsign from its account, whenever it is read. */
async function extendScores({ schema }: Kysely<unknown>): Promise<void> {
  const scores = schema.alterTable('scores');
  await scores.dropColumn('callsign').execute();
  await scores
    .addColumn('replayed', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  await scores.addColumn('setup', 'text').execute();
  await scores.addColumn('tape', 'text').execute();
  await scores.addColumn('wrongEntries', 'integer').execute();
  await scores.addColumn('copiedCalls', 'text').execute();
  await schema
    .createIndex('scores_of_run')
    .on('scores')
    .columns(['userId', 'runId'])
    .execute();

  const runs = schema.alterTable('publishedRuns');
  await runs.addColumn('tape', 'text').execute();
  await runs.addColumn('removedScoreId', 'text').execute();
  await schema
    .createIndex('one_run_of_each_tape')
    .unique()
    .on('publishedRuns')
    .columns(['userId', 'tape'])
    .execute();
}

/** The leaderboard's indexes leave tapes out, and cover the two new filters. */
async function indexBoards({ schema }: Kysely<unknown>): Promise<void> {
  const nameOf = (filters: string[]) => ['leaderboard', ...filters].join('_');
  for (const filters of FILTER_SETS) {
    await schema.dropIndex(nameOf(filters)).execute();
  }
  for (const some of [...FILTER_SETS, ['setupSignature']]) {
    for (const filters of [some, [...some, 'replayed']]) {
      await schema
        .createIndex(nameOf(filters))
        .on('scores')
        .columns(['algoVersion', ...filters, 'total desc', 'arrival'])
        .where(sql.ref('tape'), 'is', null)
        .execute();
    }
  }
  await schema
    .createIndex('tape_board')
    .on('scores')
    .columns(['tape', 'total desc', 'wrongEntries', 'arrival'])
    .where('tape', 'is not', null)
    .execute();
}

async function createSummaries({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('boardBests')
    .addColumn('userId', 'text', owner)
    .addColumn('board', 'text', required)
    .addColumn('total', 'integer', required)
    .addColumn('arrival', 'integer', required)
    .addPrimaryKeyConstraint('boardBests_key', ['userId', 'board'])
    .execute();
  await schema
    .createIndex('boardBests_in_order')
    .on('boardBests')
    .columns(['board', 'total desc', 'arrival'])
    .execute();
  await schema
    .createTable('boardCounts')
    .addColumn('board', 'text', required)
    .addColumn('bracket', 'integer', required)
    .addColumn('scores', 'integer', required)
    .addPrimaryKeyConstraint('boardCounts_key', ['board', 'bracket'])
    .execute();
  await schema
    .createTable('tapeCopies')
    .addColumn('tape', 'text', required)
    .addColumn('call', 'text', required)
    .addColumn('copies', 'integer', required)
    .addPrimaryKeyConstraint('tapeCopies_key', ['tape', 'call'])
    .execute();
}

/** The columns that make up a board's name, between its version and `replayed`. */
const NAME_PARTS = ['callers', 'wpmBand', 'runLengthSec', 'setupSignature'];

/**
 * Puts the scores of release 1.0, of which none is replayed or of a tape, on
 * their boards. This calls no code of `boards/`, which follows later tables.
 */
async function summariseOldScores(db: Kysely<unknown>): Promise<void> {
  for (const filters of [...FILTER_SETS, ['setupSignature']]) {
    const parts = NAME_PARTS.map((name) =>
      filters.includes(name) ? `"${name}"` : `''`,
    );
    // A score of unknown length gets a null name on a board that asks for one.
    const board = ['"algoVersion"', ...parts, `''`].join(` || '/' || `);
    const onBoards = sql.raw(`
      (select ${board} as board, "userId", total, arrival from scores) as named
      where board is not null`);

    await sql`
      insert into "boardBests" ("userId", board, total, arrival)
      select "userId", board, total, arrival from (
        select *, row_number() over (
          partition by "userId", board order by total desc, arrival
        ) as place from ${onBoards}
      ) as ranked where place = 1`.execute(db);
    await sql`
      insert into "boardCounts" (board, bracket, scores)
      select board, total / 100, count(*) from ${onBoards}
      group by 1, 2`.execute(db);
  }
}

async function createHealthProbe({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('healthProbe')
    .addColumn('id', 'integer', key)
    .addColumn('filler', 'text', required)
    .execute();
}

export const boardTables: Migration = {
  async up(db) {
    await extendScores(db);
    await indexBoards(db);
    await createSummaries(db);
    await createHealthProbe(db);
    await summariseOldScores(db);
  },
};
