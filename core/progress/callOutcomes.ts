import { kindOf } from '@/core/kinds';
import type { Confusion } from '@/core/review/confusions';
import { confusionsOfRuns } from '@/core/review/runConfusions';
import type { Run } from '@/core/run';

/** What became of a run's calls. */
export interface CallOutcomes {
  /** The calls that are worth drilling, the most pressing first. */
  missed: string[];
  /** The calls that were copied with no wrong attempt. */
  clean: string[];
  /** The calls that had a wrong attempt, copied in the end or not. */
  mistyped: string[];
  confusions: Confusion[];
}

/**
 * The four lists in that order, as in `W6ZD,K4WW:DL7UN:W6ZD:6B1`. A launch reads
 * this text for every run, and stored JSON would be twice as long.
 */
export function callOutcomesText(run: Run): string {
  const missed = kindOf(run.setup)
    .mistakes(run)
    .map(({ call }) => call);
  const clean: string[] = [];
  const mistyped: string[] = [];
  for (const { call, status, wrongAttempts } of run.results) {
    if (wrongAttempts > 0) mistyped.push(call);
    else if (status === 'copied') clean.push(call);
  }
  const confusions = confusionsOfRuns([run]).map(
    ({ sent, typed, count }) => sent + typed + count,
  );
  return [missed, clean, mistyped, confusions].join(':');
}

export function callOutcomesIn(text: string): CallOutcomes {
  const [missed = [], clean = [], mistyped = [], confusions = []] = text
    .split(':')
    .map((list) => (list ? list.split(',') : []));
  return {
    missed,
    clean,
    mistyped,
    confusions: confusions.map((each) => ({
      sent: each[0]!,
      typed: each[1]!,
      count: Number(each.slice(2)),
    })),
  };
}
