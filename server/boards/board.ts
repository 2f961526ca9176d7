import { sql, type RawBuilder } from 'kysely';

import type { Tables } from '../db/tables';
import type { Filter } from '../scores/queries';

/**
 * A board is the list that one choice of filters gives. It is described by the
 * values that its scores have in these columns.
 */
const COLUMNS = [
  'algoVersion',
  'callers',
  'wpmBand',
  'runLengthSec',
  'setupSignature',
  'replayed',
] as const;
type Column = (typeof COLUMNS)[number];
export type Board = Partial<Pick<Tables['scores'], Column>>;

/** A signature fixes the callers, speed and length, so it stands for them. */
export function boardOf(filter: Filter): Board {
  const { algoVersion, callers, wpmBand, runLengthSec, setupSignature } =
    filter;
  return {
    algoVersion,
    ...(setupSignature
      ? { setupSignature }
      : { callers, wpmBand, runLengthSec }),
    replayed: filter.replayed ? 1 : undefined,
  };
}

/** The summaries know a board by a name such as `2/3/20-29///1`. */
export const nameOf = (board: Board): string =>
  COLUMNS.map((column) => board[column] ?? '').join('/');

const withAndWithout = (sets: Column[][], column: Column): Column[][] =>
  sets.flatMap((set) => [set, [...set, column]]);

/** Each set of columns that `boardOf` can give. */
const KINDS = withAndWithout(
  [
    ...(['callers', 'wpmBand', 'runLengthSec'] as const).reduce(
      withAndWithout,
      [['algoVersion']],
    ),
    ['algoVersion', 'setupSignature'],
  ],
  'replayed',
);

/** The SQL for the name of a score's board of this kind, as `nameOf` spells it. */
const nameInSql = (kind: Column[]): string =>
  COLUMNS.map((column) => (kind.includes(column) ? `"${column}"` : `''`)).join(
    ` || '/' || `,
  );

const selectOfKind = (kind: Column[]): string => `
  select ${nameInSql(kind)} as board, "userId", total, arrival from chosen
  where ${kind.map((column) => `"${column}" ${column === 'replayed' ? '= 1' : 'is not null'}`).join(' and ')}`;

const EVERY_KIND = sql.raw(KINDS.map(selectOfKind).join(' union all '));

/** A subquery with a row for each of the chosen scores on each of its boards. */
export const placingsOf = (chosen: unknown): RawBuilder<unknown> =>
  sql`(with chosen as ${chosen} ${EVERY_KIND}) as placings`;
