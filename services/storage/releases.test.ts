// Releases 1.2 and 1.3 wrote these samples. If a test fails, mend the code and leave them alone.
import { describe, expect, test } from 'vitest';

import { rerun } from '@/core/rerun';
import { drillListNamed } from '@/core/progress/drill';
import { BUNDLED_GROUPS, bundledListNamed } from '@/data/bundledList';
import { sha256 } from '@/server/sha256';
import { lastBackupAt } from '@/services/backup/lastBackup';
import backup3 from '@/services/backup/testing/backup1-runs3.json';
import backup4 from '@/services/backup/testing/backup1-runs4.json';
import { device, importTo } from '@/services/backup/testing/device';
import { OwnLists } from '@/services/lists/ownLists';
import { filesIn } from '@/tools/simulation/callFiles';
import { readToEnd } from '@/tools/simulation/progress';
import { WatchedStore } from '@/tools/simulation/watchedStore';

import { Hearings } from './hearings';
import { KeptTapes } from './keptTapes';
import { loadSettings } from './settingsRow';
import { textsOf } from './testing/browser';
import format3 from './testing/format3.json';
import format4 from './testing/format4.json';

const deviceWith = ({ rows = {}, listFiles = {} }) => ({
  ...device(new WatchedStore(textsOf(rows)), 'user-1'),
  lists: new OwnLists(
    filesIn(new Map(Object.entries(listFiles))),
    async (text) => sha256(text),
  ),
});

const listOf = async ({ listId }, lists) =>
  bundledListNamed(listId) ??
  drillListNamed(listId, BUNDLED_GROUPS) ??
  lists.open(listId);

/** A run is whole if its record, played again, gives every result that was read. One on air is never re-run. */
async function expectWholeRuns({ history, lists }, sample) {
  expect(await history.summaries()).toMatchObject(sample.bests);
  const runs = (await history.loadMany(sample.runs)).map(({ value }) => value);
  expect(runs).toMatchObject(sample.runs);
  expect((await readToEnd(history)).recent).toHaveLength(runs.length);
  for (const run of runs.filter(({ onAir }) => !onAir)) {
    const { setup: settings, seed, algoVersion, log, endedAtMs } = run;
    const list = await listOf(run, lists);
    expect(list.id).toBe(run.listId);
    const pool = list.pool(seed, settings);
    expect(run).toMatchObject(
      rerun({ settings, seed, algoVersion, pool }, log, endedAtMs),
    );
  }
}

describe.each([
  ['1.2', format3, backup3],
  ['1.3', format4, backup4],
])('release %s', (_, sample, backup) => {
  test('a device opens whole, and its runs of other kinds than on air re-run the same', async () => {
    const stored = deviceWith(sample);
    const { rows, history, queue } = stored;
    await expectWholeRuns(stored, sample);
    expect((await loadSettings(rows)).chosen).toEqual(sample.settings);
    expect(await queue.entriesOf('user-1')).toMatchObject(sample.queue);
    expect(await queue.unseenRefusals()).toEqual(sample.refusals ?? []);
    expect(await new KeptTapes(rows).all()).toMatchObject(sample.keptTapes);
    expect(
      await new Hearings(rows, history).of(sample.keptTapes[0].code, []),
    ).toMatchObject(sample.hearings);
    expect(await lastBackupAt(rows)).toBe('2025-01-13T10:00:00.000Z');
  });

  test("that device's backup opens whole on an empty one", async () => {
    const empty = deviceWith({});
    const plan = await importTo(empty, JSON.stringify(backup));
    await expectWholeRuns(empty, sample);
    expect(plan.settings).toMatchObject(sample.settings);
    expect(empty.published).toEqual([sample.queue[0].run.id]);
    expect(await empty.lists.copies()).toEqual(backup.lists);
  });
});
