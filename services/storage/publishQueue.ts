import * as z from 'zod';

import type { RunRef } from '@/core/run';

import { runKey } from './keys';
import type { Rows } from './rows';

const pendingRow = z.object({
  run: z.object({
    id: z.string(),
    algoVersion: z.int(),
    setupSignature: z.string(),
  }),
  /** The account that queued it. It is sent for no other. */
  userId: z.string(),
  attempts: z.int(),
  lastError: z.string().nullable(),
  /** From the server's Retry-After, in milliseconds since 1970. */
  notBefore: z.number(),
});
export type PendingPublish = z.infer<typeof pendingRow>;

/** The runs waiting to be published, one key each. */
export class PublishQueue {
  constructor(private readonly rows: Rows) {}

  async find(run: RunRef): Promise<PendingPublish | null> {
    const { value } = await this.rows.read(runKey('queued', run), pendingRow);
    return value ?? null;
  }

  async entriesOf(userId: string): Promise<PendingPublish[]> {
    const keys = await this.rows.keys('queued:');
    const readings = await this.rows.readMany(keys, pendingRow);
    return readings.flatMap(({ value }) =>
      value?.userId === userId ? [value] : [],
    );
  }

  async put(entry: PendingPublish): Promise<void> {
    await this.write(entry, () => true);
  }

  /** Leaves an entry gone if its run was deleted meanwhile. */
  async update(entry: PendingPublish): Promise<void> {
    await this.write(entry, Boolean);
  }

  drop(run: RunRef): Promise<void> {
    return this.rows.exclusive(() => this.rows.remove([runKey('queued', run)]));
  }

  private write(
    entry: PendingPublish,
    when: (present: object | undefined) => boolean,
  ): Promise<boolean> {
    const key = runKey('queued', entry.run);
    return this.rows.exclusive(() => this.rows.write(key, entry, when));
  }
}
