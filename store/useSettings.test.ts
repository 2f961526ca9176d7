import { beforeEach, expect, test, vi } from 'vitest';

import { WatchedStore, rowsOn } from '@/tools/simulation/watchedStore';

const device = vi.hoisted(() => ({ rows: null, setScreenReader: null }));
vi.mock('@/services/storage/device', () => ({
  get deviceRows() {
    return device.rows;
  },
}));
vi.mock('@/services/device/screenReader', () => ({
  watchScreenReader: async (listener) => (device.setScreenReader = listener),
}));

let store;
beforeEach(() => {
  store = new WatchedStore();
  device.rows = rowsOn(store);
});

/** Opens the settings as a new tab would. The result gives their state. */
async function openTab() {
  vi.resetModules();
  const { getState } = (await import('./useSettings')).useSettings;
  await getState().load();
  return getState;
}

async function change(tab, patch) {
  tab().change(patch);
  await new Promise((resolve) => setTimeout(resolve));
}

const stored = () => JSON.parse(store.texts.get('settings'));
const failOn = (failing) =>
  (store.spy = (call) => {
    if (call === failing) throw new Error('storage fault');
  });

test("one tab's change does not undo another's, nor drop an unknown field", async () => {
  store.texts.set('settings', '{"format":1,"publishMode":"auto","later":1}');
  const [one, two] = [await openTab(), await openTab()];
  await change(one, { publishMode: 'manual' });
  await change(two, { callers: 7 });
  const both = { publishMode: 'manual', callers: 7 };
  expect(stored()).toEqual({ format: 1, later: 1, ...both });
  expect(two().settings).toMatchObject(both);
});

test('damaged settings are reported, and replaced only when that is asked for', async () => {
  store.texts.set('settings', '{"format":1,"call');
  const tab = await openTab();
  await change(tab, { callers: 7 });
  expect(tab()).toMatchObject({ fault: 'damaged', settings: { callers: 7 } });
  expect(store.texts.get('settings')).toBe('{"format":1,"call');
  await tab().repair();
  expect([tab().fault, stored().callers]).toEqual([null, 7]);
});

test('one bad setting is reported and defaults alone', async () => {
  store.texts.set('settings', '{"format":1,"callers":"x","baseWpm":30}');
  const tab = await openTab();
  expect(tab()).toMatchObject({
    fault: 'partlyDamaged',
    settings: { callers: 3, baseWpm: 30 },
  });
  await tab().repair();
  expect([tab().fault, stored().callers]).toEqual([null, 3]);
});

test('settings that could not be read are reported, and a change loses none of them', async () => {
  store.texts.set('settings', '{"format":1,"baseWpm":30}');
  failOn('read');
  const tab = await openTab();
  expect(tab().fault).toBe('unreadable');
  await expect(tab().repair()).rejects.toThrow();
  failOn(null);
  await change(tab, { callers: 7 });
  expect(tab()).toMatchObject({
    fault: null,
    settings: { callers: 7, baseWpm: 30 },
  });
});

test('a change that storage refuses stays in force, is reported, and can be retried', async () => {
  const tab = await openTab();
  failOn('write');
  await change(tab, { callers: 7 });
  expect(tab()).toMatchObject({ fault: 'unsaved', settings: { callers: 7 } });
  failOn(null);
  await tab().repair();
  expect([tab().fault, stored().callers]).toEqual([null, 7]);
});

test('result tones follow the screen reader until the operator chooses', async () => {
  const tab = await openTab();
  await change(tab, { callers: 7 });
  device.setScreenReader(true);
  expect(tab().settings.resultTones).toBe(true);
  await change(tab, { resultTones: false });
  const later = await openTab();
  device.setScreenReader(true);
  expect(later().settings.resultTones).toBe(false);
});

test('settings never hold a tape or its code, whether it is stored or given', async () => {
  store.texts.set('settings', '{"format":1,"tape":"2027-01-01-slow"}');
  const tab = await openTab();
  expect(tab()).toMatchObject({ fault: null, settings: { tape: null } });
  await change(tab, { mode: 'tape', tape: '2027-01-01-fast' });
  expect(tab().settings).toMatchObject({ mode: 'pileup', tape: null });
});
