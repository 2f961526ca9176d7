import { DEFAULT_SETTINGS } from '@/core/settings';
import { PublishQueue } from '@/services/storage/publishQueue';
import {
  historyOn,
  rowsOn,
  WatchedStore,
} from '@/tools/simulation/watchedStore';

import { exportBackup } from '../export';
import { applyImport, planImport } from '../import';

export const SETTINGS = {
  ...DEFAULT_SETTINGS,
  baseWpm: 31,
  publishMode: 'prompt',
};

export function device(store = new WatchedStore(), userId = null, lists = []) {
  const published = [];
  return {
    store,
    userId,
    published,
    rows: rowsOn(store),
    history: historyOn(store),
    queue: new PublishQueue(rowsOn(store)),
    publish: async ({ id }) => void published.push(id),
    lists: {
      all: async () => lists,
      copies: async () => lists,
      restore: async (it) => lists.push(it),
    },
  };
}

export function fileOf(contents) {
  const bytes = Buffer.from(contents);
  return {
    size: bytes.length,
    slice: async (from, to) => bytes.subarray(from, to),
  };
}

/** What an export reports, with the text that it wrote. */
export async function written(exporting) {
  let text = '';
  const counts = await exporting((piece) => (text += piece));
  return { ...counts, text };
}

export const exported = (from, settings = SETTINGS, unsaved = []) =>
  written((write) =>
    exportBackup(from, { settings, unsaved, now: new Date(0) }, write),
  );

export const backupOf = async (...given) => (await exported(...given)).text;

export async function importTo(to, text) {
  const plan = await planImport(to, fileOf(text));
  await applyImport(to, plan);
  return plan;
}
