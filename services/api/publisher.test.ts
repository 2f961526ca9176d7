import { afterEach, describe, expect, test, vi } from 'vitest';

import { DEFAULT_SETTINGS } from '@/core/settings';
import { dailyTape } from '@/core/tape/daily';
import { tapeSettings } from '@/core/tape/tape';
import { format1Texts } from '@/services/storage/testing/browser';
import sample from '@/services/storage/testing/format1.json';
import { simulatedRun } from '@/tools/simulation/operator';

import { stageOf } from './attempts';
import { Unreachable } from './failure';
import { honestRun } from './testing/device';
import { POST, signedUp } from './testing/signedUp';

afterEach(() => vi.useRealTimers());

const holdTheClock = () =>
  vi.useFakeTimers({ toFake: ['Date', 'setTimeout', 'clearTimeout'] });

async function wait(device, ms) {
  vi.advanceTimersByTime(ms);
  await device.idle();
}

describe('sending', () => {
  test('a run is posted with its record, keeps its id, and leaves the queue', async () => {
    const { device, board } = await signedUp();
    const run = await device.playAndPublish();
    const [score] = await board();
    expect(score).toMatchObject({ total: run.total, replayed: true });
    expect(await device.stored(run)).toMatchObject({
      published: true,
      remoteId: score.id,
    });
    expect(await device.queue.entries()).toEqual([]);
  });

  test('a run from before records is listed, but not as replayed', async () => {
    const { device, board } = await signedUp();
    await device.playAndPublish({ ...honestRun(), log: null, listId: null });
    expect(await board()).toMatchObject([{ replayed: false }]);
  });

  test("a run of a tape with call filters is listed on that tape's board", async () => {
    const { device } = await signedUp();
    const tape = dailyTape('2025-01-01', 'slow');
    const { total } = await device.playAndPublish(
      simulatedRun(tape.seed, tapeSettings(tape, DEFAULT_SETTINGS), 2),
    );
    expect(await device.ownScores()).toMatchObject([
      { total, tape: tape.code },
    ]);
  });

  test('a device of release 1.0 sends its queue, and its published run stays so', async () => {
    const { device } = await signedUp();
    for (const [key, text] of format1Texts()) {
      device.store.texts.set(key, text.replace('user-1', device.userId));
    }
    await device.launch();
    const [{ run: queued }] = sample.queue;
    const [score, ...others] = await device.ownScores();
    expect([score.runId, score.replayed, others]).toEqual([
      queued.id,
      false,
      [],
    ]);
    expect(await device.review(queued)).toMatchObject({
      published: true,
      remoteId: score.id,
      unlisted: null,
    });
    // Release 1.0 stored no owner, so another account may have published it.
    const published = sample.runs.find((run) => run.published);
    expect(await device.review(published)).toMatchObject({
      published: true,
      remoteId: published.remoteId,
    });
  });

  test.each([
    ['is unfinished', { ending: 'unfinished', complete: false }],
    ['was stopped', { ending: 'stopped', complete: false }],
    [
      'has no copy',
      { total: 0, basePoints: 0, challengePoints: 0, results: [] },
    ],
    ['is not standard', honestRun({ speedSpread: 2 })],
  ])('a run that %s is neither queued nor sent', async (_, changes) => {
    const { device, posts } = await signedUp();
    device.confirmAuto();
    const run = await device.playAndPublish({ ...honestRun(), ...changes });
    expect(await device.queue.entries()).toEqual([]);

    const { userId } = device;
    const waits = { attempts: 0, lastError: null, notBefore: 0, retryAt: 0 };
    await device.queue.change(run, () => ({ run, userId, ...waits }));
    await device.launch();
    expect([posts(), await device.queue.entries()]).toEqual([0, []]);
  });

  test('a reply that comes too late publishes the run once', async () => {
    const { device, server, board } = await signedUp(2000);
    server.misbehave({ route: POST, times: 1, delayMs: 3_600_000 });
    const run = await device.playAndPublish();
    expect(await device.queue.find(run)).toMatchObject({ attempts: 1 });
    await device.launch();
    expect((await device.stored(run)).published).toBe(true);
    expect(await board()).toHaveLength(1);
  });

  test('a refusal drops the entry, and keeps the message and the run', async () => {
    const { device } = await signedUp();
    const honest = honestRun();
    const seed = honest.seed + 1;
    const run = await device.playAndPublish({ ...honest, seed });
    expect(await device.queue.entries()).toEqual([]);
    expect(await device.stored(run)).toMatchObject({
      published: false,
      unlisted: { reason: 'refused', message: expect.stringMatching(/\w \w/) },
    });
  });

  test("a captive portal's page counts as unreachable", async () => {
    const { device, server, board } = await signedUp();
    for (const route of [POST, 'GET /scores'])
      server.misbehave({ route, html: '<h1>Hotel Wi-Fi</h1>' });
    const run = await device.playAndPublish();
    expect(await device.queue.find(run)).toMatchObject({ attempts: 1 });
    await expect(board()).rejects.toBeInstanceOf(Unreachable);
  });

  test('offline, no attempt is made or counted until the network returns', async () => {
    const { device, posts, board } = await signedUp();
    await device.setOnline(false);
    const run = await device.playAndPublish();
    const deleted = await device.playAndPublish();
    await device.history.deleteRun(deleted);
    await device.retryAll();
    expect([posts(), await device.queue.entries()]).toMatchObject([
      0,
      [{ attempts: 0 }],
    ]);
    await device.setOnline(true);
    expect(await board()).toMatchObject([{ total: run.total }]);
  });

  test('401 pauses the queue, counts nothing, and asks for a sign-in', async () => {
    const { device, server, board } = await signedUp();
    server.misbehave({ route: POST, times: 1, status: 401 });
    const run = await device.playAndPublish();
    expect(device.account).toMatchObject({
      profile: { username: 'first' },
      client: null,
    });
    expect(await device.queue.find(run)).toMatchObject({ attempts: 0 });
    await device.signIn('first');
    expect(await board()).toHaveLength(1);
  });
});

describe('an outage', () => {
  test('an entry is tried after growing waits, five times, and again on Retry', async () => {
    const { device, server, posts, board } = await signedUp();
    holdTheClock();
    server.misbehave({ route: POST, status: 503, message: 'Down' });
    const run = await device.playAndPublish();
    for (const waitMs of [5000, 30_000, 120_000, 600_000]) {
      const before = posts();
      await wait(device, waitMs - 1);
      expect(posts()).toBe(before);
      await wait(device, 1);
      expect(posts()).toBe(before + 1);
    }
    await wait(device, 3600_000);
    await device.launch();
    const entry = await device.queue.find(run);
    expect([posts(), stageOf(entry), entry.lastError]).toEqual([
      5,
      'failed',
      'Down',
    ]);
    server.behave();
    await device.retryAll();
    expect(await board()).toHaveLength(1);
  });

  test("new runs spend none of the older ones' attempts, and all go when the server returns", async () => {
    const { device, server, board } = await signedUp();
    holdTheClock();
    server.misbehave({ route: POST, html: 'Bad gateway' });
    for (let n = 0; n < 8; n++) await device.playAndPublish();
    const entries = await device.queue.entries();
    expect(entries.map(({ attempts }) => attempts)).toEqual(Array(8).fill(1));
    server.behave();
    await wait(device, 5000);
    expect(await board()).toHaveLength(8);
  });

  test('a run behind another shows the reason, and spends no attempt', async () => {
    const { device, server, posts } = await signedUp();
    await device.setOnline(false);
    await device.playAndPublish();
    await device.playAndPublish();
    server.misbehave({ route: POST, status: 500, message: 'Down' });
    await device.setOnline(true);
    const entries = await device.queue.entries();
    expect([posts(), entries.map(({ attempts }) => attempts).sort()]).toEqual([
      1,
      [0, 1],
    ]);
    expect(entries.map((each) => [stageOf(each), each.lastError])).toEqual(
      Array(2).fill(['waiting', 'Down']),
    );
  });

  test('a run that the server always fails on does not hold up the others', async () => {
    const { device, server } = await signedUp();
    holdTheClock();
    await device.setOnline(false);
    await device.playAndPublish();
    await device.playAndPublish();
    server.misbehave({ route: POST, times: 1, status: 500 });
    await device.setOnline(true);
    const sent = vi.spyOn(device.account.client, 'publish');
    const untried = (await device.queue.entries()).find((e) => !e.attempts);
    await wait(device, 5000);
    expect(sent.mock.calls[0][0].runId).toBe(untried.run.id);
  });

  test('four taps on Retry make one try', async () => {
    const { device, server, posts } = await signedUp();
    server.misbehave({ route: POST, status: 500 });
    const run = await device.playAndPublish();
    await Promise.all([1, 2, 3, 4].map(() => device.publish(run)));
    expect([posts(), await device.queue.find(run)]).toMatchObject([
      2,
      { attempts: 2 },
    ]);
  });

  test.each([408, 429, 503])(
    'after %i, every run is shown as paused until Retry-After, and then sent',
    async (status) => {
      const { device, server, posts, board } = await signedUp();
      holdTheClock();
      server.misbehave({ route: POST, times: 1, status, retryAfterSec: 90 });
      await device.playAndPublish();
      await device.playAndPublish();
      await device.retryAll();
      await device.launch();
      await wait(device, 89_999);
      expect([posts(), (await device.queue.entries()).map(stageOf)]).toEqual([
        1,
        ['paused', 'paused'],
      ]);
      await wait(device, 1);
      expect(await board()).toHaveLength(2);
    },
  );

  test('a run whose result could not be stored is settled later', async () => {
    const { device, board } = await signedUp();
    holdTheClock();
    const run = await device.play();
    device.store.spy = (call, key) => {
      if (call === 'write' && key.startsWith('run:')) throw new Error('Full');
    };
    await device.publish(run);
    device.store.spy = () => {};
    await wait(device, 15_000);
    expect((await device.stored(run)).published).toBe(true);
    expect(await board()).toHaveLength(1);
  });
});

describe('whose run it is', () => {
  test('the next account cannot publish a run, nor send a queue, of the first', async () => {
    const { device, posts } = await signedUp();
    await device.setOnline(false);
    const declined = await device.play();
    await device.playAndPublish();
    await device.account.signOut();
    await device.signUp('second');
    await device.setOnline(true);
    await device.publish(declined);
    expect(posts()).toBe(0);
    await device.signIn('first');
    expect(await device.ownScores()).toHaveLength(1);
  });

  test("anyone may publish a guest's run, and it is then theirs alone", async () => {
    const { device, server, board } = await signedUp();
    await device.account.signOut();
    const run = await device.play();
    await device.signIn('first');
    const first = device.userId;
    server.misbehave({ route: POST, times: 1, loseReply: true });
    await device.publish(run);
    await device.signUp('second');
    await device.publish(run);
    expect(await board()).toMatchObject([{ userId: first }]);
    expect((await device.stored(run)).owner).toBe(first);
  });

  test('Auto publishes only for the account that confirmed it', async () => {
    const { device, posts } = await signedUp();
    await device.account.signOut();
    device.confirmAuto();
    await device.play();
    await device.signIn('first');
    await device.play();
    expect(posts()).toBe(0);
    device.confirmAuto();
    await device.play();
    await device.signUp('second');
    await device.play();
    expect(posts()).toBe(1);
  });

  test('Prompt asks only about a run that the account may publish as its own', async () => {
    const { device } = await signedUp();
    device.consent = { ...device.consent, publishMode: 'prompt' };
    await device.play({
      ...honestRun(),
      total: 0,
      basePoints: 0,
      challengePoints: 0,
      results: [],
    });
    await device.publishing.offer(honestRun());
    expect(device.publishing.askingAbout).toBeNull();
    const run = await device.play();
    expect(device.publishing.askingAbout).toBe(run.id);
    await device.signUp('second');
    expect(device.publishing.askingAbout).toBeNull();
  });
});
