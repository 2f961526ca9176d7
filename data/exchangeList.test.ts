import { expect, test } from 'vitest';

import { listOfGroups } from '@/core/calls/callList';
import { STATES } from '@/core/calls/districts';
import { callsIn, groupCalls } from '@/core/calls/ownList';
import { sectionsOf } from '@/core/calls/sections';
import { atOnce } from '@/core/calls/steps';
import { upTo } from '@/core/numbers';
import { DEFAULT_RUN_SETTINGS } from '@/core/settings';
import { bundledGroups, bundledList } from '@/data/bundledList';

import { countryFacts, directoryOf, exchangeList } from './exchangeList';

const listOf = (...calls) => listOfGroups('ab', atOnce(groupCalls(calls)));
const shareOf = (items, test) => items.filter(test).length / items.length;

const homeProfiles = callsIn(bundledGroups)
  .filter((call) => countryFacts(call).district)
  .map((call) => directoryOf()(call));

test("a call history's facts come first, also those that release 1.2 stored", () => {
  const directory = directoryOf('N3QQ,CY,1204,OR,3\nK1QQ,,,,,3A,WWA');
  expect(directory('N3QQ')).toMatchObject({
    ...{ name: 'CY', member: '1204', state: 'OR', zone: '3' },
    section: 'OR',
  });
  expect(directory('K1QQ')).toMatchObject({
    class: '3A',
    section: 'WWA',
    state: 'WA',
  });
});

// Regulars remember these, so a release must not change them.
test('what is made up for a call stays the same', () => {
  const calls = ['K5QQ', 'K5QQ/P', 'DK1QQ', 'KP4QQ', 'Q1ABC'];
  expect(calls.map((call) => Object.values(directoryOf()(call)).join(' ')))
    .toMatchInlineSnapshot(`
    [
      "K5QQ MARK TX TX 4 K 1E STX",
      "K5QQ/P MARK TX TX 4 K 1E STX",
      "DK1QQ TONY 3431 DX 14 DL 1D DX",
      "KP4QQ JOHN KP4 DX 8 KP4 1D PR",
      "Q1ABC JOE 559 DX 22 DX 1D DX",
    ]
  `);
});

test('states and sections fit the district, by population', () => {
  expect(STATES.filter((state) => !sectionsOf(state))).toEqual([]);
  expect(
    homeProfiles.filter((it) => !sectionsOf(it.state)[it.section]),
  ).toEqual([]);
  const inDistrict = (name) =>
    homeProfiles.filter(({ call }) => countryFacts(call).district === name);
  expect(shareOf(inDistrict('W5'), (it) => it.state === 'TX')).toBeCloseTo(
    0.63,
    1,
  );
  expect(shareOf(inDistrict('W3'), (it) => it.state === 'DC')).toBeCloseTo(
    0.03,
    1,
  );
});

test("Field Day's classes come in their real shares", () => {
  const shares = {
    D: 0.43,
    A: 0.23,
    E: 0.15,
    B: 0.14,
    F: 0.03,
    C: 0.01,
    '^1': 0.75,
  };
  for (const [pattern, share] of Object.entries(shares)) {
    const found = shareOf(homeProfiles, (it) => it.class.match(pattern));
    expect(Math.abs(found - share), pattern).toBeLessThan(0.025);
  }
});

test('one hunter in twenty is DX, unless they are patient', () => {
  const dxShareOf = (manners) => {
    const pool = exchangeList(bundledList, 'state').pool(1, {
      ...DEFAULT_RUN_SETTINGS,
      manners,
    });
    return shareOf(
      upTo(2000),
      (turn) => pool.directory(pool(turn).call).state === 'DX',
    );
  };
  expect(dxShareOf(1)).toBeGreaterThan(0.035);
  expect(dxShareOf(1)).toBeLessThan(0.065);
  expect(dxShareOf(0)).toBe(0);
});

test('every call of the US and Canada calls a park', () => {
  const calls = listOf('G3YY', 'VE3QQ', 'F/N3QQ', 'G3YY/W4', 'KP4QQ', 'KL7QQ');
  const pool = exchangeList(calls, 'state').pool(1, DEFAULT_RUN_SETTINGS);
  expect(
    upTo(4)
      .map((turn) => pool(turn)?.call)
      .sort(),
  ).toEqual(['G3YY/W4', 'KL7QQ', 'VE3QQ', undefined]);
});
