import { FROZEN_MS } from '@/constants/audio';

type Remedy = 'nudge' | 'rebuild' | 'giveUp';

/** Decides what to do about an audio clock that stands still. */
export class Watchdog {
  private clockMs = -Infinity;
  private sinceWallMs = 0;
  private nudged = false;
  private rebuiltAtMs = -Infinity;

  check(clockMs: number, wallMs: number): Remedy | null {
    if (clockMs !== this.clockMs) {
      this.clockMs = clockMs;
      this.sinceWallMs = wallMs;
      this.nudged = false;
    }
    if (wallMs - this.sinceWallMs < FROZEN_MS) return null;
    this.sinceWallMs = wallMs;
    if (!this.nudged) {
      this.nudged = true;
      return 'nudge';
    }
    // A new context that froze straight away is no cure.
    if (clockMs - this.rebuiltAtMs < FROZEN_MS) return 'giveUp';
    this.rebuiltAtMs = clockMs;
    return 'rebuild';
  }
}
