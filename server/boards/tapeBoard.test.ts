import { describe, expect, test } from 'vitest';

import { ownTapeSchema, tapeScoreSchema } from '@/core/api/tapes';
import { DEFAULT_RUN_SETTINGS } from '@/core/settings';
import { dailyTape } from '@/core/tape/daily';
import { makeTape } from '@/core/tape/madeCode';
import { CODE_PROBLEMS } from '@/core/tape/readCode';
import { dayOf } from '@/core/tape/tape';

import { idsIn, signUp } from '../testing/client';
import { skipAhead } from '../testing/clock';
import { tapeRun } from '../testing/runs';
import { dump, startWithAnn } from '../testing/server';
import { ENGINES } from '../testing/storage';

const DAY_MS = 24 * 3600_000;
const tape = makeTape(DEFAULT_RUN_SETTINGS, 7);
const BOARD = `/tapes/${tape.code}/scores`;

const ownResult = async ({ api }) =>
  ownTapeSchema.parse((await api.get(`/me/tapes/${tape.code}`)).data).own;

const laterHearing = (copied) => ({
  ...tapeRun(tape, copied),
  runId: 'later',
  heardBefore: true,
});

function noCopy() {
  const run = tapeRun(tape, [0]);
  return { ...run, total: 0, record: { ...run.record!, log: [] } };
}

describe.each(ENGINES)("a tape's board on %s", (engine) => {
  test('it ranks by calls copied, then by fewer wrong entries, then by arrival', async () => {
    const { url, guest } = await startWithAnn(engine);
    const runs = [
      tapeRun(tape, [0]),
      tapeRun(tape, [0, 1], 2),
      tapeRun(tape, [1, 2], 1),
      tapeRun(tape, [0, 2], 1),
      tapeRun(tape, [0, 1, 2], 9),
    ];
    const members = await Promise.all(
      runs.map((_, n) => signUp(url, `student${n}`)),
    );
    const ids: string[] = [];
    for (const [n, run] of runs.entries())
      ids.push(await members[n]!.publish(run));

    const rows = tapeScoreSchema
      .strict()
      .array()
      .parse((await guest.get(BOARD)).data);
    expect(rows.map(({ id }) => ids.indexOf(id))).toEqual([4, 2, 3, 1, 0]);
    expect(rows[0]).toMatchObject({
      total: 3,
      wrongEntries: 9,
      callsign: 'K1ABC',
    });
    expect(idsIn(await guest.get(`${BOARD}?limit=2&offset=1`))).toEqual([
      ids[2],
      ids[3],
    ]);
    expect(await Promise.all(members.map(ownResult))).toMatchObject(
      [5, 4, 2, 3, 1].map((rank) => ({ rank, others: 4 })),
    );
  });

  test("only an operator with a score sees the others' copies, which follow deletions", async () => {
    const { url, guest, ann } = await startWithAnn(engine);
    const [bob, cyd] = [await signUp(url, 'bob'), await signUp(url, 'cyd')];
    const bobs = tapeRun(tape, [0, 1]);
    const [first = '', second = ''] = bobs.record!.log.map(
      (entry: any) => entry.text,
    );
    const bobsId = await bob.publish(bobs);
    await cyd.publish(tapeRun(tape, [0]));
    expect(await ownResult(ann)).toBeNull();
    expect(JSON.stringify((await guest.get(BOARD)).data)).not.toContain(first);

    await ann.publish(tapeRun(tape, [0, 2]));
    expect((await ownResult(ann))!.copies).toEqual({ [first]: 2, [second]: 1 });
    await bob.api.delete(`/scores/${bobsId}`);
    expect(await ownResult(bob)).toBeNull();
    expect((await ownResult(ann))!.copies).toEqual({ [first]: 1 });
    await cyd.api.delete('/me');
    expect(await ownResult(ann)).toEqual({
      rank: 1,
      score: expect.anything(),
      others: 0,
      copies: {},
    });
  });

  test("an operator's first run stands, and none that is posted as release 1.1 does follows it, even after its deletion", async () => {
    const { guest, ann } = await startWithAnn(engine);
    const first = tapeRun(tape, [0]);
    const second = {
      ...tapeRun(tape, [0, 1]),
      runId: 'second',
      heardBefore: undefined,
      tape: tape.code.toLowerCase(),
    };
    const refusal = {
      status: 409,
      data: { message: expect.stringContaining('only the first counts') },
    };
    const id = await ann.publish(first);

    expect(await ann.api.post('/scores', second)).toMatchObject(refusal);
    expect(await ann.publish(first)).toBe(id);
    expect(idsIn(await guest.get(BOARD.toLowerCase()))).toEqual([id]);
    await ann.api.delete(`/scores/${id}`);
    expect(await ann.api.post('/scores', second)).toMatchObject(refusal);
  });

  test('a run with no copy is ranked, and a later hearing is listed after it, unranked and only if asked for', async () => {
    const { url, guest, ann } = await startWithAnn(engine);
    const [bob, cyd] = [await signUp(url, 'bob'), await signUp(url, 'cyd')];
    await ann.publish(laterHearing([0, 1, 2]));
    await bob.publish(noCopy());
    await cyd.publish(tapeRun(tape, [0]));

    const rows = [
      { total: 1, heardBefore: false },
      { total: 0, heardBefore: false },
      { total: 3, heardBefore: true },
    ];
    const listed = async (query) => (await guest.get(BOARD + query)).data;
    expect(await listed('?unranked=true')).toMatchObject(rows);
    expect(await listed('?unranked=true&offset=2')).toMatchObject(
      rows.slice(2),
    );
    expect(await listed('')).toMatchObject(rows.slice(0, 2));
    expect((await guest.get(`/tapes/${tape.code}`)).data).toEqual({
      ranked: 2,
      unranked: 1,
    });
    const places = await Promise.all([ann, bob, cyd].map(ownResult));
    expect(
      places.map((own) => [own!.rank, own!.others, Object.values(own!.copies)]),
    ).toEqual([
      [null, 2, [1]],
      [2, 1, [1]],
      [1, 1, []],
    ]);
  });

  test('an operator has one row, and one that follows a deletion is never ranked', async () => {
    const { ann } = await startWithAnn(engine);
    const standing = async () =>
      (await ann.api.get(`/me/tapes/${tape.code}`)).data;
    expect(await standing()).toEqual({ own: null });
    const replies = await Promise.all(
      [tapeRun(tape, [0]), laterHearing([1])].map((run) =>
        ann.api.post('/scores', run),
      ),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);

    await ann.api.delete(`/scores/${(await standing()).own.score.id}`);
    expect(await standing()).toEqual({ own: null, removed: true });
    await ann.publish({ ...tapeRun(tape, [0, 1]), runId: 'elsewhere' });
    expect(await standing()).toMatchObject({
      own: { rank: null, score: { total: 2, heardBefore: true } },
    });
  });

  test("anyone sees how many copied each call of a made tape at a first hearing, but not one operator's copy", async () => {
    const { url, guest, ann } = await startWithAnn(engine);
    const [bob, cyd] = [await signUp(url, 'bob'), await signUp(url, 'cyd')];
    const counts = async () =>
      (await guest.get(`/tapes/${tape.code}/copies`)).data;
    const later = laterHearing([0, 1, 2]);
    await ann.publish(tapeRun(tape, [0, 1], 1));
    await bob.publish(later);
    expect(await counts()).toEqual({ ranked: 1, calls: null });

    await cyd.publish(tapeRun(tape, [0]));
    const { ranked, calls } = await counts();
    expect([ranked, calls.slice(0, 3)]).toEqual([
      2,
      later.record!.log.map((entry: any, n) => ({
        call: entry.text,
        copies: 2 - n,
      })),
    ]);
    await bob.api.delete('/me');
    expect(await counts()).toEqual({ ranked, calls });
    expect((await guest.get('/tapes/2025-01-01-slow/copies')).status).toBe(403);
  });

  test("its scores stay off the leaderboard and other tapes' boards", async () => {
    const { guest, ann } = await startWithAnn(engine);
    const run = tapeRun(tape, [0]);
    const id = await ann.publish(run);
    for (const query of [
      '',
      'best=true',
      'replayed=true',
      `setupSignature=${run.setupSignature}`,
    ]) {
      expect((await guest.get(`/scores?${query}`)).data).toEqual([]);
      expect((await ann.api.get(`/me/rank?${query}`)).data).toEqual({
        own: null,
      });
    }
    expect((await guest.get('/tapes/2025-01-01-slow/scores')).data).toEqual([]);
    expect((await ann.api.get('/me/scores')).data).toMatchObject([
      { id, tape: tape.code },
    ]);
  });

  test('a post that does not match its code is refused, and stores nothing', async () => {
    const { db, ann } = await startWithAnn(engine);
    const before = await dump(db);
    const run = tapeRun(tape, [0]);
    const other = tapeRun(makeTape(DEFAULT_RUN_SETTINGS, 8), [0]);
    for (const change of [
      { tape: other.tape },
      { tape: tape.code.slice(0, -1) },
      { tape: undefined },
      { record: undefined },
      { record: other.record },
      { record: { ...run.record, listId: 'another' } },
      { setupSignature: other.setupSignature },
      { setup: undefined },
      { setup: { ...run.setup, noise: 3 } },
      { callers: 10 },
      { algoVersion: 1 },
    ]) {
      const reply = await ann.api.post('/scores', { ...run, ...change });
      expect(reply.status, JSON.stringify(change)).toBe(422);
    }
    expect(await dump(db)).toBe(before);
  });

  test('a daily tape is refused until its day begins', async () => {
    const { guest, ann } = await startWithAnn(engine);
    skipAhead(0);
    const tomorrows = dailyTape(dayOf(new Date(Date.now() + DAY_MS)), 'slow');
    const run = tapeRun(tomorrows, [0]);
    const board = `/tapes/${tomorrows.code}/scores`;
    const data = { message: CODE_PROBLEMS.future };
    expect(await ann.api.post('/scores', run)).toMatchObject({
      status: 422,
      data,
    });
    expect(await guest.get(board)).toMatchObject({ status: 400, data });

    skipAhead(DAY_MS);
    const id = await ann.publish(run);
    expect(idsIn(await guest.get(board))).toEqual([id]);
  });
});
