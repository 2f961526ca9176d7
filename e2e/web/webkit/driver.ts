import { expect, test as base } from '@playwright/test';
import path from 'node:path';

import { freePort } from '@/tests/freePort';

import { profileFolder } from '../profile';
import { Desktop } from './desktop';

/** WebDriver's code for that key. */
const ENTER = '\uE007';

const id = (testId) => `[data-testid=${testId}]`;

/** Playwright drives only its own patched WebKit, so Debian's is sent WebDriver's commands. */
class WebKit {
  private session = '';

  constructor(private readonly driver) {}

  private async send(method, command, body) {
    const reply = await fetch(`${this.driver}${this.session}${command}`, {
      method,
      body: JSON.stringify(body),
    });
    const { value } = await reply.json();
    if (!reply.ok) throw new Error(JSON.stringify({ command, body, value }));
    return value;
  }

  async start() {
    const browser = {
      binary: path.join(__dirname, 'browser.js'),
      args: [profileFolder()],
    };
    const { sessionId } = await this.send('POST', '/session', {
      capabilities: { alwaysMatch: { 'webkitgtk:browserOptions': browser } },
    });
    this.session = `/session/${sessionId}`;
    await this.send('POST', '/timeouts', { implicit: 15_000 });
  }

  async quit() {
    if (this.session) await this.send('DELETE', '');
    this.session = '';
  }

  private async find(selector) {
    const found = await this.send('POST', '/element', {
      using: 'css selector',
      value: selector,
    });
    return `/element/${Object.values(found)[0]}`;
  }

  goto = (url) => this.send('POST', '/url', { url });

  evaluate = (script) =>
    this.send('POST', '/execute/sync', {
      script: `return ${script}`,
      args: [],
    });

  textOf = async (testId) =>
    this.send('GET', `${await this.find(id(testId))}/property/textContent`);

  async press(testId, inside = '') {
    // A screen that has just opened takes no presses, and WebDriver then refuses.
    await expect(async () => {
      const target = await this.find(`${id(testId)} ${inside}`);
      await this.send('POST', `${target}/click`, {});
    }).toPass({ timeout: 30_000 });
  }

  /** Types into the call field, which must already have the focus. */
  async enter(call) {
    expect(await this.evaluate('document.activeElement.dataset.testid')).toBe(
      'call-input',
    );
    const field = await this.find(id('call-input'));
    await this.send('POST', `${field}/value`, { text: call + ENTER });
  }
}

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
  desktop: async ({}, provide) => {
    const desktop = new Desktop();
    try {
      await desktop.open();
      await provide(desktop);
    } finally {
      await desktop.close();
    }
  },

  webkit: async ({ desktop }, provide) => {
    const port = await freePort();
    const driver = `http://127.0.0.1:${port}`;
    desktop.run('WebKitWebDriver', `--port=${port}`);
    await expect(() => fetch(`${driver}/status`)).toPass();
    const webkit = new WebKit(driver);
    await provide(webkit);
    await webkit.quit();
  },
});
