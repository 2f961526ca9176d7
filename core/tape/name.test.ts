import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { nameIn, nameQuery, tidyName } from './name';
import { readTapeCode } from './readCode';

const CODE = 'CHYAAAAAB9MGWENAARWXJAAYJQ';

test('a shared message gives back its code and its name, whatever the name', () => {
  const awkward = [
    'a&name=b#c?',
    '100% + (more).',
    'W1/tape/2',
    'Tape code: 3',
  ];
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 80 }), (typed) => {
      const name = tidyName(typed);
      const message = `${name}\nhttps://example.org/tape/${CODE}${nameQuery(name)}`;
      expect(readTapeCode(message).tape?.code).toBe(CODE);
      expect(nameIn(message)).toBe(name);
    }),
    { examples: awkward.map((name) => [name]) },
  );
});

test.each([
  ['  Week\n3\u202E\ud800 ', 'Week 3'],
  ['Übung 📻 <b>', 'Übung 📻 <b>'],
  ['📻'.repeat(70), '📻'.repeat(60)],
  [['a', 'b'], ''],
])('%j is the name %j', (given, name) => {
  expect(tidyName(given)).toBe(name);
});
