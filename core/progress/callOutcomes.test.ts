import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { confusionsIn } from '@/core/review/confusions';
import { simulatedRun } from '@/tools/simulation/operator';

import { listenedMisses } from './attention';
import { callOutcomesIn, callOutcomesText } from './callOutcomes';

const calls = (callers) => callers.map(({ call }) => call);

test("what became of a run's calls is read back from its text", () => {
  fc.assert(
    fc.property(fc.nat(999), fc.constantFrom(0, 0.5, 1), (seed, skill) => {
      const run = simulatedRun(seed, {}, skill);
      const { results } = run;
      expect(callOutcomesIn(callOutcomesText(run))).toEqual({
        missed: calls(listenedMisses(run)),
        clean: calls(results.filter((it) => it.points && !it.wrongAttempts)),
        mistyped: calls(results.filter((it) => it.wrongAttempts)),
        confusions: confusionsIn(results),
      });
    }),
    { numRuns: 20 },
  );
});
