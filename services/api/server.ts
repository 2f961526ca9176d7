import { Platform } from 'react-native';

import { ApiClient } from './client';

// A web build is served by its own API unless it is told of another.
const address =
  process.env.EXPO_PUBLIC_API_URL || (Platform.OS === 'web' ? '/' : '');

/** Plain HTTP would expose passwords, so a phone's release build refuses it. */
export const hasServer =
  address !== '' &&
  (__DEV__ || Platform.OS === 'web' || address.startsWith('https://'));

export const api = new ApiClient(address);
