import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { UpdateOffer } from '@/components/update/UpdateOffer';
import { useStartUp } from '@/hooks/useStartUp';
import { leaderboardCache, queryClient } from '@/services/queryClient';

import { Navigator } from './Navigator';

export function App(): ReactElement {
  const ready = useStartUp();
  return (
    <SafeAreaProvider>
      <PersistQueryClientProvider
        client={queryClient}
        persistOptions={leaderboardCache}
      >
        <StatusBar style="light" />
        <UpdateOffer />
        {ready && <Navigator />}
      </PersistQueryClientProvider>
    </SafeAreaProvider>
  );
}
