import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { DEFAULT_RUN_SETTINGS } from '@/core/settings';
import { exchangeOf, operate } from '@/core/testing/onAir';
import { bundledList } from '@/data/bundledList';
import { exchangeList } from '@/data/exchangeList';

import { EVENTS } from '.';

/** Works one of the event's callers, and gives the contacts that were logged. */
function work(exchange, seed, entryFor) {
  const pool = exchangeList(bundledList, exchange).pool(
    seed,
    DEFAULT_RUN_SETTINGS,
  );
  const { call } = pool(0);
  const settings = { exchange, manners: 1, repeats: null, ownName: 'AL' };
  const { driver, run, listen, enter } = operate([call], settings, seed);
  listen();
  const sends = enter(call, 20_000);
  const heard =
    sends[sends.findIndex((it) => it.startsWith('you:')) + 1].split(': ')[1];
  enter(entryFor(heard, exchangeOf(driver, call)).toLowerCase(), 60_000);
  return run().onAir.contacts;
}

/** The last character becomes another of its sort. */
const withSlip = (text) =>
  text.replace(/.$/, (last) =>
    /\d/.test(last) ? `${(Number(last) + 1) % 10}` : last === 'X' ? 'Z' : 'X',
  );

test.each(Object.keys(EVENTS).filter((it) => it !== 'none'))(
  'in a run of %s, what was heard is good, as are the parts alone, and a slip is busted',
  (exchange) => {
    const check = (seed) => {
      expect(work(exchange, seed, (heard) => heard)).toMatchObject([
        { result: 'good' },
      ]);
      expect(work(exchange, seed, (_, parts) => parts)).toMatchObject([
        { result: 'good' },
      ]);
      expect(work(exchange, seed, (_, parts) => withSlip(parts))).toMatchObject(
        [{ result: 'busted' }],
      );
    };
    fc.assert(fc.property(fc.nat(), check), { numRuns: 25 });
  },
);
