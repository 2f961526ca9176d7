import { expect, test } from 'vitest';

import { publishModeFor } from './publishing';
import { DEFAULT_SETTINGS, isStandard, settingsSchema } from './settings';

test("a fresh install has the specification's setup, and is standard", () => {
  expect(settingsSchema.strict().parse(DEFAULT_SETTINGS)).toMatchObject({
    ...{ callers: 3, baseWpm: 20, runLengthSec: 120, repeats: 3 },
    ...{ fist: 0, chirp: 0, clicks: 0, hum: 0, qsb: 0, noise: 0 },
    ...{ pitchSpreadHz: 500, binaural: true, publishMode: 'manual' },
  });
  expect(isStandard(DEFAULT_SETTINGS)).toBe(true);
});

test('auto publishes only for the account that confirmed it', () => {
  const run = { complete: true, total: 20, setup: DEFAULT_SETTINGS };
  const modeFor = (consent, owner) =>
    publishModeFor({ ...run, owner }, consent, owner);
  const auto = {
    ...DEFAULT_SETTINGS,
    publishMode: 'auto',
    autoConfirmedFor: 'a',
  };
  const confirmed = { ...auto, autoConfirmedAt: '2027-01-01T00:00:00.000Z' };
  expect(modeFor(confirmed, 'a')).toBe('auto');
  expect(modeFor(confirmed, 'b')).toBe('manual');
  expect(modeFor(auto, 'a')).toBe('manual');
});
