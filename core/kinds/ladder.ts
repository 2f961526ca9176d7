import { CopyGame } from '@/core/pileup/copyGame';
import { SPECIFIED } from '@/core/pileup/copyRules';
import type { Game, Scenario } from '@/core/pileup/game';
import {
  hasTurned,
  Ladder,
  settledWpm,
  shrinkingSteps,
  type StepRule,
} from '@/core/pileup/ladder';
import { copyRate, fastestCopiedWpm } from '@/core/review/figures';
import type { Run } from '@/core/run';

import type { Kind } from './kind';
import { pileup } from './pileup';

export const MOST_LADDER_CALLERS = 3;

/** With fewer copies than this, the rung says nothing of the operator. */
const FEWEST_COPIES = 3;

/** Version 2 gave a result without a turn, and its runs keep theirs. */
const hasSettled = ({ results, rungs, algoVersion, endedAtMs }: Run): boolean =>
  endedAtMs > 0 &&
  copyRate(results).copied >= FEWEST_COPIES &&
  (hasTurned(rungs) || algoVersion === 2);

/** What a complete Ladder that only rose, or only fell, shows of the limit. */
export function ladderBound({
  complete,
  rungs,
  results,
}: Run): { kind: 'above' | 'below'; wpm: number } | null {
  if (!complete || rungs.length < 2 || hasTurned(rungs)) return null;
  const fastest = fastestCopiedWpm(results);
  // The last rung was only reached. The one before it was missed.
  return fastest === null
    ? { kind: 'below', wpm: rungs[rungs.length - 2]!.wpm }
    : { kind: 'above', wpm: fastest };
}

const withSteps =
  (stepWpm: StepRule) =>
  (scenario: Scenario): Game =>
    new CopyGame(scenario, {
      ...SPECIFIED,
      ladder: Ladder.startingAt(scenario.settings.baseWpm, stepWpm),
    });

/** A pileup whose speed rises with each copy and falls with each miss. */
export const ladder: Kind = {
  ...pileup,
  names: ['ladder', ...pileup.names],
  rules: { 2: withSteps(() => 1), 3: withSteps(shrinkingSteps) },
  unusedOptions: [...pileup.unusedOptions, 'speedSpread', 'farnsworthWpm'],
  // More repeats raise the settled speed, and more callers lower it. With as
  // many of one as of the other, it stays at the operator's limit.
  fit(setup) {
    const callers = Math.min(setup.callers, MOST_LADDER_CALLERS);
    return { ...setup, callers, repeats: callers };
  },
  figure: (run) =>
    hasSettled(run) ? Math.round(settledWpm(run.rungs, run.endedAtMs)) : null,
  excludes: (_, purpose) => (purpose === 'publishing' ? 'ladder' : null),
};
