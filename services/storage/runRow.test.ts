import { expect, test } from 'vitest';

import { simulatedRun } from '@/tools/simulation/operator';

import { packRun, runRow } from './runRow';

const ROW = packRun(simulatedRun(1, { runLengthSec: 60 }));

test.each(['results', 'log'])(
  'an item of %s with a field of the wrong type, or with too many or too few, is damaged',
  (name) => {
    const [item, ...others] = ROW[name];
    const opens = (first) =>
      runRow.safeParse({ ...ROW, [name]: [first, ...others] }).success;
    const mistyped = item.flatMap((field, i) =>
      [
        true,
        {},
        [null],
        Infinity,
        typeof field === 'string' ? 1 : String(field),
      ].map((value) => item.with(i, value)),
    );
    expect(opens(item)).toBe(true);
    expect(
      [null, item.slice(0, 2), [...item, 0], ...mistyped].filter(opens),
    ).toEqual([]);
  },
);
