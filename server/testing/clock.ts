import { onTestFinished, vi } from 'vitest';

/** Moves `Date` on and stops it there until the test ends. Timers still run. */
export function skipAhead(ms: number): void {
  vi.setSystemTime(Date.now() + ms);
  onTestFinished(() => void vi.useRealTimers());
}
