import { expect, test } from 'vitest';

import { submissionFor } from '@/core/api/scores';
import { runFrom, whyUncounted } from '.';
import { rerun } from '@/core/rerun';
import { publishModeFor } from '@/core/publishing';
import { DEFAULT_RUN_SETTINGS } from '@/core/settings';
import { dailyTape } from '@/core/tape/daily';
import { makeTape } from '@/core/tape/madeCode';
import { readTapeCode } from '@/core/tape/readCode';
import { wrongEntries } from '@/core/tape/result';
import { scenarioFor, untouched } from '@/core/testing/pinnedTapes';
import { verify } from '@/server/scores/verify';
import { packRun, runRow } from '@/services/storage/runRow';
import { runStartFor } from '@/tools/simulation/runStart';

import { tape as kind } from './tape';

const tape = dailyTape('2025-01-01', 'fast');
const SOUND_MS = 300_000;
const [{ call }] = untouched(tape);
const entry = (atMs, text) => ({ type: 'entry', atMs, text });
const COPY = entry(9000, call);

function played(log, endedAtMs, ending = 'timeUp') {
  const scenario = scenarioFor(tape);
  const start = runStartFor(scenario.settings, 1);
  const tally = rerun(scenario, log, endedAtMs);
  return runFrom({ ...start, seed: tape.seed }, tally, ending);
}

test.each(['stopped', 'background', 'unfinished'])(
  'a tape that is left as %s after its sound is complete, stays so, and is accepted',
  (ending) => {
    const run = played([COPY], SOUND_MS, ending);
    expect(whyUncounted(run, 'bests')).toBeNull();
    const stored = runRow.parse(packRun(run));
    expect(verify(submissionFor(stored)).copiedCalls).toBe(call);
  },
);

test('a tape whose sound has not ended is incomplete, also where a stall put that off', () => {
  const stalled = [COPY, { type: 'hold', fromMs: 20_000, toMs: 24_000 }];
  expect([
    played([COPY], SOUND_MS - 1, 'stopped').complete,
    played(stalled, SOUND_MS + 3999, 'stopped').complete,
    played(stalled, SOUND_MS + 4000, 'stopped').complete,
  ]).toEqual([false, false, true]);
});

test.each([
  ['noCopy', played([])],
  ['heardBefore', { ...played([COPY]), heardBefore: true }],
])('a run that is no best (%s) is handed in, but only by hand', (why, run) => {
  expect(whyUncounted(run, 'bests')).toBe(why);
  expect(submissionFor(run)).toMatchObject({ heardBefore: run.heardBefore });
  const auto = {
    publishMode: 'auto',
    autoConfirmedAt: run.startedAt,
    autoConfirmedFor: 'me',
  };
  expect(publishModeFor({ ...run, owner: 'me' }, auto, 'me')).toBe('manual');
});

test('a slip that is typed minutes late is an attempt at its caller, and one wrong entry', () => {
  const run = played([entry(290_000, `${call}X`)]);
  expect(run.entries).toMatchObject([{ match: 'near', call }]);
  expect(wrongEntries(run)).toBe(1);
});

test('a false start puts none of the calls into a drill', () => {
  const slip = [entry(5000, `${call}X`)];
  expect(kind.mistakes(played(slip, 9999, 'stopped'))).toEqual([]);
  expect(kind.mistakes(played(slip, 30_000, 'stopped'))[0].call).toBe(call);
});

test('a new tape takes unlimited repeats as three, and a released code keeps them', () => {
  const unlimited = { ...DEFAULT_RUN_SETTINGS, repeats: null };
  expect(makeTape(unlimited, 7).recipe.repeats).toBe(3);
  const released = readTapeCode('CHYAAAAAAAHGWEAAARWXJAA6CA').tape;
  expect(untouched(released)).toHaveLength(3);
});
