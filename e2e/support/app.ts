import { test as base, expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { driverOf } from '@/core/kinds';
import { DEFAULT_SETTINGS } from '@/core/settings';
import { bundledPool } from '@/data/bundledList';
import {
  fixSeed,
  openWith,
  settingsRow,
  storedRuns,
} from '@/tools/simulation/page';

/** Its first three callers are far enough apart for a plain decoder. */
export const SEED = 122;
export const callNumber = (turn) => bundledPool(SEED)(turn).call;

/** One caller who never gives up, so that points do not depend on timing. */
export const PATIENT = {
  callers: 1,
  baseWpm: 50,
  runLengthSec: 60,
  repeats: null,
};

/** What an operator does with the app. */
export class App {
  constructor(readonly page) {}

  id = (testId) => this.page.getByTestId(testId);
  button = (name) =>
    this.page.getByRole('button', { name, exact: typeof name === 'string' });
  text = (text) => this.page.getByText(text).filter({ visible: true });
  hasRail = () => this.page.viewportSize().width >= 900;
  tab = (name) =>
    this.hasRail()
      ? this.menu(name)
      : this.page.getByRole('tab', { name }).click();
  open = (settings = {}, rows = {}, address = '/') =>
    openWith(this.page, { ...settingsRow(settings), ...rows }, address);

  async menu(name) {
    if (!this.hasRail()) await this.button('Open menu').click();
    await this.page
      .getByRole('navigation')
      .getByRole('button', { name })
      .click();
  }

  async confirm(name) {
    await this.page.getByRole('dialog').getByRole('button', { name }).click();
    await expect(this.page.getByRole('dialog')).toHaveCount(0);
  }

  async start(testId = 'start-run') {
    await this.id(testId).click();
    await expect(this.id('call-input')).toBeFocused();
  }

  async type(text) {
    await this.page.keyboard.insertText(text);
    await this.page.keyboard.press('Enter');
  }

  skip = (seconds) =>
    this.page.evaluate(
      (sec) => (window.probe.contexts.at(-1).skippedSec += sec),
      seconds,
    );

  async runOutTheClock() {
    await this.skip(600);
    await expect(this.id('review-total')).toBeVisible();
  }

  /** Scores exactly this much under PATIENT, shedding points by wrong attempts. */
  async score(total) {
    const settings = { ...DEFAULT_SETTINGS, ...PATIENT };
    const twin = driverOf({
      settings,
      seed: SEED,
      pool: bundledPool(SEED),
    });
    while (twin.figures.score < total) {
      while (twin.active[0]?.state !== 'sending')
        twin.advanceTo(twin.elapsedMs + 100);
      const [{ call, wpm, gainDb }] = twin.active;
      const excess =
        Math.round(wpm * (1 - gainDb / 50) + 1e-9) -
        (total - twin.figures.score);
      if (twin.figures.score > 0) {
        await expect(this.id('active-count')).toHaveText('0');
        await expect(this.id('active-count')).toHaveText('1');
      }
      for (const text of [
        ...Array(Math.max(0, Math.ceil(excess / 2))).fill(`${call}X`),
        call,
      ]) {
        twin.enter(text);
        await this.type(text);
      }
      await expect(this.id('score')).toHaveText(String(twin.figures.score));
    }
  }

  /** A complete run with one copy. Returns its total. */
  async playRun(testId) {
    await this.start(testId);
    await this.type(callNumber(0));
    await this.runOutTheClock();
    return this.id('review-total').innerText();
  }

  async signIn(username, action = 'Sign in') {
    await this.page.getByLabel('Username').fill(username);
    await this.page.getByLabel('Password').fill('long enough');
    await this.button(action).click();
    await expect(this.text('Signed in as')).toBeVisible();
  }

  async setCallsign(typed) {
    await this.page.getByLabel('Callsign').fill(typed);
    await this.button('Save callsign').click();
  }

  /** From Home and back: a new account, with a callsign that no other has. */
  async signUp() {
    const username = randomUUID();
    const callsign =
      `K1${username.slice(0, 4)}/${username.slice(4, 7)}`.toUpperCase();
    await this.menu('Account');
    await this.signIn(username, 'Create account');
    await this.setCallsign(callsign);
    await expect(this.text(`Saved as ${callsign}`)).toBeVisible();
    await this.button('Back').click();
    return { username, callsign };
  }

  /** The runs in this browser's storage, read as the app reads them. */
  storedRuns = () => storedRuns(this.page);

  /** What the latest context has played so far. */
  async heard() {
    const { left, right, sampleRate } = JSON.parse(
      await this.page.evaluate(() =>
        JSON.stringify({ ...window.probe, contexts: 0 }),
      ),
    );
    return {
      left: Float32Array.from(left),
      right: Float32Array.from(right),
      sampleRate,
    };
  }

  async listenFor(seconds) {
    await this.page.waitForFunction(
      (sec) => window.probe.left.length >= sec * window.probe.sampleRate,
      seconds,
      { timeout: 60_000 },
    );
    return this.heard();
  }

  playingCount = () =>
    this.page.evaluate(
      () =>
        window.probe.contexts.filter(({ state }) => state !== 'closed').length,
    );
}

export const test = base.extend({
  app: async ({ context, page }, provide) => {
    await fixSeed(context, SEED);
    await context.addInitScript({
      path: path.join(__dirname, 'audioProbe.js'),
    });
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await provide(new App(page));
    expect(errors).toEqual([]);
  },
});

export { expect };
