import type { Entry, JudgedEntry, Outcome } from '@/core/run';
import type { RunSettings } from '@/core/settings';

import type { Caller } from './caller';
import type { Hold } from './holds';
import type { Pool } from './pool';
import type { Send } from './send';

/** All that is fixed when a run starts. */
export interface Scenario {
  settings: RunSettings;
  seed: number;
  pool: Pool;
  /** The version of its kind's rules. It is the newest unless it is given. */
  algoVersion?: number;
}

/** What the operator is told. A near miss is not told apart: it would hint. */
export type Verdict = { text: string } & (
  | { kind: 'copied'; points: number }
  | {
      kind:
        | 'noMatch'
        | 'alreadyCopied'
        | 'tooLate'
        | 'otherLayout'
        | 'busted'
        | 'givenUp';
    }
);

/** What a game shows while it is played. A kind can add to it, but nothing reveals a callsign. */
export interface Figures {
  score: number;
  activeCount: number;
  /** The speed at which a Ladder's next caller joins. */
  rungWpm?: number;
  /** The figure that the run will be ranked by if nothing more is scored, unless that is the score. */
  figureIfNoMore?: number;
}

/**
 * The callers of one run, and the judge of its entries. The run's kind makes
 * it, and `RunDriver` drives it. Its times are whole milliseconds that never go back.
 */
export interface Game {
  readonly active: readonly Caller[];
  /** Its calls have run out, which ends the run. */
  readonly exhausted: boolean;
  readonly soundEndMs: number;
  /** When entries are no longer taken. */
  readonly endMs: number;
  readonly figures: Figures;
  advanceTo(nowMs: number): void;
  /** The sends in progress, and those that begin by then if nothing is entered. */
  forecast(untilMs: number): Send[];
  /** Lets no send begin during a hold. Each lies after those before it. */
  hold(hold: Hold): void;
  /** The texts that are to be logged, in turn, for what was typed. */
  entriesIn(typed: string): string[];
  /** Acts on an entry. The game has already been advanced to its time. */
  judge(entry: Entry): { judged: JudgedEntry; verdict?: Verdict };
  /** The verdicts that belong to no one entry, and have not yet been given. */
  takeVerdicts?(): Verdict[];
  /** Whether it would not act on this, so that the text should stay in the field. */
  refuses?(typed: string): boolean;
  /** The results as they stand if the run ends at this time. */
  outcome(nowMs: number): Outcome;
}
