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

/** Multiplies a curve by a slow gain that is worked out every `everyMs`. */
export function modulate(
  { startMs, stepMs, values }: Curve,
  everyMs: number,
  gainAt: (ms: number) => number,
): void {
  const stride = everyMs / stepMs;
  const length = values.length;
  let gain = gainAt(startMs);
  for (let from = 0; from < length; from += stride) {
    const next = gainAt(startMs + (from + stride) * stepMs);
    const slope = (next - gain) / stride;
    const to = Math.min(length, from + stride);
    for (let i = from; i < to; i++, gain += slope) values[i]! *= gain;
    gain = next;
  }
}

/** An effect's figure at levels 1, 2 and 3. Level 0 is always exactly clean. */
export type ByLevel<T = Span> = readonly [T, T, T];

export const atLevel = <T>(table: ByLevel<T>, level: number): T | undefined =>
  table[level - 1];
