import { expect, jest, test } from '@jest/globals';
import { AppState } from 'react-native';

import { onLeaveApp } from './foreground';
import { fakeAppState } from './testing/appState';

const setAppState = fakeAppState();

test("the background is leaving, and iOS's inactive is not", () => {
  const listener = jest.fn();
  onLeaveApp(listener);

  setAppState('inactive');
  setAppState('active');
  expect(listener).not.toHaveBeenCalled();

  setAppState('inactive');
  setAppState('background');
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a removed listener is not called', () => {
  const listener = jest.fn();
  onLeaveApp(listener)();
  setAppState('background');
  expect(listener).not.toHaveBeenCalled();
});

test('an app that is in the background already has left', async () => {
  const listener = jest.fn();
  const was = AppState.currentState;
  AppState.currentState = 'background';
  onLeaveApp(listener);
  AppState.currentState = was;
  await Promise.resolve();
  expect(listener).toHaveBeenCalledTimes(1);
});
