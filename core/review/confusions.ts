import { isSendable } from '@/core/morse/timing';
import type { CallerResult } from '@/core/run';

/** One character that was typed for another, and for how many callers. */
export interface Confusion {
  sent: string;
  typed: string;
  count: number;
  /** It was made in an exchange on air, and not in a call. */
  inExchange?: true;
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

/** Confusions with the same key are the same slip, in the same sort of text. */
export const confusionKey = ({ sent, typed, inExchange }: Confusion): string =>
  `${sent}${typed}${inExchange ? ' in an exchange' : ''}`;

/** Adds up the counts of each confusion, most frequent first. */
export function addUpConfusions(all: readonly Confusion[]): Confusion[] {
  const totals = new Map<string, Confusion>();
  for (const each of all) {
    const key = confusionKey(each);
    const count = each.count + (totals.get(key)?.count ?? 0);
    totals.set(key, { ...each, count });
  }
  return Array.from(totals.values()).sort((a, b) => b.count - a.count);
}

/** A confusion counts once for a station, however often it was typed. */
export const onceEach = (slips: readonly Confusion[]): Confusion[] =>
  addUpConfusions(slips).map((each) => ({ ...each, count: 1 }));

type Attempts = Pick<CallerResult, 'call' | 'wrongTexts'>;

/** The confusions of these callers, most frequent first. */
export const confusionsIn = (results: readonly Attempts[]): Confusion[] =>
  addUpConfusions(
    results.flatMap(({ call, wrongTexts }) =>
      onceEach(wrongTexts.flatMap((text) => slipsIn(call, text))),
    ),
  );
