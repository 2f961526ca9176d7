import { kindOf, versionOf } from '@/core/kinds';
import type { FullSetup } from '@/core/settings';

import { compareText, type GroupSummary } from './group';

export const BESTS_ORDERS = ['recent', 'score'] as const;
export type BestsOrder = (typeof BESTS_ORDERS)[number];

export type Listed = GroupSummary & { setup: FullSetup; lastPlayedAt: string };

/** A setup whose runs are all dated after the present counts as the oldest. */
const byRecency = (a: Listed, b: Listed, now: string): number =>
  Number(a.lastPlayedAt > now) - Number(b.lastPlayedAt > now) ||
  compareText(b.lastPlayedAt, a.lastPlayedAt);

/** Each kind has a unit of its own, so kinds are kept apart. */
const byScore = (a: Listed, b: Listed): number =>
  compareText(b.setup.mode, a.setup.mode) ||
  (b.best?.figure ?? -1) - (a.best?.figure ?? -1);

export const isListed = (summary: GroupSummary): summary is Listed =>
  summary.runCount > 0;

/** Whether runs were played under the newest rules of their kind. */
export const isComparable = ({
  algoVersion,
  setup,
}: Pick<Listed, 'algoVersion' | 'setup'>): boolean =>
  algoVersion === versionOf(setup);

/**
 * Sorts each old version apart, so that no score is ranked against another's. Each
 * played tape is a group too, and they stand apart so as not to bury the setups.
 */
export function arrangeBests(
  summaries: readonly GroupSummary[],
  view: { order: BestsOrder; callers: number | undefined },
  now: string,
): Record<'current' | 'notComparable' | 'tapes', Listed[]> {
  const within = (a: Listed, b: Listed): number =>
    (view.order === 'score' && byScore(a, b)) || byRecency(a, b, now);
  const shown = summaries
    .filter(isListed)
    .filter(({ setup }) => setup.callers === (view.callers ?? setup.callers))
    .sort(within);
  const setups = shown.filter(({ setup }) => !kindOf(setup).handedIn);
  return {
    current: setups.filter(isComparable),
    notComparable: setups
      .filter((each) => !isComparable(each))
      .sort((a, b) => b.algoVersion - a.algoVersion),
    tapes: shown.filter(({ setup }) => kindOf(setup).handedIn),
  };
}
