import { defineConfig } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { chromiumOptions } from './tools/simulation/chromium';

const PORT = process.env.E2E_PORT ?? '8731';
const baseURL = `http://localhost:${PORT}`;

export default defineConfig({
  testDir: 'e2e',
  outputDir: '.cache/playwright',
  fullyParallel: true,
  // Audio is rendered in real time, so each browser needs a core of its own.
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    // The audio probe is loaded from a blob, which the server's policy forbids.
    // Both of these are switched back by e2e/web/profile.ts.
    bypassCSP: true,
    serviceWorkers: 'block',
    launchOptions: chromiumOptions(),
  },
  webServer: {
    // Builds first if the build is out of date.
    command: 'node scripts/start.mjs',
    url: `${baseURL}/health`,
    timeout: 300_000,
    env: {
      PORT,
      DATA_DIR: path.join(tmpdir(), `pileup-e2e-${randomUUID()}`),
      DATABASE_URL: '',
    },
  },
});
