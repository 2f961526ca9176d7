import { LEAD_IN_MS } from '@/constants/rules';
import type { Hold } from '@/core/pileup/holds';
import type { RunDriver } from '@/core/pileup/runDriver';
import type { Send } from '@/core/pileup/send';
import type { Conditions } from '@/core/signal/loudness';
import type { ResultTone } from '@/core/signal/resultTones';

/** Something to play: a run, a sample of a setup or a replay. */
export interface Track {
  conditions: Conditions;
  /** Seeds the band's noise, static and mains hum. Null leaves them out. */
  bandSeed: number | null;
  /** When sound starts and stops. The lead-in comes before `fromMs`. */
  fromMs: number;
  toMs: number;
  /** When sound stops, if the clock is to run on in silence until `toMs`. */
  silentFromMs?: number;
  /** Result tones that are played at set times, in order, as examples. */
  tones?: readonly { atMs: number; tone: ResultTone }[];
  /** In order within each place: the sends in progress and those due by then. */
  sendsDue(nowMs: number, untilMs: number): Send[];
  /** Hears that nothing was scheduled for this time, and may move its sends. */
  hold?(hold: Hold): void;
}

export function liveTrack(driver: RunDriver): Track {
  return {
    conditions: driver.scenario.settings,
    bandSeed: driver.scenario.seed,
    fromMs: LEAD_IN_MS,
    // A stall makes a tape longer.
    get toMs() {
      return driver.lengthMs;
    },
    get silentFromMs() {
      return driver.soundEndMs;
    },
    sendsDue(nowMs, untilMs) {
      driver.advanceTo(nowMs);
      return driver.forecast(untilMs);
    },
    hold: (hold) => driver.hold(hold),
  };
}

export const fixedSends =
  (sends: readonly Send[]): Track['sendsDue'] =>
  (nowMs, untilMs) =>
    sends.filter(({ startMs, endMs }) => endMs > nowMs && startMs <= untilMs);
