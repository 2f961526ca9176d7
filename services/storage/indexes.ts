import {
  oldestFirst,
  summariseGroup,
  summaryOf,
  summaryWith,
  withRun,
  type GroupIndex,
  type GroupSummary,
} from '@/core/bests/group';
import { upTo } from '@/core/numbers';
import type { GroupRef, Run, RunRef } from '@/core/run';
import { fullSetupOf } from '@/core/settings';

import type { Reading, Row } from './formats';
import { bestRow, packPage, pageRow } from './indexRows';
import { byGroup, groupKey, pageKey, refIn, runKey } from './keys';
import { inBatches, validate, type Rows } from './rows';
import { runRow } from './runRow';

/** An index is stored in pages, so that a save rewrites only the last one. */
export const PAGE_RUNS = 100;

const pageKeys = (group: GroupRef, runCount: number): string[] =>
  upTo(Math.ceil(runCount / PAGE_RUNS)).map((page) => pageKey(group, page));

const bestKey = (group: GroupRef): string => groupKey('best', group);

const rowCount = ({ runCount, damaged, newer }: GroupSummary): number =>
  runCount + damaged + newer;

/** A run that lies under another run's key is damaged too. */
export function runIn(row: Reading<Row>, key: string): Reading<Run> {
  const run = validate(row, runRow);
  const misplaced = run.value && runKey('run', run.value) !== key;
  return misplaced ? { state: 'damaged' } : run;
}

/** A failure to write derived rows loses nothing: a reader rebuilds them. */
const ignore = (): void => undefined;

/**
 * Each group's `index` and `best` rows, which are derived from its runs. The
 * `best` row is also a seal: it is marked or removed before the runs change,
 * and written last. So after a kill at any point, a group is either right or
 * unsealed, and then it is rebuilt when next read. Callers hold the lock.
 */
export class Indexes {
  constructor(private readonly rows: Rows) {}

  async summary(group: GroupRef): Promise<GroupSummary> {
    const { value } = await this.rows.read(bestKey(group), bestRow);
    return value && (await this.bestOpens(value))
      ? value
      : summariseGroup(await this.rebuild(group));
  }

  /** Every group's summary, checked against its runs' keys and its best. */
  async summaries(): Promise<GroupSummary[]> {
    const runKeys = byGroup(await this.rows.keys('run:'), refIn);
    const names = [...runKeys.keys()].sort();
    const sealed = await this.rows.readMany(names, bestRow);
    const counted = sealed.flatMap(({ value }, i) =>
      value && rowCount(value) === runKeys.get(names[i]!)!.length ? value : [],
    );
    const sound = new Map(
      (await this.withWholeBests(counted)).map((each) => [bestKey(each), each]),
    );
    const summaries: GroupSummary[] = [];
    for (const name of names) {
      summaries.push(
        sound.get(name) ??
          summariseGroup(await this.rebuild(refIn(name), runKeys.get(name))),
      );
    }
    return summaries;
  }

  async sealed(): Promise<GroupSummary[]> {
    const keys = await this.rows.keys('best:');
    const readings = await this.rows.readMany(keys, bestRow);
    return readings.flatMap(({ value }) => value ?? []);
  }

  async read(group: GroupRef): Promise<GroupIndex> {
    const { value: summary } = await this.rows.read(bestKey(group), bestRow);
    if (summary && (await this.bestOpens(summary))) {
      const { best, runCount, lastPlayedAt, ...facts } = summary;
      const keys = pageKeys(group, runCount);
      const pages = await this.rows.readMany(keys, pageRow);
      const runs = pages.flatMap(({ value }) => value ?? []);
      if (runs.length === runCount)
        return { ...facts, runs: runs.sort(oldestFirst) };
    }
    return this.rebuild(group);
  }

  /**
   * Stores one run by `write`, which says whether the run was there before.
   * It never rebuilds, so it takes the same time however many runs are kept.
   */
  async put(run: Run, write: () => Promise<boolean>): Promise<void> {
    const key = bestKey(run);
    const { value: summary } = await this.rows.read(key, bestRow);
    // Full storage refuses this mark before anything has changed, so the group
    // stays sealed and needs no rebuilding.
    if (summary) await this.rows.write(key, { unsealed: true });
    const known = await write().catch(async (error: unknown) => {
      if (summary)
        await this.rows.write(key, { unsealed: false }).catch(ignore);
      throw error;
    });
    if (summary) await this.extend(summary, run, known).catch(ignore);
  }

  /** Takes runs of one group out of its index, as `remove` deletes them. */
  async drop(doomed: RunRef[], remove: () => Promise<void>): Promise<void> {
    const index = await this.read(doomed[0]!);
    const ids = new Set(doomed.map(({ id }) => id));
    const runs = index.runs.filter(({ id }) => !ids.has(id));
    await this.replace([{ ...index, runs }], async () => {
      await remove();
      await this.rows.remove(pageKeys(index, index.runs.length));
    });
  }

  /** Calls `write` to change some groups' runs, and stores their new indexes. */
  async replace(
    indexes: GroupIndex[],
    write: () => Promise<unknown>,
  ): Promise<void> {
    await this.rows.remove(indexes.map(bestKey));
    await write();
    await this.seal(indexes).catch(ignore);
  }

  async rebuild(group: GroupRef, runKeys?: string[]): Promise<GroupIndex> {
    const { algoVersion, setupSignature } = group;
    const index: GroupIndex = {
      algoVersion,
      setupSignature,
      setup: null,
      runs: [],
      damaged: 0,
      newer: 0,
    };
    const keys = runKeys ?? (await this.rows.keys(groupKey('run', group)));
    if (keys.length === 0) {
      await this.rows.remove([bestKey(group)]).catch(ignore);
      return index;
    }
    await this.rows.scan(keys, (row, key) => {
      const { state, value: run } = runIn(row, key);
      if (!run) return void index[state === 'newer' ? 'newer' : 'damaged']++;
      index.setup ??= fullSetupOf(run.setup);
      index.runs.push(summaryOf(run));
    });
    index.runs.sort(oldestFirst);
    await this.replace([index], async () => undefined).catch(ignore);
    return index;
  }

  private async bestOpens({ best, ...group }: GroupSummary): Promise<boolean> {
    if (!best) return true;
    const key = runKey('run', { ...group, id: best.id });
    const [run] = await this.rows.scan([key], runIn);
    return run?.value?.total === best.total;
  }

  /**
   * Leaves out the summaries whose best run has been cut short or has gone. The
   * check is a light one, and skips tapes, of which there can be thousands.
   */
  private async withWholeBests(
    summaries: GroupSummary[],
  ): Promise<GroupSummary[]> {
    const checked = summaries.filter(({ best, setup }) => best && !setup?.tape);
    const totals = await this.rows.scan(
      checked.map((each) => runKey('run', { ...each, id: each.best!.id })),
      ({ value }) => Array.isArray(value?.results) && value.total,
    );
    const wrong = checked.filter(({ best }, i) => totals[i] !== best!.total);
    return summaries.filter((summary) => !wrong.includes(summary));
  }

  /** Seals a group again with one run added, or one of its latest ended. */
  private async extend(
    summary: GroupSummary,
    run: Run,
    known: boolean,
  ): Promise<void> {
    const runCount = summary.runCount + Number(!known);
    const lastPage = Math.max(0, Math.ceil(runCount / PAGE_RUNS) - 1);
    const key = pageKey(run, lastPage);
    const { value: page = [] } = await this.rows.read(key, pageRow);
    const listed = page.slice(0, summary.runCount - lastPage * PAGE_RUNS);
    const runs = withRun(listed, run);
    // Rare cases are left to a rebuild: a page is lost, the run is not on the
    // last page, or it was the best and may no longer be.
    const fits = lastPage * PAGE_RUNS + runs.length === runCount;
    if (!fits || summary.best?.id === run.id) return;
    await this.rows.write(key, packPage(runs));
    await this.rows.write(bestKey(run), {
      ...summaryWith(summary, run, runCount),
      unsealed: false,
    });
  }

  private async seal(indexes: GroupIndex[]): Promise<void> {
    // Format 1 kept each index in one row.
    await this.rows.remove(indexes.map((index) => groupKey('index', index)));
    const pages = indexes.flatMap((index) =>
      inBatches(index.runs, PAGE_RUNS).map((runs, page): [string, object] => [
        pageKey(index, page),
        packPage(runs),
      ]),
    );
    await this.rows.writeMany(pages);
    await this.rows.writeMany(
      indexes
        .map(summariseGroup)
        .filter((summary) => rowCount(summary) > 0)
        .map((summary) => [bestKey(summary), summary]),
    );
  }
}
