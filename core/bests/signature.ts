import { IMPAIRMENTS } from '@/constants/settings';
import {
  changedOptions,
  type PracticeOptions,
  type Setup,
} from '@/core/settings';

const FIELDS = [
  'callers',
  'baseWpm',
  'runLengthSec',
  'repeats',
  ...IMPAIRMENTS,
] as const;

/** The text whose lowercase hex SHA-256 is a setup's signature. */
export const signatureText = (
  setup: Setup & Partial<PracticeOptions>,
): string =>
  [...FIELDS, ...changedOptions(setup)]
    .map((name) => `${name}=${setup[name] ?? 'unlimited'}`)
    .join(';');
