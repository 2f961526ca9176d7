import { expect } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const SAMPLE_RATE = 12_000;

/** A display and a sound card of the test's own, for programs that need them. */
export class Desktop {
  private readonly running = [];
  private readonly env = { PATH: process.env.PATH };

  async open() {
    const home = await mkdtemp(path.join(tmpdir(), 'pileup-desktop-'));
    const socket = path.join(home, 'sound');
    Object.assign(this.env, { HOME: home, XDG_RUNTIME_DIR: home });

    const screen = this.run('Xvfb', '-displayfd', '1', '-nolisten', 'tcp');
    const [display] = await once(screen.stdout, 'data');
    this.env.DISPLAY = `:${Number(display)}`;

    this.run(
      'pulseaudio',
      '-n',
      '--exit-idle-time=-1',
      '--load=module-null-sink norewinds=1',
      `--load=module-native-protocol-unix socket=${socket}`,
    );
    await expect.poll(() => existsSync(socket)).toBe(true);
    this.env.PULSE_SERVER = `unix:${socket}`;
  }

  /** Starts a program, which ends at the latest when the desktop is closed. */
  run(program, ...args) {
    const child = spawn(program, args, {
      env: this.env,
      stdio: ['ignore', 'pipe', 'ignore'],
    });
    this.running.unshift({ child, ended: once(child, 'exit') });
    return child;
  }

  /** Starts recording the sound card. The result gives what it has played since. */
  async record() {
    const { stdout } = this.run(
      'parec',
      '--device=null.monitor',
      '--channels=1',
      '--format=float32le',
      '--latency-msec=100',
      `--rate=${SAMPLE_RATE}`,
    );
    const pieces = [];
    stdout.on('data', (piece) => pieces.push(piece));
    await once(stdout, 'data');
    return () =>
      new Float32Array(Uint8Array.from(Buffer.concat(pieces)).buffer);
  }

  async close() {
    for (const { child, ended } of this.running) {
      child.kill();
      await ended;
    }
    await rm(this.env.HOME, { recursive: true, maxRetries: 3 });
  }
}
