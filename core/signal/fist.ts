import type { Span } from '@/constants/rules';
import {
  ditMs,
  letterGapDits,
  PARIS,
  strokesOf,
  type Stroke,
} from '@/core/morse/timing';
import { clamp, sum } from '@/core/numbers';
import type { Send, Station } from '@/core/pileup/send';
import { Dice } from '@/core/random';

import { atLevel, type ByLevel } from './curve';

interface Key {
  /** Log-normal sigma of each length, as in VE3NEA's DeepCW. */
  jitter: Record<Exclude<Stroke, 'wordGap'>, number>;
  /** Its operator's lasting dah length, in dits. */
  dahRatio: Span;
  /** Its operator's lasting weight: dits moved from gaps into elements. */
  weight: Span;
}

const KEYS = {
  paddle: {
    jitter: { dit: 0.05, dah: 0.016, elementGap: 0.05, letterGap: 0.2 },
    dahRatio: { min: 2.5, max: 3.6 },
    weight: { min: -0.2, max: 0.25 },
  },
  bug: {
    jitter: { dit: 0.05, dah: 0.2, elementGap: 0.05, letterGap: 0.2 },
    dahRatio: { min: 3.5, max: 5 },
    weight: { min: -0.25, max: 0.1 },
  },
  straight: {
    jitter: { dit: 0.15, dah: 0.3, elementGap: 0.2, letterGap: 0.3 },
    dahRatio: { min: 2.5, max: 4.2 },
    weight: { min: -0.15, max: 0.25 },
  },
} satisfies Record<string, Key>;
const KEY_KINDS = Object.values<Key>(KEYS);

/** How much of its key's habits and jitter a caller shows. */
const STRAY: ByLevel = [
  { min: 0.25, max: 0.35 },
  { min: 0.5, max: 0.65 },
  { min: 0.8, max: 1 },
];

/** In dits. Short and long stay well apart, so a call reads as itself. */
const SHORT: Span = { min: 0.55, max: 1.5 };
const LONG: Span = { min: 2.3, max: 5 };
const BOUNDS: Record<Stroke, Span> = {
  dit: SHORT,
  dah: LONG,
  elementGap: SHORT,
  letterGap: LONG,
  wordGap: { min: 6.5, max: 10 },
};

/** Brings lengths within bounds and back to PARIS's total, so the WPM holds. */
function atSpeed(strokes: Stroke[], lengths: number[]): number[] {
  const total = sum(strokes.map((stroke) => PARIS[stroke]));
  const scale = total / sum(lengths);
  const bounds = strokes.map((stroke) => BOUNDS[stroke]);
  const bounded = lengths.map((each, i) => clamp(each * scale, bounds[i]!));
  const missing = total - sum(bounded);
  const side = missing > 0 ? 'max' : 'min';
  const room = bounded.map((each, i) => bounds[i]![side] - each);
  const share = missing / sum(room);
  return bounded.map((each, i) => each + room[i]! * share);
}

function lengthsInDits(
  strokes: Stroke[],
  { station, startMs }: Send,
  level: number,
): number[] {
  const range = atLevel(STRAY, level);
  if (!range) return strokes.map((stroke) => PARIS[stroke]);

  const habits = new Dice(station.seed, 'fist');
  const key = habits.oneOf(KEY_KINDS);
  const stray = habits.between(range);
  const weight = stray * habits.between(key.weight);
  const longer = stray * (habits.between(key.dahRatio) - PARIS.dah);
  const usual = {
    dit: PARIS.dit + weight,
    dah: PARIS.dah + weight + longer,
    elementGap: PARIS.elementGap - weight,
    letterGap: PARIS.letterGap - weight,
    wordGap: PARIS.wordGap - weight,
  };
  const jitter = { ...key.jitter, wordGap: key.jitter.letterGap };
  const hand = new Dice(station.seed, 'hand', startMs);
  const lengths = strokes.map(
    (stroke) =>
      usual[stroke] * Math.exp(stray * jitter[stroke] * hand.gaussian()),
  );
  return atSpeed(strokes, lengths);
}

/**
 * Farnsworth spacing stretches all the letter and word gaps of a send by one
 * factor. The characters stay as they were keyed, and uneven gaps stay as uneven.
 */
function withSpacing(
  strokes: Stroke[],
  lengths: number[],
  { wpm, farnsworthWpm }: Station,
): number[] {
  const extraDits = letterGapDits(wpm, farnsworthWpm) - PARIS.letterGap;
  if (extraDits === 0) return lengths;
  const isGap = (i: number): boolean =>
    strokes[i] === 'letterGap' || strokes[i] === 'wordGap';
  const inGaps = (values: number[]): number =>
    sum(values.filter((_, i) => isGap(i)));
  const letterGaps = inGaps(
    strokes.map((stroke) => PARIS[stroke] / PARIS.letterGap),
  );
  const stretch = 1 + (extraDits * letterGaps) / inGaps(lengths);
  return lengths.map((length, i) => (isGap(i) ? length * stretch : length));
}

/** When the key goes down and up in turn, on the run's clock. */
export function keyTimesMs(send: Send, level: number): number[] {
  const dit = ditMs(send.station.wpm);
  const strokes = strokesOf(send.text);
  const keyed = lengthsInDits(strokes, send, level);
  const times = [send.startMs];
  let dits = 0;
  for (const length of withSpacing(strokes, keyed, send.station)) {
    dits += length;
    times.push(send.startMs + dits * dit);
  }
  return times;
}
