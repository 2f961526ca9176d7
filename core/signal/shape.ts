import { amplitudeOf } from '@/core/numbers';
import type { Send } from '@/core/pileup/send';
import type { Levels } from '@/core/settings';

import { chirpCurve } from './chirp';
import { edgeLengthMs } from './clicks';
import { blankCurve, type Curve } from './curve';
import { applyFading } from './fading';
import { keyTimesMs } from './fist';
import { applyHum } from './hum';
import { drawKeying } from './keying';
import { heardHz, type Tuning } from './toneCentre';
import type { Word } from './words';

const GAIN_STEP_MS = 0.5;

/** A send's curves reach this far either side of it, to hold its edges. */
export const SEND_MARGIN_MS = 8;

export interface ShapedSend {
  /** Keying, strength, hum and fading in one; 1 is a full-strength caller. */
  gain: Curve;
  /** The pitch that is heard, once any chirp has settled. */
  pitchHz: number;
  /** Null when the pitch is steady. */
  frequency: Curve | null;
}

/**
 * Shapes a send, or one of its words with the key times that it has there. It
 * depends on nothing but its arguments, so a replay is the same signal.
 */
export function shapeSend(
  send: Send | Word,
  levels: Levels & Tuning,
): ShapedSend {
  const { station, endMs } = send;
  const times =
    'keyTimesMs' in send ? send.keyTimesMs : keyTimesMs(send, levels.fist);
  const startMs = Math.floor(send.startMs);
  const gain = blankCurve(
    startMs - SEND_MARGIN_MS,
    Math.ceil(endMs - startMs) + 2 * SEND_MARGIN_MS,
    GAIN_STEP_MS,
  );
  const edgeMs = edgeLengthMs(station.seed, levels.clicks);
  const keyDown = drawKeying(gain, times, edgeMs, amplitudeOf(station.gainDb));
  applyHum(gain, keyDown, station.seed, levels.hum);
  applyFading(gain, keyDown, station.seed, levels.qsb);
  const pitchHz = heardHz(station.pitchHz, levels);
  const heard = { seed: station.seed, pitchHz };
  const frequency = chirpCurve(heard, levels.chirp, times, gain);
  return { gain, pitchHz, frequency };
}
