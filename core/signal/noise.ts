import { amplitudeOf } from '@/core/numbers';
import { Dice } from '@/core/random';

import { atLevel, type ByLevel } from './curve';

/** A full-strength caller over the noise in 500 Hz. */
const SNR_DB: ByLevel<number> = [30, 23, 17];

/** A sixth-order Butterworth receiver filter from 450 to 1,080 Hz. */
const RESONATORS = [
  { hz: 472, q: 2.38 },
  { hz: 697, q: 1.106 },
  { hz: 1030, q: 2.38 },
];
const NOISE_BANDWIDTH_HZ = 675;

/** Far longer than the few seconds in which an ear notices repeated noise. */
const LOOP_SEC = 17;
/** The filter passes nothing above half this, so it is white enough. */
const IMPULSES_PER_SEC = 3000;
/** No sample lies beyond this many standard deviations. */
export const NOISE_CREST = 5;

/** The RMS in each ear, where a full-strength caller has amplitude 1. */
export function noiseRms(level: number): number {
  const callerRmsPerEar = 1 / 2;
  const below = amplitudeOf(-(atLevel(SNR_DB, level) ?? Infinity));
  return callerRmsPerEar * below * Math.sqrt(NOISE_BANDWIDTH_HZ / 500);
}

/** Filters in place, primed on the loop's end so that its seam is smooth. */
function resonate(loop: Float32Array, turn: number, q: number): void {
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
export function noiseLoop(sampleRate: number): Float32Array<ArrayBuffer> {
  const length = LOOP_SEC * sampleRate;
  const loop = new Float32Array(length);
  const dice = new Dice(2, 'noise');
  const stride = Math.floor(sampleRate / IMPULSES_PER_SEC);
  for (let i = 0; i < length; i += stride) loop[i] = dice.gaussian();
  for (const { hz, q } of RESONATORS) {
    resonate(loop, (2 * Math.PI * hz) / sampleRate, q);
  }

  let energy = 0;
  let highest = 0;
  for (let i = 0; i < length; i++) {
    const power = loop[i]! * loop[i]!;
    energy += power;
    if (power > highest) highest = power;
  }
  const scale = Math.min(
    Math.sqrt(length / energy),
    NOISE_CREST / Math.sqrt(highest),
  );
  for (let i = 0; i < length; i++) loop[i]! *= scale;
  return loop;
}
