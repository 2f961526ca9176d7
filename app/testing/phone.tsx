// Stands in for a phone's native modules. Everything above them is the real app.
import { jest } from '@jest/globals';

const asNew = () => ({
  /** The calls that reached the audio system, in order. */
  log: [],
  volume: 1,
  broken: false,
  online: true,
  keystore: new Map(),
  /** The file that the document picker returns, or null if it is cancelled. */
  pickedUri: null,
  /** The files that were handed to the share sheet. */
  sharedUris: [],
  /** The link that launched the app, if one did. */
  launchUrl: null,
});

const mockPhone = {
  ...asNew(),
  openContexts: 0,
  interruptions: new Set(),
  volumeListeners: new Set(),
  networkListeners: new Set(),
  appStateListeners: new Set(),
  backListeners: new Set(),
  linkListeners: new Set(),
  /** The stand-ins that outlive a restart of the app, by name. */
  lasting: {},
};
export const phone = mockPhone;

/** Empties the phone, as if the app had just been installed. */
export async function wipePhone() {
  Object.assign(phone, asNew());
  const { Paths } = jest.requireMock('expo-file-system');
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()])
    entry.delete();
  await jest.requireMock('@react-native-async-storage/async-storage').clear();
}

function mockLasting(name) {
  return (mockPhone.lasting[name] ??= jest.requireActual(name));
}

function mockSubscribe(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

// The test renderer is not loaded again at a restart, so React must not be.
jest.mock('react', () => mockLasting('react'));
jest.mock('@react-native-async-storage/async-storage', () =>
  mockLasting(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);
// Expo's own mock keeps the files in memory.
jest.mock('expo-file-system', () => mockLasting('expo-file-system'));
jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this device only',
  getItemAsync: jest.fn(async (key) => mockPhone.keystore.get(key) ?? null),
  setItemAsync: jest.fn(
    async (key, text) => void mockPhone.keystore.set(key, text),
  ),
  deleteItemAsync: jest.fn(async (key) => void mockPhone.keystore.delete(key)),
}));
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => {
    const uri = mockPhone.pickedUri;
    if (!uri) return { canceled: true, assets: null };
    const { File } = jest.requireMock('expo-file-system');
    const { name, size } = new File(uri);
    return { canceled: false, assets: [{ uri, name, size }] };
  }),
}));
jest.mock('expo-sharing', () => ({
  isAvailableAsync: async () => true,
  shareAsync: jest.fn(async (uri) => void mockPhone.sharedUris.push(uri)),
}));
jest.mock('react-native/Libraries/AppState/AppState', () => ({
  __esModule: true,
  default: {
    currentState: 'active',
    addEventListener: (name, listener) =>
      mockSubscribe(
        name === 'change' ? mockPhone.appStateListeners : new Set(),
        listener,
      ),
  },
}));
jest.mock('react-native/Libraries/Utilities/BackHandler', () => ({
  __esModule: true,
  default: {
    addEventListener: (_name, listener) =>
      mockSubscribe(mockPhone.backListeners, listener),
  },
}));
jest.mock('react-native/Libraries/Linking/Linking', () => ({
  __esModule: true,
  default: {
    openURL: jest.fn(async () => {}),
    getInitialURL: async () => mockPhone.launchUrl,
    addEventListener: (_name, listener) =>
      mockSubscribe(mockPhone.linkListeners, listener),
  },
}));
// Under Jest React Native calls itself version 1000, so the drawer would use
// this deprecated API, which it leaves alone on a phone.
jest.mock(
  '@/node_modules/react-native-drawer-layout/lib/module/views/InteractionManager',
  () => ({}),
);
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () => ({
  configure() {},
  addEventListener(listener) {
    listener({ isConnected: mockPhone.online });
    return mockSubscribe(mockPhone.networkListeners, listener).remove;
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

jest.mock('react-native-volume-manager', () => ({
  getVolume: async () => ({ volume: mockPhone.volume }),
  addVolumeListener: (listener) =>
    mockSubscribe(mockPhone.volumeListeners, listener),
}));

jest.mock('react-native-audio-api/src/AudioAPIModule', () => ({
  __esModule: true,
  default: {},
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
    createBiquadFilter() {
      return new library.BiquadFilterNode(this);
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
  class OscillatorNode extends library.OscillatorNode {
    node = { start() {} };
  }
  return { ...library, AudioContext, AudioManager, OscillatorNode };
});

jest.requireActual('react-native-gesture-handler/jestSetup');
