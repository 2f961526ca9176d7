import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';

import { addsTo, listCopySchema } from '@/core/calls/ownList';
import { readCalls } from '@/core/calls/readCalls';
import { atOnce } from '@/core/calls/steps';
import { driverOf } from '@/core/kinds';
import { upTo } from '@/core/numbers';
import { DEFAULT_RUN_SETTINGS as settings } from '@/core/settings';
import { directoryOf } from '@/data/exchangeList';
import { filesIn } from '@/tools/simulation/callFiles';

import { betweenFrames } from './betweenFrames';
import { OwnLists } from './ownLists';
import callsOnly from './testing/callsOnly.json';
import withFacts from './testing/withFacts.json';
import withSections from './testing/withSections.json';

const sha256Of = async (text) =>
  createHash('sha256').update(text).digest('hex');
const listsOn = (texts = new Map()) => new OwnLists(filesIn(texts), sha256Of);
const CLUB = ['ON4UU', 'N3QQ', 'F/G3KK', 'W4RR'];

test('lower case, duplicates and unsendable calls never reach a pileup', async () => {
  const lists = listsOn();
  const given = ['n3qq', 'N3QQ', 'kØzz', 'K1', 'K1A?', 'K1'.padEnd(21, 'A')];
  const { id, count } = await lists.add('Mixed', given);
  expect(count).toBe(2);

  const pool = (await lists.open(id)).pool(1, settings);
  expect(
    upTo(3)
      .map((turn) => pool(turn)?.call)
      .sort(),
  ).toEqual(['K0ZZ', 'N3QQ', undefined]);
  const driver = driverOf({ settings, seed: 1, pool });
  driver.advanceTo(60_000);
  expect(driver.active).toEqual([]);
});

test('a list with no sendable call is refused, and nothing is written', async () => {
  const texts = new Map();
  await expect(listsOn(texts).add('None', ['?'])).rejects.toThrow('noCalls');
  expect(texts.size).toBe(0);
});

test('a list outlasts a restart and a new name, and is gone once deleted', async () => {
  const texts = new Map();
  const list = await listsOn(texts).add(' Club ', CLUB);
  expect(list).toMatchObject({ name: 'Club', count: 4 });

  const lists = listsOn(texts);
  await lists.rename(list, 'Old club');
  expect(await lists.all()).toEqual([
    { id: list.id, name: 'Old club', count: 4 },
  ]);
  const opened = await lists.open(list.id);
  expect(opened.count({ longestCall: 4, noPortables: false })).toBe(2);
  expect(opened.count({ longestCall: null, noPortables: true })).toBe(3);

  await lists.remove(list.id);
  expect(await lists.open(list.id)).toBeNull();
  expect(texts.size).toBe(0);
});

test('the same calls stay one list under its name, and two lists never share a name', async () => {
  const lists = listsOn();
  await lists.add('Club', CLUB);
  expect(await lists.add('Second', CLUB)).toMatchObject({
    name: 'Club',
    wasKept: true,
  });
  await lists.add('Club', ['G3YY']);
  expect((await lists.all()).map(({ name }) => name)).toEqual([
    'Club',
    'Club 2',
  ]);
});

test('a backup brings a list back under its id, and renames none that is here', async () => {
  const [old, fresh] = [listsOn(), listsOn()];
  const list = await old.add('Club', CLUB);
  const [copy] = await old.copies();
  expect(await fresh.restore(copy)).toEqual(list);

  await fresh.rename(list, 'Renamed');
  await fresh.restore(copy);
  expect(await fresh.all()).toEqual([
    { id: list.id, name: 'Renamed', count: 4 },
  ]);
});

const PINNED_ID = Object.keys(callsOnly.files)[0].split('.')[0];
const filesOf = (sample) => new Map(Object.entries(sample.files));

test.each([
  ['1.1', callsOnly],
  ['1.2', withFacts],
  ['1.3', withSections],
])(
  'a list that release %s stored or backed up opens whole',
  async (_, sample) => {
    const stored = listsOn(filesOf(sample));
    expect(await stored.all()).toEqual([
      { id: PINNED_ID, name: 'Club', count: 4 },
    ]);
    expect(await stored.copies()).toEqual(sample.copies);

    const restored = new Map();
    await listsOn(restored).restore(listCopySchema.parse(sample.copies[0]));
    expect(restored).toEqual(filesOf(sample));
  },
);

test("a stored list keeps its id as it gains a history's facts, which go only when it does", async () => {
  const texts = filesOf(callsOnly);
  const lists = listsOn(texts);
  expect((await lists.add('New', CLUB, 'W4RR,DI,,,')).id).toBe(PINNED_ID);
  await lists.add('Calls alone', CLUB, '');
  await lists.restore(withFacts.copies[0]);
  expect(await lists.factsOf(PINNED_ID)).toBe('W4RR,DI,,,');

  await lists.remove(PINNED_ID);
  expect(texts.size).toBe(0);
});

test('a history of release 1.2 gains its classes and sections when it is chosen again', async () => {
  const texts = filesOf(withFacts);
  const lists = listsOn(texts);
  const profileOf = async (call) =>
    directoryOf(await lists.factsOf(PINNED_ID))(call);
  expect(await profileOf('N3QQ')).toMatchObject({ name: 'CY', state: 'PA' });

  const history = `!!Order!!,Call,Name,Exch1,State,CQZone,Sect
    N3QQ,Cy,1204,PA,5,\nW4RR,,3A,,,WCF\nON4UU\nF/G3KK`;
  const { calls, facts } = atOnce(readCalls(history));
  await lists.add('Again', calls, facts);
  expect(texts).toEqual(filesOf(withSections));
  expect(await profileOf('W4RR')).toMatchObject({
    class: '3A',
    section: 'WCF',
    state: 'FL',
  });
});

test("a backup's list is new if it has facts that the kept one lacks", () => {
  expect(addsTo(callsOnly.copies, withFacts.copies[0])).toBe(true);
  expect(addsTo(withFacts.copies, callsOnly.copies[0])).toBe(false);
  expect(addsTo(withFacts.copies, withFacts.copies[0])).toBe(false);
});

test('altered calls are never played, and a damaged label loses no calls', async () => {
  const texts = new Map();
  const { id } = await listsOn(texts).add('Club', CLUB);
  texts.set(`${id}.label.json`, '{"na');
  expect(await listsOn(texts).all()).toEqual([{ id, name: id, count: 4 }]);

  const calls = `${id}.calls.json`;
  texts.set(calls, texts.get(calls).replace('W4RR', 'N3QQ'));
  expect(await listsOn(texts).open(id)).toBeNull();
});

test('timers run while long work goes on', async () => {
  let ran = false;
  setTimeout(() => (ran = true));
  function* untilItHasRun() {
    const giveUpAt = Date.now() + 5000;
    while (!ran && Date.now() < giveUpAt) yield;
    return ran;
  }
  expect(await betweenFrames(untilItHasRun())).toBe(true);
});
