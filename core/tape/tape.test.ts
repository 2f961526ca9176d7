import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { BUNDLED_LIST_ID } from '@/constants/rules';
import { driverOf } from '@/core/kinds';
import { upTo } from '@/core/numbers';
import { sendsOf } from '@/core/pileup/send';
import { DEFAULT_RUN_SETTINGS } from '@/core/settings';
import { anySeed } from '@/core/testing/arbitraries';
import {
  pinnedTapesText,
  scenarioFor,
  stationOf,
  untouched,
} from '@/core/testing/pinnedTapes';
import { anyListener, anyRunSettings, playLive } from '@/core/testing/played';
import { bundledGroups } from '@/data/bundledList';
import { sha256 } from '@/server/sha256';

import { dailyTape } from './daily';
import { makeTape } from './madeCode';
import { dayOf } from './tape';

const anyTape = fc
  .tuple(anyRunSettings('pileup'), anySeed)
  .map(([settings, seed]) => makeTape(settings, seed));

test('callers and send times are the same whatever is typed, for any listener', () => {
  const heard = (results) =>
    results.map((each) => ({ ...stationOf(each), sends: each.sends }));
  fc.assert(
    fc.property(anyTape, anyListener, anySeed, (tape, listener, handSeed) => {
      const { results } = playLive(scenarioFor(tape, listener), {
        handSeed,
        stalls: false,
      }).tally;
      expect(heard(results)).toEqual(heard(untouched(tape)));
    }),
    { numRuns: 20 },
  );
});

test('a stall loses no send, and the end cuts none off', () => {
  const heard = (results) =>
    results.map((each) => ({ ...stationOf(each), sends: each.sends.length }));
  fc.assert(
    fc.property(anyTape, anySeed, (tape, handSeed) => {
      const { tally, driver } = playLive(scenarioFor(tape), { handSeed });
      expect(heard(tally.results)).toEqual(heard(untouched(tape)));
      const ends = tally.results.flatMap(sendsOf).map(({ endMs }) => endMs);
      expect(Math.max(...ends)).toBeLessThan(driver.soundEndMs - 16);
      expect(tally.results.filter(({ cutOff }) => cutOff)).toEqual([]);
    }),
    { numRuns: 20 },
  );
});

test('a call counts once, from its first send until 5 s after the sound ends', () => {
  const tape = makeTape({ ...DEFAULT_RUN_SETTINGS, runLengthSec: 60 }, 1);
  const [first, second, third] = untouched(tape);
  const driver = driverOf(scenarioFor(tape));
  const enter = (atMs, text) =>
    driver.apply({ type: 'entry', atMs, text })?.kind;
  expect([
    enter(second.sends[0] - 1, second.call),
    enter(second.sends[0], second.call),
    enter(50_000, second.call),
    enter(64_999, first.call),
    enter(65_000, third.call),
  ]).toEqual(['noMatch', 'copied', 'alreadyCopied', 'copied', undefined]);
  expect([driver.completion, driver.figures.score]).toEqual(['timeUp', 2]);
});

test('the fast daily tape has 85 to 115 calls, sent once or twice, on every day of a year', () => {
  const tapes = upTo(365).map((day) =>
    untouched(dailyTape(dayOf(new Date(Date.UTC(2027, 0, 1 + day))), 'fast')),
  );
  const counts = tapes.map(({ length }) => length);
  expect(Math.min(...counts)).toBeGreaterThanOrEqual(85);
  expect(Math.max(...counts)).toBeLessThanOrEqual(115);
  expect(new Set(tapes.flat().map(({ sends }) => sends.length))).toEqual(
    new Set([1, 2]),
  );
  expect(new Set(tapes.map(([{ call }]) => call)).size).toBeGreaterThan(355);
});

test('the bundled list is the one that its id names', () => {
  expect(sha256(JSON.stringify(bundledGroups)).slice(0, 8)).toBe(
    BUNDLED_LIST_ID,
  );
});

// People hold these codes. If this fails, old tapes have changed: mend the
// change, and never the pinned file.
test('pinned codes give the tapes that they always gave', async () => {
  await expect(pinnedTapesText()).toMatchFileSnapshot('pinned/tapes.txt');
});
