import * as fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';

import { startStandIn } from '@/server/testing/standIn';

import { ErrorReply, Unreachable } from './failure';
import { Device, honestRun, PAGE } from './testing/device';

afterEach(() => vi.useRealTimers());

const NAMES = ['anna', 'boris'];
const WRITES = ['POST /scores', 'DELETE /scores/:id', 'DELETE /me'];
const ROUTES = [...WRITES, 'GET /me/runs', 'GET /accounts/:userId'];
const FAULTS = [
  { loseReply: true },
  { status: 500 },
  { status: 429, retryAfterSec: 60 },
  { html: 'Hotel Wi-Fi' },
];

/** The operator sees these failures, and carries on. */
const shrug = (error) => {
  if (!(error instanceof ErrorReply || error instanceof Unreachable))
    throw error;
};

/** Two devices on one server, and a plain account of what was asked of them. */
class World {
  /** Each run, with its device, its `owner`, and whether it was `asked` for. */
  runs = [];
  /** The ids of the scores' runs that an operator has tried to delete. */
  doomed = new Set();
  /** The id of each name's present account. */
  ids = new Map();

  async open() {
    this.server = await startStandIn({ RATE_LIMIT_GUESSES: '1000' });
    this.devices = [0, 1].map(() => new Device(this.server.url));
    this.api = this.devices[0].api;
    for (const [i, device] of this.devices.entries()) {
      await device.launch();
      await this.signIn(device, NAMES[i]);
    }
  }

  async close() {
    for (const device of this.devices) await device.close();
    await this.server.close();
  }

  /** Signs in, and first makes the account if it has been deleted. */
  async signIn(device, name) {
    await device.account.signOut();
    await device.signIn(name).catch(() => device.signUp(name));
    this.ids.set(name, device.userId);
  }

  async play(device) {
    const owner = device.userId;
    const { publishMode, autoConfirmedFor } = device.consent;
    const auto = publishMode === 'auto' && autoConfirmedFor === owner;
    const run = await device.play(honestRun());
    this.runs.push({ run, device, owner, asked: auto && owner !== null });
  }

  async publish(kept) {
    const { userId } = kept.device;
    // The device may have learnt that the run's account was deleted.
    const { owner } = await kept.device.stored(kept.run);
    const queued = await kept.device.queue.find(kept.run);
    if (kept.owner && !owner && !queued) {
      expect(await this.isDeleted(kept.owner)).toBe(true);
      Object.assign(kept, { owner: null, asked: false });
      this.doomed.delete(kept.run.id);
    }
    if (userId && (kept.owner ?? userId) === userId) {
      Object.assign(kept, { owner: userId, asked: true });
    }
    await kept.device.publish(kept.run);
  }

  /** The stand-in's faults may hide the answer for a while. */
  isDeleted = (userId) =>
    this.api.wasDeleted(userId).catch(() => this.isDeleted(userId));
}

const pick = (list, n) => list[n % list.length];

const STEPS = {
  play: (world, device) => world.play(device),
  publish: (world, _, n) =>
    world.runs.length && world.publish(pick(world.runs, n)),
  async playAndPublish(world, device) {
    await world.play(device);
    await world.publish(world.runs.at(-1));
  },
  async signInAndPublish(world, _, n) {
    const kept = world.runs.at(-1);
    if (!kept) return;
    await world.signIn(kept.device, pick(NAMES, n));
    await world.publish(kept);
  },
  review(world, _, n) {
    const kept = pick(world.runs, n);
    return kept?.device.review(kept.run);
  },
  signIn: (world, device, n) => world.signIn(device, pick(NAMES, n)),
  signOut: (_, device) => device.account.signOut(),
  confirmAuto: (_, device) => device.confirmAuto(),
  async deleteScore(world, device, n) {
    const { client } = device.account;
    const score = client && pick(await device.ownScores(), n);
    if (!score) return;
    world.doomed.add(score.runId);
    await device.publicationSync.deleteScore(score, client);
  },
  deleteAccount: (_, { account }, n) =>
    n % 2 && account.client && account.deleteAccount(account.client),
  expireSignIns: ({ server }) => server.expireSignIns(),
  /** The operator plays on, and looks at an old run, while the database is empty. */
  async loseDatabase(world, device, n) {
    const { userId } = device;
    const putBack = await world.server.loseDatabase();
    for (const name of ['playAndPublish', 'relaunch', 'review', 'play']) {
      await STEPS[name](world, device, n).catch(shrug);
    }
    for (const each of world.devices) await each.idle();
    await putBack();
    expect(device.userId).toBe(userId);
  },
  toggleNetwork: (_, device) => device.setOnline(!device.online),
  relaunch: (_, device) => device.launch(),
  retryAll: (_, device) => device.retryAll(),
  wait: (_, __, n) => vi.advanceTimersByTime(pick([5e3, 6e4, 6e5], n)),
  misbehave: ({ server }, _, n) =>
    server.misbehave({
      route: pick(ROUTES, n),
      ...pick(FAULTS, n),
      times: 1 + (n % 3),
    }),
  outage: ({ server }, _, n) =>
    server.misbehave({ route: WRITES[0], ...pick(FAULTS, n), times: 8 }),
};

/** Ends every fault, and lets each operator press Retry on each device. */
async function recover(world) {
  world.server.behave();
  for (const device of world.devices) await device.idle();
  vi.advanceTimersByTime(60_000);
  const listed = [];
  for (const name of NAMES) {
    for (const device of world.devices) {
      await device.setOnline(true);
      await world.signIn(device, name);
      await device.retryAll();
    }
    listed.push(...(await world.devices[0].ownScores()));
  }
  return listed;
}

async function expectAgreement(world, listed) {
  expect(await world.api.leaderboard({}, PAGE)).toHaveLength(listed.length);
  for (const { run, device, owner, asked } of world.runs) {
    const name = NAMES.find((each) => world.ids.get(each) === owner);
    const scores = listed.filter(({ runId }) => runId === run.id);
    const wanted = asked && name ? [{ userId: owner, total: run.total }] : [];
    const removed =
      wanted.length > 0 && world.doomed.has(run.id) && scores.length === 0;
    expect(scores).toMatchObject(removed ? [] : wanted);

    if (name && device.userId !== owner) await world.signIn(device, name);
    expect(await device.review(run)).toMatchObject({
      published: scores.length === 1,
      remoteId: scores[0]?.id ?? null,
      unlisted: removed ? { reason: 'removed' } : null,
      owner: name ? owner : null,
    });
    expect(await device.queue.find(run)).toBeNull();
  }
}

test('no score is lost, doubled or listed for the wrong account, and every run ends up shown as the server has it', async () => {
  vi.useFakeTimers({ toFake: ['Date', 'setTimeout', 'clearTimeout'] });
  const names = [...Object.keys(STEPS), 'playAndPublish', 'signInAndPublish'];
  const step = fc.tuple(fc.constantFrom(...names), fc.nat(1), fc.nat(59));
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 20, maxLength: 50, size: 'max' }),
      async (steps) => {
        const world = new World();
        await world.open();
        try {
          for (const [name, device, n] of steps) {
            const act = async () =>
              STEPS[name](world, world.devices[device], n);
            await act().catch(shrug);
            for (const each of world.devices) await each.idle();
          }
          await expectAgreement(world, await recover(world));
        } finally {
          await world.close();
        }
      },
    ),
    // Shrinking would start a server for each of some hundreds of tries.
    { numRuns: Number(process.env.MODEL_RUNS ?? 12), endOnFailure: true },
  );
});
