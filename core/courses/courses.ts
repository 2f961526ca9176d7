import {
  builtIn,
  builtInOf,
  setupOfExercise,
  switchingTo,
  withExercise,
  type Exercise,
  type ExerciseId,
} from '@/core/exercises';
import type { PlannedSetup } from '@/core/kinds/kind';
import {
  COURSE_NAMES,
  type CourseName,
  type FullSetup,
  type RunSettings,
  type Settings,
} from '@/core/settings';
import { speedOf } from '@/core/speed';

export type StepId = Exclude<ExerciseId, 'ladder'>;

/**
 * Each course's exercises, easiest first, with their marks: the calls to copy,
 * or on air the good contacts to make. `npm run bench -- courses` checks each
 * mark against model operators, so run it after any change to a step's rules.
 */
const MARKS: Record<CourseName, Partial<Record<StepId, number>>> = {
  callsigns: {
    firstLesson: 6,
    oneAtATime: 8,
    fullSpeed: 7,
    twoAtOnce: 12,
    threeAtOnce: 14,
    standard: 8,
    fastPileup: 25,
    dxpedition: 30,
  },
  parks: {
    patientHunter: 4,
    smallTalk: 5,
    twoHunters: 5,
    park: 10,
    busyPark: 10,
  },
  contests: {
    slowContest: 4,
    fieldDay: 6,
    serialContest: 7,
    clubSprint: 7,
    zoneContest: 9,
    dxPileup: 14,
  },
};

export interface CourseStep {
  id: StepId;
  course: CourseName;
  /** Its place in the course, from 0. */
  index: number;
  setup: RunSettings;
  /** The least speed at which reaching the mark passes it. */
  wpm: number;
  mark: number;
}

export const STEPS: CourseStep[] = COURSE_NAMES.flatMap((course) =>
  (Object.entries(MARKS[course]) as [StepId, number][]).map(
    ([id, mark], index) => {
      const setup = setupOfExercise(builtIn(id));
      return { id, course, index, setup, wpm: speedOf(setup), mark };
    },
  ),
);

export const stepsIn = (course: CourseName): CourseStep[] =>
  STEPS.filter((step) => step.course === course);

/** The step that a setup plays, at whatever speed. A drill plays none. */
export function stepOf(setup: FullSetup): CourseStep | undefined {
  const id = builtInOf(setup)?.id;
  return STEPS.find((step) => step.id === id);
}

/** The change of settings that puts a setup in force, and its course if it is a step. */
export const takingUp = (
  setup: PlannedSetup,
  settings: Settings,
): Partial<Settings> => ({
  ...switchingTo(setup, settings),
  course: stepOf(setup)?.course ?? settings.course,
});

export const choosing = (
  exercise: Exercise,
  settings: Settings,
): Partial<Settings> => takingUp(withExercise(settings, exercise), settings);
