import { expect, test } from 'vitest';

import { TRIVIAL_COST } from '../testing/passwordCost';
import { hashPassword, passwordMatches } from './passwords';

test('equal passwords get different hashes', async () => {
  const hash = () => hashPassword('same', TRIVIAL_COST);
  expect(await hash()).not.toBe(await hash());
});

test('a hash is checked at the cost that it was made with', async () => {
  // The first 32 bytes of the second test vector of RFC 7914.
  const hash =
    'scrypt$1024$8$16$NaCl$fdbabe1c9d3472007856e7190d01e9fe7c6ad7cbc8237830e77376634b373162';
  expect(await passwordMatches('password', hash)).toBe(true);
  expect(await passwordMatches('Password', hash)).toBe(false);
});
