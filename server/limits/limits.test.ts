import type { AxiosResponse } from 'axios';
import { describe, expect, test } from 'vitest';

import { clientOf, PASSWORD, signUp, submissionOf } from '../testing/client';
import { skipAhead } from '../testing/clock';
import { startServer } from '../testing/server';
import { emptyStorage, ENGINES, type Env } from '../testing/storage';

const BEHIND_PROXY = { TRUST_PROXY: 'loopback' };

/** Sends credentials with the header in which a proxy names its client. */
const attempt = (
  url: string,
  {
    path = '/auth/signin',
    username = 'ann',
    password = 'a wrong guess',
    from = '192.0.2.1',
  } = {},
) =>
  clientOf(url).post(
    path,
    { username, password },
    { headers: { 'x-forwarded-for': from } },
  );

const statusOf = async (reply: Promise<AxiosResponse>) => (await reply).status;

describe.each(ENGINES)('rate limits on %s', (engine) => {
  async function start(settings: Env) {
    const env = { ...(await emptyStorage(engine)), ...settings };
    return { ...(await startServer(env)), env };
  }

  test('guessing is stopped until the time in Retry-After', async () => {
    const { url } = await start({ RATE_LIMIT_GUESSES: '1' });
    await signUp(url);
    skipAhead(0);
    expect(await statusOf(attempt(url))).toBe(401);

    skipAhead(100_000);
    expect(await attempt(url, { password: PASSWORD })).toMatchObject({
      status: 429,
      headers: { 'retry-after': '500' },
      data: { message: 'Too many attempts. Try again in 9 minutes.' },
    });
    skipAhead(500_000);
    expect(await statusOf(attempt(url, { password: PASSWORD }))).toBe(200);
  });

  test('a right password is not counted as a guess', async () => {
    const { url } = await start({
      RATE_LIMIT_GUESSES: '1',
      RATE_LIMIT_GUESSES_ANYWHERE: '1',
    });
    await signUp(url);
    expect(await statusOf(attempt(url, { password: PASSWORD }))).toBe(200);
    expect(await statusOf(attempt(url, { password: PASSWORD }))).toBe(200);
  });

  test('simultaneous guesses at two instances share one allowance', async () => {
    const { url, env } = await start({ RATE_LIMIT_GUESSES: '2' });
    const urls = [url, (await startServer(env)).url];
    const statuses = await Promise.all(
      [...urls, ...urls, ...urls].map((each) => statusOf(attempt(each))),
    );
    expect(statuses.sort()).toEqual([401, 401, 429, 429, 429, 429]);
  });

  test('without a configured proxy, X-Forwarded-For is ignored', async () => {
    const { url } = await start({ RATE_LIMIT_GUESSES: '1' });
    await attempt(url, { from: '192.0.2.1' });
    expect(await statusOf(attempt(url, { from: '192.0.2.2' }))).toBe(429);
  });

  test("behind a proxy, one address's guesses do not lock the owner out", async () => {
    const { url } = await start({
      ...BEHIND_PROXY,
      RATE_LIMIT_GUESSES: '1',
      RATE_LIMIT_GUESSES_ANYWHERE: '2',
    });
    await signUp(url);
    await attempt(url);
    expect(await statusOf(attempt(url))).toBe(429);
    const owner = { password: PASSWORD, from: '192.0.2.2' };
    expect(await statusOf(attempt(url, owner))).toBe(200);
  });

  test('behind a proxy, only the address that the proxy added counts', async () => {
    const { url } = await start({ ...BEHIND_PROXY, RATE_LIMIT_GUESSES: '1' });
    await attempt(url, { from: '198.51.100.1, 192.0.2.1' });
    const forged = { from: '198.51.100.2, 192.0.2.1' };
    expect(await statusOf(attempt(url, forged))).toBe(429);
  });

  test('an IPv6 network counts as one address', async () => {
    const { url } = await start({ ...BEHIND_PROXY, RATE_LIMIT_GUESSES: '1' });
    await attempt(url, { from: '2001:db8::1' });
    expect(await statusOf(attempt(url, { from: '2001:db8::2' }))).toBe(429);
  });

  test('guesses at one account are limited across addresses', async () => {
    const { url } = await start({
      ...BEHIND_PROXY,
      RATE_LIMIT_GUESSES_ANYWHERE: '1',
    });
    await attempt(url, { from: '192.0.2.1' });
    expect(await statusOf(attempt(url, { from: '192.0.2.2' }))).toBe(429);
  });

  test('sign-ins from one address are limited across accounts', async () => {
    const { url } = await start({ RATE_LIMIT_SIGN_INS: '1' });
    await attempt(url, { username: 'ann' });
    expect(await statusOf(attempt(url, { username: 'bob' }))).toBe(429);
  });

  test('sign-ups are limited for each address', async () => {
    const { url } = await start({ ...BEHIND_PROXY, RATE_LIMIT_SIGN_UPS: '1' });
    const join = (username: string, from: string) =>
      statusOf(attempt(url, { path: '/auth/signup', username, from }));
    expect(await join('ann', '192.0.2.1')).toBe(200);
    expect(await join('bob', '192.0.2.1')).toBe(429);
    expect(await join('bob', '192.0.2.2')).toBe(200);
  });

  test('publishing is limited for each account, not each address', async () => {
    const { url } = await start({ RATE_LIMIT_SCORES: '1' });
    const [ann, bob] = [await signUp(url, 'ann'), await signUp(url, 'bob')];
    await ann.publish();
    expect(await statusOf(ann.api.post('/scores', submissionOf()))).toBe(429);
    expect(await statusOf(bob.api.post('/scores', submissionOf()))).toBe(200);
  });

  test('by default, a queue of 50 runs can be sent at once', async () => {
    const { url } = await start({});
    const ann = await signUp(url);
    const ids = await Promise.all(
      Array.from({ length: 50 }, () => ann.publish()),
    );
    expect(new Set(ids).size).toBe(50);
  });
});
