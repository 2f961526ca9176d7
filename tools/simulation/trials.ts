// Single trials of the copy speed and the Ladder against a model operator.
import { SETTINGS } from '@/constants/settings';
import { builtIn, setupOfExercise } from '@/core/exercises';
import { figureOf } from '@/core/kinds';
import { clamp, upTo } from '@/core/numbers';
import {
  copySpeedFrom,
  RUNS_IN_FIGURE,
  type CopySpeed,
} from '@/core/progress/copySpeed';
import { evidenceIn, measuresSpeed, pooled } from '@/core/progress/evidence';
import { Dice } from '@/core/random';
import type { Run } from '@/core/run';
import type { RunSettings } from '@/core/settings';
import { dailyTape } from '@/core/tape/daily';
import { tapeSetup, type DailySpeed } from '@/core/tape/tape';

import {
  runByModel,
  modelWithLimit,
  type ModelOperator,
} from './modelOperator';

/** Operators seldom practise exactly at their limit. */
const BASE_OFFSET_WPM = { min: -4, max: 4 };

const speedIn = (runs: Run[]): CopySpeed =>
  copySpeedFrom(pooled(runs.filter(measuresSpeed).flatMap(evidenceIn)));

function afterTenRuns(
  model: ModelOperator,
  setup: { callers: number; baseWpm: number },
  dice: Dice,
): CopySpeed {
  const runs = upTo(RUNS_IN_FIGURE).map(() =>
    runByModel(dice.seed(), setup, model),
  );
  return speedIn(runs);
}

/**
 * The copy speeds shown to one operator, after ten runs at each of these
 * limits in turn. The setup stays the same throughout.
 */
export function copySpeedTrial(
  limitsWpm: readonly number[],
  callers: number,
  seed: number,
): CopySpeed[] {
  const dice = new Dice(seed, 'trial');
  const offset = dice.integer(BASE_OFFSET_WPM);
  const baseWpm = clamp(limitsWpm[0]! + offset, SETTINGS.baseWpm);
  return limitsWpm.map((limitWpm) =>
    afterTenRuns(modelWithLimit(limitWpm, seed), { callers, baseWpm }, dice),
  );
}

/** How far from a model's limit the Ladder settles, as shipped but for the changes. With no result it is endlessly far. */
export function ladderError(
  limitWpm: number,
  seed: number,
  changes: Partial<RunSettings> = {},
): number {
  const setup = { ...setupOfExercise(builtIn('ladder')), ...changes };
  const run = runByModel(seed, setup, modelWithLimit(limitWpm, seed));
  return Math.abs((figureOf(run) ?? Infinity) - limitWpm);
}

/** The same tape's copies, each entered so much later but before the end. */
const enteredLate = (run: Run, lateMs: number): Run => ({
  ...run,
  results: run.results.map((caller) => ({
    ...caller,
    copiedAtMs:
      caller.copiedAtMs &&
      Math.min(caller.copiedAtMs + lateMs, run.endedAtMs - 1),
  })),
});

/** How far the copy speed of ten daily tapes moves when their copies are entered late. */
export function lateTypingTrial(
  limitWpm: number,
  speed: DailySpeed,
  lateMs: number,
  seed: number,
): number {
  const dice = new Dice(seed, 'trial');
  const setup = tapeSetup(dailyTape('2027-01-01', speed));
  const model = modelWithLimit(limitWpm, seed);
  const runs = upTo(RUNS_IN_FIGURE).map(() =>
    runByModel(dice.seed(), setup, model),
  );
  const [atOnce, late] = [0, lateMs].map((ms) => {
    const shown = speedIn(runs.map((run) => enteredLate(run, ms)));
    return 'wpm' in shown ? shown.wpm : NaN;
  });
  return late! - atOnce!;
}
