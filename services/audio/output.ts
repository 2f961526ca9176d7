import type { AudioContext } from 'react-native-audio-api';

import { START_TIMEOUT_MS } from '@/constants/audio';
import type { Filter } from '@/core/signal/filter';
import type { Track } from '@/core/track/track';

import { sharedLoop } from './bandNoise';
import { Graph } from './graph';
import type { AudioHost } from './host';
import { Mixer } from './mixer';

const POLL_MS = 4;
/** A frozen device answers nothing, so no step of closing waits for longer. */
const PATIENCE_MS = 250;

/** The audio device gave no error, but its clock never moved. */
export class SilentDeviceError extends Error {}

/** One audio context, from waking the device to closing it. */
export class Output {
  private readonly context: AudioContext;
  private mixer: Mixer | undefined;
  private closing: Promise<void> | undefined;

  constructor(private readonly host: AudioHost) {
    this.context = new host.kit.AudioContext({ sampleRate: host.sampleRate });
  }

  /** Resolves once the device's clock moves; with nothing, if closed first. */
  async wake(track: Track, filter?: Filter): Promise<Mixer | undefined> {
    const { host, context } = this;
    let refusal: unknown;
    let resumed = false;
    context.resume().then(
      () => (resumed = true),
      (error: unknown) => (refusal = error),
    );
    // Done here so that it overlaps the device's own start.
    if (track.conditions.noise > 0)
      sharedLoop(context.sampleRate, track.conditions);

    // Counted, not timed, so that a JavaScript stall is not held against it.
    for (let waitedMs = 0; !this.closing; waitedMs += POLL_MS) {
      if (refusal) throw refusal;
      if (resumed && context.currentTime > 0) {
        this.mixer = new Mixer(new Graph(host.kit, context), track, filter);
        return this.mixer;
      }
      if (waitedMs >= START_TIMEOUT_MS) throw new SilentDeviceError();
      await host.sleep(POLL_MS);
    }
    return undefined;
  }

  /** Asks a device that has stopped to go on. Its clock shows whether it did. */
  nudge(): void {
    this.context.resume().catch(() => undefined);
  }

  /** Fades out and closes. It never fails: nothing more could be done. */
  close(): Promise<void> {
    const overdue = (dueInMs: number): Promise<void> =>
      this.host.sleep(dueInMs + PATIENCE_MS);
    this.closing ??= Promise.allSettled([this.mixer?.fadeOut(overdue)])
      .then(() => Promise.race([this.context.close(), overdue(0)]))
      .catch(() => undefined);
    return this.closing;
  }
}
