import { Platform } from 'react-native';

import { hearings, history, publishQueue } from '@/services/storage/device';

import { ApiClient } from './client';
import { PublicationSync } from './publicationSync';

// A web build is served by its own API unless it is told of another.
export const serverAddress =
  process.env.EXPO_PUBLIC_API_URL || (Platform.OS === 'web' ? '/' : '');

/** Plain HTTP would expose passwords, so a phone's release build refuses it. */
export const hasServer =
  serverAddress !== '' &&
  (__DEV__ || Platform.OS === 'web' || serverAddress.startsWith('https://'));

/** A build with no server may name a privacy page of its own. */
export const privacyAddress =
  process.env.EXPO_PUBLIC_PRIVACY_URL ||
  (hasServer ? `${serverAddress.replace(/\/$/, '')}/privacy` : null);

export const api = new ApiClient(serverAddress);
export const publicationSync = new PublicationSync(
  api,
  history,
  hearings,
  publishQueue,
);
