import * as z from 'zod';

import {
  AFTER_TAPE_MS,
  CALL_LENGTH,
  CALLER_GAIN_DB,
  CALLER_WPM,
} from '@/constants/rules';
import { passesFilters } from '@/core/calls/callList';
import { tidyCall } from '@/core/callsign';
import { kindOf, runSettingsOf } from '@/core/kinds';
import type { Plan } from '@/core/kinds/kind';
import { isSendable } from '@/core/morse/timing';
import { EVENTS } from '@/core/onAir/events';
import { readExchange } from '@/core/onAir/events/reading';
import {
  readStation,
  STATION_FIELDS,
  typedStation,
  type StationField,
} from '@/core/onAir/ownStation';
import type { Entrant } from '@/core/pileup/pool';
import {
  DEFAULT_SETTINGS,
  settingsSchema,
  type RunSettings,
} from '@/core/settings';
import { heardHz } from '@/core/signal/toneCentre';
import { makeTape } from '@/core/tape/madeCode';
import { CODE_PROBLEMS, readTapeCode } from '@/core/tape/readCode';
import { tapeSettings, type Tape } from '@/core/tape/tape';

const MAX_SECONDS = 3660;
const LOWEST_HZ = 100;

const callerSchema = z.strictObject({
  call: z
    .string()
    .overwrite(tidyCall)
    .max(CALL_LENGTH.max)
    .refine(isSendable, 'A call holds only A-Z, 0-9 and /'),
  wpm: z.number().min(CALLER_WPM.min).max(CALLER_WPM.max).exactOptional(),
  pitchHz: z.number().min(LOWEST_HZ).max(3000).exactOptional(),
  gainDb: z.number().min(-60).max(CALLER_GAIN_DB.max).exactOptional(),
  pan: z.number().min(-1).max(1).exactOptional(),
  exchange: z
    .string()
    .trim()
    .toUpperCase()
    .overwrite((text) => text.replace(/[\s-]+/g, ' '))
    .regex(
      /^[A-Z0-9]+( [A-Z0-9]+)*$/,
      'An exchange holds only words of A-Z and 0-9',
    )
    .exactOptional(),
});

const filterSchema = z
  .strictObject({
    centreHz: z.number().min(LOWEST_HZ).max(3000),
    widthHz: z.number().min(50).max(1000).nullable(),
  })
  .refine(
    ({ centreHz, widthHz }) => centreHz >= (widthHz ?? 0) / 2,
    'The filter would reach below 0 Hz',
  );

/** A field of your station is read as the app's form reads it. */
const stationField = (field: StationField): z.ZodType =>
  z
    .union([z.string(), z.int()])
    .transform(
      (typed) =>
        readStation({ ...typedStation(DEFAULT_SETTINGS), [field]: `${typed}` })[
          field
        ],
    )
    .refine((keyed) => keyed !== undefined, 'Your station cannot send this');

const writtenSchema = z.strictObject({
  seconds: z.number().positive().max(MAX_SECONDS).optional(),
  seed: z.int().default(1),
  tape: z.string().nullish(),
  settings: z
    .strictObject({
      ...settingsSchema.shape,
      ...Object.fromEntries(STATION_FIELDS.map((it) => [it, stationField(it)])),
    })
    .partial()
    .default({})
    .transform((given): RunSettings => ({ ...DEFAULT_SETTINGS, ...given })),
  callers: z
    .array(callerSchema)
    .refine(
      (all) => new Set(all.map(({ call }) => call)).size === all.length,
      'No call may appear twice',
    )
    .optional(),
  filter: filterSchema.optional(),
  entries: z
    .array(z.strictObject({ atMs: z.number().min(0), text: z.string() }))
    .default([]),
});
type Written = z.output<typeof writtenSchema>;

/** A scene that is ready to play. A tape has become its settings, seed, rules and list. */
export type Scene = Omit<Written, 'seconds' | 'tape'> &
  Pick<Plan, 'algoVersion' | 'listId'> & { seconds: number };

function refuse(message: string): never {
  throw new Error(message);
}

/** The tape that a scene names, or that its settings and seed make. */
function tapeOf(written: Written): Tape | undefined {
  const { settings, seed, callers } = written;
  const code = written.tape ?? settings.tape;
  if (code !== null) {
    if (callers) refuse('A tape has its own callers. Leave out "callers".');
    const { tape, problem } = readTapeCode(code);
    return tape ?? refuse(CODE_PROBLEMS[problem]);
  }
  if (settings.callSource !== 'bundled') {
    refuse(
      `The call source "${settings.callSource}" exists only in the app. Use "bundled", or list the calls in "callers".`,
    );
  }
  // No code can name a scene's own callers.
  return settings.mode === 'tape' && !callers
    ? makeTape(settings, seed)
    : undefined;
}

/** Reads a caller's exchange as an entry is read, so that it can be logged as good. */
function withPlainExchange(caller: Entrant, settings: RunSettings): Entrant {
  if (!caller.exchange || settings.exchange === 'none') return caller;
  const event = EVENTS[settings.exchange];
  // By itself, a serial number of 599 would be taken for the report.
  const report = event.parts.length === 1 ? '5NN ' : '';
  const reading = readExchange(report + caller.exchange, event, settings);
  if (reading.is === 'exchange')
    return { ...caller, exchange: reading.exchange };
  refuse(
    `"${caller.exchange}" of ${caller.call} is not a "${settings.exchange}" exchange.`,
  );
}

/** A scene's own callers pass through the filters as any call list does. */
function callersOf({ settings, callers }: Written): Scene['callers'] {
  const kept = callers?.filter(({ call }) => passesFilters(call, settings));
  if (callers?.length && !kept?.length) {
    refuse('"longestCall" and "noPortables" leave no calls to send.');
  }
  for (const { call, pitchHz } of kept ?? []) {
    if (pitchHz && heardHz(pitchHz, settings) < LOWEST_HZ) {
      refuse(`At this tone centre, ${call} would be below ${LOWEST_HZ} Hz.`);
    }
  }
  return kept?.map((caller) => withPlainExchange(caller, settings));
}

/** Reads a scene as it was written, and throws an error that says what is wrong. */
export function readScene(json: unknown): Scene {
  const { data: written, error } = writtenSchema.safeParse(json);
  if (error) refuse(z.prettifyError(error));
  const tape = tapeOf(written);
  const settings = tape
    ? tapeSettings(tape, written.settings)
    : written.settings;
  if (written.filter && !kindOf(settings).twoWay) {
    refuse(
      'Only a run on air has a filter. Give "mode": "onAir" in "settings".',
    );
  }
  if (runSettingsOf(settings).runLengthSec < settings.runLengthSec) {
    refuse(
      'Only a run on air can last that long. Give "mode": "onAir" in "settings".',
    );
  }
  const wholeTapeSec = tape && tape.recipe.runLengthSec + AFTER_TAPE_MS / 1000;
  return {
    seconds:
      written.seconds ??
      wholeTapeSec ??
      refuse('A scene that is not a tape needs "seconds".'),
    algoVersion: tape?.algoVersion,
    listId: tape?.listId,
    seed: tape?.seed ?? written.seed,
    settings,
    callers: callersOf(written),
    filter: written.filter,
    entries: written.entries,
  };
}
