import * as z from 'zod';

import {
  IMPAIRMENTS,
  MODE_NAMES,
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

/** The ten settings that are always in the signature. */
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

/** Each of these is in the signature only when it differs from its default. */
const optionsSchema = z.object({
  mode: z.enum(MODE_NAMES),
  /** How many WPM a caller may be on either side of the base speed. */
  speedSpread: within(RANGES.speedSpread),
  /** How far below full strength a caller may be. */
  strengthSpreadDb: within(RANGES.strengthSpreadDb),
  /** The overall speed to which letter gaps are stretched, if they are. */
  farnsworthWpm: within(RANGES.farnsworthWpm).nullable(),
  /** An own list is named by `list:` and its id. */
  callSource: z.union([
    z.enum(['bundled', 'weakSpots']),
    z.templateLiteral(['list:', z.string().regex(/^[0-9a-f]+$/)]),
  ]),
  longestCall: within(RANGES.longestCall).nullable(),
  noPortables: z.boolean(),
  /** The code of the tape that is played. Only a run has one. */
  tape: z.string().nullable(),
});
export type PracticeOptions = z.infer<typeof optionsSchema>;

/** These are stored with a run, but are never in its signature. */
const listeningSchema = z.object({
  pitchSpreadHz: within(RANGES.pitchSpreadHz),
  binaural: z.boolean(),
  toneCentreHz: within(RANGES.toneCentreHz),
  resultTones: z.boolean(),
  keepEarphonesAwake: z.boolean(),
});
export type Listening = z.infer<typeof listeningSchema>;

/** The listener's own choices, which no preset, link or stored setup changes. */
export type Ears = Omit<Listening, 'pitchSpreadHz'>;

/** What the operator has agreed to publish. It is never stored with a run. */
const consentSchema = z.object({
  publishMode: z.enum(PUBLISH_MODES),
  autoConfirmedAt: z.iso.datetime().nullable(),
  /** The account for which automatic publishing was confirmed. */
  autoConfirmedFor: z.string().nullable(),
});
export type Consent = z.infer<typeof consentSchema>;

/** All that decides which runs compare: the fields of the signature. */
export type FullSetup = Setup & PracticeOptions;

/** All that a run is played with. */
export const runSettingsSchema = setupSchema
  .extend(optionsSchema.shape)
  .extend(listeningSchema.shape);
export type RunSettings = z.infer<typeof runSettingsSchema>;

export const settingsSchema = runSettingsSchema.extend(consentSchema.shape);
export type Settings = z.infer<typeof settingsSchema>;

export type Levels = Record<Impairment, number>;
export const NO_IMPAIRMENTS: Levels = eachImpairment(RANGES.level.initial);

export const DEFAULT_SETUP: Setup = {
  callers: RANGES.callers.initial,
  baseWpm: RANGES.baseWpm.initial,
  runLengthSec: RANGES.runLengthSec.initial,
  repeats: RANGES.repeats.initial,
  ...NO_IMPAIRMENTS,
};

/** The signature lists them in this order, and relies on these defaults. */
export const DEFAULT_OPTIONS: PracticeOptions = {
  mode: 'pileup',
  speedSpread: RANGES.speedSpread.initial,
  strengthSpreadDb: RANGES.strengthSpreadDb.initial,
  farnsworthWpm: null,
  callSource: 'bundled',
  longestCall: null,
  noPortables: false,
  tape: null,
};

const DEFAULT_EARS: Ears = {
  binaural: true,
  toneCentreHz: RANGES.toneCentreHz.initial,
  resultTones: false,
  keepEarphonesAwake: false,
};

const DEFAULT_CONSENT: Consent = {
  publishMode: 'manual',
  autoConfirmedAt: null,
  autoConfirmedFor: null,
};

export const DEFAULT_RUN_SETTINGS: RunSettings = {
  ...DEFAULT_SETUP,
  ...DEFAULT_OPTIONS,
  pitchSpreadHz: RANGES.pitchSpreadHz.initial,
  ...DEFAULT_EARS,
};

export const DEFAULT_SETTINGS: Settings = {
  ...DEFAULT_RUN_SETTINGS,
  ...DEFAULT_CONSENT,
};

const namesIn = <Part extends object>(part: Part): (keyof Part)[] =>
  Object.keys(part) as (keyof Part)[];

/** Makes a function that copies one part out of larger settings. */
const partLike =
  <Part extends object>(defaults: Part) =>
  (whole: Part): Part =>
    Object.fromEntries(
      namesIn(defaults).map((name) => [name, whole[name]]),
    ) as Part;

export const setupOf = partLike(DEFAULT_SETUP);
export const fullSetupOf = partLike<FullSetup>({
  ...DEFAULT_SETUP,
  ...DEFAULT_OPTIONS,
});
export const earsOf = partLike(DEFAULT_EARS);
export const consentOf = partLike(DEFAULT_CONSENT);

/**
 * What a run started from these settings is played with. A Ladder sets each
 * caller's speed itself, and could never go down if callers never gave up.
 */
export function runSettingsOf(settings: RunSettings): RunSettings {
  const chosen = partLike(DEFAULT_RUN_SETTINGS)(settings);
  if (chosen.mode !== 'ladder') return chosen;
  return {
    ...chosen,
    speedSpread: DEFAULT_OPTIONS.speedSpread,
    repeats: chosen.repeats ?? RANGES.repeats.max,
  };
}

/** The options that differ from their defaults. One left out does not. */
export const changedOptions = (
  options: Partial<PracticeOptions>,
): (keyof PracticeOptions)[] =>
  namesIn(DEFAULT_OPTIONS).filter(
    (name) =>
      options[name] !== undefined && options[name] !== DEFAULT_OPTIONS[name],
  );

/** A standard run has every practice option at its default. */
export const isStandard = (options: PracticeOptions): boolean =>
  changedOptions(options).length === 0;

export const isDrill = ({ callSource }: PracticeOptions): boolean =>
  callSource === 'weakSpots';

export const impairmentSum = (levels: Levels): number =>
  IMPAIRMENTS.reduce((total, name) => total + levels[name], 0);
