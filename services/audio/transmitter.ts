import type { GainNode, OscillatorNode } from 'react-native-audio-api';

import type { Span } from '@/constants/rules';
import { ditMs, PARIS, wordGapMs } from '@/core/morse/timing';
import { clamp } from '@/core/numbers';
import {
  charactersOf,
  isSameSend,
  sendAt,
  type Station,
  type Send,
} from '@/core/pileup/send';
import { NO_IMPAIRMENTS } from '@/core/settings';
import { fullStrength, type Conditions } from '@/core/signal/loudness';
import { SEND_MARGIN_MS, shapeSend } from '@/core/signal/shape';
import { heardHz } from '@/core/signal/toneCentre';

import { keepConstant } from './constantParam';
import type { Graph } from './graph';
import { FADE_MS, Master } from './master';

/** The receiver has faded out before the edge of the first element begins. */
const MUTE_LEAD_MS = FADE_MS + SEND_MARGIN_MS;

/** A character that a stall has made later than this is left out. */
const LATEST_MS = 500;

/** A late message mutes no longer than this past its time, or it would hide an answer. */
const MUTE_LAG_MS = 75;

interface KeyedCharacter {
  /** As the track has it. */
  due: Send;
  /** As it is heard, which on a slow device can be later. */
  sent: Send;
}

/** The gap before a character: that of the track, but never less than a letter gap. */
function gapMs(last: Send, next: Send): number {
  const { wpm } = next.station;
  return clamp(next.startMs - last.endMs, {
    min: PARIS.letterGap * ditMs(wpm),
    max: wordGapMs(wpm),
  });
}

/** The last whole millisecond before a character's curve. */
const gapEndMs = ({ startMs }: Send): number =>
  Math.floor(startMs) - SEND_MARGIN_MS - 1;

/** The receiver stays muted through any gap up to a word gap. */
function mutedSpans(characters: readonly KeyedCharacter[]): Span[] {
  const spans: Span[] = [];
  let joinsUntilMs = -Infinity;
  for (const { due, sent } of characters) {
    const fromMs = Math.floor(sent.startMs) - MUTE_LEAD_MS;
    const endMs = Math.min(sent.endMs, due.endMs + MUTE_LAG_MS);
    spans.push({
      min: fromMs <= joinsUntilMs ? spans.pop()!.min : fromMs,
      max: Math.ceil(endMs) + SEND_MARGIN_MS,
    });
    joinsUntilMs = sent.endMs + wordGapMs(sent.station.wpm);
  }
  return spans;
}

/**
 * The operator's own station. Its wave never stops, and its key takes one curve for
 * each character, so that a message can be stopped or mended between any two. It
 * mutes the receiver's master while it sends, and so has a master of its own.
 */
export class Transmitter {
  private readonly master: Master;
  /** Held so that no node is collected while it plays. */
  private readonly tone: OscillatorNode;
  private readonly key: GainNode;
  private readonly clean: Conditions;
  /** In order. One that has ended is kept while it can still affect the next. */
  private keyed: KeyedCharacter[] = [];

  constructor(
    private readonly graph: Graph,
    conditions: Conditions,
    station: Station,
    private readonly receiver: Master,
  ) {
    this.clean = { ...conditions, ...NO_IMPAIRMENTS };
    // A centred caller gives each ear the square root of a half.
    this.master = new Master(graph, fullStrength(conditions) * Math.SQRT1_2, 1);
    this.tone = new graph.kit.OscillatorNode(graph.context, {
      frequency: heardHz(station.pitchHz, conditions),
    });
    keepConstant(this.tone.frequency);
    keepConstant(this.tone.detune);
    this.key = graph.gainNode(0, 1);
    this.tone.connect(this.key).connect(this.master.input);
    this.tone.start();
    this.master.openAt(graph.soonestMs);
  }

  /** Makes the queue match the operator's sends, and mutes the receiver for them. */
  update(sends: readonly Send[], untilMs: number): void {
    const { nowMs, opensAtMs, inLeadIn } = this.graph;
    const characters = sends.flatMap(charactersOf);
    this.keyed = this.keyed.filter(
      ({ sent }) =>
        sent.endMs + wordGapMs(sent.station.wpm) > nowMs - LATEST_MS,
    );
    const cancelled = this.cancelAllBut(characters);
    const added = characters.filter(
      (each) =>
        each.startMs <= untilMs &&
        each.endMs > opensAtMs &&
        (inLeadIn || each.startMs > nowMs - LATEST_MS) &&
        !this.keyed.some(({ due }) => isSameSend(due, each)),
    );
    for (const character of added) this.queue(character);
    if (cancelled || added.length > 0) {
      this.receiver.muteDuring(mutedSpans(this.keyed));
    }
  }

  closeAt(ms: number): void {
    this.master.closeAt(ms);
  }

  /** Cancels from the first character that is not among these and has not begun. */
  private cancelAllBut(wanted: readonly Send[]): boolean {
    const { graph, keyed } = this;
    const { nowMs } = graph;
    const stale = keyed.find(
      ({ due, sent }) =>
        due.startMs > nowMs &&
        !wanted.some((each) => isSameSend(each, due)) &&
        gapEndMs(sent) >= graph.soonestMs,
    );
    if (!stale) return false;
    this.key.gain.cancelScheduledValues(graph.timeAt(gapEndMs(stale.sent)));
    keyed.splice(keyed.indexOf(stale));
    return true;
  }

  /**
   * Queues a character, and puts it back whole if its time has been missed. The
   * clock can move by several blocks at any moment, so it is read after shaping.
   */
  private queue(due: Send): void {
    const { graph, keyed } = this;
    const { gain } = shapeSend(due, this.clean);
    const last = keyed[keyed.length - 1];
    const inTurnMs = last ? last.sent.endMs + gapMs(last.due, due) : -Infinity;
    const { soonestMs } = graph;
    // A character that is under way when the lead-in ends is joined as it is.
    const inLeadIn = soonestMs === graph.opensAtMs;
    const readyMs = inLeadIn ? -Infinity : soonestMs + MUTE_LEAD_MS;
    const startMs = Math.max(due.startMs, inTurnMs, readyMs);
    const lagMs = Math.round(startMs - due.startMs);
    const curve = { ...gain, startMs: gain.startMs + lagMs };
    graph.follow(this.key.gain, curve, soonestMs);
    // The library itself puts back a curve that it gets late, and the next must not overlap it.
    const slipMs = inLeadIn
      ? 0
      : Math.max(0, Math.ceil(graph.nowMs) - curve.startMs);
    const sentMs = due.startMs + lagMs + slipMs;
    keyed.push({ due, sent: sendAt(due.station, sentMs, due.text) });
  }
}
