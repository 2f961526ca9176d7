import type { Overview } from '@/core/progress/overview';
import { ProgressTracker } from '@/services/progress/tracker';
import { History } from '@/services/storage/history';
import type { KeyValueStore } from '@/services/storage/rows';

import { rowsOn } from './watchedStore';

/** The history and its progress, as a freshly started app would open them. */
export function progressOn(store: KeyValueStore): {
  history: History;
  tracker: ProgressTracker;
} {
  const rows = rowsOn(store);
  const history = new History(rows);
  return { history, tracker: new ProgressTracker(history, rows) };
}

/** Reads step by step, as a screen does, until there is an overview. */
export async function readToEnd(
  tracker: ProgressTracker,
  afterStep?: () => void,
): Promise<Overview> {
  for (;;) {
    const { overview } = await tracker.read();
    afterStep?.();
    if (overview) return overview;
  }
}
