import { create, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import * as z from 'zod';

import { ALGO_VERSION } from '@/constants/rules';
import {
  profileSchema,
  signedInSchema,
  type Credentials,
  type SignedIn,
} from '@/core/api/account';
import {
  acceptedSchema,
  ownScoreSchema,
  PAGE_SIZE,
  scoreSchema,
  type OwnScore,
  type Score,
  type ScoreFilter,
} from '@/core/api/scores';
import type { Run } from '@/core/run';
import { setupOf } from '@/core/settings';

import { failureOf, Refusal, Unreachable } from './failure';

const TIMEOUT_MS = 10_000;
const noContent = z.literal('');

/** Our server's routes. Each rejects with a Refusal or as Unreachable. */
export class ApiClient {
  token: string | null = null;
  /** Called when the server no longer accepts the token in use. */
  onTokenRefused: () => void = () => undefined;
  private readonly http: AxiosInstance;

  constructor(baseURL: string, timeout = TIMEOUT_MS) {
    this.http = create({ baseURL, timeout });
  }

  signIn(route: 'signin' | 'signup', data: Credentials): Promise<SignedIn> {
    const request = { method: 'post', url: `/auth/${route}`, data };
    return this.call(signedInSchema, request);
  }

  async signOut(): Promise<void> {
    await this.call(noContent, {
      method: 'post',
      url: '/auth/signout',
      data: {},
    });
  }

  async setCallsign(callsign: string): Promise<string> {
    const request = { method: 'put', url: '/profile', data: { callsign } };
    return (await this.call(profileSchema, request)).callsign;
  }

  async deleteAccount(): Promise<void> {
    await this.call(noContent, { method: 'delete', url: '/me' });
  }

  /** Returns the score's id, which is the same each time for one run. */
  async publish(run: Run): Promise<string> {
    const { id: runId, setupSignature, algoVersion, total } = run;
    const setup = setupOf(run.setup);
    const { callers, baseWpm } = setup;
    const data = {
      runId,
      setupSignature,
      algoVersion,
      callers,
      baseWpm,
      total,
      setup,
    };
    const request = { method: 'post', url: '/scores', data };
    return (await this.call(acceptedSchema, request)).id;
  }

  leaderboard(filter: ScoreFilter, offset: number): Promise<Score[]> {
    const page = { limit: PAGE_SIZE.initial, offset };
    const params = { ...filter, algoVersion: ALGO_VERSION, ...page };
    return this.call(z.array(scoreSchema), { url: '/scores', params });
  }

  ownScores(offset: number): Promise<OwnScore[]> {
    const params = { limit: PAGE_SIZE.initial, offset };
    return this.call(z.array(ownScoreSchema), { url: '/me/scores', params });
  }

  async deleteScore(id: string): Promise<void> {
    const url = `/scores/${encodeURIComponent(id)}`;
    await this.call(noContent, { method: 'delete', url });
  }

  private async call<T>(
    reply: z.ZodType<T>,
    request: AxiosRequestConfig,
  ): Promise<T> {
    const { token } = this;
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    const { data } = await this.http
      .request<unknown>({ ...request, headers })
      .catch((error: unknown) => {
        const failure = failureOf(error);
        const unauthorised =
          failure instanceof Refusal && failure.status === 401;
        if (unauthorised && token && token === this.token)
          this.onTokenRefused();
        throw failure;
      });
    const parsed = reply.safeParse(data);
    if (!parsed.success) throw new Unreachable();
    return parsed.data;
  }
}
