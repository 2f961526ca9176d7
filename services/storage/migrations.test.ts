import 'fake-indexeddb/auto';
import { describe, expect, test } from 'vitest';

import { sum } from '@/core/numbers';
import { readToEnd } from '@/tools/simulation/progress';
import { WatchedStore } from '@/tools/simulation/watchedStore';

import { openDatabase } from './database';
import { runKey } from './keys';
import { dropOldIndexes } from './migrations';
import { PublishQueue } from './publishQueue';
import { loadSettings, saveSettings } from './settingsRow';
import {
  atEachCall,
  fakeBrowser,
  FAULTS,
  format1Summaries,
  format1Texts,
  textsOf,
} from './testing/browser';
import sample from './testing/format1.json';
import sample2 from './testing/format2.json';

const BEST = sample.runs.find(({ total }) => total === 151);

/** What the app does with storage from its launch to Bests. */
async function launch({ store, history }) {
  await dropOldIndexes(store);
  await history.recoverRuns();
  return history.summaries();
}

async function expectAccount({ rows }, { settings, queue }) {
  expect((await loadSettings(rows)).chosen).toEqual(settings);
  expect(await new PublishQueue(rows).entriesOf('user-1')).toMatchObject(queue);
  expect(await rows.keys('profile:')).toEqual(['profile:user-1']);
  expect(String(await rows.keys())).not.toMatch(/(best|index|progress):/);
}

const RELEASES = {
  '1.0': {
    browser: () => fakeBrowser(format1Texts()),
    async expectWhole(browser) {
      expect(await launch(browser)).toMatchObject(format1Summaries);
      const runs = await browser.history.loadMany(sample.runs);
      expect(runs.map(({ value }) => value.results)).toMatchObject(
        sample.runs.map(({ results }) => results),
      );
      await expectAccount(browser, sample);
    },
  },
  1.1: {
    browser: () =>
      fakeBrowser(
        textsOf(sample2.localStorage),
        new WatchedStore(textsOf(sample2.rows)),
      ),
    async expectWhole(browser) {
      const { history, rows } = browser;
      expect(await launch(browser)).toMatchObject(
        sample2.summaries.map(({ best, ...group }) => ({
          ...group,
          // A Ladder's best is no longer chosen by its points.
          ...(group.setup.mode !== 'ladder' && {
            best: best && { id: best.id },
          }),
        })),
      );
      const runs = (await history.loadMany(sample2.runs)).map(({ value }) => ({
        ...value,
        calls: value.results.map(({ call }) => call).join(' '),
      }));
      // The last run's end had reached only its recovery copy.
      expect(runs).toMatchObject(
        sample2.runs.with(-1, { ...sample2.runs.at(-1), ending: 'background' }),
      );
      const { weeks, recent } = await readToEnd(history);
      expect(recent).toHaveLength(runs.length);
      expect(sum(weeks.map((it) => it.seconds))).toBe(sample2.progress.seconds);
      expect(await rows.keys('heard:')).toEqual(['heard:2025-01-12-slow']);
      expect(await rows.keys('backup')).toEqual(['backup']);
      await expectAccount(browser, sample2);
    },
  },
};

describe.each(Object.entries(RELEASES))(
  'a browser of release %s',
  (_, release) => {
    test.each(Object.entries(FAULTS))(
      'opens whole after %s at each step of its first launch',
      async (_name, fails) => {
        const calls = await atEachCall(fails, async (spy) => {
          const browser = release.browser();
          browser.database.spy = spy;
          await launch(browser).catch(() => undefined);
          const next = browser.reload();
          await release.expectWhole(next);
          expect(next.localTexts.size).toBe(0);
        });
        expect(calls).toBeGreaterThan(20);
      },
    );
  },
);

describe('the move from localStorage', () => {
  test('works on IndexedDB, and leaves the sign-in and foreign keys alone', async () => {
    const others = [
      ['signIn', '{"token":"t"}'],
      ['settingsOfAnotherApp', 'x'],
    ];
    const browser = fakeBrowser(
      new Map([...format1Texts(), ...others]),
      Object.assign(openDatabase(), { spy() {} }),
    );
    await RELEASES['1.0'].expectWhole(browser);
    expect([...browser.localTexts]).toEqual(others);
  });

  test('gives an error, not an empty history, until there is room for it', async () => {
    const browser = fakeBrowser(format1Texts());
    browser.database.spy = (call) => {
      if (call === 'write') throw new Error('full');
    };
    await expect(browser.history.summaries()).rejects.toThrow('full');
    browser.database.spy = () => {};
    await RELEASES['1.0'].expectWhole(browser);
  });

  test('takes in at the next launch what a tab of 1.0 wrote after it', async () => {
    const browser = fakeBrowser(format1Texts());
    await launch(browser);
    await saveSettings(browser.rows, { farnsworthWpm: 10 });
    const late = { ...sample.rows[runKey('run', BEST)], id: 'late' };
    textsOf({
      settings: { ...sample.rows.settings, callers: 7 },
      [runKey('run', late)]: late,
    }).forEach((text, key) => browser.localTexts.set(key, text));

    const { rows, history } = browser.reload();
    expect((await history.summary(BEST)).runCount).toBe(3);
    expect((await loadSettings(rows)).chosen).toMatchObject({
      callers: 7,
      farnsworthWpm: 10,
    });
  });
});
