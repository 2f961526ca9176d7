import type { Span } from '@/constants/rules';
import { wordGapMs } from '@/core/morse/timing';
import { clamp } from '@/core/numbers';
import { isSameSend, OWN_PLACE, sendAt, type Send } from '@/core/pileup/send';
import { NO_IMPAIRMENTS } from '@/core/settings';
import { fullStrength, type Conditions } from '@/core/signal/loudness';
import { SEND_MARGIN_MS } from '@/core/signal/shape';

import type { Graph } from './graph';
import { FADE_MS, Master } from './master';
import { Voice } from './voice';

/** The receiver has faded out before the edge of the first element begins. */
const MUTE_LEAD_MS = FADE_MS + SEND_MARGIN_MS;

/** The clock may move on by this much while the first word is shaped. */
const SHAPING_MS = 8;

/**
 * How far a message may be put back when a slow device has left too little time
 * to begin it. Any further, and it could mute the start of the quickest answer.
 */
const LAG_MS: Span = { min: 0, max: 75 };

interface Message {
  /** As the track has it. */
  due: Send;
  /** As it is heard. */
  sent: Send;
  mutedMs: Span;
}

/** A message that begins by this time was queued behind the one given. */
const followsUntilMs = ({ due }: Message): number =>
  due.endMs +
  wordGapMs(due.station.wpm, due.station.farnsworthWpm) +
  MUTE_LEAD_MS;

/**
 * The operator's own station. It mutes the receiver's master while it sends, and
 * so has a master of its own.
 */
export class Transmitter {
  private readonly master: Master;
  readonly voice: Voice;
  private messages: Message[] = [];

  constructor(
    private readonly graph: Graph,
    conditions: Conditions,
    private readonly receiver: Master,
  ) {
    const clean = { ...conditions, ...NO_IMPAIRMENTS };
    this.master = new Master(graph, fullStrength(conditions), 1);
    this.voice = new Voice(graph, clean, OWN_PLACE, 0, this.master.input);
    this.master.openAt(graph.soonestMs);
  }

  /** Queues the operator's sends that are due, and mutes the receiver for them. */
  update(sends: readonly Send[], untilMs: number): void {
    const { soonestMs } = this.graph;
    const before = this.messages;
    // One that has ended is kept for as long as another could follow it.
    const messages = before.filter((message) =>
      message.sent.startMs - MUTE_LEAD_MS <= soonestMs
        ? followsUntilMs(message) > soonestMs
        : sends.some((send) => isSameSend(send, message.due)),
    );
    const dropped = messages.length < before.length;
    const added = sends.filter(
      (send) => !before.some(({ due }) => isSameSend(send, due)),
    );
    for (const send of added) {
      messages.push(this.messageOf(send, messages[messages.length - 1]));
    }
    this.messages = messages;
    if (dropped || added.length > 0) {
      this.receiver.muteDuring(messages.map(({ mutedMs }) => mutedMs));
    }
    this.voice.expect(messages.map(({ sent }) => sent));
    this.voice.queue(this.voice.shapeUntil(untilMs));
  }

  closeAt(ms: number): void {
    this.master.closeAt(ms);
  }

  private messageOf(due: Send, last: Message | undefined): Message {
    const ahead = last && due.startMs <= followsUntilMs(last) ? last : null;
    const { soonestMs, inLeadIn } = this.graph;
    const lateMs = inLeadIn
      ? 0
      : soonestMs + SHAPING_MS + MUTE_LEAD_MS - due.startMs;
    const behindMs = ahead ? ahead.sent.startMs - ahead.due.startMs : 0;
    const startMs = due.startMs + clamp(Math.max(lateMs, behindMs), LAG_MS);
    const sent = sendAt(due.station, startMs, due.text);
    return {
      due,
      sent,
      mutedMs: {
        // The receiver stays muted in the word gap between two messages.
        min: ahead?.mutedMs.min ?? startMs - MUTE_LEAD_MS,
        max: Math.ceil(sent.endMs) + SEND_MARGIN_MS,
      },
    };
  }
}
