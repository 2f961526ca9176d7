import type { RunRef } from '@/core/run';
import type { OwnLists } from '@/services/lists/ownLists';
import type { History } from '@/services/storage/history';
import type { PublishQueue } from '@/services/storage/publishQueue';
import type { Rows } from '@/services/storage/rows';

/** All that a backup is made from, and is restored to. */
export interface DeviceData {
  rows: Rows;
  history: History;
  queue: Pick<PublishQueue, 'entriesOf' | 'find'>;
  /** Queues a run for this account. */
  publish(run: RunRef, userId: string): Promise<void>;
  lists: Pick<OwnLists, 'all' | 'copies' | 'restore'>;
  /** The account that is signed in; null for a guest. */
  userId: string | null;
}

/** Reports the share of a long task that is done, from 0 to 1. */
export type OnProgress = (share: number) => void;
