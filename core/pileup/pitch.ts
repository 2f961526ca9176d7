import { PITCH_HZ, PITCH_SEPARATION_HZ, type Span } from '@/constants/rules';
import { sum, upTo } from '@/core/numbers';
import type { Dice } from '@/core/random';

/** The window that a spread gives: centred, and never outside PITCH_HZ. */
export function pitchBand(spreadHz: number): Span {
  const centre = (PITCH_HZ.min + PITCH_HZ.max) / 2;
  const half = Math.floor(Math.min(spreadHz, PITCH_HZ.max - PITCH_HZ.min) / 2);
  return { min: centre - half, max: centre + half };
}

/**
 * Lays out even steps and shares the slack at random. Placing callers one by
 * one would nearly always jam with ten of them in 300 Hz.
 */
export function openingPitches(
  band: Span,
  count: number,
  dice: Dice,
): number[] {
  const lowest = {
    min: band.min,
    max: band.max - PITCH_SEPARATION_HZ * (count - 1),
  };
  const rising = upTo(count)
    .map(() => dice.integer(lowest))
    .sort((a, b) => a - b)
    .map((hz, rank) => hz + PITCH_SEPARATION_HZ * rank);
  return dice.shuffled(rising);
}

/** Any pitch in the band that is clear of the others; none if all is taken. */
export function freePitch(
  band: Span,
  others: readonly number[],
  dice: Dice,
): number | undefined {
  const walls = [...others].sort((a, b) => a - b);
  const openings = upTo(walls.length + 1).map((i) => {
    const below = (walls[i - 1] ?? -Infinity) + PITCH_SEPARATION_HZ;
    const above = (walls[i] ?? Infinity) - PITCH_SEPARATION_HZ;
    const min = Math.max(band.min, below);
    return { min, size: Math.max(0, Math.min(band.max, above) - min + 1) };
  });
  const choices = sum(openings.map(({ size }) => size));
  let pick = dice.integer({ min: 0, max: choices - 1 });
  for (const { min, size } of openings) {
    if (pick < size) return min + pick;
    pick -= size;
  }
  return undefined;
}
