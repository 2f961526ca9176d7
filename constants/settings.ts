export const IMPAIRMENTS = [
  'fist',
  'chirp',
  'clicks',
  'hum',
  'qsb',
  'noise',
] as const;
export type Impairment = (typeof IMPAIRMENTS)[number];

export const PUBLISH_MODES = ['manual', 'prompt', 'auto'] as const;

export interface Range {
  min: number;
  max: number;
  step: number;
  initial: number;
}

/** The one table behind the sliders, validation and the server. */
export const RANGES = {
  callers: { min: 1, max: 10, step: 1, initial: 3 },
  baseWpm: { min: 10, max: 50, step: 1, initial: 20 },
  runLengthSec: { min: 60, max: 600, step: 30, initial: 120 },
  repeats: { min: 1, max: 5, step: 1, initial: 3 },
  pitchSpreadHz: { min: 300, max: 900, step: 50, initial: 500 },
  level: { min: 0, max: 3, step: 1, initial: 0 },
} as const satisfies Record<string, Range>;
