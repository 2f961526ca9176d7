import { distance } from 'fastest-levenshtein';

import { NEAR_MISS_DISTANCE } from '@/constants/rules';

/** The caller whose call a text nearly is. The first of them wins a tie. */
export function closestTo<Named extends { call: string }>(
  text: string,
  callers: readonly Named[],
): Named | undefined {
  let closest: Named | undefined;
  let fewest = NEAR_MISS_DISTANCE + 1;
  for (const caller of callers) {
    const edits = distance(text, caller.call);
    if (edits < fewest) [fewest, closest] = [edits, caller];
  }
  return closest;
}
