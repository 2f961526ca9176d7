import { PITCH_HZ } from '@/constants/rules';
import { amplitudeOf, sum, turnPerMs, upTo } from '@/core/numbers';
import { Dice } from '@/core/random';
import type { Levels } from '@/core/settings';

import { atLevel, type ByLevel, type Curve } from './curve';
import type { KeyDown } from './keying';
import { heardHz, type Tuning } from './toneCentre';

/** Depth of the amplitude modulation by a caller's power supply. */
const DEPTH: ByLevel = [
  { min: 0.1, max: 0.14 },
  { min: 0.17, max: 0.22 },
  { min: 0.25, max: 0.3 },
];

/** Holds whole cycles of both 100 and 120 Hz. */
const PATTERN_MS = 50;

/** Rectified 50 or 60 Hz mains. */
const rippleHz = (seed: number): number =>
  new Dice(seed, 'mains').chance(0.5) ? 100 : 120;

/** Roughens a caller's tone. Its crests stay at the level that it had. */
export function applyHum(
  gain: Curve,
  keyDown: readonly KeyDown[],
  seed: number,
  level: number,
): void {
  const range = atLevel(DEPTH, level);
  if (!range) return;
  const depth = new Dice(seed, 'hum').between(range);
  const speed = turnPerMs(rippleHz(seed));
  const { startMs, stepMs, values } = gain;
  const period = PATTERN_MS / stepMs;
  const ripple = new Float64Array(period).map(
    (_, i) =>
      (1 + depth * Math.cos(speed * (startMs + i * stepMs))) / (1 + depth),
  );
  for (const { min, max, flat } of keyDown) {
    // An element's top repeats after one pattern, so the rest of it is copied.
    const copiedFrom = flat.min + period;
    for (let i = min; i < max; i++) {
      if (i === copiedFrom) {
        for (; i < flat.max; i = Math.min(flat.max, 2 * i - flat.min)) {
          const length = Math.min(i - flat.min, flat.max - i);
          values.set(values.subarray(flat.min, flat.min + length), i);
        }
      }
      values[i]! *= ripple[i % period]!;
    }
  }
}

/** The receiver's own mains hum, as the strength of each harmonic of the ripple. */
const MAINS_HARMONICS = [1, 0.7, 0.6, 0.4];
const CLEAR_OF_CALLERS_HZ = 20;

/** Its peak, against a full-strength caller's. */
const MAINS_DB: ByLevel<number> = [-42, -36, -30];

export const mainsAmplitude = (level: number): number =>
  amplitudeOf(atLevel(MAINS_DB, level) ?? -Infinity);

/**
 * Whole cycles of the mains hum, to be played as a loop. No pitch control moves
 * the mains, so at a low tone centre the harmonics that would lie among the
 * callers, and pass for steady carriers, are left out.
 */
export function mainsLoop(
  sampleRate: number,
  seed: number,
  conditions: Pick<Levels, 'hum'> & Tuning,
): Float32Array<ArrayBuffer> {
  const hz = rippleHz(seed);
  const highestHz = heardHz(PITCH_HZ.min, conditions) - CLEAR_OF_CALLERS_HZ;
  const harmonics = MAINS_HARMONICS.slice(0, Math.floor(highestHz / hz));
  const length = Math.round((sampleRate * PATTERN_MS) / 1000);
  const turn = (turnPerMs(hz) * PATTERN_MS) / length;
  const wave = upTo(length).map((i) =>
    sum(harmonics.map((size, n) => size * Math.sin((n + 1) * turn * i))),
  );
  const scale = mainsAmplitude(conditions.hum) / Math.max(...wave);
  return Float32Array.from(wave, (value) => value * scale);
}
