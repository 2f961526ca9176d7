import { CALL_LENGTH, MAX_ENTRY_LENGTH } from '@/constants/rules';
import { tidyCall, tidyWords } from '@/core/callsign';
import type { MatchKind } from '@/core/run';

import type { Caller } from './caller';
import type { Candidates } from './candidates';

export type Match =
  | { kind: Exclude<MatchKind, 'unknown'>; caller: Caller }
  | { kind: 'unknown'; caller?: undefined };

/**
 * The calls in what was typed. Spaces are dropped, unless that names nobody
 * and the words look like calls: one names a caller, or all are long enough.
 */
export function callsTyped(typed: string, candidates: Candidates): string[] {
  const joined = tidyCall(typed);
  const words = tidyWords(typed);
  const several =
    !candidates.named(joined) &&
    (words.some((word) => candidates.named(word)) ||
      words.every(({ length }) => length >= CALL_LENGTH.min));
  return (several ? words : [joined]).map((text) =>
    text.slice(0, MAX_ENTRY_LENGTH),
  );
}

/** What one tidied call means. */
export function matchEntry(text: string, candidates: Candidates): Match {
  const named = candidates.named(text);
  if (named?.award) return { kind: 'alreadyCopied', caller: named };
  if (named) {
    return {
      kind: candidates.canBeCopied(named) ? 'copied' : 'tooLate',
      caller: named,
    };
  }

  const caller = candidates.near(text);
  return caller ? { kind: 'near', caller } : { kind: 'unknown' };
}
