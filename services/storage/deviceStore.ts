import AsyncStorage from '@react-native-async-storage/async-storage';

import { exclusive } from './exclusive';
import { phoneStore } from './phoneStore';
import type { Exclusive, KeyValueStore } from './rows';
import type { RecoveryCopies } from './recoveryCopies';

/**
 * How rows can vanish unasked: Safari erases a site that is not visited, any
 * browser may clear one for room, and Android deletes a database that it cannot open.
 */
export type Risk = 'unvisited' | 'evicted' | 'fault';

/** Where this platform keeps rows. Only a browser needs the optional parts. */
export interface DeviceStore {
  texts: KeyValueStore;
  exclusive: Exclusive;
  recoveryCopies?: RecoveryCopies;
  /** Storage is forbidden, so rows last only until the app closes. */
  blocked?: boolean;
  /** Asks that the rows never be cleared to make room for other sites'. */
  askToKeep?(): Promise<unknown>;
  risk(): Promise<Risk | null>;
}

export const deviceStore: DeviceStore = {
  texts: phoneStore(AsyncStorage),
  exclusive,
  risk: async () => 'fault',
};
