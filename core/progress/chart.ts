import { sum, upTo } from '@/core/numbers';

const MOST_INTERVALS = 4;

/** Two to five round, evenly spaced values, lowest first, that hold all these. */
export function scaleFor(values: readonly number[]): number[] {
  const least = values.reduce((a, b) => Math.min(a, b));
  const most = values.reduce((a, b) => Math.max(a, b));
  for (let n = 0; ; n++) {
    const step = [1, 2, 5][n % 3]! * 10 ** Math.floor(n / 3);
    const first = Math.floor(least / step);
    const intervals = Math.max(1, Math.ceil(most / step) - first);
    if (intervals <= MOST_INTERVALS) {
      return upTo(intervals + 1).map((i) => (first + i) * step);
    }
  }
}

/** The mean of each `count` values in a row, from the first full set on. */
export const movingAverage = (
  values: readonly number[],
  count: number,
): number[] =>
  values
    .slice(count - 1)
    .map((_, i) => sum(values.slice(i, i + count)) / count);
