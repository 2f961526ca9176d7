import { CALLER_WPM } from '@/constants/rules';
import { IMPAIRMENTS, type ModeName } from '@/constants/settings';

import { signatureOf } from './bests/signature';
import type { Station } from './pileup/send';
import type { CallerResult, Run } from './run';
import { awardFor } from './scoring/points';
import { impairmentSum } from './settings';

// A run that fails here is called damaged, and can then be removed. So these
// bounds lie well beyond all that any release has played, and owe nothing to
// the sliders' ranges. They may be widened, but never narrowed.

const between =
  (min: number, max: number) =>
  (value: number): boolean =>
    value >= min && value <= max;

const noLongerThan =
  (max: number) =>
  (value: { length: number } | null): boolean =>
    value === null || value.length <= max;

const isSpeed = between(1, 200);
const isPitch = between(100, 4000);
const isGain = between(-100, 20);
const isSeed = between(-(2 ** 32), 2 ** 32);
const isClockTime = between(0, 2 ** 32);
const fitsCall = noLongerThan(40);
const fitsName = noLongerThan(200);
const fitsEntry = noLongerThan(500);
/** A drill's list id spells out its calls, which can be thousands. */
const fitsListId = noLongerThan(100_000);
const fitsMessage = noLongerThan(10_000);

const MOST_CALLERS_AT_ONCE = 50;
const LONGEST_RUN_SEC = 4 * 3600;
/** How long a run may go on after its length and its holds have passed. */
const OVERRUN_MS = 300_000;
/** The signal model knows no higher level. */
const TOP_LEVEL = 3;
const MOST_POINTS_A_CALLER = 2000;
/** A run's callers, sends, wrong attempts, events and rungs together. */
const MOST_ITEMS = 100_000;

const hasPossibleSetup = ({ setup, setupSignature }: Run): boolean =>
  setup.callers <= MOST_CALLERS_AT_ONCE &&
  setup.runLengthSec <= LONGEST_RUN_SEC &&
  isSpeed(setup.baseWpm) &&
  isPitch(setup.toneCentreHz) &&
  isPitch(setup.pitchSpreadHz) &&
  IMPAIRMENTS.every((name) => setup[name] <= TOP_LEVEL) &&
  fitsName(setup.callSource) &&
  fitsName(setup.tape) &&
  signatureOf(setup) === setupSignature;

const hasPossibleSize = (run: Run): boolean =>
  [run.id, run.owner, run.remoteId].every(fitsName) &&
  fitsListId(run.listId) &&
  (run.unlisted?.reason !== 'refused' || fitsMessage(run.unlisted.message)) &&
  run.results.reduce(
    (items, { sends, wrongTexts }) =>
      items + 1 + sends.length + wrongTexts.length,
    (run.log?.length ?? 0) + run.rungs.length,
  ) <= MOST_ITEMS;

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

const isPossibleStation = (station: Station): boolean =>
  fitsCall(station.call) &&
  isSpeed(station.wpm) &&
  isPitch(station.pitchHz) &&
  isGain(station.gainDb) &&
  isSeed(station.seed);

function hasPossibleEvents({ results, entries, endedAtMs }: Run): boolean {
  const isInRun = between(0, endedAtMs);
  for (const caller of results) {
    for (const startMs of caller.sends) if (!isInRun(startMs)) return false;
    for (const text of caller.wrongTexts) if (!fitsEntry(text)) return false;
    if (!isPossibleStation(caller) || !isInRun(caller.copiedAtMs ?? 0))
      return false;
  }
  return entries.every(
    ({ atMs, text, call }) =>
      isInRun(atMs) && fitsEntry(text) && fitsEntry(call),
  );
}

function addsUp({ results, total, basePoints, challengePoints }: Run): boolean {
  const awarded = basePoints + challengePoints;
  return (
    total === results.reduce((sum, { points }) => sum + points, 0) &&
    total <= awarded &&
    awarded <= MOST_POINTS_A_CALLER * results.length
  );
}

/** Each caller comes once, to one of the setup's places, and scores if copied. */
function hasPossibleCallers(
  { results, setup }: Run,
  mostPointsFor: (caller: CallerResult) => number,
): boolean {
  const calls = new Set<string>();
  for (const caller of results) {
    const { call, wpm, place, status, points } = caller;
    const isPossibleCaller =
      wpm <= CALLER_WPM.max &&
      place >= 0 &&
      place < setup.callers &&
      (status === 'copied'
        ? points >= 1 && points <= mostPointsFor(caller)
        : points === 0);
    if (!isPossibleCaller) return false;
    calls.add(call);
  }
  return calls.size === results.length;
}

/** The specification's scoring is that of version 2. */
function isPossiblePileup(run: Run): boolean {
  const activeCallers = run.setup.callers;
  const impairments = impairmentSum(run.setup);
  return hasPossibleCallers(run, ({ wpm, gainDb }) =>
    run.algoVersion === 2
      ? awardFor({ wpm, gainDb, activeCallers, impairments, wrongAttempts: 0 })
          .points
      : MOST_POINTS_A_CALLER,
  );
}

/** A Ladder starts at its base speed. In version 2 it moves by 1 WPM at a time. */
const isPossibleClimb = ({
  rungs,
  setup,
  endedAtMs,
  algoVersion,
}: Run): boolean =>
  rungs.length > 0 &&
  rungs.every(({ atMs, wpm }, i) => {
    const last = rungs[i - 1];
    if (!last) return atMs === 0 && wpm === setup.baseWpm;
    const inReach =
      algoVersion === 2 ? Math.abs(wpm - last.wpm) === 1 : isSpeed(wpm);
    return inReach && atMs >= last.atMs && atMs <= endedAtMs;
  });

/** Each send has a text, and the good contacts are the callers who scored. */
function hasPossibleContacts({
  onAir,
  results,
  total,
  endedAtMs,
}: Run): boolean {
  if (!onAir) return false;
  const { own, contacts, givenUp } = onAir;
  const isInRun = between(0, endedAtMs);
  const statuses = new Map(results.map(({ call, status }) => [call, status]));
  const cameTo = (call: string | null, good: boolean): boolean =>
    call === null ? !good : statuses.get(call) === (good ? 'copied' : 'missed');
  return (
    own.length + contacts.length + givenUp.length <= MOST_ITEMS &&
    results.every(
      ({ sends, texts }) =>
        texts?.length === sends.length && texts.every(fitsEntry),
    ) &&
    own.every(({ startMs, text }) => isInRun(startMs) && fitsEntry(text)) &&
    givenUp.every(({ atMs, call }) => isInRun(atMs) && cameTo(call, false)) &&
    contacts.every(
      (it) =>
        isInRun(it.atMs) &&
        cameTo(it.call, it.good) &&
        [it.typedCall, it.typedExchange, it.exchange].every(fitsEntry),
    ) &&
    contacts.filter(({ good }) => good).length === total
  );
}

/** What each kind of run must also satisfy. */
const KIND_RULES: Record<ModeName, (run: Run) => boolean> = {
  pileup: (run) => run.rungs.length === 0 && isPossiblePileup(run),
  ladder: (run) => isPossibleClimb(run) && isPossiblePileup(run),
  tape: (run) => run.rungs.length === 0 && hasPossibleCallers(run, () => 1),
  onAir: (run) =>
    run.rungs.length === 0 &&
    hasPossibleCallers(run, () => 1) &&
    hasPossibleContacts(run),
};

/**
 * Whether a run of the right shape could have been played. It does not re-run
 * the log, which would be slow and needs a call list that may be gone.
 */
export const isPossible = (run: Run): boolean =>
  hasPossibleSize(run) &&
  hasPossibleSetup(run) &&
  hasPossibleLength(run) &&
  hasPossibleEvents(run) &&
  addsUp(run) &&
  KIND_RULES[run.setup.mode](run);
