import * as z from 'zod';

import { compareText } from '@/core/bests/group';

import type { Rows } from './rows';

const PREFIX = 'tape:';

const tapeRow = z.object({
  name: z.string().default(''),
  openedAt: z.iso.datetime(),
  listed: z.boolean(),
});

export type KeptTape = z.infer<typeof tapeRow> & { code: string };

/** The tapes that were made or opened on this device, with their names. */
export class KeptTapes {
  constructor(private readonly rows: Rows) {}

  /** The one that was opened last comes first. */
  async all(): Promise<KeptTape[]> {
    const keys = await this.rows.keys(PREFIX);
    return (await this.rows.readMany(keys, tapeRow))
      .flatMap(({ value }, i) =>
        value ? { ...value, code: keys[i]!.slice(PREFIX.length) } : [],
      )
      .sort((a, b) => compareText(b.openedAt, a.openedAt));
  }

  /** A tape that is opened without a name keeps the one that it has. */
  keep(code: string, name?: string): Promise<unknown> {
    return this.change(code, {
      ...(name !== undefined && { name }),
      openedAt: new Date().toISOString(),
      listed: true,
    });
  }

  /** Its name stays, since its runs go by it. */
  unlist(code: string): Promise<unknown> {
    return this.change(code, { listed: false });
  }

  private change(code: string, fields: Partial<KeptTape>): Promise<unknown> {
    return this.rows.exclusive(() => this.rows.write(PREFIX + code, fields));
  }
}
