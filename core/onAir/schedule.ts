import { clearOfHolds, type Hold } from '@/core/pileup/holds';
import type { Send, Station } from '@/core/pileup/send';

import type { Move } from './manners';
import { KEYING_DELAY_MS, Outbox, type Message } from './outbox';

/** A caller's move, and the moment from which its delay is counted. */
interface PlannedMove {
  move: Move;
  fromMs: number;
}

export type DueMove = { is: 'move'; atMs: number; place: number; move: Move };

/** The next thing to happen. `silence` is the moment when all have finished. */
export type Due = DueMove | { is: 'messageEnd' | 'silence'; atMs: number };

const isSend = ({ does }: Move): boolean =>
  does !== 'leave' && does !== 'ignore';

/** Only a send that is due before your message goes ahead of it. */
const isHeldBy = (message: Message | undefined, due: DueMove): boolean =>
  !!message && (due.atMs >= message.soonestMs || !isSend(due.move));

/**
 * Says when each station sends, and nothing of what it decides to send. No
 * caller begins once a message of yours is due, until the last has ended.
 */
export class Schedule {
  /** The callers' sends that have begun since it was made or forked. */
  readonly begun: Send[] = [];

  private constructor(
    readonly outbox: Outbox,
    private readonly holds: Hold[],
    /** Each place's latest send. */
    private readonly latest = new Map<number, Send>(),
    /** Each place's next move. */
    private readonly plans = new Map<number, PlannedMove>(),
    /** When something last happened, or null once silence has followed it. */
    private lastActivityMs: number | null = null,
  ) {}

  static open(own: Station): Schedule {
    const holds: Hold[] = [];
    return new Schedule(new Outbox(own, holds), holds);
  }

  fork(): Schedule {
    const { outbox, holds, latest, plans, lastActivityMs } = this;
    return new Schedule(
      outbox.fork(),
      holds,
      new Map(latest),
      new Map(plans),
      lastActivityMs,
    );
  }

  /** The callers' sends that have begun, and have not ended by then. */
  sounding(atMs: number): Send[] {
    return Array.from(this.latest.values()).filter(({ endMs }) => endMs > atMs);
  }

  /** When the last of the callers' sends ends, and no sooner than this. */
  quietFrom(ms: number): number {
    return Math.ceil(Math.max(ms, ...this.sounding(ms).map((it) => it.endMs)));
  }

  /** Lets no send begin during a hold. Each must lie after those before it. */
  hold(hold: Hold): void {
    this.holds.push(hold);
  }

  plan(place: number, move: Move, fromMs: number): void {
    this.plans.set(place, { move, fromMs });
  }

  clearPlans(): void {
    this.plans.clear();
  }

  next(): Due | undefined {
    const [message] = this.outbox.unfinished;
    const move = this.dueMoves().find((due) => !isHeldBy(message, due));
    if (move) return move;
    if (message) return { is: 'messageEnd', atMs: Math.ceil(message.endMs) };
    if (this.lastActivityMs === null) return undefined;
    return { is: 'silence', atMs: this.quietFrom(this.lastActivityMs) };
  }

  /**
   * Readies it for an entry, which may cut your message short: the moves that
   * your message holds back are counted from now. It gives the sends that are
   * so near as to be with the audio device, which the entry cannot cancel.
   */
  prepareForEntry(nowMs: number): DueMove[] {
    const [message] = this.outbox.unfinished;
    const near: DueMove[] = [];
    for (const due of this.dueMoves()) {
      const { move, fromMs } = this.plans.get(due.place)!;
      if (isHeldBy(message, due))
        this.plan(due.place, move, Math.max(fromMs, nowMs));
      else if (due.atMs < nowMs + KEYING_DELAY_MS && isSend(move))
        near.push(due);
    }
    this.noteActivity(nowMs);
    return near;
  }

  /** Takes what was due off the schedule. */
  take(due: Due): void {
    if (due.is === 'silence') this.lastActivityMs = null;
    else this.noteActivity(due.atMs);
    if (due.is === 'move') this.plans.delete(due.place);
  }

  begin(send: Send): void {
    this.latest.set(send.station.place, send);
    this.begun.push(send);
  }

  private noteActivity(ms: number): void {
    this.lastActivityMs = Math.max(this.lastActivityMs ?? 0, ms);
  }

  /** A delay runs once your last message and the place's own send have both ended. */
  private dueMoves(): DueMove[] {
    const heardMs = this.outbox.lastEnded?.endMs ?? 0;
    return Array.from(this.plans, ([place, { move, fromMs }]): DueMove => {
      const freeMs = this.latest.get(place)?.endMs ?? 0;
      const readyMs = Math.ceil(Math.max(fromMs, heardMs, freeMs));
      const atMs = clearOfHolds(readyMs + move.delayMs, this.holds);
      return { is: 'move', atMs, place, move };
    }).sort((a, b) => a.atMs - b.atMs || a.place - b.place);
  }
}
