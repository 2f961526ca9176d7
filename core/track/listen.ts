import { FIRST_KEY_DOWN_MS, LEAD_IN_MS } from '@/constants/rules';
import { Pileup } from '@/core/pileup/pileup';
import { sendAt, type Send } from '@/core/pileup/send';
import type { Scenario } from '@/core/pileup/timeline';
import { NO_IMPAIRMENTS } from '@/core/settings';

import { fixedSends, pileupTrack, type Track } from './track';

const SAMPLE_MS = 7000;

/** The first seconds of a run with these settings. */
export const sampleTrack = (scenario: Scenario): Track => ({
  ...pileupTrack(new Pileup(scenario)),
  toMs: SAMPLE_MS,
  silentFromMs: SAMPLE_MS,
});

const inEar = (call: string, pan: number, startMs: number): Send =>
  sendAt(
    {
      call,
      pan,
      wpm: 18,
      farnsworthWpm: null,
      pitchHz: 700,
      gainDb: -4,
      place: 0,
      seed: 0,
    },
    startMs,
  );

/** The letter L twice in the left ear, then R twice in the right. */
export function earCheckTrack(): Track {
  const left = inEar('LL', -1, FIRST_KEY_DOWN_MS);
  const right = inEar('RR', 1, Math.ceil(left.endMs) + 600);
  return {
    conditions: { ...NO_IMPAIRMENTS, callers: 1, binaural: true },
    bandSeed: null,
    fromMs: LEAD_IN_MS,
    toMs: Math.ceil(right.endMs) + 50,
    sendsDue: fixedSends([left, right]),
  };
}
