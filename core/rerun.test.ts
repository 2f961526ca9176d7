import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { MAX_ENTRIES } from '@/constants/rules';
import { DEFAULT_RUN_SETTINGS } from '@/core/settings';
import { anySeed } from '@/core/testing/arbitraries';
import { anyRunSettings, playLive, scenarioOf } from '@/core/testing/played';
import { scripted } from '@/core/testing/scripted';

import { rerun } from './rerun';
import { sendsOf } from './pileup/send';

const anyMode = anyRunSettings('pileup', 'ladder', 'tape');
const nameOf = ({ station, startMs }) =>
  `${station.call} ${station.wpm} ${station.pitchHz} ${startMs}`;

test('a record gives its run again exactly, with stalls and with an early stop', () => {
  let holds = 0;
  const anyStop = fc.option(fc.nat(60_000), { nil: Infinity, freq: 2 });
  fc.assert(
    fc.property(anyMode, anySeed, anyStop, (settings, seed, stopAtMs) => {
      const { tally } = playLive(scenarioOf(settings, seed), {
        handSeed: seed,
        stopAtMs,
      });
      const log = JSON.parse(JSON.stringify(tally.log));
      holds += log.filter((event) => event.type === 'hold').length;
      expect(rerun(scenarioOf(settings, seed), log, tally.endedAtMs)).toEqual(
        tally,
      );
    }),
    { numRuns: 40 },
  );
  expect(holds).toBeGreaterThan(40);
});

test('every send in a record was given to audio, however long the stalls', () => {
  fc.assert(
    fc.property(anyMode, anySeed, (settings, seed) => {
      const { tally, queued } = playLive(scenarioOf(settings, seed), {
        handSeed: seed,
      });
      const given = new Set(queued.map(nameOf));
      const recorded = tally.results.flatMap(sendsOf).map(nameOf);
      expect(recorded.filter((name) => !given.has(name))).toEqual([]);
    }),
    { numRuns: 25 },
  );
});

test('a second hold does not undo the first', () => {
  const driver = scripted(['K1ABC', 'W2XYZ', 'G4XX'], { repeats: null });
  driver.hold({ fromMs: 3000, toMs: 15_150 });
  driver.hold({ fromMs: 15_150, toMs: 15_153 });
  driver.advanceTo(30_000);
  const starts = driver.tally().results.flatMap(({ sends }) => sends);
  expect(starts.filter((ms) => ms > 3000 && ms <= 15_153)).toEqual([]);
  expect(starts.filter((ms) => ms > 15_153).length).toBeGreaterThan(3);
});

const entry = (atMs) => ({ type: 'entry', atMs, text: 'K1ABC' });

test.each([
  ['entries that go back in time', [entry(900), entry(800)]],
  ['an entry after the end', [entry(120_000)]],
  [
    'a hold in the past',
    [entry(9000), { type: 'hold', fromMs: 8000, toMs: 9500 }],
  ],
  [
    'a hold that ends before it starts',
    [{ type: 'hold', fromMs: 8000, toMs: 7000 }],
  ],
  [
    'holds that overlap',
    [
      { type: 'hold', fromMs: 4000, toMs: 9000 },
      { type: 'hold', fromMs: 8000, toMs: 9500 },
    ],
  ],
  [
    'an entry during a stall',
    [{ type: 'hold', fromMs: 4000, toMs: 9000 }, entry(6000)],
  ],
  ['an untidied entry', [{ atMs: 500, text: 'k1abc' }]],
  ['too many entries', Array(MAX_ENTRIES + 1).fill(entry(500))],
])('no run has a log with %s', (_, log) => {
  expect(rerun(scenarioOf(DEFAULT_RUN_SETTINGS, 1), log)).toBeNull();
});
