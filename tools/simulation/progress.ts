import type { Overview } from '@/core/progress/overview';
import { readProgress } from '@/services/progress/progress';
import type { History } from '@/services/storage/history';

/** Reads step by step, as a screen does, until there is an overview. */
export async function readToEnd(
  history: History,
  afterStep?: () => void,
): Promise<Overview> {
  for (;;) {
    const { overview } = await readProgress(history);
    afterStep?.();
    if (overview) return overview;
  }
}
