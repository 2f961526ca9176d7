import {
  oldestFirst,
  summariseGroup,
  summaryOf,
  type GroupIndex,
  type GroupSummary,
} from '@/core/bests/group';
import type { GroupRef } from '@/core/run';
import { fullSetupOf } from '@/core/settings';

import { groupKey, groupsIn, runKey } from './keys';
import { bestRow, indexRow, packIndex } from './indexRows';
import type { Rows } from './rows';
import { runRow } from './runRow';

const briefRow = runRow.transform((run) => ({
  key: runKey('run', run),
  summary: summaryOf(run),
  setup: run.setup,
}));

const rowCount = ({ runCount, damaged, newer }: GroupSummary): number =>
  runCount + damaged + newer;

/**
 * Each group's `index` and `best` rows, which are derived from its runs. The
 * `best` row is also a seal: it is removed before the runs change and written
 * last. So after a kill at any point, a group is either right or unsealed, and
 * an unsealed one is rebuilt when next read. Callers hold the store's lock.
 */
export class Indexes {
  constructor(private readonly rows: Rows) {}

  async summary(group: GroupRef): Promise<GroupSummary> {
    const { value } = await this.rows.read(groupKey('best', group), bestRow);
    return value ?? summariseGroup(await this.rebuild(group));
  }

  /** Every group's summary, checked against the number of its runs' keys. */
  async summaries(): Promise<GroupSummary[]> {
    const keys = await this.rows.keys();
    const groups = groupsIn(keys);
    const sealed = await this.rows.readMany(
      groups.map(({ group }) => groupKey('best', group)),
      bestRow,
    );
    const summaries: GroupSummary[] = [];
    for (const [i, { group, runRows }] of groups.entries()) {
      const stored = sealed[i]?.value;
      summaries.push(
        stored && rowCount(stored) === runRows
          ? stored
          : summariseGroup(await this.rebuild(group, keys)),
      );
    }
    return summaries.filter((summary) => rowCount(summary) > 0);
  }

  async read(group: GroupRef): Promise<GroupIndex> {
    const best = await this.rows.read(groupKey('best', group), bestRow);
    const listed = await this.rows.read(groupKey('index', group), indexRow);
    if (!best.value || listed.value?.length !== best.value.runCount) {
      return this.rebuild(group);
    }
    const { algoVersion, setupSignature, setup, damaged, newer } = best.value;
    const runs = listed.value;
    return { algoVersion, setupSignature, setup, damaged, newer, runs };
  }

  /** Changes a group's runs by `write`; `edit` is that change to its index. */
  async change(
    group: GroupRef,
    write: () => Promise<unknown>,
    edit: (index: GroupIndex) => GroupIndex,
  ): Promise<void> {
    const index = await this.read(group);
    await this.rows.remove([groupKey('best', group)]);
    await write();
    await this.seal(edit(index));
  }

  async rebuild(group: GroupRef, allKeys?: string[]): Promise<GroupIndex> {
    const prefix = `${groupKey('run', group)}:`;
    const keys = (allKeys ?? (await this.rows.keys())).filter((key) =>
      key.startsWith(prefix),
    );
    const readings = await this.rows.readMany(keys, briefRow);
    const sound = readings.flatMap(({ value }, i) =>
      value && value.key === keys[i] ? [value] : [],
    );
    const newer = readings.filter(({ state }) => state === 'newer').length;
    const index = {
      algoVersion: group.algoVersion,
      setupSignature: group.setupSignature,
      setup: sound[0] ? fullSetupOf(sound[0].setup) : null,
      runs: sound.map(({ summary }) => summary).sort(oldestFirst),
      damaged: keys.length - sound.length - newer,
      newer,
    };
    await this.seal(index);
    return index;
  }

  /** A failure here loses nothing: the group stays unsealed. */
  private async seal(index: GroupIndex): Promise<void> {
    const summary = summariseGroup(index);
    const best = groupKey('best', index);
    const indexKey = groupKey('index', index);
    try {
      await this.rows.remove([best]);
      if (rowCount(summary) === 0) return await this.rows.remove([indexKey]);
      await this.rows.write(indexKey, packIndex(index.runs));
      await this.rows.write(best, summary);
    } catch {
      // The next reader rebuilds it.
    }
  }
}
