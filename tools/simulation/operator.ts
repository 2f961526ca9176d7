import type { Caller } from '@/core/pileup/caller';
import { Pileup } from '@/core/pileup/pileup';
import { Dice } from '@/core/random';
import { runFrom, type Run } from '@/core/run';
import {
  DEFAULT_RUN_SETTINGS,
  runSettingsOf,
  type RunSettings,
} from '@/core/settings';
import { bundledPool } from '@/data/bundledList';

import { runStartFor } from './runStart';

const MISHEARD: Record<string, string> = {
  H: '5',
  S: 'H',
  B: '6',
  V: '4',
  1: 'J',
  D: 'B',
};

const mishear = (call: string): string =>
  call.replace(/[HSBV1D]/, (character) => MISHEARD[character]!);

/** The slower and stronger a caller, the likelier it is to be copied. */
const ease = ({ wpm, gainDb }: Caller): number => 1.2 - wpm / 60 + gainDb / 50;

/** A whole run by a model operator, for tests, benchmarks and screenshots. */
export function simulatedRun(
  seed: number,
  changes: Partial<RunSettings> = {},
  skill = 0.5,
): Run {
  const settings = runSettingsOf({ ...DEFAULT_RUN_SETTINGS, ...changes });
  const pileup = new Pileup({ settings, seed, pool: bundledPool(seed) });
  const dice = new Dice(seed, 'operator');
  while (!pileup.completion) {
    pileup.advanceTo(pileup.elapsedMs + 1000);
    for (const caller of pileup.active) {
      const heard = caller.state === 'waiting' && caller.sends.length > 0;
      if (!heard || !dice.chance(skill * ease(caller))) continue;
      pileup.enter(dice.chance(0.3) ? mishear(caller.call) : caller.call);
    }
  }
  return runFrom(
    runStartFor(settings, seed),
    pileup.tally(),
    pileup.completion,
  );
}

/** The most callers that a run can hold: each is copied as it starts. */
export function busiestRun(seed: number): Run {
  const settings = {
    ...DEFAULT_RUN_SETTINGS,
    callers: 10,
    baseWpm: 50,
    runLengthSec: 600,
  };
  const pileup = new Pileup({ settings, seed, pool: bundledPool(seed) });
  while (!pileup.completion) {
    pileup.advanceTo(pileup.elapsedMs + 200);
    for (const { state, call } of pileup.active) {
      if (state === 'sending') pileup.enter(call);
    }
  }
  return runFrom(
    runStartFor(settings, seed),
    pileup.tally(),
    pileup.completion,
  );
}
