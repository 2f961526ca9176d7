import { LOOKAHEAD_MS, PASS_MS, TICK_MS } from '@/constants/audio';
import { LEAD_IN_MS } from '@/constants/rules';
import type { Send } from '@/core/pileup/send';
import type { Filter } from '@/core/signal/filter';
import type { ResultTone } from '@/core/signal/resultTones';
import { firstAnswersUntilMs } from '@/core/track/firstAnswers';
import type { Track } from '@/core/track/track';

import type { AudioHost, Loss } from './host';
import type { Mixer } from './mixer';
import { Output, SilentDeviceError } from './output';
import { Watchdog } from './watchdog';

/** The time left to shape and queue sends when a stall has used up the rest. */
const CATCH_UP_MS = 150;

/** Only sends this near are shaped before the lead-in; the rest, during it. */
const OPENING_MS = 300;

export type PlaybackEnd =
  | { why: Loss | 'finished' }
  /** `detail` is the system's own words; null if the device never answered. */
  | { why: 'audioLost'; detail: string | null };

export interface PlaybackListener {
  /** The device is running and the lead-in has begun. */
  onStart?(): void;
  onTick?(nowMs: number): void;
  /** Called once, also if it never started. */
  onEnd(end: PlaybackEnd): void;
}

/** Plays a track by the audio clock, keeping a few seconds queued ahead. */
export class Playback {
  private readonly claim: Promise<() => void>;
  private output: Output | undefined;
  private mixer: Mixer | undefined;
  private clockMs: number;
  private queuedUntilMs = 0;
  private tonesPlayed = 0;
  private ended = false;

  constructor(
    private readonly host: AudioHost,
    private readonly track: Track,
    private readonly listener: PlaybackListener,
    /** How the filter starts. Without this the receiver has none. */
    private filter?: Filter,
  ) {
    this.clockMs = track.fromMs - LEAD_IN_MS;
    this.claim = host.claim((why) => this.end({ why }));
    this.play().catch((error: unknown) => {
      const silent = error instanceof SilentDeviceError;
      this.end({ why: 'audioLost', detail: silent ? null : String(error) });
    });
  }

  /**
   * The track's time. If a stall outlasted the queue, the track hears
   * of it here, before anyone can count its unplayed sends as sent.
   */
  now(): number {
    if (!this.mixer) return this.clockMs;
    this.clockMs = Math.max(this.clockMs, this.mixer.nowMs);
    const safeMs = Math.ceil(this.clockMs) + CATCH_UP_MS;
    if (safeMs > this.queuedUntilMs) {
      this.track.hold?.({ fromMs: this.queuedUntilMs, toMs: safeMs });
      this.queuedUntilMs = safeMs;
    }
    return this.clockMs;
  }

  /**
   * Makes the queue match a track that has changed, at a time that `now` has just
   * given. The queue grows no longer, so the operator waits for little shaping.
   */
  reschedule(nowMs: number): void {
    if (!this.mixer) return;
    const sends = this.track.sendsDue(nowMs, this.queuedUntilMs);
    const untilMs = Math.min(
      this.queuedUntilMs,
      firstAnswersUntilMs(sends, nowMs),
    );
    this.queuedUntilMs = untilMs;
    this.mixer.update(
      sends.filter(({ startMs }) => startMs <= untilMs),
      untilMs,
    );
  }

  /**
   * Plays a result tone now, if the listener has them on. It is heard whole even
   * if `stop` follows at once.
   */
  playTone(tone: ResultTone): void {
    this.mixer?.playTone(tone);
  }

  /**
   * Makes the filter glide to a setting, if there is one. It sets off at the
   * next tick, so a finger that is dragged cannot flood the audio thread.
   */
  setFilter(filter: Filter): void {
    this.filter = filter;
  }

  stop(): void {
    this.end({ why: 'stopped' });
  }

  private async play(): Promise<void> {
    await this.claim;
    await this.open();
    if (!this.ended) this.listener.onStart?.();
    const watchdog = new Watchdog();
    while (!this.ended) {
      const remedy = watchdog.check(this.mixer!.nowMs, this.host.wallMs());
      if (remedy === 'nudge') this.output!.nudge();
      if (remedy === 'rebuild') await this.rebuild();
      if (remedy === 'giveUp') throw new SilentDeviceError();
      this.tick();
      await this.host.sleep(TICK_MS);
    }
  }

  private tick(): void {
    if (this.ended) return;
    const nowMs = this.now();
    if (this.queuedUntilMs - nowMs <= LOOKAHEAD_MS - PASS_MS)
      this.fillQueue(nowMs);
    this.mixer?.rest(nowMs);
    if (this.filter) this.mixer?.setFilter(this.filter);
    const next = this.track.tones?.[this.tonesPlayed];
    if (next && next.atMs <= nowMs) {
      this.playTone(next.tone);
      this.tonesPlayed++;
    }
    this.listener.onTick?.(nowMs);
    if (nowMs >= this.track.toMs) this.end({ why: 'finished' });
  }

  private async open(): Promise<void> {
    if (this.ended) return;
    this.output = new Output(this.host);
    const mixer = await this.output.wake(this.track, this.filter);
    if (!mixer || this.ended) return;
    const fromMs = Math.max(this.track.fromMs, Math.ceil(this.clockMs));
    const sends = this.lookAhead(
      this.clockMs,
      Math.ceil(this.clockMs) + OPENING_MS,
    );
    mixer.open(fromMs, sends, this.queuedUntilMs);
    this.mixer = mixer;
    this.fillQueue(this.now());
  }

  /** Carries on in a new context, from the very point where sound stopped. */
  private async rebuild(): Promise<void> {
    this.now();
    this.mixer = undefined;
    await this.output!.close();
    await this.open();
  }

  private fillQueue(nowMs: number): void {
    const untilMs = Math.ceil(nowMs) + LOOKAHEAD_MS;
    this.mixer?.update(this.lookAhead(nowMs, untilMs), untilMs);
  }

  private lookAhead(nowMs: number, untilMs: number): Send[] {
    this.queuedUntilMs = untilMs;
    return this.track.sendsDue(nowMs, untilMs);
  }

  private end(end: PlaybackEnd): void {
    if (this.ended) return;
    this.now();
    this.ended = true;
    this.mixer = undefined;
    void Promise.all([this.claim, this.output?.close()]).then(
      ([release]) => release(),
      // A claim that failed holds nothing, and `play` has reported it.
      () => undefined,
    );
    this.listener.onEnd(end);
  }
}
