import { expect, test } from 'vitest';

import { PRESET_NAMES, presetNameOf, presetOf, PRESETS } from './presets';
import { DEFAULT_SETTINGS, earsOf, settingsSchema } from './settings';

const MINE = {
  ...DEFAULT_SETTINGS,
  mode: 'ladder',
  callers: 7,
  hum: 3,
  pitchSpreadHz: 300,
  callSource: 'weakSpots',
  binaural: false,
  toneCentreHz: 500,
  resultTones: true,
  keepEarphonesAwake: true,
};

test.each(PRESET_NAMES)(
  '%s is valid, and leaves the ears and the mode',
  (name) => {
    const settings = settingsSchema.parse({ ...MINE, ...PRESETS[name] });
    expect(presetNameOf(settings)).toBe(name);
    expect(earsOf(settings)).toEqual(earsOf(MINE));
    expect(settings.mode).toBe('ladder');
  },
);

test('the defaults are the standard preset, whatever came before it', () => {
  expect(presetNameOf(DEFAULT_SETTINGS)).toBe('standard');
  expect({
    ...DEFAULT_SETTINGS,
    ...presetOf(MINE),
    ...PRESETS.standard,
  }).toEqual(DEFAULT_SETTINGS);
});

test("an operator's own setup is no preset, and can be returned to", () => {
  expect(presetNameOf(MINE)).toBeNull();
  expect({ ...MINE, ...PRESETS.contest, ...presetOf(MINE) }).toEqual(MINE);
});
