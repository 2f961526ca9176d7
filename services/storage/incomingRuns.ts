import * as z from 'zod';

import type { Run } from '@/core/run';

import type { Row } from './formats';
import { runKey } from './keys';
import { validate, type Reading, type Rows } from './rows';
import { runRow } from './runRow';

/** This halves the time of a check on a phone. A page may not make code from text. */
const quickRunRow = z.config().jitless ? runRow : z.compile(runRow);

/** A run that lies under another run's key is damaged too. */
export function runIn(row: Reading<Row>, key: string): Reading<Run> {
  const run = validate(row, quickRunRow);
  const misplaced = run.value && runKey('run', run.value) !== key;
  return misplaced ? { state: 'damaged' } : run;
}

/** A run from elsewhere, with its row, which may have fields unknown here. */
export interface IncomingRun {
  run: Run;
  row: Row;
}

export function incomingRunIn(row: Reading<Row>): Reading<IncomingRun> {
  const run = validate(row, quickRunRow);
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
