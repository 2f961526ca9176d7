import type { AudioHost, Loss } from '@/services/audio/host';

import type { SoundCard } from './soundCard';

/** A device whose timers and sound card run on one virtual clock. */
export class Studio implements AudioHost {
  readonly kit;
  readonly sampleRate;
  /** Takes the output from whatever is playing, as a phone call would. */
  revoke: (why: Loss) => void = () => undefined;
  private timers: { dueMs: number; wake: () => void }[] = [];

  constructor(readonly card: SoundCard) {
    this.kit = card.kit;
    this.sampleRate = card.sampleRate;
  }

  async claim(onLoss: (why: Loss) => void): Promise<() => void> {
    this.revoke = onLoss;
    return () => undefined;
  }

  wallMs(): number {
    return this.card.playedMs();
  }

  sleep(ms: number): Promise<void> {
    return new Promise((wake) => {
      this.timers.push({ dueMs: this.wallMs() + ms, wake });
    });
  }

  /** Lets time pass, running each timer as it falls due, unless `done` first. */
  async runUntil(untilMs: number, done = (): boolean => false): Promise<void> {
    await this.card.settle();
    while (this.wallMs() < untilMs - 1e-6 && !done()) {
      const dueMs = Math.min(untilMs, ...this.timers.map(({ dueMs }) => dueMs));
      this.card.playUntil(dueMs);
      const nowMs = Math.max(dueMs, this.wallMs());
      const due = this.timers.filter((timer) => timer.dueMs <= nowMs);
      this.timers = this.timers.filter((timer) => timer.dueMs > nowMs);
      due.forEach(({ wake }) => wake());
      await this.card.settle();
    }
  }

  runFor(ms: number, done?: () => boolean): Promise<void> {
    return this.runUntil(this.wallMs() + ms, done);
  }

  /** Lets sound play on while JavaScript does nothing. */
  stall(ms: number): void {
    this.card.playUntil(this.wallMs() + ms);
  }
}
