import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir, readFile, rm } from 'node:fs/promises';
import { Agent, request } from 'node:http';
import { join, resolve } from 'node:path';

import { beforeAll, describe, expect, test } from 'vitest';

import { DEFAULT_RUN_SETTINGS } from '@/core/settings';
import { makeTape } from '@/core/tape/madeCode';
import { bundleServer } from '@/scripts/lib/bundleServer.mjs';

import {
  clientOf,
  idsIn,
  signIn,
  signUp,
  submissionOf,
} from './testing/client';
import { launch, launchServer } from './testing/process';
import { tapeRun } from './testing/runs';
import { dump, startServer, startWithAnn } from './testing/server';
import { emptyStorage, ENGINES, temporaryFolder } from './testing/storage';

/** Inside the project, where the bundle finds its packages. */
const BUILD = resolve('.cache', `server-${randomUUID()}`);
const BUNDLE = join(BUILD, 'server', 'main.mjs');
const BIN = [process.execPath, BUNDLE];

/** The start of a hash at OWASP's figures. */
const FULL_HASH = 'scrypt$131072$8$1$';

beforeAll(async () => {
  await bundleServer(BUNDLE);
  return () => rm(BUILD, { recursive: true });
});

test("the bundle has none of the stand-in's controls", async () => {
  expect(await readFile(BUNDLE, 'utf8')).not.toContain('misbehave');
});

test('a bad setting is named, without its value', async () => {
  const env = { PORT: 'eighty', DATABASE_URL: 'mysql://ann:hush@localhost' };
  const { code, stderr } = await launch(BIN, env).ended;
  expect(code).toBe(1);
  expect(stderr).toContain('PORT');
  expect(stderr).toContain('DATABASE_URL');
  expect(stderr).not.toContain('hush');
});

test("data goes to the user's own folder by default, and a port in use is reported", async () => {
  const { port } = new URL(
    (await startServer(await emptyStorage('sqlite'))).url,
  );
  const home = await temporaryFolder();
  const env = { HOME: home, LOCALAPPDATA: home, DATA_DIR: '', PORT: port };
  expect(await launch(BIN, env).ended).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('address already in use'),
  });
  expect(await readdir(home, { recursive: true })).toContainEqual(
    expect.stringMatching(/morse-pileup-trainer.*leaderboard\.sqlite$/),
  );
});

test('the thread for re-runs gives each of several posts its own verdict', async () => {
  const { env, url: first, ann } = await startWithAnn('sqlite');
  const bob = await signUp(first, 'bob');
  const { url } = await launchServer(BIN, env);
  const tape = makeTape(DEFAULT_RUN_SETTINGS, 7);
  const run = tapeRun(tape, [0], 2);
  const post = ({ token }, body) =>
    clientOf(url, token).post('/scores', Buffer.from(body), {
      headers: { 'content-type': 'application/json' },
    });
  const nested = `"log":[${'['.repeat(1e5)}${']'.repeat(1e5)},`;
  expect(
    await Promise.all([
      post(ann, JSON.stringify({ ...run, runId: 'false', total: 9 })),
      post(
        bob,
        JSON.stringify({ ...run, runId: 'deep' }).replace('"log":[', nested),
      ),
      post(ann, JSON.stringify(run)),
      post(bob, JSON.stringify(tapeRun(tape, [0, 1]))),
    ]),
  ).toMatchObject([
    { status: 422, data: { message: expect.stringContaining('total') } },
    { status: 422, data: { message: expect.stringContaining('No run') } },
    { status: 200 },
    { status: 200 },
  ]);
  const read = async (part) =>
    (await clientOf(url).get(`/tapes/${tape.code}/${part}`)).data;
  expect(await read('scores')).toMatchObject([
    { wrongEntries: 0 },
    { wrongEntries: 2 },
  ]);
  expect((await read('copies')).calls[0].copies).toBe(2);
});

describe.each(ENGINES)('the process on %s', (engine) => {
  test('instances that start at once on an empty database all share it', async () => {
    const env = await emptyStorage(engine);
    const servers = await Promise.all([1, 2].map(() => launchServer(BIN, env)));
    const id = await (await signUp(servers[0]!.url)).publish();
    for (const { url } of servers) {
      expect(idsIn(await clientOf(url).get('/scores'))).toEqual([id]);
    }
    expect(await dump((await startServer(env)).db)).toContain(FULL_HASH);
  });

  test('every acknowledged score survives kill -9', async () => {
    const { env, ann, stop } = await startWithAnn(engine);
    await stop();
    const { url, child, ended } = await launchServer(BIN, env);
    const doomed = clientOf(url, ann.token);
    const acknowledged: string[] = [];
    await Promise.allSettled(
      Array.from({ length: 40 }, async () => {
        acknowledged.push(
          (await doomed.post('/scores', submissionOf())).data.id,
        );
        if (acknowledged.length === 10) child.kill('SIGKILL');
      }),
    );
    await ended;

    const api = clientOf((await startServer(env)).url, ann.token);
    expect(acknowledged.length).toBeGreaterThanOrEqual(10);
    expect(idsIn(await api.get('/me/scores'))).toEqual(
      expect.arrayContaining(acknowledged),
    );
  });

  test.skipIf(process.platform === 'win32')(
    'SIGTERM lets a request under way finish, then exits with 0',
    async () => {
      const { env, ann } = await startWithAnn(engine);
      const { url, child, ended } = await launchServer(BIN, env);
      const post = request(`${url}/scores`, {
        method: 'POST',
        agent: new Agent({ keepAlive: true }),
        headers: {
          authorization: `Bearer ${ann.token}`,
          'content-type': 'application/json',
          expect: '100-continue',
        },
      });
      await once(post, 'continue');

      child.kill('SIGTERM');
      const isListening = () => fetch(url).then(Boolean, () => false);
      await expect.poll(isListening, { timeout: 5000 }).toBe(false);
      post.end(JSON.stringify(submissionOf()));

      const [reply] = await once(post, 'response');
      expect(reply.resume().statusCode).toBe(200);
      expect((await ended).code).toBe(0);
    },
  );
});

test('a password is reset from standard input, unseen and at full cost', async () => {
  const { env, url, db, ann } = await startWithAnn(ENGINES.at(-1)!);
  const { child, ended } = launch(
    [...BIN, 'admin', 'reset-password', 'Ann'],
    env,
  );
  child.stdin.end('brand new\n');
  const { code, stdout, stderr } = await ended;
  expect(code).toBe(0);
  expect(stdout + stderr).not.toContain('brand new');

  expect(await dump(db)).toContain(FULL_HASH);
  expect((await ann.api.get('/me/scores')).status).toBe(401);
  expect((await signIn(url, 'ann', 'brand new')).status).toBe(200);
});
