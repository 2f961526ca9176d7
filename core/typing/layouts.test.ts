import { expect, test } from 'vitest';

import { scripted } from '@/core/testing/scripted';

import { Draft } from './draft';
import { characterByPlace } from './layouts';

test.each([
  ['a Cyrillic letter', 'и', 'KeyB', false, 'B'],
  ["AZERTY's top row", '(', 'Digit5', false, '5'],
  ["a Russian keyboard's full stop", '.', 'Slash', false, '/'],
  ["a Russian keyboard's comma", ',', 'Slash', true, '?'],
  ["AZERTY's A", 'a', 'KeyQ', false, undefined],
  ['a German slash', '/', 'Digit7', true, undefined],
  ["AZERTY's question mark", '?', 'KeyM', true, undefined],
  ["AZERTY's comma", ',', 'KeyM', false, undefined],
  ['a Danish Ø', 'ø', 'Quote', false, undefined],
  ['a dead key', 'Dead', 'Digit6', true, undefined],
])('%s is read rightly', (_, key, code, shiftKey, read) => {
  expect(characterByPlace({ key, code, shiftKey })).toBe(read);
});

const kindsOf = (verdicts) => verdicts.map(({ kind }) => kind);

test.each(['S((OO', 'Ы55ЩЩ', 'S55OО'])(
  '%s costs nothing, and blames the layout',
  (typed) => {
    const driver = scripted(['S55OO']);
    expect(kindsOf(driver.enter(typed))).toEqual(['otherLayout']);
    expect(driver.enter('S55OO')).toEqual(scripted(['S55OO']).enter('S55OO'));
    expect(driver.tally().entries).toHaveLength(1);
  },
);

test('the field holds four calls, and each is copied', () => {
  const calls = ['CE3G', 'SA3SKL', 'WM3PEN', 'PY2BOA'];
  const draft = new Draft(false);
  draft.typed(calls.join(' '), 0);
  expect(kindsOf(scripted(calls).enter(draft.take(0)))).toEqual(
    calls.map(() => 'copied'),
  );
});

test('a call is copied beside the stump of another', () => {
  expect(kindsOf(scripted(['CE3G', 'W2XYZ']).enter('CE3G SA'))).toEqual([
    'copied',
    'noMatch',
  ]);
});
