import { PHONE_BLOCK_MS } from '@/constants/audio';
import type { Run } from '@/core/run';
import type { Settings } from '@/core/settings';

import {
  callersOf,
  comingSends,
  finishSending,
  isInContact,
} from './onAirOperator';
import { playedRun } from './operator';
import { HEAVIEST, UNRULY } from './worst';

const TYPING_MS = 100;

/**
 * The most that a run on air can hold: ten unruly callers, and a quick and flawless
 * operator. Each entry falls on a block, so `render` can play it again.
 */
export const busiestOnAir = (changes: Partial<Settings>, seed = 1): Run =>
  playedRun(seed, { ...HEAVIEST, ...UNRULY, ...changes }, (driver) => {
    finishSending(driver);
    const [send] = comingSends(driver);
    const caller = callersOf(driver).find(
      ({ call }) => call === send?.station.call,
    );
    const dueMs = (send?.endMs ?? driver.elapsedMs) + TYPING_MS;
    driver.advanceTo(PHONE_BLOCK_MS * Math.ceil(dueMs / PHONE_BLOCK_MS));
    if (!caller) driver.enter('?');
    else driver.enter(isInContact(driver) ? caller.exchange : caller.call);
  });

export const busiestHour = (exchange: Settings['exchange']): Run =>
  busiestOnAir({ runLengthSec: 3600, exchange });

/** A scene, as it would be written, that plays a run again. */
export const sceneOf = ({ setup, seed, entries }: Run): object => ({
  seconds: setup.runLengthSec,
  settings: setup,
  seed,
  entries: entries.map(({ atMs, text }) => ({ atMs, text })),
});
