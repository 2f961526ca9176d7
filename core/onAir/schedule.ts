import { BEGUN_WITHIN_MS } from '@/constants/rules';
import { wordGapMs } from '@/core/morse/timing';
import { clearOfHolds, type Hold } from '@/core/pileup/holds';
import { OWN_PLACE, sendAt, type Send, type Station } from '@/core/pileup/send';

import type { Move } from './manners';

/** One of your messages that has not begun. */
interface Message {
  text: string;
  soonestMs: number;
}

/** A caller's move, and the moment from which its delay is counted. */
interface PlannedMove {
  move: Move;
  fromMs: number;
}

export type DueMove = { is: 'move'; atMs: number; place: number; move: Move };

/** The next thing to happen. `silence` is the moment when all have finished. */
export type Due = DueMove | { is: 'message' | 'silence'; atMs: number };

/**
 * Says when each station sends, and nothing of what it decides to send. Your
 * messages go in turn, and no caller begins while one is sent or waits.
 */
export class Schedule {
  /** The sends begun since it was made or forked, your own among them. */
  readonly begun: Send[] = [];

  constructor(
    private readonly own: Station,
    private readonly holds: Hold[] = [],
    private readonly outbox: Message[] = [],
    /** These two are by place. */
    private readonly latest = new Map<number, Send>(),
    private readonly plans = new Map<number, PlannedMove>(),
    /** When something last happened, or null once silence has followed it. */
    private lastActivityMs: number | null = null,
  ) {}

  fork(): Schedule {
    const { own, holds, outbox, latest, plans, lastActivityMs } = this;
    return new Schedule(
      own,
      holds,
      [...outbox],
      new Map(latest),
      new Map(plans),
      lastActivityMs,
    );
  }

  /** The texts of your messages that have not begun. */
  get waiting(): string[] {
    return this.outbox.map(({ text }) => text);
  }

  get lastMessage(): Send | undefined {
    return this.latest.get(OWN_PLACE);
  }

  /** The sends that have begun, and have not ended by then. */
  sounding(atMs: number): Send[] {
    return Array.from(this.latest.values()).filter(({ endMs }) => endMs > atMs);
  }

  /** Lets no send begin during a hold. Each must lie after those before it. */
  hold(hold: Hold): void {
    this.holds.push(hold);
  }

  /** Queues a message. Everyone stops to listen, and forgets their next move. */
  say(text: string, soonestMs: number): void {
    this.outbox.push({ text, soonestMs });
    this.plans.clear();
  }

  /** Takes back the last of the messages that are waiting. */
  unsay(): void {
    this.outbox.pop();
  }

  plan(place: number, move: Move, fromMs: number): void {
    this.plans.set(place, { move, fromMs });
  }

  next(): Due | undefined {
    const [message] = this.outbox;
    if (message) return { is: 'message', atMs: this.startOf(message) };
    const [move] = this.dueMoves();
    if (move || this.lastActivityMs === null) return move;
    const ends = Array.from(this.latest.keys(), (place) => this.freeMs(place));
    return { is: 'silence', atMs: Math.max(this.lastActivityMs, ...ends) };
  }

  /** The callers' sends that are so near as to be with the audio device. */
  tooNearToCancel(nowMs: number): DueMove[] {
    if (this.outbox.length > 0) return [];
    return this.dueMoves().filter(
      ({ atMs, move }) =>
        move.does !== 'leave' && atMs <= nowMs + BEGUN_WITHIN_MS,
    );
  }

  /** Takes what was due off the schedule. A message of yours begins with that. */
  take(due: Due): void {
    this.lastActivityMs = due.is === 'silence' ? null : due.atMs;
    if (due.is === 'move') this.plans.delete(due.place);
    if (due.is === 'message') {
      this.begin(sendAt(this.own, due.atMs, this.outbox.shift()!.text));
    }
  }

  begin(send: Send): void {
    this.latest.set(send.station.place, send);
    this.begun.push(send);
  }

  private freeMs(place: number): number {
    return Math.ceil(this.latest.get(place)?.endMs ?? 0);
  }

  /** The operator is waiting for it, so it follows a hold at once. */
  private startOf({ soonestMs }: Message): number {
    const last = this.lastMessage;
    const inTurnMs = last ? Math.ceil(last.endMs + wordGapMs(this.own.wpm)) : 0;
    return this.holds.reduce(
      (ms, { fromMs, toMs }) => (ms > fromMs && ms <= toMs ? toMs + 1 : ms),
      Math.max(soonestMs, inTurnMs),
    );
  }

  /** A delay runs once your message and the place's own send have both ended. */
  private dueMoves(): DueMove[] {
    const heardMs = this.freeMs(OWN_PLACE);
    return Array.from(this.plans, ([place, { move, fromMs }]): DueMove => {
      const readyMs = Math.max(fromMs, heardMs, this.freeMs(place));
      const atMs = clearOfHolds(readyMs + move.delayMs, this.holds);
      return { is: 'move', atMs, place, move };
    }).sort((a, b) => a.atMs - b.atMs || a.place - b.place);
  }
}
