import type { JudgedEntry, Tally } from '@/core/run';

import { listOf } from './guards';

/** The letter under which each result of an entry is stored. */
const LETTERS: Record<JudgedEntry['match'], string> = {
  copied: 'c',
  near: 'n',
  unknown: 'u',
  alreadyCopied: 'a',
  tooLate: 'l',
  sent: 's',
};
const MATCHES = Object.fromEntries(
  Object.entries(LETTERS).map(([match, letter]) => [letter, match]),
) as Record<string, JudgedEntry['match']>;

/** The caller's call is left out where it is the text that was entered. */
type EntryRow = [
  atMs: number,
  text: string,
  letter: string,
  call?: string | null,
];
type HoldRow = [fromMs: number, toMs: number];

const KNOWN_LETTERS = new Set(Object.values(LETTERS));

const isEventRow = (row: unknown): row is EntryRow | HoldRow =>
  Array.isArray(row) &&
  typeof row[0] === 'number' &&
  (row.length === 2
    ? typeof row[1] === 'number'
    : row.length <= 4 &&
      typeof row[1] === 'string' &&
      KNOWN_LETTERS.has(row[2]) &&
      (row.length === 3 || row[3] === null || typeof row[3] === 'string'));

/** A run's log and its judged entries overlap, so they are stored as one. */
export const logRow = listOf(isEventRow).nullable();
type LogRow = (EntryRow | HoldRow)[] | null;
type Logged = Pick<Tally, 'log' | 'entries'>;

const isEntryRow = (row: EntryRow | HoldRow): row is EntryRow =>
  typeof row[1] === 'string';

const packEntry = ({ atMs, text, match, call }: JudgedEntry): EntryRow =>
  call === text
    ? [atMs, text, LETTERS[match]]
    : [atMs, text, LETTERS[match], call];

export function packLog({ log, entries }: Logged): LogRow {
  let judged = 0;
  return (
    log &&
    log.map((event) =>
      event.type === 'entry'
        ? packEntry(entries[judged++]!)
        : [event.fromMs, event.toMs],
    )
  );
}

export const unpackLog = (rows: LogRow): Logged => ({
  log:
    rows &&
    rows.map((row) =>
      isEntryRow(row)
        ? { type: 'entry', atMs: row[0], text: row[1] }
        : { type: 'hold', fromMs: row[0], toMs: row[1] },
    ),
  entries: (rows ?? []).filter(isEntryRow).map((row) => ({
    atMs: row[0],
    text: row[1],
    match: MATCHES[row[2]]!,
    call: row.length === 3 ? row[1] : (row[3] ?? null),
  })),
});
