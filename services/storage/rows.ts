import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type * as z from 'zod';

/** Every stored row is a JSON object that carries this as `format`. */
const STORED_FORMAT = 1;

export type KeyValueStore = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'multiGet' | 'multiRemove' | 'setItem'
>;

/** Runs a task while no other, in any tab, is using the store. */
export type Exclusive = <T>(task: () => Promise<T>) => Promise<T>;

export type Reading<T> =
  | { state: 'ok'; value: T }
  | { state: 'missing' | 'damaged' | 'newer'; value?: undefined };

/** Keeps a long history from being in memory all at once. */
const BATCH = 250;

function open(text: string | null): Reading<object> {
  if (text === null) return { state: 'missing' };
  try {
    const value: { format?: unknown } = JSON.parse(text);
    if (value.format === STORED_FORMAT) return { state: 'ok', value };
    const newer =
      typeof value.format === 'number' && value.format > STORED_FORMAT;
    return { state: newer ? 'newer' : 'damaged' };
  } catch {
    return { state: 'damaged' };
  }
}

/** Versioned, validated rows. One from a newer format is never touched. */
export class Rows {
  constructor(
    private readonly store: KeyValueStore,
    readonly exclusive: Exclusive,
  ) {}

  async keys(prefix = ''): Promise<string[]> {
    const keys = await this.store.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix));
  }

  async read<T>(key: string, schema: z.ZodType<T>): Promise<Reading<T>> {
    return (await this.readMany([key], schema))[0]!;
  }

  readMany<T>(keys: string[], schema: z.ZodType<T>): Promise<Reading<T>[]> {
    return this.scan(keys, (row): Reading<T> => {
      if (row.state !== 'ok') return row;
      const { success, data } = schema.safeParse(row.value);
      return success ? { state: 'ok', value: data } : { state: 'damaged' };
    });
  }

  /** Returns false, and writes nothing, if `when` rejects the present row. */
  async write(
    key: string,
    value: object,
    when: (present: object | undefined) => boolean = () => true,
  ): Promise<boolean> {
    const [present] = await this.scan([key], (row) => row);
    if (present?.state === 'newer')
      throw new Error(`${key} has a newer format`);
    if (!when(present?.value)) return false;
    const row = { format: STORED_FORMAT, ...value };
    await this.store.setItem(key, JSON.stringify(row));
    return true;
  }

  async remove(keys: string[]): Promise<void> {
    const states = await this.scan(keys, ({ state }) => state);
    const ours = keys.filter(
      (_, i) => states[i] === 'ok' || states[i] === 'damaged',
    );
    if (ours.length > 0) await this.store.multiRemove(ours);
  }

  private async scan<T>(
    keys: string[],
    digest: (row: Reading<object>) => T,
  ): Promise<T[]> {
    const digests: T[] = [];
    for (let from = 0; from < keys.length; from += BATCH) {
      const batch = keys.slice(from, from + BATCH);
      const texts = new Map(await this.store.multiGet(batch));
      for (const key of batch)
        digests.push(digest(open(texts.get(key) ?? null)));
    }
    return digests;
  }
}
