import type { KeyValueStore } from './rows';

/** Holds rows only until the app closes. */
export class MemoryStore implements KeyValueStore {
  constructor(readonly texts = new Map<string, string>()) {}

  async keys(prefix: string): Promise<string[]> {
    return Array.from(this.texts.keys()).filter((key) =>
      key.startsWith(prefix),
    );
  }

  async multiGet(keys: string[]): Promise<[string, string | null][]> {
    return keys.map((key) => [key, this.texts.get(key) ?? null]);
  }

  async multiSet(texts: [string, string][]): Promise<void> {
    for (const [key, text] of texts) this.texts.set(key, text);
  }

  async multiRemove(keys: string[]): Promise<void> {
    for (const key of keys) this.texts.delete(key);
  }
}
