import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { callerRows } from '@/core/backup/callerTable';
import { insightsFrom } from '@/core/bests/insights';
import { settledWpm } from '@/core/pileup/ladder';
import { missFacts } from '@/core/review/misses';
import { dailyTape } from '@/core/tape/daily';
import { resultSquares } from '@/core/tape/result';
import { tapeSettings } from '@/core/tape/tape';
import { sendsOf } from '@/core/pileup/send';
import { passageTrack } from '@/core/track/replay';
import { runKey } from '@/services/storage/keys';
import { rowText } from '@/services/storage/rows';
import { packRun } from '@/services/storage/runRow';
import { storeWith } from '@/services/storage/testing/runs';
import { simulatedRun } from '@/tools/simulation/operator';
import { readToEnd } from '@/tools/simulation/progress';

import { backupOf, device, importTo, SETTINGS } from './testing/device';

const STANDARD = simulatedRun(1, { runLengthSec: 60 });
const TEN = simulatedRun(2, { runLengthSec: 60, callers: 10 });
const LADDER = simulatedRun(3, { runLengthSec: 60, mode: 'ladder' });
const TAPE = simulatedRun(
  4,
  tapeSettings(dailyTape('2027-01-01', 'slow'), SETTINGS),
);

const rowOf = (run) => JSON.parse(rowText('run:', packRun(run)));

/** A run's row, with what lies at one path changed. */
function changed(run, path, change) {
  const row = rowOf(run);
  const parent = path.slice(0, -1).reduce((part, name) => part[name], row);
  parent[path.at(-1)] = change(parent[path.at(-1)]);
  return row;
}

const importRows = async (to, runs) =>
  importTo(
    to,
    JSON.stringify({ ...JSON.parse(await backupOf(device())), runs }),
  );

const bestsOn = async ({ history }) =>
  (await history.summaries()).flatMap(({ best }) => best ?? []);

const { setup, setupSignature } = STANDARD;

test.each([
  ['a total of 9e15', changed(STANDARD, ['total'], () => 9e15)],
  ['a point too many', changed(STANDARD, ['total'], (total) => total + 1)],
  [
    'ten callers under the signature of three',
    { ...rowOf(TEN), setupSignature },
  ],
  [
    'ten callers under the setup of three',
    { ...rowOf(TEN), setup, setupSignature },
  ],
  ['a caller at 1e7 WPM', changed(STANDARD, ['results', 0, 1], () => 1e7)],
  [
    'a call of 200 kB',
    changed(STANDARD, ['results', 0, 0], () => 'K'.repeat(200_000)),
  ],
  ['a rung of 1e7 WPM', changed(LADDER, ['rungs', 1, 1], () => 1e7)],
])(
  'a run with %s is damaged, in a backup and in storage',
  async (_name, row) => {
    const to = device();
    expect((await importRows(to, [row])).damaged).toBe(1);
    expect(await to.history.refs()).toEqual([]);

    const stored = device();
    stored.store.texts.set(runKey('run', row), JSON.stringify(row));
    expect((await stored.history.load(row)).state).toBe('damaged');
    expect(await bestsOn(stored)).toEqual([]);
  },
);

test('a run with the id of an earlier one is damaged, and replaces nothing', async () => {
  const { id } = STANDARD;
  const twins = [simulatedRun(5, setup), TEN].map((run) => ({
    ...rowOf(run),
    id,
  }));
  const to = device();
  expect((await importRows(to, [rowOf(STANDARD), ...twins])).damaged).toBe(2);
  expect((await to.history.load(STANDARD)).value).toEqual(STANDARD);

  const holding = device(await storeWith([STANDARD]));
  expect((await importRows(holding, [twins[1]])).damaged).toBe(1);
});

const pathsIn = (part) =>
  Object.keys(typeof part === 'object' ? (part ?? {}) : {}).flatMap((name) => [
    [name],
    ...pathsIn(part[name]).map((path) => [name, ...path]),
  ]);

/** Every field of a run is as likely, however many callers or entries have it. */
function anyPathIn(run) {
  const byField = {};
  for (const path of pathsIn(rowOf(run)))
    (byField[path.join().replace(/\d+/, '')] ??= []).push(path);
  return fc
    .constantFrom(...Object.values(byField))
    .chain((paths) => fc.constantFrom(...paths));
}

const ODD_VALUES = [undefined, null, true, 0, 'x', [], {}];
const ODD_NUMBERS = [0, -1, 1e-9, 0.5, 199, 1e7, 9e15, -9e15, 1e308];
const ODD_TEXTS = [
  '',
  'ladder',
  'tape',
  '__proto__',
  'K'.repeat(200_000),
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59Z',
];

/** Most are of the value's own type, since any other is easily refused. */
function othersThan(value) {
  if (typeof value === 'number')
    return [...ODD_NUMBERS, value + 1, value * 2, null];
  if (typeof value === 'string') return [...ODD_TEXTS, `${value}A`, null];
  if (typeof value === 'boolean') return [!value, null];
  if (!Array.isArray(value)) return ODD_VALUES;
  return [[], value.slice(1), [...value].reverse(), [...value, ...value], null];
}

/** Fails on any figure that a screen could not show. */
const expectShowable = (data) =>
  JSON.stringify(data, (name, value) => {
    const absurd =
      (typeof value === 'number' && !(Math.abs(value) < 1e7)) ||
      (typeof value === 'string' && (value.length > 1000 || /NaN/.test(value)));
    if (absurd && !/seed|algoVersion/.test(name))
      throw new Error(`${name} is ${String(value).slice(0, 50)}`);
    return value;
  });

test('with any one field changed, a run is skipped or does no harm', async () => {
  const anyField = fc.oneof(
    ...[STANDARD, LADDER, TAPE].map((run, n) =>
      fc.tuple(fc.constant(n), anyPathIn(run)),
    ),
  );
  await fc.assert(
    fc.asyncProperty(anyField, fc.nat(1000), async ([n, path], pick) => {
      const played = [STANDARD, LADDER, TAPE][n];
      const row = changed(played, path, (value) => {
        const others = othersThan(value);
        return others[pick % others.length];
      });
      const to = device();
      const plan = await importRows(to, [row]);
      expect(plan.runs.size + plan.damaged + plan.newer).toBe(1);
      if (plan.runs.size === 0)
        return void expect(await bestsOn(to)).toEqual([]);

      const { value: run } = await to.history.load(row);
      expect(run.total).toBe(played.total);
      expectShowable([
        run.results,
        await to.history.summaries(),
        await readToEnd(to.history),
        insightsFrom([run]),
        resultSquares(run),
        run.results.map((caller) => [
          missFacts(caller, run),
          sendsOf(caller).map(
            (send) => passageTrack(run, [send], 'alone', run.setup).toMs,
          ),
        ]),
      ]);
      expect(callerRows(run, new Map())).toHaveLength(run.results.length);
      if (played === LADDER)
        expect(settledWpm(run.rungs, run.endedAtMs) ?? 0).toBeLessThanOrEqual(
          Math.max(0, ...run.rungs.map(({ wpm }) => wpm)),
        );
    }),
    { numRuns: 500 },
  );
});
