import type { Run } from '@/core/run';

import type { History } from './history';

const CHECKPOINT_MS = 3000;

/** Stores a run in progress now and every few seconds, until told to stop. */
export function keepCheckpoints(
  history: History,
  snapshot: () => Run,
): () => void {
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
  return () => clearInterval(timer);
}
