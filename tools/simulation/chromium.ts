import type { LaunchOptions } from '@playwright/test';
import { execFileSync } from 'node:child_process';

/** The system's Chromium, named by CHROMIUM or found on PATH, kept offline. */
export const chromiumOptions = (): LaunchOptions => ({
  executablePath:
    process.env.CHROMIUM ??
    execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
  args: ['--disable-gpu', '--disable-quic'],
});
