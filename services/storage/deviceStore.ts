import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from './rows';

export const deviceStore: KeyValueStore = {
  keys: async (prefix) =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
  multiGet: (keys) => AsyncStorage.multiGet(keys),
  multiSet: (texts) => AsyncStorage.multiSet(texts),
  multiRemove: (keys) => AsyncStorage.multiRemove(keys),
};
