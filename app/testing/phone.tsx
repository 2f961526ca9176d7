// Stands in for a phone's native modules. Everything above them is the real app.
import { jest } from '@jest/globals';
import 'react-native-gesture-handler/jestSetup';

const mockPhone = {
  /** The calls that reached the audio system, in order. */
  log: [],
  volume: 1,
  broken: false,
  openContexts: 0,
  interruptions: new Set(),
  volumeListeners: new Set(),
};
export const phone = mockPhone;

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);
jest.mock('@react-native-community/netinfo', () => ({
  configure() {},
  addEventListener(listener) {
    listener({ isConnected: true });
    return () => {};
  },
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(80),
  };
});
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
  impactAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (name, text) =>
      createHash(name).update(text).digest('hex'),
    getRandomValues: (array) => array.fill(122),
    randomUUID,
  };
});
jest.mock('expo-audio', () => ({
  setAudioModeAsync: async ({ playsInSilentMode }) => {
    await Promise.resolve();
    mockPhone.log.push(
      playsInSilentMode ? 'playback category' : 'ambient category',
    );
  },
}));

function mockSubscribe(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

jest.mock('react-native-volume-manager', () => ({
  getVolume: async () => ({ volume: mockPhone.volume }),
  addVolumeListener: (listener) =>
    mockSubscribe(mockPhone.volumeListeners, listener),
}));

// The library's own mock, with a clock that follows Jest's timers.
jest.mock('react-native-audio-api', () => {
  const library = jest.requireActual('react-native-audio-api/mock');
  class AudioContext {
    destination = {};
    madeAt = Date.now();
    constructor({ sampleRate }) {
      mockPhone.log.push(`context at ${sampleRate}`);
      mockPhone.openContexts++;
      Object.assign(this, { sampleRate });
    }
    get currentTime() {
      return (Date.now() - this.madeAt) / 1000;
    }
    async resume() {
      if (mockPhone.broken) throw new Error('Session is busy');
    }
    async close() {
      mockPhone.openContexts--;
    }
  }
  const AudioManager = {
    addSystemEventListener: (_name, listener) =>
      mockSubscribe(mockPhone.interruptions, listener),
    observeAudioInterruptions: (on) => mockPhone.log.push(`focus ${on}`),
  };
  return { ...library, AudioContext, AudioManager };
});
