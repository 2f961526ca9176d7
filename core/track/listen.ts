import { FIRST_KEY_DOWN_MS, LEAD_IN_MS } from '@/constants/rules';
import { driverOf } from '@/core/kinds';
import { ditMs } from '@/core/morse/timing';
import type { Scenario } from '@/core/pileup/game';
import { isOwn, sendAt, type Send, type Station } from '@/core/pileup/send';
import {
  listenerSettingsOf,
  NO_IMPAIRMENTS,
  type ListenerSettings,
} from '@/core/settings';
import { PLAIN_STATION } from '@/core/signal/plainStation';

import { fixedSends, liveTrack, type Track } from './track';

const SAMPLE_MS = 7000;

/** The first seconds of a run with these settings, and each result tone. */
export function sampleTrack(scenario: Scenario): Track {
  const driver = driverOf(scenario);
  // On air the callers come only after your CQ.
  const cq = driver.forecast(FIRST_KEY_DOWN_MS).find(isOwn);
  const toMs = Math.ceil(cq?.endMs ?? 0) + SAMPLE_MS;
  return {
    ...liveTrack(driver),
    toMs,
    silentFromMs: toMs,
    tones: [
      { atMs: 2500, tone: 'copy' },
      { atMs: 4500, tone: 'miss' },
      { atMs: toMs, tone: 'end' },
    ],
  };
}

type Turn = Pick<Station, 'call' | 'wpm'> & Partial<Station>;

/** Clean sends, one after another, with nothing else on the band. */
function inTurn(
  turns: readonly Turn[],
  gapMs: number,
  listener: ListenerSettings,
): Track {
  const sends: Send[] = [];
  let startMs = FIRST_KEY_DOWN_MS;
  for (const turn of turns) {
    const send = sendAt({ ...PLAIN_STATION, gainDb: -4, ...turn }, startMs);
    sends.push(send);
    startMs = Math.ceil(send.endMs + gapMs);
  }
  return {
    conditions: {
      ...NO_IMPAIRMENTS,
      ...listenerSettingsOf(listener),
      callers: 1,
    },
    bandSeed: null,
    fromMs: LEAD_IN_MS,
    toMs: Math.ceil(startMs - gapMs) + 50,
    sendsDue: fixedSends(sends),
  };
}

/** The letter L twice in the left ear, then R twice in the right. */
export const earCheckTrack = (listener: ListenerSettings): Track =>
  inTurn(
    [
      { call: 'LL', wpm: 18, pan: -1 },
      { call: 'RR', wpm: 18, pan: 1 },
    ],
    600,
    { ...listener, binaural: true },
  );

/** The characters in turn, twice over, so that they can be told apart. */
export const charactersTrack = (
  characters: readonly string[],
  wpm: number,
  listener: ListenerSettings,
): Track =>
  inTurn(
    [...characters, ...characters].map((call) => ({ call, wpm })),
    Math.max(500, 7 * ditMs(wpm)),
    listener,
  );
