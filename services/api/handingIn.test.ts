import { expect, test } from 'vitest';

import { DEFAULT_SETTINGS } from '@/core/settings';
import { dailyTape } from '@/core/tape/daily';
import { tapeSettings } from '@/core/tape/tape';
import { leftAt } from '@/services/storage/testing/runs';
import { simulatedRun } from '@/tools/simulation/operator';

import { PAGE } from './testing/device';
import { signedUp } from './testing/signedUp';

const tape = dailyTape('2025-01-01', 'slow');
const guests = simulatedRun(tape.seed, tapeSettings(tape, DEFAULT_SETTINGS));

async function handIn(device) {
  await device.history.save(guests);
  await device.hearings.record(guests);
  await device.publish(guests);
  return device.api.tapeScores(tape.code, PAGE);
}

test("a guest's hearing that is published is that account's, and no longer everyone's", async () => {
  const { device } = await signedUp();
  expect(await handIn(device)).toMatchObject([{ heardBefore: false }]);
  await device.history.deleteAll();
  await device.launch();
  const heardBy = (owner) => device.hearings.precede({ ...guests, owner });
  expect([await heardBy(device.userId), await heardBy(null)]).toEqual([
    true,
    false,
  ]);
});

test('signing out to hear a tape again gives no first hearing', async () => {
  const { device } = await signedUp();
  await device.play({
    ...leftAt(guests, 30_000, 'stopped'),
    ...{ id: 'earlier', startedAt: '2020-01-01T00:00:00.000Z' },
  });
  expect(await handIn(device)).toMatchObject([{ heardBefore: true }]);
});
