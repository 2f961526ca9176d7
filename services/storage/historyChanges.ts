import type { RunRef } from '@/core/run';

import type { Tabs } from './otherTabs';

/** One run, one group, or with no field at all every run. */
export type RunScope = Partial<RunRef>;

export type HistoryChange =
  | { kind: 'saved'; run: RunRef }
  /** The operator has deleted these. Release 1.1 does not say which. */
  | { kind: 'removed'; scopes?: RunScope[] }
  | { kind: 'changed' };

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
    task: () => Promise<unknown>,
    done: HistoryChange = { kind: 'changed' },
  ): Promise<void> {
    await task().catch((error: unknown) => {
      this.announce({ kind: 'changed' });
      throw error;
    });
    this.announce(done);
  }

  private announceHere(change: HistoryChange): void {
    this.listeners.forEach((listener) => listener(change));
  }
}
