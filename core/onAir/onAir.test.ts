import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { BEGUN_WITHIN_MS, PITCH_SEPARATION_HZ } from '@/constants/rules';
import { driverOf } from '@/core/kinds';
import { rerun } from '@/core/rerun';
import { charactersOf, isOwn } from '@/core/pileup/send';
import { Dice } from '@/core/random';
import { anySeed } from '@/core/testing/arbitraries';
import { allSendsOf } from '@/core/testing/onAir';
import {
  anyRunSettings,
  anythingTyped,
  scenarioOf,
} from '@/core/testing/played';

import { whoTakes } from './fits';
import { entryOfKey } from './keys';

const KEYS = ['exchange', 'log', 'text', 'request', 'call'];

/** Longer than two of the longest messages and a caller's own longest send. */
const AMPLE_MS = 150_000;

const nameOf = ({ station, text, startMs, endMs }) =>
  `${station.call} ${text} ${startMs} ${endMs}`;

/** A message of yours can be stopped or mended once it has begun. */
const startOf = (send) => (isOwn(send) ? `${send.startMs}` : nameOf(send));

/** Each character of yours, and each send of a caller, that begins by then. */
const queuedBy = (driver, untilMs) =>
  driver
    .forecast(untilMs)
    .flatMap((send) => (isOwn(send) ? charactersOf(send) : send))
    .filter((it) => it.endMs > driver.elapsedMs && it.startMs <= untilMs)
    .map(nameOf)
    .sort();

/** An entry changes nothing that is already with the audio device. */
function enterAndCheckQueue(driver, typed) {
  const nearMs = driver.elapsedMs + BEGUN_WITHIN_MS;
  const before = queuedBy(driver, nearMs);
  driver.enter(typed);
  expect(queuedBy(driver, nearMs)).toEqual(before);
}

function expectAnAnswer(driver) {
  if (driver.elapsedMs + AMPLE_MS > driver.lengthMs) return;
  const sends = driver.forecast(driver.elapsedMs + AMPLE_MS);
  const question = sends.findLast(({ text }) => text === '?' || text === 'AGN');
  const asked = driver.active.map(({ call }) => call);
  const answer = sends.find(({ startMs }) => startMs > question.endMs);
  expect(asked).toContain(answer?.station.call);
}

/** Types at random for two minutes, with stalls, checking each step. */
function play(scenario, handSeed) {
  const driver = driverOf(scenario);
  const dice = new Dice(handSeed, 'hand');
  const played = new Set();
  let queuedUntilMs = 3000;
  let queue = driver.forecast(queuedUntilMs);
  let typesAtMs = 0;
  while (driver.elapsedMs < 120_000) {
    const stepMs = dice.integer({
      min: 0,
      max: dice.chance(0.03) ? 9000 : 1200,
    });
    const nowMs = driver.elapsedMs + stepMs;
    if (nowMs + 150 > queuedUntilMs)
      driver.hold({ fromMs: queuedUntilMs, toMs: nowMs + 150 });
    queue
      .filter(({ startMs }) => startMs <= nowMs)
      .forEach((send) => played.add(startOf(send)));
    driver.advanceTo(nowMs);

    const calls = driver.active.map(({ call }) => call);
    const { working } = driver.figures;
    if (working) expect(whoTakes(working, driver.active)).not.toEqual([]);
    const pitches = driver.active
      .map(({ pitchHz }) => pitchHz)
      .sort((a, b) => a - b);
    expect(
      pitches.some((hz, i) => pitches[i + 1] - hz < PITCH_SEPARATION_HZ),
    ).toBe(false);

    if (nowMs >= typesAtMs) {
      // A long pause lets callers repeat, rejoin the pile and leave.
      typesAtMs =
        nowMs + dice.integer({ min: 0, max: dice.chance(0.1) ? 80_000 : 4000 });
      const wrong = [`${calls[0]}E`, 'ZS9QQQ', 'QQQ?', '', 'STOP', 'STOP'];
      const key = entryOfKey(dice.oneOf(KEYS), dice.oneOf(['', calls[0]]));
      const typed = dice.chance(0.4)
        ? dice.oneOf([...wrong, key, key])
        : anythingTyped(driver, dice);
      const { to } = driver.game.preview(typed);
      enterAndCheckQueue(driver, typed);
      if (to === 'askAgain') expectAnAnswer(driver);
    }
    queuedUntilMs = nowMs + 3000;
    queue = driver.forecast(queuedUntilMs);
  }
  return { tally: driver.tally(), played };
}

test.each([0, 1, 2, 3])(
  'with manners %i, whatever is typed: ? is answered, a station being worked stays, nobody begins during your message, what was played is what is recorded, and it re-runs exactly',
  (manners) => {
    fc.assert(
      fc.property(
        anyRunSettings('onAir'),
        anySeed,
        anySeed,
        (chosen, seed, handSeed) => {
          const setup = { ...chosen, manners, runLengthSec: 600 };
          const { tally, played } = play(scenarioOf(setup, seed), handSeed);
          const sends = allSendsOf({ ...tally, setup });
          expect(sends.map(startOf).sort()).toEqual([...played].sort());

          const tooSoon = sends.filter((send, i) =>
            sends
              .slice(0, i)
              .some(
                (earlier) =>
                  (isOwn(earlier) ||
                    earlier.station.place === send.station.place) &&
                  send.startMs < earlier.endMs + 100,
              ),
          );
          expect(tooSoon).toEqual([]);
          expect(
            rerun(scenarioOf(setup, seed), tally.log, tally.endedAtMs),
          ).toEqual(tally);
        },
      ),
      { numRuns: 20 },
    );
  },
);
