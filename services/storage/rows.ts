import type * as z from 'zod';

import { formatFor, upgrade, type Loaded, type StoredRow } from './formats';

export type { Loaded };

/** Texts by key. These are AsyncStorage's calls, with a listing by prefix. */
export interface KeyValueStore {
  keys(prefix: string): Promise<string[]>;
  multiGet(
    keys: string[],
  ): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(texts: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

/** Runs a task while no other, in any tab, is using the store. */
export type Exclusive = <T>(task: () => Promise<T>) => Promise<T>;

/** Keeps a long history from being in memory all at once. */
const BATCH = 250;

export const inBatches = <T>(items: readonly T[], size = BATCH): T[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, i) =>
    items.slice(i * size, (i + 1) * size),
  );

export const rowText = (key: string, fields: object): string =>
  JSON.stringify({ ...fields, format: formatFor(key) });

export const openRow = (key: string, text: string | null): Loaded<StoredRow> =>
  text === null ? { state: 'missing' } : upgrade(key, () => JSON.parse(text));

export function validate<T>(
  row: Loaded<StoredRow>,
  schema: z.ZodType<T>,
): Loaded<T> {
  if (row.state !== 'ok') return row;
  const { success, data } = schema.safeParse(row.value);
  return success ? { state: 'ok', value: data } : { state: 'damaged' };
}

/**
 * Rows that are upgraded and validated as they are read. A row of a newer
 * format is never overwritten or removed.
 */
export class Rows {
  constructor(
    private readonly store: KeyValueStore,
    readonly exclusive: Exclusive,
  ) {}

  keys(prefix = ''): Promise<string[]> {
    return this.store.keys(prefix);
  }

  async read<T>(key: string, schema: z.ZodType<T>): Promise<Loaded<T>> {
    return (await this.readMany([key], schema))[0]!;
  }

  readMany<T>(keys: string[], schema: z.ZodType<T>): Promise<Loaded<T>[]> {
    return this.scan(keys, (row) => validate(row, schema));
  }

  /** Reads rows without validating them, and returns what `keep` makes of each. */
  async scan<T>(
    keys: string[],
    keep: (row: Loaded<StoredRow>, key: string) => T,
  ): Promise<T[]> {
    const kept: T[] = [];
    for (const batch of inBatches(keys)) {
      const texts = new Map(await this.store.multiGet(batch));
      for (const key of batch)
        kept.push(keep(openRow(key, texts.get(key) ?? null), key));
    }
    return kept;
  }

  /** Sets these fields of a row, and keeps any others that it has. */
  async write(key: string, fields: object): Promise<void> {
    await this.writeMany([[key, fields]]);
  }

  /** Writes each row whose present state `when` accepts, and returns their keys. */
  async writeMany(
    rows: [key: string, fields: object][],
    when: (present: Loaded<StoredRow>, key: string) => boolean = () => true,
  ): Promise<string[]> {
    const changes = new Map(rows);
    const merged = await this.scan([...changes.keys()], (row, key) => {
      if (!when(row, key)) return [];
      if (row.state === 'newer') throw new Error(`${key} has a newer format`);
      const text = rowText(key, { ...row.value, ...changes.get(key) });
      return [[key, text] satisfies [string, string]];
    });
    const texts = merged.flat();
    if (texts.length > 0) await this.store.multiSet(texts);
    return texts.map(([key]) => key);
  }

  /** Replaces a row whole if `when` accepts its present text, and says whether it did. */
  async replaceText(
    key: string,
    text: string,
    when: (present: string | null) => boolean,
  ): Promise<boolean> {
    const [present] = await this.store.multiGet([key]);
    if (!when(present?.[1] ?? null)) return false;
    await this.store.multiSet([[key, text]]);
    return true;
  }

  async remove(keys: string[]): Promise<void> {
    const states = await this.scan(keys, ({ state }) => state);
    const ours = keys.filter(
      (_, i) => states[i] === 'ok' || states[i] === 'damaged',
    );
    if (ours.length > 0) await this.store.multiRemove(ours);
  }
}
