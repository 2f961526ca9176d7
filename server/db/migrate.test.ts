import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { resolve } from 'node:path';

import { build } from 'esbuild';
import { describe, expect, onTestFinished, test } from 'vitest';

import { readTapeCode } from '@/core/tape/readCode';

import { enterOnBoards } from '../boards/upkeep';
import { readConfig } from '../config';
import { clientOf, signIn, signUp, submissionOf } from '../testing/client';
import { skipAhead } from '../testing/clock';
import { launch } from '../testing/process';
import { contentsOf, releasedStorage } from '../testing/released';
import { tapeRun } from '../testing/runs';
import { startServer } from '../testing/server';
import { ENGINES } from '../testing/storage';
import { openDatabase } from './open';

test.each(ENGINES)(
  "release 1.0's database on %s opens whole",
  async (engine) => {
    const { env, notes } = await releasedStorage('1.0', engine);
    const { madeAt, ann, scores, annsScores } = JSON.parse(notes);
    skipAhead(Date.parse(madeAt) - Date.now());
    const { url, guest } = await startServer(env);
    const api = clientOf(url, ann.token);
    // Ann changed her callsign after her first score, which now follows it.
    const asNow = (rows) =>
      rows.map((row) => ({
        ...row,
        ...(row.userId === ann.userId && { callsign: 'K1ABC/P' }),
        setup: null,
        replayed: false,
      }));

    expect((await guest.get('/scores')).data).toEqual(asNow(scores));
    expect((await api.get('/me/scores')).data).toMatchObject(asNow(annsScores));
    expect((await guest.get('/scores?best=true')).data).toMatchObject([
      { total: 400 },
      { total: 250 },
    ]);
    expect((await api.get('/me/rank')).data.own).toMatchObject({
      rank: 3,
      score: { total: 250 },
    });
    expect((await guest.get('/scores?replayed=true')).data).toEqual([]);

    const repost = (runId) => api.post('/scores', { ...submissionOf(), runId });
    expect((await repost(annsScores[0].runId)).data.id).toBe(annsScores[0].id);
    expect((await repost('deleted')).status).toBe(410);
    await (await signUp(url, 'cyd')).publish(submissionOf(500));
    expect((await api.get('/me/rank?best=true')).data.own.rank).toBe(3);
  },
);

test.each(ENGINES)(
  'the summaries migrated on %s are those that the server would make',
  async (engine) => {
    const { env } = await releasedStorage('1.0', engine);
    const db = await openDatabase(readConfig(env));
    const takeSummaries = async () => [
      new Set(await db.deleteFrom('boardBests').returningAll().execute()),
      new Set(await db.deleteFrom('boardCounts').returningAll().execute()),
    ];
    try {
      const migrated = await takeSummaries();
      expect(migrated[0].size).toBeGreaterThan(0);
      await enterOnBoards(db, {});
      expect(migrated).toEqual(await takeSummaries());
    } finally {
      await db.destroy();
    }
  },
);

/** Starts a server, which must give every reply that the release gave. */
async function expectWhole({ env, notes }) {
  const { madeAt, ann, replies } = JSON.parse(notes);
  skipAhead(Date.parse(madeAt) - Date.now());
  const server = await startServer(env);
  const api = clientOf(server.url, ann.token);
  for (const [path, reply] of Object.entries<object>(replies)) {
    expect((await api.get(path)).data, path).toMatchObject(reply);
  }
  return { ...server, api };
}

describe.each(ENGINES)('on %s', (engine) => {
  test("release 1.1's database opens whole, and its tapes take later hearings", async () => {
    const released = await releasedStorage('1.1', engine);
    const { url, guest, api } = await expectWhole(released);
    const tape = readTapeCode(JSON.parse(released.notes).tape).tape!;
    const again = { ...tapeRun(tape, [0]), runId: 'again', heardBefore: false };
    // Ann has a row on that tape, and Cyd has deleted hers.
    const cyd = clientOf(url, (await signIn(url, 'cyd')).data.token);
    expect((await api.post('/scores', again)).status).toBe(409);
    expect((await cyd.post('/scores', again)).status).toBe(200);
    expect((await guest.get(`/tapes/${tape.code}`)).data).toEqual({
      ranked: 2,
      unranked: 1,
    });
  });

  test("release 1.2's database opens whole", async () => {
    await expectWhole(await releasedStorage('1.2', engine));
  });

  test(
    "a kill at any step of migrating release 1.1's database changes nothing",
    { timeout: 60_000 },
    async () => {
      // It is inside the project, where the bundle finds its packages.
      const outfile = resolve('.cache', `migration-${randomUUID()}.mjs`);
      onTestFinished(() => rm(outfile));
      await build({
        entryPoints: ['server/testing/killedMigration.ts'],
        outfile,
        bundle: true,
        // The other libraries load faster from one file, once for each step.
        external: ['better-sqlite3', 'pg'],
        platform: 'node',
        format: 'esm',
      });
      const released = await releasedStorage('1.1', engine);
      const before = await contentsOf(released.env);
      let step = 1;
      for (; ; step++) {
        const { code, stderr } = await launch(
          [process.execPath, outfile, String(step)],
          released.env,
        ).ended;
        expect(stderr).toBe('');
        if (code === 0) break;
        expect(await contentsOf(released.env)).toEqual(before);
      }
      expect(step).toBeGreaterThan(8);
      await expectWhole(released);
    },
  );
});
