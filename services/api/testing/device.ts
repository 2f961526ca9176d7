import { createStore } from 'zustand';

import { DEFAULT_SETTINGS } from '@/core/settings';
import { dailyTape } from '@/core/tape/daily';
import { tapeSettings } from '@/core/tape/tape';
import { Hearings } from '@/services/storage/hearings';
import { otherTabs } from '@/services/storage/otherTabs';
import { PublishQueue } from '@/services/storage/publishQueue';
import { SignInRecord } from '@/services/storage/signInRecord';
import { leftAt } from '@/services/storage/testing/runs';
import {
  historyOn,
  WatchedStore,
  rowsOn,
} from '@/tools/simulation/watchedStore';
import { simulatedRun } from '@/tools/simulation/operator';

import { accountState } from '../accountState';
import { ApiClient } from '../client';
import { isErrorReply } from '../failure';
import { PublicationSync } from '../publicationSync';
import { publishingState } from '../publishingState';

export const PAGE = { limit: 200, offset: 0 };

const SHORT = { callers: 2, runLengthSec: 60 };
let seed = 0;

/** A new, honest, complete run with at least one copy. */
export const honestRun = (changes = {}) =>
  simulatedRun(++seed, { ...SHORT, ...changes }, 2);

export const TAPE = dailyTape('2025-01-01', 'slow');
const wholeTape = simulatedRun(TAPE.seed, tapeSettings(TAPE, DEFAULT_SETTINGS));

/** A new run of that tape, later than the last: complete, or stopped at this moment. */
export const tapeRun = (stoppedAtMs) => ({
  ...(stoppedAtMs ? leftAt(wholeTape, stoppedAtMs, 'stopped') : wholeTape),
  id: `tape-run-${++seed}`,
  startedAt: new Date(Date.UTC(2025, 0, 1, 0, seed)).toISOString(),
});

/** The app without its screens, on one device, as `store/` puts it together. */
export class Device {
  store = new WatchedStore();
  secret = null;
  online = true;
  consent = DEFAULT_SETTINGS;

  constructor(url, timeoutMs) {
    this.api = new ApiClient(url, timeoutMs);
  }

  /** Starts the app on whatever the device has stored. */
  async launch() {
    await this.close();
    this.history = historyOn(this.store);
    this.hearings = new Hearings(rowsOn(this.store), this.history);
    this.queue = new PublishQueue(rowsOn(this.store));
    this.publicationSync = new PublicationSync(
      this.api,
      this.history,
      this.hearings,
      this.queue,
    );
    const record = new SignInRecord(rowsOn(this.store), {
      read: async () => this.secret,
      write: async (text) => void (this.secret = text),
      erase: async () => void (this.secret = null),
    });
    this.accountStore = createStore(
      accountState(this.api, record, this.publicationSync),
    );
    this.publishingStore = createStore(
      publishingState({
        account: this.accountStore,
        history: this.history,
        hearings: this.hearings,
        queue: this.queue,
        publicationSync: this.publicationSync,
        otherTabs,
        consent: () => this.consent,
        watchOnline: (report) => {
          (this.report = report)(this.online);
          return () => {};
        },
      }),
    );
    await this.account.load();
    this.stop = this.publishing.watch();
    await this.idle();
    return this;
  }

  async close() {
    this.stop?.();
    await this.idle();
  }

  get account() {
    return this.accountStore.getState();
  }
  get publishing() {
    return this.publishingStore.getState();
  }
  get userId() {
    return this.account.profile?.userId ?? null;
  }

  idle = () => this.publishingStore?.getState().idle();

  async setOnline(online) {
    this.report((this.online = online));
    await this.idle();
  }

  async signIn(username, route = 'signin') {
    await this.account.signIn(route, { username, password: 'long enough' });
    await this.idle();
  }

  async signUp(username, callsign = 'K1ABC') {
    await this.signIn(username, 'signup');
    await this.account.setCallsign(this.account.client, callsign);
  }

  confirmAuto() {
    this.consent = {
      publishMode: 'auto',
      autoConfirmedAt: '2027-01-01T00:00:00.000Z',
      autoConfirmedFor: this.userId,
      autoConfirmedEarlierFor: [],
    };
  }

  /** Ends a run that whoever is signed in has played. */
  async play(played = honestRun()) {
    const run = { ...played, owner: this.userId };
    await this.history.save(run);
    await this.publishing.offer(run);
    await this.idle();
    return run;
  }

  /** Starts and ends a run of a tape, as whoever is signed in. */
  async playTape(played) {
    const start = { ...played, owner: this.userId };
    const heardBefore = await this.hearings.hasHeard(start);
    const run = await this.play({ ...start, heardBefore });
    await this.hearings.record(run);
    return run;
  }

  async publish(run) {
    await this.publishing.publish(run);
    await this.idle();
    return run;
  }

  playAndPublish = async (run) => this.publish(await this.play(run));

  async retryAll() {
    await this.publishing.retryAll();
    await this.idle();
  }

  stored = async (run) => (await this.history.load(run)).value;

  /** Opens a run's review, and returns the run as it is then shown. */
  async review(run) {
    await this.account.refresh().catch((error) => {
      if (!isErrorReply(error, 401)) throw error;
    });
    await this.publicationSync.check(run, this.account.client);
    return this.stored(run);
  }

  ownScores = () => this.account.client.ownScores(PAGE);
}
