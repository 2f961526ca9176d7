import type { GroupIndex } from '@/core/bests/group';
import type { Digest } from '@/core/progress/digest';
import type { CourseName } from '@/core/settings';
import { speedOf } from '@/core/speed';

import { stepOf, stepsIn, type CourseStep, type StepId } from './courses';

/** For each step, the most calls or contacts in a run that could have passed it. */
export type BestCounts = Partial<Record<StepId, number>>;

/** Passes are never stored, so that they follow backups and deletions. */
export function bestCountsIn(
  groups: readonly GroupIndex<Digest>[],
): BestCounts {
  const counts: BestCounts = {};
  for (const { setup, runs } of groups) {
    const step = setup && stepOf(setup);
    if (!step || speedOf(setup) < step.wpm) continue;
    for (const { complete, good } of runs) {
      if (complete) counts[step.id] = Math.max(counts[step.id] ?? 0, good);
    }
  }
  return counts;
}

export const isPassed = (step: CourseStep, counts: BestCounts): boolean =>
  (counts[step.id] ?? 0) >= step.mark;

/**
 * A course's next step that is not passed. It looks on from the given step, or
 * else from the furthest pass, before it looks back. A finished course has none.
 */
export function stepAhead(
  course: CourseName,
  counts: BestCounts,
  from = stepsIn(course)
    .filter((step) => isPassed(step, counts))
    .pop(),
): CourseStep | undefined {
  const open = stepsIn(course).filter((step) => !isPassed(step, counts));
  const start = from?.course === course ? from.index : 0;
  return open.find(({ index }) => index >= start) ?? open[0];
}
