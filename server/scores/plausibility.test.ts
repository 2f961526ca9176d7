import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { highestPossibleTotal } from '@/core/scoring/ceiling';
import { anySettings } from '@/core/testing/arbitraries';

import { submissionOf } from '../testing/client';
import { objectionTo } from './plausibility';

const bestRuns = anySettings.map((setup) => {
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
