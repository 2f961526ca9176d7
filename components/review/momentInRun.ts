import { clockText } from '@/i18n/format';

/** A time since the start of a run, as `1:05`. */
export const momentInRun = (atMs: number): string =>
  clockText(Math.floor(atMs / 1000));
