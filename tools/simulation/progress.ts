import type { Overview } from '@/core/progress/overview';
import { Ledger } from '@/services/progress/ledger';
import { History } from '@/services/storage/history';
import type { KeyValueStore } from '@/services/storage/rows';

import { rowsOn } from './memoryStore';

/** The history and its progress, as a freshly started app would open them. */
export function progressOn(store: KeyValueStore): {
  history: History;
  ledger: Ledger;
} {
  const rows = rowsOn(store);
  const history = new History(rows);
  return { history, ledger: new Ledger(history, rows) };
}

/** Reads step by step, as a screen does, until there is an overview. */
export async function readToEnd(
  ledger: Ledger,
  afterStep?: () => void,
): Promise<Overview> {
  for (;;) {
    const { overview } = await ledger.read();
    afterStep?.();
    if (overview) return overview;
  }
}
