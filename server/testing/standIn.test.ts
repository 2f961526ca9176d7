import { expect, onTestFinished, test } from 'vitest';

import { clientOf, idsIn, signUp, submissionOf } from './client';
import { startStandIn } from './standIn';

async function start() {
  const standIn = await startStandIn();
  onTestFinished(() => standIn.close());
  return { standIn, guest: clientOf(standIn.url) };
}

test('rules apply to their route, in order, as often as they say', async () => {
  const { standIn, guest } = await start();
  const route = 'GET /scores';
  standIn.misbehave({ route, times: 1, status: 429, retryAfterSec: 7 });
  standIn.misbehave({ route, html: '<h1>Hotel Wi-Fi</h1>' });

  expect((await guest.get('/health')).status).toBe(200);
  expect(await guest.get('/scores?callers=3')).toMatchObject({
    status: 429,
    headers: { 'retry-after': '7' },
  });
  expect((await guest.get('/scores')).data).toContain('Hotel');
  standIn.behave();
  expect((await guest.get('/scores')).data).toEqual([]);
  expect(standIn.requests).toEqual(['GET /health', route, route, route]);
});

test('a refused score is not stored, but one whose reply is held is', async () => {
  const { standIn, guest } = await start();
  const ann = await signUp(standIn.url);
  const stored = async () => idsIn(await guest.get('/scores'));
  const route = 'POST /scores';
  standIn.misbehave({ route, times: 1, status: 422, message: 'No.' });
  standIn.misbehave({ route, delayMs: 3_600_000 });

  const refused = await ann.api.post('/scores', submissionOf());
  expect(refused.data).toEqual({ message: 'No.' });
  expect(await stored()).toEqual([]);

  const giveUp = new AbortController();
  const held = ann.api.post('/scores', submissionOf(), {
    signal: giveUp.signal,
  });
  await expect.poll(stored).toHaveLength(1);
  giveUp.abort();
  await expect(held).rejects.toThrow('canceled');
});
