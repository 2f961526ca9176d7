import { IMPAIRMENTS } from '@/constants/settings';

import { signatureOf } from './bests/signature';
import type { CallerResult, Run } from './run';

// A run that fails here is called damaged, and can then be removed. So each
// bound prevents a hang, a crash or an absurd best, and lies well beyond all
// that any release has played. A bound may be widened, but never narrowed.

const between =
  (min: number, max: number) =>
  (value: number): boolean =>
    value >= min && value <= max;

const isSpeed = between(1, 200);
const isPitch = between(100, 4000);
const isGain = between(-100, 20);
const isClockTime = between(0, 2 ** 32);

const MOST_CALLERS_AT_ONCE = 50;
const LONGEST_RUN_SEC = 4 * 3600;
/** How long a run may go on after its length and its holds have passed. */
const OVERRUN_MS = 300_000;
/** The signal model knows no higher level. */
const TOP_LEVEL = 3;
const MOST_POINTS_A_CALLER = 2000;
/** A run's callers, sends, wrong attempts, events and rungs together. */
const MOST_ITEMS = 100_000;

/** A replay sounds the setup, and bests compare runs by its signature. */
const hasPossibleSetup = ({ setup, setupSignature }: Run): boolean =>
  setup.callers <= MOST_CALLERS_AT_ONCE &&
  setup.runLengthSec <= LONGEST_RUN_SEC &&
  isSpeed(setup.baseWpm) &&
  isPitch(setup.toneCentreHz) &&
  isPitch(setup.pitchSpreadHz) &&
  IMPAIRMENTS.every((name) => setup[name] <= TOP_LEVEL) &&
  signatureOf(setup) === setupSignature;

const itemsIn = ({ results, log, rungs }: Run): number =>
  results.reduce(
    (items, { sends, wrongTexts }) =>
      items + 1 + sends.length + wrongTexts.length,
    (log?.length ?? 0) + rungs.length,
  );

/** A rate is divided by the run's length, and Review draws all of it. */
function hasPossibleLength(run: Run): boolean {
  const { endedAtMs } = run;
  const lengthMs = run.setup.runLengthSec * 1000;
  let heldMs = 0;
  for (const event of run.log ?? []) {
    if (event.type !== 'hold') continue;
    if (!isClockTime(event.fromMs) || !isClockTime(event.toMs)) return false;
    heldMs += event.toMs - event.fromMs;
  }
  return (
    endedAtMs >= (run.ending === 'timeUp' ? lengthMs : 0) &&
    endedAtMs <= lengthMs + heldMs + OVERRUN_MS &&
    run.durationSec === Math.ceil(endedAtMs / 1000)
  );
}

/** A replay sounds each caller, and each rung's speed can be a best. */
function hasPossibleEvents({ results, rungs, setup, endedAtMs }: Run): boolean {
  const isInRun = between(0, endedAtMs);
  const isPossibleCaller = (caller: CallerResult): boolean =>
    isSpeed(caller.wpm) &&
    isPitch(caller.pitchHz) &&
    isGain(caller.gainDb) &&
    caller.place < setup.callers &&
    caller.sends.every(isInRun) &&
    isInRun(caller.copiedAtMs ?? 0);
  return (
    results.every(isPossibleCaller) &&
    rungs.every(({ atMs, wpm }) => isInRun(atMs) && isSpeed(wpm))
  );
}

const hasPossibleTotal = ({ results, total }: Run): boolean =>
  total === results.reduce((sum, { points }) => sum + points, 0) &&
  total <= MOST_POINTS_A_CALLER * results.length;

/**
 * Whether a run of the right shape is safe to show, replay and rank. It does
 * not re-run the log, so a careful forgery passes.
 */
export const isPossible = (run: Run): boolean =>
  itemsIn(run) <= MOST_ITEMS &&
  hasPossibleSetup(run) &&
  hasPossibleLength(run) &&
  hasPossibleEvents(run) &&
  hasPossibleTotal(run);
