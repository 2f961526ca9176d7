import 'fake-indexeddb/auto';
import { describe, expect, test } from 'vitest';

import { openDatabase } from './database';
import { runKey } from './keys';
import { PublishQueue } from './publishQueue';
import { loadSettings, saveSettings } from './settingsRow';
import {
  atEachCall,
  fakeBrowser,
  FAULTS,
  format1Texts,
} from './testing/browser';
import sample from './testing/format1.json';
import { plainRun } from './testing/runs';

const NOW = Date.parse('2027-01-06T10:00:00Z');
const BEST = sample.runs.find(({ total }) => total === 151);

async function expectWhole({ history, rows }) {
  expect(await history.summaries()).toMatchObject(sample.standings);
  const runs = await history.loadMany(sample.runs);
  expect(runs.map(({ value }) => value.results)).toMatchObject(
    sample.runs.map(({ results }) => results),
  );
  expect((await loadSettings(rows)).chosen).toEqual(sample.settings);
  expect(await new PublishQueue(rows).entriesOf('user-1')).toMatchObject(
    sample.queue,
  );
  expect(await rows.keys('profile:')).toEqual(['profile:user-1']);
}

describe('the move from localStorage', () => {
  test.each(Object.entries(FAULTS))(
    'leaves the history whole when %s at each step, and is finished next time',
    async (_name, fails) => {
      const calls = await atEachCall(fails, async (spy) => {
        const browser = fakeBrowser(format1Texts());
        browser.database.spy = spy;
        await browser.store.moveOldRows(NOW).catch(() => undefined);
        await expectWhole(browser.reload());
        const next = browser.reload();
        await next.store.moveOldRows(NOW);
        expect(next.localTexts.size).toBe(0);
        await expectWhole(next);
      });
      expect(calls).toBeGreaterThan(20);
    },
  );

  test('works on IndexedDB, and leaves the sign-in and foreign keys alone', async () => {
    const others = [
      ['signIn', '{"token":"t"}'],
      ['settingsOfAnotherApp', 'x'],
    ];
    const browser = fakeBrowser(
      new Map([...format1Texts(), ...others]),
      Object.assign(openDatabase(), { spy() {} }),
    );
    await browser.store.moveOldRows(NOW);
    expect([...browser.localTexts]).toEqual(others);
    await expectWhole(browser);
    expect(await browser.rows.keys('run:')).toHaveLength(3);
  });
});

describe('a tab of release 1.0 that is still open', () => {
  const key = runKey('run', { ...BEST, id: 'late' });
  const oldRun = (fields) =>
    JSON.stringify({
      ...sample.rows[runKey('run', BEST)],
      id: 'late',
      startedAt: new Date(NOW - 30_000).toISOString(),
      ...fields,
    });

  test('keeps the row of its run in play, and its finished run becomes the best', async () => {
    const { store, history, localTexts } = fakeBrowser(format1Texts());
    localTexts.set(key, oldRun({ ending: 'unfinished', total: 5 }));
    await store.moveOldRows(NOW);
    expect([...localTexts.keys()]).toEqual([key]);
    expect((await history.summary(BEST)).best.total).toBe(151);

    localTexts.set(key, oldRun({ total: 400 }));
    await store.moveOldRows(NOW);
    expect(localTexts.size).toBe(0);
    expect(await history.summary(BEST)).toMatchObject({
      runCount: 3,
      best: { total: 400 },
    });
  });

  test('changes its settings without losing those that it does not know', async () => {
    const { store, rows, localTexts } = fakeBrowser(format1Texts());
    await saveSettings(rows, { farnsworthWpm: 10 });
    const changed = { ...sample.rows.settings, callers: 7 };
    localTexts.set('settings', JSON.stringify(changed));
    await store.moveOldRows(NOW);
    expect((await loadSettings(rows)).chosen).toMatchObject({
      callers: 7,
      farnsworthWpm: 10,
    });
  });
});

describe('a page that closes before the database has taken a write', () => {
  const BEGUN = plainRun(1, { ending: 'unfinished', durationSec: 0 });
  const COPIED = plainRun(1, { ending: 'unfinished', total: 20 });
  const ENDED = plainRun(1, { total: 45 });

  test.each([
    ['checkpoint', COPIED],
    ['save', ENDED],
  ])('loses nothing of a %s', async (write, run) => {
    const browser = fakeBrowser();
    await browser.history.save(BEGUN);
    const writing = browser.history[write](run);
    const { history, localTexts } = browser.reload();
    await writing;
    expect((await history.load(run)).value).toEqual(BEGUN);
    expect(await history.recoverSpares()).toEqual([]);
    expect((await history.load(run)).value).toEqual(run);
    expect(localTexts.size).toBe(0);
  });

  test('still has a run that a full database refused, until it is deleted', async () => {
    const { history, database, localTexts } = fakeBrowser();
    database.spy = (call) => {
      if (call === 'write') throw new Error('full');
    };
    await expect(history.save(ENDED)).rejects.toThrow('full');
    expect(await history.recoverSpares()).toEqual([ENDED]);
    await history.deleteAll();
    expect(localTexts.size).toBe(0);
  });

  test('a saved run leaves no spare', async () => {
    const { history, localTexts } = fakeBrowser();
    await history.save(BEGUN);
    await history.save(ENDED);
    expect(localTexts.size).toBe(0);
  });
});
