import { upTo } from '@/core/numbers';
import { copyRate } from '@/core/review/figures';
import type { Tally } from '@/core/run';

const PARTS = 10;

/** The entries that named nobody. On a board, fewer of them win a tie. */
export const wrongEntries = ({ entries }: Tally): number =>
  entries.filter(({ match }) => match === 'near' || match === 'unknown').length;

/** A square for each tenth of the calls: most, some or few of them copied. */
export function resultSquares({ results }: Tally): string {
  const parts = Math.min(PARTS, results.length);
  const edgeOf = (part: number): number => (part * results.length) / parts;
  return upTo(parts)
    .map((part) => copyRate(results.slice(edgeOf(part), edgeOf(part + 1))))
    .map(({ copied, heard }) => copied / heard)
    .map((share) => (share >= 2 / 3 ? '🟩' : share >= 1 / 3 ? '🟨' : '⬛'))
    .join('');
}
