import { CALLER_GAIN_DB, type Span } from '@/constants/rules';
import type { Confusion } from '@/core/review/confusions';
import { copyRate, type CopyRate } from '@/core/review/figures';
import { confusionsOfRuns } from '@/core/review/runConfusions';
import type { CallerResult, Run } from '@/core/run';

export type BandRate = Span & CopyRate;

export interface Insights {
  /** Slowest first. */
  bySpeed: BandRate[];
  /** Strongest first. */
  byStrength: BandRate[];
  /** Most frequent first. */
  confusions: Confusion[];
}

const BAND_WIDTH = 5;

function speedBand({ wpm }: CallerResult): Span {
  const min = BAND_WIDTH * Math.floor(wpm / BAND_WIDTH);
  return { min, max: min + BAND_WIDTH - 1 };
}

/** -20 to -16 dB and so on up; the top band also takes 0 dB. */
function strengthBand({ gainDb }: CallerResult): Span {
  const min = BAND_WIDTH * Math.floor(Math.min(gainDb, -1) / BAND_WIDTH);
  const top = min === -BAND_WIDTH;
  return { min, max: top ? CALLER_GAIN_DB.max : min + BAND_WIDTH - 1 };
}

function ratesBy(
  results: readonly CallerResult[],
  bandOf: (result: CallerResult) => Span,
): BandRate[] {
  const bands = new Map<number, { band: Span; members: CallerResult[] }>();
  for (const result of results) {
    const band = bandOf(result);
    if (!bands.has(band.min)) bands.set(band.min, { band, members: [] });
    bands.get(band.min)!.members.push(result);
  }
  return [...bands.values()]
    .map(({ band, members }) => ({ ...band, ...copyRate(members) }))
    .filter(({ heard }) => heard > 0)
    .sort((a, b) => a.min - b.min);
}

export function insightsFrom(runs: readonly Run[]): Insights {
  const results = runs.flatMap((run) => run.results);
  return {
    bySpeed: ratesBy(results, speedBand),
    byStrength: ratesBy(results, strengthBand).reverse(),
    confusions: confusionsOfRuns(runs),
  };
}
