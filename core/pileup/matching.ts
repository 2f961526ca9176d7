import type { MatchKind } from '@/core/run';

import type { Caller } from './caller';
import type { Candidates } from './candidates';

export type Match =
  | { kind: Exclude<MatchKind, 'unknown'>; caller: Caller }
  | { kind: 'unknown'; caller?: undefined };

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
