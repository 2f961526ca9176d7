import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { choosing } from './courses/courses';
import {
  BUILT_IN,
  chosenExercise,
  customChanges,
  exerciseOf,
  isCustom,
  savingAs,
} from './exercises';
import { runSettingsOf } from './kinds';
import {
  DEFAULT_SETTINGS,
  listenerSettingsOf,
  settingsSchema,
} from './settings';
import { speedOf, speedsMovedBy } from './speed';
import { anyRunSettings } from './testing/played';

const MINE = {
  ...DEFAULT_SETTINGS,
  callers: 7,
  hum: 3,
  pitchSpreadHz: 300,
  callSource: 'weakSpots',
  binaural: false,
  toneCentreHz: 500,
  resultTones: true,
  keepEarphonesAwake: true,
};

/** Makes a change, and restarts the app. */
const after = (settings, change) =>
  settingsSchema.parse(JSON.parse(JSON.stringify({ ...settings, ...change })));
const choose = (exercise, settings) =>
  after(settings, choosing(exercise, settings));

test.each(BUILT_IN)(
  '$id is played as it is declared, and leaves the listener’s settings',
  (exercise) => {
    const settings = choose(exercise, MINE);
    expect(chosenExercise(settings)).toEqual(exercise);
    expect(runSettingsOf(settings)).toMatchObject({
      callSource: 'bundled',
      ...exercise.changes,
    });
    expect(listenerSettingsOf(settings)).toEqual(listenerSettingsOf(MINE));
  },
);

test.each(BUILT_IN)('$id keeps an own call list that is in use', (exercise) => {
  const settings = choose(exercise, { ...MINE, callSource: 'list:0a' });
  expect(settings.callSource).toBe('list:0a');
  expect(chosenExercise(settings)).toEqual(exercise);
});

test.each(BUILT_IN)(
  '$id names its runs, on any list and at any pitch spread',
  (exercise) => {
    const setup = runSettingsOf(choose(exercise, MINE));
    const named = (changes) => exerciseOf({ ...setup, ...changes }, []);
    expect(named({ callSource: 'list:0a', pitchSpreadHz: 300 })).toEqual(
      exercise,
    );
    expect(named({ callSource: 'weakSpots' })).toBeUndefined();
    expect(named({ hum: 1 })).toBeUndefined();
  },
);

test.each(BUILT_IN)('$id keeps its name at another speed', (exercise) => {
  const settings = choose(exercise, MINE);
  const slower = after(settings, speedsMovedBy(settings, -3));
  expect(chosenExercise(slower)).toEqual({
    ...exercise,
    atWpm: speedOf(settings) - 3,
  });
});

test('the two speeds of a spaced setup move together, within both their limits', () => {
  const spaced = { baseWpm: 18, farnsworthWpm: 10 };
  expect(speedsMovedBy(spaced, 2)).toEqual({ baseWpm: 20, farnsworthWpm: 12 });
  expect(speedsMovedBy(spaced, -9)).toEqual({ baseWpm: 13, farnsworthWpm: 5 });
  expect(speedsMovedBy(spaced, 40)).toEqual({ baseWpm: 38, farnsworthWpm: 30 });
});

test('a saved setup never names the runs of one of the app’s exercises', () => {
  const narrow = { ...DEFAULT_SETTINGS, pitchSpreadHz: 300 };
  const saved = after(narrow, savingAs('Narrow', narrow));
  expect(chosenExercise(saved).name).toBe('Narrow');
  expect(exerciseOf(DEFAULT_SETTINGS, saved.savedExercises).id).toBe(
    'standard',
  );
});

test('saving under a name that is taken replaces that setup, in its place', () => {
  const savedExercises = ['A', 'B'].map((name) => ({ name, changes: {} }));
  const settings = { ...DEFAULT_SETTINGS, savedExercises, callers: 7 };
  expect(savingAs('A', settings).savedExercises).toEqual([
    { name: 'A', changes: { callers: 7 } },
    savedExercises[1],
  ]);
});

test('the defaults are the standard exercise', () => {
  expect(chosenExercise(DEFAULT_SETTINGS).id).toBe('standard');
  expect(customChanges(DEFAULT_SETTINGS)).toBeNull();
});

const anyOwn = anyRunSettings('pileup', 'ladder', 'onAir')
  .map((setup) => ({ ...DEFAULT_SETTINGS, ...setup }))
  .filter((settings) => isCustom(chosenExercise(settings)));
const anyDetour = fc.array(fc.constantFrom(...BUILT_IN), { minLength: 1 });
const through = (detour, settings) =>
  detour.reduce((now, next) => choose(next, now), settings);

test('Custom brings a setup back, after any other exercises and restarts', () => {
  fc.assert(
    fc.property(anyOwn, anyDetour, (own, detour) => {
      const away = through(detour, own);
      const back = choose({ changes: customChanges(away) }, away);
      expect(runSettingsOf(back)).toEqual(runSettingsOf(own));
    }),
  );
});

test('a saved setup comes back by its name', () => {
  fc.assert(
    fc.property(anyOwn, anyDetour, (own, detour) => {
      const away = through(detour, after(own, savingAs('Field Day', own)));
      const back = choose(away.savedExercises[0], away);
      expect(chosenExercise(back).name).toBe('Field Day');
      expect(exerciseOf(runSettingsOf(own), away.savedExercises).name).toBe(
        'Field Day',
      );
      expect(runSettingsOf(back)).toEqual(runSettingsOf(own));
      expect(customChanges(back)).toBeNull();
    }),
  );
});
