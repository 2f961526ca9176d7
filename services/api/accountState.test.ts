import { expect, test } from 'vitest';

import { DELETED_ACCOUNT } from '@/core/publishing';

import { Unreachable } from './failure';
import { honestRun } from './testing/device';
import { POST, signedUp } from './testing/signedUp';

const RELEASED = { owner: DELETED_ACCOUNT, published: false, unlisted: null };
const LAPSED = { profile: { username: 'first' }, client: null };

test('a slow deletion deletes the account that began it, and not the next', async () => {
  const { device, server } = await signedUp();
  const first = device.userId;
  server.misbehave({ route: 'GET /me/scores', times: 1, delayMs: 300 });
  const deletion = device.account.deleteAccount(device.account.client);
  await device.signUp('second');
  await deletion;
  expect(device.account.profile).toMatchObject({ username: 'second' });
  expect((await device.api.existence(device.userId)).deleted).toBe(false);
  expect((await device.api.existence(first)).deleted).toBe(true);
  await device.launch();
  expect(device.account.profile).toMatchObject({ username: 'second' });
});

test('a slow sign-in or callsign does not overwrite a later sign-in', async () => {
  const { device, server } = await signedUp();
  server.misbehave({ route: 'POST /auth/signin', delayMs: 300 });
  server.misbehave({ route: 'PUT /profile', delayMs: 300 });
  await Promise.all([
    device.account.setCallsign(device.account.client, 'W1OLD'),
    device.signIn('first'),
    device.signIn('second', 'signup'),
  ]);
  expect(device.account.profile).toMatchObject({
    username: 'second',
    callsign: null,
  });
});

test('deleting an account leaves its runs unpublished, and free to be claimed', async () => {
  const { device, server } = await signedUp();
  const published = await device.playAndPublish();
  const ofVersion1 = await device.playAndPublish();
  await device.history.recordPublication(ofVersion1, { owner: null });
  server.misbehave({ route: POST, times: 1, status: 500 });
  const queued = await device.playAndPublish();

  await device.account.deleteAccount(device.account.client);
  expect([device.secret, await device.queue.entries()]).toEqual([null, []]);
  await device.signUp('second');
  for (const run of [published, ofVersion1, queued]) {
    expect(await device.stored(run)).toMatchObject(RELEASED);
    await device.publish(run);
  }
  expect(await device.ownScores()).toHaveLength(3);
});

test('a lost reply to Delete account ends as a deletion, at once or on the retry', async () => {
  for (const checks of [0, 1]) {
    const { device, server } = await signedUp();
    const run = await device.playAndPublish();
    const { client, deleteAccount } = device.account;
    server.misbehave({ route: 'DELETE /me', times: 1, loseReply: true });
    if (checks) {
      server.misbehave({ route: 'GET /accounts/:userId', times: 1, html: '' });
      await expect(deleteAccount(client)).rejects.toBeInstanceOf(Unreachable);
    }
    await deleteAccount(client);
    expect(device.account).toMatchObject({ profile: null, deletion: 'done' });
    expect(await device.stored(run)).toMatchObject(RELEASED);
  }
});

test('a Delete account that meets a lapsed sign-in is shown as refused', async () => {
  const { device } = await signedUp();
  const run = await device.playAndPublish();
  const { client, deleteAccount } = device.account;
  await client.signOut();
  await expect(deleteAccount(client)).rejects.toMatchObject({ status: 401 });
  expect(device.account).toMatchObject({ ...LAPSED, deletion: 'refused' });
  expect((await device.stored(run)).published).toBe(true);
});

test('a server on an empty database takes nothing away, and all goes on once the right one is back', async () => {
  const { device, server, board } = await signedUp();
  const owner = device.userId;
  const published = await device.playAndPublish();
  const putBack = await server.loseDatabase();
  const queued = await device.playAndPublish();
  await device.launch();
  expect(device.account).toMatchObject({ ...LAPSED, unknown: true });
  expect(await device.review(published)).toMatchObject({
    owner,
    published: true,
  });
  expect(await device.queue.find(queued)).toMatchObject({
    userId: owner,
    attempts: 0,
  });

  await putBack();
  await device.account.refresh();
  await device.idle();
  expect(await board()).toMatchObject([{ userId: owner }, { userId: owner }]);
});

test('the runs of an account that was made on the wrong database can be claimed once the right one is back', async () => {
  const { device, server, board } = await signedUp();
  const userId = device.userId;
  const putBack = await server.loseDatabase();
  await device.signUp('first');
  const published = await device.playAndPublish();
  await device.setOnline(false);
  const queued = await device.playAndPublish();
  await putBack();
  await device.signIn('first');
  await device.setOnline(true);
  for (const run of [published, queued]) await device.publish(run);
  expect(await board()).toMatchObject([{ userId }, { userId }]);
  expect(await device.queue.entries()).toEqual([]);
});

test('while a sign-in has lapsed its runs are its own, and each mode queues or asks as ever', async () => {
  const { device, server, board } = await signedUp();
  const userId = device.userId;
  device.consent = { ...device.consent, publishMode: 'prompt' };
  const asked = await device.play();
  await server.expireSignIns();
  await device.review(asked);
  expect(device.account).toMatchObject({ ...LAPSED, unknown: false });
  expect(device.publishing.askingAbout).toBe(asked.id);
  await device.publish(asked);
  device.confirmAuto();
  expect((await device.play()).owner).toBe(userId);

  await device.signIn('first');
  expect(await board()).toMatchObject([{ userId }, { userId }]);
});

test('signing out, or in as another, leaves no username or callsign on the device', async () => {
  const { device, server } = await signedUp();
  const stored = () => JSON.stringify([...device.store.texts, device.secret]);
  await device.signUp('second', 'W2XYZ');
  expect(stored()).not.toMatch(/first|K1ABC/);
  await server.expireSignIns();
  await expect(device.account.refresh()).rejects.toMatchObject({ status: 401 });
  await device.account.signOut();
  expect(stored()).not.toMatch(/second|W2XYZ|token/);
});

test('a lost reply to deleting a score ends as Removed on the retry', async () => {
  const { device, server } = await signedUp();
  const run = await device.playAndPublish();
  const [score] = await device.ownScores();
  const remove = () =>
    device.publicationSync.deleteScore(score, device.account.client);
  server.misbehave({ route: 'DELETE /scores/:id', times: 1, loseReply: true });
  await expect(remove()).rejects.toBeInstanceOf(Unreachable);
  await remove();
  expect((await device.stored(run)).unlisted).toEqual({ reason: 'removed' });
});

test('a review learns what another device did to the callsign, score and account', async () => {
  const { device, newDevice, board } = await signedUp();
  const [removed, kept] = [
    await device.playAndPublish(),
    await device.playAndPublish(),
  ];
  const other = await newDevice();
  await other.signIn('first');
  const { client } = other.account;
  await other.account.setCallsign(client, 'DL1XY');
  await client.deleteScore((await device.stored(removed)).remoteId);

  expect((await device.review(removed)).unlisted).toEqual({
    reason: 'removed',
  });
  expect((await device.review(kept)).published).toBe(true);
  expect(await board()).toMatchObject([{ callsign: 'DL1XY' }]);
  await device.launch();
  expect(device.account.profile.callsign).toBe('DL1XY');

  await device.account.signOut();
  await other.account.deleteAccount(client);
  expect(await device.review(kept)).toMatchObject(RELEASED);
});

test('a review sees that a lost reply was a success, and that a lost score is unpublished', async () => {
  const { device, server } = await signedUp();
  server.misbehave({ route: POST, loseReply: true });
  const run = await device.playAndPublish();
  expect((await device.review(run)).published).toBe(true);
  expect(await device.queue.entries()).toEqual([]);

  const lost = { ...honestRun(), published: true, remoteId: 'forgotten' };
  expect((await device.review(await device.play(lost))).published).toBe(false);
});

test("a guest's run is freed from the queue of an account that was deleted elsewhere", async () => {
  const { device } = await signedUp();
  await device.setOnline(false);
  const run = honestRun();
  await device.history.save(run);
  await device.publish(run);
  const { client } = device.account;
  await device.signUp('second');
  await client.deleteAccount();
  await device.review(run);
  expect(await device.queue.entries()).toEqual([]);
});

test("a guest's review makes no request", async () => {
  const { newDevice, server } = await signedUp();
  const guest = await newDevice();
  const before = server.requests.length;
  await guest.review(await guest.play());
  expect(server.requests).toHaveLength(before);
});

test('a lost reply to a sign-up leads to a hint to sign in', async () => {
  const { device, server } = await signedUp();
  server.misbehave({ route: 'POST /auth/signup', times: 1, loseReply: true });
  await expect(device.signUp('second')).rejects.toBeInstanceOf(Unreachable);
  await expect(device.signUp('second')).rejects.toThrow(/sign in/);
  await device.signIn('second');
  expect(device.account.profile.username).toBe('second');
});

test('40 sign-ups at once all succeed, though the server puts most of them off', async () => {
  const { device, server } = await signedUp();
  const route = 'POST /auth/signup';
  server.misbehave({ route, times: 30, status: 503, retryAfterSec: 1 });
  const accounts = await Promise.all(
    Array.from({ length: 40 }, (_, n) =>
      device.api.signIn('signup', {
        username: `pupil${n}`,
        password: 'long enough',
      }),
    ),
  );
  expect(new Set(accounts.map(({ userId }) => userId)).size).toBe(40);

  server.misbehave({ route, status: 503, retryAfterSec: 3600 });
  await expect(device.signUp('late')).rejects.toMatchObject({ status: 503 });
});
