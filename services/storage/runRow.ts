import * as z from 'zod';

import { SENDABLE } from '@/core/morse/timing';
import { ENDINGS, isComplete, type CallerResult, type Run } from '@/core/run';
import { DEFAULT_RUN_SETTINGS, runSettingsSchema } from '@/core/settings';

/** A caller is a tuple: field names would be most of a run's size. */
const resultRow = z.tuple([
  z.string().regex(SENDABLE), // call
  z.number().positive(), // wpm
  z.number(), // pitchHz
  z.number(), // gainDb
  z.number().min(-1).max(1), // pan
  z.number(), // place
  z.number(), // seed
  z.array(z.number()), // sends
  z.number().nullable(), // copiedAtMs
  z.number(), // points
  z.array(z.string()), // wrongTexts
  z.literal([0, 1]), // cutOff
]);
type ResultRow = z.infer<typeof resultRow>;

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
  result.cutOff ? 1 : 0,
];

const unpackResult = (
  row: ResultRow,
  farnsworthWpm: number | null,
): CallerResult => ({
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
  status: row[8] === null ? 'missed' : 'copied',
  points: row[9],
  wrongTexts: row[10],
  wrongAttempts: row[10].length,
  cutOff: row[11] === 1,
});

const count = z.int().min(0);

export const runRow: z.ZodType<Run> = z
  .object({
    id: z.string(),
    startedAt: z.iso.datetime(),
    setup: z.preprocess(
      (setup) => ({ ...DEFAULT_RUN_SETTINGS, ...(setup as object) }),
      runSettingsSchema,
    ),
    // SLOT: format 2 replaces these.
    listId: z.string().nullable().default(null),
    owner: z.string().nullable().default(null),
    heardBefore: z.boolean().default(false),
    endedAtMs: z.number().optional(),
    log: z.custom<Run['log']>().default(null),
    entries: z.custom<Run['entries']>().default([]),
    rungs: z.custom<Run['rungs']>().default([]),
    setupSignature: z.string(),
    seed: z.int(),
    algoVersion: count,
    ending: z.enum(ENDINGS),
    durationSec: count,
    results: z.array(resultRow),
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
  .transform((row) => ({
    ...row,
    complete: isComplete(row.ending),
    results: row.results.map((each) =>
      unpackResult(each, row.setup.farnsworthWpm),
    ),
    endedAtMs: row.endedAtMs ?? row.durationSec * 1000,
  }));

export const packRun = (run: Run): object => ({
  ...run,
  results: run.results.map(packResult),
});

/** Whether a row, read without validating its callers, is only a checkpoint. */
export const isCheckpoint = (row: object | undefined): boolean =>
  row !== undefined && 'ending' in row && row.ending === 'unfinished';
