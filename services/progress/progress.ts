import type { RecentDigest } from '@/core/progress/digest';
import { overviewOf, type Overview } from '@/core/progress/overview';
import type { Step } from '@/services/storage/catalogue';
import type { History } from '@/services/storage/history';

import { weekStart } from './calendar';

/** The overview, or while an old history is being read, how far that has come. */
export type Progress =
  | { overview: Overview }
  | { overview?: undefined; runsRead: number; runCount: number };

/** The operator is the account that is signed in, or null for a guest. */
const overviewAt = (step: Step, operator: string | null): Overview =>
  overviewOf(step.indexes(), new Date().toISOString(), weekStart, operator);

/** Does one short step of work. Call it again until it gives an overview. */
export async function readProgress(
  history: History,
  operator: string | null = null,
): Promise<Progress> {
  const step = await history.step();
  const { runsRead, runCount } = step;
  return runsRead < runCount
    ? { runsRead, runCount }
    : { overview: overviewAt(step, operator) };
}

/** The latest runs, newest first. It never waits for an old history to be read. */
export const recentDigests = async (
  history: History,
  operator: string | null = null,
): Promise<RecentDigest[]> => overviewAt(await history.step(), operator).recent;
