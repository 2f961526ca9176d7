import * as z from 'zod';

import { compareText } from '@/core/bests/group';

import type { Rows } from './rows';

const PREFIX = 'tape:';

const tapeRow = z.object({
  name: z.string().default(''),
  openedAt: z.string().default(''),
  listed: z.boolean().default(false),
  /** The operators who want no reminder to hand it in. Null is the guest. */
  dismissedBy: z.array(z.string().nullable()).default([]),
});

type TapeFields = z.infer<typeof tapeRow>;
export type KeptTape = TapeFields & { code: string };

/** The tapes that were made or opened on this device, with their names. */
export class KeptTapes {
  constructor(
    private readonly rows: Rows,
    private readonly onChange?: () => Promise<void>,
  ) {}

  /** The one that was opened last comes first. */
  async all(): Promise<KeptTape[]> {
    const keys = await this.rows.keys(PREFIX);
    return (await this.rows.readMany(keys, tapeRow))
      .flatMap(({ value }, i) =>
        value ? { ...value, code: keys[i]!.slice(PREFIX.length) } : [],
      )
      .sort((a, b) => compareText(b.openedAt, a.openedAt));
  }

  /** A link's name is taken only for a tape that has none, since the link may be old. */
  keep(code: string, linkedName: string): Promise<void> {
    return this.change(code, ({ name }) => ({
      name: name || linkedName,
      openedAt: new Date().toISOString(),
      listed: true,
    }));
  }

  rename(code: string, name: string): Promise<void> {
    return this.change(code, () => ({ name }));
  }

  /** Its name stays, since its runs go by it. */
  unlist(code: string): Promise<void> {
    return this.change(code, () => ({ listed: false }));
  }

  dismissReminder(code: string, operator: string | null): Promise<void> {
    return this.change(code, ({ dismissedBy }) => ({
      dismissedBy: [...dismissedBy, operator],
    }));
  }

  private async change(
    code: string,
    changed: (present: TapeFields) => Partial<TapeFields>,
  ): Promise<void> {
    const key = PREFIX + code;
    await this.rows.exclusive(async () => {
      const { value = tapeRow.parse({}) } = await this.rows.read(key, tapeRow);
      await this.rows.write(key, changed(value));
    });
    await this.onChange?.();
  }
}
