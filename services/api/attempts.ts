import type { PendingPublish } from '@/services/storage/publishQueue';

import { ErrorReply, type Unreachable } from './failure';

/** An entry waits this long after each failure, and gives up at the next. */
const WAITS_MS = [5_000, 30_000, 120_000, 600_000] as const;
const MAX_ATTEMPTS = WAITS_MS.length + 1;

/** For a 408 or 429 that names no time of its own. */
const DEFAULT_PAUSE_MS = 30_000;
export const LONGEST_PAUSE_MS = 24 * 3600_000;

/**
 * Where a queued run stands. It is `due` until it has been sent, `waiting`
 * after a failure, and `paused` while the server has asked for a pause.
 */
export type EntryStage = 'due' | 'waiting' | 'paused' | 'failed';

export function stageOf(entry: PendingPublish): EntryStage {
  if (entry.attempts >= MAX_ATTEMPTS) return 'failed';
  if (entry.notBefore > 0) return 'paused';
  return entry.retryAt > 0 ? 'waiting' : 'due';
}

/** What a failed try means for the runs that wait. */
export type Setback = Pick<PendingPublish, 'lastError' | 'notBefore'>;

const isBusy = ({ status }: ErrorReply): boolean =>
  status === 408 || status === 429;

/** Whether the server turned down the score itself, and not just this try. */
export const isFinal = (failure: ErrorReply): boolean =>
  failure.status < 500 && failure.status !== 401 && !isBusy(failure);

export function setbackFrom(
  failure: ErrorReply | Unreachable,
  now: number,
): Setback {
  if (!(failure instanceof ErrorReply))
    return { lastError: null, notBefore: 0 };
  const pauseMs =
    failure.retryAfterMs ?? (isBusy(failure) ? DEFAULT_PAUSE_MS : 0);
  return {
    lastError: failure.message,
    notBefore: pauseMs && now + Math.min(pauseMs, LONGEST_PAUSE_MS),
  };
}

/** Makes an entry wait, for longer the more attempts it has made. */
export const withWait = (
  entry: PendingPublish,
  setback: Setback,
  now: number,
): PendingPublish => ({
  ...entry,
  ...setback,
  retryAt: now + (WAITS_MS[entry.attempts - 1] ?? WAITS_MS[0]),
});

/** Ends an entry's own wait. Only the clock ends the server's pause. */
export const withoutWait = (entry: PendingPublish): PendingPublish => ({
  ...entry,
  retryAt: 0,
});

/** Retry also gives an entry that has failed for good a fresh set of attempts. */
export const retried = (entry: PendingPublish): PendingPublish =>
  withoutWait(stageOf(entry) === 'failed' ? { ...entry, attempts: 0 } : entry);

/** The times at which an entry's waits end. One that has given up has none. */
export const deadlinesOf = (entry: PendingPublish): number[] =>
  stageOf(entry) === 'failed'
    ? []
    : [entry.notBefore, entry.retryAt].filter(Boolean);

/** An entry without the waits that have run out. */
export const asOf = (entry: PendingPublish, now: number): PendingPublish => ({
  ...entry,
  notBefore: entry.notBefore > now ? entry.notBefore : 0,
  retryAt: entry.retryAt > now ? entry.retryAt : 0,
});
