import { expect, test } from 'vitest';

import { callsIdOf, listOfGroups } from '@/core/calls/callList';
import { callsIn, groupCalls } from '@/core/calls/ownList';
import { atOnce } from '@/core/calls/steps';
import { driverOf } from '@/core/kinds';
import { upTo } from '@/core/numbers';
import { rerun } from '@/core/rerun';
import { DEFAULT_RUN_SETTINGS } from '@/core/settings';
import { bundledGroups, bundledList } from '@/data/bundledList';
import { COUNTRY_TABLE_ID, countryDirectory } from '@/data/countryTable';

import { exchangeList } from './exchangeList';

const listOf = (...calls) => listOfGroups('ab', atOnce(groupCalls(calls)));
const KEPT = { id: 'cd', lines: 'N3QQ,CY,1204,OR,3' };

/** Works a list's first callers, typing each exchange as it was keyed. */
function work(calls, exchange, contacts, kept) {
  const settings = {
    ...DEFAULT_RUN_SETTINGS,
    mode: 'onAir',
    manners: 0,
    runLengthSec: 600,
    exchange,
  };
  const scenario = () => ({
    settings,
    seed: 7,
    pool: exchangeList(calls, exchange, kept).pool(7, settings),
  });
  const driver = driverOf(scenario());
  const listen = () => driver.advanceTo(driver.elapsedMs + 20_000);
  listen();
  for (let i = 0; i < contacts; i++) {
    const [{ call, keyedExchange }] = driver.active;
    for (const text of [call, keyedExchange.toLowerCase()]) {
      driver.enter(text);
      listen();
    }
  }
  const tally = driver.tally();
  expect(rerun(scenario(), tally.log, tally.endedAtMs)).toEqual(tally);
  expect(tally.total).toBe(contacts);
  return tally.onAir;
}

// Records depend on these draws. To change one, give on air a new version.
test.each([
  ['serial', 'K4RAB 233, BD7IS 575, CO2AJ 1672'],
  ['zone', 'K4RAB 5, BD7IS 24, CO2AJ 8'],
  ['state', 'K0GMK SD, W5RZ NM, W6GL CA'],
  ['name', 'K4RAB JOHN 454, BD7IS MARK 1754, CO2AJ VIC 3406'],
])(
  'a run with a %s is worked, re-run and drawn as it always was',
  (exchange, log) => {
    const { contacts } = work(bundledList, exchange, 3);
    expect(contacts.map((it) => `${it.call} ${it.exchange}`).join(', ')).toBe(
      log,
    );
  },
);

test.each([
  ['name', 'CY 1204'],
  ['state', 'OR'],
  ['zone', '3'],
])("a call history's %s is the one that is sent", (exchange, sent) => {
  expect(work(listOf('N3QQ'), exchange, 1, KEPT).contacts[0].exchange).toBe(
    sent,
  );
});

test('you send your own zone, and a call that the table does not know gets one', () => {
  const { own, contacts } = work(listOf('Q1ABC'), 'zone', 1);
  expect(own[1].text).toBe('Q1ABC 5NN 4');
  expect(contacts[0].exchange).toMatch(/^\d\d?$/);
});

test('every call of the US and Canada calls a park, and no other', () => {
  const calls = listOf('G3YY', 'VE3QQ', 'F/N3QQ', 'G3YY/W4', 'KP4QQ', 'KL7QQ');
  const pool = exchangeList(calls, 'state').pool(1, DEFAULT_RUN_SETTINGS);
  expect(
    upTo(4)
      .map((turn) => pool(turn)?.call)
      .sort(),
  ).toEqual(['G3YY/W4', 'KL7QQ', 'VE3QQ', undefined]);
  expect(exchangeList(bundledList, 'state').count(DEFAULT_RUN_SETTINGS)).toBe(
    callsIn(bundledGroups).filter((it) => countryDirectory(it).district).length,
  );
});

test('its id names the calls, the table and the history', () => {
  const { id } = exchangeList(listOf('N3QQ'), 'name', KEPT);
  expect(id).toBe(`ab+${COUNTRY_TABLE_ID}+cd`);
  expect(callsIdOf(id)).toBe('ab');
});
