import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { clientOf, PASSWORD, signIn, signUp } from '../testing/client';
import { skipAhead } from '../testing/clock';
import { dump, startServer } from '../testing/server';
import { emptyStorage, ENGINES } from '../testing/storage';
import { SESSION_LIFETIME_MS } from './sessions';

describe.each(ENGINES)('accounts on %s', (engine) => {
  const start = async () => startServer(await emptyStorage(engine));

  test('the callsign is null until set, and is saved tidied', async () => {
    const { url } = await start();
    const ann = await signUp(url, 'ann', null);
    expect((await signIn(url, 'ann')).data).toEqual({
      token: expect.any(String),
      userId: ann.userId,
      callsign: null,
    });

    const saved = await ann.api.put('/profile', { callsign: 'k1abc ' });
    expect(saved.data).toEqual({ callsign: 'K1ABC' });
    expect((await signIn(url, 'ann')).data.callsign).toBe('K1ABC');
  });

  test('another device sees a changed callsign', async () => {
    const { url } = await start();
    const { api, userId } = await signUp(url);
    const tablet = clientOf(url, (await signIn(url, 'ann')).data.token);
    await tablet.put('/profile', { callsign: 'W2XYZ' });
    expect((await api.get('/me')).data).toEqual({ userId, callsign: 'W2XYZ' });
  });

  test('a deleted account can be told from an expired sign-in, and from an unknown id', async () => {
    const { url, guest } = await start();
    const [ann, bob] = [await signUp(url), await signUp(url, 'bob')];
    await ann.api.delete('/me');
    skipAhead(SESSION_LIFETIME_MS);
    const exists = async (id) => (await guest.get(`/accounts/${id}`)).data;
    expect(await exists(ann.userId)).toEqual({ exists: false, deleted: true });
    expect(await exists(bob.userId)).toEqual({ exists: true, deleted: false });
    for (const unknown of [randomUUID(), '%00'])
      expect(await exists(unknown)).toEqual({ exists: false, deleted: false });
  });

  test('an invalid callsign is refused and saves nothing', async () => {
    const { url } = await start();
    const ann = await signUp(url);
    const reply = await ann.api.put('/profile', { callsign: 'ABC' });
    expect(reply.status).toBe(400);
    expect(reply.data.message).toContain('such as K1ABC');
    expect((await signIn(url, 'ann')).data.callsign).toBe('K1ABC');
  });

  test('a callsign is not reserved by whoever declares it first', async () => {
    const { url } = await start();
    await signUp(url, 'ann', 'K1ABC');
    await signUp(url, 'bob', 'K1ABC');
    expect((await signIn(url, 'bob')).data.callsign).toBe('K1ABC');
  });

  test('usernames ignore case and outer spaces', async () => {
    const { url, guest } = await start();
    const { userId } = await signUp(url, ' Änne ');
    expect((await signIn(url, 'ÄNNE')).data.userId).toBe(userId);
    expect(
      await guest.post('/auth/signup', {
        username: 'änne',
        password: PASSWORD,
      }),
    ).toMatchObject({
      status: 409,
      data: {
        message: 'That username is taken. If it is yours, sign in instead.',
      },
    });
  });

  test('of simultaneous sign-ups for a username, one succeeds', async () => {
    const { guest } = await start();
    const replies = await Promise.all(
      [1, 2, 3].map(() =>
        guest.post('/auth/signup', { username: 'ann', password: PASSWORD }),
      ),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  });

  test('a username that looks like SQL is only text', async () => {
    const { url } = await start();
    const username = `x'; drop table "users"; --`;
    const { userId } = await signUp(url, username);
    expect((await signIn(url, username)).data.userId).toBe(userId);
    expect((await signIn(url, `' or 1=1 --`)).status).toBe(401);
  });

  test('a wrong password and an unknown username get the same 401', async () => {
    const { url } = await start();
    await signUp(url);
    const refusal = {
      status: 401,
      data: { message: 'Wrong username or password.' },
    };
    expect(await signIn(url, 'ann', 'not the password')).toMatchObject(refusal);
    expect(await signIn(url, 'nobody')).toMatchObject(refusal);
  });

  test('signing out ends that session and no other', async () => {
    const { url } = await start();
    const phone = (await signUp(url)).api;
    const tablet = clientOf(url, (await signIn(url, 'ann')).data.token);

    expect((await phone.post('/auth/signout')).status).toBe(204);
    expect((await phone.get('/me/scores')).status).toBe(401);
    expect((await tablet.get('/me/scores')).status).toBe(200);
  });

  test('a token lasts while it is in use, and expires when it is not', async () => {
    const { url } = await start();
    const { api } = await signUp(url);
    for (let quarter = 0; quarter < 4; quarter++) {
      skipAhead(SESSION_LIFETIME_MS - 60_000);
      expect((await api.get('/me')).status).toBe(200);
    }
    skipAhead(SESSION_LIFETIME_MS);
    expect((await api.get('/me')).status).toBe(401);
  });

  test("a changed password signs out the account's other devices, and nobody else", async () => {
    const { url } = await start();
    const [{ api }, bob] = [await signUp(url), await signUp(url, 'bob')];
    const tablet = clientOf(url, (await signIn(url, 'ann')).data.token);
    const change = { password: PASSWORD, newPassword: 'brand new' };
    expect((await api.put('/me/password', change)).status).toBe(204);
    const replies = await Promise.all([
      api.get('/me'),
      bob.api.get('/me'),
      signIn(url, 'ann', 'brand new'),
      tablet.get('/me'),
      signIn(url, 'ann'),
    ]);
    expect(replies.map(({ status }) => status)).toEqual([
      200, 200, 200, 401, 401,
    ]);
  });

  test('changing a password needs the current one, and guesses at it are limited', async () => {
    const { url, db } = await startServer({
      ...(await emptyStorage(engine)),
      RATE_LIMIT_GUESSES: '2',
    });
    const { api } = await signUp(url);
    const before = await dump(db);
    const change = async (password, newPassword = 'brand new') =>
      (await api.put('/me/password', { password, newPassword })).status;
    expect([
      await change(PASSWORD, 'short'),
      await change('a'),
      await change('b'),
      await change('c'),
    ]).toEqual([400, 403, 403, 429]);
    expect(await dump(db)).toBe(before);
  });

  test('the database holds no password or token', async () => {
    const { url, db } = await start();
    const { token } = await signUp(url);
    const rows = await dump(db);
    expect(rows).toContain('scrypt$');
    expect(rows).not.toContain(PASSWORD);
    expect(rows).not.toContain(token);
  });

  test('deleting an account removes all that is its own and no more', async () => {
    const { url, db } = await start();
    await (await signUp(url, 'bob')).publish();
    const before = await dump(db);
    const ann = await signUp(url, 'ann');
    await ann.publish();

    expect((await ann.api.delete('/me')).status).toBe(204);
    expect(await dump(db)).toBe(before);
    expect((await ann.api.get('/me/scores')).status).toBe(401);
  });
});
