import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  choosing,
  chosenExercise,
  customChanges,
  EXERCISE_GROUPS,
  exerciseOf,
  exercisesIn,
  isCustom,
  keepingSaved,
  savingAs,
} from './exercises';
import { runSettingsOf } from './kinds';
import {
  DEFAULT_SETTINGS,
  listenerSettingsOf,
  settingsSchema,
} from './settings';
import { anyRunSettings } from './testing/played';

const ALL = EXERCISE_GROUPS.flatMap(exercisesIn);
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

test.each(ALL)(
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

test.each(ALL)('$id keeps an own call list that is in use', (exercise) => {
  const settings = choose(exercise, { ...MINE, callSource: 'list:0a' });
  expect(settings.callSource).toBe('list:0a');
  expect(chosenExercise(settings)).toEqual(exercise);
});

test.each(ALL)(
  '$id names its runs, on any list and at any pitch spread',
  (exercise) => {
    const setup = runSettingsOf(choose(exercise, MINE));
    const named = (changes) => exerciseOf({ ...setup, ...changes }, []);
    expect(named({ callSource: 'list:0a', pitchSpreadHz: 300 })).toEqual(
      exercise,
    );
    expect(named({ callSource: 'weakSpots' })).toBeUndefined();
    expect(named({ baseWpm: 11 })).toBeUndefined();
  },
);

test('the defaults are the standard exercise', () => {
  expect(chosenExercise(DEFAULT_SETTINGS).id).toBe('standard');
  expect(customChanges(DEFAULT_SETTINGS)).toBeNull();
});

const anyOwn = anyRunSettings('pileup', 'ladder', 'onAir')
  .map((setup) => ({ ...DEFAULT_SETTINGS, ...setup }))
  .filter((settings) => isCustom(chosenExercise(settings)));
const anyDetour = fc.array(fc.constantFrom(...ALL), { minLength: 1 });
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

test("a backup's settings lose none of this device's saved exercises", () => {
  const saved = (...names) => ({
    savedExercises: names.map((name) => ({ name, changes: {} })),
  });
  expect(keepingSaved(saved('A', 'B'), saved('B', 'C'))).toEqual(
    saved('A', 'B', 'C'),
  );
});
