import type { Run } from '@/core/run';

import type { History } from './history';

const CHECKPOINT_MS = 3000;

export interface Checkpoints {
  /** Stores the run at once, as after an entry. */
  write(): void;
  stop(): void;
}

/** Stores a run in progress now, and a few seconds after each write, until stopped. */
export function keepCheckpoints(
  history: History,
  snapshot: () => Run,
): Checkpoints {
  let listed = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stop = (): void => clearTimeout(timer);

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
  return { write, stop };
}
