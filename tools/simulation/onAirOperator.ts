import type { OnAirFigures } from '@/core/onAir/onAirGame';
import type { OnAirCaller } from '@/core/onAir/pile';
import type { RunDriver } from '@/core/pileup/runDriver';
import { isOwn, type Send } from '@/core/pileup/send';
import { Dice } from '@/core/random';
import type { Run } from '@/core/run';
import type { RunSettings } from '@/core/settings';

import { chanceOf, GUESSING, type ModelOperator } from './modelOperator';
import { mishear, playedRun } from './operator';

/** It asks again after this much silence. */
const PATIENCE_MS = 2000;
/** After a failure to copy an exchange, it logs a guess this often. */
const GUESSING_AN_EXCHANGE = 0.15;
/** It gives a station up when it has failed to copy this many of its replies. */
const MOST_FAILURES = 5;

/** Who is on the frequency, with what each has to say. Only a model may look. */
export const callersOf = (driver: RunDriver): readonly OnAirCaller[] =>
  driver.active as readonly OnAirCaller[];

export const isInContact = (driver: RunDriver): boolean =>
  (driver.figures as OnAirFigures).working !== null;

/** Lets time pass until your station has sent all that it has to send. */
export function finishSending(driver: RunDriver): void {
  while (!driver.completion && (driver.figures as OnAirFigures).unsent > 0) {
    const own = driver.forecast(driver.elapsedMs + PATIENCE_MS).find(isOwn);
    driver.advanceTo(own?.endMs ?? driver.elapsedMs + PATIENCE_MS);
  }
}

/** The sends that callers begin next, before the operator would tire of waiting. */
export function comingSends(driver: RunDriver): Send[] {
  const nowMs = driver.elapsedMs;
  return driver
    .forecast(nowMs + PATIENCE_MS)
    .filter((send) => !isOwn(send) && send.startMs >= nowMs)
    .sort((a, b) => a.startMs - b.startMs);
}

/** The same exchange with its last character taken for another. */
export const slipIn = (exchange: string): string =>
  exchange.replace(/.$/, (last) =>
    /\d/.test(last) ? (last === '6' ? '7' : '6') : last === 'X' ? 'Y' : 'X',
  );

/** A whole run on air by a model, who asks again when it misses, as a person would. */
export function runOnAirByModel(
  seed: number,
  changes: Partial<RunSettings>,
  model: ModelOperator,
): Run {
  const dice = new Dice(seed, 'listener');
  /** The station that it is working, its call as sent, and its replies not copied. */
  let worked: { caller: OnAirCaller; sent: string; failures: number } | null =
    null;

  function choose(driver: RunDriver): Send | undefined {
    const calls = worked
      ? [worked.caller.call]
      : callersOf(driver).map(({ call }) => call);
    const coming = comingSends(driver).filter(({ station }) =>
      calls.includes(station.call),
    );
    return coming
      .filter(({ startMs }) => startMs <= coming[0]!.startMs + model.choosingMs)
      .sort((a, b) => b.station.gainDb - a.station.gainDb)[0];
  }

  function answerCall(caller: OnAirCaller, copied: boolean): string {
    const guess = mishear(caller.call);
    if (!copied && (guess === caller.call || !dice.chance(GUESSING)))
      return '?';
    worked = { caller, sent: copied ? caller.call : guess, failures: 0 };
    return worked.sent;
  }

  function answerReply(
    contact: NonNullable<typeof worked>,
    copied: boolean,
  ): string {
    const { call, exchange } = contact.caller;
    if (copied) {
      const mended = contact.sent === call ? '' : call;
      contact.sent = call;
      return `${mended} ${exchange}`;
    }
    if (++contact.failures >= MOST_FAILURES) return 'NIL';
    const guesses = exchange && dice.chance(GUESSING_AN_EXCHANGE);
    return guesses ? slipIn(exchange) : '?';
  }

  return playedRun(seed, changes, (driver) => {
    finishSending(driver);
    const send = choose(driver);
    if (!send) {
      driver.advanceTo(driver.elapsedMs + PATIENCE_MS);
      worked = null;
      return void driver.enter(isInContact(driver) ? 'CQ' : '?');
    }
    const caller = callersOf(driver).find(
      ({ call }) => call === send.station.call,
    )!;
    // With no exchange to copy, a contact with the right call logs itself.
    if (worked?.sent === caller.call && !caller.exchange) {
      worked = null;
      return driver.advanceTo(send.endMs + PATIENCE_MS / 2);
    }
    const copied = dice.chance(chanceOf(send, driver, model));
    driver.advanceTo(send.endMs + model.typingMs);
    const typed = worked
      ? answerReply(worked, copied)
      : answerCall(caller, copied);
    driver.enter(typed);
    if (!callersOf(driver).includes(caller)) worked = null;
  });
}
