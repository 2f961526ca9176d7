import { describe, expect, test } from 'vitest';

import { ALGO_VERSION } from '@/constants/rules';
import { ownScoreSchema, scoreSchema } from '@/core/api/scores';
import { upTo } from '@/core/numbers';
import { highestPossibleTotal } from '@/core/scoring/ceiling';

import { clientOf, idsIn, signUp, submissionOf } from '../testing/client';
import { dump, startServer, startWithAnn } from '../testing/server';
import { ENGINES, type Env } from '../testing/storage';

describe.each(ENGINES)('scores on %s', (engine) => {
  const start = (settings?: Env) => startWithAnn(engine, settings);

  describe('publishing', () => {
    test("a score appears under the profile's callsign, whatever the body says", async () => {
      const { guest, ann } = await start();
      const forged = { callsign: 'W1AW', userId: 'someone', id: 'chosen' };
      const id = await ann.publish({ ...submissionOf(250), ...forged });

      const { data } = await guest.get('/scores');
      expect(scoreSchema.strict().array().parse(data)).toEqual([
        {
          id,
          userId: ann.userId,
          callsign: 'K1ABC',
          total: 250,
          callers: 3,
          baseWpm: 20,
          runLengthSec: 120,
          setup: submissionOf().setup,
          replayed: false,
          algoVersion: ALGO_VERSION,
          createdAt: expect.any(String),
        },
      ]);
    });

    test("a score's callsign follows the profile", async () => {
      const { guest, ann } = await start();
      await ann.publish();
      await ann.api.put('/profile', { callsign: 'K1ABC/P' });
      expect((await guest.get('/scores')).data[0].callsign).toBe('K1ABC/P');
      expect((await ann.api.get('/me/scores')).data[0].callsign).toBe(
        'K1ABC/P',
      );
    });

    test('a score without its setup has no run length', async () => {
      const { guest, ann } = await start();
      await ann.publish({ ...submissionOf(), setup: undefined });
      expect((await guest.get('/scores')).data[0].runLengthSec).toBeNull();
    });

    test('publishing needs a callsign', async () => {
      const { url } = await start();
      const { api } = await signUp(url, 'bob', null);
      expect(await api.post('/scores', submissionOf())).toMatchObject({
        status: 422,
        data: { message: expect.stringContaining('callsign') },
      });
    });

    test('an implausible score is refused and stores nothing', async () => {
      const { db, ann } = await start();
      const before = await dump(db);
      const honest = submissionOf();
      for (const change of [
        { total: highestPossibleTotal(honest.setup) + 1 },
        { total: Number.MAX_SAFE_INTEGER, setup: undefined },
        { setupSignature: '0'.repeat(64) },
        { callers: 10 },
        { baseWpm: 50 },
        { algoVersion: ALGO_VERSION + 1 },
      ]) {
        const reply = await ann.api.post('/scores', { ...honest, ...change });
        expect(reply.status, JSON.stringify(change)).toBe(422);
      }
      expect(await dump(db)).toBe(before);
    });

    test('posting a run again gives the same id and keeps the first total', async () => {
      const { guest, ann } = await start();
      const run = submissionOf(250);
      const id = await ann.publish(run);
      expect(await ann.publish({ ...run, total: 300 })).toBe(id);
      expect((await guest.get('/scores')).data).toMatchObject([{ total: 250 }]);
    });

    test('simultaneous posts of a run to two instances store it once', async () => {
      const { env, guest, ann } = await start();
      const second = clientOf((await startServer(env)).url, ann.token);
      const run = submissionOf();
      const replies = await Promise.all(
        Array.from({ length: 20 }, (_, n) =>
          (n % 2 ? second : ann.api).post('/scores', run),
        ),
      );
      const stored = idsIn(await guest.get('/scores'));
      expect(stored).toHaveLength(1);
      expect(replies.map(({ data }) => data.id)).toEqual(
        Array(20).fill(stored[0]),
      );
    });
  });

  describe('deleting', () => {
    test('a deleted score leaves both lists, and its run gets 410', async () => {
      const { guest, ann } = await start();
      const run = submissionOf();
      const id = await ann.publish(run);

      expect((await ann.api.delete(`/scores/${id}`)).status).toBe(204);
      expect((await ann.api.post('/scores', run)).status).toBe(410);
      expect((await guest.get('/scores')).data).toEqual([]);
      expect((await ann.api.get('/me/scores')).data).toEqual([]);
    });

    test('a deletion whose reply was lost can be sent again', async () => {
      const { url, ann } = await start();
      const path = `/scores/${await ann.publish()}`;
      await ann.api.delete(path);
      expect((await ann.api.delete(path)).status).toBe(204);
      expect((await (await signUp(url, 'bob')).api.delete(path)).status).toBe(
        404,
      );
    });

    test("a device learns which of the account's runs are published or removed", async () => {
      const { url, ann } = await start();
      const post = (member, runId) =>
        member.publish({ ...submissionOf(), runId });
      const id = await post(ann, 'kept');
      await ann.api.delete(`/scores/${await post(ann, 'removed')}`);
      await post(await signUp(url, 'bob'), 'bobs');

      const { data } = await ann.api.get(
        '/me/runs?runIds=kept,removed,bobs,unsent',
      );
      expect(data).toEqual([
        { runId: 'kept', score: { id, replayed: false } },
        { runId: 'removed', score: null },
      ]);
    });

    test('retries that race with the deletion do not bring it back', async () => {
      const { guest, ann } = await start();
      const run = submissionOf();
      const id = await ann.publish(run);
      const retries = () => [1, 2, 3].map(() => ann.api.post('/scores', run));
      await Promise.all([
        ...retries(),
        ann.api.delete(`/scores/${id}`),
        ...retries(),
      ]);
      expect((await guest.get('/scores')).data).toEqual([]);
    });

    test("one user cannot list, delete or replace another's score", async () => {
      const { url, ann } = await start();
      const bob = await signUp(url, 'bob', 'W2XYZ');
      const run = submissionOf(250);
      const id = await ann.publish(run);

      const listed = await bob.api.get(`/me/scores?userId=${ann.userId}`);
      expect(listed.data).toEqual([]);
      expect((await bob.api.delete(`/scores/${id}`)).status).toBe(404);
      const bobs = await bob.publish({ ...run, total: 1 });
      expect((await bob.api.delete(`/scores/${bobs}`)).status).toBe(204);

      expect(await ann.publish(run)).toBe(id);
      expect((await ann.api.get('/me/scores')).data).toMatchObject([
        { id, total: 250, callsign: 'K1ABC' },
      ]);
    });
  });

  describe('listing', () => {
    test('the highest comes first, and the earlier on a tie', async () => {
      const { guest, ann } = await start();
      const ids: string[] = [];
      for (const total of [90, 200, 1000, 200, 200]) {
        ids.push(await ann.publish(submissionOf(total)));
      }
      expect(idsIn(await guest.get('/scores'))).toEqual(
        [2, 1, 3, 4, 0].map((n) => ids[n]),
      );
    });

    test('filters narrow the list, and an empty one does not', async () => {
      const { guest, ann } = await start();
      const [a, b, c, d] = [
        await ann.publish(submissionOf(40, { baseWpm: 19 })),
        await ann.publish(submissionOf(30, { baseWpm: 20, callers: 6 })),
        await ann.publish(submissionOf(20, { baseWpm: 29, runLengthSec: 60 })),
        await ann.publish(submissionOf(10, { baseWpm: 50, callers: 6 })),
      ];
      for (const [query, ids] of Object.entries({
        'callers=&wpmBand=&runLengthSec=&limit=&offset=': [a, b, c, d],
        'callers=6': [b, d],
        'wpmBand=10-19': [a],
        'wpmBand=20-29': [b, c],
        'wpmBand=40-50': [d],
        'runLengthSec=60': [c],
        'callers=6&wpmBand=20-29&runLengthSec=120': [b],
        'callers=6&runLengthSec=60': [],
      })) {
        expect(idsIn(await guest.get(`/scores?${query}`)), query).toEqual(ids);
      }
    });

    test("the list is of one version: the server's unless another is named", async () => {
      const { guest, ann } = await start();
      const current = await ann.publish();
      const old = await ann.publish({ ...submissionOf(), algoVersion: 1 });
      expect(idsIn(await guest.get('/scores'))).toEqual([current]);
      expect(idsIn(await guest.get('/scores?algoVersion=1'))).toEqual([old]);
    });

    test('a page has 50 rows unless asked otherwise, and at most 200', async () => {
      const { db, guest, ann } = await start();
      await ann.publish();
      const { arrival: _, ...first } = await db
        .selectFrom('scores')
        .selectAll()
        .executeTakeFirstOrThrow();
      const more = upTo(204).map((n) => ({
        ...first,
        id: `${n}`,
        runId: `${n}`,
      }));
      await db.insertInto('scores').values(more).execute();
      const ids = [first, ...more].map(({ id }) => id);
      const page = async (query: string) =>
        idsIn(await guest.get(`/scores?${query}`));

      expect(await page('')).toEqual(ids.slice(0, 50));
      expect(await page('limit=1000')).toEqual(ids.slice(0, 200));
      expect(await page('limit=10&offset=198')).toEqual(ids.slice(198));
    });

    test('own scores come newest first, in pages, with their runs', async () => {
      const { ann } = await start();
      const runs = [300, 100, 200].map((total) => submissionOf(total));
      for (const run of runs) await ann.publish(run);
      const runIdsAt = async (path: string) =>
        ownScoreSchema
          .array()
          .parse((await ann.api.get(path)).data)
          .map(({ runId }) => runId);

      const newestFirst = runs.map(({ runId }) => runId).reverse();
      expect(await runIdsAt('/me/scores')).toEqual(newestFirst);
      expect(await runIdsAt('/me/scores?limit=1&offset=1')).toEqual([
        newestFirst[1],
      ]);
    });
  });
});
