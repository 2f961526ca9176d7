import type { Run } from '@/core/run';

import type { History } from './history';

const CHECKPOINT_MS = 3000;
/** Storing a long run takes a while, so an entry's verdict is drawn first. */
const SOON_MS = 50;
/**
 * A checkpoint is the whole run. One that is longer than this is stored less
 * often as it grows, and not after each entry, so every minute costs the same.
 */
const LONG_RUN_MS = 600_000;
/** A kill loses no more than this share of a long run. */
const LONG_RUN_SHARE = 0.01;

export interface Checkpoints {
  /** Stores the run in a moment, as after an entry. */
  writeSoon(): void;
  stop(): void;
}

/** Stores a run in progress now, and a few seconds after each write, until stopped. */
export function keepCheckpoints(
  history: History,
  snapshot: () => Run,
): Checkpoints {
  let listed = false;
  let long = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let soon: typeof timer;

  function stop(): void {
    clearTimeout(timer);
    clearTimeout(soon);
    soon = undefined;
  }

  function write(): void {
    stop();
    const run = snapshot();
    long = run.endedAtMs > LONG_RUN_MS;
    timer = setTimeout(
      write,
      long ? LONG_RUN_SHARE * run.endedAtMs : CHECKPOINT_MS,
    );
    (listed ? history.checkpoint(run) : history.save(run)).then(
      () => (listed = true),
      // Play goes on. The save at the run's end reports a storage fault.
      () => undefined,
    );
  }

  function writeSoon(): void {
    if (!long) soon ??= setTimeout(write, SOON_MS);
  }

  write();
  return { writeSoon, stop };
}
