import * as fc from 'fast-check';
import { distance } from 'fastest-levenshtein';
import { expect, test } from 'vitest';

import { anyCall } from '@/core/testing/arbitraries';

import { alignCalls } from './alignment';

test('a dropped character marks only itself', () => {
  expect(
    alignCalls('DL1ABC', 'DLABC').filter(({ sent, typed }) => sent !== typed),
  ).toEqual([{ sent: '1', typed: '' }]);
});

test('keeps both texts, and marks as many columns as there are edits', () => {
  fc.assert(
    fc.property(anyCall, fc.string({ maxLength: 12 }), (call, text) => {
      const pairs = alignCalls(call, text);
      expect(pairs.map(({ sent }) => sent).join('')).toBe(call);
      expect(pairs.map(({ typed }) => typed).join('')).toBe(text);
      expect(pairs.filter(({ sent, typed }) => sent !== typed)).toHaveLength(
        distance(call, text),
      );
    }),
  );
});
