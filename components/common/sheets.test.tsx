import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import {
  act,
  cleanup,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';

import { TRANSITION_LISTENERS } from '@/store/useSettling';

import { Confirm } from './Confirm';
import { Notice } from './Notice';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));
jest.mock('./Icon', () => ({ Icon: () => null }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const button = (name) => screen.getByRole('button', { name });

/** Work that the test ends when it likes. */
function slowWork() {
  const work = {};
  work.begin = () =>
    new Promise((finish, fail) => Object.assign(work, { finish, fail }));
  return work;
}

function Asking(props) {
  const [open, setOpen] = useState(true);
  const [client] = useState(() => new QueryClient());
  return (
    <QueryClientProvider client={client}>
      {open && (
        <Confirm
          title="Sure?"
          body=""
          onClose={() => setOpen(false)}
          {...props}
        />
      )}
    </QueryClientProvider>
  );
}

beforeEach(() => void jest.useFakeTimers());
afterEach(async () => {
  cleanup();
  await pass(1000);
});

test('a sheet opens only once its screen has stopped moving', async () => {
  TRANSITION_LISTENERS.transitionStart();
  render(<Asking />);
  await pass(2000);
  expect(screen.queryByText('Sure?')).toBeNull();
  act(TRANSITION_LISTENERS.transitionEnd);
  expect(screen.getByText('Sure?')).toBeOnTheScreen();
});

test('a sheet opens after a swipe back that was given up halfway', () => {
  TRANSITION_LISTENERS.transitionStart();
  TRANSITION_LISTENERS.gestureCancel();
  render(<Asking />);
  expect(screen.getByText('Sure?')).toBeOnTheScreen();
});

test('work that has begun cannot be cancelled, and its end closes the sheet', async () => {
  const work = slowWork();
  render(<Asking onConfirm={work.begin} />);
  fireEvent.press(button('Delete'));
  await pass(1000);
  expect(button('Cancel')).toBeDisabled();
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(button('Delete')).toBeBusy();

  work.finish();
  await pass(0);
  expect(screen.queryByText('Sure?')).toBeNull();
});

test('a notice shows that its action is busy, and then that it failed', async () => {
  const work = slowWork();
  render(<Notice text="Not saved" onAction={work.begin} />);
  fireEvent.press(button('Retry'));
  expect(button('Retry')).toBeBusy();
  work.fail(new Error('Full'));
  await pass(0);
  expect(screen.getByText(/^That did not work/)).toBeOnTheScreen();
  expect(button('Retry')).toBeEnabled();
});
