import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { scripted } from '@/core/testing/scripted';
import { bundledPool } from '@/data/bundledList';

const outcomeOf = (calls, typed) =>
  scripted(calls)
    .enter(typed)
    .map(({ text, kind }) => `${text} ${kind}`);

test.each([
  ['yc7agf w8h ap', ['YC7AGF copied', 'W8HAP copied']],
  ['z31 nft hk3 cfm', ['Z31NFT copied', 'HK3CFM copied']],
  ['w8hap,z31nft, hk3cfm,', ['W8HAP copied', 'Z31NFT copied', 'HK3CFM copied']],
  ['w8h ab z31 nfx', ['W8HAB noMatch', 'Z31NFX noMatch']],
  ['w8hap x', ['W8HAP copied', 'X noMatch']],
  ['w8h qrz', ['W8HQRZ noMatch']],
  [' , ', []],
])('%j is entered as %j', (typed, outcome) => {
  const calls = ['YC7AGF', 'W8HAP', 'Z31NFT', 'HK3CFM'];
  expect(outcomeOf(calls, typed)).toEqual(outcome);
});

const GAP = fc.constantFrom('', '', '', ' ', ',', ', ');

test('spaces and commas inside calls change no verdict and cost no points', () => {
  fc.assert(
    fc.property(
      fc.nat(),
      fc.array(fc.boolean(), { minLength: 1, maxLength: 4 }),
      fc.infiniteStream(GAP),
      (seed, slips, gaps) => {
        const pool = bundledPool(seed);
        const calls = slips.map((_, turn) => pool(turn).call);
        // A slip replaces a call's last character, and the call is then mended.
        const slipped = calls
          .filter((_, i) => slips[i])
          .map((call) => call.slice(0, -1) + (call.endsWith('Q') ? 'J' : 'Q'));
        const texts = [...slipped, ...calls];
        const clean = scripted(calls);
        const broken = texts.map((text) =>
          text.replace(/./g, (letter) => letter + gaps.next().value),
        );
        expect(scripted(calls).enter(broken.join(' '))).toEqual(
          texts.flatMap((text) => clean.enter(text)),
        );
      },
    ),
  );
});
