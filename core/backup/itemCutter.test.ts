import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { CUT_OUT, ItemCutter } from './itemCutter';

const anyText = fc.string({ unit: fc.constantFrom(...'"\\{}[], é', 'runs') });
const anyObject = fc.dictionary(anyText, fc.oneof(anyText, fc.jsonValue()));

test('the items and the outline are the whole text, whatever its layout and its pieces', () => {
  fc.assert(
    fc.property(
      fc.record({
        before: anyObject,
        runs: fc.array(anyObject),
        after: fc.array(anyObject),
      }),
      fc.nat(4),
      fc.integer({ min: 1, max: 50 }),
      (whole, indent, length) => {
        const text = JSON.stringify(whole, null, indent);
        const cutter = new ItemCutter(['runs']);
        const items = [];
        for (let from = 0; from < text.length; from += length)
          items.push(...cutter.take(text.slice(from, from + length)));
        const { runs, ...rest } = JSON.parse(text);
        expect(items.map((item) => JSON.parse(item.text))).toEqual(runs);
        expect(JSON.parse(cutter.outline)).toEqual({
          ...rest,
          runs: runs.map(() => CUT_OUT),
        });
      },
    ),
  );
});
