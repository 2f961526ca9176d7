import type { GroupRef, RunRef } from '@/core/run';

import { runIn, type Indexes } from './indexes';
import { byGroup, GROUP_KINDS, groupKey, refIn, runKey } from './keys';
import type { Rows } from './rows';
import type { Spares } from './spares';

/**
 * The ways of deleting runs. Each takes the lock itself, and also deletes the
 * runs' spares and their entries in the publish queue.
 */
export class Deletions {
  constructor(
    private readonly rows: Rows,
    private readonly indexes: Indexes,
    private readonly spares?: Spares,
  ) {}

  async runs(refs: readonly RunRef[]): Promise<void> {
    for (const doomed of byGroup(refs, (ref) => ref).values()) {
      await this.rows.exclusive(() =>
        this.indexes.drop(doomed, () => this.removeRuns(doomed)),
      );
    }
  }

  damagedRuns(group: GroupRef): Promise<void> {
    return this.rows.exclusive(async () => {
      const damaged = await this.rows.scan(
        await this.rows.keys(groupKey('run', group)),
        (row, key) => (runIn(row, key).state === 'damaged' ? refIn(key) : []),
      );
      await this.rows.remove([groupKey('best', group)]);
      await this.removeRuns(damaged.flat());
    });
  }

  group(group: GroupRef): Promise<void> {
    return this.removeUnder(GROUP_KINDS.map((kind) => groupKey(kind, group)));
  }

  /** The `progress` rows are derived from the runs, so they go too. */
  everything(): Promise<void> {
    return this.removeUnder(
      [...GROUP_KINDS, 'progress'].map((kind) => `${kind}:`),
    );
  }

  private removeRuns(refs: readonly RunRef[]): Promise<void> {
    const keys = refs.map((ref) => runKey('run', ref));
    keys.forEach((key) => this.spares?.drop(key));
    return this.rows.remove([
      ...refs.map((ref) => runKey('queued', ref)),
      ...keys,
    ]);
  }

  private removeUnder(prefixes: string[]): Promise<void> {
    return this.rows.exclusive(async () => {
      for (const prefix of prefixes) {
        this.spares?.drop(prefix);
        await this.rows.remove(await this.rows.keys(prefix));
      }
    });
  }
}
