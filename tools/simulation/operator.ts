import { driverOf, runFrom, runSettingsOf } from '@/core/kinds';
import type { Caller } from '@/core/pileup/caller';
import type { RunDriver } from '@/core/pileup/runDriver';
import type { Pool } from '@/core/pileup/pool';
import { Dice } from '@/core/random';
import type { Run } from '@/core/run';
import { DEFAULT_RUN_SETTINGS, type RunSettings } from '@/core/settings';
import { bundledList } from '@/data/bundledList';
import { exchangeList } from '@/data/exchangeList';

import { runStartFor } from './runStart';

const MISHEARD: Record<string, string> = {
  H: '5',
  S: 'H',
  B: '6',
  V: '4',
  1: 'J',
  D: 'B',
};

export const mishear = (call: string): string =>
  call.replace(/[HSBV1D]/, (character) => MISHEARD[character]!);

/** The slower and stronger a caller, the likelier it is to be copied. */
const ease = ({ wpm, gainDb }: Caller): number => 1.2 - wpm / 60 + gainDb / 50;

/** Plays a whole run, calling `act` until it is over. Each call moves time on. */
export function playedRun(
  seed: number,
  changes: Partial<RunSettings>,
  act: (driver: RunDriver) => void,
  givenPool?: Pool,
): Run {
  const settings = runSettingsOf({ ...DEFAULT_RUN_SETTINGS, ...changes });
  const { exchange } = settings;
  const list =
    exchange === 'none' ? bundledList : exchangeList(bundledList, exchange);
  const pool = givenPool ?? list.pool(seed, settings);
  const driver = driverOf({ settings, seed, pool });
  while (!driver.completion) act(driver);
  return runFrom(
    runStartFor(settings, seed),
    driver.tally(),
    driver.completion,
  );
}

/** A whole run by a simple model operator, to fill a history or a screen. */
export function simulatedRun(
  seed: number,
  changes: Partial<RunSettings> = {},
  skill = 0.5,
): Run {
  const dice = new Dice(seed, 'operator');
  return playedRun(seed, changes, (driver) => {
    driver.advanceTo(driver.elapsedMs + 1000);
    for (const caller of driver.active) {
      const heard = caller.state === 'waiting' && caller.sends.length > 0;
      if (!heard || !dice.chance(skill * ease(caller))) continue;
      driver.enter(dice.chance(0.3) ? mishear(caller.call) : caller.call);
    }
  });
}

/** The most callers that a run can hold: each is copied as it starts. */
export const busiestRun = (seed: number): Run =>
  playedRun(seed, { callers: 10, baseWpm: 50, runLengthSec: 600 }, (driver) => {
    driver.advanceTo(driver.elapsedMs + 200);
    for (const { state, call } of driver.active) {
      if (state === 'sending') driver.enter(call);
    }
  });
