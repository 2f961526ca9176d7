import type { SelectQueryBuilder } from 'kysely';

import type { OwnScore, Score } from '@/core/api/scores';

import type { Database, Tables } from '../db/tables';

type Arrivals<From, Name extends keyof From> = SelectQueryBuilder<
  From,
  Name,
  { arrival: number }
>;

/** A score with the columns that only its owner or a tape's board is shown. */
export type ScoreRow = OwnScore &
  Pick<Tables['scores'], 'wrongEntries' | 'copiedCalls'> & {
    arrival: number;
    heardBefore: boolean;
  };

/**
 * Selects the scores whose arrivals a query gives, in the order of a board. Such
 * a query needs only an index, so the rows that a page skips are never read.
 */
const scoresAmong = <From, Name extends keyof From>(
  db: Database,
  arrivals: Arrivals<From, Name>,
) =>
  db
    .selectFrom('scores')
    .innerJoin('users', 'users.id', 'scores.userId')
    .select(['scores.id', 'userId', 'callsign', 'total', 'callers', 'baseWpm'])
    .select([
      'runLengthSec',
      'setup',
      'replayed',
      'algoVersion',
      'scores.createdAt',
    ])
    .where('arrival', 'in', arrivals)
    .orderBy('heardBefore')
    .orderBy('total', 'desc')
    .orderBy('wrongEntries')
    .orderBy('arrival')
    .$narrowType<{ callsign: string }>();

const decoded = <Stored extends Pick<Tables['scores'], 'setup' | 'replayed'>>(
  row: Stored,
): Omit<Stored, 'setup' | 'replayed'> & Pick<Score, 'setup' | 'replayed'> => ({
  ...row,
  setup: JSON.parse(row.setup ?? 'null'),
  replayed: row.replayed === 1,
});

export async function readPublicScores<From, Name extends keyof From>(
  db: Database,
  arrivals: Arrivals<From, Name>,
): Promise<Score[]> {
  return (await scoresAmong(db, arrivals).execute()).map(decoded);
}

/** A route passes these rows through its schema, which drops what it must not show. */
export async function readScores<From, Name extends keyof From>(
  db: Database,
  arrivals: Arrivals<From, Name>,
): Promise<ScoreRow[]> {
  const rows = await scoresAmong(db, arrivals)
    .select([
      'runId',
      'setupSignature',
      'tape',
      'wrongEntries',
      'copiedCalls',
      'arrival',
      'heardBefore',
    ])
    .execute();
  return rows.map((row) => ({
    ...decoded(row),
    heardBefore: row.heardBefore === 1,
  }));
}
