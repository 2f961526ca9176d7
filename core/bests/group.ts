import { figureOf, isRanked } from '@/core/kinds';
import type { GroupRef, Run } from '@/core/run';
import type { FullSetup } from '@/core/settings';

/** What a list of runs needs. */
export interface RunSummary {
  id: string;
  startedAt: string;
  complete: boolean;
  /** The figure that its kind gives it, if any. An incomplete run has none. */
  figure: number | null;
  /** It can be a best, which a drill or a run with no copy cannot. */
  ranked: boolean;
  owner: string | null;
  heardBefore: boolean;
  /** How long it lasted, in whole seconds and exactly. */
  seconds: number;
  endedAtMs: number;
  binaural: boolean;
  pitchSpreadHz: number;
}
export type Scored = RunSummary & { figure: number };

/** Stored runs that cannot be opened, and are left as they are. */
export interface Unreadable {
  damaged: number;
  newer: number;
}

/** The runs of one signature and version, oldest first. */
export interface GroupIndex<Entry = RunSummary> extends GroupRef, Unreadable {
  /** Null when no run can be read. */
  setup: FullSetup | null;
  runs: Entry[];
}

/** An index in brief: the personal best, and what stands beside it. */
export interface GroupSummary extends Omit<GroupIndex, 'runs'> {
  best: Scored | null;
  runCount: number;
  lastPlayedAt: string | null;
}

export const summaryOf = (run: Run): RunSummary => ({
  id: run.id,
  startedAt: run.startedAt,
  complete: run.complete,
  figure: figureOf(run),
  ranked: isRanked(run),
  owner: run.owner,
  heardBefore: run.heardBefore,
  seconds: run.durationSec,
  endedAtMs: run.endedAtMs,
  binaural: run.setup.binaural,
  pitchSpreadHz: run.setup.pitchSpreadHz,
});

export const compareText = (a: string, b: string): number =>
  a < b ? -1 : Number(a > b);

type Dated = Pick<RunSummary, 'id' | 'startedAt'>;

export const oldestFirst = (a: Dated, b: Dated): number =>
  compareText(a.startedAt, b.startedAt) || compareText(a.id, b.id);

/**
 * A run dated after the present was played under a wrong clock. When that was
 * is unknown, so among runs that are given oldest first it moves to the front.
 */
export const misdatedFirst = <T extends Dated>(
  runs: readonly T[],
  now: string,
): T[] =>
  runs
    .filter(({ startedAt }) => startedAt > now)
    .concat(runs.filter(({ startedAt }) => startedAt <= now));

export const scoredRuns = (runs: readonly RunSummary[]): Scored[] =>
  runs.filter((run): run is Scored => run.figure !== null);

export const rankedRuns = (runs: readonly RunSummary[]): Scored[] =>
  runs.filter((run): run is Scored => run.ranked);

/** The highest of the ranked runs, given oldest first. The earlier wins a tie. */
export const bestOf = (runs: readonly RunSummary[]): Scored | null =>
  rankedRuns(runs).reduce<Scored | null>(
    (best, run) => (best && best.figure >= run.figure ? best : run),
    null,
  );

export const withoutRun = (
  runs: readonly RunSummary[],
  id: string,
): RunSummary[] => runs.filter((run) => run.id !== id);

/** A run takes the place of its checkpoint. If it has none, it is the latest. */
export const withRun = (runs: readonly RunSummary[], run: Run): RunSummary[] =>
  runs.some(({ id }) => id === run.id)
    ? runs.map((each) => (each.id === run.id ? summaryOf(run) : each))
    : [...runs, summaryOf(run)];

export const summariseGroup = ({
  runs,
  ...group
}: GroupIndex): GroupSummary => ({
  ...group,
  best: bestOf(runs),
  runCount: runs.length,
  lastPlayedAt: runs[runs.length - 1]?.startedAt ?? null,
});
