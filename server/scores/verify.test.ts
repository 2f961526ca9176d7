import { randomUUID } from 'node:crypto';

import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { MAX_ENTRIES } from '@/constants/rules';
import { submissionFor } from '@/core/api/scores';
import { runFrom, runSettingsOf } from '@/core/kinds';
import { MAX_HOLDS } from '@/core/rerun';
import { makeTape } from '@/core/tape/madeCode';
import { tapeSettings } from '@/core/tape/tape';
import { anySeed, anySettings } from '@/core/testing/arbitraries';
import {
  anyListener,
  anyRunSettings,
  playLive,
  scenarioOf,
} from '@/core/testing/played';
import { simulatedRun } from '@/tools/simulation/operator';
import { runStartFor } from '@/tools/simulation/runStart';
import { HEAVIEST } from '@/tools/simulation/worst';

import { longestRun } from '../testing/runs';
import { dump, startWithAnn } from '../testing/server';
import { ENGINES } from '../testing/storage';

const anyTapeSettings = fc
  .tuple(anyRunSettings('tape'), anySeed, anyListener)
  .map(([recipe, seed, listener]) => ({
    seed,
    settings: tapeSettings(makeTape(recipe, seed), listener),
  }));

const anyStandardSettings = fc
  .tuple(anySettings, anySeed, anyListener)
  .map(([chosen, seed, listener]) => ({
    seed,
    settings: runSettingsOf({ ...chosen, ...listener }),
  }));

test.each([
  ['standard run', anyStandardSettings],
  ["tape's run", anyTapeSettings],
])(
  'every honest %s is replayed, stalls included, and refused with another total',
  async (_, anyStart) => {
    const { ann } = await startWithAnn('sqlite');
    const anyError = fc.oneof(
      fc.constantFrom(-1, 1),
      fc.integer({ min: 2, max: 60_000 }),
    );
    let holds = 0;
    await fc.assert(
      fc.asyncProperty(
        fc.noShrink(anyStart),
        anyError,
        async ({ settings, seed }, error) => {
          const { tally } = playLive(scenarioOf(settings, seed), {
            handSeed: seed,
          });
          const run = runFrom(
            { ...runStartFor(settings, seed), id: randomUUID() },
            tally,
            'timeUp',
          );
          fc.pre(run.total > 0);
          holds += run.log!.filter((event) => event.type === 'hold').length;

          const changed = { ...submissionFor(run), total: run.total + error };
          expect((await ann.api.post('/scores', changed)).status).toBe(422);
          const id = await ann.publish(submissionFor(run)!);
          expect((await ann.api.get(`/me/runs?runIds=${run.id}`)).data).toEqual(
            [{ runId: run.id, score: { id, replayed: true } }],
          );
        },
      ),
      { numRuns: 15 },
    );
    expect(holds).toBeGreaterThan(15);
  },
);

test('the largest record that a run can have is taken', async () => {
  const { ann } = await startWithAnn('sqlite');
  // JSON spends six bytes on a control character.
  const longest = longestRun(1, HEAVIEST, '\u0001');
  expect(longest.record!.log).toHaveLength(MAX_ENTRIES + MAX_HOLDS);
  expect((await ann.api.post('/scores', longest)).status).toBe(200);
});

describe.each(ENGINES)('records on %s', (engine) => {
  const honest = submissionFor(simulatedRun(1))!;
  const record = honest.record!;
  const withRecord = (changes) => ({
    ...honest,
    record: { ...record, ...changes },
  });

  test('a record that no run could have is refused, and stores nothing', async () => {
    const { db, ann } = await startWithAnn(engine);
    const before = await dump(db);
    for (const log of [
      [...record.log].reverse(),
      [...record.log, { atMs: 120_000, text: 'K1ABC' }],
      [{ atMs: -1, text: 'K1ABC' }, ...record.log],
      [{ atMs: 0.5, text: 'K1ABC' }, ...record.log],
      [{ atMs: 0, text: 'K'.repeat(21) }, ...record.log],
      [{ fromMs: 9, toMs: 9 }, ...record.log],
      Array(200_000).fill({}),
    ]) {
      expect(await ann.api.post('/scores', withRecord({ log }))).toMatchObject({
        status: 422,
        data: { message: 'No run could have had the record of this score.' },
      });
    }
    for (const body of [
      withRecord({ seed: record.seed + 1 }),
      { ...honest, setup: undefined },
    ]) {
      expect((await ann.api.post('/scores', body)).status).toBe(422);
    }
    expect(await dump(db)).toBe(before);
  });

  test('a score that cannot be played again is listed, but not as replayed', async () => {
    const { guest, ann } = await startWithAnn(engine);
    for (const body of [
      { ...honest, record: undefined, replayed: true },
      withRecord({ listId: 'another' }),
      { ...honest, algoVersion: 1 },
    ]) {
      await ann.publish({ ...body, runId: randomUUID() });
    }
    const id = await ann.publish(honest);
    const own = (await ann.api.get('/me/scores')).data;
    expect(own.map(({ replayed }) => replayed)).toEqual([
      true,
      false,
      false,
      false,
    ]);
    expect((await guest.get('/scores?replayed=true')).data).toMatchObject([
      { id, setup: honest.setup },
    ]);
  });
});
