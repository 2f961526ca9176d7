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

const FOR_A_LEARNER = {
  callers: 1,
  baseWpm: 18,
  speedSpread: 0,
  strengthSpreadDb: 0,
  farnsworthWpm: 10,
  noPortables: true,
};

const ON_AIR = {
  mode: 'onAir',
  runLengthSec: 300,
  repeats: 5,
  speedSpread: 5,
  qsb: 1,
  noise: 1,
} as const;

/** The exercises by purpose, easiest first, each as it differs from the standard run. */
export const EXERCISES = {
  learn: {
    firstLesson: { ...FOR_A_LEARNER, repeats: 5, longestCall: 4 },
    oneAtATime: {
      ...FOR_A_LEARNER,
      mode: 'onAir',
      manners: 0,
      runLengthSec: 300,
      longestCall: 5,
    },
    clubNight: {
      callers: 2,
      baseWpm: 18,
      runLengthSec: 180,
      fist: 1,
      speedSpread: 3,
      strengthSpreadDb: 8,
      noPortables: true,
    },
  },
  copy: {
    standard: {},
    ladder: { mode: 'ladder' },
    contest: {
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
  },
  work: {
    park: {
      ...ON_AIR,
      exchange: 'state',
      baseWpm: 18,
      speedSpread: 4,
      fist: 1,
    },
    clubSprint: { ...ON_AIR, exchange: 'name', callers: 2, baseWpm: 26 },
    serialContest: { ...ON_AIR, exchange: 'serial', baseWpm: 28 },
    zoneContest: {
      ...ON_AIR,
      exchange: 'zone',
      manners: 2,
      callers: 5,
      baseWpm: 30,
    },
    dxPileup: { ...ON_AIR, manners: 2, callers: 5, baseWpm: 28 },
  },
} satisfies Record<string, Record<string, Changes>>;

export type ExerciseGroup = keyof typeof EXERCISES;
export type ExerciseId = {
  [Group in ExerciseGroup]: keyof (typeof EXERCISES)[Group];
}[ExerciseGroup];

/** One of the app's has an id, one that the operator saved has a name, and Custom has neither. */
export interface Exercise {
  id?: ExerciseId;
  name?: string;
  changes: Changes;
}

export const exercisesIn = (group: ExerciseGroup): Exercise[] =>
  Object.entries(EXERCISES[group]).map(([id, changes]) => ({
    id: id as ExerciseId,
    changes,
  }));

export const EXERCISE_GROUPS = Object.keys(EXERCISES) as ExerciseGroup[];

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

/** The settings with an exercise's setup. The listener's settings stay, and so does an own call list. */
const withExercise = (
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

const withBuiltIn = (saved: Exercise[]): Exercise[] => [
  ...saved,
  ...EXERCISE_GROUPS.flatMap(exercisesIn),
];

/** The exercise whose choice would change nothing that these settings play. */
export function chosenExercise(settings: Settings): Exercise {
  const changes = changesIn(settings);
  const inForce = JSON.stringify(changes);
  return (
    withBuiltIn(settings.savedExercises).find(
      (exercise) =>
        JSON.stringify(changesIn(withExercise(settings, exercise))) === inForce,
    ) ?? { changes }
  );
}

/** The exercise whose runs have this setup, if any. No pitch spread sets runs apart. */
export function exerciseOf(
  setup: FullSetup,
  saved: Exercise[],
): Exercise | undefined {
  const names = Object.keys(fullSetupOf(setup)) as (keyof FullSetup)[];
  const settings = { ...DEFAULT_RUN_SETTINGS, ...setup };
  return withBuiltIn(saved).find((exercise) => {
    const played = withExercise(settings, exercise);
    return names.every((name) => played[name] === setup[name]);
  });
}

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

export const choosing = (
  exercise: Exercise,
  settings: Settings,
): Partial<Settings> => switchingTo(withExercise(settings, exercise), settings);

/** The change of settings that gives the custom setup in force a name. */
export const savingAs = (
  name: string,
  settings: Settings,
): Partial<Settings> => ({
  savedExercises: [
    ...settings.savedExercises,
    { name, changes: changesIn(settings) },
  ],
  replacedCustom: null,
});

/** A backup's settings, with those saved exercises of this device that it has no name for. */
export function keepingSaved(
  imported: Partial<Settings>,
  own: Settings,
): Partial<Settings> {
  const { savedExercises = [] } = imported;
  const others = own.savedExercises.filter(({ name }) =>
    savedExercises.every((each) => each.name !== name),
  );
  return { ...imported, savedExercises: [...savedExercises, ...others] };
}
