import { WIDEST_PAN } from '@/constants/rules';
import { upTo } from '@/core/numbers';
import type { RunSettings } from '@/core/settings';

/** The pan of each place, left to right. */
export function placePans({
  callers,
  binaural,
}: Pick<RunSettings, 'callers' | 'binaural'>): number[] {
  return upTo(callers).map((place) => {
    if (!binaural || callers === 1) return 0;
    const pan = WIDEST_PAN * ((2 * place) / (callers - 1) - 1);
    return Number(pan.toFixed(6));
  });
}
