import { chromium, type Browser } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { chromiumOptions } from './chromium';

const START = path.resolve(__dirname, '../../scripts/start.mjs');

/** Runs a task against the built app and API, on a loopback port of their own. */
export async function whileServed<T>(
  task: (url: string) => Promise<T>,
): Promise<T> {
  const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'pileup-served-'));
  const server = spawn(process.execPath, [START], {
    env: { ...process.env, DATA_DIR, PORT: '0', HOST: '', DATABASE_URL: '' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closed = once(server, 'exit');
  try {
    for await (const line of createInterface(server.stdout)) {
      const url = /http:\/\/localhost:\d+/.exec(line)?.[0];
      if (url) return await task(url);
    }
    throw new Error('The server did not start.');
  } finally {
    server.kill();
    await closed;
    await rm(DATA_DIR, { recursive: true });
  }
}

/** Runs a task in a Chromium of its own, while the app is served. */
export const inChromium = <T>(
  task: (browser: Browser, url: string) => Promise<T>,
): Promise<T> =>
  whileServed(async (url) => {
    const browser = await chromium.launch(chromiumOptions());
    return task(browser, url).finally(() => browser.close());
  });
