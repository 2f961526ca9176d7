import type { Run } from '@/core/run';

import type { History } from './history';

const CHECKPOINT_MS = 3000;

export interface Checkpoints {
  /** Stores the run at once, as after an entry. */
  write(): void;
  stop(): void;
}

/** Stores a run in progress now and every few seconds, until told to stop. */
export function keepCheckpoints(
  history: History,
  snapshot: () => Run,
): Checkpoints {
  let listed = false;
  function write(): void {
    const run = snapshot();
    (listed ? history.checkpoint(run) : history.save(run)).then(
      () => (listed = true),
      // Play goes on. The save at the run's end reports a storage fault.
      () => undefined,
    );
  }
  write();
  const timer = setInterval(write, CHECKPOINT_MS);
  return { write, stop: () => clearInterval(timer) };
}
