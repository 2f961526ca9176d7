import { sum } from '@/core/numbers';
import { placePans } from '@/core/pileup/pan';
import type { ListenerSettings, Levels, Setup } from '@/core/settings';

import { FADING_CREST } from './fading';
import { mainsAmplitude } from './hum';
import { NOISE_CREST, noiseRms } from './noise';
import { resultToneAmplitude } from './resultTones';
import { staticCrest } from './static';

/** The settings that decide how a set of sends sounds. */
export type Conditions = Levels & ListenerSettings & Pick<Setup, 'callers'>;

/** Too low and faint to hear, but enough to stop earphones from sleeping. */
export const KEEP_AWAKE = { hz: 30, amplitude: 0.01 };

const CEILING = 0.98;
/** Keeps a lone caller at about the loudness of music. */
const LOUDEST_CALLER = 0.45;

/**
 * The amplitude of a 0 dB caller: the most at which every caller, cresting in
 * phase during a static crash and a result tone, cannot clip. Phones have no
 * compressor.
 */
export function fullStrength(conditions: Conditions): number {
  const inOneEar = placePans(conditions).map((pan) =>
    Math.cos(((pan + 1) * Math.PI) / 4),
  );
  const worstPeak =
    sum(inOneEar) * (conditions.qsb > 0 ? FADING_CREST : 1) +
    noiseRms(conditions.noise) * NOISE_CREST * staticCrest(conditions.noise) +
    mainsAmplitude(conditions.hum) +
    resultToneAmplitude(conditions);
  const room =
    CEILING - (conditions.keepEarphonesAwake ? KEEP_AWAKE.amplitude : 0);
  return Math.min(LOUDEST_CALLER, room / worstPeak);
}
