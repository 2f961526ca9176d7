import { BEGUN_WITHIN_MS, CALLER_WPM } from '@/constants/rules';
import { clamp, sum } from '@/core/numbers';

import { overlap, type Period } from './busy';

/** The speed at which callers join from this moment on. */
export interface Rung {
  atMs: number;
  wpm: number;
}

/** How far a Ladder moves next, up (1) or down (-1), after these rungs. */
export type StepRule = (rungs: readonly Rung[], direction: 1 | -1) => number;

/** Whether each move was up (1) or down (-1). */
const directionsOf = (rungs: readonly Rung[]): number[] =>
  rungs.slice(1).map(({ wpm }, i) => Math.sign(wpm - rungs[i]!.wpm));

const turnsIn = (directions: readonly number[]): number =>
  directions.slice(1).filter((each, i) => each !== directions[i]).length;

/** Whether a Ladder has both risen and fallen. */
export const hasTurned = (rungs: readonly Rung[]): boolean =>
  turnsIn(directionsOf(rungs)) > 0;

/** The largest and the smallest step, as shares of the present speed. */
const STEP_SHARE = { min: 0.04, max: 0.25 };

/** Large steps reach any limit soon. They are a half after one turn, a third after two, and so on. */
export const shrinkingSteps: StepRule = (rungs, direction) => {
  const turns = turnsIn([...directionsOf(rungs), direction]);
  const share = clamp(STEP_SHARE.max / (1 + turns), STEP_SHARE);
  return Math.max(1, Math.round(share * rungs[rungs.length - 1]!.wpm));
};

/**
 * The Ladder's climb so far. It is never changed in place, so a forecast can
 * climb on from it without disturbing the run.
 */
export class Ladder {
  private constructor(
    private readonly stepWpm: StepRule,
    readonly rungs: readonly Rung[],
    private readonly busyTimes: readonly Period[],
    /** Copies that do not count yet, oldest first. */
    private readonly waiting: readonly Period[],
  ) {}

  static startingAt(wpm: number, stepWpm: StepRule): Ladder {
    return new Ladder(stepWpm, [{ atMs: 0, wpm }], [], []);
  }

  get wpm(): number {
    return this.rungs[this.rungs.length - 1]!.wpm;
  }

  /**
   * A copy counts only after a moment. A caller who joins sooner is already
   * with the audio device, and must keep the speed that it was queued at.
   */
  afterCopy(busy: Period): Ladder {
    return new Ladder(this.stepWpm, this.rungs, this.busyTimes, [
      ...this.waiting,
      busy,
    ]);
  }

  /** The climb at this moment. Each copy that counts by now raises it by a step. */
  at(nowMs: number): Ladder {
    const [busy, ...later] = this.waiting;
    if (!busy || busy.endMs + BEGUN_WITHIN_MS >= nowMs) return this;
    const rungs = this.moved(busy.endMs + BEGUN_WITHIN_MS, 1);
    return new Ladder(this.stepWpm, rungs, [...this.busyTimes, busy], later).at(
      nowMs,
    );
  }

  /** A miss lowers it by a step, unless the operator was busy at every send. */
  afterMiss(sends: readonly Period[], nowMs: number): Ladder {
    const wasBusy = sends.every((send) =>
      this.busyTimes.some((busy) => overlap(send, busy)),
    );
    if (wasBusy) return this;
    return new Ladder(
      this.stepWpm,
      this.moved(nowMs, -1),
      this.busyTimes,
      this.waiting,
    );
  }

  private moved(atMs: number, direction: 1 | -1): readonly Rung[] {
    const move = direction * this.stepWpm(this.rungs, direction);
    const wpm = clamp(this.wpm + move, CALLER_WPM);
    return wpm === this.wpm ? this.rungs : [...this.rungs, { atMs, wpm }];
  }
}

/** The mean rung over the second half of a Ladder that ended at this time. */
export function settledWpm(rungs: readonly Rung[], endedAtMs: number): number {
  const half = { min: endedAtMs / 2, max: endedAtMs };
  const areas = rungs.map(
    ({ atMs, wpm }, i) =>
      wpm * (clamp(rungs[i + 1]?.atMs ?? endedAtMs, half) - clamp(atMs, half)),
  );
  return sum(areas) / half.min;
}
