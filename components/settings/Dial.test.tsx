import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { SETTINGS } from '@/constants/settings';

import { Dial } from './Dial';

jest.mock('@/components/common/Icon', () => ({ Icon: () => null }));

function Speed() {
  const [value, onChange] = useState(20);
  const props = { value, onChange, valueText: `${value} WPM` };
  return <Dial name="Speed" range={SETTINGS.baseWpm} {...props} />;
}

const slider = () => screen.getByRole('adjustable', { name: 'Speed' });
const expectSpeed = (wpm) =>
  expect(slider()).toHaveAccessibilityValue({ text: `${wpm} WPM` });

/** Touches the middle of the track, and moves by each of these distances. */
function drag(moves, ending) {
  const send = (name, [pageX, pageY]) =>
    act(() => {
      surface().props[name]({ nativeEvent: { pageX, pageY, locationX: 112 } });
    });
  const surface = () =>
    screen.UNSAFE_root.find((it) => it.props.onMoveShouldSetResponderCapture);
  act(() => {
    surface().props.onLayout({ nativeEvent: { layout: { width: 224 } } });
  });
  send('onStartShouldSetResponderCapture', [0, 0]);
  moves.forEach((move) => send('onMoveShouldSetResponderCapture', move));
  if (ending) send(ending, moves.at(-1));
}

test('VoiceOver and TalkBack adjust a slider by one step', () => {
  render(<Speed />);
  for (const actionName of ['increment', 'increment', 'decrement']) {
    fireEvent(slider(), 'accessibilityAction', { nativeEvent: { actionName } });
  }
  expectSpeed(21);
});

// prettier-ignore
test.each([
  ['a slide moves it', [[20, 2], [50, 15]], 'onResponderRelease', 40],
  ['a scroll does not, even if it veers', [[2, -20], [90, -30]], null, 20],
  ['a slide that the page takes for a scroll is undone', [[20, 0], [25, -60]], 'onResponderTerminate', 20],
])('%s', (_, moves, ending, wpm) => {
  render(<Speed />);
  drag(moves, ending);
  expectSpeed(wpm);
});
