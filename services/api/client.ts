import * as z from 'zod';

import { ALGO_VERSION } from '@/constants/rules';
import {
  existenceSchema,
  PASSWORD_WAIT_MS,
  signedInSchema,
  type Credentials,
  type Existence,
  type SignedIn,
} from '@/core/api/account';
import {
  scoreSchema,
  type PageRange,
  type Score,
  type ScoreFilter,
} from '@/core/api/scores';
import {
  tapeBoardSizeSchema,
  tapeCopiesSchema,
  tapeScoreSchema,
  type TapeBoardSize,
  type TapeCopies,
  type TapeScore,
} from '@/core/api/tapes';

import { isErrorReply } from './failure';
import { TIMEOUT_MS, transportTo, type Transport } from './transport';

/** A sign-in that a busy server keeps deferring is given up after this. */
const PATIENCE_MS = 120_000;

/** What a request did to the server's lists of scores. */
export type ScoresChange = 'altered' | 'deleted';

const tapePath = (code: string): string => `/tapes/${encodeURIComponent(code)}`;

/** The routes that need no sign-in. Each rejects as its transport does. */
export class ApiClient {
  /** Called after an account may have changed what the server lists. */
  onChange: (change: ScoresChange) => void = () => undefined;
  readonly send: Transport;

  constructor(baseURL: string, timeout = TIMEOUT_MS) {
    this.send = transportTo(baseURL, timeout);
  }

  /** A busy server hashes a few passwords at a time, so this waits its turn. */
  async signIn(
    route: 'signin' | 'signup',
    data: Credentials,
  ): Promise<SignedIn> {
    const timeout = PASSWORD_WAIT_MS + TIMEOUT_MS;
    const request = { method: 'post', url: `/auth/${route}`, data, timeout };
    const deadline = Date.now() + PATIENCE_MS;
    for (;;) {
      try {
        return await this.send(signedInSchema, request);
      } catch (error) {
        const waitMs = isErrorReply(error, 503) && error.retryAfterMs;
        if (!waitMs || Date.now() + waitMs > deadline) throw error;
        await new Promise((resolve) => setTimeout(resolve, waitMs));
      }
    }
  }

  existence(userId: string): Promise<Existence> {
    const url = `/accounts/${encodeURIComponent(userId)}`;
    return this.send(existenceSchema, { url });
  }

  leaderboard(filter: ScoreFilter, page: PageRange): Promise<Score[]> {
    const params = { ...filter, algoVersion: ALGO_VERSION, ...page };
    return this.send(z.array(scoreSchema), { url: '/scores', params });
  }

  /** The ranked rows come first, and the later hearings follow. */
  tapeScores(code: string, page: PageRange): Promise<TapeScore[]> {
    const url = `${tapePath(code)}/scores`;
    const params = { ...page, unranked: true };
    return this.send(z.array(tapeScoreSchema), { url, params });
  }

  tapeBoardSize(code: string): Promise<TapeBoardSize> {
    return this.send(tapeBoardSizeSchema, { url: tapePath(code) });
  }

  /** This gives the calls away, so the server refuses it for a daily tape. */
  tapeCopies(code: string): Promise<TapeCopies> {
    return this.send(tapeCopiesSchema, { url: `${tapePath(code)}/copies` });
  }
}
