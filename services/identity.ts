import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  getRandomValues,
  randomUUID,
} from 'expo-crypto';

import { signatureText } from '@/core/bests/signature';
import type { RunHeading } from '@/core/run';
import type { Settings, Setup } from '@/core/settings';

export const signatureOf = (setup: Setup): Promise<string> =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, signatureText(setup));

export const newSeed = (): number => getRandomValues(new Uint32Array(1))[0]!;

export const newHeading = async (setup: Settings): Promise<RunHeading> => ({
  id: randomUUID(),
  startedAt: new Date().toISOString(),
  setup,
  setupSignature: await signatureOf(setup),
  seed: newSeed(),
});
