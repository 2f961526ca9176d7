import AsyncStorage from '@react-native-async-storage/async-storage';

import { exclusive } from './exclusive';
import type { Exclusive, KeyValueStore } from './rows';
import type { Spares } from './spares';

/** Where this platform keeps rows. Only a browser needs the optional parts. */
export interface DeviceStore {
  texts: KeyValueStore;
  exclusive: Exclusive;
  spares?: Spares;
  /** Storage is forbidden, so rows last only until the app closes. */
  blocked?: boolean;
  /** Moves the rows of release 1.0 now, and after each return to the tab. */
  watchOldRows?(onMoved: () => void): Promise<void>;
  /** Asks that the rows never be cleared to make room for other sites'. */
  askToKeep?(): Promise<unknown>;
  mayBeEvicted?(): Promise<boolean>;
}

export const deviceStore: DeviceStore = {
  texts: {
    keys: async (prefix) =>
      (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
    multiGet: (keys) => AsyncStorage.multiGet(keys),
    multiSet: (texts) => AsyncStorage.multiSet(texts),
    multiRemove: (keys) => AsyncStorage.multiRemove(keys),
  },
  exclusive,
};
