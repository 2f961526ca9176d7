import { beforeEach, expect, jest, test } from '@jest/globals';
import { notificationAsync } from 'expo-haptics';

import { vibrate } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual<object>('expo-haptics'),
  notificationAsync: jest.fn(),
}));
const notify = jest.mocked(notificationAsync);

beforeEach(() => void notify.mockReset());

test('right and wrong feel different', () => {
  notify.mockResolvedValue();
  vibrate(true);
  vibrate(false);
  expect(notify.mock.calls).toEqual([['success'], ['error']]);
});

test('a phone that cannot vibrate leaves no unhandled rejection', () => {
  const refusal = Promise.reject(new Error('No vibrator'));
  const handle = jest.spyOn(refusal, 'catch');
  notify.mockReturnValue(refusal);

  vibrate(false);
  return expect(handle.mock.results[0]?.value).resolves.toBeUndefined();
});
