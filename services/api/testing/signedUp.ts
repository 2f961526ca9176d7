import { onTestFinished } from 'vitest';

import { startStandIn } from '@/server/testing/standIn';

import { Device, PAGE } from './device';

export const POST = 'POST /scores';

/** A stand-in server, and a device on which "first" has signed up. */
export async function signedUp(timeoutMs) {
  const server = await startStandIn();
  const devices = [];
  async function newDevice() {
    devices.push(await new Device(server.url, timeoutMs).launch());
    return devices.at(-1);
  }
  onTestFinished(async () => {
    for (const each of devices) await each.close();
    await server.close();
  });
  const device = await newDevice();
  await device.signUp('first');
  return {
    server,
    device,
    newDevice,
    posts: () => server.requests.filter((route) => route === POST).length,
    board: () => device.api.leaderboard({}, PAGE),
  };
}
