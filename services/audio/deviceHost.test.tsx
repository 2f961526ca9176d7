import { expect, jest, test } from '@jest/globals';

// The library's own classes are used, and only what is native is faked.
jest.mock('react-native-audio-api', () => ({
  AudioContext: jest.requireActual<{ default: unknown }>(
    'react-native-audio-api/src/core/AudioContext',
  ).default,
}));
jest.mock('react-native-audio-api/src/specs', () => ({
  NativeAudioAPIModule: { install() {} },
}));
jest.mock('react-native-audio-api/src/system', () => ({}));
jest.mock('react-native-audio-api/src/core/BaseAudioContext', () => class {});
jest.mock(
  'react-native-audio-api/src/core/MediaElementAudioSourceNode',
  () => ({}),
);
jest.mock('react-native-worklets', () => ({
  createWorkletRuntime: () => 'a worklet runtime',
}));
jest.mock('@/services/device/audioSession', () => ({}));

test('once the device host has loaded, a context starts no worklet runtime', () => {
  const createAudioContext = jest.fn();
  Object.assign(globalThis, { createAudioContext });
  const { AudioContext } = jest.requireMock('react-native-audio-api');
  new AudioContext({ sampleRate: 8000 });
  expect(createAudioContext).toHaveBeenLastCalledWith(
    8000,
    'a worklet runtime',
  );

  const { deviceHost } = jest.requireActual('./deviceHost');
  new deviceHost.kit.AudioContext({ sampleRate: 8000 });
  expect(createAudioContext).toHaveBeenLastCalledWith(8000, null);
});
