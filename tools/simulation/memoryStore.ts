import { exclusive } from '@/services/storage/exclusive';
import { History } from '@/services/storage/history';
import { Rows, type KeyValueStore } from '@/services/storage/rows';

/** AsyncStorage's calls over a map, which can be watched or made to fail. */
export class MemoryStore implements KeyValueStore {
  /** Called before each read, write or removal of a key. It may throw. */
  spy: (call: 'list' | 'read' | 'write' | 'remove', key: string) => void = () =>
    undefined;

  constructor(readonly texts = new Map<string, string>()) {}

  async keys(prefix: string): Promise<string[]> {
    this.spy('list', prefix);
    return Array.from(this.texts.keys()).filter((key) =>
      key.startsWith(prefix),
    );
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    keys.forEach((key) => this.spy('read', key));
    return keys.map((key) => [key, this.texts.get(key) ?? null]);
  }

  async multiSet(texts: [string, string][]): Promise<void> {
    for (const [key, text] of texts) {
      this.spy('write', key);
      this.texts.set(key, text);
    }
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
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
