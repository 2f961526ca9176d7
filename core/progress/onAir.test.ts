import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { OPTIONS } from '@/constants/settings';
import { kindOf } from '@/core/kinds';
import { drillPlan } from '@/core/kinds/drill';
import { accuracyOf, exchangeIn, firstTryOf } from '@/core/onAir/record';
import { anySeed } from '@/core/testing/arbitraries';
import { weekStart } from '@/services/progress/calendar';
import { modelWithLimit } from '@/tools/simulation/modelOperator';
import {
  callersOf,
  runOnAirByModel,
  slipIn,
} from '@/tools/simulation/onAirOperator';
import { playedRun, simulatedRun } from '@/tools/simulation/operator';

import { digestOf } from './digest';
import { missesId, missesList } from './drill';
import { overviewOf } from './overview';
import { confusionTrends, dueCalls } from './weakSpots';
import { accuracy, firstHearing, firstTry } from './week';

const SERIAL = { mode: 'onAir', exchange: 'serial', runLengthSec: 600 };
const PATIENT = { ...SERIAL, callers: 1, manners: 0 };

/** A run in which each station is sent a call, and then logged with an exchange. */
const worked = (seed, setup, typed, pool) =>
  playedRun(
    seed,
    setup,
    (driver) => {
      driver.advanceTo(driver.elapsedMs + 8000);
      const [caller] = callersOf(driver);
      if (!caller) return;
      const [call, exchange] = typed(caller);
      driver.enter(call);
      driver.advanceTo(driver.elapsedMs + 15_000);
      driver.enter(exchange);
    },
    pool,
  );
const right = ({ call, exchange }) => [call, exchange];
const wrongCall = ({ call, exchange }) => [slipIn(call), exchange];
const wrongExchange = ({ call, exchange }) => [call, slipIn(exchange)];

const overviewOver = (...runs) =>
  overviewOf(
    runs.map((run) => ({ ...run, runs: [digestOf(run)] })),
    '9999',
    weekStart,
    null,
  );

test('a right call with a wrong exchange goes to no drill', () => {
  const run = worked(1, PATIENT, wrongExchange);
  expect(accuracyOf(run)).toMatchObject({ count: 0, percent: 0 });
  expect(missesList(missesId(run)).count(run.setup)).toBe(0);
  expect(dueCalls(overviewOver(run).recent, run.setup)).toEqual([]);
});

test('a drill of a run on air is on air, with one patient caller at a time', () => {
  const { setup } = drillPlan({ ...SERIAL, callers: 5, manners: 3 });
  expect(setup).toMatchObject(PATIENT);
  expect(kindOf(setup).twoWay).toBe(true);
});

test('that drill has the same stations and exchanges, and ends with the last', () => {
  const sent = ({ onAir }) =>
    onAir.contacts.map((it) => `${it.call} ${exchangeIn(it, 'sent')}`).sort();
  const run = worked(1, { ...PATIENT, runLengthSec: 240 }, wrongCall);
  const { setup } = drillPlan({ ...run.setup, runLengthSec: 600 });
  const pool = missesList(missesId(run)).pool(2, setup);
  const drill = worked(2, setup, right, pool);
  expect(sent(run).length).toBeGreaterThan(5);
  expect(sent(drill)).toEqual(expect.arrayContaining(sent(run)));
  expect(drill.ending).toBe('poolExhausted');
});

test('a confusion in an exchange is counted against the exchanges that held the character', () => {
  const run = worked(1, PATIENT, (caller) => [
    caller.call,
    caller.exchange.replace('4', '5'),
  ]);
  expect(confusionTrends(overviewOver(run).recent)).toMatchObject([
    { sent: '4', typed: '5', percent: 100, inExchange: true },
  ]);
});

test('a slip that is made twice in one call counts once', () => {
  const run = simulatedRun(1);
  const caller = { ...run.results[0], call: 'DL44AB', wrongAttempts: 1 };
  const results = [{ ...caller, wrongTexts: ['DL55AB'] }];
  expect(
    confusionTrends(overviewOver({ ...run, results }).recent),
  ).toMatchObject([{ count: 1, percent: 100 }]);
});

test("Progress shows Review's accuracy and first try, and no share beyond 100", () => {
  const pileup = simulatedRun(1);
  const anyExchange = fc.constantFrom('none', ...OPTIONS.exchange.choices);
  fc.assert(
    fc.property(anySeed, anyExchange, (seed, exchange) => {
      const setup = { ...SERIAL, exchange, runLengthSec: 300 };
      const run = runOnAirByModel(seed, setup, modelWithLimit(20, seed));
      const { recent } = overviewOver(run, pileup);
      expect(firstHearing(recent)).toBe(firstHearing([digestOf(pileup)]));
      for (const { percent } of confusionTrends(recent))
        expect(percent > 0 && percent <= 100).toBe(true);
      expect(accuracy(recent)).toBe(accuracyOf(run).percent);
      expect(firstTry(recent)).toBe(firstTryOf(run).percent);
    }),
    { numRuns: 20 },
  );
});
