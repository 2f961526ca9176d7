import { chromium, expect, test as base } from '@playwright/test';

import { fixSeed } from '@/tools/simulation/page';

import { App, SEED } from '../support/app';

export const profileFolder = () => base.info().outputPath('profile');

/**
 * `launch` starts a browser as a user has it: with a profile on disk that lasts
 * to the next launch, the service worker, and the server's script policy. No
 * error may be thrown and nothing may break that policy.
 */
export const test = base.extend({
  launch: async ({ launchOptions }, provide) => {
    const problems = [];
    let browser;
    await provide(async () => {
      await browser?.close();
      browser = await chromium.launchPersistentContext(profileFolder(), {
        ...launchOptions,
        bypassCSP: false,
        serviceWorkers: 'allow',
      });
      await fixSeed(browser, SEED);
      const [page] = browser.pages();
      page.on('pageerror', ({ message }) => problems.push(message));
      page.on('console', (message) => {
        if (/Content.Security.Policy/i.test(message.text()))
          problems.push(message.text());
      });
      return new App(page);
    });
    await browser?.close();
    expect(problems).toEqual([]);
  },
});
