import { SETUP, type ModeName } from '@/constants/settings';
import type { Scenario } from '@/core/pileup/game';
import { RunDriver } from '@/core/pileup/runDriver';
import {
  isCompletion,
  UNPUBLISHED,
  type Ending,
  type Run,
  type RunEnd,
  type RunStart,
  type Tally,
} from '@/core/run';
import {
  DEFAULT_OPTIONS,
  listenerSettingsOf,
  fullSetupOf,
  type PracticeOptions,
  type RunSettings,
} from '@/core/settings';

import { drill, isDrill } from './drill';
import type { Kind, Purpose, Uncounted } from './kind';
import { ladder } from './ladder';
import { onAir } from './onAir';
import { pileup } from './pileup';
import { tape } from './tape';

const KINDS: Record<ModeName, Kind> = { pileup, ladder, tape, onAir };

/** The part of a setup that says which kind of run it is. */
export type KindSettings = Pick<PracticeOptions, 'mode' | 'callSource'>;

export const kindOf = (setup: KindSettings): Kind =>
  isDrill(setup) ? drill(KINDS[setup.mode]) : KINDS[setup.mode];

/** The newest version of a kind's rules. Only runs of one version compare. */
export const versionOf = (setup: KindSettings): number =>
  Math.max(...Object.keys(kindOf(setup).rules).map(Number));

/** Looks up the rules that a scenario names, and starts a run under them. */
export function driverOf(scenario: Scenario): RunDriver {
  const { settings, algoVersion = versionOf(settings) } = scenario;
  const start = kindOf(settings).rules[algoVersion];
  if (!start)
    throw new RangeError(`There are no rules of version ${algoVersion}`);
  return new RunDriver(scenario, start(scenario));
}

export const isComplete = (end: RunEnd): boolean =>
  isCompletion(end.ending) || kindOf(end.setup).isCompleteEarly(end);

export const runFrom = (
  start: RunStart,
  tally: Tally,
  ending: Ending,
): Run => ({
  ...start,
  ...tally,
  ending,
  complete: isComplete({ ...start, ...tally, ending }),
  ...UNPUBLISHED,
});

/** What a run that is started from these settings is played with. */
export function runSettingsOf(settings: RunSettings): RunSettings {
  const { unusedOptions, fit, twoWay } = kindOf(settings);
  const unused = unusedOptions.map((name) => [name, DEFAULT_OPTIONS[name]]);
  const { pitchSpreadHz } = settings;
  const longestSec = twoWay ? Infinity : SETUP.runLengthSec.max;
  return {
    ...fit({
      ...fullSetupOf(settings),
      ...Object.fromEntries(unused),
      runLengthSec: Math.min(settings.runLengthSec, longestSec),
      pitchSpreadHz,
    }),
    ...listenerSettingsOf(settings),
  };
}

/** The figure by which a run is listed and ranked. An incomplete run has none. */
export const figureOf = (run: Run): number | null =>
  run.complete ? kindOf(run.setup).figure(run) : null;

/** The one answer to whether a run counts for something: null, or why not. */
export function whyUncounted(run: Run, purpose: Purpose): Uncounted | null {
  const kind = kindOf(run.setup);
  const excluded = kind.excludes(run, purpose);
  // Part of a run shows the copy speed as well as a whole one does.
  if (purpose === 'copySpeed') return excluded;
  if (!run.complete) return 'incomplete';
  if (excluded) return excluded;
  // An instructor wants to see everyone who did the exercise.
  if (purpose === 'publishing' && kind.handedIn) return null;
  if (run.total === 0) return 'noCopy';
  return figureOf(run) === null ? 'unsettled' : null;
}

/** Whether a run can be a personal best, and has a rank among others. */
export const isRanked = (run: Run): boolean => !whyUncounted(run, 'bests');

/** Whether the leaderboard or a tape's board takes a run. */
export const isPublishable = (run: Run): boolean =>
  !whyUncounted(run, 'publishing');
