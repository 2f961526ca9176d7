import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { startStandIn } from '@/server/testing/standIn';
import { PublishQueue } from '@/services/storage/publishQueue';
import { plainRun } from '@/services/storage/testing/runs';
import { historyOn, MemoryStore, rowsOn } from '@/tools/simulation/memoryStore';

import { ApiClient } from './client';
import { Unreachable } from './failure';
import { hasGivenUp, Publisher } from './publisher';

const POST = 'POST /scores';
const RUN = plainRun(1, { total: 250 });
const PASSWORD = 'long enough';

let server, store, app;

/** The app as it starts, on whatever the device has stored. */
function launch({ userId = null, token = null } = {}) {
  const api = Object.assign(new ApiClient(server.url), { token });
  const [history, queue] = [historyOn(store), new PublishQueue(rowsOn(store))];
  app = { api, history, queue, userId, token, online: true };
  const sender = () => (app.online ? app.userId : null);
  app.publisher = new Publisher({ api, history, queue, sender, onChange() {} });
}

async function signIn(username, route = 'signup') {
  launch(
    await new ApiClient(server.url).signIn(route, {
      username,
      password: PASSWORD,
    }),
  );
  await app.api.setCallsign('K1ABC');
}

async function publish(run = RUN) {
  await app.history.save(run);
  await app.publisher.enqueue(run, app.userId);
  await app.publisher.flush();
}

const posts = () =>
  server.requests.filter((request) => request === POST).length;
const storedRun = async () => (await app.history.load(RUN)).value;
const board = async () =>
  (await new ApiClient(server.url).leaderboard({}, 0)).map(
    ({ total }) => total,
  );

beforeEach(async () => {
  [server, store] = [await startStandIn(), new MemoryStore()];
  await signIn('first');
});
afterEach(() => server.close());

test('a published run keeps its remote id and leaves the queue', async () => {
  await publish();
  const [score] = await app.api.ownScores(0);
  expect(await storedRun()).toMatchObject({
    published: true,
    remoteId: score.id,
  });
  expect(await app.queue.find(RUN)).toBeNull();
});

test('a time-out after the server stored the score publishes it once', async () => {
  const { history, queue, userId, token } = app;
  const api = Object.assign(new ApiClient(server.url, 300), { token });
  app.publisher = new Publisher({
    api,
    history,
    queue,
    sender: () => userId,
    onChange() {},
  });
  server.misbehave({ route: POST, times: 1, delayMs: 1500 });
  await publish();
  expect([await queue.find(RUN), await board()]).toMatchObject([
    { attempts: 1 },
    [250],
  ]);
  launch(app);
  await app.publisher.flush();
  expect([(await storedRun()).published, await board()]).toEqual([true, [250]]);
});

test('after five 5xx replies it gives up, until Retry', async () => {
  server.misbehave({ route: POST, status: 503, message: 'Down' });
  await publish();
  for (let launches = 0; launches < 7; launches++) {
    launch(app);
    await app.publisher.flush();
  }
  const entry = await app.queue.find(RUN);
  expect([posts(), hasGivenUp(entry), entry.lastError]).toEqual([
    5,
    true,
    'Down',
  ]);
  server.behave();
  await publish();
  expect(await board()).toEqual([250]);
});

test('401 pauses the queue, counts nothing, and asks for sign-in', async () => {
  app.api.onTokenRefused = vi.fn();
  server.misbehave({ route: POST, times: 1, status: 401 });
  await publish();
  expect(app.api.onTokenRefused).toHaveBeenCalledOnce();
  expect(await app.queue.find(RUN)).toMatchObject({ attempts: 0 });
  await signIn('first', 'signin');
  await app.publisher.flush();
  expect(await board()).toEqual([250]);
});

test.each([408, 429])(
  '%i is retried by itself, and not before Retry-After',
  async (status) => {
    server.misbehave({ route: POST, times: 1, status, retryAfterSec: 2 });
    await publish();
    await publish(plainRun(2, { total: 100 }));
    expect(posts()).toBe(1);
    await expect.poll(board, { timeout: 10_000 }).toEqual([250, 100]);
  },
);

test('a refusal drops the entry and keeps the message and the run', async () => {
  await publish({ ...RUN, total: 9_000_000 });
  expect(await app.queue.find(RUN)).toBeNull();
  expect(await storedRun()).toMatchObject({
    published: false,
    unlisted: { reason: 'refused', message: expect.stringMatching(/\w+ \w+/) },
  });
});

test('a score that its owner deleted shows as removed', async () => {
  await publish();
  await app.api.deleteScore((await storedRun()).remoteId);
  await publish();
  expect([(await storedRun()).unlisted, await board()]).toEqual([
    { reason: 'removed' },
    [],
  ]);
});

test("a second account never sends the first one's queue", async () => {
  app.online = false;
  await publish();
  await signIn('second');
  await app.publisher.flush();
  expect(posts()).toBe(0);
  await signIn('first', 'signin');
  await app.publisher.flush();
  expect(await app.api.ownScores(0)).toHaveLength(1);
});

test('offline, no attempt is made or counted', async () => {
  app.online = false;
  await publish();
  expect([posts(), await app.queue.find(RUN)]).toMatchObject([
    0,
    { attempts: 0 },
  ]);
});

test("a captive portal's page counts as unreachable", async () => {
  for (const route of [POST, 'GET /scores'])
    server.misbehave({ route, html: '<h1>Hotel Wi-Fi</h1>' });
  await publish();
  expect([await app.queue.find(RUN), await storedRun()]).toMatchObject([
    { attempts: 1 },
    { published: false },
  ]);
  await expect(board()).rejects.toBeInstanceOf(Unreachable);
});

test('deleting a run deletes its queued publish', async () => {
  app.online = false;
  await publish();
  await app.history.deleteRun(RUN);
  expect(await app.queue.find(RUN)).toBeNull();
});
