import type { Span } from '@/constants/rules';

/** A second-order band-pass filter, which passes its own pitch unchanged. */
export interface Resonator {
  /** Its pitch, in radians a sample. */
  turn: number;
  q: number;
}

export interface BandPass {
  stages: Resonator[];
  /** The gain that makes up for what the stages take off the band's middle. */
  makeUp: number;
}

/** A sixth-order Butterworth filter that passes half the power at these edges. */
export function bandPass(sampleRate: number, edgesHz: Span): BandPass {
  const warped = (hz: number): number => Math.tan((Math.PI * hz) / sampleRate);
  const [low, high] = [warped(edgesHz.min), warped(edgesHz.max)];
  const centre = Math.sqrt(low * high);
  const width = (high - low) / centre;
  // The outer two stages share one Q, and lie one ratio either side of the centre.
  const spread = 1 + 4 / width ** 2;
  const outerQ = Math.sqrt(
    (spread + Math.sqrt(spread ** 2 - 4 / width ** 2)) / 2,
  );
  const ratio = Math.exp(Math.acosh((outerQ * width) / 2));
  return {
    stages: [
      { turn: 2 * Math.atan(centre / ratio), q: outerQ },
      { turn: 2 * Math.atan(centre), q: 1 / width },
      { turn: 2 * Math.atan(centre * ratio), q: outerQ },
    ],
    makeUp: 1 + (outerQ * (ratio - 1 / ratio)) ** 2,
  };
}
