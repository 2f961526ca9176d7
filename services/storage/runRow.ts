import * as z from 'zod';

import { isSendable } from '@/core/morse/timing';
import { isPossible } from '@/core/possibleRun';
import { ENDINGS, isComplete, type CallerResult, type Run } from '@/core/run';

import type { Row } from './formats';
import { isListOf, isNumber, isText, listOf } from './guards';
import { logRow, packLog, unpackLog } from './logRow';
import {
  onAirRow,
  packSentTexts,
  sentTextsRow,
  unpackSentTexts,
} from './onAirRow';
import { count, storedRunSettings } from './setupRow';

/** The two ways in which a caller who was not copied is no miss. */
const CUT_OFF = 1;
const NOT_WORKED = 2;

/** A caller is a tuple: field names would be most of a run's size. */
type ResultRow = [
  call: string,
  wpm: number,
  pitchHz: number,
  gainDb: number,
  pan: number,
  place: number,
  seed: number,
  sends: number[],
  copiedAtMs: number | null,
  points: number,
  wrongTexts: string[],
  excuse: 0 | typeof CUT_OFF | typeof NOT_WORKED,
  sentTexts?: z.infer<typeof sentTextsRow>,
];

const isResultRow = (row: unknown): row is ResultRow =>
  Array.isArray(row) &&
  typeof row[0] === 'string' &&
  isSendable(row[0]) &&
  typeof row[1] === 'number' &&
  row[1] > 0 &&
  typeof row[2] === 'number' &&
  typeof row[3] === 'number' &&
  typeof row[4] === 'number' &&
  Math.abs(row[4]) <= 1 &&
  typeof row[5] === 'number' &&
  typeof row[6] === 'number' &&
  isListOf(row[7], isNumber) &&
  (row[8] === null || typeof row[8] === 'number') &&
  typeof row[9] === 'number' &&
  isListOf(row[10], isText) &&
  (row[11] === 0 || row[11] === CUT_OFF || row[11] === NOT_WORKED) &&
  (row.length === 12 ||
    (row.length === 13 && sentTextsRow.safeParse(row[12]).success));

const packResult = (result: CallerResult): ResultRow => [
  result.call,
  result.wpm,
  result.pitchHz,
  result.gainDb,
  result.pan,
  result.place,
  result.seed,
  result.sends,
  result.copiedAtMs,
  result.points,
  result.wrongTexts,
  result.status === 'notWorked' ? NOT_WORKED : result.cutOff ? CUT_OFF : 0,
  ...packSentTexts(result),
];

function unpackResult(
  row: ResultRow,
  farnsworthWpm: number | null,
): CallerResult {
  const result: CallerResult = {
    farnsworthWpm,
    call: row[0],
    wpm: row[1],
    pitchHz: row[2],
    gainDb: row[3],
    pan: row[4],
    place: row[5],
    seed: row[6],
    sends: row[7],
    copiedAtMs: row[8],
    status:
      row[8] !== null
        ? 'copied'
        : row[11] === NOT_WORKED
          ? 'notWorked'
          : 'missed',
    points: row[9],
    wrongTexts: row[10],
    wrongAttempts: row[10].length,
    cutOff: row[11] === CUT_OFF,
  };
  return row[12] ? { ...result, ...unpackSentTexts(row[12], row[0]) } : result;
}

export const runRow: z.ZodType<Run> = z
  .object({
    // The id and the signature are parts of the run's key.
    id: z.string().regex(/^[^:]+$/),
    setupSignature: z.string().regex(/^[0-9a-f]{64}$/),
    algoVersion: count,
    startedAt: z.iso.datetime(),
    setup: storedRunSettings,
    seed: z.int(),
    listId: z.string().nullable(),
    owner: z.string().nullable(),
    heardBefore: z.boolean(),
    ending: z.enum(ENDINGS),
    durationSec: count,
    endedAtMs: z.number(),
    results: listOf(isResultRow),
    log: logRow,
    rungs: z.array(z.tuple([z.number(), z.number()])), // atMs, wpm
    onAir: onAirRow.optional(),
    basePoints: count,
    challengePoints: count,
    total: count,
    published: z.boolean(),
    remoteId: z.string().nullable(),
    unlisted: z
      .union([
        z.object({ reason: z.literal('refused'), message: z.string() }),
        z.object({ reason: z.literal('removed') }),
      ])
      .nullable(),
  })
  .transform((row) => {
    const { setup, ending, endedAtMs } = row;
    const { log, entries } = unpackLog(row.log);
    return {
      ...row,
      log,
      entries,
      complete: isComplete({ setup, ending, endedAtMs, log }),
      results: row.results.map((each) =>
        unpackResult(each, setup.farnsworthWpm),
      ),
      rungs: row.rungs.map(([atMs, wpm]) => ({ atMs, wpm })),
    };
  })
  .refine(isPossible);

export const packRun = ({ complete, entries, ...run }: Run): Row => ({
  ...run,
  results: run.results.map(packResult),
  log: packLog({ log: run.log, entries }),
  rungs: run.rungs.map(({ atMs, wpm }) => [atMs, wpm]),
});

/** Whether a row, read without validating its callers, is only a checkpoint. */
export const isCheckpoint = (row: Row | undefined): boolean =>
  row?.ending === 'unfinished';
