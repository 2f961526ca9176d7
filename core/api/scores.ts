import * as z from 'zod';

import { MAX_ENTRY_LENGTH } from '@/constants/rules';
import { isPublishable } from '@/core/kinds';
import { withoutTags, type Run, type RunEvent } from '@/core/run';
import { setupOf, setupSchema, type Setup } from '@/core/settings';

export const WPM_BANDS = ['10-19', '20-29', '30-39', '40-50'] as const;
export type WpmBand = (typeof WPM_BANDS)[number];

export const wpmBandOf = (baseWpm: number): WpmBand =>
  WPM_BANDS[Math.floor(baseWpm / 10) - 1] ?? '40-50';

export const PAGE_SIZE = { initial: 50, max: 200 } as const;

/** Which rows of a list are asked for. */
export type PageRange = { limit: number; offset: number };

const wholeMs = z.int().min(0);

/** A run's entries and holds, in the order of their coming. */
export const logSchema = z.array(
  z
    .union([
      z.object({
        atMs: wholeMs,
        text: z.string().min(1).max(MAX_ENTRY_LENGTH),
      }),
      z.object({ fromMs: wholeMs, toMs: wholeMs }),
    ])
    .transform((event): RunEvent =>
      'text' in event
        ? { type: 'entry', ...event }
        : { type: 'hold', ...event },
    ),
);

/** With its setup, this is all that the server needs to re-run a run. */
const recordSchema = z.object({
  seed: z.int(),
  listId: z.string().max(64),
  /** The server reads it by `logSchema` once it has checked its length. */
  log: z.array(z.unknown()),
});

/** The body of `POST /scores`. */
export const submissionSchema = z.object({
  runId: z.string().regex(/^[\w-]{1,64}$/),
  setupSignature: z.string().regex(/^[0-9a-f]{64}$/),
  algoVersion: z.int().min(1),
  callers: setupSchema.shape.callers,
  baseWpm: setupSchema.shape.baseWpm,
  total: z.int().min(0),
  setup: setupSchema.optional(),
  record: recordSchema.optional(),
  /** The code of the tape on whose board the score belongs. */
  tape: z.string().max(40).optional(),
  /** Whether the operator had heard that tape before this run. */
  heardBefore: z.boolean().optional(),
});
export type Submission = z.infer<typeof submissionSchema>;

/** What the app posts for a run; null if no board takes it. */
export function submissionFor(run: Run): Submission | null {
  if (!isPublishable(run)) return null;
  const { id: runId, setupSignature, algoVersion, total } = run;
  const { seed, listId, log } = run;
  const { callers, baseWpm, tape } = run.setup;
  return {
    ...{ runId, setupSignature, algoVersion, callers, baseWpm, total },
    setup: setupOf(run.setup),
    ...(listId !== null &&
      log !== null && { record: { seed, listId, log: withoutTags(log) } }),
    ...(tape !== null && { tape, heardBefore: run.heardBefore }),
  };
}

export const acceptedSchema = z.object({ id: z.string() });

/** A row of `GET /scores` and of `GET /me/scores`. */
export const scoreSchema = z.object({
  id: z.string(),
  userId: z.string(),
  callsign: z.string(),
  total: z.int(),
  callers: z.int(),
  baseWpm: z.int(),
  /** Null when the score was posted without its setup. */
  runLengthSec: z.int().nullable(),
  /** Null for such a score too, and for one that release 1.0's server stored. */
  setup: setupSchema.nullable(),
  /** The server played the run's record again, and reached the same total. */
  replayed: z.boolean(),
  algoVersion: z.int(),
  createdAt: z.iso.datetime(),
});
export type Score = z.infer<typeof scoreSchema>;

/** `GET /me/scores` also says which run each score came from. */
export const ownScoreSchema = scoreSchema.extend({
  runId: z.string(),
  setupSignature: z.string(),
  /** The code of the tape on whose board it stands, if it does. */
  tape: z.string().nullable(),
});
export type OwnScore = z.infer<typeof ownScoreSchema>;

/**
 * `GET /me/rank`: the user's highest matching score, and its place, counted
 * from 1, in the list that `GET /scores` gives for the same filters.
 */
export const ownRankSchema = z.object({
  own: z.object({ rank: z.int(), score: scoreSchema }).nullable(),
});
export type OwnRank = z.infer<typeof ownRankSchema>;

/** `GET /me/runs` takes at most this many ids, which keeps its address short. */
export const MAX_RUN_IDS = 100;

/** A row of `GET /me/runs`. A run that the user never published has none. */
export const runStateSchema = z.object({
  runId: z.string(),
  /** Null once the score has been removed. */
  score: scoreSchema.pick({ id: true, replayed: true }).nullable(),
});
export type RunState = z.infer<typeof runStateSchema>;

/** The filters of `GET /scores`. One that is left out matches every score. */
export type ScoreFilter = {
  callers?: number;
  wpmBand?: WpmBand;
  runLengthSec?: number;
  setupSignature?: string;
  /** Lists only the scores that the server has replayed. */
  replayed?: boolean;
  /** Lists only each operator's highest matching score. */
  best?: boolean;
};

/** The leaderboard on which a run of this setup appears. */
export const filterFor = (setup: Setup): ScoreFilter => ({
  callers: setup.callers,
  wpmBand: wpmBandOf(setup.baseWpm),
  runLengthSec: setup.runLengthSec,
});
