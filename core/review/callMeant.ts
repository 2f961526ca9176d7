import { closestTo } from '@/core/pileup/closest';
import type { CallerResult, JudgedEntry } from '@/core/run';

/**
 * The call of which an entry was a slip, if any. The rules charge no wrong
 * attempt to a caller who has left or was copied, but the slip was still theirs.
 */
export function callMeant(
  { match, call, text, atMs }: JudgedEntry,
  results: readonly CallerResult[],
): string | null {
  if (match !== 'unknown') return match === 'near' ? call : null;
  const heard = results.filter(({ sends }) => sends.some((ms) => ms <= atMs));
  return closestTo(text, heard.reverse())?.call ?? null;
}
