import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  getRandomValues,
  randomUUID,
} from 'expo-crypto';

import { signatureText } from '@/core/bests/signature';
import type { RunStart } from '@/core/run';
import type { FullSetup } from '@/core/settings';

export const sha256Of = (text: string): Promise<string> =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, text);

export const signatureOf = (setup: FullSetup): Promise<string> =>
  sha256Of(signatureText(setup));

export const newSeed = (): number => getRandomValues(new Uint32Array(1))[0]!;

type NewStart = Omit<RunStart, 'heardBefore'>;

/** Gives a run that starts now its id, its date and its signature. */
export const newRunStart = async (
  chosen: Omit<NewStart, 'id' | 'startedAt' | 'setupSignature'>,
): Promise<NewStart> => ({
  ...chosen,
  id: randomUUID(),
  startedAt: new Date().toISOString(),
  setupSignature: await signatureOf(chosen.setup),
});
