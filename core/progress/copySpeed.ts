import { sum, upTo } from '@/core/numbers';

import type { Evidence } from './evidence';

/** The speed at which the operator copies half the calls that they follow. */
export type CopySpeed =
  | { kind: 'measured'; wpm: number; marginWpm: number }
  /** No call was fast enough, or none slow enough, to show the limit. */
  | { kind: 'above' | 'below'; wpm: number }
  | { kind: 'tooFew'; sends: number };

export const FEWEST_SENDS = 40;
/** Today's copy speed comes from this many of the latest runs. */
export const RUNS_IN_FIGURE = 10;

/** The chance of copying a call that is far too fast. */
const GUESS = 0.005;
/** How gradually copying may fail as the speed rises. */
const SLOPES_WPM = [1.5, 2.5, 4];
/** The share that may be copied of calls that are easily slow enough. */
const CEILINGS = [0.4, 0.5, 0.6, 0.7, 0.8, 0.9, 0.98];
/** Most operators copy most slow calls, so a higher ceiling starts likelier. */
const CEILING_PRIOR = 4;
/** Half of the 86% that slips and louder neighbours leave at any speed. */
const HALF = 0.43;
/** A curve that hardly reaches HALF is read where it is still this full. */
const FULLEST = 0.77;

/** Curves are tried this far beyond the speeds that were heard. */
const REACH_WPM = 8;
/** A figure is given no further than this beyond them. */
const STRETCH_WPM = { below: 0, above: 1.5 };
/** Farnsworth spacing gives every call one overall speed, so it must reach further. */
const SPACED_STRETCH_WPM = { below: 4, above: 5 };
/** The error that more evidence does not remove, since no curve is exact. */
const MODEL_ERROR_WPM = 0.5;

/** A curve is one of these shapes, at some midpoint. */
const SHAPES = SLOPES_WPM.flatMap((slope) =>
  CEILINGS.map((ceiling) => ({
    slope,
    ceiling,
    logPrior: CEILING_PRIOR * Math.log(ceiling),
    /** How far past its midpoint it falls through HALF. */
    halfWpm: slope * Math.log(1 / Math.min(HALF / ceiling, FULLEST) - 1),
  })),
);

/** The logarithms of each shape's chances of a success and of a failure. */
type LogChances = Record<'success' | 'failure', number[]>;

/** Speeds are whole numbers, so every fit needs the same few of these. */
const logChances = new Map<number, LogChances>();

function logChancesAt(pastMidWpm: number): LogChances {
  let found = logChances.get(pastMidWpm);
  if (!found) {
    const chances = SHAPES.map(
      ({ slope, ceiling }) =>
        GUESS + ceiling / (1 + Math.exp(pastMidWpm / slope)),
    );
    found = {
      success: chances.map(Math.log),
      failure: chances.map((chance) => Math.log(1 - chance)),
    };
    logChances.set(pastMidWpm, found);
  }
  return found;
}

interface Curve {
  /** Where it falls through HALF. */
  wpm: number;
  logWeight: number;
}

/** The curves of one midpoint, each weighed by its likelihood. */
function curvesAt(evidence: Evidence, midWpm: number): Curve[] {
  const curves = SHAPES.map(({ halfWpm, logPrior }) => ({
    wpm: midWpm + halfWpm,
    logWeight: logPrior,
  }));
  // Hermes runs this several times faster without destructuring the counts.
  for (const count of evidence) {
    const { success, failure } = logChancesAt(count[0] - midWpm);
    const successes = count[1];
    const failures = count[2];
    for (let i = curves.length - 1; i >= 0; i--)
      curves[i]!.logWeight += successes * success[i]! + failures * failure[i]!;
  }
  return curves;
}

/** The mean of the curves' speeds by weight, and twice its standard error. */
function averageOf(curves: Curve[]): { wpm: number; marginWpm: number } {
  const top = Math.max(...curves.map(({ logWeight }) => logWeight));
  const weights = curves.map(({ logWeight }) => Math.exp(logWeight - top));
  const meanOf = (value: (wpm: number) => number): number =>
    sum(curves.map(({ wpm }, i) => weights[i]! * value(wpm))) / sum(weights);
  const wpm = meanOf((each) => each);
  const variance = meanOf((each) => (each - wpm) ** 2);
  return { wpm, marginWpm: 2 * Math.sqrt(variance + MODEL_ERROR_WPM ** 2) };
}

const toHalves = (wpm: number): number => Math.round(2 * wpm) / 2;

/** Weighs every plausible falling curve by how well it explains the evidence. */
export function copySpeedFrom(evidence: Evidence, spaced = false): CopySpeed {
  const sends = sum(evidence.map((count) => count[1] + count[2]));
  if (sends < FEWEST_SENDS) return { kind: 'tooFew', sends: Math.floor(sends) };

  const slowest = evidence[0]![0];
  const fastest = evidence[evidence.length - 1]![0];
  const { wpm, marginWpm } = averageOf(
    upTo(fastest - slowest + 2 * REACH_WPM + 1).flatMap((step) =>
      curvesAt(evidence, slowest - REACH_WPM + step),
    ),
  );
  const stretch = spaced ? SPACED_STRETCH_WPM : STRETCH_WPM;
  if (wpm > fastest + stretch.above) {
    return {
      kind: 'above',
      wpm: Math.min(fastest, Math.round(wpm - marginWpm)),
    };
  }
  if (wpm < slowest - stretch.below) {
    return {
      kind: 'below',
      wpm: Math.max(slowest, Math.round(wpm + marginWpm)),
    };
  }
  return {
    kind: 'measured',
    wpm: toHalves(wpm),
    marginWpm: toHalves(marginWpm),
  };
}
