import type { Span } from '@/constants/rules';
import { turnPerMs, upTo } from '@/core/numbers';
import { Dice } from '@/core/random';

import { atLevel, modulate, type ByLevel, type Curve } from './curve';

/** The share of a caller's power that is scattered: Rician, then Rayleigh. */
const SCATTERED: ByLevel = [
  { min: 0.06, max: 0.12 },
  { min: 0.22, max: 0.36 },
  { min: 1, max: 1 },
];
const DOPPLER_HZ = { min: 0.1, max: 0.6 };
const PATHS = 6;
const STEP_MS = 50;

/** Crests are rounded off at this gain, as by a receiver's AGC. */
export const FADING_CREST = 1.4;
/** The deepest null, -30 dB, as a power. */
const NULL_POWER = 1e-3;

const FLUTTER = {
  level: 3,
  chance: 0.3,
  hz: { min: 3, max: 33 },
  depth: { min: 0.4, max: 0.7 },
  stepMs: 4,
};

/** A steady path, and scattered ones that each have their own Doppler shift. */
function pathGain(dice: Dice, scattered: number): (ms: number) => number {
  const dopplerHz = dice.between(DOPPLER_HZ);
  const speeds = upTo(PATHS).map((path) => {
    const arrival = (Math.PI * (path + dice.fraction())) / PATHS;
    return turnPerMs(dopplerHz * Math.cos(arrival));
  });
  const phases = upTo(PATHS).map(() => dice.angle());
  const steady = Math.sqrt(1 - scattered);
  const each = Math.sqrt(scattered / PATHS);
  // Hermes would look these up again at every call.
  const { cos, sin } = Math;
  return (ms) => {
    let inPhase = steady;
    let quadrature = 0;
    for (let path = 0; path < PATHS; path++) {
      const angle = speeds[path]! * ms + phases[path]!;
      inPhase += each * cos(angle);
      quadrature += each * sin(angle);
    }
    const power = inPhase * inPhase + quadrature * quadrature + NULL_POWER;
    return Math.sqrt(power / Math.hypot(1, power / FADING_CREST ** 2));
  };
}

/** A polar path's quick beat, whose rate wanders. It only ever attenuates. */
function flutterGain(dice: Dice): (ms: number) => number {
  const speed = turnPerMs(dice.between(FLUTTER.hz));
  const swing = dice.between(FLUTTER.depth) / 2;
  return (ms) =>
    1 - swing * (1 + Math.sin(speed * ms + Math.sin(0.13 * speed * ms)));
}

/** Fades a caller by the run's clock, so a fade goes on between its sends. */
export function applyFading(
  gain: Curve,
  keyDown: readonly Span[],
  seed: number,
  level: number,
): void {
  const range = atLevel(SCATTERED, level);
  if (!range) return;
  const dice = new Dice(seed, 'fading');
  modulate(gain, keyDown, STEP_MS, pathGain(dice, dice.between(range)));
  if (level === FLUTTER.level && dice.chance(FLUTTER.chance)) {
    modulate(gain, keyDown, FLUTTER.stepMs, flutterGain(dice));
  }
}
