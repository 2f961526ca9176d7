import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { profileSchema } from './account';

const saved = (callsign) =>
  profileSchema.safeParse({ callsign }).data?.callsign;

test.each([
  ['k1abc ', 'K1ABC'],
  ['dl1xy/p', 'DL1XY/P'],
  ['wØaw', 'W0AW'],
  ['ABC', undefined],
  ['K1', undefined],
  ['ABC1DEFG/QRP', undefined],
])('%j is saved as %j', (typed, callsign) =>
  expect(saved(typed)).toBe(callsign),
);

test('accepts just what has the pattern and 3 to 10 characters', () => {
  const pattern = /^[A-Z0-9]{1,3}[0-9][A-Z0-9]{0,4}(\/[A-Z0-9]{1,4})?$/;
  fc.assert(
    fc.property(fc.stringMatching(/^[AK19/]{1,12}$/), (text) => {
      const valid = pattern.test(text) && text.length >= 3 && text.length <= 10;
      expect(saved(` ${text.toLowerCase()} `)).toBe(valid ? text : undefined);
    }),
    { numRuns: 1000 },
  );
});

test.each([
  ['ea8/dk1ax', 'Enter your home call, DK1AX,'],
  ['F/G4ABC/P', 'Enter your home call, G4ABC,'],
  ['VP2E/W1AW', undefined],
  ['ABC/P', 'a digit after its prefix'],
  ['DL1ABCD/QRP', '3 to 10 characters'],
])('%j is refused for its true reason, if at all', (callsign, reason) => {
  expect(
    profileSchema.safeParse({ callsign }).error?.issues[0]!.message,
  ).toEqual(reason && expect.stringContaining(reason));
});
