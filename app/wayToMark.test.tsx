import './testing/phone';

import { afterEach, beforeEach, expect, test } from '@jest/globals';

import { stepOf } from '@/core/courses/courses';
import { upTo } from '@/core/numbers';
import { DEFAULT_SETTINGS } from '@/core/settings';
import { bundledPool } from '@/data/bundledList';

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

test("Run counts copies, and nothing else, up to its step's mark", async () => {
  const { mark } = stepOf(DEFAULT_SETTINGS);
  await pressId('start-run');
  for (const turn of upTo(mark)) {
    enter('QQ9QQQ');
    expect(text('run-mark')).toBe(`${turn} of ${mark} calls`);
    enter(bundledPool(122)(turn).call);
    await pass(3000);
  }
  expect(text('run-mark')).toBe(`Mark of ${mark} reached`);
});
