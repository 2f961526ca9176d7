import type { Share } from '@/core/numbers';
import type { Game, Scenario } from '@/core/pileup/game';
import type { Fate } from '@/core/review/figures';
import type { CallerResult, Run, RunEnd, RunStart } from '@/core/run';
import type {
  ListenerSettings,
  PracticeOptions,
  RunSettings,
} from '@/core/settings';

/** A run's settings without the listener's own, which are added as it starts. */
export type PlannedSetup = Omit<RunSettings, keyof ListenerSettings>;

/** What is to be played. Start, Run again, a link and a suggestion all pass one. */
export interface Plan {
  setup: PlannedSetup;
  /*
   * Unless the plan fixes them, a run takes the newest rules of its kind, the
   * list that its call source gives when it starts, and a new seed.
   */
  algoVersion?: number;
  listId?: string;
  seed?: number;
}

/** What a run can count for. */
export type Purpose = 'bests' | 'publishing' | 'copySpeed';

/** Why a run does not count for one of them. */
export type Uncounted =
  | 'incomplete'
  | 'noCopy'
  | 'unsettled'
  | 'drill'
  | 'heardBefore'
  | 'ladder'
  | 'onAir'
  | 'options';

/** The rules of one kind of run. How it is shown is in components/kinds/. */
export interface Kind {
  /** Its words stand under the first of these names in i18n/en/kinds.json that has them. */
  names: readonly string[];
  /** Each version of its rules. A released one stays, for the records that name it. */
  rules: Record<number, (scenario: Scenario) => Game>;
  /** The options that mean nothing in it, and so stay at their defaults. */
  unusedOptions: readonly (keyof PracticeOptions)[];
  /** It is played once and handed in, where others are repeated for a best. */
  handedIn: boolean;
  /** You have a station of your own, which sends what you enter. */
  twoWay: boolean;
  /** The nearest setup to this one with which it can be played. */
  fit(setup: PlannedSetup): PlannedSetup;
  /** The listener's settings with which it is played, given those chosen and the account's callsign. */
  listenerSettings(
    chosen: ListenerSettings,
    callsign?: string | null,
  ): ListenerSettings;
  /** Whether a run that was left before its end is complete all the same. */
  isCompleteEarly(end: RunEnd): boolean;
  /** What Run again plays; null if this release cannot play it. */
  again(run: Run): Plan | null;
  /** The figure by which a complete run is listed and ranked, if it has one. */
  figure(run: Run): number | null;
  /** The callers who are worth drilling, the most pressing first. */
  mistakes(run: Run): CallerResult[];
  /** What Review and the CSV say became of each caller. */
  fatesIn(run: Run): (caller: CallerResult) => Fate;
  /** The calls that were copied at the first hearing, or on air at the first try. */
  firstHearings(run: Run): Share;
  /** Why a run of this kind does not count, as far as its start can tell. */
  excludes(start: RunStart, purpose: Purpose): Uncounted | null;
}
