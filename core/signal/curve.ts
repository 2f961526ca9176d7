import type { Span } from '@/constants/rules';

/** Values at even steps, joined by straight lines, on the run's clock. */
export interface Curve {
  startMs: number;
  stepMs: number;
  values: Float32Array<ArrayBuffer>;
}

/** Zeroes that cover at least `lengthMs`. */
export const blankCurve = (
  startMs: number,
  lengthMs: number,
  stepMs: number,
): Curve => ({
  startMs,
  stepMs,
  values: new Float32Array(Math.ceil(lengthMs / stepMs) + 1),
});

export const curveLengthMs = ({ stepMs, values }: Curve): number =>
  (values.length - 1) * stepMs;

/** What is left of a curve from a whole millisecond on, if anything. */
export function curveFrom(curve: Curve, fromMs: number): Curve | null {
  if (fromMs <= curve.startMs) return curve;
  const stride = Math.ceil(1 / curve.stepMs);
  const skipped =
    stride * Math.ceil((fromMs - curve.startMs) / curve.stepMs / stride);
  if (curve.values.length - skipped < 2) return null;
  return {
    startMs: curve.startMs + skipped * curve.stepMs,
    stepMs: curve.stepMs,
    // A copy: phones play the whole buffer behind a subarray.
    values: curve.values.slice(skipped),
  };
}

/** The first whole millisecond, from this one on, at which the key is up. */
export function nextSilenceMs(
  { startMs, stepMs, values }: Curve,
  fromMs: number,
): number {
  const silent = values.indexOf(0, (fromMs - startMs) / stepMs);
  return Math.max(fromMs, Math.ceil(startMs + silent * stepMs));
}

/**
 * Multiplies a curve by a slow gain that is worked out every `everyMs`. Only these
 * spans of its values are touched, since the rest, which is half, are zero.
 */
export function modulate(
  { startMs, stepMs, values }: Curve,
  keyDown: readonly Span[],
  everyMs: number,
  gainAt: (ms: number) => number,
): void {
  const stride = everyMs / stepMs;
  // The gain runs straight to `next`, which it reaches at this index.
  let nextIndex = -1;
  let next = 0;
  let slope = 0;
  for (const { min, max } of keyDown) {
    for (let i = min; i < max;) {
      if (i >= nextIndex) {
        const from = i - (i % stride);
        const first =
          from === nextIndex ? next : gainAt(startMs + from * stepMs);
        nextIndex = from + stride;
        next = gainAt(startMs + nextIndex * stepMs);
        slope = (next - first) / stride;
      }
      const to = max < nextIndex ? max : nextIndex;
      let gain = next - slope * (nextIndex - i);
      for (; i < to; i++, gain += slope) values[i]! *= gain;
    }
  }
}

/** An effect's figure at levels 1, 2 and 3. Level 0 is always exactly clean. */
export type ByLevel<T = Span> = readonly [T, T, T];

export const atLevel = <T>(table: ByLevel<T>, level: number): T | undefined =>
  table[level - 1];
