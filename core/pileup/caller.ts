import { CALLER_WPM } from '@/constants/rules';
import { clamp } from '@/core/numbers';
import { Dice } from '@/core/random';
import type { Award } from '@/core/scoring/points';
import type { FullSetup } from '@/core/settings';

import type { Entrant } from './pool';
import type { Seat } from './seats';
import type { Station } from './send';

export interface Caller extends Station {
  /** Its turn in the order of joining. */
  id: number;
  state: 'waiting' | 'sending' | 'finishing' | 'done';
  /** Drops when the pause after a send ends; null is unlimited. */
  sendsLeft: number | null;
  /** When each send began. Forecasts share the list, so it is only replaced. */
  sends: number[];
  wrongTexts: string[];
  copiedAtMs: number | null;
  award: Award | null;
}

export function newCaller(
  runSeed: number,
  id: number,
  setup: FullSetup,
  entrant: Entrant,
  { place, pitchHz, pan }: Seat,
): Caller {
  const dice = new Dice(runSeed, 'caller', id);
  const { speedSpread, strengthSpreadDb, farnsworthWpm } = setup;
  const offset = dice.integer({ min: -speedSpread, max: speedSpread });
  return {
    wpm: clamp(setup.baseWpm + offset, CALLER_WPM),
    farnsworthWpm,
    gainDb: dice.integer({ min: -strengthSpreadDb, max: 0 }),
    seed: dice.seed(),
    place,
    pitchHz,
    pan,
    ...entrant,
    id,
    state: 'waiting',
    sendsLeft: setup.repeats,
    sends: [],
    wrongTexts: [],
    copiedAtMs: null,
    award: null,
  };
}
