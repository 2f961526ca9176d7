import { BEGUN_WITHIN_MS, CALLER_WPM } from '@/constants/rules';
import { clamp, sum } from '@/core/numbers';

import { overlap, type Period } from './busy';

/** The speed at which callers join from this moment on. */
export interface Rung {
  atMs: number;
  wpm: number;
}

/**
 * The Ladder's climb so far. It is never changed in place, so a forecast can
 * climb on from it without disturbing the run.
 */
export class Ladder {
  private constructor(
    readonly rungs: readonly Rung[],
    private readonly busyTimes: readonly Period[],
    /** Copies that do not count yet, oldest first. */
    private readonly waiting: readonly Period[],
  ) {}

  static startingAt(wpm: number): Ladder {
    return new Ladder([{ atMs: 0, wpm }], [], []);
  }

  get wpm(): number {
    return this.rungs[this.rungs.length - 1]!.wpm;
  }

  /**
   * A copy counts only after a moment. A caller who joins sooner is already
   * with the audio device, and must keep the speed that it was queued at.
   */
  afterCopy(busy: Period): Ladder {
    return new Ladder(this.rungs, this.busyTimes, [...this.waiting, busy]);
  }

  /** The climb at this moment. Each copy that counts by now raises it by one. */
  at(nowMs: number): Ladder {
    const [busy, ...later] = this.waiting;
    if (!busy || busy.endMs + BEGUN_WITHIN_MS >= nowMs) return this;
    const rungs = this.moved(busy.endMs + BEGUN_WITHIN_MS, 1);
    return new Ladder(rungs, [...this.busyTimes, busy], later).at(nowMs);
  }

  /** A miss lowers it by one, unless the operator was busy at every send. */
  afterMiss(sends: readonly Period[], nowMs: number): Ladder {
    const excused = sends.every((send) =>
      this.busyTimes.some((busy) => overlap(send, busy)),
    );
    if (excused) return this;
    return new Ladder(this.moved(nowMs, -1), this.busyTimes, this.waiting);
  }

  private moved(atMs: number, steps: number): readonly Rung[] {
    const wpm = clamp(this.wpm + steps, CALLER_WPM);
    return wpm === this.wpm ? this.rungs : [...this.rungs, { atMs, wpm }];
  }
}

/** The mean rung over the second half of a Ladder that ended at this time. */
export function settledWpm(rungs: readonly Rung[], endedAtMs: number): number {
  const half = { min: endedAtMs / 2, max: endedAtMs };
  if (endedAtMs === 0) return rungs[0]!.wpm;
  const areas = rungs.map(
    ({ atMs, wpm }, i) =>
      wpm * (clamp(rungs[i + 1]?.atMs ?? endedAtMs, half) - clamp(atMs, half)),
  );
  return sum(areas) / half.min;
}
