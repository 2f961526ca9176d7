import * as z from 'zod';

import { refOf, type RunRef } from '@/core/run';

import { runKey } from './keys';
import type { Rows } from './rows';

export const pendingRow = z.object({
  run: z.object({
    id: z.string(),
    algoVersion: z.int(),
    setupSignature: z.string(),
  }),
  /** The account that queued it. It is sent for no other. */
  userId: z.string(),
  attempts: z.int(),
  /** The server's words, or null if the last try got no answer. */
  lastError: z.string().nullable(),
  /** The end of the server's Retry-After, in milliseconds since 1970, or 0. */
  notBefore: z.number(),
  /** The end of the entry's own wait, or 0. Format 1 has none. */
  retryAt: z.number().default(0),
});
export type PendingPublish = z.infer<typeof pendingRow>;

const REFUSED = 'refused:';

/** The runs waiting to be published, one key each. */
export class PublishQueue {
  private readonly listeners = new Set<() => void>();

  constructor(private readonly rows: Rows) {}

  /** Calls back after each change, until told to stop. */
  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  find(run: RunRef): Promise<PendingPublish | null> {
    return this.rows.exclusive(() => this.read(run));
  }

  entries(): Promise<PendingPublish[]> {
    return this.rows.exclusive(async () => {
      const keys = await this.rows.keys('queued:');
      const readings = await this.rows.readMany(keys, pendingRow);
      return readings.flatMap(({ value }) => value ?? []);
    });
  }

  async entriesOf(userId: string): Promise<PendingPublish[]> {
    return (await this.entries()).filter((entry) => entry.userId === userId);
  }

  /** Replaces a run's entry, as it stands now, by what `next` makes of it. */
  async change(
    run: RunRef,
    next: (present: PendingPublish | null) => PendingPublish | null,
  ): Promise<void> {
    const key = runKey('queued', run);
    await this.rows.exclusive(async () => {
      const entry = next(await this.read(run));
      await (entry ? this.rows.write(key, entry) : this.rows.remove([key]));
    });
    this.listeners.forEach((listener) => listener());
  }

  /** Leaves an entry gone if its run was deleted meanwhile. */
  update(
    run: RunRef,
    next: (present: PendingPublish) => PendingPublish,
  ): Promise<void> {
    return this.change(run, (present) => present && next(present));
  }

  drop(run: RunRef): Promise<void> {
    return this.change(run, () => null);
  }

  /** The runs that the server refused, until their Review has shown why. */
  unseenRefusals(): Promise<RunRef[]> {
    return this.rows.exclusive(async () => {
      const keys = await this.rows.keys(REFUSED);
      const readings = await this.rows.readMany(keys, pendingRow.shape.run);
      return readings.flatMap(({ value }) => value ?? []);
    });
  }

  async noteRefusal(run: RunRef): Promise<void> {
    const key = REFUSED + run.id;
    await this.rows.exclusive(() => this.rows.write(key, refOf(run)));
  }

  forgetRefusal({ id }: RunRef): Promise<void> {
    return this.rows.exclusive(() => this.rows.remove([REFUSED + id]));
  }

  private async read(run: RunRef): Promise<PendingPublish | null> {
    const { value } = await this.rows.read(runKey('queued', run), pendingRow);
    return value ?? null;
  }
}
