// The clients are tested against the real server. For the screens, it only has to answer.
import { jest } from '@jest/globals';

import { phone as mockPhone } from './phone';

const mockServer = {};
export const server = mockServer;

export const resetServer = () =>
  Object.assign(server, {
    callsign: null,
    scores: [],
    requests: [],
    /** The ids of the accounts that it does not know. */
    unknown: [],
    /** By route, the status and message of an error, or 'lost' for no reply. */
    failures: {},
  });

export const sent = (route) =>
  server.requests.filter((request) => request.route === route);

function mockAnswer(route, data) {
  const account = { userId: 'me', callsign: server.callsign };
  const [, userId] = /^get \/accounts\/(.*)/.exec(route) ?? [];
  if (userId)
    return { exists: !server.unknown.includes(userId), deleted: false };
  const routes = {
    'post /auth/signup': () => ({ ...account, token: 'secret-token' }),
    'post /auth/signout': () => '',
    'put /profile': () => ({ callsign: (server.callsign = data.callsign) }),
    'post /scores'() {
      const createdAt = new Date().toISOString();
      const { runId: id, setup } = data;
      const listed = { id, createdAt, replayed: true, tape: null };
      server.scores.push({ ...setup, ...listed, ...data, ...account });
      return { id };
    },
    'get /me': () => account,
    'get /me/rank': () => ({ own: null }),
    'get /me/runs': () =>
      server.scores.map((score) => ({ runId: score.runId, score })),
    'get /me/scores': () => server.scores,
    'get /scores': () => server.scores,
    'get /me/tapes/CODE': () => ({ own: null }),
    'get /tapes/CODE': () => ({ ranked: 0, unranked: 0 }),
    'get /tapes/CODE/scores': () => [],
  };
  return routes[route.replace(/(?<=tapes\/)[^/]+/, 'CODE')]();
}

jest.mock('@/services/api/server', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://pileup.example';
  return jest.requireActual('@/services/api/server');
});
jest.mock('@/services/api/transport', () => ({
  ...jest.requireActual('@/services/api/transport'),
  transportTo: () => async (reply, request) => {
    const { ErrorReply, Unreachable } = jest.requireActual(
      '@/services/api/failure',
    );
    const { method = 'get', url, data, headers } = request;
    const route = `${method} ${url}`;
    const failure = mockServer.failures[route];
    if (!mockPhone.online || failure === 'lost') throw new Unreachable();
    mockServer.requests.push({ route, data, token: headers?.Authorization });
    if (failure) throw new ErrorReply(failure.message, failure.status, null);
    return reply.parse(mockAnswer(route, data));
  },
}));
