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
