import type { CallList } from '@/core/calls/callList';
import type { PracticeOptions } from '@/core/settings';
import { bundledList } from '@/data/bundledList';

/** These options give no calls to send. The message says why, for the user. */
export class NoCalls extends Error {}

/** The list that a run with these options draws from. */
export async function openCallList({
  callSource,
}: PracticeOptions): Promise<CallList> {
  if (callSource === 'bundled') return bundledList;
  throw new NoCalls(`There is no call list ${callSource}`);
}
