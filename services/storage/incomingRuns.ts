import { oldestFirst, summaryOf, type GroupIndex } from '@/core/bests/group';
import type { Run } from '@/core/run';
import { fullSetupOf } from '@/core/settings';

import type { Row } from './formats';
import { runIn, type Indexes } from './indexes';
import { byGroup, runKey } from './keys';
import { validate, type Reading, type Rows } from './rows';
import { runRow } from './runRow';

/** A run from elsewhere, with its row, which may have fields unknown here. */
export interface IncomingRun {
  run: Run;
  row: Row;
}

export function incomingRunIn(row: Reading<Row>): Reading<IncomingRun> {
  const run = validate(row, runRow);
  return run.state === 'ok'
    ? { state: 'ok', value: { run: run.value, row: row.value! } }
    : run;
}

const keyOf = ({ run }: IncomingRun): string => runKey('run', run);

const goesFurther = (run: Run, checkpoint: Run): boolean =>
  run.ending !== 'unfinished' ||
  run.endedAtMs > checkpoint.endedAtMs ||
  run.entries.length > checkpoint.entries.length;

/** Only a missing or damaged run, or an earlier checkpoint, is ever replaced. */
const improves = (run: Run, kept: Reading<Run>): boolean =>
  kept.value
    ? kept.value.ending === 'unfinished' && goesFurther(run, kept.value)
    : kept.state !== 'newer';

/** Those of these runs that would add something to the history. */
export async function lacking(
  rows: Rows,
  incoming: readonly IncomingRun[],
): Promise<IncomingRun[]> {
  const kept = await rows.scan(incoming.map(keyOf), runIn);
  return incoming.filter(({ run }, i) => improves(run, kept[i]!));
}

function indexWith(index: GroupIndex, added: Run[]): GroupIndex {
  const ids = new Set(added.map(({ id }) => id));
  const others = index.runs.filter(({ id }) => !ids.has(id));
  return {
    ...index,
    setup: fullSetupOf(added[0]!.setup),
    runs: [...others, ...added.map(summaryOf)].sort(oldestFirst),
  };
}

/** Stores the runs that are lacking, all in one change. Callers hold the lock. */
export async function merge(
  rows: Rows,
  indexes: Indexes,
  batch: readonly IncomingRun[],
): Promise<void> {
  const incoming = await lacking(rows, batch);
  const runs = incoming.map(({ run }) => run);
  const merged = await Promise.all(
    [...byGroup(runs, (run) => run).values()].map(async (added) =>
      indexWith(await indexes.read(added[0]!), added),
    ),
  );
  await indexes.replace(merged, () =>
    rows.writeMany(incoming.map((each) => [keyOf(each), each.row])),
  );
  // An incoming run may have mended a damaged run.
  for (const index of merged)
    if (index.damaged > 0) await indexes.rebuild(index);
}
