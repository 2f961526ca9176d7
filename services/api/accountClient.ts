import type { AxiosRequestConfig } from 'axios';
import * as z from 'zod';

import { ALGO_VERSION } from '@/constants/rules';
import {
  accountSchema,
  PASSWORD_WAIT_MS,
  profileSchema,
  type PasswordChange,
} from '@/core/api/account';
import {
  acceptedSchema,
  ownRankSchema,
  ownScoreSchema,
  runStateSchema,
  type OwnRank,
  type OwnScore,
  type PageRange,
  type RunState,
  type ScoreFilter,
  type Submission,
} from '@/core/api/scores';
import { ownTapeSchema, type OwnTape } from '@/core/api/tapes';

import type { ApiClient, ScoresChange } from './client';
import { isErrorReply } from './failure';
import { TIMEOUT_MS } from './transport';

const noContent = z.literal('');

/**
 * The routes of one sign-in. Its token never changes, so work that began for
 * one account cannot be finished for whoever has signed in since.
 */
export class AccountClient {
  constructor(
    private readonly api: ApiClient,
    readonly userId: string,
    readonly token: string,
    private readonly onRefused: () => Promise<void>,
  ) {}

  async signOut(): Promise<void> {
    const request = { method: 'post', url: '/auth/signout', data: {} };
    await this.call(noContent, request);
  }

  async callsign(): Promise<string | null> {
    return (await this.call(accountSchema, { url: '/me' })).callsign;
  }

  async setCallsign(callsign: string): Promise<string> {
    const request = { method: 'put', url: '/profile', data: { callsign } };
    return (await this.call(profileSchema, request, 'altered')).callsign;
  }

  /** This signs the account out on its other devices. */
  async changePassword(data: PasswordChange): Promise<void> {
    const timeout = PASSWORD_WAIT_MS + TIMEOUT_MS;
    const request = { method: 'put', url: '/me/password', data, timeout };
    await this.call(noContent, request);
  }

  async deleteAccount(): Promise<void> {
    await this.call(noContent, { method: 'delete', url: '/me' }, 'deleted');
  }

  /** Returns the score's id, which is the same each time for one run. */
  async publish(data: Submission): Promise<string> {
    const request = { method: 'post', url: '/scores', data };
    return (await this.call(acceptedSchema, request, 'altered')).id;
  }

  /** A score that is gone already, as after a lost reply, counts as deleted. */
  async deleteScore(id: string): Promise<void> {
    const url = `/scores/${encodeURIComponent(id)}`;
    try {
      await this.call(noContent, { method: 'delete', url }, 'deleted');
    } catch (error) {
      if (!isErrorReply(error, 404)) throw error;
    }
  }

  ownScores(params: PageRange): Promise<OwnScore[]> {
    return this.call(z.array(ownScoreSchema), { url: '/me/scores', params });
  }

  /** Undefined for a run that this account has never published. */
  async runState(runId: string): Promise<RunState | undefined> {
    const request = { url: '/me/runs', params: { runIds: runId } };
    return (await this.call(z.array(runStateSchema), request))[0];
  }

  async ownRank(filter: ScoreFilter): Promise<OwnRank['own']> {
    const params = { ...filter, algoVersion: ALGO_VERSION };
    return (await this.call(ownRankSchema, { url: '/me/rank', params })).own;
  }

  ownTape(code: string): Promise<OwnTape> {
    const url = `/me/tapes/${encodeURIComponent(code)}`;
    return this.call(ownTapeSchema, { url });
  }

  private async call<T>(
    reply: z.ZodType<T>,
    request: AxiosRequestConfig,
    change?: ScoresChange,
  ): Promise<T> {
    const headers = { Authorization: `Bearer ${this.token}` };
    try {
      const answer = await this.api.send(reply, { ...request, headers });
      if (change) this.api.onChange(change);
      return answer;
    } catch (error) {
      if (isErrorReply(error, 401)) await this.onRefused();
      // The server may have done it although its reply was lost.
      else if (change) this.api.onChange('altered');
      throw error;
    }
  }
}
