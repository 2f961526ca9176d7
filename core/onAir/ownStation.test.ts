import { expect, test } from 'vitest';

import { DEFAULT_SETTINGS } from '@/core/settings';

import { readStation, typedStation } from './ownStation';

const EMPTY = typedStation(DEFAULT_SETTINGS);

test.each([
  ['ownCall', ' ea8/dkøqq ', 'EA8/DK0QQ'],
  ['ownCall', '', 'N0CALL'],
  ['ownName', 'Jörg (Joe)', 'JORG'],
  ['ownState', 'il ', 'IL'],
  ['ownState', 'dx', 'DX'],
  ['ownNumber', '#0299', '299'],
])('%s "%s" is kept as %s', (field, typed, kept) => {
  expect(readStation({ ...EMPTY, [field]: typed })[field]).toBe(kept);
});

test.each([
  ['ownCall', ['///', '12345', 'SAM', 'K1-ABC', 'K1ABCDEFGHIJKLMNOPQRS']],
  ['ownName', ['X', '123', 'Юрий']],
  ['ownState', ['XX', 'Missouri']],
  ['ownNumber', ['12A', '0', '1234567']],
])('%s refuses what it could not send', (field, texts) => {
  for (const typed of texts) {
    expect(readStation({ ...EMPTY, [field]: typed })).not.toHaveProperty(field);
  }
});
