// Single trials of the copy speed and the Ladder against a model operator.
import { RANGES } from '@/constants/settings';
import { clamp, upTo } from '@/core/numbers';
import { settledWpm } from '@/core/pileup/ladder';
import {
  copySpeedFrom,
  RUNS_IN_FIGURE,
  type CopySpeed,
} from '@/core/progress/copySpeed';
import { evidenceIn, measuresSpeed, pooled } from '@/core/progress/evidence';
import { Dice } from '@/core/random';

import {
  runByModel,
  modelWithLimit,
  type ModelOperator,
} from './modelOperator';

/** Operators seldom practise exactly at their limit. */
const BASE_OFFSET_WPM = { min: -4, max: 4 };

function afterTenRuns(
  model: ModelOperator,
  setup: { callers: number; baseWpm: number },
  dice: Dice,
): CopySpeed {
  const runs = upTo(RUNS_IN_FIGURE).map(() =>
    runByModel(dice.seed(), setup, model),
  );
  return copySpeedFrom(pooled(runs.filter(measuresSpeed).flatMap(evidenceIn)));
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
  const baseWpm = clamp(limitsWpm[0]! + offset, RANGES.baseWpm);
  return limitsWpm.map((limitWpm) =>
    afterTenRuns(modelWithLimit(limitWpm, seed), { callers, baseWpm }, dice),
  );
}

/** Where a 300 s Ladder of one caller and one send settles. */
export function ladderTrial(
  limitWpm: number,
  baseWpm: number,
  seed: number,
): number {
  const { rungs, endedAtMs } = runByModel(
    seed,
    { mode: 'ladder', callers: 1, repeats: 1, runLengthSec: 300, baseWpm },
    modelWithLimit(limitWpm, seed),
  );
  return settledWpm(rungs, endedAtMs);
}
