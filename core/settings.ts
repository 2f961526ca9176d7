import * as z from 'zod';

import {
  LISTENER_SETTINGS,
  IMPAIRMENTS,
  LONG_RUNS_SEC,
  OPTIONS,
  PUBLISH_MODES,
  SETTINGS,
  SETUP,
  type Impairment,
} from '@/constants/settings';
import type { Range, Setting, ValuesOf } from '@/constants/settingTypes';

export type Setup = ValuesOf<typeof SETUP>;
export type PracticeOptions = ValuesOf<typeof OPTIONS>;
export type ListenerSettings = ValuesOf<typeof LISTENER_SETTINGS>;
export type RunSettings = ValuesOf<typeof SETTINGS>;
/** All that decides which runs compare: the fields of the signature. */
export type FullSetup = Setup & PracticeOptions;
/** These are stored with a run, but are never in its signature. */
export type Listening = Omit<RunSettings, keyof FullSetup>;
export type Levels = Record<Impairment, number>;

type Table = Record<string, Setting>;
type SchemaOf<T extends Table> = z.ZodObject<{
  [Name in keyof T & string]: z.ZodType<ValuesOf<T>[Name], ValuesOf<T>[Name]>;
}>;

const mapped = (
  table: Table,
  valueOf: (setting: Setting, name: string) => unknown,
): object =>
  Object.fromEntries(
    Object.entries(table).map(([name, it]) => [name, valueOf(it, name)]),
  );

/** Validates a table's settings, with the given check for those that are ranges. */
export function schemaOf<T extends Table>(
  table: T,
  numberIn: (range: Range, name: string) => z.ZodType,
): SchemaOf<T> {
  function valueIn(setting: Setting, name: string): z.ZodType {
    switch (setting.type) {
      case 'range':
        return numberIn(setting, name);
      case 'toggle':
        return z.boolean();
      case 'choice':
        return z.literal(setting.choices);
      case 'text':
        return z.string().regex(setting.pattern);
    }
  }
  return z.object(
    mapped(table, (it, name) =>
      it.nullable ? valueIn(it, name).nullable() : valueIn(it, name),
    ),
  ) as SchemaOf<T>;
}

/** Only the run length's step is a rule. Any other is for its slider alone. */
const within = ({ min, max, step }: Range, name: string): z.ZodInt =>
  z
    .int()
    .min(min)
    .max(max)
    .multipleOf(name in SETUP ? step : 1);

export const setupSchema = schemaOf(SETUP, within);

/** What the operator has agreed to publish. It is never stored with a run. */
const consentSchema = z.object({
  publishMode: z.enum(PUBLISH_MODES),
  autoConfirmedAt: z.iso.datetime().nullable(),
  /** The account that confirmed automatic publishing last, and those before it. */
  autoConfirmedFor: z.string().nullable(),
  autoConfirmedEarlierFor: z.array(z.string()),
});
export type Consent = z.infer<typeof consentSchema>;

const runSettingsSchema = schemaOf(SETTINGS, within).extend({
  runLengthSec: setupSchema.shape.runLengthSec.or(z.literal(LONG_RUNS_SEC)),
});

/** A setup as it differs from the standard run's, so that a later option changes nothing. */
export type Changes = Partial<RunSettings>;
const changesSchema = runSettingsSchema.partial();

export const SAVED_EXERCISES = { most: 50, nameLength: 30 };

export const COURSE_NAMES = ['callsigns', 'parks', 'contests'] as const;
export type CourseName = (typeof COURSE_NAMES)[number];

const exerciseChoicesSchema = z.object({
  /** The course that the operator follows; null until they have been asked. */
  course: z.enum(COURSE_NAMES).nullable(),
  savedExercises: z.array(
    z.object({
      name: z.string().min(1).max(SAVED_EXERCISES.nameLength),
      changes: changesSchema,
    }),
  ),
  /** The last setup without a name that an exercise took the place of. */
  replacedCustom: changesSchema.nullable(),
});

export const settingsSchema = runSettingsSchema
  // It says whether the operator has given their station, or chosen not to.
  .extend({ stationAsked: z.boolean() })
  .extend(consentSchema.shape)
  .extend(exerciseChoicesSchema.shape);
export type Settings = RunSettings & { stationAsked: boolean } & Consent &
  z.infer<typeof exerciseChoicesSchema>;

const defaultsOf = <T extends Table>(table: T): ValuesOf<T> =>
  mapped(table, ({ initial }) => initial) as ValuesOf<T>;

export const DEFAULT_SETUP = defaultsOf(SETUP);
export const DEFAULT_OPTIONS = defaultsOf(OPTIONS);
export const DEFAULT_RUN_SETTINGS = defaultsOf(SETTINGS);
export const DEFAULT_SETTINGS: Settings = {
  ...DEFAULT_RUN_SETTINGS,
  stationAsked: false,
  publishMode: 'manual',
  autoConfirmedAt: null,
  autoConfirmedFor: null,
  autoConfirmedEarlierFor: [],
  course: null,
  savedExercises: [],
  replacedCustom: null,
};
export const NO_IMPAIRMENTS = Object.fromEntries(
  IMPAIRMENTS.map((name) => [name, 0]),
) as Levels;

/** Makes a function that copies one table's part out of larger settings. */
const partFor =
  <T extends Table>(table: T) =>
  (whole: ValuesOf<T>): ValuesOf<T> =>
    mapped(table, (_, name) => whole[name]) as ValuesOf<T>;

export const setupOf = partFor(SETUP);
export const fullSetupOf: (whole: FullSetup) => FullSetup = partFor({
  ...SETUP,
  ...OPTIONS,
});
export const listenerSettingsOf = partFor(LISTENER_SETTINGS);
export const consentOf = (whole: Consent): Consent =>
  consentSchema.parse(whole);

export const OPTION_NAMES = Object.keys(OPTIONS) as (keyof PracticeOptions)[];

/** The options that differ from their defaults. One left out does not. */
export const changedOptions = (
  options: Partial<PracticeOptions>,
): (keyof PracticeOptions)[] =>
  OPTION_NAMES.filter(
    (name) =>
      options[name] !== undefined && options[name] !== DEFAULT_OPTIONS[name],
  );

/** A standard run has every practice option at its default. */
export const isStandard = (options: PracticeOptions): boolean =>
  changedOptions(options).length === 0;

export const impairmentSum = (levels: Levels): number =>
  IMPAIRMENTS.reduce((total, name) => total + levels[name], 0);
