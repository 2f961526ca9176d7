import { FIRST_SENDS_WITHIN_MS } from '@/constants/rules';
import { Dice } from '@/core/random';
import type { RunSettings } from '@/core/settings';

import { placePans } from './pan';
import { freePitch, openingPitches, pitchBand } from './pitch';
import type { Station } from './send';

/** Where a caller is heard. An empty seat keeps its pitch, so a newcomer always fits. */
export type Seat = Pick<Station, 'place' | 'pan' | 'pitchHz'>;

/** What decides the seats of a run. */
interface Seating {
  settings: RunSettings;
  seed: number;
}

/** The seats in the order in which they are filled, each with its first send's delay. */
export function openingSeats({
  settings,
  seed,
}: Seating): (Seat & { delayMs: number })[] {
  const dice = new Dice(seed, 'opening');
  const band = pitchBand(settings.pitchSpreadHz);
  const pitches = openingPitches(band, settings.callers, dice);
  const pans = placePans(settings).map((pan, place) => ({ pan, place }));
  const stagger = { min: 0, max: FIRST_SENDS_WITHIN_MS };
  return dice.shuffled(pans).map((spot, turn) => ({
    ...spot,
    pitchHz: pitches[turn]!,
    delayMs: turn === 0 ? 0 : dice.integer(stagger),
  }));
}

/** The pitch of the caller who takes an empty seat in this turn. */
export const newcomerPitch = (
  { settings, seed }: Seating,
  seats: readonly Seat[],
  empty: Seat,
  turn: number,
): number =>
  freePitch(
    pitchBand(settings.pitchSpreadHz),
    seats.filter((seat) => seat !== empty).map(({ pitchHz }) => pitchHz),
    new Dice(seed, 'pitch', turn),
  ) ?? empty.pitchHz;
