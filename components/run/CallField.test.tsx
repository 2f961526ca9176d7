import { expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { DEFAULT_RUN_SETTINGS } from '@/core/settings';
import { useRun } from '@/store/useRun';

import { CallField } from './CallField';

jest.mock('@/components/common/Icon', () => ({ Icon: () => null }));
jest.mock('@/store/useRun', () => ({
  useRun: jest.requireActual('zustand').create((set) => ({
    readout: { secondsLeft: 83, score: 26 },
    enter(text) {
      set({
        latestEntry: { verdicts: [{ text, kind: 'copied', points: 26 }] },
      });
      return true;
    },
  })),
}));

test.each([
  [false, ['Copied, 26', '83 seconds left. Score 26.']],
  [true, ['83 seconds left. Score 26.']],
])(
  'with result tones %s, an entry and then the status action say %j',
  (resultTones, expected) => {
    const speak = AccessibilityInfo.announceForAccessibility.mockClear();
    render(<CallField setup={{ ...DEFAULT_RUN_SETTINGS, resultTones }} />);
    const field = screen.getByTestId('call-input');
    fireEvent.changeText(field, 'k1abc');
    expect(field.props.value).toBe('K1ABC');
    fireEvent(field, 'submitEditing');
    fireEvent(field, 'accessibilityAction');
    expect(speak.mock.calls.flat()).toEqual(expected);
  },
);

test("a keypad's Enter, which Android reports going down and coming up, enters once", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.useFakeTimers();
  const entered = [];
  useRun.setState({ enter: (text) => entered.push(text) > 0 });
  render(<CallField setup={DEFAULT_RUN_SETTINGS} />);
  const field = screen.getByTestId('call-input');
  fireEvent.changeText(field, 'K1ABC');
  for (const afterMs of [0, 120, 1000, 120]) {
    jest.advanceTimersByTime(afterMs);
    fireEvent(field, 'submitEditing');
  }
  expect(entered).toEqual(['K1ABC', '']);
});
