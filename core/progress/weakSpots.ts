import { passesFilters, type CallFilters } from '@/core/calls/callList';
import { kindOf } from '@/core/kinds';
import { drillPlan, isDrill } from '@/core/kinds/drill';
import type { Plan, PlannedSetup } from '@/core/kinds/kind';
import { percentOf, sum } from '@/core/numbers';
import {
  addUpConfusions,
  confusionKey,
  type Confusion,
} from '@/core/review/confusions';
import type { CallerResult, Run } from '@/core/run';

import type { RecentDigest } from './digest';
import { weakSpotsId } from './drill';

/** "Lately" is this many runs, and "earlier" is as many before them. */
export const LATELY_RUNS = 20;
/** Runs this near to the latest are of the same sitting, and so are not "earlier". */
const SITTING_MS = 8 * 3600_000;
const CLEAN_COPIES_TO_RETIRE = 2;
/** No more missed calls than this wait at one time. */
export const MOST_DUE = 40;
/** No more confusions than this are shown together. */
export const MOST_CONFUSIONS = 6;

/** How many clean copies each missed call still needs. All runs here are newest first. */
function owedCopies(runs: readonly RecentDigest[]): Map<string, number> {
  const cleanSince = new Map<string, number>();
  const owed = new Map<string, number>();
  for (const { clean, missed } of runs) {
    for (const call of clean) {
      cleanSince.set(call, (cleanSince.get(call) ?? 0) + 1);
    }
    for (const call of missed.filter((each) => !owed.has(each))) {
      owed.set(call, CLEAN_COPIES_TO_RETIRE - (cleanSince.get(call) ?? 0));
    }
  }
  return owed;
}

/**
 * The missed calls that a drill with these filters would bring back. Those that
 * need one more copy come first, so that new misses cannot keep a call from retiring.
 */
export function dueCalls(
  runs: readonly RecentDigest[],
  filters: CallFilters,
): string[] {
  const owed = Array.from(owedCopies(runs));
  return [
    ...owed.filter(([, copies]) => copies === 1),
    ...owed.filter(([, copies]) => copies > 1),
  ]
    .map(([call]) => call)
    .filter((call) => passesFilters(call, filters))
    .slice(0, MOST_DUE);
}

/** How the calls of one run stand today, given the latest runs. */
export function callStatesOf(
  run: Run,
  runs: readonly RecentDigest[],
): { retired: CallerResult[]; waiting: CallerResult[] } {
  const owed = owedCopies(runs);
  const mistakes = kindOf(run.setup).mistakes(run);
  // A drill also goes on with the calls that it has brought halfway.
  const practised = isDrill(run.setup)
    ? run.results.filter((it) => mistakes.includes(it) || owed.has(it.call))
    : mistakes;
  const waits = ({ call }: CallerResult): boolean => (owed.get(call) ?? 1) > 0;
  return {
    retired: practised.filter((caller) => !waits(caller)),
    waiting: practised.filter(waits),
  };
}

/** A drill is due after this many other runs, once this many calls wait. */
const RUNS_BETWEEN_DRILLS = 3;
const FEWEST_DUE = 3;

/** The drill of weak spots in this setup, if one is due. None follows a Ladder, which misses calls by design. */
export function dueDrill(
  runs: readonly RecentDigest[],
  settings: PlannedSetup,
): Plan | null {
  const latest = runs.slice(0, RUNS_BETWEEN_DRILLS);
  const isDue =
    latest.length === RUNS_BETWEEN_DRILLS &&
    ![settings, latest[0]!.setup].some(({ mode }) => mode === 'ladder') &&
    ![settings, ...latest.map(({ setup }) => setup)].some(isDrill) &&
    dueCalls(runs, settings).length >= FEWEST_DUE;
  return isDue ? drillPlan(settings) : null;
}

/** The confusions of these runs together, most frequent first. */
const confusionsOver = (runs: readonly RecentDigest[]): Confusion[] =>
  addUpConfusions(runs.flatMap(({ confusions }) => confusions));

/** The id of the drill that these runs call for. */
export const weakSpotsIn = (
  runs: readonly RecentDigest[],
  filters: CallFilters,
): string =>
  weakSpotsId(
    confusionsOver(runs.slice(0, LATELY_RUNS)).filter((it) => !it.inExchange),
    dueCalls(runs, filters),
  );

/**
 * The rates are in percent of the calls typed, or of the exchanges logged, that
 * held the character. Counts would not compare, since a drill sends it more often.
 */
export interface ConfusionTrend extends Confusion {
  percent: number;
  /** Null if nothing earlier held the character. */
  earlierPercent: number | null;
}

function percentIn(
  runs: readonly RecentDigest[],
  confusion: Confusion,
): number | null {
  const chances = runs
    .flatMap(({ clean, mistyped, exchanges }) =>
      confusion.inExchange ? exchanges : clean.concat(mistyped),
    )
    .filter((text) => text.includes(confusion.sent)).length;
  const slips = runs
    .flatMap(({ confusions }) => confusions)
    .filter((each) => confusionKey(each) === confusionKey(confusion));
  return percentOf(sum(slips.map(({ count }) => count)), chances);
}

/** The most frequent confusions of late, each against the runs before. */
export function confusionTrends(
  runs: readonly RecentDigest[],
): ConfusionTrend[] {
  // A short history is halved, so that it too has something to compare with.
  const half = Math.max(LATELY_RUNS / 2, Math.ceil(runs.length / 2));
  const split = Math.min(LATELY_RUNS, half);
  const lately = runs.slice(0, split);
  const ageMs = ({ startedAt }: RecentDigest): number =>
    Date.parse(runs[0]!.startedAt) - Date.parse(startedAt);
  const earlier = runs.slice(split).filter((run) => ageMs(run) > SITTING_MS);
  return confusionsOver(lately)
    .slice(0, MOST_CONFUSIONS)
    .map((confusion) => ({
      ...confusion,
      percent: percentIn(lately, confusion) ?? 0,
      earlierPercent: percentIn(earlier, confusion),
    }));
}
