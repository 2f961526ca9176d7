import { isOwn, sendsOf } from '@/core/pileup/send';
import { ownSendsOf } from '@/core/onAir/transcript';

import { scripted } from './scripted';

/** Every send of a run on air that has begun, your own among them, in order. */
export const allSendsOf = (run) =>
  [...ownSendsOf(run), ...run.results.flatMap(sendsOf)].sort(
    (a, b) => a.startMs - b.startMs,
  );

/** An operator on air whose callers are these, and patient unless changed. */
export function operate(calls, changes = {}, seed = 1) {
  const driver = scripted(
    calls,
    { mode: 'onAir', manners: 0, runLengthSec: 600, ...changes },
    seed,
  );
  const run = () => ({
    ...driver.tally(),
    setup: driver.scenario.settings,
    seed,
  });
  let told = 0;

  /** Lets time pass, and gives each send not yet told of, as `who: text`. */
  function listen(forMs = 20_000) {
    driver.advanceTo(driver.elapsedMs + forMs);
    const sends = allSendsOf(run()).slice(told);
    told += sends.length;
    return sends.map(
      (send) => `${isOwn(send) ? 'you' : send.station.call}: ${send.text}`,
    );
  }

  function enter(typed, forMs) {
    driver.enter(typed);
    return listen(forMs);
  }

  return { driver, run, listen, enter };
}

/** The same, once everyone has answered the opening CQ. */
export function afterCq(calls, changes, seed) {
  const operator = operate(calls, changes, seed);
  operator.listen();
  return operator;
}

export const exchangeOf = (driver, call) =>
  driver.active.find((it) => it.call === call).exchange;

/** The next send that this station begins if nothing is entered. Yours has no call. */
export const nextSendOf = (driver, call = '') =>
  driver
    .forecast(driver.elapsedMs + 60_000)
    .find((it) => it.station.call === call && it.startMs > driver.elapsedMs);
