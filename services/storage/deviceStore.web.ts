import { openDatabase } from './database';
import type { DeviceStore, Risk } from './deviceStore';
import { exclusive as withinThisTab } from './exclusive';
import { MemoryStore } from './memoryStore';
import { afterMove } from './migrations';
import type { Exclusive } from './rows';
import { RecoveryCopies } from './recoveryCopies';

/** Tabs take turns. Those of earlier releases use the same lock. */
const exclusive: Exclusive = async (task) =>
  await navigator.locks.request('pileup-storage', task);

async function risk(): Promise<Risk | null> {
  // Some WebKit browsers have no `navigator.storage`.
  if (await navigator.storage?.persisted()) return null;
  const installed = matchMedia('(display-mode: standalone)').matches;
  const webKit = navigator.vendor.startsWith('Apple');
  return webKit && !installed ? 'unvisited' : 'evicted';
}

const browserStore = (local: Storage): DeviceStore => ({
  texts: afterMove(local, openDatabase()),
  exclusive,
  recoveryCopies: new RecoveryCopies(local),
  askToKeep: async () => navigator.storage.persist(),
  risk,
});

function open(): DeviceStore {
  try {
    return browserStore(localStorage);
  } catch {
    // With cookies blocked, a browser throws at the mere mention of storage.
    const texts = new MemoryStore();
    return { texts, exclusive: withinThisTab, blocked: true, risk };
  }
}

export const deviceStore = open();
