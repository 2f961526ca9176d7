import { IMPAIRMENTS } from '@/constants/settings';
import type { Cell } from '@/core/csv';
import type { CallerResult, Run } from '@/core/run';

const seconds = (ms: number | null | undefined): number | null =>
  typeof ms === 'number' ? ms / 1000 : null;

const RUN_COLUMNS: Record<string, (run: Run) => Cell> = {
  // Spreadsheets read this form as a date and time, and the ISO one as text.
  run_started_utc: (run) => run.startedAt.slice(0, 19).replace('T', ' '),
  run_id: (run) => run.id,
  run_complete: (run) => (run.complete ? 'yes' : 'no'),
  run_total: (run) => run.total,
  mode: ({ setup }) => setup.mode,
  tape: ({ setup }) => setup.tape,
  call_source: ({ setup }) => setup.callSource,
  callers: ({ setup }) => setup.callers,
  base_wpm: ({ setup }) => setup.baseWpm,
  farnsworth_wpm: ({ setup }) => setup.farnsworthWpm,
  run_length_sec: ({ setup }) => setup.runLengthSec,
  repeats: ({ setup }) => setup.repeats ?? 'unlimited',
  ...Object.fromEntries(
    IMPAIRMENTS.map((name) => [name, ({ setup }: Run) => setup[name]]),
  ),
};

const CALLER_COLUMNS: Record<string, (caller: CallerResult) => Cell> = {
  call: (caller) => caller.call,
  result: (caller) => (caller.cutOff ? 'cut off' : caller.status),
  wpm: (caller) => caller.wpm,
  pitch_hz: (caller) => caller.pitchHz,
  strength_db: (caller) => caller.gainDb,
  sends: (caller) => caller.sends.length,
  first_send_sec: (caller) => seconds(caller.sends[0]),
  copied_at_sec: (caller) => seconds(caller.copiedAtMs),
  wrong_attempts: (caller) => caller.wrongAttempts,
  typed_instead: (caller) => caller.wrongTexts.join(' '),
  points: (caller) => caller.points,
};

export const CALLER_HEADER = Object.keys({ ...RUN_COLUMNS, ...CALLER_COLUMNS });

/** One row for each caller of a run, under `CALLER_HEADER`. */
export function callerRows(run: Run): Cell[][] {
  const shared = Object.values(RUN_COLUMNS).map((cell) => cell(run));
  const cells = Object.values(CALLER_COLUMNS);
  return run.results.map((caller) =>
    shared.concat(cells.map((cell) => cell(caller))),
  );
}
