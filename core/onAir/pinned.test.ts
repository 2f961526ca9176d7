import { expect, test } from 'vitest';

import { upTo } from '@/core/numbers';
import { allSendsOf, operate } from '@/core/testing/onAir';

const CALLS = 'K7AA DL1XYZ F5NEW JA1QRS G4ABC VE3XY EA8/DK1AX W1A OH2BH'.split(
  ' ',
);
const TYPED = ['K7', 'K7AA', '12', 'DL1XYC', 'QRS', 'DL1XYZ', 'CQ', 'NIL', ''];

// Records name these rules. If this fails, add a version and leave the file alone.
test('version 2 of the rules sends what it always has, when it always has', async () => {
  const lines = upTo(4).flatMap((manners) => {
    const exchange = manners % 2 ? 'none' : 'serial';
    const { listen, enter, run } = operate(
      CALLS,
      { manners, exchange, callers: 3, repeats: 4 },
      7,
    );
    listen(12_000);
    TYPED.forEach((typed) => enter(typed, 13_000));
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
    '../pileup/pinned/onAir2.txt',
  );
});
