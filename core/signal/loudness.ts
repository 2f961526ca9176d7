import { sum } from '@/core/numbers';
import { placePans } from '@/core/pileup/pan';
import type { Levels, Settings } from '@/core/settings';

import { FADING_CREST } from './fading';
import { mainsAmplitude } from './hum';
import { NOISE_CREST, noiseRms } from './noise';
import { staticCrest } from './static';

/** The settings that decide how a set of sends sounds. */
export type Conditions = Levels & Pick<Settings, 'callers' | 'binaural'>;

const CEILING = 0.98;
/** Keeps a lone caller at about the loudness of music. */
const LOUDEST_CALLER = 0.45;

/**
 * The amplitude of a 0 dB caller: the most at which every caller, cresting in
 * phase during a static crash, cannot clip. Phones have no compressor.
 */
export function fullStrength(conditions: Conditions): number {
  const inOneEar = placePans(conditions).map((pan) =>
    Math.cos(((pan + 1) * Math.PI) / 4),
  );
  const worstPeak =
    sum(inOneEar) * (conditions.qsb > 0 ? FADING_CREST : 1) +
    noiseRms(conditions.noise) * NOISE_CREST * staticCrest(conditions.noise) +
    mainsAmplitude(conditions.hum);
  return Math.min(LOUDEST_CALLER, CEILING / worstPeak);
}
