import { LEAD_IN_MS } from '@/constants/rules';
import { ownSendsOf } from '@/core/onAir/transcript';
import { isOwn, sendsOf, type Send } from '@/core/pileup/send';
import type { Run } from '@/core/run';
import {
  listenerSettingsOf,
  NO_IMPAIRMENTS,
  type ListenerSettings,
} from '@/core/settings';
import { SEND_MARGIN_MS } from '@/core/signal/shape';

import { fixedSends, type Track } from './track';

export const REPLAY_MODES = ['pileup', 'alone', 'clean'] as const;
export type ReplayMode = (typeof REPLAY_MODES)[number];

/** Lets the ear settle into the pileup before the caller starts. */
const CONTEXT_MS = 600;

/**
 * Some recorded sends, with the settings that the listener has now. The pileup's
 * rules are never run again.
 */
export function passageTrack(
  run: Run,
  chosen: readonly Send[],
  mode: ReplayMode,
  listener: ListenerSettings,
): Track {
  // A run that was played in mono has no pans to give back.
  const binaural = listener.binaural && run.setup.binaural;
  const changes = {
    ...(!binaural && { pan: 0 }),
    ...(mode === 'clean' && { gainDb: 0, pan: 0 }),
  };
  const aroundMs = mode === 'pileup' ? CONTEXT_MS : 2 * SEND_MARGIN_MS;
  const fromMs = Math.max(LEAD_IN_MS, chosen[0]!.startMs - aroundMs);
  const toMs =
    Math.ceil(Math.max(...chosen.map(({ endMs }) => endMs))) + aroundMs;
  const sends =
    mode === 'pileup'
      ? run.results
          .filter(({ sends }) => sends[0]! < toMs)
          .flatMap(sendsOf)
          .concat(ownSendsOf(run))
      : chosen;
  return {
    conditions: {
      ...run.setup,
      ...listenerSettingsOf(listener),
      binaural,
      ...(mode === 'clean' && NO_IMPAIRMENTS),
    },
    bandSeed: mode === 'pileup' ? run.seed : null,
    fromMs,
    toMs,
    sendsDue: fixedSends(
      sends.map((send) =>
        isOwn(send)
          ? send
          : { ...send, station: { ...send.station, ...changes } },
      ),
    ),
  };
}
