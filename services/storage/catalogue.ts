import type { GroupIndex } from '@/core/bests/group';
import { sum } from '@/core/numbers';
import type { Digest } from '@/core/progress/digest';
import type { GroupRef, Run, RunRef } from '@/core/run';

import {
  GroupDigests,
  PAGE_RUNS,
  digestPageRow,
  type PageChange,
} from './groupDigests';
import { runIn } from './incomingRuns';
import { prefixOf, refIn } from './keys';
import type { Rows } from './rows';

/** How far a reading has come. The indexes lack the runs that are unread. */
export interface Step {
  runsRead: number;
  runCount: number;
  indexes(): GroupIndex<Digest>[];
}

function groupIn(
  groups: Map<string, GroupDigests>,
  prefix: string,
): GroupDigests {
  if (!groups.has(prefix)) groups.set(prefix, new GroupDigests(prefix));
  return groups.get(prefix)!;
}

/**
 * The digest of every stored run, so that no list needs the runs themselves.
 * An ended run's digest holds for good, so it is stored, in a page of its group.
 * There is one repair: a page that names a run which is not stored is dropped,
 * and a run that no page names is read. So any page may be lost at any time.
 * Callers hold the lock.
 */
export class Catalogue {
  /** The groups that have been opened, by the prefix of their runs' keys. */
  private readonly groups = new Map<string, GroupDigests>();
  private allOpened = false;

  constructor(private readonly rows: Rows) {}

  /** Forgets what is in memory of one group, or of all. */
  close(only?: GroupRef): void {
    if (only) this.groups.delete(prefixOf('run', only));
    else this.groups.clear();
    this.allOpened = false;
  }

  /** Reads a few of the runs that have no digest, in one group or in all. */
  async step(only?: GroupRef): Promise<Step> {
    const groups = await this.open(only);
    const changed: PageChange[] = [];
    let room = PAGE_RUNS;
    for (const group of groups) {
      if (room === 0 || group.unread.size === 0) continue;
      const ids = Array.from(group.unread).slice(0, room);
      const keys = ids.map((id) => group.prefix + id);
      // Each run is let go before the next is parsed, which spares the collector.
      await this.rows.scan(keys, (row, key) => {
        const run = runIn(row, key);
        if (run.state === 'ok') changed.push(...group.add(run.value));
        else group.enter(key.slice(group.prefix.length), run.state);
      });
      room -= ids.length;
    }
    await this.store(changed);
    return {
      runsRead: sum(groups.map(({ read }) => read.size)),
      runCount: sum(groups.map(({ read, unread }) => read.size + unread.size)),
      indexes: () => groups.map((group) => group.index()),
    };
  }

  /** Takes in runs that have just been stored. */
  async add(runs: readonly Run[]): Promise<void> {
    const changed: PageChange[] = [];
    for (const run of runs) {
      const [group] = await this.open(run);
      changed.push(...group!.add(run));
    }
    await this.store(changed);
  }

  /** Drops the pages that name these runs, which are about to change or go. */
  async drop(refs: readonly RunRef[]): Promise<void> {
    const ids = new Set(refs.map(({ id }) => id));
    const groups = new Map(refs.map((ref) => [prefixOf('run', ref), ref]));
    for (const ref of groups.values()) {
      const keys = await this.rows.keys(prefixOf('digests', ref));
      const pages = await this.rows.readMany(keys, digestPageRow);
      this.close(ref);
      await this.rows.remove(
        keys.filter((_, i) =>
          pages[i]!.value?.digests.some(({ id }) => ids.has(id)),
        ),
      );
    }
  }

  /** Whether a run is listed as one that can be opened. */
  async lists(ref: RunRef): Promise<boolean> {
    const [group] = await this.open(ref);
    return typeof group!.read.get(ref.id) === 'object';
  }

  /** With storage full, the digests last until the app closes. */
  private async store(changed: PageChange[]): Promise<void> {
    await this.rows.writeMany(changed).catch(() => undefined);
  }

  private async open(only?: GroupRef): Promise<GroupDigests[]> {
    const prefix = prefixOf('run', only);
    if (!this.allOpened && !this.groups.has(prefix)) await this.compare(only);
    if (only) return [groupIn(this.groups, prefix)];
    this.allOpened = true;
    return Array.from(this.groups.values());
  }

  /** Holds the pages of the groups that are not open against their runs' keys. */
  private async compare(only?: GroupRef): Promise<void> {
    const found = new Map<string, GroupDigests>();
    (await this.rows.keys(prefixOf('run', only))).forEach((key) => {
      const idAt = key.lastIndexOf(':') + 1;
      groupIn(found, key.slice(0, idAt)).unread.add(key.slice(idAt));
    });
    const keys = (await this.rows.keys(prefixOf('digests', only))).filter(
      (key) => !this.groups.has(prefixOf('run', refIn(key))),
    );
    const pages = await this.rows.readMany(keys, digestPageRow);
    const wrong: string[] = [];
    keys.forEach((key, i) => {
      const group = groupIn(found, prefixOf('run', refIn(key)));
      const page = pages[i]!.value;
      if (page?.digests.every(({ id }) => group.unread.has(id)))
        group.takePage(key, page);
      else wrong.push(key);
    });
    await this.rows.remove(wrong).catch(() => undefined);
    found.forEach((group, prefix) => {
      if (!this.groups.has(prefix)) this.groups.set(prefix, group);
    });
  }
}
