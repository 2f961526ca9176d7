import './testing/phone';

import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { deleteItemAsync, setItemAsync } from 'expo-secure-store';

import { api } from '@/services/api/server';

import {
  chooseFromMenu,
  launchFresh,
  pass,
  pressButton,
  pressId,
  shutDown,
} from './testing/operate';

jest.mock('expo-secure-store');
// The client itself is tested against the server; here it only has to answer.
jest.mock('@/services/api/server', () => {
  const scores = [];
  const list = async () => [...scores];
  return {
    hasServer: true,
    api: {
      signIn: async () => ({
        token: 'secret-token',
        userId: 'me',
        callsign: null,
      }),
      signOut: async () => {},
      setCallsign: jest.fn(async (callsign) => callsign),
      async publish({ id, total, setup, startedAt }) {
        scores.push({
          ...setup,
          id,
          total,
          userId: 'me',
          callsign: 'K1ABC',
          createdAt: startedAt,
        });
        return id;
      },
      leaderboard: list,
      ownScores: list,
    },
  };
});

beforeEach(launchFresh);
afterEach(shutDown);

const fill = (label, typed) =>
  fireEvent.changeText(screen.getByLabelText(label), typed);

test('an operator signs up, sets a callsign, publishes, and signs out', async () => {
  await chooseFromMenu('Account');
  fill('Username', ' Operator ');
  fill('Password', 'long enough');
  await pressButton('Create account');
  expect(screen.getByText('Signed in as operator')).toBeOnTheScreen();
  expect(setItemAsync).toHaveBeenCalledWith(
    expect.any(String),
    expect.stringContaining('secret-token'),
  );
  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(rows)).not.toContain('secret-token');

  fill('Callsign', 'ABC');
  await pressButton('Save callsign');
  expect(screen.getByText(/A callsign has 3 to 10/)).toBeOnTheScreen();
  fill('Callsign', 'k1abc ');
  await pressButton('Save callsign');
  expect(api.setCallsign.mock.calls).toEqual([['K1ABC']]);

  await pressButton('Back');
  await pressId('start-run');
  await pass(120_000);
  await pass(500);
  await pressButton('Publish');
  await pressButton('Leaderboard');
  expect(screen.getByTestId('score-row')).toHaveTextContent(/K1ABCYou/);

  await pressButton('Back');
  await pressId('go-home');
  await chooseFromMenu('Account');
  await pressButton('Sign out');
  expect([deleteItemAsync.mock.calls.length, api.token]).toEqual([1, null]);
});
