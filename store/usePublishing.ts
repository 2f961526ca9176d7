import { create } from 'zustand';

import { publishingState } from '@/services/api/publishingState';
import { publicationSync } from '@/services/api/server';
import { watchOnline } from '@/services/device/connectivity';
import { hearings, history, publishQueue } from '@/services/storage/device';
import { otherTabs } from '@/services/storage/otherTabs';

import { useAccount } from './useAccount';
import { useSettings } from './useSettings';

export const usePublishing = create(
  publishingState({
    account: useAccount,
    history,
    hearings,
    queue: publishQueue,
    publicationSync,
    otherTabs,
    consent: () => useSettings.getState().settings,
    watchOnline,
  }),
);
