import type { Settings } from './settings';

/** Automatic publishing is on, but was not confirmed for this account. */
export const autoNeedsConfirming = (
  { publishMode, autoConfirmedAt, autoConfirmedFor }: Settings,
  userId: string,
): boolean =>
  publishMode === 'auto' &&
  (autoConfirmedAt === null || autoConfirmedFor !== userId);

/** What happens to this account's run as it ends. */
export const publishModeFor = (
  settings: Settings,
  userId: string,
): Settings['publishMode'] =>
  autoNeedsConfirming(settings, userId) ? 'manual' : settings.publishMode;
