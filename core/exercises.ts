import { signatureText } from './bests/signature';
import { listIdOf } from './calls/ownList';
import { runSettingsOf } from './kinds';
import type { PlannedSetup } from './kinds/kind';
import {
  DEFAULT_RUN_SETTINGS,
  listenerSettingsOf,
  fullSetupOf,
  type Changes,
  type FullSetup,
  type RunSettings,
  type Settings,
} from './settings';
import { speedOf } from './speed';

const ONE_CALLER = {
  callers: 1,
  baseWpm: 18,
  speedSpread: 0,
  strengthSpreadDb: 0,
  noPortables: true,
};

const ONE_PATIENT_CALLER = {
  ...ONE_CALLER,
  mode: 'onAir',
  manners: 0,
  runLengthSec: 300,
  farnsworthWpm: 10,
  longestCall: 5,
} as const;

const ON_AIR = {
  mode: 'onAir',
  runLengthSec: 300,
  repeats: 5,
  speedSpread: 5,
  qsb: 1,
  noise: 1,
} as const;

const GENTLY_ON_AIR = {
  ...ON_AIR,
  speedSpread: 2,
  strengthSpreadDb: 8,
  qsb: 0,
} as const;

const PARK = {
  ...ON_AIR,
  exchange: 'state',
  baseWpm: 18,
  runLengthSec: 900,
  speedSpread: 4,
  fist: 1,
} as const;

/**
 * The app's exercises, each as it differs from the standard run. Any two differ
 * in more than their speed, since an exercise keeps its name at every speed.
 */
export const EXERCISES = {
  firstLesson: { ...ONE_CALLER, farnsworthWpm: 10, repeats: 5, longestCall: 4 },
  oneAtATime: ONE_PATIENT_CALLER,
  fullSpeed: { ...ONE_CALLER, baseWpm: 15 },
  twoAtOnce: {
    callers: 2,
    baseWpm: 18,
    runLengthSec: 180,
    fist: 1,
    speedSpread: 3,
    strengthSpreadDb: 8,
    noPortables: true,
  },
  threeAtOnce: { runLengthSec: 180, speedSpread: 3, strengthSpreadDb: 8 },
  standard: {},
  fastPileup: {
    callers: 4,
    baseWpm: 28,
    runLengthSec: 300,
    repeats: 2,
    clicks: 1,
    qsb: 1,
    noise: 1,
  },
  dxpedition: {
    callers: 8,
    baseWpm: 32,
    runLengthSec: 300,
    repeats: 4,
    fist: 1,
    chirp: 1,
    qsb: 2,
    noise: 2,
  },

  patientHunter: {
    ...ONE_PATIENT_CALLER,
    exchange: 'state',
    runLengthSec: 360,
  },
  smallTalk: {
    ...GENTLY_ON_AIR,
    exchange: 'state',
    callers: 1,
    baseWpm: 14,
    runLengthSec: 480,
  },
  twoHunters: {
    ...GENTLY_ON_AIR,
    exchange: 'state',
    callers: 2,
    baseWpm: 16,
    runLengthSec: 480,
  },
  park: PARK,
  busyPark: { ...PARK, callers: 5, manners: 2, baseWpm: 20, qsb: 2 },

  slowContest: {
    ...GENTLY_ON_AIR,
    exchange: 'nameState',
    callers: 1,
    baseWpm: 18,
    farnsworthWpm: 12,
  },
  fieldDay: { ...ON_AIR, exchange: 'classSection', callers: 2, speedSpread: 3 },
  serialContest: { ...ON_AIR, exchange: 'serial', baseWpm: 24 },
  clubSprint: { ...ON_AIR, exchange: 'name', callers: 2, baseWpm: 26 },
  zoneContest: {
    ...ON_AIR,
    exchange: 'zone',
    manners: 2,
    callers: 5,
    baseWpm: 30,
  },
  dxPileup: { ...ON_AIR, manners: 2, callers: 5, baseWpm: 32 },

  ladder: { mode: 'ladder', callers: 1, repeats: 1, runLengthSec: 180 },
} satisfies Record<string, Changes>;

export type ExerciseId = keyof typeof EXERCISES;

/** One of the app's has an id, one that the operator saved has a name, and Custom has neither. */
export interface Exercise {
  id?: ExerciseId;
  name?: string;
  changes: Changes;
  /** The speed at which it is played, if that is not its own. */
  atWpm?: number;
}

export const builtIn = (id: ExerciseId): Exercise => ({
  id,
  changes: EXERCISES[id],
});

export const BUILT_IN = (Object.keys(EXERCISES) as ExerciseId[]).map(builtIn);

/** The settings with an exercise's setup. The listener's settings stay, and so does an own call list. */
export const withExercise = (
  settings: RunSettings,
  { changes }: Exercise,
): RunSettings => ({
  ...DEFAULT_RUN_SETTINGS,
  ...(listIdOf(settings.callSource) !== null && {
    callSource: settings.callSource,
  }),
  ...changes,
  ...listenerSettingsOf(settings),
});

export const setupOfExercise = (exercise: Exercise): RunSettings =>
  withExercise(DEFAULT_RUN_SETTINGS, exercise);

/** Setups that differ only in their speeds have the same text. */
const textAtAnySpeed = (setup: FullSetup): string =>
  signatureText({
    ...setup,
    baseWpm: 0,
    farnsworthWpm: setup.farnsworthWpm && 0,
  });

const BUILT_IN_BY_TEXT = new Map(
  BUILT_IN.map((each) => [textAtAnySpeed(setupOfExercise(each)), each]),
);

/** The app's exercise that has this setup at some speed, on the bundled calls or an own list. */
export const builtInOf = (setup: FullSetup): Exercise | undefined =>
  BUILT_IN_BY_TEXT.get(
    textAtAnySpeed(
      listIdOf(setup.callSource) ? { ...setup, callSource: 'bundled' } : setup,
    ),
  );

/**
 * The exercise whose runs have this setup, if any. No pitch spread sets runs
 * apart. One that has this speed comes first, and then the app's before a saved one.
 */
export function exerciseOf(
  setup: FullSetup,
  saved: Exercise[],
): Exercise | undefined {
  const settings = { ...DEFAULT_RUN_SETTINGS, ...setup };
  const text = textAtAnySpeed(setup);
  const alike = [
    builtInOf(setup) ?? [],
    saved.filter(
      (each) => textAtAnySpeed(withExercise(settings, each)) === text,
    ),
  ].flat();
  const atWpm = speedOf(setup);
  return (
    alike.find((each) => speedOf(setupOfExercise(each)) === atWpm) ??
    (alike[0] && { ...alike[0], atWpm })
  );
}

/** How a run with these settings differs from the standard one, whatever the listener's settings. */
function changesIn(settings: RunSettings): Changes {
  const played = runSettingsOf({
    ...settings,
    ...listenerSettingsOf(DEFAULT_RUN_SETTINGS),
  });
  return Object.fromEntries(
    Object.entries(played).filter(
      ([name, value]) =>
        value !== DEFAULT_RUN_SETTINGS[name as keyof RunSettings],
    ),
  );
}

/** The exercise whose choice would change nothing that these settings play. */
export function unchangedExercise(settings: Settings): Exercise | undefined {
  const inForce = JSON.stringify(changesIn(settings));
  return [builtInOf(runSettingsOf(settings)) ?? [], settings.savedExercises]
    .flat()
    .find(
      (each) =>
        JSON.stringify(changesIn(withExercise(settings, each))) === inForce,
    );
}

/** The exercise that these settings play, at whatever speed and pitch spread. */
export const chosenExercise = (settings: Settings): Exercise =>
  unchangedExercise(settings) ??
  exerciseOf(runSettingsOf(settings), settings.savedExercises) ?? {
    changes: changesIn(settings),
  };

export const isCustom = ({ id, name }: Exercise): boolean =>
  id === undefined && name === undefined;

/** The latest setup that was no exercise: the one in force, or the last to be replaced. */
export function customChanges(settings: Settings): Changes | null {
  const chosen = chosenExercise(settings);
  return isCustom(chosen) ? chosen.changes : settings.replacedCustom;
}

/** The change of settings that puts a setup in force, and keeps a custom one that it replaces. */
export const switchingTo = (
  setup: PlannedSetup,
  settings: Settings,
): Partial<Settings> => ({
  ...fullSetupOf(setup),
  pitchSpreadHz: setup.pitchSpreadHz,
  replacedCustom: customChanges(settings),
});

/** The change of settings that saves the setup in force, over any that has this name. */
export function savingAs(name: string, settings: Settings): Partial<Settings> {
  const saved = { name, changes: changesIn(settings) };
  const others = settings.savedExercises;
  return {
    savedExercises: others.some((each) => each.name === name)
      ? others.map((each) => (each.name === name ? saved : each))
      : [...others, saved],
    ...(isCustom(chosenExercise(settings)) && { replacedCustom: null }),
  };
}
