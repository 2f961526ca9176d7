import { wordGapMs } from '@/core/morse/timing';
import type { Hold } from '@/core/pileup/holds';
import {
  sendAt,
  textBegunBy,
  type Send,
  type Station,
} from '@/core/pileup/send';

import { namesSomeone, type Order } from './intent';

/**
 * Your message begins this long after Enter. A character that begins sooner is
 * already with the audio device, and counts as sent.
 */
export const KEYING_DELAY_MS = 60;

export interface Message {
  text: string;
  soonestMs: number;
  /** What callers act on when it ends. One that was cut short has none. */
  order: Order | null;
  /** What it was about. A CQ is about no contact. */
  topic: {
    /** The line of the log that was next to be written. */
    line: number;
    /** The stations that it was meant for. With none, it was meant for anyone. */
    calls: readonly string[];
  } | null;
}

export type TimedMessage = Message & Send;

/** Your transmitter. Its messages go in turn, a word gap apart. */
export class Outbox {
  /** The messages that have ended since it was made or forked. */
  readonly ended: TimedMessage[] = [];

  constructor(
    private readonly own: Station,
    private readonly holds: readonly Hold[],
    private readonly queue: Message[] = [],
    public lastEnded?: TimedMessage,
  ) {}

  fork(): Outbox {
    return new Outbox(this.own, this.holds, [...this.queue], this.lastEnded);
  }

  /** The message that is going out, and those that wait behind it. */
  get unfinished(): TimedMessage[] {
    let last = this.lastEnded;
    return this.queue.map((message) => {
      const startMs = this.startOf(message, last);
      const send = sendAt(this.own, startMs, message.text);
      return (last = Object.assign(send, message));
    });
  }

  /** The orders that callers have yet to hear. */
  get orders(): Order[] {
    return this.queue.flatMap(({ order }) => order ?? []);
  }

  /** Whether callers have yet to hear a whole call. */
  get isCalling(): boolean {
    return this.orders.some(({ to }) => to === 'work');
  }

  /** Whether the message that ended last, or one since, was stopped. */
  get wasStopped(): boolean {
    return [this.lastEnded, ...this.queue].some((it) => it?.order === null);
  }

  begunBy(ms: number): TimedMessage[] {
    return [...this.ended, ...this.unfinished].filter((it) => it.startMs <= ms);
  }

  /** The index of the message that this one would replace, or else -1. */
  indexReplacedBy(order: Order): number {
    const orders = this.queue.map((it) => it.order);
    const addsToCall = order.to === 'work' && order.says === 'exchange';
    const mended = orders.findIndex((it) => it && namesSomeone(it));
    if (mended >= 0 && namesSomeone(order) && !addsToCall) return mended;
    // A bare `?` that waits behind another message gives way to anything else.
    return orders[1]?.to === 'askAgain' && order.to !== 'askAgain' ? 1 : -1;
  }

  /**
   * Queues a message. One that mends another goes on from it if the characters
   * already sent begin both, and otherwise stops it and starts again.
   */
  send(message: Message & { order: Order }): void {
    const index = this.indexReplacedBy(message.order);
    const old = this.unfinished[index];
    if (old) {
      const { soonestMs, text } = message;
      const sent = textBegunBy(old, soonestMs);
      if (sent && sent === textBegunBy({ ...old, text }, soonestMs)) {
        this.queue.length = index;
        return void this.queue.push({ ...message, soonestMs: old.soonestMs });
      }
      this.stop(soonestMs, index);
    }
    this.queue.push(message);
  }

  /** Ends the first message, and gives what callers made of it. */
  endFirst(): Order | null {
    this.lastEnded = this.unfinished[0]!;
    this.ended.push(this.lastEnded);
    return this.queue.shift()!.order;
  }

  /** Lets no character begin after this time. Messages before `index` stay. */
  stop(afterMs: number, index = 0): void {
    const send = this.unfinished[index];
    if (!send) return;
    const message = this.queue.splice(index)[0]!;
    const text = textBegunBy(send, afterMs);
    if (text === message.text) this.queue.push(message);
    else if (text) this.queue.push({ ...message, text, order: null });
  }

  /** The operator is waiting for it, so it follows a hold at once. */
  private startOf({ soonestMs }: Message, last: Send | undefined): number {
    const inTurnMs = last ? Math.ceil(last.endMs + wordGapMs(this.own.wpm)) : 0;
    return this.holds.reduce(
      (ms, { fromMs, toMs }) => (ms > fromMs && ms <= toMs ? toMs + 1 : ms),
      Math.max(soonestMs, inTurnMs),
    );
  }
}
