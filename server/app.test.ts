import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { errorBodySchema } from '@/core/api/errorBody';
import { MAX_RUN_IDS } from '@/core/api/scores';

import { SESSION_LIFETIME_MS } from './accounts/sessions';
import { MAX_BODY_BYTES } from './http/bodies';
import { MAX_SCORE_BYTES } from './scores/verify';
import {
  clientOf,
  PASSWORD,
  signIn,
  signUp,
  submissionOf,
} from './testing/client';
import { skipAhead } from './testing/clock';
import { dump, startServer, startWithAnn } from './testing/server';
import { ENGINES, type Env } from './testing/storage';

/** Sends the text as it is, which axios would otherwise mend. */
const verbatim = (data: string, type = 'application/json') => ({
  data,
  headers: { 'content-type': type },
  transformRequest: [],
});

const ROUTES_WITH_BODY = [
  { method: 'POST', url: '/auth/signup', limit: MAX_BODY_BYTES },
  { method: 'POST', url: '/auth/signin', limit: MAX_BODY_BYTES },
  { method: 'PUT', url: '/profile', limit: MAX_BODY_BYTES },
  { method: 'POST', url: '/scores', limit: MAX_SCORE_BYTES },
];

function expectRefusal(reply: AxiosResponse, status: number): void {
  const { method, url, data = '' } = reply.config;
  expect(reply.status, `${method} ${url} ${data.slice(0, 200)}`).toBe(status);
  expect(errorBodySchema.strict().parse(reply.data).message).toMatch(
    /^[A-Z].*\.$/,
  );
}

describe.each(ENGINES)('the app on %s', (engine) => {
  async function start(settings: Env = {}) {
    const server = await startWithAnn(engine, settings);
    return { ...server, scoreId: await server.ann.publish() };
  }

  test('an unreadable or oversized body is refused and changes nothing', async () => {
    const { db, ann } = await start();
    const before = await dump(db);
    const acceptable = {
      ...submissionOf(),
      username: 'bob',
      password: PASSWORD,
      callsign: 'W2XYZ',
    };
    const bodies: [number, AxiosRequestConfig][] = [
      [400, {}],
      [400, verbatim('{"username": ')],
      [400, verbatim('null')],
      [400, verbatim('[]')],
      [400, verbatim('{}')],
      [400, verbatim('{"__proto__": {"callsign": "W2XYZ"}}')],
      [415, verbatim(JSON.stringify(acceptable), 'text/plain')],
    ];
    for (const { limit, ...route } of ROUTES_WITH_BODY) {
      const data = { ...acceptable, padding: 'x'.repeat(limit) };
      expectRefusal(await ann.api({ ...route, data }), 413);
      for (const [status, body] of bodies) {
        expectRefusal(await ann.api({ ...route, ...body }), status);
      }
    }
    expect(await dump(db)).toBe(before);
  });

  test('a value out of range is refused and changes nothing', async () => {
    const { db, ann } = await start();
    const before = await dump(db);
    for (const credentials of [
      { username: 'bob', password: 'short' },
      { username: '   ', password: PASSWORD },
      { username: 'bo\0b', password: PASSWORD },
      { username: 'b'.repeat(65), password: PASSWORD },
    ]) {
      expectRefusal(await ann.api.post('/auth/signup', credentials), 400);
    }
    for (const change of [
      { total: -1 },
      { total: 1.5 },
      { total: '250' },
      { callers: 11 },
      { runId: '\0' },
      { algoVersion: 0 },
      { setup: {} },
    ]) {
      const submission = { ...submissionOf(), ...change };
      expectRefusal(await ann.api.post('/scores', submission), 400);
    }
    for (const query of [
      'callers=11',
      'callers=1&callers=2',
      'wpmBand=25',
      'runLengthSec=61',
      'algoVersion=99999999999',
      'limit=0',
      'limit=many',
      'offset=-1',
      'best=perhaps',
      'setupSignature=abc',
    ]) {
      expectRefusal(await ann.api.get(`/scores?${query}`), 400);
    }
    expectRefusal(await ann.api.delete('/scores/%00'), 404);
    expectRefusal(await ann.api.delete('/scores/%zz'), 400);
    expectRefusal(await ann.api.get('/tapes/%00/scores'), 400);
    for (const runIds of ['', '%00', Array(MAX_RUN_IDS + 1).fill('run')]) {
      expectRefusal(await ann.api.get(`/me/runs?runIds=${runIds}`), 400);
    }
    expectRefusal(await ann.api.get('/nowhere'), 404);
    expect(await dump(db)).toBe(before);
  });

  test('no value in a score or a query makes the server fail', async () => {
    const { ann } = await start();
    const values = fc.oneof(
      fc.jsonValue({ maxDepth: 1, stringUnit: 'binary-ascii' }),
      fc.maxSafeInteger(),
    );
    const names = fc.constantFrom(
      ...Object.keys(submissionOf()),
      ...[
        'wpmBand',
        'runLengthSec',
        'limit',
        'offset',
        'best',
        'replayed',
        'record',
        'tape',
      ],
    );
    await fc.assert(
      fc.asyncProperty(names, values, async (name, value) => {
        const field = { [name]: value };
        const replies = [
          await ann.api.post('/scores', { ...submissionOf(), ...field }),
          await ann.api.get('/scores', { params: field }),
        ];
        for (const { status } of replies) {
          expect([200, 400, 422]).toContain(status);
        }
      }),
      { numRuns: 60 },
    );
  });

  test('a request without a valid token is refused and changes nothing', async () => {
    const { url, db, guest, ann, scoreId } = await start();
    const before = await dump(db);
    const { tokenHash } = await db
      .selectFrom('sessions')
      .select('tokenHash')
      .executeTakeFirstOrThrow();

    for (const api of [
      guest,
      clientOf(url, ann.userId),
      clientOf(url, tokenHash),
    ]) {
      expectRefusal(await api.post('/auth/signout'), 401);
      expectRefusal(await api.put('/profile', { callsign: 'W2XYZ' }), 401);
      expectRefusal(await api.post('/scores', submissionOf()), 401);
      for (const path of [
        '',
        '/scores',
        '/rank',
        '/runs',
        '/tapes/2025-01-01-slow',
      ]) {
        expectRefusal(await api.get(`/me${path}`), 401);
      }
      expectRefusal(await api.delete(`/scores/${scoreId}`), 401);
      expectRefusal(await api.delete('/me'), 401);
    }
    expect(await dump(db)).toBe(before);
  });

  test('a request that needs no body may still name a content type', async () => {
    const { ann } = await start();
    const request = { method: 'POST', url: '/auth/signout', ...verbatim('') };
    expect((await ann.api(request)).status).toBe(204);
  });

  test('logs hold no secret, and a failure shows its cause only there', async () => {
    const { url, db, ann, logLines } = await start({ LOG_LEVEL: 'info' });
    await signIn(url, 'ann');
    await ann.api.get(`/${ann.token}?token=${ann.token}`);
    await ann.api.get(`/%zz${ann.token}`);
    await ann.api({
      method: 'POST',
      url: '/auth/signin',
      ...verbatim(`{"password": ${PASSWORD}}`),
    });
    await db.schema.alterTable('users').renameTo('elsewhere').execute();
    expect(
      await ann.api.post('/auth/signup', {
        username: 'bob',
        password: PASSWORD,
      }),
    ).toMatchObject({
      status: 500,
      data: { message: 'Something went wrong on the server. Try again later.' },
    });

    const log = logLines.join('');
    expect(log).toContain('"route":"/auth/signin"');
    expect(log).toMatch(/no such table|does not exist/);
    for (const secret of [PASSWORD, ann.token, 'scrypt$']) {
      expect(log).not.toContain(secret);
    }
  });

  test('health follows the database', async () => {
    const { guest, db } = await start();
    expect((await guest.get('/health')).data).toEqual({ status: 'ok' });
    await db.destroy();
    expectRefusal(await guest.get('/health'), 503);
  });

  test('a start clears expired sessions and counters, and keeps live ones', async () => {
    const { url, db, env } = await start();
    skipAhead(SESSION_LIFETIME_MS);
    const bob = await signUp(url, 'bob');
    await startServer(env);

    const sessions = db.selectFrom('sessions').select('userId');
    expect(await sessions.execute()).toEqual([{ userId: bob.userId }]);
    const counters = db.selectFrom('rateCounters').select('hits');
    expect(await counters.execute()).toEqual([{ hits: 1 }]);
  });
});
