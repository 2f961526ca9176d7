import * as fc from 'fast-check';
import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';

import { BUNDLED_LIST_ID } from '@/constants/rules';
import { upTo } from '@/core/numbers';
import { Pileup } from '@/core/pileup/pileup';
import { rerun } from '@/core/pileup/rerun';
import { sendsOf } from '@/core/pileup/send';
import { DEFAULT_RUN_SETTINGS } from '@/core/settings';
import { anySeed } from '@/core/testing/arbitraries';
import {
  anyEars,
  anyRunSettings,
  playLive,
  scenarioOf,
} from '@/core/testing/played';
import { bundledGroups } from '@/data/bundledList';

import { dailyTape } from './daily';
import { makeTape } from './madeCode';
import { readTapeCode } from './readCode';
import { dayOf, tapeSettings } from './tape';

const anyTape = fc
  .tuple(anyRunSettings('pileup'), anySeed)
  .map(([settings, seed]) => makeTape(settings, seed));

const scenarioFor = (tape, ears = DEFAULT_RUN_SETTINGS) =>
  scenarioOf(tapeSettings(tape, ears), tape.seed);
const untouched = (tape) => rerun(scenarioFor(tape), []).results;
const stationOf = ({ call, wpm, pitchHz, gainDb, place, seed }) => ({
  call,
  wpm,
  pitchHz,
  gainDb,
  place,
  seed,
});

test('callers and send times are the same whatever is typed, for any ears', () => {
  const heard = (results) =>
    results.map((each) => ({ ...stationOf(each), sends: each.sends }));
  fc.assert(
    fc.property(anyTape, anyEars, anySeed, (tape, ears, handSeed) => {
      const { results } = playLive(scenarioFor(tape, ears), {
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
      const { tally, pileup } = playLive(scenarioFor(tape), { handSeed });
      expect(heard(tally.results)).toEqual(heard(untouched(tape)));
      const ends = tally.results.flatMap(sendsOf).map(({ endMs }) => endMs);
      expect(Math.max(...ends)).toBeLessThan(pileup.soundEndMs - 16);
      expect(tally.results.filter(({ cutOff }) => cutOff)).toEqual([]);
    }),
    { numRuns: 20 },
  );
});

test('a call counts once, from its first send until 5 s after the sound ends', () => {
  const tape = makeTape({ ...DEFAULT_RUN_SETTINGS, runLengthSec: 60 }, 1);
  const [first, second, third] = untouched(tape);
  const pileup = new Pileup(scenarioFor(tape));
  const enter = (atMs, text) =>
    pileup.apply({ type: 'entry', atMs, text })?.kind;
  expect([
    enter(second.sends[0] - 1, second.call),
    enter(second.sends[0], second.call),
    enter(50_000, second.call),
    enter(64_999, first.call),
    enter(65_000, third.call),
  ]).toEqual(['noMatch', 'copied', 'alreadyCopied', 'copied', undefined]);
  expect([pileup.completion, pileup.figures.score]).toEqual(['timeUp', 2]);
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

const sha256 = (value) =>
  createHash('sha256').update(JSON.stringify(value)).digest('hex');

test('the bundled list is the one that its id names', () => {
  expect(sha256(bundledGroups).slice(0, 8)).toBe(BUNDLED_LIST_ID);
});

// People hold these codes. If this fails, old tapes have changed: mend the
// change, and never the pinned file.
test('pinned codes give the tapes that they always gave', async () => {
  const lines = [
    '2027-01-06-slow',
    '2027-01-06-medium',
    '2027-03-01-fast',
    'CHYAAAAAB9MGWENAARWXJAAYJQ',
    'CHYADZGYLAARBDBY5L8GVJMCY6',
  ].map((code) => {
    const { tape } = readTapeCode(code);
    const results = untouched(tape);
    const whole = results.map((each) => ({
      ...stationOf(each),
      sends: sendsOf(each).map(({ startMs, endMs }) => [
        startMs,
        endMs.toFixed(3),
      ]),
    }));
    const calls = results.slice(0, 5).map(({ call }) => call);
    // The pinned file lists a made tape's pitch spread last.
    const { pitchSpreadHz, ...others } = tape.recipe;
    const recipe = tape.daily ? tape.recipe : { ...others, pitchSpreadHz };
    return `${code}\n${JSON.stringify(recipe)}\n${results.length} calls, from ${calls.join(' ')}\n${sha256(whole)}\n`;
  });
  await expect(lines.join('\n')).toMatchFileSnapshot('pinned/tapes.txt');
});
