import { expect, test } from 'vitest';

import { upTo } from '@/core/numbers';
import { operate } from '@/core/testing/onAir';

const CALLS = upTo(200).map((i) => `K${i}AA`);

/** The size of the pile after each of eight contacts. */
function sizesWith(changes, seed) {
  const { driver, enter } = operate(CALLS, { repeats: null, ...changes }, seed);
  return upTo(8).map(() => {
    enter(driver.active[0].call);
    return driver.active.length;
  });
}

test('each round has every size from half of the callers to all, in an order of its own', () => {
  const runs = upTo(5).map((seed) =>
    sizesWith({ callers: 6, manners: 1 }, seed),
  );
  for (const sizes of runs) {
    expect(sizes.slice(0, 4).sort()).toEqual([3, 4, 5, 6]);
    expect(sizes.slice(4).sort()).toEqual([3, 4, 5, 6]);
  }
  expect(new Set(runs.map(String)).size).toBe(5);
});

test.each([
  [{ callers: 6, manners: 0 }, 6],
  [{ callers: 1, manners: 3 }, 1],
])('with %j it always has %i', (changes, size) => {
  expect(new Set(sizesWith(changes))).toEqual(new Set([size]));
});

test('no CQ goes unanswered, however long the silence before it', () => {
  const { enter, listen } = operate(CALLS, {
    callers: 2,
    manners: 1,
    repeats: 1,
  });
  listen();
  for (const silenceMs of upTo(20).map((i) => 700 * i)) {
    listen(silenceMs);
    expect(enter('CQ', 9000).at(-1)).not.toMatch(/^you/);
  }
});

test('those who have waited longest leave first, unless the list has no more', () => {
  const callersAfter = (count) => {
    const changes = { callers: 10, manners: 1, repeats: null };
    const { driver, enter } = operate(CALLS.slice(0, count), changes, 2);
    enter('K0AA');
    return driver.active.map(({ call }) => call);
  };
  expect(callersAfter(20)).not.toContain('K1AA');
  expect(callersAfter(20)).toContain('K9AA');
  expect(callersAfter(10)).toHaveLength(9);
});
