import { amplitudeOf } from '@/core/numbers';
import { Dice } from '@/core/random';

import { atLevel, type ByLevel } from './curve';
import { heardHz, type Tuning } from './toneCentre';

/** A full-strength caller over the noise in 500 Hz. */
const SNR_DB: ByLevel<number> = [30, 23, 17];

/** The edges of the receiver's filter, at the usual tone centre. */
const PASSBAND_HZ = { min: 450, max: 1080 };
/** All the noise that it passes, as the width of an ideal filter. */
const NOISE_BANDWIDTH_HZ = 675;

/** Far longer than the few seconds in which an ear notices repeated noise. */
const LOOP_SEC = 17;
/** The filter passes nothing above half this, so it is white enough. */
const IMPULSES_PER_SEC = 4000;
/** No sample lies beyond this many standard deviations. */
export const NOISE_CREST = 5;

/** The RMS in each ear, where a full-strength caller has amplitude 1. */
export function noiseRms(level: number): number {
  const callerRmsPerEar = 1 / 2;
  const below = amplitudeOf(-(atLevel(SNR_DB, level) ?? Infinity));
  return callerRmsPerEar * below * Math.sqrt(NOISE_BANDWIDTH_HZ / 500);
}

interface Resonator {
  /** Its pitch, in radians a sample. */
  turn: number;
  q: number;
}

/**
 * The three stages of a sixth-order Butterworth band-pass filter. It is equally
 * wide at every tone centre, so the noise is equally dense around the callers.
 */
function receiverFilter(sampleRate: number, tuning: Tuning): Resonator[] {
  const warped = (hz: number): number =>
    Math.tan((Math.PI * heardHz(hz, tuning)) / sampleRate);
  const [low, high] = [warped(PASSBAND_HZ.min), warped(PASSBAND_HZ.max)];
  const centre = Math.sqrt(low * high);
  const width = (high - low) / centre;
  // The outer two stages share one Q, and lie one ratio either side of the centre.
  const spread = 1 + 4 / width ** 2;
  const outerQ = Math.sqrt(
    (spread + Math.sqrt(spread ** 2 - 4 / width ** 2)) / 2,
  );
  const ratio = Math.exp(Math.acosh((outerQ * width) / 2));
  return [
    { turn: 2 * Math.atan(centre / ratio), q: outerQ },
    { turn: 2 * Math.atan(centre), q: 1 / width },
    { turn: 2 * Math.atan(centre * ratio), q: outerQ },
  ];
}

/** Filters in place, primed on the loop's end so that its seam is smooth. */
function resonate(loop: Float32Array, { turn, q }: Resonator): void {
  const alpha = Math.sin(turn) / (2 * q);
  const feed = alpha / (1 + alpha);
  const ring = (2 * Math.cos(turn)) / (1 + alpha);
  const damp = (1 - alpha) / (1 + alpha);
  let first = 0;
  let second = 0;
  for (const samples of [loop.slice(-4096), loop]) {
    for (let i = 0, length = samples.length; i < length; i++) {
      const state = samples[i]! + ring * first - damp * second;
      samples[i] = feed * (state - second);
      second = first;
      first = state;
    }
  }
}

/** Gaussian band noise with an RMS of 1, to be played as a loop. */
export function noiseLoop(
  sampleRate: number,
  tuning: Tuning,
): Float32Array<ArrayBuffer> {
  const length = LOOP_SEC * sampleRate;
  const loop = new Float32Array(length);
  const dice = new Dice(2, 'noise');
  const stride = Math.floor(sampleRate / IMPULSES_PER_SEC);
  for (let i = 0; i < length; i += stride) loop[i] = dice.gaussian();
  for (const stage of receiverFilter(sampleRate, tuning)) resonate(loop, stage);

  let energy = 0;
  for (let i = 0; i < length; i++) energy += loop[i]! * loop[i]!;
  const scale = Math.sqrt(length / energy);
  for (let i = 0; i < length; i++) {
    const sample = loop[i]! * scale;
    const within = sample * sample < NOISE_CREST * NOISE_CREST;
    loop[i] = within ? sample : Math.sign(sample) * NOISE_CREST;
  }
  return loop;
}
