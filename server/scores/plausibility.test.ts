import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { IMPAIRMENTS, RANGES, type Range } from '@/constants/settings';
import { highestPossibleTotal } from '@/core/scoring/ceiling';
import type { Setup } from '@/core/settings';

import { submissionOf } from '../testing/client';
import { objectionTo } from './plausibility';

const within = ({ min, max, step }: Range) =>
  fc.nat((max - min) / step).map((steps) => min + steps * step);

const setups: fc.Arbitrary<Partial<Setup>> = fc.record({
  callers: within(RANGES.callers),
  baseWpm: within(RANGES.baseWpm),
  runLengthSec: within(RANGES.runLengthSec),
  repeats: fc.option(within(RANGES.repeats)),
  ...Object.fromEntries(
    IMPAIRMENTS.map((name) => [name, within(RANGES.level)]),
  ),
});

const bestRuns = setups.map((setup) => {
  const run = submissionOf(0, setup);
  return { ...run, total: highestPossibleTotal(run.setup) };
});

test("a setup's highest total is accepted, and one point more is not", () => {
  fc.assert(
    fc.property(bestRuns, (run) => {
      expect(objectionTo(run)).toBeUndefined();
      expect(objectionTo({ ...run, total: run.total + 1 })).toMatch('higher');
    }),
  );
});

test('leaving the setup out never costs an honest score its place', () => {
  fc.assert(
    fc.property(bestRuns, (run) => {
      expect(objectionTo({ ...run, setup: undefined })).toBeUndefined();
    }),
  );
});

test("a setup cannot borrow another's signature", () => {
  fc.assert(
    fc.property(bestRuns, bestRuns, (run, { setupSignature }) => {
      fc.pre(setupSignature !== run.setupSignature);
      expect(objectionTo({ ...run, setupSignature })).toMatch('does not match');
    }),
  );
});
