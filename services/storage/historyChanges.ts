import type { RunRef } from '@/core/run';

import type { Tabs } from './otherTabs';

/** An amendment changes only whose a run is, or whether it is published. */
type BulkKind = 'amended' | 'added' | 'removed';

export type HistoryChange = { kind: 'saved'; run: RunRef } | { kind: BulkKind };

/** Tells of each change to the history, in this tab and in all others. */
export class HistoryChanges {
  private readonly listeners = new Set<(change: HistoryChange) => void>();

  constructor(private readonly otherTabs?: Tabs) {
    otherTabs?.listen('history', (change) =>
      this.announceHere(change as HistoryChange),
    );
  }

  subscribe(listener: (change: HistoryChange) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  announce(change: HistoryChange): void {
    this.otherTabs?.tell('history', change);
    this.announceHere(change);
  }

  /** A task that fails may have done part of its work, so it is announced too. */
  async announceAfter(
    kind: BulkKind,
    task: () => Promise<unknown>,
  ): Promise<void> {
    await task().finally(() => this.announce({ kind }));
  }

  private announceHere(change: HistoryChange): void {
    this.listeners.forEach((listener) => listener(change));
  }
}
