import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { publishModeFor } from './publishing';
import { DEFAULT_SETTINGS, salvageSettings, settingsSchema } from './settings';
import { anySettings } from './testing/arbitraries';

test('a fresh install has the default setup', () => {
  expect(salvageSettings({})).toMatchObject({
    ...{
      callers: 3,
      baseWpm: 20,
      runLengthSec: 120,
      repeats: 3,
      pitchSpreadHz: 500,
    },
    ...{ fist: 0, chirp: 0, clicks: 0, hum: 0, qsb: 0, noise: 0 },
    ...{ binaural: true, publishMode: 'manual' },
  });
});

test('a damaged field falls back alone', () => {
  const anyField = fc.constantFrom(...Object.keys(DEFAULT_SETTINGS));
  const junk = fc.constantFrom(-1, 2.5, 9999, {}, [], undefined);
  fc.assert(
    fc.property(anySettings, anyField, junk, (settings, field, value) => {
      expect(salvageSettings({ ...settings, [field]: value })).toEqual({
        ...settings,
        [field]: DEFAULT_SETTINGS[field],
      });
    }),
  );
});

test('whatever was stored gives valid settings', () => {
  const key = fc.constantFrom(...Object.keys(DEFAULT_SETTINGS), 'other');
  fc.assert(
    fc.property(fc.dictionary(key, fc.jsonValue()), (stored) => {
      expect(
        settingsSchema.strict().safeParse(salvageSettings(stored)).success,
      ).toBe(true);
    }),
  );
});

test('auto publishes only for the account that confirmed it', () => {
  const auto = {
    ...DEFAULT_SETTINGS,
    publishMode: 'auto',
    autoConfirmedFor: 'a',
  };
  const confirmed = { ...auto, autoConfirmedAt: '2027-01-01T00:00:00.000Z' };
  expect(publishModeFor(confirmed, 'a')).toBe('auto');
  expect(publishModeFor(confirmed, 'b')).toBe('manual');
  expect(publishModeFor(auto, 'a')).toBe('manual');
});
