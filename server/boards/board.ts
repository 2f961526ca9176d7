import { sql, type Expression, type RawBuilder } from 'kysely';

import type { Tables } from '../db/tables';
import type { Filter } from '../scores/queries';

/**
 * A board is the list that one choice of filters gives. It is described by the
 * values that its scores have in these columns.
 */
export const COLUMNS = [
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

/** A score of unknown length is on no board that asks for a length. */
const conditionOn = (column: Column): string =>
  column === 'replayed' ? 'replayed = 1' : `"${column}" is not null`;

const selectOfKind = (kind: Column[]): string => `
  select ${nameInSql(kind)} as board, chosen.* from chosen
  where ${kind.map(conditionOn).join(' and ')}`;

const EVERY_KIND = sql.raw(KINDS.map(selectOfKind).join(' union all '));

/**
 * A subquery that repeats each row of another, which must have the boards'
 * columns, once for each board that it is on. It adds that board's name.
 */
export const onEachBoard = (chosen: Expression<unknown>): RawBuilder<unknown> =>
  sql`(with chosen as ${chosen} ${EVERY_KIND}) as placed`;
