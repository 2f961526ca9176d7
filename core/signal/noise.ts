import { amplitudeOf } from '@/core/numbers';
import { Dice } from '@/core/random';

import { bandPass, type Resonator } from './bandPass';
import { atLevel, type ByLevel } from './curve';
import { heardHz, type Tuning } from './toneCentre';

/** A full-strength caller over the noise in 500 Hz. */
const SNR_DB: ByLevel<number> = [30, 23, 17];

/**
 * The edges of the noise at the usual tone centre. They are as far apart at any
 * other, so the noise is equally dense around the callers.
 */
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
  const { stages } = bandPass(sampleRate, {
    min: heardHz(PASSBAND_HZ.min, tuning),
    max: heardHz(PASSBAND_HZ.max, tuning),
  });
  for (const stage of stages) resonate(loop, stage);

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
