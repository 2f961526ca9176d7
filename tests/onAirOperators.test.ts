// Every exercise on air, as it is shipped, against three very different operators.
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { CALLER_HEADER, callerRows } from '@/core/backup/callerTable';
import { summaryOf } from '@/core/bests/group';
import { EXERCISES } from '@/core/exercises';
import { kindOf } from '@/core/kinds';
import {
  accuracyOf,
  firstTryOf,
  ratePerHour,
  repeatsAskedIn,
} from '@/core/onAir/record';
import { transcriptsOf } from '@/core/onAir/transcript';
import { isOwn } from '@/core/pileup/send';
import { digestOf } from '@/core/progress/digest';
import * as week from '@/core/progress/week';
import { Dice } from '@/core/random';
import {
  comingSends,
  finishSending,
  runOnAirByModel,
  slipIn,
} from '@/tools/simulation/onAirOperator';
import { playedRun } from '@/tools/simulation/operator';

const ON_AIR = Object.entries(EXERCISES).filter(
  ([, { mode }]) => mode === 'onAir',
);
const NUM_RUNS = Number(process.env.OPERATOR_RUNS ?? 3);
const forSeeds = (check) =>
  fc.assert(fc.property(fc.nat(), check), {
    numRuns: NUM_RUNS,
    endOnFailure: true,
  });

const wait = (driver, ms) => driver.advanceTo(driver.elapsedMs + ms);

/** Plays a run, and notes what Run showed of it. */
function watched(seed, changes, act) {
  const verdicts = [];
  let figures;
  const run = playedRun(seed, changes, (driver) => {
    act(driver);
    verdicts.push(...driver.takeVerdicts());
    figures = driver.figures;
  });
  return { run, verdicts, figures };
}

/** Copies the first station that it hears, and answers each send as it ends. */
function flawless(driver) {
  finishSending(driver);
  const calling = comingSends(driver).flatMap((send) =>
    driver.active
      .filter(({ call }) => call === send.station.call)
      .map((caller) => ({ send, caller })),
  )[0];
  if (!calling) return wait(driver, 500);
  const { call, exchange } = calling.caller;
  driver.advanceTo(calling.send.endMs);
  driver.enter(call);
  finishSending(driver);
  driver.advanceTo(answerOf(driver, call)?.endMs ?? Infinity);
  if (exchange) driver.enter(exchange);
}

const answerOf = (driver, call) =>
  driver
    .forecast(driver.elapsedMs + 30_000)
    .find(
      ({ station, startMs }) =>
        station.call === call && startMs >= driver.elapsedMs,
    );

/**
 * Knows every call and exchange, and calls the next station the moment that it
 * has logged the last. `untilExchange` lets time pass before it types one.
 */
const knowing = (untilExchange) => (driver) => {
  const [caller] = driver.active;
  driver.enter(caller.call);
  untilExchange(driver, caller);
  if (caller.exchange) driver.enter(caller.exchange);
  while (!driver.completion && driver.active.includes(caller)) wait(driver, 20);
};

function untilItHasBeenSent(driver, { call, exchange }) {
  finishSending(driver);
  if (exchange) driver.advanceTo(answerOf(driver, call)?.endMs ?? Infinity);
}

/** Presses too early, too late and twice, stops, asks, and changes its mind. With `slips` it also errs. */
function beginner(seed, slips) {
  const dice = new Dice(seed, 'beginner');
  const meantBy = new Map();
  const slipped = (text) => {
    if (!slips || !dice.chance(0.25)) return text;
    slips.add(slipIn(text));
    return slipIn(text);
  };
  function calling(driver) {
    const caller = dice.oneOf(driver.active);
    const { call } = caller;
    const sent = dice.oneOf([
      slipped(call),
      slipped(call),
      call.slice(0, -1),
      `${call.slice(0, 3)}?`,
    ]);
    meantBy.set(sent, caller);
    return sent;
  }
  function logging(driver, sent) {
    const caller = meantBy.get(sent);
    if (!driver.active.includes(caller)) return 'CQ';
    const mended = sent === caller.call ? '' : caller.call;
    meantBy.set(caller.call, caller);
    return `${mended} ${caller.exchange && slipped(caller.exchange)}`;
  }
  return (driver) => {
    wait(driver, dice.oneOf([30, 400, 2000, 6000, 12_000]));
    const { working, called } = driver.figures;
    const sent = working ?? called;
    if (dice.chance(0.25)) {
      const asides = ['', '', 'STOP', 'QRS', 'CQ', sent ? 'QTH?' : '?'];
      driver.enter(dice.oneOf(slips ? [...asides, 'NIL'] : asides));
    } else {
      driver.enter(
        sent && dice.chance(0.9) ? logging(driver, sent) : calling(driver),
      );
    }
  };
}

/** Enters true calls and exchanges by every key, at any time. */
function cheat(seed) {
  const dice = new Dice(seed, 'cheat');
  return (driver) => {
    const { call, exchange } = driver.active[0];
    driver.enter(
      dice.oneOf([
        call,
        call,
        exchange,
        exchange,
        `${call} ${exchange}`,
        `CALL:${call}`,
        `TEXT:${call}`,
        `LOG:${exchange}`,
        'EXCHANGE:',
        'STOP',
      ]),
    );
    wait(driver, dice.oneOf([1, 100, 1500, 4000, 8000]));
  };
}

/** No contact is good unless its station answered, and your close followed its last word. */
function expectHeardOut(run) {
  for (const { contact, sends } of transcriptsOf(run)) {
    if (contact.result !== 'good') continue;
    const call = sends.find(
      (send) => isOwn(send) && send.startMs < contact.atMs,
    );
    const answer = sends.findLast(
      (send) =>
        !isOwn(send) &&
        send.startMs > call.startMs &&
        send.startMs <= contact.atMs + 50,
    );
    expect(answer, contact.call).toBeDefined();
    if (contact.parts.length > 1)
      expect(answer.startMs).toBeLessThan(contact.atMs);
    const close = sends.find(
      (send) => isOwn(send) && send.startMs > contact.atMs,
    );
    if (close) expect(close.startMs).toBeGreaterThan(answer.endMs);
  }
}

function expectOneSetOfFigures({ run, verdicts, figures }) {
  const accuracy = accuracyOf(run);
  const firstTry = firstTryOf(run);
  const rate = ratePerHour(run.total, run.durationSec);
  const onRun = (kind) => verdicts.filter((it) => it.kind === kind).length;
  const column = (name) =>
    callerRows(run, new Map()).map((row) => row[CALLER_HEADER.indexOf(name)]);
  const inCsv = (result) =>
    column('result').filter((it) => it === result).length;
  const digest = digestOf(run);

  expect([
    figures.score,
    onRun('copied'),
    accuracy.count,
    digest.good,
    inCsv('copied'),
  ]).toEqual(Array(5).fill(run.total));
  expect([inCsv('busted'), inCsv('given up')]).toEqual([
    onRun('busted'),
    onRun('givenUp'),
  ]);
  expect([figures.rate, summaryOf(run).figure]).toEqual([rate, rate]);
  expect(accuracy.outOf).toBe(verdicts.length);
  if (verdicts.length === 0) return;
  expect(week.accuracy([digest])).toBe(accuracy.percent);
  expect(week.firstTry([digest])).toBe(firstTry.percent);
  expect(week.repeatsAsked([digest])).toBeCloseTo(
    (10 * repeatsAskedIn(run)) / accuracy.outOf,
    0,
  );
  for (const { percent } of [accuracy, firstTry])
    expect(percent).toSatisfy((it) => it >= 0 && it <= 100);
}

function expectNoMistake(run) {
  expect(
    run.onAir.contacts.filter(
      ({ result, firstTry }) => result !== 'good' || !firstTry,
    ),
  ).toEqual([]);
  expect(kindOf(run.setup).mistakes(run)).toEqual([]);
}

describe.each(ON_AIR)('%s', (_, changes) => {
  test('a flawless listener makes no mistake, and asks for nothing', () =>
    forSeeds((seed) => {
      const seen = watched(seed, changes, flawless);
      expect(seen.run.total).toBeGreaterThan(3);
      expect(repeatsAskedIn(seen.run)).toBe(0);
      expectNoMistake(seen.run);
      expectOneSetOfFigures(seen);
    }));

  test('fumbling alone is never counted as a mistake', () =>
    forSeeds((seed) => {
      const seen = watched(seed, changes, beginner(seed, null));
      expectNoMistake(seen.run);
      expectHeardOut(seen.run);
      expectOneSetOfFigures(seen);
    }));

  test("a beginner's every counted mistake is a wrong character or a station given up", () =>
    forSeeds((seed) => {
      const slips = new Set();
      const seen = watched(seed, changes, beginner(seed, slips));
      const { run } = seen;
      for (const { result, parts } of run.onAir.contacts) {
        if (result !== 'busted') continue;
        const wrong = parts.filter(({ right }) => !right);
        expect(wrong).not.toEqual([]);
        for (const { sent, typed } of wrong) expect(typed).not.toBe(sent);
      }
      const givenUp = run.onAir.contacts
        .filter(({ result }) => result === 'givenUp')
        .map(({ call }) => call);
      for (const { wrongTexts } of run.results)
        expect([...slips]).toEqual(expect.arrayContaining(wrongTexts));
      for (const { call, wrongTexts } of kindOf(run.setup).mistakes(run))
        expect(wrongTexts.length > 0 || givenUp.includes(call), call).toBe(
          true,
        );
      expectOneSetOfFigures(seen);
    }));

  test('a cheat never beats one who knows the same and waits for each exchange', () =>
    forSeeds((seed) => {
      const dice = new Dice(seed, 'haste');
      const waiting = playedRun(seed, changes, knowing(untilItHasBeenSent));
      for (const act of [
        knowing(() => undefined),
        knowing((driver) => wait(driver, dice.integer({ min: 0, max: 8000 }))),
        cheat(seed),
      ]) {
        const seen = watched(seed, changes, act);
        expect(seen.run.total).toBeLessThanOrEqual(waiting.total);
        expectHeardOut(seen.run);
        expectOneSetOfFigures(seen);
      }
    }));

  test('the model operator makes contacts well within its limit', () => {
    const model = {
      limitWpm: 70,
      slopeWpm: 2,
      ceiling: 1,
      typingMs: 500,
      choosingMs: 0,
    };
    expect(
      accuracyOf(runOnAirByModel(1, changes, model)).percent,
    ).toBeGreaterThan(80);
  });
});
