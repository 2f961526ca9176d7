import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir, readFile, rm } from 'node:fs/promises';
import { Agent, request } from 'node:http';
import { join, resolve } from 'node:path';

import { beforeAll, describe, expect, test } from 'vitest';

import { bundleServer } from '@/scripts/lib/bundleServer.mjs';

import {
  clientOf,
  idsIn,
  signIn,
  signUp,
  submissionOf,
} from './testing/client';
import { launch, launchServer } from './testing/process';
import { dump, startServer } from './testing/server';
import {
  emptyStorage,
  ENGINES,
  temporaryFolder,
  type Env,
} from './testing/storage';

/** Inside the project, where the bundle finds its packages. */
const BUILD = resolve('.cache', `server-${randomUUID()}`);
const BUNDLE = join(BUILD, 'server', 'main.mjs');
const BIN = [process.execPath, BUNDLE];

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

test('a port in use is reported', async () => {
  const env = await emptyStorage('sqlite');
  const { port } = new URL((await startServer(env)).url);
  expect(await launch(BIN, { ...env, PORT: port }).ended).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('address already in use'),
  });
});

test("with no setting, data goes to the user's own folder", async () => {
  const home = await temporaryFolder();
  await launchServer(BIN, { HOME: home, LOCALAPPDATA: home, DATA_DIR: '' });
  expect(await readdir(home, { recursive: true })).toContainEqual(
    expect.stringMatching(/morse-pileup-trainer.*leaderboard\.sqlite$/),
  );
});

describe.each(ENGINES)('the process on %s', (engine) => {
  test('instances that start at once on an empty database all share it', async () => {
    const env = await emptyStorage(engine);
    const servers = await Promise.all(
      [1, 2, 3].map(() => launchServer(BIN, env)),
    );
    const id = await (await signUp(servers[0]!.url)).publish();
    for (const { url } of servers) {
      expect(idsIn(await clientOf(url).get('/scores'))).toEqual([id]);
    }
  });

  test('every acknowledged score survives kill -9', async () => {
    const env = await emptyStorage(engine);
    const { url, child, ended } = await launchServer(BIN, env);
    const ann = await signUp(url);
    const acknowledged: string[] = [];
    await Promise.allSettled(
      Array.from({ length: 40 }, async () => {
        acknowledged.push(await ann.publish());
        if (acknowledged.length === 10) child.kill('SIGKILL');
      }),
    );
    await ended;

    const api = clientOf((await launchServer(BIN, env)).url, ann.token);
    expect(idsIn(await api.get('/me/scores'))).toEqual(
      expect.arrayContaining(acknowledged),
    );
  });

  test.skipIf(process.platform === 'win32')(
    'SIGTERM lets a request under way finish, then exits with 0',
    async () => {
      const { url, child, ended } = await launchServer(
        BIN,
        await emptyStorage(engine),
      );
      const { token } = await signUp(url);
      const post = request(`${url}/scores`, {
        method: 'POST',
        agent: new Agent({ keepAlive: true }),
        headers: {
          authorization: `Bearer ${token}`,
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

describe.each(ENGINES)("the operator's command on %s", (engine) => {
  function admin(env: Env, args: string[], input = '') {
    const { child, ended } = launch([...BIN, 'admin', ...args], env);
    child.stdin.end(input);
    return ended;
  }

  async function start() {
    const env = await emptyStorage(engine);
    const server = await startServer(env);
    return { ...server, env, ann: await signUp(server.url) };
  }

  test('resets a password and signs the user out', async () => {
    const { env, url, ann } = await start();
    const outcome = await admin(env, ['reset-password', 'Ann'], 'brand new\n');
    expect(outcome.code).toBe(0);
    expect(outcome.stdout + outcome.stderr).not.toContain('brand new');

    expect((await ann.api.get('/me/scores')).status).toBe(401);
    expect((await signIn(url, 'ann')).status).toBe(401);
    expect((await signIn(url, 'ann', 'brand new')).status).toBe(200);
  });

  test('removes a score, which cannot be posted again', async () => {
    const { env, guest, ann } = await start();
    const run = submissionOf();
    const [removed, kept] = [await ann.publish(run), await ann.publish()];
    expect((await admin(env, ['remove-score', removed])).code).toBe(0);
    expect(idsIn(await guest.get('/scores'))).toEqual([kept]);
    expect((await ann.api.post('/scores', run)).status).toBe(410);
  });

  test('removes the account with an id, not one named after that id', async () => {
    const { env, url, guest, ann } = await start();
    await ann.publish();
    const kept = await (await signUp(url, ann.userId)).publish();
    expect((await admin(env, ['remove-account', ann.userId])).code).toBe(0);
    expect(idsIn(await guest.get('/scores'))).toEqual([kept]);
  });

  test('a mistake is explained and changes nothing', async () => {
    const { env, db } = await start();
    const before = await dump(db);
    for (const [args, message] of [
      [['remove-account', 'nobody'], 'There is no account nobody.'],
      [['remove-score', 'none'], 'There is no score none.'],
      [['reset-password', 'ann'], 'Enter a password.'],
      [['reset-password', 'ann', 'in argv'], 'from standard input'],
    ] as const) {
      expect(await admin(env, [...args])).toMatchObject({
        code: 1,
        stderr: expect.stringContaining(message),
      });
    }
    expect(await dump(db)).toBe(before);
  });
});
