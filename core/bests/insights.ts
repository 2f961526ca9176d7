import { CALLER_GAIN_DB, type Span } from '@/constants/rules';
import { alignCalls } from '@/core/review/alignment';
import { copyRate, type CopyRate } from '@/core/review/figures';
import type { CallerResult } from '@/core/run';

export type BandRate = Span & CopyRate;

export interface Confusion {
  sent: string;
  typed: string;
  count: number;
}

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

/** One character read as another. Each counts once for a caller. */
function confusionsIn(results: readonly CallerResult[]): Confusion[] {
  const tally = new Map<string, Confusion>();
  for (const { call, wrongTexts } of results) {
    const counted = new Set<string>();
    for (const { sent, typed } of wrongTexts.flatMap((text) =>
      alignCalls(call, text),
    )) {
      const pair = sent + typed;
      if (!sent || !typed || sent === typed || counted.has(pair)) continue;
      counted.add(pair);
      tally.set(pair, {
        sent,
        typed,
        count: (tally.get(pair)?.count ?? 0) + 1,
      });
    }
  }
  return [...tally.values()].sort((a, b) => b.count - a.count);
}

export const insightsFrom = (results: readonly CallerResult[]): Insights => ({
  bySpeed: ratesBy(results, speedBand),
  byStrength: ratesBy(results, strengthBand).reverse(),
  confusions: confusionsIn(results),
});
