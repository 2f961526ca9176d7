import { PITCH_HZ, type Span } from '@/constants/rules';
import { clamp } from '@/core/numbers';

import { bandPass, type BandPass } from './bandPass';
import { heardHz, type Tuning } from './toneCentre';

/** How the operator has set the receiver's filter. */
export interface Filter {
  /** A pitch as it is heard, after the tone centre has moved it. */
  centreHz: number;
  /** Null is wide, which passes everything. */
  widthHz: number | null;
}

export const FILTER_WIDTH_HZ = { narrow: 250, narrowest: 120 };

/** How far a key moves the filter, which is less than callers lie apart. */
export const FILTER_STEP_HZ = 25;
const FINEST_STEP_HZ = 5;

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

/** Moving a wide filter would change nothing that is heard, so it narrows too. */
export const movedTo = (
  hz: number,
  { widthHz }: Filter,
  tuning: Tuning,
): Filter => ({
  centreHz: clamp(
    FINEST_STEP_HZ * Math.round(hz / FINEST_STEP_HZ),
    filterRangeHz(tuning),
  ),
  widthHz: widthHz ?? FILTER_WIDTH_HZ.narrow,
});

export const narrower = ({ centreHz, widthHz }: Filter): Filter => ({
  centreHz,
  widthHz: widthHz ? FILTER_WIDTH_HZ.narrowest : FILTER_WIDTH_HZ.narrow,
});

export const wider = ({ centreHz, widthHz }: Filter): Filter => ({
  centreHz,
  widthHz:
    widthHz === FILTER_WIDTH_HZ.narrowest ? FILTER_WIDTH_HZ.narrow : null,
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
