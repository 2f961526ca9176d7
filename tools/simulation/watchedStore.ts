import { exclusive } from '@/services/storage/exclusive';
import { History } from '@/services/storage/history';
import { MemoryStore } from '@/services/storage/memoryStore';
import { Rows, type KeyValueStore } from '@/services/storage/rows';

/** A store in memory that can be watched, or made to fail at any key. */
export class WatchedStore extends MemoryStore {
  /** Called before each read, write or removal of a key. It may throw. */
  spy: (call: 'list' | 'read' | 'write' | 'remove', key: string) => void = () =>
    undefined;

  override async keys(prefix: string): Promise<string[]> {
    this.spy('list', prefix);
    return super.keys(prefix);
  }

  override async multiGet(keys: string[]): Promise<[string, string | null][]> {
    keys.forEach((key) => this.spy('read', key));
    return super.multiGet(keys);
  }

  override async multiSet(texts: [string, string][]): Promise<void> {
    for (const [key, text] of texts) {
      this.spy('write', key);
      this.texts.set(key, text);
    }
  }

  override async multiRemove(keys: string[]): Promise<void> {
    for (const key of keys) {
      this.spy('remove', key);
      this.texts.delete(key);
    }
  }
}

export const rowsOn = (store: KeyValueStore): Rows =>
  new Rows(store, exclusive);

/** The history as a freshly started app would open it. */
export const historyOn = (store: KeyValueStore): History =>
  new History(rowsOn(store));
