import { MemoryStore } from '@/services/storage/memoryStore';
import type { NativeStore } from '@/services/storage/phoneStore';

/** Whatever passes to or from a native module is made anew on the other side. */
const copy = <T>(value: T): T => JSON.parse(JSON.stringify(value));

/** AsyncStorage's calls, each of which costs as much as it carries. */
export class CopyingStore implements NativeStore {
  /** How often all keys have been listed. */
  listings = 0;
  private readonly kept: MemoryStore;

  constructor(texts: Map<string, string>) {
    this.kept = new MemoryStore(texts);
  }

  getAllKeys(): Promise<string[]> {
    this.listings++;
    return this.kept.keys('').then(copy);
  }

  multiGet(keys: string[]): Promise<[string, string | null][]> {
    return this.kept.multiGet(copy(keys)).then(copy);
  }

  multiSet(texts: [string, string][]): Promise<void> {
    return this.kept.multiSet(copy(texts));
  }

  multiRemove(keys: string[]): Promise<void> {
    return this.kept.multiRemove(copy(keys));
  }
}
