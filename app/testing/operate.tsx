import { expect, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  cleanupAsync,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';

import { phone, wipePhone } from './phone';

// Loaded here, so that the first test's time does not include compiling it.
import '@/app/App';

export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
export const text = (testId) =>
  String(screen.getByTestId(testId).props.children);

export async function press(element) {
  fireEvent.press(element);
  await pass(500);
}
export const pressButton = (name) =>
  press(screen.getByRole('button', { name }));
export const pressId = (testId) => press(screen.getByTestId(testId));
export const openTab = (name) => press(screen.getAllByText(name).at(-1));

export function enter(typed) {
  fireEvent.changeText(screen.getByTestId('call-input'), typed);
  fireEvent(screen.getByTestId('call-input'), 'submitEditing', {
    nativeEvent: { text: typed },
  });
}

/** Sends a system event to its listeners, newest first, until one takes it. */
async function tell(listeners, event) {
  act(
    () =>
      void [...listeners]
        .reverse()
        .some((listener) => listener(event) === true),
  );
  await pass(500);
}
export const appBecomes = (state) => tell(phone.appStateListeners, state);
export const pressBack = () => tell(phone.backListeners);
export const openLink = (url) => tell(phone.linkListeners, { url });
export const interrupt = () => tell(phone.interruptions, { type: 'began' });
export function setOnline(isConnected) {
  phone.online = isConnected;
  return tell(phone.networkListeners, { isConnected });
}

async function launch() {
  const { App } = jest.requireActual('@/app/App');
  render(<App />);
  await pass(500);
  await pass(500);
}

export async function launchFresh() {
  jest.useFakeTimers();
  jest.clearAllMocks();
  // The app's modules outlast a test, and they remember which keys are stored.
  const { texts } = jest.requireActual(
    '@/services/storage/deviceStore',
  ).deviceStore;
  await texts.multiRemove(await texts.keys(''));
  await wipePhone();
  await launch();
}

export async function shutDown() {
  await cleanupAsync();
  await pass(1000);
  jest.requireActual('@/services/queryClient').queryClient.clear();
  expect(phone.openContexts).toBe(0);
}

/**
 * Kills the app and launches it again with every module loaded anew, so that
 * only the phone's storage, keystore and files are left. From then on, a module
 * of the app that a test file imported is no longer the one that the app uses.
 */
export async function restart() {
  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await shutDown();
  // A killed app writes nothing on its way out.
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(rows);
  jest.clearAllTimers();
  jest.resetModules();
  await launch();
}

export async function chooseFromMenu(name) {
  await pressButton('Open menu');
  // The drawer unhides itself by animated props, which Jest does not apply.
  await press(screen.getByText(name, { includeHiddenElements: true }));
}
