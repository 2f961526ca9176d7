import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { Client } from 'pg';
import { expect, test } from 'vitest';

import { enterOnBoards } from '../boards/upkeep';
import { readConfig } from '../config';
import { clientOf, signUp, submissionOf } from '../testing/client';
import { skipAhead } from '../testing/clock';
import { startServer } from '../testing/server';
import { emptyStorage, ENGINES } from '../testing/storage';
import { openDatabase } from './open';

/** Dumps of databases that release 1.0 wrote, with what it then replied. */
const released = (name: string) =>
  readFile(join(__dirname, 'release-1.0', name), 'utf8');

async function load(
  { DATA_DIR, DATABASE_URL }: Record<string, string>,
  statements: string,
) {
  if (DATA_DIR)
    return new Sqlite(join(DATA_DIR, 'leaderboard.sqlite'))
      .exec(statements)
      .close();
  const client = new Client(DATABASE_URL);
  await client.connect();
  return client.query(statements).finally(() => client.end());
}

test.each(ENGINES)(
  "release 1.0's database on %s opens whole",
  async (engine) => {
    const env = await emptyStorage(engine);
    await load(env, await released(`${engine}.sql`));
    const { madeAt, ann, scores, annsScores } = JSON.parse(
      await released(`${engine}.json`),
    );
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
    const env = await emptyStorage(engine);
    await load(env, await released(`${engine}.sql`));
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
