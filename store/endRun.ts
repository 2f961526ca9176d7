import type { Run } from '@/core/run';
import { hearings } from '@/services/storage/device';

import { useHistory } from './useHistory';
import { usePublishing } from './usePublishing';

/**
 * The one way from a run's end to the history, and then to publishing. A run
 * that storage refuses waits in memory, and Retry brings it here again.
 */
export async function endRun(run: Run): Promise<void> {
  // The run itself shows that its tape was heard, should this fail.
  hearings.record(run).catch(() => undefined);
  const saved = await useHistory.getState().save(run);
  if (!saved) return;
  await usePublishing.getState().offer(run);
}

export async function retrySaving(): Promise<void> {
  for (const run of useHistory.getState().unsaved) await endRun(run);
}
