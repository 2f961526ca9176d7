import * as z from 'zod';

import type { Run } from '@/core/run';

import type { StoredRow } from './formats';
import { runKey } from './keys';
import { validate, type Loaded } from './rows';
import { runRow } from './runRow';

/** This halves the time of a check on a phone. A page may not make code from text. */
const quickRunRow = z.config().jitless ? runRow : z.compile(runRow);

/** A run that lies under another run's key is damaged too. */
export function runIn(row: Loaded<StoredRow>, key: string): Loaded<Run> {
  const run = validate(row, quickRunRow);
  const misplaced = run.value && runKey('run', run.value) !== key;
  return misplaced ? { state: 'damaged' } : run;
}

/** A run from elsewhere, with its row, which may have fields unknown here. */
export interface IncomingRun {
  run: Run;
  row: StoredRow;
}

export function incomingRunIn(row: Loaded<StoredRow>): Loaded<IncomingRun> {
  const run = validate(row, quickRunRow);
  return run.state === 'ok'
    ? { state: 'ok', value: { run: run.value, row: row.value! } }
    : run;
}

const goesFurther = (run: Run, checkpoint: Run): boolean =>
  run.ending !== 'unfinished' ||
  run.endedAtMs > checkpoint.endedAtMs ||
  run.entries.length > checkpoint.entries.length;

/** Only a missing or damaged run, or an earlier checkpoint, is ever replaced. */
export function improves(run: Run, present: Loaded<StoredRow>): boolean {
  const { state, value: kept } = runIn(present, runKey('run', run));
  return kept
    ? kept.ending === 'unfinished' && goesFurther(run, kept)
    : state !== 'newer';
}
