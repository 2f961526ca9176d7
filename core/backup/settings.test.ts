import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { SAVED_EXERCISES } from '@/core/settings';

import { keepingSaved } from './settings';

const { nameLength } = SAVED_EXERCISES;
const withSaved = fc.record({
  savedExercises: fc.uniqueArray(
    fc.record({
      name: fc.constantFrom('A', 'a', 'A 2', 'B'.repeat(nameLength)),
      changes: fc.record({ callers: fc.integer({ min: 1, max: 6 }) }),
    }),
    { selector: ({ name }) => name.toLowerCase() },
  ),
});

test('an import loses no saved exercise of either side, and a second adds none', () => {
  fc.assert(
    fc.property(withSaved, withSaved, (imported, own) => {
      const merged = keepingSaved(imported, own);
      const all = merged.savedExercises;
      const names = all.map(({ name }) => name.toLowerCase());
      expect(all).toEqual(expect.arrayContaining(own.savedExercises));
      for (const { changes } of imported.savedExercises)
        expect(all.map((it) => it.changes)).toContainEqual(changes);
      expect(new Set(names).size).toBe(all.length);
      expect(names.filter(({ length }) => length > nameLength)).toEqual([]);
      expect(keepingSaved(imported, merged)).toEqual(merged);
    }),
  );
});

test("a backup with no course keeps this device's", () => {
  const own = { savedExercises: [], course: 'parks' };
  expect(keepingSaved({ course: null }, own).course).toBe('parks');
  expect(keepingSaved({ course: 'contests' }, own).course).toBe('contests');
});
