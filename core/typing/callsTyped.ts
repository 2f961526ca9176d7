import { distance } from 'fastest-levenshtein';

import { MAX_ENTRY_LENGTH } from '@/constants/rules';
import { homeCallOf, isCall } from '@/core/calls/shape';
import { tidyWords } from '@/core/callsign';
import { upTo } from '@/core/numbers';
import type { Candidates } from '@/core/pileup/candidates';
import { closestTo } from '@/core/pileup/closest';

/**
 * How unlikely each reading of some words is. Every character outside a
 * caller's call outweighs all the rest, so a call that was typed is always found.
 */
const DOUBT = { named: 1, near: 10, callShaped: 30, other: 1000, stray: 1e6 };

/** Several calls run together are shaped like one, but are longer than this. */
const LONGEST_USUAL_CALL = 7;

interface Grouping {
  texts: string[];
  doubt: number;
}

/**
 * The calls in what was typed. Neighbouring words are joined in the way that
 * best fits the callers, so a space or a comma inside a call changes nothing.
 */
export function callsTyped(typed: string, candidates: Candidates): string[] {
  const words = tidyWords(typed);
  const uncopied = candidates.uncopied();

  function doubtOf(text: string): number {
    if (candidates.named(text)) return DOUBT.named;
    const stray = DOUBT.stray * text.length;
    const near = closestTo(text, uncopied);
    if (near) return stray + DOUBT.near + distance(text, near.call);
    const usual = isCall(text) && homeCallOf(text).length <= LONGEST_USUAL_CALL;
    return stray + (usual ? DOUBT.callShaped : DOUBT.other);
  }

  // The entry at index n is the best grouping of the first n words.
  const best: Grouping[] = [{ texts: [], doubt: 0 }];
  for (const last of upTo(words.length)) {
    const groupings = best.map(({ texts, doubt }, first) => {
      const text = words.slice(first, last + 1).join('');
      return { texts: [...texts, text], doubt: doubt + doubtOf(text) };
    });
    best.push(groupings.reduce((a, b) => (b.doubt < a.doubt ? b : a)));
  }
  return best[words.length]!.texts.map((text) =>
    text.slice(0, MAX_ENTRY_LENGTH),
  );
}
