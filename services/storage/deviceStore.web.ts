import { BrowserStore } from './browserStore';
import { openDatabase } from './database';
import type { DeviceStore } from './deviceStore';
import { exclusive as withinThisTab } from './exclusive';
import { MemoryStore } from './memoryStore';
import type { Exclusive } from './rows';
import { Spares } from './spares';

/** Tabs take turns. Those of release 1.0 use the same lock. */
const exclusive: Exclusive = async (task) =>
  await navigator.locks.request('pileup-storage', task);

function browserStore(local: Storage): DeviceStore {
  const texts = new BrowserStore(openDatabase(), local);
  return {
    texts,
    exclusive,
    spares: new Spares(local),

    watchOldRows(onMoved) {
      const move = (): Promise<void> =>
        exclusive(() => texts.moveOldRows(Date.now())).then(
          (moved) => (moved ? onMoved() : undefined),
          // The rows are still read where they lie, and are moved next time.
          () => undefined,
        );
      window.addEventListener('focus', move);
      return move();
    },

    askToKeep: async () => navigator.storage.persist(),
    mayBeEvicted: async () => !(await navigator.storage.persisted()),
  };
}

function open(): DeviceStore {
  try {
    return browserStore(localStorage);
  } catch {
    // With cookies blocked, a browser throws at the mere mention of storage.
    const texts = new MemoryStore();
    return { texts, exclusive: withinThisTab, blocked: true };
  }
}

export const deviceStore = open();
