import { SETTINGS_KEY } from './keys';
import { openRow, type KeyValueStore } from './rows';

/** The keys under which release 1.0 kept its rows in `localStorage`. */
const OLD_KEY = /^(settings$|(run|best|index|queued|profile):)/;

/** Removes what releases 1.0 and 1.1 derived from the runs. */
export async function dropOldIndexes(store: KeyValueStore): Promise<void> {
  // Those releases trust an index only while its `best` row stands.
  for (const prefix of ['best:', 'index:', 'progress:']) {
    const keys = await store.keys(prefix);
    if (keys.length > 0) await store.multiRemove(keys);
  }
}

/** Release 1.0 writes only the settings that it knows, so the others are kept. */
function joinSettings(kept: string | null, old: string): string {
  const [base, over] = [kept, old].map(
    (text) => openRow(SETTINGS_KEY, text).value,
  );
  return base ? JSON.stringify({ ...base, ...over }) : (kept ?? old);
}

/** The rows are removed only once their copies are committed. */
async function move(local: Storage, database: KeyValueStore): Promise<void> {
  const keys = Object.keys(local).filter((key) => OLD_KEY.test(key));
  if (keys.length === 0) return;
  const [settings] = await database.multiGet([SETTINGS_KEY]);
  await database.multiSet(
    keys.flatMap((key) => {
      const text = local.getItem(key);
      // Another tab may have moved it meanwhile.
      if (text === null) return [];
      return [
        [key, key === SETTINGS_KEY ? joinSettings(settings![1], text) : text],
      ];
    }),
  );
  keys.forEach((key) => local.removeItem(key));
}

/**
 * A browser's database, whose first use moves in the rows of release 1.0. Until
 * that has worked, each call tries it again and fails with its error, so that
 * a part of the history never passes for the whole.
 */
export function afterMove(
  local: Storage,
  database: KeyValueStore,
): KeyValueStore {
  let moving: Promise<void> | undefined;
  const moved = (): Promise<void> =>
    (moving ??= move(local, database).catch((error: unknown) => {
      moving = undefined;
      throw error;
    }));
  return {
    keys: (prefix) => moved().then(() => database.keys(prefix)),
    multiGet: (keys) => moved().then(() => database.multiGet(keys)),
    multiSet: (texts) => moved().then(() => database.multiSet(texts)),
    multiRemove: (keys) => moved().then(() => database.multiRemove(keys)),
  };
}
