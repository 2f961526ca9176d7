import type { Run } from '@/core/run';

import type { History } from './history';

const CHECKPOINT_MS = 3000;
/** Storing a long run takes a while, so an entry's verdict is drawn first. */
const SOON_MS = 50;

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
  let timer: ReturnType<typeof setTimeout> | undefined;
  let soon: typeof timer;

  function stop(): void {
    clearTimeout(timer);
    clearTimeout(soon);
    soon = undefined;
  }

  function write(): void {
    stop();
    timer = setTimeout(write, CHECKPOINT_MS);
    const run = snapshot();
    (listed ? history.checkpoint(run) : history.save(run)).then(
      () => (listed = true),
      // Play goes on. The save at the run's end reports a storage fault.
      () => undefined,
    );
  }

  write();
  return { writeSoon: () => void (soon ??= setTimeout(write, SOON_MS)), stop };
}
