import * as z from 'zod';

import {
  IMPAIRMENTS,
  PUBLISH_MODES,
  RANGES,
  type Impairment,
  type Range,
} from '@/constants/settings';

const within = ({ min, max }: Range): z.ZodInt => z.int().min(min).max(max);

const eachImpairment = <T>(value: T): Record<Impairment, T> =>
  Object.fromEntries(IMPAIRMENTS.map((name) => [name, value])) as Record<
    Impairment,
    T
  >;

/** The settings that make runs comparable: the fields of the signature. */
export const setupSchema = z.object({
  callers: within(RANGES.callers),
  baseWpm: within(RANGES.baseWpm),
  runLengthSec: within(RANGES.runLengthSec).multipleOf(
    RANGES.runLengthSec.step,
  ),
  /** The total number of sends; null is unlimited. */
  repeats: within(RANGES.repeats).nullable(),
  ...eachImpairment(within(RANGES.level)),
});
export type Setup = z.infer<typeof setupSchema>;

export const settingsSchema = setupSchema.extend({
  pitchSpreadHz: within(RANGES.pitchSpreadHz),
  binaural: z.boolean(),
  publishMode: z.enum(PUBLISH_MODES),
  autoConfirmedAt: z.iso.datetime().nullable(),
  /** The account for which automatic publishing was confirmed. */
  autoConfirmedFor: z.string().nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

export type Levels = Record<Impairment, number>;
export const NO_IMPAIRMENTS: Levels = eachImpairment(RANGES.level.initial);

export const DEFAULT_SETTINGS: Settings = {
  callers: RANGES.callers.initial,
  baseWpm: RANGES.baseWpm.initial,
  runLengthSec: RANGES.runLengthSec.initial,
  repeats: RANGES.repeats.initial,
  ...NO_IMPAIRMENTS,
  pitchSpreadHz: RANGES.pitchSpreadHz.initial,
  binaural: true,
  publishMode: 'manual',
  autoConfirmedAt: null,
  autoConfirmedFor: null,
};

/** Keeps each valid field of what was stored, and defaults the others. */
export function salvageSettings(stored: Record<string, unknown>): Settings {
  const valid = Object.entries(settingsSchema.shape)
    .filter(([name, schema]) => schema.safeParse(stored[name]).success)
    .map(([name]) => [name, stored[name]] as const);
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(valid) };
}

export const setupOf = (settings: Setup): Setup => setupSchema.parse(settings);

export const impairmentSum = (levels: Levels): number =>
  IMPAIRMENTS.reduce((total, name) => total + levels[name], 0);
