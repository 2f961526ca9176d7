import { phone } from './testing/phone';

import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo, Platform } from 'react-native';

import config from '@/app.config';
import { PHONE_SAMPLE_RATE } from '@/constants/audio';
import { DEFAULT_RUN_SETTINGS } from '@/core/settings';
import { makeTape } from '@/core/tape/madeCode';
import { bundledPool } from '@/data/bundledList';
import { useSettings } from '@/store/useSettings';

import {
  appBecomes,
  chooseFromMenu,
  enter,
  interrupt,
  launchFresh,
  openLink,
  openTab,
  pass,
  press,
  pressBack,
  pressButton,
  pressId,
  restart,
  shutDown,
  text,
} from './testing/operate';

const [FIRST, SECOND] = [0, 1].map((turn) => bundledPool(122)(turn).call);

beforeEach(launchFresh);
afterEach(shutDown);

test('acceptance 1 and 3: a default run is played, scored, reviewed and kept as the best', async () => {
  await pressId('start-run');
  expect([text('time-left'), text('active-count')]).toEqual(['2:00', '3']);
  expect(screen.getByTestId('call-input').props).toMatchObject({
    autoFocus: true,
    autoCorrect: false,
    autoComplete: 'off',
    submitBehavior: 'submit',
  });
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);

  enter(`${SECOND}X`);
  expect(screen.getByText('No match')).toBeOnTheScreen();
  enter(FIRST.toLowerCase());
  // 18 WPM, among three callers, at -12 dB.
  expect([text('score'), screen.getByTestId('call-input').props.value]).toEqual(
    ['26', ''],
  );
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Copied, 26',
  );

  await pass(120_000);
  await pass(500);
  expect(text('review-total')).toBe('26');
  expect(screen.getByText('Your best for this setup')).toBeOnTheScreen();
  expect(screen.getAllByTestId('review-row')[1]).toHaveTextContent(
    new RegExp(`${SECOND}Missed.*1 wrong attempt`),
  );
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);

  await press(screen.getAllByRole('button', { name: /Copied/ })[0]);
  expect(phone.openContexts).toBe(1);
  await pressId('go-home');
  await pass(500);
  expect([text('home-best'), phone.openContexts]).toEqual(['26', 0]);

  await openTab('Bests');
  await pressId('bests-row');
  expect(screen.getByText('Copy rate by speed')).toBeOnTheScreen();
});

test('acceptance 11: the session is set for playback before each context is made', async () => {
  const claim = Platform.OS === 'ios' ? ['playback category'] : [];
  const once = [
    ...claim,
    'focus true',
    `context at ${PHONE_SAMPLE_RATE}`,
    'focus false',
  ];
  for (const button of ['start-run', 'run-again']) {
    await pressId(button);
    await pressId('stop-run');
  }
  expect(phone.log).toEqual([...once, ...once]);
});

test('acceptance 6: the background ends the run with no best, but inactive does not', async () => {
  await pressId('start-run');
  enter(FIRST);
  await appBecomes('inactive');
  expect(screen.getByTestId('call-input')).toBeOnTheScreen();
  await appBecomes('background');
  expect(screen.getByTestId('review-incomplete')).toHaveTextContent(
    /background/,
  );
  expect(phone.openContexts).toBe(0);
  await pressId('go-home');
  expect(text('home-best')).toBe('No best yet');
});

test('a phone call ends the run', async () => {
  await pressId('start-run');
  await interrupt();
  expect(screen.getByTestId('review-incomplete')).toHaveTextContent(/A call/);
});

test('the back button is Stop', async () => {
  await pressId('start-run');
  await pressBack();
  expect(screen.getByTestId('review-incomplete')).toHaveTextContent(
    /You stopped it/,
  );
});

test('the volume banner is right at the start and after a change', async () => {
  phone.volume = 0;
  await pressId('start-run');
  await pass(600);
  expect(screen.getByText(/volume is at zero/)).toBeOnTheScreen();
  act(() =>
    phone.volumeListeners.forEach((listener) => listener({ volume: 0.2 })),
  );
  expect(screen.queryByText(/volume is at zero/)).toBeNull();
});

test('the digit row types into the field', async () => {
  await pressId('start-run');
  for (const name of ['9', 'Slash', '0']) await pressButton(name);
  expect(screen.getByTestId('call-input').props.value).toBe('9/0');
});

test('audio that cannot start is explained, and Retry starts the run', async () => {
  phone.broken = true;
  await pressId('start-run');
  expect(screen.getByText(/Session is busy/)).toBeOnTheScreen();
  expect(screen.queryByTestId('time-left')).toBeNull();
  phone.broken = false;
  await pressButton('Retry');
  expect(text('time-left')).toBe('2:00');
});

test('settings are saved at once, and the band is said to be full', async () => {
  await openTab('Settings');
  expect(screen.getByText(/The band is already full/)).toBeOnTheScreen();
  await pressButton('Decrease Pitch spread');
  expect(
    screen.getByText('Callers lie between 525 and 975 Hz'),
  ).toBeOnTheScreen();
  await press(screen.getByRole('switch', { name: 'Chirp' }));
  await press(screen.getByRole('radio', { name: 'Unlimited' }));
  expect(JSON.parse(await AsyncStorage.getItem('settings'))).toMatchObject({
    pitchSpreadHz: 450,
    chirp: 1,
    repeats: null,
  });
});

test('Settings offers a Ladder only what it plays', async () => {
  act(() => useSettings.getState().change({ mode: 'ladder', callers: 8 }));
  await openTab('Settings');
  expect(screen.getByText('Repeats')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Unlimited' })).toBeNull();
  await pressButton('Decrease Callers');
  expect(useSettings.getState().settings.callers).toBe(2);
  await pressButton('Increase Callers');
  await pressButton('Increase Callers');
  expect(useSettings.getState().settings.callers).toBe(3);
});

test.each([
  ['Leaderboard', /no leaderboard server/],
  ['Account', /no leaderboard server/],
  ['About', /How scoring works/],
])(
  'with no server address, the menu’s %s works offline',
  async (name, words) => {
    await chooseFromMenu(name);
    expect(screen.getByText(words)).toBeOnTheScreen();
  },
);

const visibleTitle = () => screen.getAllByRole('heading')[0];
const TAPE_LINK = `${config.scheme}://tape/2024-03-01-slow`;

test('a tape’s link opens over any screen with Home behind it, and no other link opens', async () => {
  await chooseFromMenu('About');
  await openLink(`${config.scheme}://run`);
  expect(visibleTitle()).toHaveTextContent('About');

  await openLink(TAPE_LINK);
  expect(screen.getByTestId('start-tape')).toBeOnTheScreen();
  await openLink(
    `${config.scheme}://tape/CHYAAAAAB9MGWENAARWXJAAYJQ?name=Week%203`,
  );
  expect(screen.getByTestId('tape-title')).toHaveTextContent('Week 3');
  await pressBack();
  expect(screen.getByTestId('start-run')).toBeOnTheScreen();
});

test('a tape is stored as complete as soon as its sound ends', async () => {
  const { code } = makeTape({ ...DEFAULT_RUN_SETTINGS, runLengthSec: 60 }, 1);
  await openLink(`${config.scheme}://tape/${code}`);
  await pressId('start-tape');
  await pass(58_500);
  // An entry puts the next timed write off until well after the sound.
  enter('QRZ');
  await pass(1800);
  expect(screen.getByText(/The tape is over/)).toBeOnTheScreen();
  const { history } = jest.requireActual('@/services/storage/device');
  const [stored] = await history.loadMany(await history.refs());
  expect(stored.value).toMatchObject({ ending: 'unfinished', complete: true });
});

test('a background, a call and a kill each end a run, and a restart by a link finds them all', async () => {
  async function copyOne() {
    await pressId('start-run');
    enter(FIRST);
    await pass(500);
  }
  await copyOne();
  await pass(120_000);
  await pass(1500);
  await pressId('go-home');

  await copyOne();
  await appBecomes('background');
  await appBecomes('active');
  await pressId('go-home');

  await copyOne();
  await interrupt();
  await pressId('go-home');

  await copyOne();
  phone.launchUrl = TAPE_LINK;
  await restart();
  expect(screen.getByTestId('start-tape')).toBeOnTheScreen();
  await pressBack();

  expect(text('home-best')).toBe('26');
  await openTab('Bests');
  await pressId('bests-row');
  expect(screen.getAllByTestId('run-row')).toHaveLength(4);
  const { history } = jest.requireActual('@/services/storage/device');
  const runs = await history.loadMany(await history.refs());
  expect(runs.map(({ value }) => [value.ending, value.total]).sort()).toEqual([
    ['background', 26],
    ['interrupted', 26],
    ['timeUp', 26],
    ['unfinished', 26],
  ]);
});
