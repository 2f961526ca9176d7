import { overviewOf, type Overview } from '@/core/progress/overview';
import type { RunNote } from '@/core/progress/note';
import type { History } from '@/services/storage/history';

import { weekStart } from './calendar';

/** The overview, or while an old history is being read, how far that has come. */
export type Progress =
  | { overview: Overview }
  | { overview?: undefined; runsRead: number; runCount: number };

/** Does one short step of work. Call it again until it gives an overview. */
export async function readProgress(history: History): Promise<Progress> {
  const { runsRead, runCount, indexes } = await history.step();
  return runsRead < runCount
    ? { runsRead, runCount }
    : { overview: overviewOf(indexes(), weekStart) };
}

/** The latest runs, newest first. It never waits for an old history to be read. */
export const latestNotes = async (history: History): Promise<RunNote[]> =>
  overviewOf((await history.step()).indexes(), weekStart).notes;
