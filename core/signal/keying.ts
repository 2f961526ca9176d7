import type { Span } from '@/constants/rules';

import type { Curve } from './curve';

const STEPS = 512;
const BLACKMAN_HARRIS = [0.35875, -0.48829, 0.14128, -0.01168] as const;

/** The integral of a Blackman-Harris window, rising from 0 to 1. */
const EDGE = Float64Array.from({ length: STEPS + 1 }, (_, step) => {
  const [mean, ...harmonics] = BLACKMAN_HARRIS;
  return harmonics.reduce((area, weight, i) => {
    const turn = 2 * Math.PI * (i + 1);
    return area + (weight * Math.sin((turn * step) / STEPS)) / (turn * mean);
  }, step / STEPS);
});

function edgeAt(progress: number): number {
  if (progress <= 0) return 0;
  if (progress >= 1) return 1;
  const step = Math.floor(progress * STEPS);
  const below = EDGE[step]!;
  return below + (EDGE[step + 1]! - below) * (progress * STEPS - step);
}

/** The indexes that one element fills in a curve. Each `max` is one past the last. */
export interface KeyDown extends Span {
  /** Those between its edges, which all hold one value. */
  flat: Span;
}

/**
 * Draws the elements into a blank curve. Each edge is sampled at its exact
 * time and centred on it, so lengths hold at half amplitude. It returns where
 * the elements lie, and no two of those places overlap.
 */
export function drawKeying(
  { startMs, stepMs, values }: Curve,
  keyTimesMs: readonly number[],
  edgeMs: number,
  amplitude: number,
): KeyDown[] {
  const width = edgeMs / stepMs;
  const keyDown: KeyDown[] = [];
  let drawnTo = 0;
  for (let element = 0; element < keyTimesMs.length; element += 2) {
    const rise = (keyTimesMs[element]! - startMs) / stepMs - width / 2;
    const fall = (keyTimesMs[element + 1]! - startMs) / stepMs - width / 2;
    const flatEnd = Math.ceil(fall);
    for (let i = Math.ceil(rise); i < fall + width; i++) {
      if (i >= rise + width && i < flatEnd) {
        values.fill(amplitude, i, flatEnd);
        i = flatEnd;
      }
      // Added, because a fast and heavy fist runs one edge into the next.
      values[i]! +=
        amplitude * (edgeAt((i - rise) / width) - edgeAt((i - fall) / width));
    }
    const min = Math.max(drawnTo, Math.ceil(rise));
    drawnTo = Math.ceil(fall + width);
    const flat = { min: Math.ceil(rise + width), max: flatEnd };
    keyDown.push({ min, max: drawnTo, flat });
  }
  return keyDown;
}
