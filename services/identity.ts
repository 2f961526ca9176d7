import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  getRandomValues,
} from 'expo-crypto';

export const sha256Of = (text: string): Promise<string> =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, text);

export const newSeed = (): number => getRandomValues(new Uint32Array(1))[0]!;
