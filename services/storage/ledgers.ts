import {
  oldestFirst,
  standingOf,
  summaryOf,
  type Ledger,
  type Standing,
} from '@/core/bests/group';
import type { GroupRef } from '@/core/run';
import { setupOf } from '@/core/settings';

import { groupKey, groupsIn, runKey } from './keys';
import { bestRow, indexRow, packIndex } from './ledgerRows';
import type { Rows } from './rows';
import { runRow } from './runRow';

const briefRow = runRow.transform((run) => ({
  key: runKey('run', run),
  summary: summaryOf(run),
  setup: run.setup,
}));

const rowCount = ({ runCount, damaged, newer }: Standing): number =>
  runCount + damaged + newer;

/**
 * Each group's `index` and `best` rows, which are derived from its runs. The
 * `best` row is also a seal: it is removed before the runs change and written
 * last. So after a kill at any point, a group is either right or unsealed, and
 * an unsealed one is rebuilt when next read. Callers hold the store's lock.
 */
export class Ledgers {
  constructor(private readonly rows: Rows) {}

  async standing(group: GroupRef): Promise<Standing> {
    const { value } = await this.rows.read(groupKey('best', group), bestRow);
    return value ?? standingOf(await this.rebuild(group));
  }

  /** Every group's standing, checked against the number of its runs' keys. */
  async standings(): Promise<Standing[]> {
    const keys = await this.rows.keys();
    const groups = groupsIn(keys);
    const sealed = await this.rows.readMany(
      groups.map(({ group }) => groupKey('best', group)),
      bestRow,
    );
    const standings: Standing[] = [];
    for (const [i, { group, runRows }] of groups.entries()) {
      const stored = sealed[i]?.value;
      standings.push(
        stored && rowCount(stored) === runRows
          ? stored
          : standingOf(await this.rebuild(group, keys)),
      );
    }
    return standings.filter((standing) => rowCount(standing) > 0);
  }

  async read(group: GroupRef): Promise<Ledger> {
    const best = await this.rows.read(groupKey('best', group), bestRow);
    const index = await this.rows.read(groupKey('index', group), indexRow);
    if (!best.value || index.value?.length !== best.value.runCount) {
      return this.rebuild(group);
    }
    const { algoVersion, setupSignature, setup, damaged, newer } = best.value;
    const runs = index.value;
    return { algoVersion, setupSignature, setup, damaged, newer, runs };
  }

  /** Changes a group's runs by `write`; `edit` is that change to its ledger. */
  async change(
    group: GroupRef,
    write: () => Promise<unknown>,
    edit: (ledger: Ledger) => Ledger,
  ): Promise<void> {
    const ledger = await this.read(group);
    await this.rows.remove([groupKey('best', group)]);
    await write();
    await this.seal(edit(ledger));
  }

  async rebuild(group: GroupRef, allKeys?: string[]): Promise<Ledger> {
    const prefix = `${groupKey('run', group)}:`;
    const keys = (allKeys ?? (await this.rows.keys())).filter((key) =>
      key.startsWith(prefix),
    );
    const readings = await this.rows.readMany(keys, briefRow);
    const sound = readings.flatMap(({ value }, i) =>
      value && value.key === keys[i] ? [value] : [],
    );
    const newer = readings.filter(({ state }) => state === 'newer').length;
    const ledger = {
      algoVersion: group.algoVersion,
      setupSignature: group.setupSignature,
      setup: sound[0] ? setupOf(sound[0].setup) : null,
      runs: sound.map(({ summary }) => summary).sort(oldestFirst),
      damaged: keys.length - sound.length - newer,
      newer,
    };
    await this.seal(ledger);
    return ledger;
  }

  /** A failure here loses nothing: the group stays unsealed. */
  private async seal(ledger: Ledger): Promise<void> {
    const standing = standingOf(ledger);
    const best = groupKey('best', ledger);
    const index = groupKey('index', ledger);
    try {
      await this.rows.remove([best]);
      if (rowCount(standing) === 0) return await this.rows.remove([index]);
      await this.rows.write(index, packIndex(ledger.runs));
      await this.rows.write(best, standing);
    } catch {
      // The next reader rebuilds it.
    }
  }
}
