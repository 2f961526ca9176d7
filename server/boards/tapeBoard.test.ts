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

  test("an operator's first run stands, and no other follows it even after its deletion", async () => {
    const { guest, ann } = await startWithAnn(engine);
    const first = tapeRun(tape, [0]);
    const second = {
      ...tapeRun(tape, [0, 1]),
      runId: 'second',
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
