import { beforeEach, expect, jest, test } from '@jest/globals';

let mockConnected: boolean | null;
let mockOnNativeChange: (state: object) => void;

// Only the native half is replaced, so that NetInfo's own polling would run.
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo'),
);
jest.mock(
  '@react-native-community/netinfo/lib/commonjs/internal/nativeInterface',
  () => ({
    configure() {},
    getCurrentState: async () => ({ isConnected: mockConnected }),
    eventEmitter: {
      addListener(_name: string, listener: (state: object) => void) {
        mockOnNativeChange = listener;
      },
    },
  }),
);

const fetchSpy = jest.spyOn(globalThis, 'fetch');
const firstState = () => new Promise((resolve) => setTimeout(resolve));

function watchFrom(isConnected: boolean | null) {
  mockConnected = isConnected;
  const { watchOnline } =
    jest.requireActual<typeof import('./connectivity')>('./connectivity');
  const reports: boolean[] = [];
  return { reports, stop: watchOnline((online) => reports.push(online)) };
}

beforeEach(() => {
  jest.resetModules();
  fetchSpy.mockReset().mockReturnValue(new Promise(() => {}));
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])(
  'isConnected %s is first reported as online: %s',
  async (isConnected, online) => {
    const { reports } = watchFrom(isConnected);
    await firstState();
    expect(reports).toEqual([online]);
  },
);

test('each change is reported once, and no host is polled', async () => {
  const { reports } = watchFrom(true);
  await firstState();
  for (const isConnected of [true, false, false, true]) {
    mockOnNativeChange({ isConnected });
  }
  expect(reports).toEqual([true, false, true]);
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('a watcher stopped at once hears nothing', async () => {
  const { reports, stop } = watchFrom(true);
  stop();
  await firstState();
  mockOnNativeChange({ isConnected: false });
  expect(reports).toEqual([]);
});
