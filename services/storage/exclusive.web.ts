import type { Exclusive } from './rows';

/** A Web Lock, because every tab shares the one localStorage. */
export const exclusive: Exclusive = async (task) =>
  await navigator.locks.request('pileup-storage', task);
