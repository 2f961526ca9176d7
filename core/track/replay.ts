import { LEAD_IN_MS } from '@/constants/rules';
import { sendAt, sendsOf } from '@/core/pileup/send';
import type { CallerResult, Run } from '@/core/run';
import { earsOf, NO_IMPAIRMENTS, type Ears } from '@/core/settings';
import { SEND_MARGIN_MS } from '@/core/signal/shape';

import { fixedSends, type Track } from './track';

export const REPLAY_MODES = ['pileup', 'alone', 'clean'] as const;
export type ReplayMode = (typeof REPLAY_MODES)[number];

/** Lets the ear settle into the pileup before the caller starts. */
const CONTEXT_MS = 600;

/**
 * One recorded send of a caller, through the ears that the listener has now.
 * The pileup's rules are never run again.
 */
export function replayTrack(
  run: Run,
  caller: CallerResult,
  startMs: number,
  mode: ReplayMode,
  ears: Ears,
): Track {
  // A run that was played in mono has no pans to give back.
  const binaural = ears.binaural && run.setup.binaural;
  const placed = (each: CallerResult): CallerResult =>
    binaural ? each : { ...each, pan: 0 };
  const station =
    mode === 'clean' ? { ...caller, gainDb: 0, pan: 0 } : placed(caller);
  const send = sendAt(station, startMs);
  const aroundMs = mode === 'pileup' ? CONTEXT_MS : 2 * SEND_MARGIN_MS;
  const fromMs = Math.max(LEAD_IN_MS, startMs - aroundMs);
  const toMs = Math.ceil(send.endMs) + aroundMs;
  const sends =
    mode === 'pileup'
      ? run.results
          .filter(({ sends }) => sends[0]! < toMs)
          .map(placed)
          .flatMap(sendsOf)
      : [send];
  return {
    conditions: {
      ...run.setup,
      ...earsOf(ears),
      binaural,
      ...(mode === 'clean' && NO_IMPAIRMENTS),
    },
    bandSeed: mode === 'pileup' ? run.seed : null,
    fromMs,
    toMs,
    sendsDue: fixedSends(sends),
  };
}
