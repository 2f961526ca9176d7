import AsyncStorage from '@react-native-async-storage/async-storage';

import { exclusive } from './exclusive';
import { phoneStore } from './phoneStore';
import type { Exclusive, KeyValueStore } from './rows';
import type { Spares } from './spares';

/** Where this platform keeps rows. Only a browser needs the optional parts. */
export interface DeviceStore {
  texts: KeyValueStore;
  exclusive: Exclusive;
  spares?: Spares;
  /** Storage is forbidden, so rows last only until the app closes. */
  blocked?: boolean;
  /** Asks that the rows never be cleared to make room for other sites'. */
  askToKeep?(): Promise<unknown>;
  mayBeEvicted?(): Promise<boolean>;
}

export const deviceStore: DeviceStore = {
  texts: phoneStore(AsyncStorage),
  exclusive,
};
