import { isOwn, type Send } from '@/core/pileup/send';

const FIRST_ANSWERS = 5;
/** So much is always queued, since a stall beyond the queue delays the callers. */
const LEAST_QUEUE_MS = 1500;

/**
 * How far to queue straight after an entry. On air it can bring ten slow answers,
 * which take longer than a frame to shape, so the later ones wait for a tick.
 */
export function firstAnswersUntilMs(
  sends: readonly Send[],
  nowMs: number,
): number {
  const coming = sends.filter(({ startMs }) => startMs > nowMs);
  if (!coming.some(isOwn)) return Infinity;
  const startsMs = coming
    .filter((send) => !isOwn(send))
    .map(({ startMs }) => startMs)
    .sort((a, b) => a - b);
  const laterMs = startsMs[FIRST_ANSWERS] ?? Infinity;
  return Math.max(laterMs - 1, Math.ceil(nowMs) + LEAST_QUEUE_MS);
}
