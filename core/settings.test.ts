import { expect, test } from 'vitest';

import { runSettingsOf } from './kinds';
import { publishModeFor } from './publishing';
import {
  DEFAULT_SETTINGS,
  isStandard,
  settingsSchema,
  setupSchema,
} from './settings';
import { makeTape } from './tape/madeCode';

test("a fresh install has the specification's setup, and is standard", () => {
  expect(settingsSchema.strict().parse(DEFAULT_SETTINGS)).toMatchObject({
    ...{ callers: 3, baseWpm: 20, runLengthSec: 120, repeats: 3 },
    ...{ fist: 0, chirp: 0, clicks: 0, hum: 0, qsb: 0, noise: 0 },
    ...{ pitchSpreadHz: 500, binaural: true, publishMode: 'manual' },
  });
  expect(isStandard(DEFAULT_SETTINGS)).toBe(true);
});

test.each([900, 1800, 3600])('only a run on air lasts %i s', (runLengthSec) => {
  const long = settingsSchema.parse({ ...DEFAULT_SETTINGS, runLengthSec });
  const lengthOf = (mode) => runSettingsOf({ ...long, mode }).runLengthSec;
  expect(lengthOf('onAir')).toBe(runLengthSec);
  expect(['pileup', 'ladder'].map(lengthOf)).toEqual([600, 600]);
  expect(makeTape(long, 1).recipe.runLengthSec).toBe(600);
  expect(setupSchema.safeParse(long).success).toBe(false);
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
