// The promises that every kind of run keeps. A new mode is tested by being named.
import { describe, expect, test } from 'vitest';

import { ALGO_VERSION } from '@/constants/rules';
import { MODE_NAMES } from '@/constants/settings';
import { runFrom, kindOf, versionOf, whyUncounted } from '.';
import { rerun } from '@/core/rerun';
import { drillListNamed, missesId, weakSpotsId } from '@/core/progress/drill';
import { DEFAULT_RUN_SETTINGS } from '@/core/settings';
import { LAYOUTS, makeTape } from '@/core/tape/madeCode';
import { playLive } from '@/core/testing/played';
import { sendsOf } from '@/core/pileup/send';
import { passageTrack } from '@/core/track/replay';
import { BUNDLED_GROUPS, bundledListNamed } from '@/data/bundledList';
import { storeWith } from '@/services/storage/testing/runs';
import { simulatedRun } from '@/tools/simulation/operator';
import { runStartFor } from '@/tools/simulation/runStart';
import { historyOn } from '@/tools/simulation/watchedStore';

import { drillPlan } from './drill';
import { tape, tapePlan } from './tape';

const SETUP = { ...DEFAULT_RUN_SETTINGS, callers: 2, qsb: 1 };
const PLANS = {
  ...Object.fromEntries(
    MODE_NAMES.map((mode) => [mode, { setup: { ...SETUP, mode } }]),
  ),
  tape: tapePlan(makeTape(SETUP, 7)),
  'drill of a confusion': drillPlan(
    SETUP,
    weakSpotsId([{ sent: 'V', typed: '4' }], []),
  ),
  "drill of a run's misses": drillPlan(
    SETUP,
    'misses:K1ABC@25,DL1XY@31,G4XX@12',
  ),
};

function scenarioOf({ setup, seed, algoVersion, listId }) {
  const list =
    bundledListNamed(listId) ?? drillListNamed(listId, BUNDLED_GROUPS);
  return { settings: setup, seed, algoVersion, pool: list.pool(seed, setup) };
}

function play({ setup, ...fixed }, seed, stopAtMs) {
  const start = {
    ...runStartFor({ ...DEFAULT_RUN_SETTINGS, ...setup }, seed),
    ...fixed,
  };
  const { tally, queued, driver } = playLive(scenarioOf(start), {
    handSeed: seed,
    stopAtMs,
  });
  return {
    run: runFrom(start, tally, driver.completion ?? 'stopped'),
    tally,
    queued,
  };
}

describe.each(Object.entries(PLANS))('a %s', (_, plan) => {
  const { run, tally, queued } = play(plan, 1);

  test('re-runs exactly from its record', () => {
    expect(run.total).toBeGreaterThan(0);
    expect(rerun(scenarioOf(run), run.log, run.endedAtMs)).toEqual(tally);
  });

  test('is stored and read back', async () => {
    const history = historyOn(await storeWith([run]));
    expect((await history.load(run)).value).toEqual(run);
  });

  test('replays each caller as it was heard', () => {
    const heard = ({ station, text, startMs, endMs }) =>
      [station.call, station.pitchHz, text, startMs, endMs].join();
    const live = queued.map(heard);
    for (const caller of run.results.filter(({ sends }) => sends.length > 0)) {
      const track = passageTrack(run, [sendsOf(caller)[0]], 'alone', run.setup);
      const [send] = track.sendsDue(0, Infinity);
      expect(send.station.call).toBe(caller.call);
      expect(live).toContain(heard(send));
    }
  });

  test('is played again by Run again, with all that its plan fixed', () => {
    const again = play(kindOf(run.setup).again(run), 2).run;
    const { setup, ...fixed } = plan;
    expect(again).toMatchObject({
      seed: 2,
      ...fixed,
      setupSignature: run.setupSignature,
    });
    expect(again.setup.mode).toBe(setup.mode);
  });

  test('counts for no best and no board if it is stopped', () => {
    const stopped = play(plan, 1, 1).run;
    expect(whyUncounted(stopped, 'bests')).toBe('incomplete');
    expect(whyUncounted(stopped, 'publishing')).toBe('incomplete');
  });
});

test("the leaderboard shows the standard run's newest rules", () => {
  expect(versionOf(DEFAULT_RUN_SETTINGS)).toBe(ALGO_VERSION);
});

test("each version of the tape's rules has a layout for its codes", () => {
  expect(Object.keys(LAYOUTS)).toEqual(Object.keys(tape.rules));
});

test('a stored tape is played again from its code alone, or not at all', () => {
  const { setup } = PLANS.tape;
  expect(tape.again({ setup: { ...setup, baseWpm: 10 } })).toEqual(PLANS.tape);
  expect(
    tape.again({ setup: { ...setup, tape: '2027-01-01-brisk' } }),
  ).toBeNull();
});

test('a drill of many calls, whose list has a long id, is stored and read back', async () => {
  const crowded = simulatedRun(1, { callers: 10 }, 0);
  const { run } = play(drillPlan(SETUP, missesId(crowded)), 2);
  expect(run.listId.length).toBeGreaterThan(200);
  const history = historyOn(await storeWith([run]));
  expect((await history.load(run)).value).toEqual(run);
});
