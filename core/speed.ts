import { SETTINGS } from '@/constants/settings';

import { clamp } from './numbers';
import type { FullSetup } from './settings';

type Speeds = Pick<FullSetup, 'baseWpm' | 'farnsworthWpm'>;

/** A setup's speed. With Farnsworth spacing it is the overall one. */
export const speedOf = ({ baseWpm, farnsworthWpm }: Speeds): number =>
  Math.min(baseWpm, farnsworthWpm ?? baseWpm);

/** Moves the base speed and any Farnsworth speed together, as far as both can go. */
export function speedsMovedBy(
  { baseWpm, farnsworthWpm }: Speeds,
  changeWpm: number,
): Speeds {
  const base = clamp(baseWpm + changeWpm, SETTINGS.baseWpm);
  if (farnsworthWpm === null) return { baseWpm: base, farnsworthWpm };
  const overall = clamp(farnsworthWpm + base - baseWpm, SETTINGS.farnsworthWpm);
  return { baseWpm: baseWpm + overall - farnsworthWpm, farnsworthWpm: overall };
}
