import type { ColumnDefinitionBuilder, Kysely, Migration } from 'kysely';

import type { Engine } from './engine';

type Column = ColumnDefinitionBuilder;
export const required = (column: Column): Column => column.notNull();
export const key = (column: Column): Column => column.notNull().primaryKey();
const unique = (column: Column): Column => column.notNull().unique();
export const owner = (column: Column): Column =>
  column.notNull().references('users.id').onDelete('cascade');

/**
 * Each set of filters has an index in leaderboard order, so a page reads only
 * its own rows, however few scores match.
 */
export const FILTER_SETS = [
  [],
  ['callers'],
  ['wpmBand'],
  ['runLengthSec'],
  ['callers', 'wpmBand'],
  ['callers', 'runLengthSec'],
  ['wpmBand', 'runLengthSec'],
  ['callers', 'wpmBand', 'runLengthSec'],
];

async function createAccounts({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('users')
    .addColumn('id', 'text', key)
    .addColumn('username', 'text', unique)
    .addColumn('passwordHash', 'text', required)
    .addColumn('callsign', 'text')
    .addColumn('createdAt', 'text', required)
    .execute();
  await schema
    .createTable('sessions')
    .addColumn('tokenHash', 'text', key)
    .addColumn('userId', 'text', owner)
    .addColumn('expiresAt', 'text', required)
    .execute();
  await schema
    .createIndex('sessions_of_user')
    .on('sessions')
    .column('userId')
    .execute();
}

async function createScores(
  { schema }: Kysely<unknown>,
  engine: Engine,
): Promise<void> {
  await schema
    .createTable('publishedRuns')
    .addColumn('userId', 'text', owner)
    .addColumn('runId', 'text', required)
    .addPrimaryKeyConstraint('publishedRuns_key', ['userId', 'runId'])
    .execute();
  await schema
    .createTable('scores')
    .addColumn('arrival', engine === 'postgres' ? 'serial' : 'integer', key)
    .addColumn('id', 'text', unique)
    .addColumn('userId', 'text', owner)
    .addColumn('runId', 'text', required)
    .addColumn('callsign', 'text', required)
    .addColumn('setupSignature', 'text', required)
    .addColumn('algoVersion', 'integer', required)
    .addColumn('callers', 'integer', required)
    .addColumn('baseWpm', 'integer', required)
    .addColumn('wpmBand', 'text', required)
    .addColumn('runLengthSec', 'integer')
    .addColumn('total', 'integer', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await schema
    .createIndex('scores_of_user')
    .on('scores')
    .columns(['userId', 'arrival'])
    .execute();
  for (const filters of FILTER_SETS) {
    await schema
      .createIndex(['leaderboard', ...filters].join('_'))
      .on('scores')
      .columns(['algoVersion', ...filters, 'total desc', 'arrival'])
      .execute();
  }
}

async function createRateCounters({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('rateCounters')
    .addColumn('keyHash', 'text', key)
    .addColumn('hits', 'integer', required)
    .addColumn('expiresAt', 'text', required)
    .execute();
}

export const firstTables = (engine: Engine): Migration => ({
  async up(db) {
    await createAccounts(db);
    await createScores(db, engine);
    await createRateCounters(db);
  },
});
