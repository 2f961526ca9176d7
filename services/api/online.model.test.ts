import * as fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';

import { DELETED_ACCOUNT } from '@/core/publishing';
import { isHearing } from '@/core/tape/hearing';
import { startStandIn } from '@/server/testing/standIn';

import { ErrorReply, Unreachable } from './failure';
import { Device, honestRun, PAGE, TAPE, tapeRun } from './testing/device';

afterEach(() => vi.useRealTimers());

// Shrinking would start a server for each of some hundreds of tries.
const SEQUENCES = {
  numRuns: Number(process.env.MODEL_RUNS ?? 12),
  endOnFailure: true,
};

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
  /** The accounts that were made on a database that has gone again. */
  shortLivedIds = new Set();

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

  /** Whoever is signed in may claim a run whose account the server lacks. */
  async publish(kept) {
    const { userId } = kept.device;
    const isFree = !kept.owner || !(await this.exists(kept.owner));
    await kept.device.publish(kept.run);
    if (!userId || !(isFree || kept.owner === userId)) return;
    if (kept.owner !== userId) this.doomed.delete(kept.run.id);
    Object.assign(kept, { owner: userId, asked: true });
  }

  /** The stand-in's faults may hide the answer for a while. */
  exists = (userId) =>
    this.api.existence(userId).then(
      ({ exists }) => exists,
      () => this.exists(userId),
    );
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
  /** The account is made again on an empty database, where one run is sent and one waits. */
  async replaceDatabase(world, device, n) {
    const name = pick(NAMES, n);
    const putBack = await world.server.loseDatabase();
    await device.signUp(name);
    world.shortLivedIds.add(device.userId);
    for (const online of [true, false]) {
      await device.setOnline(online);
      await STEPS.playAndPublish(world, device).catch(shrug);
    }
    await putBack();
    await device.setOnline(true);
    await world.signIn(device, name);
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

/** Ends every fault, and lets each operator claim and retry what waits on each device. */
async function recover(world) {
  world.server.behave();
  for (const device of world.devices) await device.idle();
  vi.advanceTimersByTime(60_000);
  const listed = [];
  for (const name of NAMES) {
    for (const device of world.devices) {
      await device.setOnline(true);
      await world.signIn(device, name);
      for (const kept of world.runs) {
        if (kept.device === device && world.shortLivedIds.has(kept.owner))
          await world.publish(kept);
      }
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
      owner: name ? owner : owner && DELETED_ACCOUNT,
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
    SEQUENCES,
  );
});

const STUDENTS = ['anna', 'boris', 'chen'];

/** One computer that a class shares, and its runs of one tape, oldest first. */
class Classroom {
  runs = [];

  constructor(readonly device) {}

  hearingsOf = (owner) =>
    this.runs.filter((run) => run.owner === owner && isHearing(run));

  async play(stoppedAtMs) {
    const { userId } = this.device;
    const run = await this.device.playTape(tapeRun(stoppedAtMs));
    expect(run.heardBefore).toBe(this.hearingsOf(userId).length > 0);
    this.runs.push(run);
  }

  /** Review offers a student their own runs and a guest's, until they have a row. */
  async publish(n) {
    const { userId, account } = this.device;
    if (!userId || (await account.client.ownTape(TAPE.code)).own) return;
    const offered = this.runs.filter(
      ({ owner, complete }) => complete && (owner ?? userId) === userId,
    );
    const run = pick(offered, n);
    if (!run) return;
    run.owner = userId;
    await this.device.publish(run);
  }

  /** The student hands in their latest run, and the board has their first if it is whole. */
  async expectRow(name) {
    await this.device.signIn(name);
    await this.play();
    await this.device.publish(this.runs.at(-1));
    const [first] = this.hearingsOf(this.device.userId);
    const isRanked = first.complete && !first.heardBefore;
    const { own } = await this.device.account.client.ownTape(TAPE.code);
    expect(own.rank !== null).toBe(isRanked);
    if (isRanked)
      expect(await this.device.ownScores()).toMatchObject([
        { runId: first.id },
      ]);
  }
}

const LESSON = {
  signIn: ({ device }, n) => device.signIn(pick(STUDENTS, n)),
  signOut: ({ device }) => device.account.signOut(),
  play: (room) => room.play(),
  stop: (room, n) => room.play(pick([5000, 30_000], n)),
  publish: (room, n) => room.publish(n),
  toggleNetwork: ({ device }) => device.setOnline(!device.online),
  relaunch: ({ device }) => device.launch(),
};

test("in a class on one computer, no student's complete first hearing goes unranked", async () => {
  const names = [...Object.keys(LESSON), 'signIn', 'play', 'publish'];
  const step = fc.tuple(fc.constantFrom(...names), fc.nat(59));
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 5, maxLength: 30, size: 'max' }),
      async (steps) => {
        const server = await startStandIn();
        const device = await new Device(server.url).launch();
        const room = new Classroom(device);
        try {
          for (const name of STUDENTS) await device.signUp(name);
          await device.account.signOut();
          for (const [name, n] of steps) await LESSON[name](room, n);
          await device.setOnline(true);
          for (const name of STUDENTS) await room.expectRow(name);
        } finally {
          await device.close();
          await server.close();
        }
      },
    ),
    SEQUENCES,
  );
});
