import { phone } from './testing/phone';

import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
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

const mockServer = { callsign: null, scores: [], requests: [] };

// The clients are tested against the real server; here it only has to answer.
function mockAnswer({ method = 'get', url, data, headers }) {
  const route = `${method} ${url}`;
  mockServer.requests.push({ route, data, token: headers?.Authorization });
  const account = { userId: 'me', callsign: mockServer.callsign };
  const routes = {
    'post /auth/signup': () => ({ ...account, token: 'secret-token' }),
    'post /auth/signout': () => '',
    'put /profile': () => ({ callsign: (mockServer.callsign = data.callsign) }),
    'post /scores'() {
      const createdAt = new Date().toISOString();
      const { runId: id, setup } = data;
      const listed = { id, createdAt, replayed: true, tape: null };
      mockServer.scores.push({ ...setup, ...data, ...account, ...listed });
      return { id };
    },
    'get /me': () => account,
    'get /me/rank': () => ({ own: null }),
    'get /me/runs': () =>
      mockServer.scores.map((score) => ({ runId: score.runId, score })),
    'get /me/scores': () => mockServer.scores,
    'get /scores': () => mockServer.scores,
  };
  return routes[route]();
}

jest.mock('@/services/api/server', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://pileup.example';
  return jest.requireActual('@/services/api/server');
});
jest.mock('@/services/api/transport', () => ({
  ...jest.requireActual('@/services/api/transport'),
  transportTo: () => async (reply, request) => {
    const { Unreachable } = jest.requireActual('@/services/api/failure');
    if (!mockServer.isReachable()) throw new Unreachable();
    return reply.parse(mockAnswer(request));
  },
}));

beforeEach(() => {
  Object.assign(mockServer, { callsign: null, scores: [], requests: [] });
  mockServer.isReachable = () => phone.online;
  return launchFresh();
});
afterEach(shutDown);

const fill = (label, typed) =>
  fireEvent.changeText(screen.getByLabelText(label), typed);
const sent = (route) =>
  mockServer.requests.filter((request) => request.route === route);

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
