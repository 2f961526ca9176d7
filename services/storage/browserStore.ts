import { groupKey, refIn, SETTINGS_KEY } from './keys';
import { keysIn, type LocalTexts } from './localTexts';
import { inBatches, openRow, type KeyValueStore } from './rows';
import { isCheckpoint } from './runRow';

/** The keys under which release 1.0 kept its rows in `localStorage`. */
const OLD_KEY = /^(settings$|(run|best|index|queued|profile):)/;
const DERIVED_KEY = /^(best|index):/;

/** No run of release 1.0 goes on for longer than this. */
const LONGEST_RUN_MS = 15 * 60_000;

/** A tab of release 1.0 stops saving its run if the run's row disappears. */
function mayBeInPlay(key: string, text: string, nowMs: number): boolean {
  const { value } = openRow(key, text);
  const ageMs = nowMs - Date.parse(String(value?.startedAt));
  return isCheckpoint(value) && Math.abs(ageMs) < LONGEST_RUN_MS;
}

/** An old tab writes only the settings that it knows, so the others are kept. */
function joinSettings(moved: string | null, old: string): string {
  const [base, over] = [moved, old].map(
    (text) => openRow(SETTINGS_KEY, text).value,
  );
  return base && over ? JSON.stringify({ ...base, ...over }) : old;
}

/**
 * The rows in a browser's database, with any that release 1.0 left in
 * `localStorage` laid over them. The two read as one store, so the history is
 * whole at every step of the move, and also while an old tab goes on writing.
 */
export class BrowserStore implements KeyValueStore {
  constructor(
    private readonly database: KeyValueStore,
    private readonly local: LocalTexts,
  ) {}

  async keys(prefix: string): Promise<string[]> {
    const old = this.oldKeys().filter((key) => key.startsWith(prefix));
    const moved = await this.database.keys(prefix);
    return old.length === 0 ? moved : [...new Set([...moved, ...old])];
  }

  async multiGet(keys: string[]): Promise<[string, string | null][]> {
    // The old rows are read first, since a move takes them to the database.
    const old = keys.map((key) =>
      OLD_KEY.test(key) ? this.local.getItem(key) : null,
    );
    return (await this.database.multiGet(keys)).map(([key, text], i) => [
      key,
      key === SETTINGS_KEY && old[i]
        ? joinSettings(text, old[i])
        : (old[i] ?? text),
    ]);
  }

  async multiSet(texts: [string, string][]): Promise<void> {
    await this.database.multiSet(texts);
    this.forget(texts.map(([key]) => key));
  }

  async multiRemove(keys: string[]): Promise<void> {
    await this.database.multiRemove(keys);
    this.forget(keys);
  }

  /**
   * Moves the old rows into the database, and says whether there were any. A
   * row is removed only once its copy is committed. Callers hold the lock.
   */
  async moveOldRows(nowMs: number): Promise<boolean> {
    const keys = this.oldKeys();
    if (keys.length === 0) return false;
    // Derived rows are not moved. Their groups are unsealed, and so rebuilt.
    const runKeys = keys.filter((key) => key.startsWith('run:'));
    await this.multiRemove([
      ...new Set(runKeys.map((key) => groupKey('best', refIn(key)))),
      ...keys.filter((key) => DERIVED_KEY.test(key)),
    ]);
    for (const batch of inBatches(this.oldKeys())) {
      const texts = await this.multiGet(batch);
      await this.multiSet(
        texts.flatMap(([key, text]) =>
          text === null || mayBeInPlay(key, text, nowMs) ? [] : [[key, text]],
        ),
      );
    }
    return true;
  }

  private oldKeys(): string[] {
    return keysIn(this.local).filter((key) => OLD_KEY.test(key));
  }

  private forget(keys: string[]): void {
    for (const key of keys) if (OLD_KEY.test(key)) this.local.removeItem(key);
  }
}
