import { PITCH_HZ, type Span } from '@/constants/rules';

import { bandPass, type BandPass } from './bandPass';
import { heardHz, type Tuning } from './toneCentre';

/** How the operator has set the receiver's filter. */
export interface Filter {
  /** A pitch as it is heard, after the tone centre has moved it. */
  centreHz: number;
  /** Null is wide, which passes everything. */
  widthHz: number | null;
}

/** From the widest to the narrowest. */
export const FILTER_WIDTHS_HZ: readonly Filter['widthHz'][] = [null, 250, 120];

/** How the filter is set when a run starts. */
export const wideFilter = ({ toneCentreHz }: Tuning): Filter => ({
  centreHz: toneCentreHz,
  widthHz: null,
});

/** The filter can be centred wherever a caller can be. */
export const filterRangeHz = (tuning: Tuning): Span => ({
  min: heardHz(PITCH_HZ.min, tuning),
  max: heardHz(PITCH_HZ.max, tuning),
});

/**
 * Some makers name a filter by its width at -3 dB, and some at -6 dB. Ours is
 * 9% narrower than its name by the first measure, and 9% wider by the second.
 */
const HALF_POWER_SHARE = 0.91;

export function narrowBandPass(
  sampleRate: number,
  centreHz: number,
  widthHz: number,
): BandPass {
  const reachHz = (HALF_POWER_SHARE * widthHz) / 2;
  return bandPass(sampleRate, {
    min: centreHz - reachHz,
    max: centreHz + reachHz,
  });
}
