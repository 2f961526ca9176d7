import { hash } from 'fast-sha256';

import { SETUP } from '@/constants/settings';
import {
  changedOptions,
  type PracticeOptions,
  type Setup,
} from '@/core/settings';

const FIELDS = Object.keys(SETUP) as (keyof Setup)[];

/** The text whose lowercase hex SHA-256 is a setup's signature. */
export const signatureText = (
  setup: Setup & Partial<PracticeOptions>,
): string =>
  [...FIELDS, ...changedOptions(setup)]
    .map((name) => `${name}=${setup[name] ?? 'unlimited'}`)
    .join(';');

/** Hashing is slow on a phone, and a history has few setups. */
const signatures = new Map<string, string>();

/** It keeps every answer, so the server, which is sent any setup, does not use it. */
export function signatureOf(setup: Setup & Partial<PracticeOptions>): string {
  const text = signatureText(setup);
  if (!signatures.has(text)) {
    const ascii = Uint8Array.from(text, (each) => each.charCodeAt(0));
    const hex = (byte: number): string => byte.toString(16).padStart(2, '0');
    signatures.set(text, Array.from(hash(ascii), hex).join(''));
  }
  return signatures.get(text)!;
}
