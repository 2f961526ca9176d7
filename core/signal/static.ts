import { Dice } from '@/core/random';

import { atLevel, blankCurve, type ByLevel, type Curve } from './curve';

/** The chance of a crash in each slot, and the most that it lifts the noise. */
const STORM: ByLevel<{ chance: number; crest: number }> = [
  { chance: 0, crest: 1 },
  { chance: 0.2, crest: 3 },
  { chance: 0.45, crest: 4 },
];

/** A crash lies wholly inside its slot, so that no two overlap. */
export const STATIC_SLOT_MS = 1000;
const ONSET_MS = { min: 200, max: 500 };
const LENGTH_MS = { min: 120, max: 480 };
const STEP_MS = 4;

export const staticCrest = (level: number): number =>
  atLevel(STORM, level)?.crest ?? 1;

/** The noise's gain through a slot's lightning crash, if it has one. */
export function crashIn(
  slot: number,
  seed: number,
  level: number,
  quiet: number,
): Curve | null {
  const storm = atLevel(STORM, level);
  const dice = new Dice(seed, 'static', slot);
  if (!storm || !dice.chance(storm.chance)) return null;
  const startMs = slot * STATIC_SLOT_MS + dice.integer(ONSET_MS);
  const crash = blankCurve(startMs, dice.integer(LENGTH_MS), STEP_MS);
  const lift = (storm.crest - 1) * dice.between({ min: 0.6, max: 1 });
  const last = crash.values.length - 1;
  crash.values.fill(quiet);
  // The first step is flat: node-web-audio-api leaks it into the time before.
  for (let i = 2; i < last; i++) {
    const crackle = dice.between({ min: 0.35, max: 1 });
    crash.values[i] = quiet * (1 + lift * crackle * (1 - i / last));
  }
  return crash;
}
