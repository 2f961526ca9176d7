import { WatchedStore, rowsOn } from '@/tools/simulation/watchedStore';

import { History } from '../history';
import { afterMove } from '../migrations';
import { RecoveryCopies } from '../recoveryCopies';
import sample from './format1.json';

export const textsOf = (rows) =>
  new Map(Object.entries(rows).map(([key, row]) => [key, JSON.stringify(row)]));

/** The rows that release 1.0 left on the sample device, as texts by key. */
export const format1Texts = () => textsOf(sample.rows);

/** A browser's two stores. `spy` sees each change to either, and may throw. */
export function fakeBrowser(
  localTexts = new Map(),
  database = new WatchedStore(),
) {
  const methods = {
    getItem: (key) => localTexts.get(key) ?? null,
    setItem: (key, text) => void localTexts.set(key, text),
    removeItem(key) {
      database.spy('remove', key);
      localTexts.delete(key);
    },
  };
  // The keys of a real `localStorage` are its own properties.
  const local = new Proxy(methods, {
    ownKeys: () => [...localTexts.keys()],
    getOwnPropertyDescriptor: () => ({ enumerable: true, configurable: true }),
  });
  const store = afterMove(local, database);
  const rows = rowsOn(store);
  const history = new History(rows, undefined, new RecoveryCopies(local));
  /** The same stores as a new page finds them, free of faults. */
  const reload = () =>
    fakeBrowser(new Map(localTexts), new WatchedStore(new Map(database.texts)));
  return { localTexts, local, database, store, rows, history, reload };
}

/** The histories of two tabs, which share a store and tell each other of changes. */
export function twoTabs(store) {
  const listeners = [[], []];
  const [history, other] = [0, 1].map(
    (tab) =>
      new History(rowsOn(store), {
        listen: (_topic, listener) => listeners[tab].push(listener),
        tell: (_topic, news) => listeners[1 - tab].forEach((it) => it(news)),
      }),
  );
  /** After this the first tab tells the other nothing. */
  const close = () => listeners[1].splice(0);
  return { history, other, close };
}

/** Whether the nth storage call fails, when the fault strikes at call `at`. */
export const FAULTS = {
  'the app is killed': (n, at) => n >= at,
  'one call fails': (n, at) => n === at,
  'storage fills up': (n, at, call) => n >= at && call === 'write',
};

/** Runs a trial once for each storage call that it makes, failing at that call. */
export async function atEachCall(fails, trial) {
  let calls = 1;
  for (let at = 0; at <= calls; at++) {
    let n = 0;
    await trial((call) => {
      calls = Math.max(calls, n + 1);
      if (fails(n++, at, call)) throw new Error('storage fault');
    });
  }
  return calls;
}

/** The bests that release 1.0 showed. It called a figure a total. */
export const format1Summaries = sample.standings.map((group) => {
  if (!group.best) return group;
  const { total, ...best } = group.best;
  return { ...group, best: { ...best, figure: total } };
});
