import './testing/phone';

import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { act } from '@testing-library/react-native';

import { bundledPool } from '@/data/bundledList';
import { useSettings } from '@/store/useSettings';

import {
  enter,
  launchFresh,
  pass,
  pressId,
  shutDown,
  text,
} from './testing/operate';

beforeEach(launchFresh);
afterEach(shutDown);

async function work(turn) {
  await pass(5000);
  enter(bundledPool(122)(turn).call);
  await pass(8000);
}

test('on air a fast start is not past your best until its contacts alone would beat it', async () => {
  act(() =>
    useSettings.getState().change({
      mode: 'onAir',
      stationAsked: true,
      manners: 0,
      callers: 1,
      baseWpm: 50,
      runLengthSec: 60,
    }),
  );
  await pressId('start-run');
  await work(0);
  await pass(50_000);
  await pressId('run-again');

  await work(0);
  expect(text('run-aims')).toMatch(/^\d{3}\/h · Best 60\/h$/);
  await work(1);
  expect(text('run-aims')).toMatch(/Past your best of 60\/h$/);
});
