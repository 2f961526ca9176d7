import { randomUUID } from 'node:crypto';

import { create, type AxiosInstance, type AxiosResponse } from 'axios';

import { ALGO_VERSION } from '@/constants/rules';
import { signedInSchema, type SignedIn } from '@/core/api/account';
import { acceptedSchema, type Submission } from '@/core/api/scores';
import { signatureText } from '@/core/bests/signature';
import { DEFAULT_SETTINGS, setupOf, type Setup } from '@/core/settings';

import { sha256 } from '../sha256';

export const PASSWORD = 'paris paris paris';

/** Resolves with the reply, whatever its status. */
export const clientOf = (url: string, token?: string): AxiosInstance =>
  create({
    baseURL: url,
    proxy: false,
    validateStatus: null,
    headers: token ? { authorization: `Bearer ${token}` } : {},
  });

export const signIn = (
  url: string,
  username: string,
  password = PASSWORD,
): Promise<AxiosResponse> =>
  clientOf(url).post('/auth/signin', { username, password });

export interface Member extends SignedIn {
  api: AxiosInstance;
  /** Resolves with the score's id, and fails if the score is refused. */
  publish(submission?: Submission): Promise<string>;
}

/** Creates an account, and sets its callsign unless that is null. */
export async function signUp(
  url: string,
  username = 'ann',
  callsign: string | null = 'K1ABC',
): Promise<Member> {
  const reply = await clientOf(url).post('/auth/signup', {
    username,
    password: PASSWORD,
  });
  const signedIn = signedInSchema.parse(reply.data);
  const api = clientOf(url, signedIn.token);
  if (callsign) await api.put('/profile', { callsign });
  return {
    ...signedIn,
    callsign,
    api,
    publish: async (submission = submissionOf()) =>
      acceptedSchema.parse((await api.post('/scores', submission)).data).id,
  };
}

/** A new run's score without its record, as release 1.0 posts it. */
export function submissionOf(
  total = 250,
  changes: Partial<Setup> = {},
): Submission & { setup: Setup } {
  const setup = setupOf({ ...DEFAULT_SETTINGS, ...changes });
  return {
    runId: randomUUID(),
    setupSignature: sha256(signatureText(setup)),
    algoVersion: ALGO_VERSION,
    callers: setup.callers,
    baseWpm: setup.baseWpm,
    total,
    setup,
  };
}

export const idsIn = ({ data }: AxiosResponse<{ id: string }[]>): string[] =>
  data.map(({ id }) => id);
