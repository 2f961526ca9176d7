import { expect, test } from 'vitest';

import { PAGE, TAPE, tapeRun } from './testing/device';
import { signedUp } from './testing/signedUp';

const boardOf = (device) => device.api.tapeScores(TAPE.code, PAGE);

async function playAsGuest(device, stoppedAtMs) {
  await device.account.signOut();
  const run = await device.playTape(tapeRun(stoppedAtMs));
  await device.signIn('first');
  return run;
}

test("a guest's interrupted hearing costs nobody who signs in their rank", async () => {
  const { device } = await signedUp();
  await playAsGuest(device, 30_000);
  await device.publish(await device.playTape(tapeRun()));
  expect(await boardOf(device)).toMatchObject([{ heardBefore: false }]);
});

test("a guest's hearing that is claimed is that account's, and no longer the guest's", async () => {
  const { device } = await signedUp();
  const run = await device.publish(await playAsGuest(device));
  expect(await boardOf(device)).toMatchObject([{ heardBefore: false }]);
  await device.history.deleteAll();
  await device.launch();
  const heardBy = (owner) => device.hearings.hasHeard({ ...run, owner });
  expect([await heardBy(device.userId), await heardBy(null)]).toEqual([
    true,
    false,
  ]);
});

test('signing out to hear a tape again gives no first hearing', async () => {
  const { device } = await signedUp();
  await device.playTape(tapeRun(30_000));
  await device.publish(await playAsGuest(device));
  expect(await boardOf(device)).toMatchObject([{ heardBefore: true }]);
});

test('publishing a later hearing hands in the complete first one', async () => {
  const { device } = await signedUp();
  const first = await device.playTape(tapeRun());
  await device.publish(await device.playTape(tapeRun()));
  expect(await device.ownScores()).toMatchObject([{ runId: first.id }]);
  expect(await boardOf(device)).toMatchObject([{ heardBefore: false }]);
  expect(await device.queue.entries()).toEqual([]);
});

test('a later hearing can take the place of a first one that was removed from the board', async () => {
  const { device } = await signedUp();
  await device.publish(await device.playTape(tapeRun()));
  const [score] = await device.ownScores();
  await device.publicationSync.deleteScore(score, device.account.client);
  await device.publish(await device.playTape(tapeRun()));
  expect(await boardOf(device)).toMatchObject([{ heardBefore: true }]);
});
