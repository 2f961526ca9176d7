import { overlap } from '@/core/pileup/busy';
import type { RunDriver } from '@/core/pileup/runDriver';
import type { Send } from '@/core/pileup/send';
import { overallWpm } from '@/core/progress/evidence';
import { Dice } from '@/core/random';
import type { Run } from '@/core/run';
import type { RunSettings } from '@/core/settings';

import { mishear, playedRun } from './operator';

/** A model operator with a known limit, against whom measures are checked. */
export interface ModelOperator {
  /** The speed at which its chance of copying a send has fallen by half. */
  limitWpm: number;
  /** How gradually that chance falls. The copy speed's fit assumes 2.5. */
  slopeWpm: number;
  /** Its chance with a slow call in the clear. */
  ceiling: number;
  /** It is deaf for this long after a send, while it types. */
  typingMs: number;
  /** Of the sends that begin within this long, it follows the loudest. */
  choosingMs: number;
}

/** Each louder send this near in pitch leaves this share of the chance. */
const NEAR_HZ = 80;
const UNMASKED = 0.75;
/** How often it types a wrong call after a failure, rather than nothing. */
export const GUESSING = 0.4;
const LOOK_AHEAD_MS = 2000;

/** A model with this limit, and habits that are drawn from the seed. */
export function modelWithLimit(limitWpm: number, seed: number): ModelOperator {
  const dice = new Dice(seed, 'habits');
  return {
    limitWpm,
    slopeWpm: dice.between({ min: 1.5, max: 4 }),
    ceiling: dice.between({ min: 0.85, max: 0.98 }),
    typingMs: dice.integer({ min: 400, max: 2000 }),
    choosingMs: dice.integer({ min: 0, max: 400 }),
  };
}

function nextToFollow(
  driver: RunDriver,
  model: ModelOperator,
): Send | undefined {
  const nowMs = driver.elapsedMs;
  const coming = driver
    .forecast(nowMs + LOOK_AHEAD_MS)
    .filter(({ startMs }) => startMs >= nowMs);
  const firstMs = Math.min(...coming.map(({ startMs }) => startMs));
  return coming
    .filter(({ startMs }) => startMs <= firstMs + model.choosingMs)
    .sort((a, b) => b.station.gainDb - a.station.gainDb)[0];
}

export function chanceOf(
  send: Send,
  driver: RunDriver,
  model: ModelOperator,
): number {
  const { gainDb, pitchHz } = send.station;
  const wpm = overallWpm(send);
  const maskers = driver
    .forecast(send.endMs)
    .filter(
      (other) =>
        overlap(other, send) &&
        other.station.gainDb > gainDb &&
        Math.abs(other.station.pitchHz - pitchHz) < NEAR_HZ,
    );
  const { limitWpm, slopeWpm, ceiling } = model;
  const inTheClear = ceiling / (1 + Math.exp((wpm - limitWpm) / slopeWpm));
  return inTheClear * UNMASKED ** maskers.length;
}

/** A whole run by a model, who follows one send at a time from its start. */
export function runByModel(
  seed: number,
  changes: Partial<RunSettings>,
  model: ModelOperator,
): Run {
  const dice = new Dice(seed, 'listener');
  return playedRun(seed, changes, (driver) => {
    const send = nextToFollow(driver, model);
    if (!send) return driver.advanceTo(driver.elapsedMs + LOOK_AHEAD_MS);
    const { call } = send.station;
    const copied = dice.chance(chanceOf(send, driver, model));
    const guesses = mishear(call) !== call && dice.chance(GUESSING);
    if (!copied && !guesses) return driver.advanceTo(send.endMs);
    driver.advanceTo(send.endMs + model.typingMs);
    driver.enter(copied ? call : mishear(call));
  });
}
