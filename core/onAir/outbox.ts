import { wordGapMs } from '@/core/morse/timing';
import type { Hold } from '@/core/pileup/holds';
import {
  sendAt,
  textBegunBy,
  type Send,
  type Station,
} from '@/core/pileup/send';

import type { Order } from './intent';
import type { Topic } from './logbook';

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
  topic: Topic | null;
}

type TimedMessage = Message & Send;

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
      return (last = {
        ...message,
        ...sendAt(this.own, startMs, message.text),
      });
    });
  }

  /** What callers have yet to hear. */
  get orders(): Order[] {
    return this.queue.flatMap(({ order }) => order ?? []);
  }

  begunBy(ms: number): TimedMessage[] {
    return [...this.ended, ...this.unfinished].filter((it) => it.startMs <= ms);
  }

  add(message: Message): void {
    this.queue.push(message);
  }

  /** Ends the first message, and gives what callers made of it. */
  endFirst(): Order | null {
    this.lastEnded = this.unfinished[0]!;
    this.ended.push(this.lastEnded);
    return this.queue.shift()!.order;
  }

  /** Stops at the end of a character, and drops what waits. Earlier messages stay. */
  stop(atMs: number, from = 0): void {
    const send = this.unfinished[from];
    if (!send) return;
    const message = this.queue.splice(from)[0]!;
    const text = textBegunBy(send, atMs + KEYING_DELAY_MS);
    if (text === message.text) this.add(message);
    else if (text) this.add({ ...message, text, order: null });
  }

  /** Goes on into the new message if what has been sent begins it, or else starts again. */
  replace(index: number, message: Message, atMs: number): void {
    const old = this.unfinished[index]!;
    const [sent, wanted] = [old, { ...old, text: message.text }].map((send) =>
      textBegunBy(send, atMs + KEYING_DELAY_MS),
    );
    if (sent && sent === wanted) {
      this.queue.length = index;
      this.add({ ...message, soonestMs: old.soonestMs });
    } else {
      this.stop(atMs, index);
      this.add(message);
    }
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
