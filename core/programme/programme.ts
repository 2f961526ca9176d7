import { LEAD_IN_MS } from '@/constants/rules';
import type { Pileup } from '@/core/pileup/pileup';
import type { Send } from '@/core/pileup/send';
import type { Conditions } from '@/core/signal/loudness';

/** Something to play: a run, a sample of a setup or a replay. */
export interface Programme {
  conditions: Conditions;
  /** Seeds the band's noise, static and buzz. Null leaves them out. */
  bandSeed: number | null;
  /** When sound starts and stops. The lead-in comes before `fromMs`. */
  fromMs: number;
  toMs: number;
  /** In order within each place: the sends in progress and those due by then. */
  sendsDue(nowMs: number, untilMs: number): Send[];
  /** Hears that nothing was scheduled for this time, and may move its sends. */
  postpone?(fromMs: number, toMs: number): void;
}

export function pileupProgramme(pileup: Pileup): Programme {
  return {
    conditions: pileup.scenario.settings,
    bandSeed: pileup.scenario.seed,
    fromMs: LEAD_IN_MS,
    toMs: pileup.lengthMs,
    sendsDue(nowMs, untilMs) {
      pileup.advanceTo(nowMs);
      return pileup.forecast(untilMs);
    },
    postpone: (fromMs, toMs) => pileup.postpone(fromMs, toMs),
  };
}

export const fixedSends =
  (sends: readonly Send[]): Programme['sendsDue'] =>
  (nowMs, untilMs) =>
    sends.filter(({ startMs, endMs }) => endMs > nowMs && startMs <= untilMs);
