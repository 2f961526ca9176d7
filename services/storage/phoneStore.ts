import type { KeyValueStore } from './rows';

/** The calls of AsyncStorage that the app makes. */
export interface NativeStore extends Omit<KeyValueStore, 'keys'> {
  getAllKeys(): Promise<readonly string[]>;
}

/**
 * AsyncStorage can only list all its keys. Nothing else on a phone writes to
 * it, so they are listed once, and the list then follows each change.
 */
export function phoneStore(native: NativeStore): KeyValueStore {
  let listing: Promise<Set<string>> | undefined;

  /** A call that fails may have done part of its work. */
  function listAgain(error: unknown): never {
    listing = undefined;
    throw error;
  }

  return {
    async keys(prefix) {
      listing ??= native.getAllKeys().then((keys) => new Set(keys), listAgain);
      return Array.from(await listing).filter((key) => key.startsWith(prefix));
    },

    multiGet: (keys) => native.multiGet(keys),

    async multiSet(texts) {
      await native.multiSet(texts).catch(listAgain);
      const listed = await listing?.catch(() => undefined);
      texts.forEach(([key]) => listed?.add(key));
    },

    async multiRemove(keys) {
      await native.multiRemove(keys).catch(listAgain);
      const listed = await listing?.catch(() => undefined);
      keys.forEach((key) => listed?.delete(key));
    },
  };
}
