import { LEAD_IN_MS } from '@/constants/rules';
import type { Hold } from '@/core/pileup/holds';
import type { Pileup } from '@/core/pileup/pileup';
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

export function pileupTrack(pileup: Pileup): Track {
  return {
    conditions: pileup.scenario.settings,
    bandSeed: pileup.scenario.seed,
    fromMs: LEAD_IN_MS,
    // A stall makes a tape longer.
    get toMs() {
      return pileup.lengthMs;
    },
    get silentFromMs() {
      return pileup.soundEndMs;
    },
    sendsDue(nowMs, untilMs) {
      pileup.advanceTo(nowMs);
      return pileup.forecast(untilMs);
    },
    hold: (hold) => pileup.hold(hold),
  };
}

export const fixedSends =
  (sends: readonly Send[]): Track['sendsDue'] =>
  (nowMs, untilMs) =>
    sends.filter(({ startMs, endMs }) => endMs > nowMs && startMs <= untilMs);
