import { MAX_ENTRIES } from '@/constants/rules';
import type { Completion, JudgedEntry, RunEvent, Tally } from '@/core/run';
import { isOfOtherLayout } from '@/core/typing/layouts';

import type { Caller } from './caller';
import type { Figures, Game, Scenario, Verdict } from './game';
import type { Hold } from './holds';
import type { Send } from './send';

/** The clock and the log of a run of any kind. They reproduce it exactly. */
export class RunDriver {
  private readonly log: RunEvent[] = [];
  private readonly entries: JudgedEntry[] = [];
  private nowMs = 0;

  constructor(
    readonly scenario: Scenario,
    readonly game: Game,
  ) {}

  get soundEndMs(): number {
    return this.game.soundEndMs;
  }

  /** When the run ends, unless its calls run out first. */
  get lengthMs(): number {
    return this.game.endMs;
  }

  get elapsedMs(): number {
    return this.nowMs;
  }

  get figures(): Figures {
    return this.game.figures;
  }

  get active(): readonly Caller[] {
    return this.game.active;
  }

  /** Why the run is complete, or null while it goes on. */
  get completion(): Completion | null {
    if (this.nowMs >= this.lengthMs) return 'timeUp';
    return this.game.exhausted ? 'poolExhausted' : null;
  }

  /** The rules count whole milliseconds, so that a log can name each moment. */
  advanceTo(clockMs: number): void {
    if (this.completion) return;
    const nextMs = Math.min(Math.ceil(clockMs), this.lengthMs);
    this.nowMs = Math.max(this.nowMs, nextMs);
    this.game.advanceTo(this.nowMs);
  }

  /** The sends in progress, and those that begin by then if nothing is entered. */
  forecast(untilMs: number): Send[] {
    return this.game
      .forecast(Math.min(untilMs, this.lengthMs))
      .filter(({ endMs }) => endMs > this.nowMs);
  }

  /** Judges each entry in what was typed, now. An empty one has no verdict. */
  enter(typed: string): Verdict[] {
    const atMs = this.nowMs;
    return this.game
      .entriesIn(typed)
      .flatMap((text) =>
        isOfOtherLayout(text)
          ? { text, kind: 'otherLayout' }
          : (this.apply({ type: 'entry', atMs, text }) ?? []),
      );
  }

  /** The verdicts that `enter` does not give, such as on a contact that logs itself. */
  takeVerdicts(): Verdict[] {
    return this.game.takeVerdicts?.() ?? [];
  }

  hold(hold: Hold): void {
    this.apply({ type: 'hold', ...hold });
  }

  /**
   * The one way in which anything from outside changes a run, in live play and
   * in a re-run alike. An event that comes after the run's end is ignored.
   */
  apply(event: RunEvent): Verdict | null {
    if (event.type === 'hold') {
      if (event.fromMs >= this.lengthMs || this.completion) return null;
      this.log.push(event);
      this.game.hold(event);
      return null;
    }
    const { atMs, text } = event;
    this.advanceTo(atMs);
    if (this.completion || this.entries.length >= MAX_ENTRIES) return null;
    const { judged, verdict } = this.game.judge({ atMs, text });
    this.log.push(event);
    this.entries.push(judged);
    return verdict ?? null;
  }

  /** The results as they stand if the run ends now. */
  tally(): Tally {
    return {
      durationSec: Math.ceil(this.nowMs / 1000),
      endedAtMs: this.nowMs,
      log: [...this.log],
      entries: [...this.entries],
      ...this.game.outcome(this.nowMs),
    };
  }
}
