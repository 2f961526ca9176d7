import { expect, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  cleanup,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';

import { App } from '@/app/App';
import { queryClient } from '@/services/queryClient';

import { phone } from './phone';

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

export async function launchFresh() {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Object.assign(phone, { log: [], volume: 1, broken: false });
  await AsyncStorage.clear();
  render(<App />);
  await pass(500);
  await pass(500);
}

export async function shutDown() {
  cleanup();
  await pass(1000);
  queryClient.clear();
  expect(phone.openContexts).toBe(0);
}

export async function chooseFromMenu(name) {
  await pressButton('Open menu');
  // The drawer unhides itself by animated props, which Jest does not apply.
  await press(screen.getByText(name, { includeHiddenElements: true }));
}
