import * as z from 'zod';

import type { JudgedEntry, Tally } from '@/core/run';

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

/** Review aligns what was entered with a call, which a huge text would hang. */
export const enteredText = z.string().max(500);

const entryRow = z.tuple([
  z.number(), // atMs
  enteredText,
  z.enum(Object.values(LETTERS)),
  enteredText.nullish(), // the caller's call, left out where it is the text
]);
type EntryRow = z.infer<typeof entryRow>;

const holdRow = z.tuple([z.number(), z.number()]); // fromMs, toMs
type HoldRow = z.infer<typeof holdRow>;

/** A run's log and its judged entries overlap, so they are stored as one. */
export const logRow = z.array(z.union([entryRow, holdRow])).nullable();
type LogRow = z.infer<typeof logRow>;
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
    call: row[3] === undefined ? row[1] : row[3],
  })),
});
