import { expect, test } from 'vitest';

import { EXERCISES } from '@/core/exercises';
import { DEFAULT_SETTINGS, DEFAULT_SETUP } from '@/core/settings';

import {
  kindName,
  listeningText,
  optionsText,
  setupDetail,
  setupTitle,
} from './format';

test.each([
  [{ baseWpm: 18, farnsworthWpm: 10 }, '10 WPM spaced from 18'],
  [{ baseWpm: 12, farnsworthWpm: 15 }, '12 WPM'],
  [{ baseWpm: 18 }, '18 WPM'],
])('a title gives the speed that a course gives: %j', (speeds, text) => {
  expect(setupTitle({ ...DEFAULT_SETUP, ...speeds })).toBe(
    `3 callers · ${text} · 2 min`,
  );
});

test('a standard setup names no option', () => {
  expect(setupDetail(DEFAULT_SETTINGS)).toBe('Sends 3 times · No impairments');
  expect(setupDetail(DEFAULT_SETUP)).toBe('Sends 3 times · No impairments');
});

test.each([
  [
    EXERCISES.firstLesson,
    'One speed · Equal strength · Gaps slow calls to 10 WPM · Calls up to 4 characters · No portables',
  ],
  [
    { speedSpread: 3, strengthSpreadDb: 8 },
    'Speeds ±3 WPM · Strengths within 8 dB',
  ],
  [{ mode: 'ladder', callSource: 'weakSpots' }, 'Weak spots'],
  [{ mode: 'tape', tape: '2027-03-01-slow' }, ''],
])('names whatever is not standard: %#', (options, text) => {
  expect(optionsText(options)).toBe(text);
});

test('patient callers are not said to have three repeats', () => {
  expect(setupDetail({ ...DEFAULT_SETUP, mode: 'onAir', manners: 0 })).toBe(
    'No impairments · Patient callers',
  );
});

test('a kind of run is named with the kind that it builds on', () => {
  expect(kindName(DEFAULT_SETTINGS)).toBe('');
  expect(kindName({ mode: 'ladder', callSource: 'weakSpots' })).toBe(
    'Drill · Ladder',
  );
});

test('an own list goes by its name, as text, until it is deleted', () => {
  const setup = { ...DEFAULT_SETUP, callSource: 'list:ab12' };
  expect(setupDetail(setup)).toMatch(/ · Own list$/);
  expect(setupDetail(setup, '<b>$t(home.start) {{x}}')).toMatch(
    / · List “<b>\$t\(home.start\) \{\{x\}\}”$/,
  );
});

test('the listener’s settings are named only where they differ from the default', () => {
  expect(listeningText(DEFAULT_SETTINGS)).toBe('');
  expect(
    listeningText({
      binaural: false,
      pitchSpreadHz: 300,
      toneCentreHz: 550,
      resultTones: true,
      keepEarphonesAwake: true,
    }),
  ).toBe(
    'Mono · 300 Hz spread · 550 Hz centre · Result tones · Earphones kept awake',
  );
});
