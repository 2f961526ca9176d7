import * as fc from 'fast-check';
import { gzipSync } from 'node:zlib';
import papa from 'papaparse';
import { describe, expect, test } from 'vitest';

import { BackupRefused, readBackup } from '@/core/backup/file';
import { sourceOfList } from '@/core/calls/ownList';
import { runFrom, runSettingsOf } from '@/core/kinds';
import { drillPlan } from '@/core/kinds/drill';
import { missesId } from '@/core/progress/drill';
import { DEFAULT_SETTINGS } from '@/core/settings';
import { dailyTape } from '@/core/tape/daily';
import { tapeSettings } from '@/core/tape/tape';
import { operate } from '@/core/testing/onAir';
import { sha256 } from '@/server/sha256';
import { signedUp } from '@/services/api/testing/signedUp';
import { OwnLists } from '@/services/lists/ownLists';
import { runKey } from '@/services/storage/keys';
import {
  atEachCall,
  FAULTS,
  format1Texts,
} from '@/services/storage/testing/browser';
import sample from '@/services/storage/testing/format1.json';
import {
  plainRun,
  recomputed,
  shown,
  storeWith,
} from '@/services/storage/testing/runs';
import { filesIn } from '@/tools/simulation/callFiles';
import { runStartFor } from '@/tools/simulation/runStart';
import { WatchedStore } from '@/tools/simulation/watchedStore';
import { simulatedRun } from '@/tools/simulation/operator';
import { longPractice, practice } from '@/tools/simulation/practice';

import { exportCsv } from './export';
import { applyImport, planImport } from './import';
import backup1 from './testing/backup1.json';
import {
  backupOf,
  device,
  exported,
  fileOf,
  importTo,
  SETTINGS,
  written,
} from './testing/device';

const RUNS = practice(4, 2);
const LIST = { name: 'Club', calls: 'K1ABC W2XYZ' };

/** It has a corrected contact, a busted one, one with nobody, and a NIL. */
function runOnAir(seed) {
  const calls = ['K7AA', 'DL1XYZ', 'F5NEW'];
  const { driver, enter } = operate(
    calls,
    { exchange: 'name', ownCall: 'G4ABC' },
    seed,
  );
  const [{ exchange }] = driver.active;
  ['K7AB', 'QRS', `K7AA ${exchange}`].forEach((typed) => enter(typed));
  ['DL1XYZ', 'ZED 1', 'ZS9QQQ', 'ZED 1', 'NIL'].forEach((typed) =>
    enter(typed),
  );
  const start = runStartFor(runSettingsOf(driver.scenario.settings), seed);
  const run = runFrom(start, driver.tally(), 'stopped');
  expect(run.onAir.contacts.length).toBeGreaterThanOrEqual(3);
  return run;
}

const usualBackup = async () =>
  backupOf(device(await storeWith(RUNS), null, [LIST]));

test('export and import round-trip exactly, and importing twice adds nothing', async () => {
  const store = await storeWith(RUNS);
  const key = runKey('run', RUNS[0]);
  store.texts.set(key, store.texts.get(key).replace('{', '{"unknown":1,'));
  const text = await backupOf(device(store, null, [LIST]));

  const to = device();
  const plan = await importTo(to, text);
  expect(to.store.texts).toEqual(store.texts);
  expect(await backupOf(to, plan.settings)).toBe(text);

  expect(await importTo(to, text)).toMatchObject({
    runs: new Map(),
    lists: [],
    alreadyKept: 4,
  });
  expect(to.store.texts).toEqual(store.texts);
});

// Users keep such files, so every later release must open this one unedited.
test('a backup of release 1.1, with runs of format 2, opens whole', async () => {
  const to = device();
  const plan = await importTo(to, JSON.stringify(backup1));
  expect(plan).toMatchObject({ lists: [LIST], settings: backup1.settings });
  expect(
    (await to.history.loadMany(backup1.runs)).map(({ value: run }) => [
      run.setup.mode,
      run.total,
      run.results.length,
      run.entries.length,
      run.rungs.length,
    ]),
  ).toEqual([
    ['tape', 20, 21, 48, 0],
    ['ladder', 733, 25, 25, 22],
  ]);
});

test('own lists, and runs of every kind, round-trip exactly', async () => {
  const withLists = (store, files) => ({
    ...device(store),
    lists: new OwnLists(filesIn(files), async (text) => sha256(text)),
  });
  const [files, restoredFiles] = [new Map(), new Map()];
  const from = withLists(new WatchedStore(), files);
  const list = await from.lists.add('Club', ['W2XYZ', 'EA8/DK1AX', 'k1a']);
  const callSource = sourceOfList(list.id);
  const settings = { ...SETTINGS, callSource, farnsworthWpm: 10 };
  const tape = tapeSettings(dailyTape('2027-01-01', 'slow'), SETTINGS);
  const runs = [
    { ...simulatedRun(1, settings), listId: list.id, owner: 'user-1' },
    { ...simulatedRun(2, tape), published: true, remoteId: 'score-1' },
    { ...simulatedRun(3, tape), heardBefore: true },
    simulatedRun(4, { mode: 'ladder' }),
    {
      ...simulatedRun(5, drillPlan(SETTINGS).setup),
      listId: missesId(RUNS[0]),
    },
    runOnAir(6),
  ];
  for (const run of runs) await from.history.save(run);

  const to = withLists(new WatchedStore(), restoredFiles);
  const plan = await importTo(to, await backupOf(from, settings));
  expect((await to.history.loadMany(runs)).map((it) => it.value)).toEqual(runs);
  expect(await to.history.summaries()).toEqual(await from.history.summaries());
  expect([restoredFiles, plan.settings]).toEqual([files, settings]);
});

test('an import merges, mends a damaged run, ends a checkpoint and replaces nothing else', async () => {
  const [kept, damaged, begun] = RUNS;
  const own = plainRun(9, { total: 5000 });
  const published = { ...kept, published: true, remoteId: 'r' };
  const checkpoint = { ...begun, ending: 'unfinished', complete: false };
  const to = device(await storeWith([own, published, damaged, checkpoint]));
  to.store.texts.set(runKey('run', damaged), '{"for');

  await importTo(to, await usualBackup());
  const all = [own, published, ...RUNS.slice(1)];
  expect((await to.history.loadMany(all)).map((it) => it.value)).toEqual(all);
  const summaries = await to.history.summaries();
  expect(shown(summaries)).toEqual(recomputed(all));
  expect(summaries.map((it) => it.damaged)).toEqual([0, 0]);
});

test('after an import each operator has one first hearing of a tape, which is the earliest', async () => {
  const tape = tapeSettings(dailyTape('2025-01-01', 'slow'), SETTINGS);
  const [earliest, ...kept] = ['ann', 'ann', 'bob'].map((owner, i) => ({
    ...simulatedRun(i + 1, tape),
    owner,
  }));
  const to = device(await storeWith(kept));
  await importTo(to, await backupOf(device(await storeWith([earliest]))));
  const { runs } = await device(to.store).history.index(earliest);
  expect(runs.map(({ ranked }) => ranked)).toEqual([true, false, true]);
});

test('a backup has the runs that storage refused, and counts those that it cannot read', async () => {
  const from = device(await storeWith(RUNS.slice(1)));
  from.store.texts.set(runKey('run', RUNS[1]), '{"for');
  const { text, ...counts } = await exported(from, SETTINGS, [RUNS[0]]);
  expect(counts).toEqual({
    runCount: 3,
    listCount: 0,
    runsLeftOut: 1,
    listsLeftOut: 0,
    partial: false,
  });
  expect(text).toContain(RUNS[0].id);
});

test('a backup has the runs in memory, and says what it holds, wherever storage stops answering', async () => {
  const { texts } = await storeWith(RUNS.slice(1));
  for (let answers = 0, partial = true; partial; answers++) {
    let calls = 0;
    const from = device(new WatchedStore(texts), 'user-1');
    from.store.spy = () => {
      if (calls++ >= answers) throw new Error('Connection lost');
    };
    const made = await exported(from, SETTINGS, [RUNS[0]]);
    const { runs } = await importTo(device(), made.text);
    partial = made.partial;
    expect([...runs.values()]).toContain(RUNS[0].id);
    expect([made.runCount, partial]).toEqual([runs.size, runs.size < 4]);
  }
});

test('a history of several pieces opens whole, however its file is laid out', async () => {
  const runs = longPractice(300, 2);
  const list = { name: 'Ø "{runs}" \\', calls: 'K1ABC' };
  const from = device(await storeWith(runs), null, [list]);
  const text = await backupOf(from);
  const reversed = Object.entries(JSON.parse(text)).reverse();
  const to = device();
  await importTo(to, JSON.stringify(Object.fromEntries(reversed), null, 8));
  expect(await backupOf(to)).toBe(text);
});

describe("a backup of an account's device", () => {
  const text = () =>
    backupOf(device(new WatchedStore(format1Texts()), 'user-1'), {
      ...DEFAULT_SETTINGS,
      ...sample.settings,
    });

  test('gives that account its queue and consent, and holds no profile', async () => {
    const to = device(undefined, 'user-1');
    const { settings, runs } = await importTo(to, await text());
    expect([runs.size, settings.publishMode]).toEqual([3, 'auto']);
    expect(to.published).toEqual([sample.queue[0].run.id]);
    expect(await text()).not.toContain('operator');
  });

  test('gives the queue to an account that imports again after a guest did', async () => {
    const guest = device();
    expect((await importTo(guest, await text())).othersQueue).toBe(1);
    const to = device(guest.store, 'user-1');
    await importTo(to, await text());
    expect(to.published).toEqual([sample.queue[0].run.id]);
  });

  test('gives the queue after an import that stopped short of it', async () => {
    const to = device(undefined, 'user-1');
    const publish = () => Promise.reject(new Error('Killed'));
    await expect(importTo({ ...to, publish }, await text())).rejects.toThrow();
    await importTo(to, await text());
    expect(to.published).toEqual([sample.queue[0].run.id]);
  });

  test.each([{ published: true }, { unlisted: { reason: 'removed' } }])(
    'does not queue a run again that is now %j',
    async (answer) => {
      const to = device(undefined, 'user-1');
      await importTo(to, await text());
      await to.history.recordPublication(sample.queue[0].run, answer);
      expect((await importTo(to, await text())).queue).toEqual([]);
      expect(to.published).toHaveLength(1);
    },
  );

  test('queues nothing for an account that signs in after the plan was made', async () => {
    const { device: to, posts } = await signedUp();
    const plan = await planImport(
      device(undefined, 'user-1'),
      fileOf(await text()),
    );
    const { history, queue, publishing } = to;
    await applyImport({ history, queue, publish: publishing.publish }, plan);
    await to.idle();
    expect(posts()).toBe(0);
    expect(await to.queue.entries()).toMatchObject([{ userId: 'user-1' }]);
  });

  test.each(['user-2', null])('gives %s neither', async (userId) => {
    const to = device(undefined, userId);
    const { settings } = await importTo(to, await text());
    expect(settings.baseWpm).toBe(12);
    expect(Object.keys(settings).join()).not.toMatch(/publishMode|auto/);
    expect(to.published).toEqual([]);
  });
});

describe('bad input', () => {
  const faultOf = async (text) => {
    try {
      await readBackup(fileOf(text), async () => {});
    } catch (error) {
      if (!(error instanceof BackupRefused)) throw error;
      return error.fault;
    }
  };

  test('a backup that is cut anywhere is refused as cut short', async () => {
    const text = (await usualBackup()).trimEnd();
    const length = fc.integer({ min: 1, max: text.length - 1 });
    await fc.assert(
      fc.asyncProperty(
        length,
        async (n) => (await faultOf(text.slice(0, n))) === 'cutShort',
      ),
    );
  });

  test.each([
    ['empty', () => ' \n'],
    ['foreign', () => 'K1ABC\nW2XYZ\n'],
    ['foreign', () => '{"runs":[]}'],
    ['foreign', () => 'null'],
    ['notUtf8', (text) => Buffer.from(text.replace('Club', 'Köln'), 'latin1')],
    ['zipped', (text) => gzipSync(text)],
    ['foreign', () => Buffer.from('\x89PNG\r\n', 'latin1')],
    ['notUtf8', (text) => Buffer.from(`\uFEFF${text}`, 'utf16le')],
    ['damaged', (text) => text.replace('"total":', '"total:')],
    ['newer', (text) => text.replace('"backupFormat":1', '"backupFormat":2')],
    ['damaged', (text) => text.replace('"total":', '"total"')],
    ['damaged', (text) => text.replace('"runs":', '"runz":')],
    [undefined, (text) => `\uFEFF${text.replaceAll('\n', '\r\n')}`],
  ])('a file is %s', async (fault, spoil) => {
    expect(await faultOf(spoil(await usualBackup()))).toBe(fault);
  });

  test('bad runs, lists and settings are counted and skipped', async () => {
    const backup = JSON.parse(await usualBackup());
    backup.runs[0].results[0][1] = 'fast';
    backup.runs[1].format = 99;
    backup.runs.push(null, { ...backup.runs[2], id: 'a:b' }, backup.runs[2]);
    backup.lists.push(7);
    backup.settings.callers = 99;
    const to = device();
    expect(await importTo(to, JSON.stringify(backup))).toMatchObject({
      damaged: 4,
      newer: 1,
      damagedLists: 1,
      settings: null,
    });
    expect(shown(await to.history.summaries())).toEqual(
      recomputed(RUNS.slice(2)),
    );
  });

  test.each(Object.entries(FAULTS))(
    'an import loses nothing when %s at each step, and can be done again',
    async (_name, fails) => {
      const runs = [1, 2, 3].map((n) => plainRun(n, { total: n, callers: n }));
      const own = plainRun(4, { total: 1, callers: 2 });
      const text = await backupOf(device(await storeWith(runs)));
      await atEachCall(fails, async (spy) => {
        const store = Object.assign(await storeWith([own]), { spy });
        await importTo(device(store), text).catch(() => undefined);
        const next = device(new WatchedStore(store.texts));
        const kept = [own, ...runs].filter((run) =>
          store.texts.has(runKey('run', run)),
        );
        expect(kept).toContain(own);
        expect(shown([await next.history.summary(own)])).toEqual(
          recomputed(kept.filter(({ setup }) => setup.callers === 2)),
        );
        await importTo(next, text);
        expect(shown(await next.history.summaries())).toEqual(
          recomputed([own, ...runs]),
        );
      });
    },
  );
});

async function csvOf(runs, lists = []) {
  const from = device(await storeWith(runs), null, lists);
  const { text } = await written((write) => exportCsv(from, [], write));
  return papa.parse(text, { header: true, skipEmptyLines: true });
}

test('the CSV has the pitch that was heard, the list and every setting, after the released columns', async () => {
  const run = simulatedRun(1, {
    toneCentreHz: 500,
    callSource: sourceOfList('ab'),
    speedSpread: 2,
    noPortables: true,
    repeats: null,
  });
  const { data, meta } = await csvOf([run], [{ id: 'ab', name: '=Club' }]);
  expect(data[0]).toMatchObject({
    pitch_hz: String(run.results[0].pitchHz - 250),
    call_list_name: "'=Club",
    repeats: 'unlimited',
    speed_spread: '2',
    strength_spread_db: '20',
    longest_call: '',
    no_portables: 'yes',
    tone_centre_hz: '500',
  });
  expect(meta.fields.slice(0, 29).join()).toBe(
    'run_started_utc,run_id,run_complete,run_total,mode,tape,call_source,callers,base_wpm,farnsworth_wpm,run_length_sec,repeats,fist,chirp,clicks,hum,qsb,noise,call,result,wpm,pitch_hz,strength_db,sends,first_send_sec,copied_at_sec,wrong_attempts,typed_instead,points',
  );
});

test('the CSV has a row for each caller, and typed text stays text', async () => {
  const [first, ...others] = RUNS[0].results;
  const typed = { ...first, wrongTexts: ['=1+1'], wrongAttempts: 1 };
  const runs = [{ ...RUNS[0], results: [typed, ...others] }, RUNS[1]];
  const { data } = await csvOf(runs);
  expect(data.map(({ call }) => call)).toEqual(
    runs.flatMap(({ results }) => results.map(({ call }) => call)),
  );
  expect(data[0]).toMatchObject({
    run_started_utc: '2025-01-01 23:00:00',
    run_total: String(RUNS[0].total),
    strength_db: String(first.gainDb),
    typed_instead: "'=1+1",
  });
});
