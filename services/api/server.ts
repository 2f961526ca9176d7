import { Platform } from 'react-native';

import { ApiClient } from './client';

// A web build is served by its own API unless it is told of another.
export const serverAddress =
  process.env.EXPO_PUBLIC_API_URL || (Platform.OS === 'web' ? '/' : '');

/** Plain HTTP would expose passwords, so a phone's release build refuses it. */
export const hasServer =
  serverAddress !== '' &&
  (__DEV__ || Platform.OS === 'web' || serverAddress.startsWith('https://'));

export const api = new ApiClient(serverAddress);
