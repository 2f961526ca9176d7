import type { Station } from '@/core/pileup/send';
import { Dice } from '@/core/random';

import {
  atLevel,
  blankCurve,
  curveLengthMs,
  type ByLevel,
  type Curve,
} from './curve';

const STEP_MS = 2;

/** How far from its pitch a caller starts each element, up or down. */
const OFFSET_HZ: ByLevel = [
  { min: 5, max: 12 },
  { min: 15, max: 28 },
  { min: 32, max: 50 },
];

/** The time in which the offset decays to a twentieth. */
const SETTLING_MS = { min: 30, max: 100 };

/** The frequency through a send, or null when the pitch is steady. */
export function chirpCurve(
  { seed, pitchHz }: Pick<Station, 'seed' | 'pitchHz'>,
  level: number,
  keyTimesMs: readonly number[],
  gain: Curve,
): Curve | null {
  const range = atLevel(OFFSET_HZ, level);
  if (!range) return null;
  const dice = new Dice(seed, 'chirp');
  const offsetHz = dice.between(range) * (dice.chance(0.5) ? 1 : -1);
  const settlingMs = dice.between(SETTLING_MS);

  const { values: glide } = blankCurve(0, 2 * settlingMs, STEP_MS);
  for (let i = 0; i < glide.length; i++) {
    glide[i] = pitchHz + offsetHz * 20 ** ((-i * STEP_MS) / settlingMs);
  }

  const curve = blankCurve(gain.startMs, curveLengthMs(gain), STEP_MS);
  const indexAt = (ms: number): number =>
    Math.round((ms - curve.startMs) / STEP_MS);
  const values = curve.values.fill(pitchHz);
  for (let element = 0; element < keyTimesMs.length; element += 2) {
    const downMs = keyTimesMs[element]!;
    const upMs = keyTimesMs[element - 1];
    const down = indexAt(downMs);
    // The pitch springs back in the middle of the gap, where it is silent.
    const silent = upMs === undefined ? 0 : indexAt((upMs + downMs) / 2);
    values.fill(pitchHz + offsetHz, silent, down);
    values.set(glide.subarray(0, values.length - down), down);
  }
  return curve;
}
