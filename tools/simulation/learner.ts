// Model operators on the steps of the courses.
import type { GroupIndex } from '@/core/bests/group';
import { stepOf, stepsIn } from '@/core/courses/courses';
import { nextStep } from '@/core/courses/nextStep';
import { bestCountsIn, stepAhead } from '@/core/courses/passes';
import { kindOf } from '@/core/kinds';
import {
  digestOf,
  type Digest,
  type RecentDigest,
} from '@/core/progress/digest';
import { Dice } from '@/core/random';
import type { Run } from '@/core/run';
import type { CourseName, RunSettings } from '@/core/settings';

import {
  modelWithLimit,
  runByModel,
  type ModelOperator,
} from './modelOperator';
import { runOnAirByModel } from './onAirOperator';

/** A run of any kind by the model that suits it. */
export const modelRun = (
  seed: number,
  setup: RunSettings,
  model: ModelOperator,
): Run =>
  (kindOf(setup).twoWay ? runOnAirByModel : runByModel)(seed, setup, model);

const RUNS_FOR_A_WPM = 5;
/** It starts this far below its course's first step. */
const START_BELOW_WPM = 2;
const MOST_RUNS = 400;
const RECENT_RUNS = 40;

export interface Journey {
  finished: boolean;
  /** Drills are among the runs, and never reach a mark. */
  runs: number;
  marksReached: number;
}

/** A learner who gains 1 WPM every five runs, and only ever takes the next step. */
export function journeyThrough(course: CourseName, seed: number): Journey {
  const dice = new Dice(seed, 'trial');
  const first = stepsIn(course)[0]!;
  const groups: GroupIndex<Digest>[] = [];
  let recent: RecentDigest[] = [];
  let onHome = first.setup;
  let marksReached = 0;

  for (let runs = 0; ; runs++) {
    const counts = bestCountsIn(groups);
    const finished = !stepAhead(course, counts);
    if (finished || runs === MOST_RUNS) return { finished, runs, marksReached };

    const { move, plan } = nextStep(onHome, { course, counts, recent });
    const setup = { ...onHome, ...plan.setup };
    if (move !== 'drill') onHome = setup;
    const limitWpm =
      first.wpm - START_BELOW_WPM + Math.floor(runs / RUNS_FOR_A_WPM);
    const run = modelRun(dice.seed(), setup, modelWithLimit(limitWpm, seed));

    const digest = digestOf(run);
    const { algoVersion, setupSignature } = run;
    const group = { algoVersion, setupSignature, setup };
    groups.push({ ...group, damaged: 0, newer: 0, runs: [digest] });
    recent = [{ ...digest, ...group }, ...recent].slice(0, RECENT_RUNS);
    if (digest.good >= (stepOf(setup)?.mark ?? Infinity)) marksReached++;
  }
}
