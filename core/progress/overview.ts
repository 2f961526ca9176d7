import { copySpeedFrom, RUNS_IN_FIGURE, type CopySpeed } from './copySpeed';
import { pooled } from './evidence';
import type { RunNote } from './note';
import { fitted, type Week } from './week';
import { dueCalls, LATELY_RUNS } from './weakSpots';

/** Weak spots and their trends come from this many of the latest runs. */
export const NOTED_RUNS = 2 * LATELY_RUNS;

/** All that Home and Progress show. */
export interface Overview {
  speed: CopySpeed;
  /** How many runs that speed comes from. */
  speedRuns: number;
  /** Each week with a run, oldest first. */
  weeks: ReturnType<typeof fitted>[];
  /** The latest runs, newest first. */
  notes: RunNote[];
  /** How many missed calls are waiting to be drilled. */
  dueCount: number;
}

/** The notes are newest first, and include the latest that measure the speed. */
export function overviewOf(
  weeks: readonly Week[],
  allNotes: readonly RunNote[],
): Overview {
  const measuring = allNotes
    .filter(({ evidence }) => evidence)
    .slice(0, RUNS_IN_FIGURE);
  const notes = allNotes.slice(0, NOTED_RUNS);
  return {
    speed: copySpeedFrom(pooled(measuring.flatMap((it) => it.evidence ?? []))),
    speedRuns: measuring.length,
    weeks: weeks.map(fitted),
    notes,
    dueCount: dueCalls(notes).length,
  };
}
