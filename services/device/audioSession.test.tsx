import { beforeEach, expect, jest, test } from '@jest/globals';
import { Platform } from 'react-native';

/** The phone's audio system, as the three libraries leave it. */
function idlePhone() {
  return {
    calls: [] as string[],
    refusal: undefined as Error | undefined,
    observing: false,
    listeners: new Set<{ name: string; callback: (event: object) => void }>(),
  };
}
let mockPhone = idlePhone();

jest.mock('react-native-volume-manager', () => {
  mockPhone.calls.push('volume library loads');
  return {};
});
jest.mock('expo-audio', () => ({
  async setAudioModeAsync(mode: {
    playsInSilentMode: boolean;
    interruptionMode: string;
    shouldPlayInBackground: boolean;
  }) {
    await new Promise((resolve) => setTimeout(resolve));
    if (mockPhone.refusal) throw mockPhone.refusal;
    const category = mode.playsInSilentMode ? 'playback' : 'ambient';
    const where = mode.shouldPlayInBackground ? 'background' : 'foreground';
    mockPhone.calls.push(`${category}, ${mode.interruptionMode}, ${where}`);
  },
}));
jest.mock('react-native-audio-api', () => ({
  AudioManager: {
    observeAudioInterruptions(observing: boolean) {
      mockPhone.observing = observing;
      mockPhone.calls.push(observing ? 'take focus' : 'give up focus');
    },
    addSystemEventListener(name: string, callback: (event: object) => void) {
      const listener = { name, callback };
      mockPhone.listeners.add(listener);
      return { remove: () => mockPhone.listeners.delete(listener) };
    },
  },
}));

function emit(name: string, event: object = {}) {
  for (const listener of mockPhone.listeners) {
    if (listener.name === name) listener.callback(event);
  }
}

const onIos = Platform.OS === 'ios';
let claimAudioSession: typeof import('./audioSession').claimAudioSession;

beforeEach(() => {
  mockPhone = idlePhone();
  jest.resetModules();
  ({ claimAudioSession } =
    jest.requireActual<typeof import('./audioSession')>('./audioSession'));
});

test('acceptance 11: iOS is set to playback after the volume library loads and before each start; Android only takes focus', async () => {
  for (let start = 0; start < 2; start++) {
    const release = await claimAudioSession(() => {});
    mockPhone.calls.push('audio starts');
    release();
  }

  const eachStart = [
    ...(onIos ? ['playback, doNotMix, foreground'] : []),
    'take focus',
    'audio starts',
    'give up focus',
  ];
  expect(mockPhone.calls).toEqual([
    'volume library loads',
    ...eachStart,
    ...eachStart,
  ]);
});

test('only an interruption that begins calls back', async () => {
  const onInterrupted = jest.fn();
  await claimAudioSession(onInterrupted);

  emit('routeChange', { reason: 'OldDeviceUnavailable' });
  emit('duck');
  emit('interruption', { type: 'ended', shouldResume: true });
  expect(onInterrupted).not.toHaveBeenCalled();

  emit('interruption', { type: 'began', shouldResume: false });
  expect(onInterrupted).toHaveBeenCalledTimes(1);
});

test('a release gives up the focus and stops listening', async () => {
  const release = await claimAudioSession(() => {});
  expect([mockPhone.observing, mockPhone.listeners.size]).toEqual([true, 1]);
  release();
  expect([mockPhone.observing, mockPhone.listeners.size]).toEqual([false, 0]);
});

if (onIos) {
  test('a refused category rejects the claim and holds nothing', async () => {
    mockPhone.refusal = new Error('A call is in progress');

    await expect(claimAudioSession(() => {})).rejects.toBe(mockPhone.refusal);
    expect(mockPhone.observing).toBe(false);
    expect(mockPhone.listeners.size).toBe(0);
  });
}
