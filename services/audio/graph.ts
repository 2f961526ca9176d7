import type {
  AudioBuffer,
  AudioBufferSourceNode,
  AudioContext,
  AudioParam,
  GainNode,
} from 'react-native-audio-api';

import { PHONE_BLOCK_MS } from '@/constants/audio';
import { curveFrom, curveLengthMs, type Curve } from '@/core/signal/curve';

import { curveValues } from './curveValues';
import type { AudioKit } from './host';

/** The least notice that the audio thread needs: it may be amid a block. */
const NOTICE_MS = Math.ceil(PHONE_BLOCK_MS) + 1;

/** One context on the run's clock, and the safe ways to build on it. */
export class Graph {
  private zeroTime = 0;
  /** When the lead-in ends. */
  opensAtMs = 0;

  constructor(
    readonly kit: AudioKit,
    readonly context: AudioContext,
  ) {}

  /** Sets the clock so that sound may begin at `fromMs`, after a silence. */
  startClock(fromMs: number, silenceMs: number): void {
    const { currentTime, sampleRate } = this.context;
    // Half a sample off the grid: phones read past a curve that ends on it.
    const offGrid = currentTime + 0.5 / sampleRate;
    this.zeroTime = offGrid - (fromMs - silenceMs) / 1000;
    this.opensAtMs = fromMs;
  }

  get nowMs(): number {
    return (this.context.currentTime - this.zeroTime) * 1000;
  }

  /** What is queued up to this moment can no longer be changed. */
  get fixedUntilMs(): number {
    return Math.ceil(this.nowMs) + NOTICE_MS;
  }

  /** The first moment at which a new sound can be heard. */
  get soonestMs(): number {
    return Math.max(this.opensAtMs, this.fixedUntilMs);
  }

  get inLeadIn(): boolean {
    return this.fixedUntilMs <= this.opensAtMs;
  }

  timeAt(ms: number): number {
    return this.zeroTime + ms / 1000;
  }

  /** Phones make a default gain node stereo, which upsets a panner after it. */
  gainNode(gain: number, channelCount: 1 | 2): GainNode {
    return new this.kit.GainNode(this.context, {
      gain,
      channelCount,
      channelCountMode: 'explicit',
    });
  }

  loopNode(buffer: AudioBuffer): AudioBufferSourceNode {
    const source = new this.kit.AudioBufferSourceNode(this.context);
    source.buffer = buffer;
    // Phones ignore `loop` in the constructor.
    source.loop = true;
    return source;
  }

  /** Plays what is left of a curve at `fromMs`. Phones throw after a late one. */
  follow(param: AudioParam, curve: Curve, fromMs: number): void {
    const rest = curveFrom(curve, fromMs);
    if (!rest) return;
    param.setValueCurveAtTime(
      curveValues(rest.values),
      this.timeAt(rest.startMs),
      curveLengthMs(rest) / 1000,
    );
  }
}
