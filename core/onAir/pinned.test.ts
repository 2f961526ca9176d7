import { expect, test } from 'vitest';

import { allSendsOf, operate } from '@/core/testing/onAir';

import { EVENTS } from './events';

const CALLS = 'K7AA W1XYZ N5NEW VE3XY K4ABC DL1QRS W9A AA6BH K0DX'.split(' ');
/** `#` stands for the longest waiting call, and `=` for its exchange. */
const TYPED = ['K7', '#', '=', '#E', 'QRS', 'NR?', '# =', 'CQ', 'NIL', ''];

// Bests compare runs of one version. If this fails after a release, raise it.
test('version 3 of the rules sends what it always has, when it always has', async () => {
  const lines = Object.keys(EVENTS).flatMap((exchange, i) => {
    const manners = (i + 2) % 4;
    const changes = { manners, exchange, callers: 3, repeats: 4 };
    const { driver, listen, enter, run } = operate(CALLS, changes, 7);
    listen(12_000);
    for (const typed of TYPED) {
      const [first] = driver.active;
      enter(
        typed.replace('#', first?.call).replace('=', first?.exchange),
        13_000,
      );
    }
    const sends = allSendsOf(run()).map(
      ({ startMs, endMs, station, text }) =>
        `${startMs}-${Math.round(endMs)} ${station.pitchHz} Hz ${station.call || 'you'}: ${text}`,
    );
    return [
      `Manners ${manners}, exchange ${exchange}, total ${run().total}`,
      ...sends,
      '',
    ];
  });
  await expect(lines.join('\n')).toMatchFileSnapshot(
    '../pileup/pinned/onAir3.txt',
  );
});
