import { isSendable } from '@/core/morse/timing';
import type { CallerResult } from '@/core/run';

/** One character that was typed for another, and for how many callers. */
export interface Confusion {
  sent: string;
  typed: string;
  count: number;
}

/**
 * The characters misheard in one wrong entry. An entry of another length, or
 * one that is mostly wrong, does not show which character was taken for which.
 * A `?` marks a gap, and two neighbours swapped are a slip of the fingers.
 */
function slipsIn(call: string, text: string): Confusion[] {
  if (text.length !== call.length) return [];
  const swapped = (i: number, j: number): boolean =>
    call[i] === text[j] && call[j] === text[i];
  const slips: Confusion[] = [];
  let wrong = 0;
  for (let i = 0; i < call.length; i++) {
    const typed = text[i]!;
    if (typed === call[i]) continue;
    wrong++;
    if (!swapped(i, i - 1) && !swapped(i, i + 1) && isSendable(typed))
      slips.push({ sent: call[i]!, typed, count: 1 });
  }
  return 3 * wrong > call.length ? [] : slips;
}

export const pairOf = ({ sent, typed }: Confusion): string => sent + typed;

/** Adds up the counts of each pair of characters, most frequent first. */
export function addUpConfusions(all: readonly Confusion[]): Confusion[] {
  const byPair = new Map<string, Confusion>();
  for (const each of all) {
    const { sent, typed, count } = each;
    const pair = pairOf(each);
    const total = byPair.get(pair);
    if (total) total.count += count;
    else byPair.set(pair, { sent, typed, count });
  }
  return Array.from(byPair.values()).sort((a, b) => b.count - a.count);
}

type Attempts = Pick<CallerResult, 'call' | 'wrongTexts'>;

/** A confusion counts once for a caller, however often it was typed. */
function confusionsOfCaller({ call, wrongTexts }: Attempts): Confusion[] {
  if (wrongTexts.length === 1) return slipsIn(call, wrongTexts[0]!);
  const slips = wrongTexts.flatMap((text) => slipsIn(call, text));
  const pairs = slips.map(pairOf);
  return slips.filter((_, i) => pairs.indexOf(pairs[i]!) === i);
}

/** The confusions of these callers, most frequent first. */
export const confusionsIn = (results: readonly Attempts[]): Confusion[] =>
  addUpConfusions(
    results
      .filter(({ wrongTexts }) => wrongTexts.length > 0)
      .flatMap(confusionsOfCaller),
  );
