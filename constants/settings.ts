export const IMPAIRMENTS = [
  'fist',
  'chirp',
  'clicks',
  'hum',
  'qsb',
  'noise',
] as const;
export type Impairment = (typeof IMPAIRMENTS)[number];

export const MODE_NAMES = ['pileup', 'ladder', 'tape'] as const;
export type ModeName = (typeof MODE_NAMES)[number];

export const PUBLISH_MODES = ['manual', 'prompt', 'auto'] as const;

export interface Range {
  min: number;
  max: number;
  step: number;
  initial: number;
}

/**
 * The one table behind the sliders, validation and the server. Farnsworth
 * spacing and the longest call are off by default, so their `initial` is the
 * value that they take when they are turned on.
 */
export const RANGES = {
  callers: { min: 1, max: 10, step: 1, initial: 3 },
  baseWpm: { min: 10, max: 50, step: 1, initial: 20 },
  runLengthSec: { min: 60, max: 600, step: 30, initial: 120 },
  repeats: { min: 1, max: 5, step: 1, initial: 3 },
  level: { min: 0, max: 3, step: 1, initial: 0 },
  speedSpread: { min: 0, max: 10, step: 1, initial: 10 },
  strengthSpreadDb: { min: 0, max: 20, step: 1, initial: 20 },
  farnsworthWpm: { min: 5, max: 30, step: 1, initial: 10 },
  longestCall: { min: 3, max: 20, step: 1, initial: 5 },
  pitchSpreadHz: { min: 300, max: 900, step: 50, initial: 500 },
  toneCentreHz: { min: 450, max: 900, step: 10, initial: 750 },
} as const satisfies Record<string, Range>;
