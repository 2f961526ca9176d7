import { phone } from './testing/phone';
import { resetServer, sent } from './testing/server';

import { afterEach, beforeEach, expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { setItemAsync } from 'expo-secure-store';

import { bundledPool } from '@/data/bundledList';

import {
  chooseFromMenu,
  enter,
  launchFresh,
  pass,
  pressButton,
  pressId,
  restart,
  setOnline,
  shutDown,
} from './testing/operate';

beforeEach(() => {
  resetServer();
  return launchFresh();
});
afterEach(shutDown);

const fill = (label, typed) =>
  fireEvent.changeText(screen.getByLabelText(label), typed);

async function signUp() {
  await chooseFromMenu('Account');
  fill('Username', ' Operator ');
  fill('Password', 'long enough');
  await pressButton('Create account');
  expect(screen.getByText('Signed in as operator')).toBeOnTheScreen();
}

async function saveCallsign(typed) {
  fill('Callsign', typed);
  await pressButton('Save callsign');
}

async function playRun() {
  await pressId('start-run');
  await pass(3000);
  enter(bundledPool(122)(0).call);
  await pass(120_000);
  await pass(1500);
}

test('the token is only in the keystore, and leaves it on signing out', async () => {
  await signUp();
  expect(setItemAsync).toHaveBeenCalledWith(
    expect.any(String),
    expect.stringContaining('secret-token'),
    { keychainAccessible: 'this device only' },
  );
  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(rows)).not.toContain('secret-token');

  await saveCallsign('ABC');
  expect(screen.getByText(/A callsign has 3 to 10/)).toBeOnTheScreen();
  await saveCallsign('k1abc ');
  expect(sent('put /profile')).toMatchObject([{ data: { callsign: 'K1ABC' } }]);

  await pressButton('Sign out');
  expect(phone.keystore.size).toBe(0);
});

test('the sign-in, the queue and the board outlive a restart, and a reconnect publishes', async () => {
  await signUp();
  await saveCallsign('K1ABC');
  await pressButton('Back');
  await playRun();
  await pressButton('Publish');
  await pressButton('Leaderboard');
  expect(screen.getByTestId('score-row')).toHaveTextContent(/K1ABCYou/);

  await pressButton('Back');
  await pressId('go-home');
  await setOnline(false);
  await playRun();
  await pressButton('Publish');
  await restart();
  expect(screen.getByTestId('queue-notice')).toHaveTextContent(
    /1 run is not yet published.*when you are back online/,
  );
  await chooseFromMenu('Leaderboard');
  expect(screen.getByText(/Showing the scores last fetched/)).toBeOnTheScreen();
  expect(screen.getByTestId('score-row')).toHaveTextContent(/K1ABCYou/);

  await setOnline(true);
  await pass(500);
  expect(screen.getAllByTestId('score-row')).toHaveLength(2);
  expect(sent('post /scores').map(({ token }) => token)).toEqual(
    Array(2).fill('Bearer secret-token'),
  );
  await pressButton('Back');
  expect(screen.queryByTestId('queue-notice')).toBeNull();
});
