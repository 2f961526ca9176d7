import type { Station } from '@/core/pileup/send';

/** A centred, full-strength station, for sounds that belong to no pileup. */
export const PLAIN_STATION: Omit<Station, 'call' | 'wpm'> = {
  farnsworthWpm: null,
  pitchHz: 700,
  gainDb: 0,
  pan: 0,
  place: 0,
  seed: 0,
};
