import { distance } from 'fastest-levenshtein';

import { NEAR_MISS_DISTANCE } from '@/constants/rules';

import type { Caller } from './caller';

export type Match =
  | { kind: 'exact' | 'near'; caller: Caller }
  | { kind: 'alreadyCopied' | 'tooLate' | 'unknown' };

const isCopyable = ({ state }: Caller): boolean =>
  state === 'waiting' || state === 'sending';

/** What a tidied entry means, given everyone who has joined, in order of id. */
export function matchEntry(text: string, callers: readonly Caller[]): Match {
  const named = callers.find(({ call }) => call === text);
  if (named && isCopyable(named)) return { kind: 'exact', caller: named };
  if (named) return { kind: named.award ? 'alreadyCopied' : 'tooLate' };

  let match: Match = { kind: 'unknown' };
  let closest = NEAR_MISS_DISTANCE + 1;
  for (const caller of callers.filter(isCopyable)) {
    const edits = distance(text, caller.call);
    if (edits < closest) [closest, match] = [edits, { kind: 'near', caller }];
  }
  return match;
}
