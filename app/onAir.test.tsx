import './testing/phone';

import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { bundledPool } from '@/data/bundledList';
import { useAccount } from '@/store/useAccount';
import { useSettings } from '@/store/useSettings';

import {
  enter,
  launchFresh,
  pass,
  pressButton,
  pressId,
  shutDown,
  text,
} from './testing/operate';

const [FIRST, SECOND] = [0, 1].map((turn) => bundledPool(122)(turn).call);
const spoken = () =>
  AccessibilityInfo.announceForAccessibility.mock.calls.flat();

beforeEach(launchFresh);
afterEach(shutDown);

test('on air with result tones, only a refusal, a given-up call and the status are spoken', async () => {
  act(() => {
    useAccount.setState({ profile: { userId: 'user-1', callsign: 'G4ABC' } });
    useSettings.getState().change({
      mode: 'onAir',
      stationAsked: true,
      manners: 0,
      callers: 1,
      baseWpm: 50,
      resultTones: true,
    });
  });
  await pressId('start-run');
  expect(text('last-sent')).toBe('CQ G4ABC');

  enter('K1-');
  expect(screen.getByTestId('call-input').props.value).toBe('K1-');
  await pass(1000);
  enter(FIRST);
  await pass(8000);
  expect(text('score')).toBe('1');
  await pressButton(/^Give up/);
  fireEvent(screen.getByTestId('call-input'), 'accessibilityAction');
  expect(spoken()).toEqual([
    expect.stringContaining('“-” cannot be sent'),
    `Given up, ${[...SECOND].join(' ')}`,
    expect.stringContaining('1 good. You sent N I L.'),
  ]);

  await pressId('stop-run');
  await pass(500);
  expect([text('review-total'), text('review-share')]).toEqual(['1', '50%']);
});
