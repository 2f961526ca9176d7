import { Platform } from 'react-native';

import { history, publishQueue } from '@/services/storage/device';

import { ApiClient } from './client';
import { PublicationSync } from './publicationSync';

// A web build is served by its own API unless it is told of another.
export const serverAddress =
  process.env.EXPO_PUBLIC_API_URL || (Platform.OS === 'web' ? '/' : '');

/** Plain HTTP would expose passwords, so a phone's release build refuses it. */
export const hasServer =
  serverAddress !== '' &&
  (__DEV__ || Platform.OS === 'web' || serverAddress.startsWith('https://'));

export const api = new ApiClient(serverAddress);
export const publicationSync = new PublicationSync(api, history, publishQueue);
