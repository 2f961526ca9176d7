import { signatureText } from '@/core/bests/signature';
import { builtIn, withExercise } from '@/core/exercises';
import { isDrill } from '@/core/kinds/drill';
import type { Plan } from '@/core/kinds/kind';
import type { RecentDigest } from '@/core/progress/digest';
import { dueDrill } from '@/core/progress/weakSpots';
import type { CourseName, RunSettings } from '@/core/settings';
import { speedOf, speedsMovedBy } from '@/core/speed';

import { stepOf, STEPS, stepsIn, type CourseStep } from './courses';
import { isPassed, stepAhead, type BestCounts } from './passes';

export interface NextStep {
  move: 'onward' | 'faster' | 'again' | 'drill' | 'slower' | 'easier';
  plan: Plan;
}

/** What an operator has done, as far as the next step depends on it. */
export interface CourseRecord {
  course: CourseName | null;
  counts: BestCounts;
  /** The latest runs, newest first. */
  recent: readonly RecentDigest[];
}

const FIRST_LESSON = STEPS[0]!;
const CHANGE_WPM = 2;
/** A run with less than this many times the mark earns only 1 WPM more. */
const CLEAR_PASS = 1.5;
/** Below this share of a step's speed, its length leaves too little time for its mark. */
const SLOWEST_SHARE = 0.7;
const MISSES_IN_A_ROW = 3;
/** A run that was stopped sooner says nothing of how hard it was. */
const TELLING_SEC = 30;

/** The latest runs for as long as they are of this setup. Drills between them are skipped. */
function triesAt(
  setup: RunSettings,
  recent: readonly RecentDigest[],
): RecentDigest[] {
  const text = signatureText(setup);
  const runs = recent.filter((run) => !isDrill(run.setup));
  const end = runs.findIndex((run) => signatureText(run.setup) !== text);
  return end < 0 ? runs : runs.slice(0, end);
}

/** Whether a run had under a third of the mark, for the time that it lasted. */
const fellFarShort = (
  run: RecentDigest,
  { mark, setup }: CourseStep,
): boolean =>
  (run.complete || run.seconds >= TELLING_SEC) &&
  3 * run.good < (mark * run.seconds) / setup.runLengthSec;

const keepsMissing = (tries: RecentDigest[], { mark }: CourseStep): boolean =>
  tries.length >= MISSES_IN_A_ROW &&
  tries
    .slice(0, MISSES_IN_A_ROW)
    .every(({ complete, good }) => complete && good < mark);

const planOf = (step: CourseStep, setup: RunSettings): Plan => ({
  setup: withExercise(setup, builtIn(step.id)),
});

function atAnotherSpeed(
  setup: RunSettings,
  changeWpm: number,
): NextStep | undefined {
  const speeds = speedsMovedBy(setup, changeWpm);
  if (speeds.baseWpm === setup.baseWpm) return undefined;
  const move = changeWpm > 0 ? 'faster' : 'slower';
  return { move, plan: { setup: { ...setup, ...speeds } } };
}

function afterTheMark(
  step: CourseStep,
  setup: RunSettings,
  good: number,
  { course, counts }: CourseRecord,
): NextStep | undefined {
  const moreWpm = good < CLEAR_PASS * step.mark ? 1 : CHANGE_WPM;
  const belowWpm = step.wpm - speedOf(setup);
  if (belowWpm > 0) return atAnotherSpeed(setup, Math.min(moreWpm, belowWpm));
  // The run may not have been stored yet.
  const passed = { ...counts, [step.id]: good };
  const ahead = stepAhead(course ?? step.course, passed, step);
  return ahead
    ? { move: 'onward', plan: planOf(ahead, setup) }
    : atAnotherSpeed(setup, moreWpm);
}

/** A step that was skipped comes before a lower speed, and one that was passed after it. */
function somethingEasier(
  step: CourseStep,
  setup: RunSettings,
  counts: BestCounts,
): NextStep | undefined {
  const slower = atAnotherSpeed(setup, -CHANGE_WPM);
  if (step === FIRST_LESSON) return slower;
  const before = stepsIn(step.course)[step.index - 1];
  const leavesTime = speedOf(setup) - CHANGE_WPM >= SLOWEST_SHARE * step.wpm;
  if (slower && leavesTime && (!before || isPassed(before, counts)))
    return slower;
  return { move: 'easier', plan: planOf(before ?? FIRST_LESSON, setup) };
}

function afterTries(
  setup: RunSettings,
  record: CourseRecord,
): NextStep | undefined {
  const tries = triesAt(setup, record.recent);
  const [last] = tries;
  if (!last) return undefined;
  const step = stepOf(setup);
  if (step !== FIRST_LESSON && record.recent.every(({ good }) => good === 0))
    return { move: 'easier', plan: planOf(FIRST_LESSON, setup) };
  if (!step) return undefined;
  if (last.complete && last.good >= step.mark)
    return afterTheMark(step, setup, last.good, record);
  // A drill was the answer to those tries, so the same step follows it.
  if (isDrill(record.recent[0]!.setup)) return undefined;
  if (fellFarShort(last, step) || keepsMissing(tries, step))
    return somethingEasier(step, setup, record.counts);
  return undefined;
}

/** The one thing to do next, for an operator who has this setup in hand. */
export function nextStep(setup: RunSettings, record: CourseRecord): NextStep {
  const change = afterTries(setup, record);
  if (change) return change;
  const drill = dueDrill(record.recent, setup);
  return drill
    ? { move: 'drill', plan: drill }
    : { move: 'again', plan: { setup } };
}
