import { type CallFilters, type CallList } from '@/core/calls/callList';
import { listIdOf } from '@/core/calls/ownList';
import { drillListNamed, weakSpotsListOf } from '@/core/progress/drill';
import { weakSpotsIn } from '@/core/progress/weakSpots';
import type { PracticeOptions } from '@/core/settings';
import { t } from '@/i18n';
import { recentDigests } from '@/services/progress/progress';
import { history } from '@/services/storage/device';

import { sha256Of } from './identity';
import { listFiles } from './lists/listFiles';
import { OwnLists } from './lists/ownLists';

/** These options give no calls to send. The message says why, for the user. */
export class NoCalls extends Error {}

export const ownLists = new OwnLists(listFiles, sha256Of);

/** The bundled list is large, so a browser fetches it after the first screen. */
const loadBundledList = (): Promise<typeof import('@/data/bundledList')> =>
  import('@/data/bundledList');

type CallChoice = CallFilters &
  Pick<PracticeOptions, 'callSource' | 'exchange'>;

/** The bundled list or the drill that a plan names. */
async function listNamed(listId: string): Promise<CallList | undefined> {
  // Release 1.2 went on, after a plus, to name the sources of a list's facts.
  const id = listId.replace(/\+.*/, '');
  const { bundledListNamed, BUNDLED_GROUPS } = await loadBundledList();
  return bundledListNamed(id) ?? drillListNamed(id, BUNDLED_GROUPS);
}

async function listFor(
  { callSource, ...filters }: CallChoice,
  operator: string | null,
): Promise<CallList | null> {
  const id = listIdOf(callSource);
  if (id !== null) return ownLists.open(id).catch(unreadable);
  const { bundledList, bundledGroups } = await loadBundledList();
  if (callSource !== 'weakSpots') return bundledList;
  // With no history, or one that cannot be read, these are simply bundled calls.
  const recent = await recentDigests(history, operator).catch(() => []);
  return weakSpotsListOf(weakSpotsIn(recent, filters), bundledGroups);
}

/** The country table is fetched only for a run with an exchange. */
async function withFacts(
  list: CallList,
  { callSource, exchange }: CallChoice,
): Promise<CallList> {
  const { exchangeList } = await import('@/data/exchangeList');
  const id = listIdOf(callSource);
  return exchangeList(
    list,
    exchange,
    id ? await ownLists.factsOf(id).catch(unreadable) : '',
  );
}

function unreadable(): never {
  throw new NoCalls(t('lists.unreadable'));
}

function unloaded(error: unknown): never {
  if (error instanceof NoCalls) throw error;
  throw new NoCalls(t('lists.noCalls.unloaded'));
}

/**
 * The list that a run with these options draws from, unless its plan names one.
 * Home opens it ahead of time, so that Start finds it in memory.
 */
export async function openCallList(
  choice: CallChoice,
  listId?: string,
  operator: string | null = null,
): Promise<CallList> {
  const list = await (
    listId ? listNamed(listId) : listFor(choice, operator)
  ).catch(unloaded);
  if (!list) throw new NoCalls(t('lists.noCalls.missing'));
  if (list.count(choice) === 0) throw new NoCalls(t('lists.noCalls.filtered'));
  if (choice.exchange === 'none') return list;

  const entrants = await withFacts(list, choice).catch(unloaded);
  if (entrants.count(choice) === 0) {
    throw new NoCalls(t('lists.noCalls.noDistricts'));
  }
  return entrants;
}
