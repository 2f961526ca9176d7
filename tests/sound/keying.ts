import { expect } from 'vitest';

import { demodulate, idealLengths, lengthsBetween, peak } from './measure';

export const keyTimes = ({ left, sampleRate }) =>
  demodulate(left, sampleRate).crossings();

export const between = (samples, { sampleRate }, fromMs, toMs) =>
  samples.subarray((fromMs * sampleRate) / 1000, (toMs * sampleRate) / 1000);

/** Each element and gap is there, and within 0.1 ms of its ideal length. */
export function expectKeying(times, ...ideal) {
  const [heard, wanted] = [lengthsBetween(times), idealLengths(...ideal)];
  expect(heard).toHaveLength(wanted.length);
  expect(peak(wanted.map((ms, i) => ms - heard[i]))).toBeLessThan(0.1);
}
