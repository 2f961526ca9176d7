import { randomUUID } from 'node:crypto';

import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { wpmBandOf } from '@/core/api/scores';

import { storeScore } from '../scores/scores';
import { idsIn, signUp, submissionOf } from '../testing/client';
import { dump, startWithAnn } from '../testing/server';
import { ENGINES } from '../testing/storage';

const anySetup = fc.record({
  callers: fc.constantFrom(3, 4),
  baseWpm: fc.constantFrom(20, 30),
  runLengthSec: fc.constantFrom(120, 180),
});

const anyScore = fc.record({
  operator: fc.nat(2),
  setup: anySetup,
  // These tie often, and lie on both sides of a bracket's edge.
  total: fc.constantFrom(0, 99, 100, 101, 199, 200, 350),
  replayed: fc.constantFrom(0 as const, 1 as const),
  deleted: fc.integer({ min: 0, max: 3 }).map((n) => n === 0),
});

const anyFilter = fc.record(
  {
    callers: fc.constantFrom(3, 4),
    wpmBand: fc.constantFrom('20-29', '30-39'),
    runLengthSec: fc.constantFrom(120, 180),
    setupSignature: anySetup.map(
      (setup) => submissionOf(0, setup).setupSignature,
    ),
    replayed: fc.boolean(),
    best: fc.boolean(),
  },
  { requiredKeys: [] },
);

/** The list by its definition, from scores in their order of arrival. */
function listed(scores, { best = false, replayed = false, ...fields }) {
  return scores
    .filter((score) => score.replayed || !replayed)
    .filter((score) =>
      Object.entries(fields).every(([name, value]) => score[name] === value),
    )
    .sort((a, b) => b.total - a.total)
    .filter(
      (score, n, all) =>
        !best || all.findIndex(({ userId }) => userId === score.userId) === n,
    );
}

describe.each(ENGINES)('the leaderboard on %s', (engine) => {
  test('every list and own rank is as defined, after posts and deletions', async () => {
    const { url, db, guest } = await startWithAnn(engine);
    const empty = await dump(db);
    const anyScores = fc.array(anyScore, { minLength: 25, maxLength: 40 });
    const anyFilters = fc.array(anyFilter, { minLength: 25, maxLength: 25 });
    const property = fc.asyncProperty(
      anyScores,
      anyFilters,
      async (drawn, filters) => {
        const members = await Promise.all(
          [0, 1, 2].map(() => signUp(url, randomUUID())),
        );
        const posted: Record<string, any>[] = [];
        for (const { operator, setup, total, replayed, deleted } of drawn) {
          const { userId, publish, api } = members[operator]!;
          const body = submissionOf(total, setup);
          // Stored directly, since no record would give such chosen totals.
          await storeScore(db, userId, body, { replayed });
          const id = await publish(body);
          const wpmBand = wpmBandOf(setup.baseWpm);
          posted.push({
            ...body,
            ...setup,
            wpmBand,
            id,
            userId,
            replayed,
            deleted,
            api,
          });
        }
        for (const { id, api, deleted } of posted)
          if (deleted) await api.delete(`/scores/${id}`);

        const kept = posted.filter(({ deleted }) => !deleted);
        for (const [n, params] of filters.entries()) {
          const expected = listed(kept, params);
          expect(idsIn(await guest.get('/scores', { params }))).toEqual(
            expected.map(({ id }) => id),
          );

          const { api, userId } = members[n % members.length]!;
          const index = expected.findIndex((score) => score.userId === userId);
          expect((await api.get('/me/rank', { params })).data).toMatchObject({
            own:
              index < 0
                ? null
                : { rank: index + 1, score: { id: expected[index].id } },
          });
        }
        await Promise.all(members.map(({ api }) => api.delete('/me')));
        expect(await dump(db)).toBe(empty);
      },
    );
    await fc.assert(property, { numRuns: 2, endOnFailure: true });
  });

  test('with one row an operator, pages follow on and the leader fills one row', async () => {
    const { url, guest, ann } = await startWithAnn(engine);
    const [bob, cyd] = [await signUp(url, 'bob'), await signUp(url, 'cyd')];
    await ann.publish(submissionOf(800));
    const ids = [
      await ann.publish(submissionOf(900)),
      await bob.publish(submissionOf(20)),
      await cyd.publish(submissionOf(10)),
    ];
    expect(idsIn(await guest.get('/scores?best=true&limit=2'))).toEqual(
      ids.slice(0, 2),
    );
    expect(idsIn(await guest.get('/scores?best=true&offset=2'))).toEqual(
      ids.slice(2),
    );
  });

  test('posts and deletions at the same moment leave the summaries exact', async () => {
    const { url, db } = await startWithAnn(engine);
    const empty = await dump(db);
    const members = await Promise.all(
      ['bob', 'cyd', 'dee'].map((name) => signUp(url, name)),
    );
    const replies = await Promise.all(
      members.flatMap(({ api }) => [
        ...[50, 150, 250].map((total) =>
          api.post('/scores', submissionOf(total)),
        ),
        api.post('/scores', submissionOf()).then(() => api.delete('/me')),
        ...[250, 150, 50].map((total) =>
          api.post('/scores', submissionOf(total)),
        ),
      ]),
    );
    for (const { status } of replies) expect([200, 204, 401]).toContain(status);
    expect(await dump(db)).toBe(empty);
  });
});
