import { jest } from '@jest/globals';
import { AppState, type AppStateStatus } from 'react-native';

/** Takes over AppState, and returns a function that changes its state. */
export function fakeAppState(): (state: AppStateStatus) => void {
  const listeners = new Set<(state: AppStateStatus) => void>();
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_type, listener) => {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    });
  return (state) => listeners.forEach((listener) => listener(state));
}
