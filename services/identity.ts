import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  getRandomValues,
  randomUUID,
} from 'expo-crypto';

import { signatureOf } from '@/core/bests/signature';
import type { RunStart } from '@/core/run';

export const sha256Of = (text: string): Promise<string> =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, text);

export const newSeed = (): number => getRandomValues(new Uint32Array(1))[0]!;

type NewStart = Omit<RunStart, 'heardBefore'>;

/** Gives a run that starts now its id, its date and its signature. */
export const newRunStart = (
  chosen: Omit<NewStart, 'id' | 'startedAt' | 'setupSignature'>,
): NewStart => ({
  ...chosen,
  id: randomUUID(),
  startedAt: new Date().toISOString(),
  setupSignature: signatureOf(chosen.setup),
});
