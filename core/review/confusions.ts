import type { CallerResult } from '@/core/run';

/** One character that was typed for another, and for how many callers. */
export interface Confusion {
  sent: string;
  typed: string;
  count: number;
}

type Slip = Omit<Confusion, 'count'>;

const SENDABLE = /^[A-Z0-9/]$/;

/**
 * The characters misheard in one wrong entry. An entry of another length, or
 * one that is mostly wrong, does not show which character was taken for which.
 * A `?` marks a gap, and two neighbours swapped are a slip of the fingers.
 */
function slipsIn(call: string, text: string): Slip[] {
  if (text.length !== call.length) return [];
  const wrong = [...call].flatMap((sent, i) => (sent === text[i] ? [] : [i]));
  if (3 * wrong.length > call.length) return [];
  const swapped = (i: number, j: number): boolean =>
    call[i] === text[j] && call[j] === text[i];
  return wrong
    .filter((i) => !swapped(i, i - 1) && !swapped(i, i + 1))
    .map((i) => ({ sent: call[i]!, typed: text[i]! }))
    .filter(({ typed }) => SENDABLE.test(typed));
}

/** The confusions of these callers, most frequent first. Each counts once a caller. */
export function confusionsIn(
  results: readonly Pick<CallerResult, 'call' | 'wrongTexts'>[],
): Confusion[] {
  const tally = new Map<string, Confusion>();
  for (const { call, wrongTexts } of results) {
    const slips = wrongTexts.flatMap((text) => slipsIn(call, text));
    const distinct = new Map(slips.map((it) => [it.sent + it.typed, it]));
    distinct.forEach((slip, pair) =>
      tally.set(pair, { ...slip, count: (tally.get(pair)?.count ?? 0) + 1 }),
    );
  }
  return Array.from(tally.values()).sort((a, b) => b.count - a.count);
}
