import * as z from 'zod';

import { isComplete } from '@/core/kinds';
import { isSendable } from '@/core/morse/timing';
import { isPossible } from '@/core/possibleRun';
import { ENDINGS, type CallerResult, type Run } from '@/core/run';

import type { StoredRow } from './formats';
import { enteredText, logRow, packLog, unpackLog } from './logRow';
import {
  onAirRow,
  packOnAir,
  packSentTexts,
  sentTextsRow,
  unpackSentTexts,
} from './onAirRow';
import { count, storedRunSettings } from './setupRow';

/** The two ways in which a caller who was not copied is no miss. */
const CUT_OFF = 1;
const NOT_WORKED = 2;

/** A caller is a tuple: field names would be most of a run's size. */
const resultRow = z.tuple([
  z.string().max(40).refine(isSendable), // call
  z.number(), // wpm
  z.number(), // pitchHz
  z.number(), // gainDb
  z.number().min(-1).max(1), // pan
  count, // place
  z.number(), // seed
  z.array(z.number()), // sends
  z.number().nullable(), // copiedAtMs
  count, // points
  z.array(enteredText), // wrongTexts
  z.literal([0, CUT_OFF, NOT_WORKED]), // whyNoMiss
  sentTextsRow.optional(),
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
  result.status === 'notWorked' ? NOT_WORKED : result.cutOff ? CUT_OFF : 0,
  ...packSentTexts(result),
];

function unpackResult(
  row: ResultRow,
  farnsworthWpm: number | null,
): CallerResult {
  const [call, wpm, pitchHz, gainDb, pan, place, seed, ...outcome] = row;
  const [sends, copiedAtMs, points, wrongTexts, whyNoMiss, sentTexts] = outcome;
  const uncopied = whyNoMiss === NOT_WORKED ? 'notWorked' : 'missed';
  return {
    farnsworthWpm,
    call,
    wpm,
    pitchHz,
    gainDb,
    pan,
    place,
    seed,
    sends,
    copiedAtMs,
    status: copiedAtMs === null ? uncopied : 'copied',
    points,
    wrongTexts,
    wrongAttempts: wrongTexts.length,
    cutOff: whyNoMiss === CUT_OFF,
    ...(sentTexts && unpackSentTexts(sentTexts, call)),
  };
}

export const runRow: z.ZodType<Run> = z
  .object({
    // The id and the signature are parts of the run's key.
    id: z.string().regex(/^[^:]{1,200}$/),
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
    results: z.array(resultRow),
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

export const packRun = ({ complete, entries, ...run }: Run): StoredRow => ({
  ...run,
  results: run.results.map(packResult),
  log: packLog({ log: run.log, entries }),
  rungs: run.rungs.map(({ atMs, wpm }) => [atMs, wpm]),
  ...(run.onAir && { onAir: packOnAir(run.onAir) }),
});
