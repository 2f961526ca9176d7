import type { Span } from '@/constants/rules';
import type { Range } from '@/constants/settingTypes';

export const clamp = (value: number, { min, max }: Span): number =>
  Math.min(max, Math.max(min, value));

export const sum = (values: readonly number[]): number =>
  values.reduce((total, value) => total + value, 0);

export const amplitudeOf = (decibels: number): number => 10 ** (decibels / 20);

/** The integers from 0 up to but not including `count`. */
export const upTo = (count: number): number[] =>
  Array.from({ length: count }, (_, index) => index);

/** Each value of a range, from its least to its greatest. */
export const valuesIn = ({ min, max, step }: Range): number[] =>
  upTo((max - min) / step + 1).map((i) => min + i * step);

/** A frequency in radians a millisecond. */
export const turnPerMs = (hz: number): number => (2 * Math.PI * hz) / 1000;

export type Share = [some: number, outOf: number];

/** A share in whole percent. A share of nothing has none. */
export const percentOf = (some: number, outOf: number): number | null =>
  outOf > 0 ? Math.round((100 * some) / outOf) : null;
