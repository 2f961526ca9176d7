import type { AudioNode } from 'react-native-audio-api';

import { LEAD_IN_MS } from '@/constants/rules';
import type { Send } from '@/core/pileup/send';
import { fullStrength } from '@/core/signal/loudness';
import type { ResultTone } from '@/core/signal/resultTones';
import { shapeSend } from '@/core/signal/shape';
import type { Track } from '@/core/track/track';

import { BandNoise } from './bandNoise';
import type { Graph } from './graph';
import { ListeningAids } from './listeningAids';
import { startMainsHum } from './mainsHum';
import { FADE_MS, Master } from './master';
import { Voice } from './voice';

/** Lets the fade leave the device's buffers before the context closes. */
const TAIL_MS = 60;

/** Everything that sounds in one context: voices and the band, into a master. */
export class Mixer {
  private readonly master: Master;
  private readonly voices = new Map<string, Voice>();
  private readonly aids: ListeningAids | undefined;
  private noise: BandNoise | undefined;
  /** Held so that no node is collected while it plays. */
  private readonly held: AudioNode[] = [];

  constructor(
    private readonly graph: Graph,
    private readonly track: Track,
  ) {
    const { conditions } = track;
    const channelCount = conditions.binaural ? 2 : 1;
    this.master = new Master(graph, fullStrength(conditions), channelCount);
    if (conditions.resultTones || conditions.keepEarphonesAwake) {
      this.aids = new ListeningAids(graph, conditions);
    }
  }

  get nowMs(): number {
    return this.graph.nowMs;
  }

  /** Starts the lead-in, after which the track is heard from `fromMs`. */
  open(fromMs: number, sends: readonly Send[], untilMs: number): void {
    // Shaping comes first, so that it cannot eat into the first dit.
    const queueAll = this.prepare(sends);
    this.graph.startClock(fromMs, LEAD_IN_MS);
    this.master.openAt(fromMs);
    this.aids?.openAt(fromMs);
    queueAll();
    this.startBand(fromMs);
    this.scheduleUntil(untilMs);
  }

  /** Makes what is queued match these sends, leaving alone what has begun. */
  update(sends: readonly Send[], untilMs: number): void {
    this.voices.forEach((voice) => voice.keepOnly(sends));
    this.prepare(sends)();
    this.scheduleUntil(untilMs);
  }

  playTone(tone: ResultTone): void {
    this.aids?.play(tone);
  }

  /**
   * Fades the pileup at once, and lets a result tone play out. It resolves once
   * all is silent, or when `overdue` does. The audio thread says when, because
   * Android runs no JavaScript timer in the background.
   */
  async fadeOut(overdue: (dueInMs: number) => Promise<void>): Promise<void> {
    const { graph } = this;
    const fromMs = graph.soonestMs;
    this.master.closeAt(fromMs);
    const lastFadeMs = this.aids?.closeAt(fromMs) ?? fromMs;
    const alarm = new graph.kit.OscillatorNode(graph.context, { frequency: 0 });
    const silence = new Promise((resolve) => (alarm.onEnded = resolve));
    alarm.connect(this.master.input);
    alarm.start();
    alarm.stop(graph.timeAt(lastFadeMs + FADE_MS + TAIL_MS));
    await Promise.race([silence, overdue(lastFadeMs - fromMs)]);
    // On phones a listener that is left in place keeps its context for ever.
    alarm.onEnded = null;
  }

  /** The end is queued only once it is near, since a stall can put it back. */
  private scheduleUntil(untilMs: number): void {
    this.noise?.scheduleUntil(untilMs);
    const silentFromMs = this.track.silentFromMs ?? this.track.toMs;
    if (silentFromMs > untilMs) return;
    this.master.closeAt(Math.max(silentFromMs - FADE_MS, this.graph.soonestMs));
  }

  private startBand(fromMs: number): void {
    const { graph, master } = this;
    const { conditions, bandSeed } = this.track;
    if (bandSeed === null) return;
    if (conditions.noise > 0) {
      this.noise = new BandNoise(graph, conditions, bandSeed, master.input);
      this.noise.start(fromMs);
    }
    if (conditions.hum > 0) {
      this.held.push(
        ...startMainsHum(graph, conditions, bandSeed, master.input),
      );
    }
  }

  /** Shapes the sends that are new, and returns the step that queues them. */
  private prepare(sends: readonly Send[]): () => void {
    const fresh = sends
      .map((send) => ({ send, voice: this.voiceFor(send) }))
      .filter(({ send, voice }) => !voice.has(send))
      .map((each) => ({
        ...each,
        shape: shapeSend(each.send, this.track.conditions),
      }));
    return () =>
      fresh.forEach(({ voice, send, shape }) => voice.queue(send, shape));
  }

  private voiceFor({ station: { place, pan } }: Send): Voice {
    const key = `${place}@${pan}`;
    const voice =
      this.voices.get(key) ?? new Voice(this.graph, pan, this.master.input);
    this.voices.set(key, voice);
    return voice;
  }
}
