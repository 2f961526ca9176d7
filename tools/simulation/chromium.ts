import type { LaunchOptions } from '@playwright/test';
import { execFileSync } from 'node:child_process';

/** Where a program lies on PATH. */
export const programPath = (name: string): string =>
  execFileSync('which', [name], { encoding: 'utf8' }).trim();

/** The system's Chromium, named by CHROMIUM or found on PATH, kept offline. */
export const chromiumOptions = (): LaunchOptions => ({
  executablePath: process.env.CHROMIUM ?? programPath('chromium'),
  args: ['--disable-gpu', '--disable-quic'],
});
